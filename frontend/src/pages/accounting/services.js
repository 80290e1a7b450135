/** @returns {Promise<import('../../api/schema').Category[]>} Or the items of another list. */
export async function fetchListItems(api, list) {
  return (await api.get(list.path)).items;
}

export function createListItem(api, list, values) {
  return api.post(list.path, values);
}

export function updateListItem(api, list, itemId, values) {
  return api.put(`${list.path}/${itemId}`, values);
}

export function reorderListItems(api, list, ids) {
  return api.put(`${list.path}/order`, { ids });
}

export async function addSuggestedItems(api, list) {
  return (await api.post(`${list.path}/suggestions`)).items;
}

export function closeMonth(api, month) {
  return api.post(`/cash/months/${month}/close`);
}

export function reopenMonth(api, month, comment) {
  return api.post(`/cash/months/${month}/reopen`, { comment });
}
