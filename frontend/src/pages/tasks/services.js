export function getTaskPath(id) {
  return `/tasks/${encodeURIComponent(id)}`;
}

/** @returns {Promise<import('../../api/schema').TaskSummaryPage>} */
export function fetchTasks(api, params) {
  return api.get('/tasks', params);
}

/** @returns {Promise<import('../../api/schema').Task & {documents: object[], missing_access: object[]}>} */
export async function fetchTask(api, id) {
  const path = getTaskPath(id);
  const [task, links] = await Promise.all([api.get(path), api.get(`${path}/documents`)]);
  return { ...task, documents: links.items, missing_access: links.missing_access };
}

/** @param {import('../../api/schema').TaskCreate} task */
export function createTask(api, task) {
  return api.post('/tasks', task);
}

/** @param {import('../../api/schema').TaskUpdate} changes */
export function updateTask(api, id, changes) {
  return api.patch(getTaskPath(id), changes);
}

export function deleteTask(api, id) {
  return api.delete(getTaskPath(id));
}
