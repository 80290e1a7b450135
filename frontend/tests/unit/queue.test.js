import AsyncStorage from '@react-native-async-storage/async-storage';

import { ApiError } from '../../src/api/ApiError';
import { enqueueItem, registerQueueHandlers, replayQueue } from '../../src/offline/queue';
import { restoreQueue, useQueueStore } from '../../src/offline/queueStore';
import { useConnectionStore } from '../../src/stores/connectionStore';
import { useSessionStore } from '../../src/stores/sessionStore';

const MEMBERSHIP = { user_id: 'user', entity_id: 'entity', entity: { name: 'Muster AG' } };
const REJECTION = new ApiError({ code: 'week_locked', status: 409 });
const sendItem = jest.fn();

/** Queues items with ids such as `a1`, whose letter is the group. */
async function enqueueOffline(ids, kind = 'clock') {
  useConnectionStore.setState({ isOnline: false });
  for (const id of ids) await enqueueItem(MEMBERSHIP, { id, kind, groupId: id[0], payload: {} });
  useConnectionStore.setState({ isOnline: true });
}

function getSentIds() {
  return sendItem.mock.calls.map(([, item]) => item.id);
}

function getErrorCodes() {
  return Object.fromEntries(
    useQueueStore.getState().items.map(({ id, error }) => [id, error?.code ?? null]),
  );
}

beforeEach(async () => {
  sendItem.mockReset();
  registerQueueHandlers({
    clock: { sendItem, resources: [] },
    upload: { sendItem, resources: [] },
  });
  useSessionStore.setState({ user: { id: 'user' } });
  await AsyncStorage.clear();
  await restoreQueue();
});

it('sends stored items in order after a restart', async () => {
  await enqueueOffline(['a1', 'a2', 'b1']);
  useQueueStore.setState({ items: [] });
  await restoreQueue();

  await replayQueue();

  expect(getSentIds()).toEqual(['a1', 'a2', 'b1']);
});

it('sends each item once under concurrent replays', async () => {
  await enqueueOffline(['a1']);

  await Promise.all([replayQueue(), replayQueue()]);

  expect(getSentIds()).toEqual(['a1']);
});

it.each([
  { code: 'timeout' },
  { code: 'network_error' },
  { code: 'unauthorized', status: 401 },
  { code: 'rate_limited', status: 429 },
  { code: 'internal_error', status: 500 },
])('keeps all items pending after $code', async (errorValues) => {
  await enqueueOffline(['a1', 'b1']);
  sendItem.mockRejectedValueOnce(new ApiError(errorValues));

  await replayQueue();

  expect(getErrorCodes()).toEqual({ a1: null, b1: null });
});

it('rejects the rest of a group and sends later groups', async () => {
  await enqueueOffline(['a1', 'a2', 'b1']);
  sendItem.mockRejectedValueOnce(REJECTION);

  await replayQueue();

  expect(getErrorCodes()).toEqual({ a1: 'week_locked', a2: 'week_locked' });
});

it('rejects an item that joins a rejected group', async () => {
  await enqueueOffline(['a1']);
  sendItem.mockRejectedValueOnce(REJECTION);
  await replayQueue();

  await enqueueOffline(['a2']);

  expect(getErrorCodes().a2).toBe('week_locked');
});

it('sends other kinds while one kind is stuck', async () => {
  await enqueueOffline(['a1']);
  await enqueueOffline(['b1'], 'upload');
  sendItem.mockRejectedValueOnce(new ApiError({ code: 'timeout' }));

  await replayQueue();

  expect(getErrorCodes()).toEqual({ a1: null });
});

it('sends nothing under another user', async () => {
  await enqueueOffline(['a1']);
  useSessionStore.setState({ user: { id: 'other user' } });

  await replayQueue();

  expect(getSentIds()).toEqual([]);
});

it('does not read a queue of an unknown schema_version', async () => {
  await AsyncStorage.setItem('rappo.queue', JSON.stringify({ schema_version: 99, items: [] }));

  await expect(restoreQueue()).rejects.toThrow('schema_version is 99');
});
