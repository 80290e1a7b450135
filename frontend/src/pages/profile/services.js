/** @param {import('../../api/schema').ProfileUpdate} changes */
export function updateProfile(api, employeeId, changes) {
  return api.patch(`/employees/${employeeId}`, changes);
}
