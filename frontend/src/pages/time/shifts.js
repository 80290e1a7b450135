import { differenceInSeconds } from 'date-fns/differenceInSeconds';
import { max } from 'date-fns/max';
import { min } from 'date-fns/min';

import { countMinutes } from '../../utils/dates';

/**
 * The times of a clocked entry as this phone knows them.
 * @typedef {{id: string, start: string, end: ?string, pauses: {start: string, end: ?string}[]}} Shift
 */

const MAX_RUNNING_MINUTES = 16 * 60;

/** @returns {Shift} */
export function convertEntryToShift({ id, clocked_in_at, start, end, pauses }) {
  return { id, start: clocked_in_at ?? start, end, pauses };
}

function endOpenPause(pauses, end) {
  return pauses.map((pause) => (pause.end ? pause : { ...pause, end }));
}

/** Returns the parts of `pauses` that lie between `start` and `end` and last a minute or more. */
export function clipPauses(pauses, start, end) {
  return pauses
    .map((pause) => ({
      start: max([pause.start, start]).toISOString(),
      end: min([pause.end, end]).toISOString(),
    }))
    .filter((pause) => countMinutes(pause.start, pause.end) > 0);
}

/** Returns the state of `shift` after `event`. The id of a start event becomes the shift's id. */
export function applyClockEvent(shift, { id, action, occurred_at: occurredAt }) {
  switch (action) {
    case 'start':
      return { id, start: occurredAt, end: null, pauses: [] };
    case 'pause':
      return { ...shift, pauses: [...shift.pauses, { start: occurredAt, end: null }] };
    case 'resume':
      return { ...shift, pauses: endOpenPause(shift.pauses, occurredAt) };
    case 'stop':
      return {
        ...shift,
        end: occurredAt,
        pauses: clipPauses(endOpenPause(shift.pauses, occurredAt), shift.start, occurredAt),
      };
  }
}

export function findOpenPause(shift) {
  return shift.pauses.find((pause) => !pause.end);
}

export function countWorkedSeconds(shift, now) {
  const countSeconds = ({ start, end }) => differenceInSeconds(end ?? now, start);
  const openPause = findOpenPause(shift);
  const closedPauses = shift.pauses.filter((pause) => pause.end);
  const pauseSeconds = closedPauses.reduce((total, pause) => total + countSeconds(pause), 0);
  return Math.max(
    0,
    countSeconds({ start: shift.start, end: shift.end ?? openPause?.start }) - pauseSeconds,
  );
}

export function isOverlong(shift, now) {
  return countMinutes(shift.start, now) > MAX_RUNNING_MINUTES;
}

/** Returns the first finished entry that shares a minute with the interval from `start` to `end`. */
export function findOverlappingEntry(entries, start, end) {
  return entries.find(
    (entry) =>
      entry.end &&
      countMinutes(entry.start, entry.end) > 0 &&
      countMinutes(entry.start, end) > 0 &&
      countMinutes(start, entry.end) > 0,
  );
}
