/** Drives the queue and the HTTP client through seeded random histories against a model server. */
import AsyncStorage from '@react-native-async-storage/async-storage';
import axios from 'axios';

import { ModelServer } from '../support/ModelServer';

const SEEDS = Array.from({ length: 20 }, (_, index) => index + 1);
const STEP_COUNT = 200;
const USER_IDS = ['anna', 'marta'];
const ENTITY_IDS = ['bakery', 'hotel'];
const KINDS = ['clock', 'upload'];
const OUTCOMES = ['delivered', 'delivered', 'requestLost', 'responseLost', 'unavailable'];

/** Returns a function that picks an element with the Park-Miller generator. */
function createPicker(seed) {
  let state = seed;
  return (values) => {
    state = (state * 48_271) % 2_147_483_647;
    return values[state % values.length];
  };
}

function flushPromises() {
  return new Promise((resolve) => setImmediate(resolve));
}

/** Loads fresh modules, so that only the two stores on disk survive from the previous start. */
async function startApp(server, secureValues) {
  server.dropConnections();
  jest.resetModules();
  jest.doMock('@react-native-async-storage/async-storage', () => AsyncStorage);
  // axios keeps no state between its instances, and is slow to load.
  jest.doMock('axios', () => axios);
  require('../../src/adapters/registry').registerAdapters({
    reminders: { cancelAllReminders() {} },
    httpConfig: { adapter: (config) => server.receiveRequest(config) },
    files: { clearCachedFiles: jest.fn() },
    secureStorage: {
      getItem: (key) => secureValues.get(key),
      setItem: (key, value) => secureValues.set(key, value),
      removeItem: (key) => secureValues.delete(key),
    },
  });
  const app = {
    ...require('../../src/offline/queue'),
    ...require('../../src/offline/queueStore'),
    ...require('../../src/stores/connectionStore'),
    ...require('../../src/stores/sessionStore'),
  };
  const handler = { sendItem: (api, item) => api.post('/items', item.payload), resources: [] };
  app.registerQueueHandlers(Object.fromEntries(KINDS.map((kind) => [kind, handler])));
  await Promise.all([app.restoreSession(), app.restoreQueue()]);
  return app;
}

/** Runs random steps, then lets each user sign in on a reliable network. */
async function runHistory(seed) {
  const pickValue = createPicker(seed);
  const server = new ModelServer();
  const secureValues = new Map();
  const writes = [];
  await AsyncStorage.clear();
  let app = await startApp(server, secureValues);
  let entityId = ENTITY_IDS[0];

  async function signIn(userId = pickValue(USER_IDS)) {
    await app.startSession({ token: server.createToken(userId), user: { id: userId } });
    app.replayQueue();
  }

  async function enqueueWrite() {
    const userId = app.getUserId();
    if (!userId) return;
    const id = `write-${writes.length}`;
    const payload = { id, kind: pickValue(KINDS), isValid: pickValue([true, true, true, false]) };
    const membership = { user_id: userId, entity_id: entityId, entity: { name: entityId } };
    await app.enqueueItem(membership, { id, kind: payload.kind, payload });
    writes.push({ ...payload, userId, entityId });
  }

  async function restartApp() {
    app = await startApp(server, secureValues);
  }

  function switchEntity() {
    entityId = pickValue(ENTITY_IDS);
  }

  const settleRequest = () => server.settleRequest(pickValue(OUTCOMES));
  const disruptions = [
    restartApp,
    switchEntity,
    signIn,
    signIn,
    () => server.expireSessions(),
    () => app.useConnectionStore.setState({ isOnline: pickValue([true, true, false]) }),
  ];
  const steps = [
    enqueueWrite,
    settleRequest,
    settleRequest,
    () => void app.replayQueue(),
    () => pickValue(disruptions)(),
  ];

  await signIn();
  for (let stepIndex = 0; stepIndex < STEP_COUNT; stepIndex += 1) {
    await pickValue(steps)();
    await flushPromises();
  }

  await restartApp();
  for (const userId of USER_IDS) {
    await signIn(userId);
    do await flushPromises();
    while (server.settleRequest('delivered'));
  }
  await restartApp();
  return { writes, records: server.records, items: app.useQueueStore.getState().items };
}

/** Order is guaranteed per user and kind. */
function splitByUserAndKind(writes) {
  return USER_IDS.flatMap((userId) =>
    KINDS.map((kind) => writes.filter((write) => write.userId === userId && write.kind === kind)),
  );
}

describe.each(SEEDS)('history with seed %i', (seed) => {
  let history;

  beforeAll(async () => {
    history = await runHistory(seed);
  });

  it('stores each valid write once, in order, under its user and entity', () => {
    const validWrites = history.writes.filter((write) => write.isValid);

    expect(validWrites).not.toHaveLength(0);
    expect(splitByUserAndKind(history.records)).toEqual(splitByUserAndKind(validWrites));
  });

  it('keeps exactly the rejected writes, with their error', () => {
    const invalidWrites = history.writes.filter((write) => !write.isValid);

    expect(history.items.map(({ id, error }) => [id, error?.code])).toEqual(
      invalidWrites.map(({ id }) => [id, 'week_locked']),
    );
  });
});
