import * as services from './services';
import { useEntityListQuery, useEntityMutation, useEntityQuery } from '../../api/hooks';
import { useMembership } from '../../api/memberships';

export const RESOURCES = ['absences'];
// Day counts and balances also follow contracts and holidays.
const LEAVE_RESOURCES = [...RESOURCES, 'employees'];

export function useIsOwnRecord(employeeId) {
  return useMembership().employee_id === employeeId;
}

/** Lists the reports of `employeeId`, or without it all visible ones. */
export function useReportsQuery(employeeId) {
  return useEntityListQuery({
    key: ['reports', { employeeId }],
    resources: RESOURCES,
    fetchPage: (api, cursor) => services.fetchReports(api, { employee_id: employeeId, cursor }),
  });
}

export function useReportQuery(id) {
  return useEntityQuery({
    key: ['report', id],
    resources: [...RESOURCES, 'documents'],
    fetchData: (api) => services.fetchReport(api, id),
  });
}

export function useUpdateReport() {
  return useEntityMutation(services.updateReport, RESOURCES);
}

export function useAcknowledgeReport() {
  return useEntityMutation(services.acknowledgeReport, RESOURCES);
}

/** Calls `onDeleted` before the refetch, so that the report's screen never shows "Not found". */
export function useDeleteReport(onDeleted) {
  return useEntityMutation((api, id) => services.deleteReport(api, id).then(onDeleted), RESOURCES);
}

export function useShareCertificate() {
  return useEntityMutation(services.shareCertificate, RESOURCES);
}

export function useDeleteCertificate() {
  return useEntityMutation(services.deleteCertificate, RESOURCES);
}

/** Lists the leave requests of `employeeId`, or without it all visible ones. */
export function useLeaveRequestsQuery(employeeId) {
  return useEntityListQuery({
    key: ['leave-requests', { employeeId }],
    resources: LEAVE_RESOURCES,
    fetchPage: (api, cursor) =>
      services.fetchLeaveRequests(api, { employee_id: employeeId, cursor }),
  });
}

export function useLeaveRequestQuery(id) {
  return useEntityQuery({
    key: ['leave-request', id],
    resources: LEAVE_RESOURCES,
    fetchData: (api) => services.fetchLeaveRequest(api, id),
  });
}

export function useLeavePreviewQuery(params) {
  return useEntityQuery({
    key: ['leave-preview', params],
    resources: LEAVE_RESOURCES,
    isPersisted: false,
    fetchData: (api) => services.fetchLeavePreview(api, params),
  });
}

export function useCreateLeaveRequest() {
  return useEntityMutation(services.createLeaveRequest, RESOURCES);
}

export function useChangeLeaveStatus() {
  return useEntityMutation(services.changeLeaveStatus, RESOURCES);
}

export function useTeamAbsencesQuery(range) {
  return useEntityQuery({
    key: ['team-absences', range],
    resources: LEAVE_RESOURCES,
    fetchData: (api) => services.fetchTeamAbsences(api, range),
  });
}

export function useLeaveYearQuery(employeeId, year) {
  return useEntityQuery({
    key: ['leave-year', employeeId, year],
    resources: LEAVE_RESOURCES,
    fetchData: (api) => services.fetchLeaveYear(api, employeeId, year),
  });
}

export function useCreateLeaveAdjustment() {
  return useEntityMutation(services.createLeaveAdjustment, RESOURCES);
}

export function useDeleteLeaveAdjustment() {
  return useEntityMutation(services.deleteLeaveAdjustment, RESOURCES);
}
