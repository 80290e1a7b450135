/**
 * Waits up to 12 s. An unreadable document resolves too, with `ai_status: 'failed'`.
 *
 * @returns {Promise<import('../../api/schema').Extraction>}
 */
export function extractDocument(api, documentId, kind) {
  return api.post('/extract', { document_id: documentId, kind });
}
