/** Android may close the app while the camera is open. The photo then arrives at the next start. */
import { t } from 'i18next';
import { useEffect } from 'react';

import { adapters } from '../../adapters/registry';
import { askConfirmation, showDialog } from '../../stores/feedbackStore';

let recoveredPhoto = null;

async function recoverPhoto() {
  recoveredPhoto = await adapters.pickers.getPendingPhoto();
  if (!recoveredPhoto) return;
  await showDialog({
    title: t('photoRecovery.title'),
    message: t('photoRecovery.message'),
    dismissLabel: t('common.close'),
  });
}

/** Announces such a photo, and keeps it for `offerRecoveredPhoto` while the caller is mounted. */
export function usePhotoRecovery() {
  useEffect(() => {
    recoverPhoto();
    return () => {
      recoveredPhoto = null;
    };
  }, []);
}

/** Resolves with the recovered photo if there is one and the user accepts it, and else with null. */
export async function offerRecoveredPhoto() {
  const photo = recoveredPhoto;
  if (!photo) return null;
  recoveredPhoto = null;
  const isAccepted = await askConfirmation({
    title: t('photoRecovery.offerTitle'),
    confirmLabel: t('photoRecovery.usePhoto'),
    dismissLabel: t('photoRecovery.takeNewPhoto'),
  });
  return isAccepted ? photo : null;
}
