/** @returns {Promise<import('../../api/schema').ApprovalPage>} */
export function fetchApprovals(api, filters, cursor) {
  return api.get('/approvals', { ...filters, cursor });
}

/** @returns {Promise<import('../../api/schema').Approval>} */
export function fetchApproval(api, approvalId) {
  return api.get(`/approvals/${encodeURIComponent(approvalId)}`);
}

/** @returns {Promise<import('../../api/schema').ApprovalHistory>} */
export function fetchApprovalHistory(api, approvalId) {
  return api.get(`/approvals/${approvalId}/history`);
}

/** @param {import('../../api/schema').ApprovalCreate} values */
export function createApproval(api, values) {
  return api.post('/approvals', values);
}

/** @param {import('../../api/schema').ApprovalUpdate} values */
export function updateApproval(api, approvalId, values) {
  return api.put(`/approvals/${approvalId}`, values);
}

export function withdrawApproval(api, approvalId, comment) {
  return api.post(`/approvals/${approvalId}/withdraw`, { comment });
}

/** @param {import('../../api/schema').ApprovalDecision} values */
export function decideApproval(api, approvalId, values) {
  return api.post(`/approvals/${approvalId}/decisions`, values);
}
