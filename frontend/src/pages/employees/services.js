import { fetchAllPages } from '../../api/client';

/** @returns {Promise<import('../../api/schema').Employee[]>} */
export function fetchEmployees(api) {
  return fetchAllPages(api, '/employees');
}

/** @returns {Promise<import('../../api/schema').EmployeeDetail>} */
export function fetchEmployee(api, employeeId) {
  return api.get(`/employees/${encodeURIComponent(employeeId)}`);
}

/** @returns {Promise<import('../../api/schema').Presence[]>} */
export async function fetchPresence(api) {
  return (await api.get('/presence')).items;
}

/** @param {import('../../api/schema').MembershipUpdate} membership */
export function updateMembership(api, employeeId, membership) {
  return api.put(`/employees/${employeeId}/membership`, membership);
}

/** @param {import('../../api/schema').EmployeeRemoval} removal */
export function removeEmployee(api, employeeId, removal) {
  return api.post(`/employees/${employeeId}/remove`, removal);
}

export function cancelRemoval(api, employeeId) {
  return api.post(`/employees/${employeeId}/cancel-removal`);
}

export function removeTrustee(api, userId) {
  return api.delete(`/trustees/${userId}`);
}

/** @param {import('../../api/schema').ContractCreate} contract */
export function createContract(api, employeeId, contract) {
  return api.post(`/employees/${employeeId}/contracts`, contract);
}

export function deleteContract(api, contract) {
  return api.delete(`/employees/${contract.employee_id}/contracts/${contract.id}`);
}

/** @returns {Promise<import('../../api/schema').ProfileChange[]>} */
export function fetchProfileChanges(api) {
  return fetchAllPages(api, '/profile-changes');
}

export function acknowledgeProfileChanges(api, changes) {
  return Promise.all(changes.map(({ id }) => api.post(`/profile-changes/${id}/acknowledge`)));
}

/** @returns {Promise<import('../../api/schema').Invite[]>} */
export function fetchInvites(api) {
  return fetchAllPages(api, '/invites');
}

/** @param {import('../../api/schema').InviteCreate} invite */
export function createInvite(api, invite) {
  return api.post('/invites', invite);
}

export function resendInvite(api, inviteId) {
  return api.post(`/invites/${inviteId}/resend`);
}

export function revokeInvite(api, inviteId) {
  return api.delete(`/invites/${inviteId}`);
}
