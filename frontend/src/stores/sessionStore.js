import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';

import { adapters } from '../adapters/registry';
import { clearReadCache } from '../api/cachePersistence';

const TOKEN_KEY = 'rappo.token';
const USER_KEY = 'rappo.user';
const SIGNED_OUT_STATE = { token: null, user: null, isExpired: false };

export const useSessionStore = create(() => SIGNED_OUT_STATE);

export function useUser() {
  return useSessionStore((state) => state.user);
}

export function getUserId() {
  return useSessionStore.getState().user?.id;
}

export async function restoreSession() {
  const [token, storedUser] = await Promise.all([
    adapters.secureStorage.getItem(TOKEN_KEY),
    AsyncStorage.getItem(USER_KEY),
  ]);
  // The iOS keychain outlives an uninstall, so a token without its user is ignored.
  useSessionStore.setState(
    token && storedUser ? { token, user: JSON.parse(storedUser) } : SIGNED_OUT_STATE,
  );
}

export async function startSession({ token, user }) {
  const previousUserId = getUserId();
  if (previousUserId && previousUserId !== user.id) await endSession();
  await adapters.secureStorage.setItem(TOKEN_KEY, token);
  await AsyncStorage.setItem(USER_KEY, JSON.stringify(user));
  useSessionStore.setState({ token, user, isExpired: false });
}

export async function updateSessionUser(user) {
  if (user.id !== getUserId()) return;
  useSessionStore.setState({ user });
  await AsyncStorage.setItem(USER_KEY, JSON.stringify(user));
}

/** Removes the session, its reminders and everything read with it. The offline queue is kept. */
export async function endSession({ isExpired = false } = {}) {
  useSessionStore.setState({ ...SIGNED_OUT_STATE, isExpired });
  await Promise.all([
    adapters.secureStorage.removeItem(TOKEN_KEY),
    AsyncStorage.removeItem(USER_KEY),
    clearReadCache(),
    adapters.files.clearCachedFiles(),
    adapters.reminders.cancelAllReminders(),
  ]);
}
