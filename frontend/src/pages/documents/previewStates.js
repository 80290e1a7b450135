import { t } from 'i18next';

const ICONS = {
  pending: 'timer-sand',
  password_protected: 'lock-outline',
  damaged: 'file-alert-outline',
  too_large: 'image-size-select-large',
  failed: 'eye-off-outline',
};

/** Returns the icon and the texts that explain a `preview_status` other than `ready`. */
export function describePreviewStatus(status) {
  return {
    icon: ICONS[status],
    title: t(`documents.previewStatus.${status}.title`),
    message: t(`documents.previewStatus.${status}.message`),
  };
}
