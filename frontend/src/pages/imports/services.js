import { randomUUID } from 'expo-crypto';

import { adapters } from '../../adapters/registry';
import { ApiError } from '../../api/ApiError';
import { getLanguage } from '../../i18n/language';
import { buildFileFormData } from '../documents/services';

const MAX_FILE_BYTES = 5 * 1024 * 1024;
const XLSX_MIME_TYPE = 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet';
const UPLOAD_TIMEOUT_MS = 120_000;
const TIMEOUT_PER_ROW_MS = 250;

/** Not `api.upload`, whose inactivity timeout would expire while the server saves many rows. */
async function postFile(api, url, file, timeout) {
  if (file.size > MAX_FILE_BYTES)
    throw new ApiError({ code: 'import_file_too_large', status: 413 });
  const data = await buildFileFormData(file);
  const headers = { 'Content-Type': 'multipart/form-data' };
  const params = { language: getLanguage() };
  return api.request({ method: 'POST', url, params, headers, data, timeout });
}

/**
 * @returns {Promise<import('../../api/schema').EmployeeImportPreview
 *   | import('../../api/schema').RevenueImportPreview>}
 */
export function previewImport(api, kind, file) {
  return postFile(api, `/imports/${kind}/preview`, file, UPLOAD_TIMEOUT_MS);
}

/** @returns {Promise<import('../../api/schema').ImportResult>} */
export function importFile(api, kind, file, rowCount) {
  return postFile(api, `/imports/${kind}`, file, UPLOAD_TIMEOUT_MS + rowCount * TIMEOUT_PER_ROW_MS);
}

export async function shareTemplate(api, kind, fileStem) {
  // A new path each time, because the template follows the entity's locations and types.
  const uri = await adapters.files.loadDownload(`imports/${randomUUID()}`, () =>
    api.download(`/imports/${kind}/template?language=${getLanguage()}`),
  );
  await adapters.sharing.shareFile({ uri, name: `${fileStem}.xlsx`, type: XLSX_MIME_TYPE });
}
