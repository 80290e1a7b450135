import { useQuery } from '@tanstack/react-query';

import { fetchClients, fetchMonthChecklist } from './services';
import { useEntityQuery } from '../../api/hooks';
import { ALL_RESOURCES } from '../../api/queryClient';
import { buildQueryOptions } from '../../api/queryOptions';
import { useUser } from '../../stores/sessionStore';

export function useClientsQuery(month) {
  const options = {
    key: ['clients', month],
    resources: ALL_RESOURCES,
    queryFn: () => fetchClients(month),
  };
  return useQuery(buildQueryOptions(useUser()?.id, null, options));
}

export function useMonthChecklistQuery(month) {
  return useEntityQuery({
    key: ['month-checklist', month],
    resources: ALL_RESOURCES,
    fetchData: (api) => fetchMonthChecklist(api, month),
  });
}
