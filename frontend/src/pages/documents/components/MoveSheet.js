import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ActionButton, Icon, OptionSheet, QueryFallback } from '../../../components';
import { getFolderName, isInSubtree, ROOT_PATH } from '../folderPaths';
import { useFoldersQuery } from '../hooks';

const INDENT_WIDTH = 16;
const MAX_INDENT_LEVEL = 4;

function buildOption(path) {
  const level = path === ROOT_PATH ? 0 : Math.min(path.split('/').length, MAX_INDENT_LEVEL);
  return {
    value: path,
    label: getFolderName(path),
    leading: (
      <View style={{ marginLeft: level * INDENT_WIDTH }}>
        <Icon name={path === ROOT_PATH ? 'folder-home-outline' : 'folder-outline'} tone="primary" />
      </View>
    ),
  };
}

/** Passes the chosen folder to `onMove`. The subtree of `excludedPath` is not offered. */
export function MoveSheet({ currentPath, excludedPath, onMove, onDismiss }) {
  const { t } = useTranslation();
  const query = useFoldersQuery();
  const [selectedPath, setSelectedPath] = useState(currentPath);
  const paths = (query.data ?? [])
    .map((folder) => folder.path)
    .filter((path) => !excludedPath || !isInSubtree(path, excludedPath));

  async function moveToSelectedPath() {
    await onMove(selectedPath);
    onDismiss();
  }

  return (
    <OptionSheet
      title={t('documents.moveTo')}
      options={[ROOT_PATH, ...paths].map(buildOption)}
      selectedValues={[selectedPath]}
      onSelect={setSelectedPath}
      onDismiss={onDismiss}
      footer={
        <ActionButton
          label={t('documents.moveHere')}
          disabled={selectedPath === currentPath}
          successMessage={t('documents.moved', { folder: getFolderName(selectedPath) })}
          onPress={moveToSelectedPath}
        />
      }
    >
      {!query.data && <QueryFallback query={query} />}
    </OptionSheet>
  );
}
