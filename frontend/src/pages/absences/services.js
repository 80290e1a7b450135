/** @returns {Promise<import('../../api/schema').ReportPage>} */
export function fetchReports(api, params) {
  return api.get('/reports', params);
}

/** @returns {Promise<import('../../api/schema').Report>} */
export function fetchReport(api, id) {
  return api.get(`/reports/${encodeURIComponent(id)}`);
}

/** @param {import('../../api/schema').ReportCreate} report */
export function createReport(api, report) {
  return api.post('/reports', report);
}

/** @param {import('../../api/schema').ReportUpdate} values */
export function updateReport(api, id, values) {
  return api.patch(`/reports/${id}`, values);
}

/** Sends the version, so that the server rejects a change that the admin has not seen. */
export function acknowledgeReport(api, { id, version }) {
  return api.post(`/reports/${id}/acknowledge`, { version });
}

export function deleteReport(api, id) {
  return api.delete(`/reports/${id}`);
}

function buildCertificatePath(reportId, documentId) {
  return `/reports/${reportId}/certificates/${documentId}`;
}

export function addCertificate(api, reportId, documentId) {
  return api.put(buildCertificatePath(reportId, documentId));
}

export function shareCertificate(api, reportId, documentId, isShared) {
  return api.patch(buildCertificatePath(reportId, documentId), { is_shared: isShared });
}

export function deleteCertificate(api, reportId, documentId) {
  return api.delete(buildCertificatePath(reportId, documentId));
}

/** @returns {Promise<import('../../api/schema').LeaveRequestPage>} */
export function fetchLeaveRequests(api, params) {
  return api.get('/leave-requests', params);
}

/** @returns {Promise<import('../../api/schema').LeaveRequestDetail>} */
export function fetchLeaveRequest(api, id) {
  return api.get(`/leave-requests/${encodeURIComponent(id)}`);
}

/** @returns {Promise<import('../../api/schema').LeaveEffect>} */
export function fetchLeavePreview(api, params) {
  return api.get('/leave-requests/preview', params);
}

/** @param {import('../../api/schema').LeaveRequestCreate} request */
export function createLeaveRequest(api, request) {
  return api.post('/leave-requests', request);
}

/** @param {'approve' | 'reject' | 'cancel'} action */
export function changeLeaveStatus(api, id, action, comment) {
  return api.post(`/leave-requests/${id}/${action}`, { comment });
}

/** @returns {Promise<import('../../api/schema').EmployeeAbsences[]>} */
export async function fetchTeamAbsences(api, range) {
  return (await api.get('/absences', range)).items;
}

/** @returns {Promise<import('../../api/schema').LeaveYear>} */
export function fetchLeaveYear(api, employeeId, year) {
  return api.get(`/employees/${employeeId}/leave-balances`, { year });
}

/** @param {import('../../api/schema').LeaveAdjustmentCreate} adjustment */
export function createLeaveAdjustment(api, employeeId, adjustment) {
  return api.post(`/employees/${employeeId}/leave-adjustments`, adjustment);
}

export function deleteLeaveAdjustment(api, id) {
  return api.delete(`/leave-adjustments/${id}`);
}
