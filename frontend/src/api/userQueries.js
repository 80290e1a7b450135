import { useInfiniteQuery, useQuery } from '@tanstack/react-query';

import { userApi } from './client';
import { buildQueryOptions, PAGINATION_OPTIONS } from './queryOptions';
import { useUser } from '../stores/sessionStore';

/** Like `useEntityQuery`, for data that belongs to the user and to no single entity. */
export function useUserQuery({ fetchData, ...options }) {
  return useQuery({
    ...buildQueryOptions(useUser()?.id, null, options),
    queryFn: () => fetchData(userApi),
  });
}

/** Reads a paginated list of the user through `fetchPage(api, cursor)`. */
export function useUserListQuery({ fetchPage, ...options }) {
  return useInfiniteQuery({
    ...PAGINATION_OPTIONS,
    ...buildQueryOptions(useUser()?.id, null, options),
    queryFn: ({ pageParam }) => fetchPage(userApi, pageParam),
  });
}
