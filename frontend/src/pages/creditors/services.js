/** @returns {Promise<import('../../api/schema').InvoicePage>} */
export function fetchInvoices(api, filters, cursor) {
  return api.get('/creditors', { ...filters, cursor });
}

/** @returns {Promise<import('../../api/schema').Invoice>} */
export function fetchInvoice(api, invoiceId) {
  return api.get(`/creditors/${encodeURIComponent(invoiceId)}`);
}

/** @returns {Promise<import('../../api/schema').InvoiceSummary>} */
export function fetchInvoiceSummary(api) {
  return api.get('/creditors/summary');
}

/** @returns {Promise<import('../../api/schema').InvoiceMatches>} */
export function fetchInvoiceMatches(api, draft) {
  return api.post('/creditors/matches', draft);
}

export function startExtraction(api, documentId) {
  return api.post('/extractions', { document_id: documentId, kind: 'invoice' });
}

/** @returns {Promise<import('../../api/schema').InvoiceProposalPage>} */
export function fetchProposals(api, cursor) {
  return api.get('/creditors/proposals', { cursor });
}

/** @returns {Promise<import('../../api/schema').Extraction>} */
export function fetchInvoiceExtraction(api, documentId) {
  return api.get(`/creditors/proposals/${documentId}/extraction`);
}

export function discardProposal(api, documentId) {
  return api.delete(`/creditors/proposals/${documentId}`);
}

/** @param {import('../../api/schema').InvoiceCreate} values */
export function createInvoice(api, values) {
  return api.post('/creditors', values);
}

/** @param {import('../../api/schema').InvoiceUpdate} values */
export function updateInvoice(api, invoiceId, values) {
  return api.put(`/creditors/${invoiceId}`, values);
}

/** `action` is `approve`, `pay`, `return` or `void`. It applies only to this version of the invoice. */
export function transitionInvoice(api, { id, version }, action, values) {
  return api.post(`/creditors/${id}/${action}`, { version, ...values });
}
