import { useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Notice } from '../feedback/Notice';

/** The error of the surrounding form that belongs to no field. */
export function FormError({ onRetry }) {
  const { t } = useTranslation();
  const error = useFormState().errors.root;
  if (!error) return null;
  const action = error.type === 'transient' && { label: t('common.retry'), onPress: onRetry };
  return <Notice tone="error" message={error.message} action={action} />;
}
