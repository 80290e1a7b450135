import { useState } from 'react';
import { FormProvider, useForm, useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import {
  BottomSheet,
  Button,
  FormError,
  SelectField,
  TextField,
  useSubmit,
} from '../../../components';
import { useClientId } from '../../../utils/useClientId';
import { useCreateLocation, useLocationsQuery } from '../hooks';

function NewLocationSheet({ onCreated, onDismiss }) {
  const { t } = useTranslation();
  const id = useClientId();
  const createLocation = useCreateLocation();
  const form = useForm({ defaultValues: { name: '' } });
  const submitForm = useSubmit(
    form,
    async ({ name }) => onCreated(await createLocation({ id, name })),
    { name_taken: 'name' },
  );
  return (
    <BottomSheet
      title={t('locations.new')}
      onDismiss={onDismiss}
      footer={
        <Button
          label={t('common.add')}
          isLoading={form.formState.isSubmitting}
          onPress={submitForm}
        />
      }
    >
      <FormProvider {...form}>
        <TextField
          name="name"
          label={t('locations.name')}
          autoFocus
          isRequired
          returnKeyType="done"
          onSubmitEditing={submitForm}
        />
        <FormError onRetry={submitForm} />
      </FormProvider>
    </BottomSheet>
  );
}

/** Chooses `location_ids`, and lets the admin create a missing location without leaving the form. */
export function LocationsField(props) {
  const { t } = useTranslation();
  const { getValues, setValue } = useFormContext();
  const locations = useLocationsQuery().data ?? [];
  const [isCreating, setIsCreating] = useState(false);
  const options = locations
    .filter(({ id, active }) => active || getValues('location_ids').includes(id))
    .map(({ id, name }) => ({ value: id, label: name }));

  function selectCreatedLocation(location) {
    setValue('location_ids', [...getValues('location_ids'), location.id], {
      shouldDirty: true,
      shouldValidate: true,
    });
    setIsCreating(false);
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
