import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FormSheet, TextField } from '../../../components';

const ERROR_FIELDS = { path: 'name', new_path: 'name', folder_exists: 'name' };

/** A `FormSheet` that asks for the name of a folder or document, and passes it to `onSubmit`. */
export function NameSheet({ initialName = '', onSubmit, ...sheetProps }) {
  const { t } = useTranslation();
  const form = useForm({ defaultValues: { name: initialName } });

  function validateName(name) {
    if (!name.trim()) return t('fieldErrors.required');
    return !name.includes('/') || t('documents.nameWithSlash');
  }

  return (
    <FormSheet
      form={form}
      errorFields={ERROR_FIELDS}
      onSubmit={({ name }) => onSubmit(name.trim())}
      {...sheetProps}
    >
      <TextField
        name="name"
        label={t('common.name')}
        validate={validateName}
        autoFocus
        selectTextOnFocus
      />
    </FormSheet>
  );
}
