import { getShareFileName } from './formatting';
import * as services from './services';
import { adapters } from '../../adapters/registry';
import { createApi } from '../../api/client';
import { useEntityListQuery, useEntityMutation, useEntityQuery } from '../../api/hooks';
import { useAction } from '../../components';

export const RESOURCES = ['documents'];
const PREVIEW_POLL_INTERVAL_MS = 3000;
// A downloaded file is readable offline. Its URI is not persisted, because the file may be purged.
const FILE_QUERY_OPTIONS = { resources: [], isPersisted: false, networkMode: 'offlineFirst' };

/** Lists the documents of `folder`, or of all folders if it is undefined. */
export function useDocumentsQuery({ folder, search }) {
  return useEntityListQuery({
    key: ['documents', { folder, search }],
    resources: RESOURCES,
    isPersisted: !search,
    fetchPage: (api, cursor) => services.fetchDocuments(api, { folder, search, cursor }),
  });
}

export function useDocumentQuery(id) {
  return useEntityQuery({
    key: ['document', id],
    resources: RESOURCES,
    fetchData: (api) => services.fetchDocument(api, id),
    // The live event of a finished preview can arrive while the first request is still running.
    refetchInterval: ({ state }) =>
      state.data?.preview_status === 'pending' && !state.error && PREVIEW_POLL_INTERVAL_MS,
  });
}

export function useThumbnailQuery({ id, preview_status }) {
  return useEntityQuery({
    ...FILE_QUERY_OPTIONS,
    key: ['document-thumbnail', id],
    enabled: preview_status === 'ready',
    fetchData: (api) => services.downloadThumbnail(api, id),
  });
}

export function usePagesQuery(id, pageCount) {
  return useEntityQuery({
    ...FILE_QUERY_OPTIONS,
    key: ['document-pages', id, pageCount],
    fetchData: (api) => services.downloadPages(api, id, pageCount),
  });
}

export function useFoldersQuery() {
  return useEntityQuery({
    key: ['document-folders'],
    resources: RESOURCES,
    fetchData: services.fetchFolders,
  });
}

/** Returns the action that opens the share sheet with the original file. */
export function useShareOriginal(document) {
  return useAction(async () => {
    const uri = await services.downloadOriginal(createApi(document.entity_id), document.id);
    await adapters.sharing.shareFile({
      uri,
      name: getShareFileName(document),
      type: document.mime,
    });
  });
}

export function useUploadDocument() {
  return useEntityMutation(services.uploadDocument, RESOURCES);
}

export function useUpdateDocument() {
  return useEntityMutation(services.updateDocument, RESOURCES);
}

export function useCreateFolder() {
  return useEntityMutation(services.createFolder, RESOURCES);
}

/** Calls `onSuccess(result)` before the refetch, so that the screen never shows "Not found". */
function useRemovingMutation(sendRequest, onSuccess) {
  return useEntityMutation(async (...args) => onSuccess(await sendRequest(...args)), RESOURCES);
}

export function useDeleteDocument(onDeleted) {
  return useRemovingMutation(services.deleteDocument, onDeleted);
}

export function useMoveFolder() {
  return useEntityMutation(services.moveFolder, RESOURCES);
}

export function useDeleteFolder(onDeleted) {
  return useRemovingMutation(services.deleteFolder, onDeleted);
}
