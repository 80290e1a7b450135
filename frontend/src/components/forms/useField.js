import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

/** Connects a field to the surrounding form. The server checks all rules but these two. */
export function useField({ name, isRequired, validate }) {
  const { t } = useTranslation();
  const { field, fieldState } = useController({
    name,
    rules: { required: isRequired ? t('fieldErrors.required') : false, validate },
  });
  return { ...field, errorMessage: fieldState.error?.message };
}
