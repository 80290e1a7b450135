import { useTranslation } from 'react-i18next';

import { Breadcrumbs } from './components/Breadcrumbs';
import { FolderList } from './components/FolderList';
import { FolderMenu } from './components/FolderMenu';
import { NewFolderButton } from './components/NewFolderButton';
import { getFolderName } from './folderPaths';
import { useFoldersQuery } from './hooks';
import { DetailHeader } from '../../components';

export function FolderScreen({ route }) {
  const { t } = useTranslation();
  const { path } = route.params;
  const folder = useFoldersQuery().data?.find((item) => item.path === path);
  const actions = (
    <>
      <NewFolderButton parentPath={path} />
      {folder?.can_edit && <FolderMenu folder={folder} />}
    </>
  );
  return (
    <FolderList
      path={path}
      header={<DetailHeader title={getFolderName(path)} actions={actions} />}
      listHeader={<Breadcrumbs path={path} />}
      emptyState={{
        icon: 'folder-outline',
        title: t('documents.emptyFolderTitle'),
        message: t('documents.emptyFolderMessage'),
      }}
    />
  );
}
