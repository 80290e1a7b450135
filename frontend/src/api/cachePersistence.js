import AsyncStorage from '@react-native-async-storage/async-storage';
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';

import { queryClient } from './queryClient';
import appConfig from '../../app.json';

// Android cannot read an AsyncStorage value above about 2 MB.
const MAX_CACHE_LENGTH = 1_000_000;

/** Serializes the most recently fetched queries that fit within `MAX_CACHE_LENGTH`. */
function serializeCache(cache) {
  // Queries of the user, such as the memberships, go first: no screen opens without them.
  const rankedQueries = [...cache.clientState.queries].sort(
    (first, second) =>
      Boolean(first.meta.entityId) - Boolean(second.meta.entityId) ||
      second.state.dataUpdatedAt - first.state.dataUpdatedAt,
  );
  const queries = [];
  let remainingLength = MAX_CACHE_LENGTH;
  for (const query of rankedQueries) {
    const { length } = JSON.stringify(query);
    if (length <= remainingLength) {
      queries.push(query);
      remainingLength -= length;
    }
  }
  return JSON.stringify({ ...cache, clientState: { ...cache.clientState, queries } });
}

const persister = createAsyncStoragePersister({
  storage: AsyncStorage,
  key: 'rappo.cache',
  serialize: serializeCache,
});

export const persistOptions = {
  persister,
  maxAge: Infinity,
  // Response shapes may change with a release.
  buster: appConfig.expo.version,
  dehydrateOptions: {
    // Unlike the default, this keeps the data of a query whose latest refetch timed out.
    shouldDehydrateQuery: ({ meta, state }) =>
      Boolean(meta?.isPersisted) && state.data !== undefined && state.error?.status !== 404,
  },
};

export async function clearReadCache() {
  queryClient.clear();
  await persister.removeClient();
}
