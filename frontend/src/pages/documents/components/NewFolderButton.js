import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { NameSheet } from './NameSheet';
import { HeaderButton } from '../../../components';
import { useIsOnline } from '../../../stores/connectionStore';
import { joinPath } from '../folderPaths';
import { useCreateFolder } from '../hooks';

export function NewFolderButton({ parentPath }) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const createFolder = useCreateFolder();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <HeaderButton
        icon="folder-plus-outline"
        label={t('documents.newFolder')}
        disabled={!isOnline}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <NameSheet
          title={t('documents.newFolder')}
          successMessage={t('documents.folderCreated')}
          onSubmit={(name) => createFolder(joinPath(parentPath, name))}
          onDismiss={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
