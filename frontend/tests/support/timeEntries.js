import { pick, press } from './actions';
import {
  buildTimestamp,
  getIsoWeek,
  getToday,
  getWeekStart,
  shiftDay,
} from '../../src/utils/dates';

export const THIS_MONDAY = getWeekStart(getToday());
export const LAST_MONDAY = shiftDay(THIS_MONDAY, -7);

export function createEntry(member, day, start, end) {
  return member.api.post('/time-entries', {
    start: buildTimestamp(day, start),
    end: buildTimestamp(day, end),
    reason: 'Inventory',
  });
}

export function getWeekPath(member, day) {
  return `/weeks/${member.membership.employee_id}_${getIsoWeek(day)}`;
}

export async function listEntries(member) {
  return (await member.api.get('/time-entries')).items;
}

export async function submitEntryForm(day, start, end) {
  await press('Add entry');
  await pick('Date', day);
  await pick('From', start);
  await pick('Until', end);
  await press('Forgot to clock');
  await press('Save entry');
}
