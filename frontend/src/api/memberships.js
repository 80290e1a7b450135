import { useUserQuery } from './userQueries';
import { usePreferencesStore } from '../stores/preferencesStore';

/** @returns {Promise<import('./schema').Membership[]>} */
async function fetchMemberships(api) {
  return (await api.get('/memberships')).items;
}

export function useMembershipsQuery() {
  return useUserQuery({
    key: ['memberships'],
    resources: ['memberships'],
    fetchData: fetchMemberships,
  });
}

/** Returns the membership in the active entity, or undefined if the user has none. */
export function useMembership() {
  const memberships = useMembershipsQuery().data;
  const activeEntityId = usePreferencesStore((state) => state.activeEntityId);
  return memberships?.find((item) => item.entity_id === activeEntityId) ?? memberships?.[0];
}

export function usePermission(permission) {
  return useMembership()?.permissions.includes(permission) ?? false;
}
