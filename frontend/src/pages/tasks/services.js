/** @param {import('../../api/schema').TaskCreate} task */
export function createTask(api, task) {
  return api.post('/tasks', task);
}
