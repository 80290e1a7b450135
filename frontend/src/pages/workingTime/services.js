import { fetchAllPages } from '../../api/client';

/** @returns {Promise<import('../../api/schema').WorkingTimeModel[]>} */
export function fetchWorkingTimeModels(api) {
  return fetchAllPages(api, '/working-time-models');
}

/** @returns {Promise<import('../../api/schema').WorkingTimePreset[]>} */
export async function fetchWorkingTimePresets(api) {
  return (await api.get('/working-time-presets')).items;
}

/** @param {import('../../api/schema').WorkingTimeModelCreate} model */
export function createWorkingTimeModel(api, model) {
  return api.post('/working-time-models', model);
}

/** @param {import('../../api/schema').WorkingTimeModelUpdate} model */
export function updateWorkingTimeModel(api, modelId, model) {
  return api.put(`/working-time-models/${modelId}`, model);
}

export function deleteWorkingTimeModel(api, modelId) {
  return api.delete(`/working-time-models/${modelId}`);
}

/** @returns {Promise<import('../../api/schema').Holiday[]>} */
export async function fetchHolidays(api, canton, year) {
  return (await api.get('/holidays', { canton, year })).items;
}

/** @param {import('../../api/schema').HolidayUpdate} holiday */
export function setHoliday(api, holiday) {
  return api.put('/holidays', holiday);
}
