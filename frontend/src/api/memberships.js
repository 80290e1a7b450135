import { useQuery } from '@tanstack/react-query';

import { userApi } from './client';
import { buildQueryOptions } from './queryOptions';
import { usePreferencesStore } from '../stores/preferencesStore';
import { useUser } from '../stores/sessionStore';

/** @returns {Promise<import('./schema').Membership[]>} */
async function fetchMemberships() {
  return (await userApi.get('/memberships')).items;
}

export function useMembershipsQuery() {
  const options = { key: ['memberships'], resources: ['memberships'], queryFn: fetchMemberships };
  return useQuery(buildQueryOptions(useUser()?.id, null, options));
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
