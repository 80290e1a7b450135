import { QueryClient } from '@tanstack/react-query';

/** As a query's `resources`: refetch after any change except that of a running clock. */
export const ALL_RESOURCES = 'all';
const RUNNING_CLOCK_RESOURCES = ['clock', 'own_shift'];

export const queryClient = new QueryClient({
  defaultOptions: {
    queries: {
      staleTime: 30_000,
      // Unused queries stay available offline. cachePersistence.js bounds what is stored.
      gcTime: Infinity,
      retry: (failureCount, error) => error.code === 'network_error' && failureCount < 1,
    },
  },
});

function dependsOnResource({ resources }, name) {
  if (resources === ALL_RESOURCES) return !RUNNING_CLOCK_RESOURCES.includes(name);
  return resources.includes(name);
}

/** Refetches the queries that depend on `resources`: those of `entityId` and those of the user. */
export async function invalidateResources(entityId, resources) {
  const predicate = ({ meta }) =>
    (!meta.entityId || meta.entityId === entityId) &&
    resources.some((name) => dependsOnResource(meta, name));
  const loadingQueries = queryClient
    .getQueryCache()
    .findAll({ predicate, fetchStatus: 'fetching' })
    .filter(({ state }) => state.data === undefined);
  await queryClient.invalidateQueries({ predicate });
  // A query's first request is awaited instead of restarted, so its response may predate the change.
  await queryClient.invalidateQueries({ predicate: (query) => loadingQueries.includes(query) });
}
