import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import { useUser } from '../stores/sessionStore';

const STORAGE_KEY = 'rappo.queue';
const SCHEMA_VERSION = 1;

/**
 * @typedef {object} QueueItem
 * @property {string} id Also the id that makes the request idempotent.
 * @property {string} kind Selects the handler. Items of one kind are sent in order.
 * @property {string} groupId Items of a group are rejected, retried and discarded together.
 * @property {string} userId
 * @property {string} entityId
 * @property {string} entityName Keeps the item readable after the membership has ended.
 * @property {object} payload
 * @property {{code: string, details: object} | null} error Set once the server rejects the group.
 */

export const useQueueStore = create(() => ({ items: [] }));

/** Returns the signed-in user's items in all entities, optionally only those of one `kind`. */
export function useQueueItems(kind) {
  const userId = useUser()?.id;
  return useQueueStore(
    useShallow(({ items }) =>
      items.filter((item) => item.userId === userId && (!kind || item.kind === kind)),
    ),
  );
}

export async function restoreQueue() {
  const storedQueue = JSON.parse(await AsyncStorage.getItem(STORAGE_KEY));
  if (storedQueue && storedQueue.schema_version !== SCHEMA_VERSION) {
    throw new Error(
      `queue schema_version is ${storedQueue.schema_version}, expected ${SCHEMA_VERSION}`,
    );
  }
  useQueueStore.setState({ items: storedQueue?.items ?? [] });
}

/** Applies `transformItems` at once, and resolves when the result is stored. */
export async function updateQueue(transformItems) {
  const items = transformItems(useQueueStore.getState().items);
  useQueueStore.setState({ items });
  await AsyncStorage.setItem(
    STORAGE_KEY,
    JSON.stringify({ schema_version: SCHEMA_VERSION, items }),
  );
}
