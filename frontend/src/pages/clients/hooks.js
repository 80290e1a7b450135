import { fetchClients, fetchMonthChecklist } from './services';
import { useEntityQuery } from '../../api/hooks';
import { ALL_RESOURCES } from '../../api/queryClient';
import { useUserQuery } from '../../api/userQueries';

export function useClientsQuery(month) {
  return useUserQuery({
    key: ['clients', month],
    resources: ALL_RESOURCES,
    fetchData: (api) => fetchClients(api, month),
  });
}

export function useMonthChecklistQuery(month) {
  return useEntityQuery({
    key: ['month-checklist', month],
    resources: ALL_RESOURCES,
    fetchData: (api) => fetchMonthChecklist(api, month),
  });
}
