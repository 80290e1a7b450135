import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native-paper';

import { OptionSheet, useAction } from '../../../components';
import { pickFiles } from '../filePicking';

const SOURCE_ICONS = {
  camera: 'camera-outline',
  photos: 'image-multiple-outline',
  files: 'folder-open-outline',
};

/** Offers the camera, photos and files. After a pick it calls `onDismiss`, then `onPick(files)`. */
export function FileSourceSheet({ title, isMultiple, onPick, onDismiss }) {
  const { t } = useTranslation();
  const pickAction = useAction(async (source) => {
    const files = await pickFiles(source, { isMultiple });
    if (files.length === 0) return;
    onDismiss();
    await onPick(files);
  });
  const options = Object.entries(SOURCE_ICONS).map(([source, icon]) => ({
    value: source,
    icon,
    label: t(`documents.sources.${source}`),
    description: source === 'files' && t('documents.fileTypes'),
    disabled: pickAction.isRunning,
  }));
  return (
    <OptionSheet
      role="button"
      title={title}
      options={options}
      onSelect={pickAction.run}
      onDismiss={onDismiss}
    >
      {pickAction.isRunning && <ActivityIndicator />}
    </OptionSheet>
  );
}
