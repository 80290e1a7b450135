import { useInfiniteQuery, useQuery } from '@tanstack/react-query';

import { createApi } from './client';
import { useMembership } from './memberships';
import { invalidateResources } from './queryClient';
import { buildQueryOptions, PAGINATION_OPTIONS } from './queryOptions';

/** Reads `fetchData(api)` in the active entity. See `buildQueryOptions` for the other options. */
export function useEntityQuery({ fetchData, ...options }) {
  const membership = useMembership();
  return useQuery({
    ...buildQueryOptions(membership?.user_id, membership?.entity_id, options),
    queryFn: () => fetchData(createApi(membership.entity_id)),
  });
}

/** Reads a paginated list through `fetchPage(api, cursor)`. */
export function useEntityListQuery({ fetchPage, ...options }) {
  const membership = useMembership();
  return useInfiniteQuery({
    ...PAGINATION_OPTIONS,
    ...buildQueryOptions(membership?.user_id, membership?.entity_id, options),
    queryFn: ({ pageParam }) => fetchPage(createApi(membership.entity_id), pageParam),
  });
}

/**
 * Returns a function that calls `sendRequest(api, ...args)` in the active entity, and resolves
 * once the visible queries of `resources` are up to date.
 */
export function useEntityMutation(sendRequest, resources) {
  const entityId = useMembership()?.entity_id;
  return async function runMutation(...args) {
    try {
      const result = await sendRequest(createApi(entityId), ...args);
      await invalidateResources(entityId, resources);
      return result;
    } catch (error) {
      // A conflict or a missing record means that the cached state is outdated.
      if (error.status === 409 || error.status === 404)
        await invalidateResources(entityId, resources);
      throw error;
    }
  };
}
