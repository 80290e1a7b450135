/** @returns {Promise<import('../../api/schema').Home>} */
export function fetchHome(api) {
  return api.get('/home');
}
