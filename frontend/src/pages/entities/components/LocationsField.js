import { useState } from 'react';
import { useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { NewLocationSheet } from './NewLocationSheet';
import { Button, SelectField } from '../../../components';
import { useLocationsQuery } from '../hooks';

/** Chooses `location_ids`, and lets the admin create a missing location without leaving the form. */
export function LocationsField(props) {
  const { t } = useTranslation();
  const { getValues, setValue } = useFormContext();
  const locations = useLocationsQuery().data ?? [];
  const [isCreating, setIsCreating] = useState(false);
  const options = locations
    .filter(({ id, active }) => active || getValues('location_ids').includes(id))
    .map(({ id, name }) => ({ value: id, label: name, icon: 'map-marker-outline' }));

  function selectCreatedLocation(location) {
    setValue('location_ids', [...getValues('location_ids'), location.id], {
      shouldDirty: true,
      shouldValidate: true,
    });
  }

  return (
    <>
      <SelectField
        name="location_ids"
        label={t('locations.title')}
        options={options}
        isMultiple
        {...props}
      >
        <Button
          variant="tonal"
          icon="plus"
          label={t('locations.new')}
          onPress={() => setIsCreating(true)}
        />
      </SelectField>
      {isCreating && (
        <NewLocationSheet
          onCreated={selectCreatedLocation}
          onDismiss={() => setIsCreating(false)}
        />
      )}
    </>
  );
}
