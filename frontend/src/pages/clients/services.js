import { userApi } from '../../api/client';

/** @returns {Promise<import('../../api/schema').Client[]>} */
export async function fetchClients(month) {
  return (await userApi.get('/clients', { month })).items;
}

/** @returns {Promise<import('../../api/schema').MonthChecklist>} */
export function fetchMonthChecklist(api, month) {
  return api.get(`/months/${month}/checklist`);
}
