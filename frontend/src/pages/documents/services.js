import { adapters } from '../../adapters/registry';
import { ApiError } from '../../api/ApiError';

const MAX_FILE_BYTES = 20 * 1024 * 1024;
const PARALLEL_DOWNLOAD_COUNT = 4;

/** @returns {Promise<import('../../api/schema').DocumentPage>} */
export function fetchDocuments(api, params) {
  return api.get('/documents', params);
}

/** @returns {Promise<import('../../api/schema').Document>} */
export function fetchDocument(api, id) {
  return api.get(`/documents/${encodeURIComponent(id)}`);
}

export async function buildFileFormData(file) {
  const formPart = await adapters.files.createFormPart(file);
  // Sending a missing file would fail as a network error, which the queue retries forever.
  if (!formPart) throw new ApiError({ code: 'file_missing', status: 410 });
  const data = new FormData();
  data.append('file', formPart);
  return data;
}

/**
 * Uploads a `LocalFile`. `onProgress` receives the sent fraction, from 0 to 1.
 * @returns {Promise<import('../../api/schema').Document>}
 */
export async function uploadDocument(api, file, { id, purpose, folder, onProgress } = {}) {
  if (file.size > MAX_FILE_BYTES) throw new ApiError({ code: 'file_too_large', status: 413 });
  return api.upload('/documents', await buildFileFormData(file), {
    params: { id, purpose, folder, name: file.name },
    onProgress,
  });
}

export function updateDocument(api, id, values) {
  return api.patch(`/documents/${id}`, values);
}

export function deleteDocument(api, id) {
  return api.delete(`/documents/${id}`);
}

/** Returns the local URI of the file at `url`. The files of a document never change. */
function downloadFile(api, url, extension = '') {
  return adapters.files.loadDownload(url.slice(1) + extension, () => api.download(url));
}

export function downloadOriginal(api, id) {
  return downloadFile(api, `/documents/${id}/file`);
}

export function downloadThumbnail(api, id) {
  return downloadFile(api, `/documents/${id}/thumbnail`, '.jpg');
}

/** Returns the local URIs of the first `pageCount` pages. */
export async function downloadPages(api, id, pageCount) {
  const urls = Array.from(
    { length: pageCount },
    (_, index) => `/documents/${id}/pages/${index + 1}`,
  );
  const uris = [];
  for (let index = 0; index < urls.length; index += PARALLEL_DOWNLOAD_COUNT) {
    const batch = urls.slice(index, index + PARALLEL_DOWNLOAD_COUNT);
    uris.push(...(await Promise.all(batch.map((url) => downloadFile(api, url, '.jpg')))));
  }
  return uris;
}

/** @returns {Promise<import('../../api/schema').Folder[]>} */
export async function fetchFolders(api) {
  return (await api.get('/document-folders')).items;
}

export function createFolder(api, path) {
  return api.post('/document-folders', { path });
}

export function moveFolder(api, path, newPath) {
  return api.post('/document-folders/move', { path, new_path: newPath });
}

export function deleteFolder(api, path) {
  return api.request({ method: 'DELETE', url: '/document-folders', params: { path } });
}
