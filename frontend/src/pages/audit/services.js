/** @returns {Promise<import('../../api/schema').AuditLogEventPage>} */
export function fetchAuditEvents(api, filters, cursor) {
  return api.get('/audit-events', { ...filters, cursor });
}

/** @returns {Promise<import('../../api/schema').ChainVerification>} */
export function verifyAuditChain(api) {
  return api.get('/audit-verification');
}
