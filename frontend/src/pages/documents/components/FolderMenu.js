import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { HeaderMenu, useAction } from '../../../components';
import { joinPath } from '../folderPaths';
import { useDeleteFolder, useMoveFolder } from '../hooks';
import { useEditActions } from '../useEditActions';

export function FolderMenu({ folder }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const moveFolder = useMoveFolder();
  const deleteFolder = useDeleteFolder(() => navigation.goBack());
  const deleteAction = useAction(() => deleteFolder(folder.path), {
    confirmation: {
      title: t('documents.deleteTitle', { name: folder.name }),
      message: t('documents.deleteFolderMessage'),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    },
    successMessage: t('documents.folderDeleted'),
  });
  const hasDocuments = folder.document_count > 0;

  async function changePath(parentPath, name) {
    const { path } = await moveFolder(folder.path, joinPath(parentPath, name));
    navigation.setParams({ path });
  }

  const editActions = useEditActions({
    name: folder.name,
    currentPath: folder.parent_path,
    excludedPath: folder.path,
    onRename: (name) => changePath(folder.parent_path, name),
    onMove: (parentPath) => changePath(parentPath, folder.name),
  });
  const deleteOption = {
    value: 'delete',
    icon: 'trash-can-outline',
    tone: 'error',
    label: t('common.delete'),
    description: hasDocuments && t('errors.folder_not_empty'),
    disabled: hasDocuments || deleteAction.isDisabled,
    run: deleteAction.run,
  };
  return <HeaderMenu title={folder.name} actions={[...editActions, deleteOption]} />;
}
