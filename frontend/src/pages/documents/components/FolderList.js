import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { DocumentRow } from './DocumentRow';
import { FileSourceSheet } from './FileSourceSheet';
import { UploadRows } from './UploadRows';
import { useMembership } from '../../../api/memberships';
import {
  Button,
  EmptyState,
  ListScreen,
  NoMatchState,
  Pill,
  PillRow,
  Row,
} from '../../../components';
import { openRoute } from '../../../navigation/navigationRef';
import { formatDay } from '../../../utils/dateFormats';
import { getLocalDay } from '../../../utils/dates';
import { joinParts } from '../../../utils/text';
import { formatPath } from '../folderPaths';
import { describeSharing, formatFileSize } from '../formatting';
import { useDocumentsQuery, useFoldersQuery } from '../hooks';
import { enqueueUploads, useQueuedUploads } from '../uploadQueue';

function FolderRow({ folder }) {
  const { t } = useTranslation();
  const count = folder.document_count;
  return (
    <Row
      icon="folder"
      title={folder.name}
      subtitle={count > 0 ? t('documents.documentCount', { count }) : t('documents.noDocuments')}
      onPress={() => openRoute('Folder', { path: folder.path })}
    />
  );
}

function ListedDocumentRow({ document, isSearchResult }) {
  const { t } = useTranslation();
  const sharingLabel = describeSharing(document);
  const detail =
    (isSearchResult && formatPath(document.folder)) || formatFileSize(document.size_bytes);
  return (
    <DocumentRow
      document={document}
      subtitle={joinParts(formatDay(getLocalDay(document.uploaded_at)), detail)}
    >
      {document.can_edit && (
        <PillRow>
          {sharingLabel ? (
            <Pill tone="primary" icon="account-multiple-outline" label={sharingLabel} />
          ) : (
            <Pill icon="lock-outline" label={t('documents.notShared')} />
          )}
        </PillRow>
      )}
    </DocumentRow>
  );
}

/**
 * The screen of the subfolders and documents at `path`, or of the matches for `search` in all
 * folders. `emptyState` holds props of `EmptyState`.
 */
export function FolderList({ path, search = '', listHeader, emptyState, ...frameProps }) {
  const { t } = useTranslation();
  const membership = useMembership();
  const [isChoosingSource, setIsChoosingSource] = useState(false);
  const foldersQuery = useFoldersQuery();
  const documentsQuery = useDocumentsQuery(search ? { search } : { folder: path });
  const hasUploads = useQueuedUploads('general').length > 0;
  const subfolders = (foldersQuery.data ?? []).filter(
    (folder) => !search && folder.parent_path === path,
  );
  const isEmpty =
    !search && !hasUploads && subfolders.length === 0 && documentsQuery.data?.length === 0;
  const query = {
    ...(foldersQuery.data ? documentsQuery : foldersQuery),
    refetch: () => Promise.all([foldersQuery.refetch(), documentsQuery.refetch()]),
  };
  const uploadButton = (
    <Button
      icon="tray-arrow-up"
      label={t('documents.upload')}
      onPress={() => setIsChoosingSource(true)}
    />
  );

  function buildSections(documents) {
    const hasBothKinds = subfolders.length > 0 && documents.length > 0;
    return [
      {
        key: 'folders',
        header: hasBothKinds && { title: t('documents.folders') },
        items: subfolders.map((folder) => ({ ...folder, id: folder.path })),
        renderItem: (folder) => <FolderRow folder={folder} />,
      },
      {
        key: 'documents',
        header: hasBothKinds && { title: t('documents.files') },
        items: documents,
        renderItem: (document) => (
          <ListedDocumentRow document={document} isSearchResult={Boolean(search)} />
        ),
      },
    ];
  }

  function renderEmptyState() {
    if (search) return <NoMatchState />;
    return isEmpty ? <EmptyState {...emptyState}>{uploadButton}</EmptyState> : null;
  }

  return (
    <>
      <ListScreen
        query={query}
        buildSections={buildSections}
        listHeader={
          <>
            {listHeader}
            <UploadRows purpose="general" />
          </>
        }
        emptyState={renderEmptyState()}
        floatingAction={!isEmpty && !search && uploadButton}
        offlineMessage={t('documents.offlineBanner')}
        {...frameProps}
      />
      {isChoosingSource && (
        <FileSourceSheet
          isMultiple
          title={t('documents.upload')}
          onPick={(files) =>
            enqueueUploads(membership, files, { purpose: 'general', folder: path })
          }
          onDismiss={() => setIsChoosingSource(false)}
        />
      )}
    </>
  );
}
