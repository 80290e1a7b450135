import { updateQueue, useQueueStore } from './queueStore';
import { createApi } from '../api/client';
import { invalidateResources } from '../api/queryClient';
import { useConnectionStore } from '../stores/connectionStore';
import { getUserId } from '../stores/sessionStore';

/**
 * @typedef {object} QueueHandler
 * @property {(api, item) => Promise} sendItem Must be idempotent: a response can get lost.
 * @property {string[]} resources Refetched after an item was sent or rejected.
 * @property {(item) => Promise} [releaseItem] Frees the files of a sent or discarded item.
 */

/** @type {Record<string, QueueHandler>} */
const handlers = {};
const replayingKinds = new Set();

export function registerQueueHandlers(handlersByKind) {
  Object.assign(handlers, handlersByKind);
}

/** Stores an item for the user and entity of `membership`, then sends it in the background. */
export async function enqueueItem(membership, { id, kind, groupId = id, payload }) {
  await updateQueue((items) => [
    ...items,
    {
      id,
      kind,
      groupId,
      userId: membership.user_id,
      entityId: membership.entity_id,
      entityName: membership.entity.name,
      payload,
      error: items.find((item) => item.groupId === groupId)?.error ?? null,
    },
  ]);
  replayQueue();
}

export async function retryGroup(groupId) {
  await setGroupError(groupId, null);
  await replayQueue();
}

export function discardGroup(groupId) {
  return removeItems((item) => item.groupId === groupId);
}

/** Sends the signed-in user's pending items. Kinds are independent: an upload delays no clock event. */
export async function replayQueue() {
  await Promise.all(Object.keys(handlers).map(replayKind));
}

async function replayKind(kind) {
  if (replayingKinds.has(kind)) return;
  replayingKinds.add(kind);
  try {
    let item = findNextItem(kind);
    while (item && (await trySendItem(item))) {
      invalidateResources(item.entityId, handlers[kind].resources);
      item = findNextItem(kind);
    }
  } finally {
    replayingKinds.delete(kind);
  }
}

function findNextItem(kind) {
  if (!useConnectionStore.getState().isOnline) return undefined;
  const { items } = useQueueStore.getState();
  return items.find((item) => item.kind === kind && item.userId === getUserId() && !item.error);
}

/** Resolves with true if the server accepted or rejected `item`, and false if it stays pending. */
async function trySendItem(item) {
  try {
    await handlers[item.kind].sendItem(createApi(item.entityId), item);
  } catch (error) {
    if (error.isTransient) return false;
    await setGroupError(item.groupId, { code: error.code, details: error.details });
    return true;
  }
  await removeItems(({ id }) => id === item.id);
  return true;
}

function setGroupError(groupId, error) {
  return updateQueue((items) =>
    items.map((item) => (item.groupId === groupId ? { ...item, error } : item)),
  );
}

async function removeItems(isRemoved) {
  const removedItems = useQueueStore.getState().items.filter(isRemoved);
  await updateQueue((items) => items.filter((item) => !isRemoved(item)));
  await Promise.all(removedItems.map((item) => handlers[item.kind].releaseItem?.(item)));
}
