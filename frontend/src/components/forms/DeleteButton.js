import { useTranslation } from 'react-i18next';

import { useAction } from '../feedback/useAction';
import { HeaderButton } from '../layout/HeaderButton';

/** A header button that calls `onDelete` once the user has confirmed `title` and `message`. */
export function DeleteButton({ label, title, message, successMessage, disabled, onDelete }) {
  const { t } = useTranslation();
  const action = useAction(onDelete, {
    confirmation: { title, message, confirmLabel: t('common.delete'), isDestructive: true },
    successMessage,
  });
  return (
    <HeaderButton
      icon="trash-can-outline"
      label={label ?? t('common.delete')}
      disabled={disabled || action.isDisabled || action.isRunning}
      onPress={action.run}
    />
  );
}
