/**
 * Builds the options of a query that belongs to `userId` and, if given, to `entityId`.
 * `resources` names the resource kinds whose changes make it stale.
 */
export function buildQueryOptions(
  userId,
  entityId,
  { key, resources, isPersisted = true, enabled = true, ...options },
) {
  return {
    ...options,
    queryKey: buildQueryKey(userId, entityId, key),
    meta: { entityId, resources, isPersisted },
    enabled: enabled && Boolean(userId),
  };
}

export function buildQueryKey(userId, entityId, key) {
  return [userId, entityId, ...key];
}

function selectItems(data) {
  return data.pages.flatMap((page) => page.items);
}

/** Options of an infinite query over `{items, next_cursor}` pages, whose data is the item list. */
export const PAGINATION_OPTIONS = {
  initialPageParam: null,
  getNextPageParam: (page) => page.next_cursor,
  select: selectItems,
};
