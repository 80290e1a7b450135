export function createApproval(requester, approvers, overrides) {
  return requester.api.post('/approvals', {
    title: 'Tax return 2026',
    type: 'tax_return',
    document_ids: [],
    approver_ids: approvers.map((approver) => approver.user.id),
    ...overrides,
  });
}

export function getApprovalUrl(approval) {
  return `https://rappo.example/links/approval?id=${approval.id}`;
}
