/** Conversion between a time entry and the values of its form. */
import { addMinutes } from 'date-fns/addMinutes';

import {
  buildTimestamp,
  countMinutes,
  getLocalDay,
  getLocalTime,
  shiftDay,
} from '../../utils/dates';
import { parseInteger } from '../../utils/numbers';

/** A pause without a `start` is placed in the middle of the entry. */
export const EMPTY_PAUSE = { minutes: '', start: null };

export function buildFormValues({ start, end, pauses }) {
  const pauseValues = pauses
    .filter((pause) => pause.end)
    .map((pause) => ({
      minutes: String(countMinutes(pause.start, pause.end)),
      start: getLocalTime(pause.start),
    }));
  return {
    day: getLocalDay(start),
    start: getLocalTime(start),
    end: end && getLocalTime(end),
    pauses: pauseValues.length > 0 ? pauseValues : [EMPTY_PAUSE],
  };
}

/** A time before the entry's start lies on the next day. */
function resolveTime(values, time) {
  return buildTimestamp(time < values.start ? shiftDay(values.day, 1) : values.day, time);
}

/** Returns the `{start, end}` of a pause, or null while it has no duration. */
export function resolvePause(values, pause) {
  const minutes = parseInteger(pause.minutes);
  if (!minutes || !values.start || !values.end) return null;
  const entryStart = resolveTime(values, values.start);
  const entryMinutes = countMinutes(entryStart, resolveTime(values, values.end));
  const start = pause.start
    ? resolveTime(values, pause.start)
    : addMinutes(entryStart, Math.floor((entryMinutes - minutes) / 2)).toISOString();
  return { start, end: addMinutes(start, minutes).toISOString() };
}

export function resolveEntryTimes(values) {
  return {
    start: resolveTime(values, values.start),
    end: resolveTime(values, values.end),
    pauses: values.pauses.map((pause) => resolvePause(values, pause)).filter(Boolean),
  };
}
