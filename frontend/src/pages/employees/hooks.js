import * as services from './services';
import { useEntityMutation, useEntityQuery } from '../../api/hooks';
import { usePermission } from '../../api/memberships';

const RESOURCES = ['employees'];

export function useEmployeesQuery() {
  return useEntityQuery({
    key: ['employees'],
    resources: RESOURCES,
    fetchData: services.fetchEmployees,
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

export function useInviteDefaultsQuery() {
  return useEntityQuery({
    key: ['invite-defaults'],
    resources: RESOURCES,
    fetchData: services.fetchInviteDefaults,
  });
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
