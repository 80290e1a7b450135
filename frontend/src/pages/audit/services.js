// The server hashes every event of the entity.
const VERIFICATION_TIMEOUT_MS = 120_000;

/** @returns {Promise<import('../../api/schema').AuditLogEventPage>} */
export function fetchAuditEvents(api, filters, cursor) {
  return api.get('/audit-events', { ...filters, cursor });
}

/** @returns {Promise<import('../../api/schema').ChainVerification>} */
export function verifyAuditChain(api) {
  return api.request({ url: '/audit-verification', timeout: VERIFICATION_TIMEOUT_MS });
}
