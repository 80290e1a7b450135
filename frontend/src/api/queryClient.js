import { QueryClient } from '@tanstack/react-query';

/** As a query's `resources`: refetch after any change except that of a running clock. */
export const ALL_RESOURCES = 'all';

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
  return resources === ALL_RESOURCES ? name !== 'clock' : resources.includes(name);
}

/** Refetches the queries that depend on `resources`: those of `entityId` and those of the user. */
export function invalidateResources(entityId, resources) {
  return queryClient.invalidateQueries({
    predicate: ({ meta }) =>
      (!meta.entityId || meta.entityId === entityId) &&
      resources.some((name) => dependsOnResource(meta, name)),
  });
}
