import { userApi } from '../../api/client';

/** @param {import('../../api/schema').UserUpdate} changes */
export function updateUser(changes) {
  return userApi.patch('/me', changes);
}
