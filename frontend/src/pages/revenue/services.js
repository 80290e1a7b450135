/** @returns {Promise<import('../../api/schema').RevenueReport>} */
export function fetchRevenueReport(api, { from, to, interval }) {
  return api.get('/revenue/report', { from, to, interval });
}

/** @returns {Promise<?import('../../api/schema').RevenueDay>} */
export async function findRevenueDay(api, locationId, date) {
  const page = await api.get('/revenue/days', { location_id: locationId, from: date, to: date });
  return page.items[0] ?? null;
}

/** @param {import('../../api/schema').RevenueDayCreate} day */
export function createRevenueDay(api, day) {
  return api.post('/revenue/days', day);
}

/** @param {import('../../api/schema').RevenueDayUpdate} day */
export function updateRevenueDay(api, dayId, day) {
  return api.put(`/revenue/days/${dayId}`, day);
}

export function deleteRevenueDay(api, dayId) {
  return api.delete(`/revenue/days/${dayId}`);
}
