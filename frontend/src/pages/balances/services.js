const ADJUSTMENT_PAGE_SIZE = 5;

/** @returns {Promise<import('../../api/schema').EmployeeMonth>} */
export function fetchMonth(api, employeeId, month) {
  return api.get(`/employees/${employeeId}/months/${month}`);
}

/** @returns {Promise<import('../../api/schema').MonthlyStatement>} */
export function fetchStatement(api, employeeId, month) {
  return api.get(`/employees/${employeeId}/months/${month}/statement`);
}

/** @returns {Promise<import('../../api/schema').BalanceAdjustmentPage>} */
export function fetchAdjustments(api, employeeId, cursor) {
  const query = { employee_id: employeeId, limit: ADJUSTMENT_PAGE_SIZE, cursor };
  return api.get('/balance-adjustments', query);
}

/** @param {import('../../api/schema').BalanceAdjustmentCreate} adjustment */
export function createAdjustment(api, adjustment) {
  return api.post('/balance-adjustments', adjustment);
}

/** @param {import('../../api/schema').BalanceAdjustmentUpdate} adjustment */
export function updateAdjustment(api, adjustmentId, adjustment) {
  return api.put(`/balance-adjustments/${adjustmentId}`, adjustment);
}

export function deleteAdjustment(api, adjustmentId) {
  return api.delete(`/balance-adjustments/${adjustmentId}`);
}
