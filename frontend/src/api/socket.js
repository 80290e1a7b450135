import { io } from 'socket.io-client';

import { invalidateResources } from './queryClient';
import { adapters } from '../adapters/registry';

// A burst of events for one resource, as from approving many weeks, causes one refetch.
const BATCH_DELAY_MS = 300;

/** Refetches on the server's live events. Returns a function that disconnects. */
export function connectLiveEvents(token, onConnect) {
  const socket = io(adapters.httpConfig.baseURL, {
    auth: { token },
    transports: ['websocket'],
    forceNew: true,
  });
  const timers = new Map();

  socket.on('connect', onConnect);
  socket.on('changed', ({ entity_id: entityId, resource }) => {
    const key = `${entityId}:${resource}`;
    if (timers.has(key)) return;
    const timer = setTimeout(() => {
      timers.delete(key);
      invalidateResources(entityId, [resource]);
    }, BATCH_DELAY_MS);
    timers.set(key, timer);
  });

  return function disconnectLiveEvents() {
    socket.disconnect();
    timers.forEach((timer) => clearTimeout(timer));
  };
}
