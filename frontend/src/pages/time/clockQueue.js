import { randomUUID } from 'expo-crypto';
import * as Haptics from 'expo-haptics';

import { CLOCK_QUERY_KEY, useClockQuery } from './hooks';
import { createClockEvent } from './services';
import { applyClockEvent, convertEntryToShift } from './shifts';
import { useMembership } from '../../api/memberships';
import { queryClient } from '../../api/queryClient';
import { buildQueryKey } from '../../api/queryOptions';
import { enqueueItem } from '../../offline/queue';
import { useQueueItems } from '../../offline/queueStore';

/** @type {import('../../offline/queue').QueueHandler} */
export const clockQueueHandler = {
  // Not 'clock': the response holds its state, so only a rejection needs a refetch.
  resources: ['own_shift'],
  async sendItem(api, { userId, entityId, payload }) {
    const filters = { queryKey: buildQueryKey(userId, entityId, CLOCK_QUERY_KEY) };
    const clock = await createClockEvent(api, payload.event).catch((error) => {
      if (!error.isTransient) queryClient.invalidateQueries(filters);
      throw error;
    });
    // The cache takes over before the item leaves the queue, so the clock never jumps back.
    await queryClient.cancelQueries(filters);
    queryClient.setQueriesData(filters, clock);
  },
};

/** Queues a clock event. Its payload also holds the resulting shift, for display until it is sent. */
export function enqueueClockEvent(membership, runningShift, action, occurredAt) {
  const event = {
    id: randomUUID(),
    action,
    occurred_at: occurredAt,
    time_entry_id: runningShift?.id,
  };
  const shift = applyClockEvent(runningShift, event);
  Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Medium);
  return enqueueItem(membership, {
    id: event.id,
    kind: 'clock',
    groupId: shift.id,
    payload: { event, shift },
  });
}

/** Returns the user's shifts with unsent events, each with its `entityId`, `entityName` and `error`. */
export function useQueuedShifts() {
  const latestItems = new Map(useQueueItems('clock').map((item) => [item.groupId, item]));
  return [...latestItems.values()].map(({ payload, entityId, entityName, error }) => ({
    ...payload.shift,
    entityId,
    entityName,
    error,
  }));
}

/** Returns the running shift in the active entity. Unsent events override the server's state. */
export function useRunningShift() {
  const entityId = useMembership().entity_id;
  const queuedShifts = useQueuedShifts().filter((shift) => shift.entityId === entityId);
  const serverEntry = useClockQuery().data?.running_entry;
  const queuedShift = queuedShifts.find((shift) => !shift.end);
  if (queuedShift) return queuedShift;
  const isServerEntryCurrent =
    serverEntry && !queuedShifts.some((shift) => shift.id === serverEntry.id);
  return isServerEntryCurrent ? convertEntryToShift(serverEntry) : null;
}

/** Returns the shifts of the active entity that wait to be sent. */
export function usePendingShifts() {
  const entityId = useMembership().entity_id;
  return useQueuedShifts().filter((shift) => shift.entityId === entityId && !shift.error);
}
