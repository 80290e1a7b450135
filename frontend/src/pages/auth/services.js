import { userApi } from '../../api/client';

/** @typedef {import('../../api/schema').Credentials} Credentials */

/** @returns {Promise<Credentials>} */
export function signUp(account) {
  return userApi.post('/auth/signup', account);
}

/** @returns {Promise<Credentials>} */
export function logIn(login) {
  return userApi.post('/auth/login', login);
}

export function logOut() {
  return userApi.post('/auth/logout');
}

/** @param {'magic' | 'reset'} purpose */
export function requestLink(purpose, email) {
  return userApi.post(`/auth/${purpose}-links`, { email });
}

/** @returns {Promise<Credentials>} */
export function logInWithMagicLink(token) {
  return userApi.post('/auth/magic', { token });
}

/** @returns {Promise<Credentials>} */
export function resetPassword(token, password) {
  return userApi.post('/auth/reset', { token, password });
}

/** @returns {Promise<import('../../api/schema').User>} */
export function changePassword(passwords) {
  return userApi.post('/auth/password', passwords);
}

/** @param {import('../../api/schema').AccountDeletion} deletion */
export function requestAccountDeletion(deletion) {
  return userApi.post('/me/deletion', deletion);
}

/** @returns {Promise<import('../../api/schema').InvitePreview>} */
export function fetchInvitePreview(token) {
  return userApi.post('/auth/invite-preview', { token });
}

/** @returns {Promise<Credentials>} */
export function acceptInvite(acceptance) {
  return userApi.post('/auth/accept-invite', acceptance);
}
