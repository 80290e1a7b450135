import { t } from 'i18next';

import { askConfirmation } from '../../stores/feedbackStore';

export function confirmDiscard() {
  return askConfirmation({
    title: t('forms.discardTitle'),
    message: t('forms.discardMessage'),
    confirmLabel: t('common.discard'),
    dismissLabel: t('forms.keepEditing'),
    isDestructive: true,
  });
}
