/** @returns {Promise<import('../../api/schema').WeekPage>} */
export function fetchWeeks(api, filters, cursor) {
  return api.get('/weeks', { ...filters, cursor });
}

/** Sends each week's version, so that the server rejects figures the approver has not seen. */
export function approveWeeks(api, weeks) {
  return api.post('/week-approvals', { weeks: weeks.map(({ id, version }) => ({ id, version })) });
}

export function returnWeek(api, weekId, comment) {
  return api.post(`/weeks/${weekId}/return`, { comment });
}

export function reopenWeek(api, weekId, comment) {
  return api.post(`/weeks/${weekId}/reopen`, { comment });
}
