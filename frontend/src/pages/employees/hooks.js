import * as services from './services';
import { useEntityMutation, useEntityQuery } from '../../api/hooks';
import { usePermission } from '../../api/memberships';

const RESOURCES = ['employees'];
// An admin may change or end their own membership.
const MEMBERSHIP_RESOURCES = [...RESOURCES, 'memberships'];

export function useEmployeesQuery() {
  return useEntityQuery({
    key: ['employees'],
    resources: RESOURCES,
    fetchData: services.fetchEmployees,
  });
}

export function useEmployeeQuery(employeeId) {
  return useEntityQuery({
    key: ['employee', employeeId],
    resources: RESOURCES,
    fetchData: (api) => services.fetchEmployee(api, employeeId),
  });
}

export function usePresenceQuery() {
  return useEntityQuery({
    key: ['presence'],
    resources: [...RESOURCES, 'clock', 'time', 'absences'],
    fetchData: services.fetchPresence,
    enabled: usePermission('read_employees'),
    // A stored result would show yesterday's presence as the current one.
    isPersisted: false,
  });
}

function useProfileChangesQuery() {
  return useEntityQuery({
    key: ['profile-changes'],
    resources: RESOURCES,
    fetchData: services.fetchProfileChanges,
    enabled: usePermission('read_payroll'),
  });
}

export function useInvitesQuery() {
  return useEntityQuery({
    key: ['invites'],
    resources: RESOURCES,
    fetchData: services.fetchInvites,
    enabled: usePermission('manage_entity'),
  });
}

/** Returns a function that adds `presence` and the unacknowledged `changes` to an employee. */
export function useEmployeeAnnotator() {
  const presenceList = usePresenceQuery().data ?? [];
  const changes = useProfileChangesQuery().data ?? [];
  return function annotateEmployee(employee) {
    const belongsToEmployee = (item) => item.employee_id === employee.id;
    return {
      ...employee,
      presence: presenceList.find(belongsToEmployee),
      changes: changes.filter(belongsToEmployee),
    };
  };
}

export function useUpdateMembership() {
  return useEntityMutation(services.updateMembership, MEMBERSHIP_RESOURCES);
}

export function useRemoveEmployee() {
  return useEntityMutation(services.removeEmployee, MEMBERSHIP_RESOURCES);
}

export function useCancelRemoval() {
  return useEntityMutation(services.cancelRemoval, RESOURCES);
}

export function useRemoveTrustee() {
  return useEntityMutation(services.removeTrustee, RESOURCES);
}

export function useCreateContract() {
  return useEntityMutation(services.createContract, RESOURCES);
}

export function useDeleteContract() {
  return useEntityMutation(services.deleteContract, RESOURCES);
}

export function useAcknowledgeProfileChanges() {
  return useEntityMutation(services.acknowledgeProfileChanges, RESOURCES);
}

export function useCreateInvite() {
  return useEntityMutation(services.createInvite, RESOURCES);
}

export function useResendInvite() {
  return useEntityMutation(services.resendInvite, RESOURCES);
}

export function useRevokeInvite() {
  return useEntityMutation(services.revokeInvite, RESOURCES);
}
