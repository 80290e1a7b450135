import { t } from 'i18next';

import { offerRecoveredPhoto } from './photoRecovery';
import { adapters } from '../../adapters/registry';
import { getLocalTime, getToday } from '../../utils/dates';

async function takePhoto() {
  const recoveredPhoto = await offerRecoveredPhoto();
  return recoveredPhoto ? [recoveredPhoto] : adapters.pickers.takePhoto();
}

async function openPicker(source, options) {
  const { pickers } = adapters;
  if (source === 'photos') return pickers.pickPhotos(options);
  if (source === 'camera' && (await pickers.requestCameraAccess())) return takePhoto();
  return pickers.pickDocuments(options);
}

function buildPhotoName(index) {
  const time = getLocalTime(new Date()).replace(':', '.');
  const suffix = index > 0 ? ` (${index + 1})` : '';
  return `${t('documents.photo')} ${getToday()} ${time}${suffix}.jpg`;
}

/**
 * Resolves with the picked `LocalFile`s, or with none if the user cancels.
 * @param {'camera' | 'photos' | 'files'} source Without camera access, `camera` picks files.
 */
export async function pickFiles(source, { isMultiple = false } = {}) {
  const files = await openPicker(source, { isMultiple });
  return files.map((file, index) => ({ ...file, name: file.name ?? buildPhotoName(index) }));
}
