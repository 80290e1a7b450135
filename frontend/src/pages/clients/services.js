/** @returns {Promise<import('../../api/schema').Client[]>} */
export async function fetchClients(api, month) {
  return (await api.get('/clients', { month })).items;
}

/** @returns {Promise<import('../../api/schema').MonthChecklist>} */
export function fetchMonthChecklist(api, month) {
  return api.get(`/months/${month}/checklist`);
}
