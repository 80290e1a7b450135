import { isInProgress } from './formatting';
import * as services from './services';
import { createApi } from '../../api/client';
import { useEntityMutation, useEntityQuery } from '../../api/hooks';
import { useMembership } from '../../api/memberships';
import { useUserQuery } from '../../api/userQueries';

const RESOURCES = ['exports'];
const PROGRESS_POLL_INTERVAL_MS = 1000;

export function useExportQuery(id) {
  return useUserQuery({
    resources: RESOURCES,
    key: ['export', id],
    isPersisted: false,
    fetchData: () => services.fetchExport(id),
    refetchInterval: ({ state }) =>
      state.data && isInProgress(state.data) ? PROGRESS_POLL_INTERVAL_MS : false,
  });
}

export function useRecentExportsQuery() {
  const entityId = useMembership().entity_id;
  return useUserQuery({
    resources: RESOURCES,
    key: ['exports', entityId],
    fetchData: () => services.fetchRecentExports(createApi(entityId)),
  });
}

export function useAccountingCheckQuery(month, period) {
  return useEntityQuery({
    key: ['accounting-check', month, period],
    resources: ['accounting', 'cash', 'revenue', 'creditors'],
    fetchData: (api) => services.fetchAccountingCheck(api, month, period),
  });
}

export function usePaymentProposalQuery() {
  return useEntityQuery({
    key: ['payment-proposal'],
    resources: [...RESOURCES, 'creditors'],
    fetchData: services.fetchPaymentProposal,
  });
}

export function useCreateExport() {
  return useEntityMutation(services.createExport, RESOURCES);
}
