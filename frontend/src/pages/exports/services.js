import { EXPORT_KINDS } from './exportKinds';
import { adapters } from '../../adapters/registry';
import { userApi } from '../../api/client';

const RECENT_EXPORT_COUNT = 20;

/** @returns {Promise<import('../../api/schema').Export>} */
export function createExport(api, kind, values) {
  return api.post(EXPORT_KINDS[kind].path, values);
}

/** @returns {Promise<import('../../api/schema').Export>} */
export function fetchExport(id) {
  return userApi.get(`/exports/${id}`);
}

/** @returns {Promise<import('../../api/schema').Export[]>} */
export async function fetchRecentExports(api) {
  return (await api.get('/exports', { limit: RECENT_EXPORT_COUNT })).items;
}

export async function shareExportFile({ id, file_name: name, mime: type }) {
  const uri = await adapters.files.loadDownload(`exports/${id}`, () =>
    userApi.download(`/exports/${id}/file`),
  );
  await adapters.sharing.shareFile({ uri, name, type });
}

export function mailExportLink(id) {
  return userApi.post(`/exports/${id}/mail`);
}

/** @returns {Promise<import('../../api/schema').AccountingCheck>} */
export function fetchAccountingCheck(api, month, period) {
  return api.get('/exports/accounting/check', { month, period });
}

/** @returns {Promise<import('../../api/schema').PaymentProposal>} */
export function fetchPaymentProposal(api) {
  return api.get('/exports/payments/proposal');
}
