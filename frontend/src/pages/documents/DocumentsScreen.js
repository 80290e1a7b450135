import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { FolderList } from './components/FolderList';
import { NewFolderButton } from './components/NewFolderButton';
import { ROOT_PATH } from './folderPaths';
import { SearchBar } from '../../components';
import { ModuleHeader } from '../../navigation/ModuleHeader';
import { useDebouncedValue } from '../../utils/useDebouncedValue';

export function DocumentsScreen() {
  const { t } = useTranslation();
  const [searchText, setSearchText] = useState('');
  return (
    <FolderList
      hasOverlap
      path={ROOT_PATH}
      search={useDebouncedValue(searchText.trim())}
      header={
        <ModuleHeader
          title={t('menu.Documents')}
          actions={<NewFolderButton parentPath={ROOT_PATH} />}
        />
      }
      listHeader={
        <SearchBar
          placeholder={t('documents.search')}
          value={searchText}
          onChange={setSearchText}
        />
      }
      emptyState={{
        icon: 'file-document-outline',
        title: t('documents.emptyTitle'),
        message: t('documents.emptyMessage'),
      }}
    />
  );
}
