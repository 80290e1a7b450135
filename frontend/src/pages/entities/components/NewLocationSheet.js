import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FormSheet, TextField } from '../../../components';
import { useClientId } from '../../../utils/useClientId';
import { useCreateLocation } from '../hooks';

/** Creates a location without leaving the form that needs it. */
export function NewLocationSheet({ onCreated, onDismiss }) {
  const { t } = useTranslation();
  const id = useClientId();
  const createLocation = useCreateLocation();
  const form = useForm({ defaultValues: { name: '' } });
  return (
    <FormSheet
      form={form}
      title={t('locations.new')}
      submitLabel={t('common.add')}
      errorFields={{ name_taken: 'name' }}
      onSubmit={({ name }) => createLocation({ id, name }).then(onCreated)}
      onDismiss={onDismiss}
    >
      <TextField name="name" label={t('locations.name')} autoFocus isRequired />
    </FormSheet>
  );
}
