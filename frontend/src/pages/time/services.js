import { fetchAllPages } from '../../api/client';

/** @returns {Promise<import('../../api/schema').Clock>} */
export function fetchClock(api) {
  return api.get('/clock');
}

/** @param {import('../../api/schema').ClockEvent} event */
export function createClockEvent(api, event) {
  return api.post('/clock/events', event);
}

export function buildWeekId(employeeId, isoWeek) {
  return `${employeeId}_${isoWeek}`;
}

/** @returns {Promise<import('../../api/schema').WeekDetail>} */
export function fetchWeek(api, employeeId, isoWeek) {
  return api.get(`/weeks/${encodeURIComponent(buildWeekId(employeeId, isoWeek))}`);
}

/** @returns {Promise<import('../../api/schema').LeaverEntry[]>} */
export async function fetchRunningLeaverEntries(api) {
  return (await api.get('/running-leaver-entries')).items;
}

/** @returns {Promise<import('../../api/schema').TimeEntry[]>} */
export function fetchTimeEntries(api, employeeId, firstDay) {
  return fetchAllPages(api, '/time-entries', { employee_id: employeeId, from: firstDay });
}

export function submitWeek(api, weekId) {
  return api.post(`/weeks/${weekId}/submit`);
}

/** @param {import('../../api/schema').TimeEntryCreate} entry */
export function createTimeEntry(api, entry) {
  return api.post('/time-entries', entry);
}

/** @param {import('../../api/schema').TimeEntryUpdate} entry */
export function updateTimeEntry(api, entryId, entry) {
  return api.put(`/time-entries/${entryId}`, entry);
}

export function deleteTimeEntry(api, entryId) {
  return api.delete(`/time-entries/${entryId}`);
}
