import { fetchAllPages } from '../../api/client';

/** @returns {Promise<import('../../api/schema').Employee[]>} */
export function fetchEmployees(api) {
  return fetchAllPages(api, '/employees');
}

/** @returns {Promise<import('../../api/schema').Invite[]>} */
export function fetchInvites(api) {
  return fetchAllPages(api, '/invites');
}

/** @returns {Promise<import('../../api/schema').WorkingTimeModel>} */
export async function fetchInviteDefaults(api) {
  return (await fetchAllPages(api, '/working-time-models')).find((model) => model.is_default);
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
