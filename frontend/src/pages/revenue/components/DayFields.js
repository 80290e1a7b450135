import { useState } from 'react';
import { useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { usePermission } from '../../../api/memberships';
import { Card, DateField, FieldRow, SelectField, TextLink } from '../../../components';
import { NewLocationSheet } from '../../entities/components/NewLocationSheet';

export function DayFields({ locations }) {
  const { t } = useTranslation();
  const { setValue } = useFormContext();
  const canCreateLocation = usePermission('manage_entity');
  const [isCreating, setIsCreating] = useState(false);
  return (
    <Card>
      <FieldRow>
        <SelectField
          name="location_id"
          label={t('revenue.location')}
          options={locations.map(({ id, name }) => ({ value: id, label: name }))}
          disabled={locations.length === 0}
          isRequired
        />
        <DateField name="date" label={t('revenue.date')} />
      </FieldRow>
      {locations.length === 0 && canCreateLocation && (
        <TextLink icon="plus" label={t('locations.new')} onPress={() => setIsCreating(true)} />
      )}
      {isCreating && (
        <NewLocationSheet
          onCreated={({ id }) => setValue('location_id', id, { shouldValidate: true })}
          onDismiss={() => setIsCreating(false)}
        />
      )}
    </Card>
  );
}
