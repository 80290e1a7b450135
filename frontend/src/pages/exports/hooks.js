import { useQuery } from '@tanstack/react-query';

import { isInProgress } from './formatting';
import * as services from './services';
import { createApi } from '../../api/client';
import { useEntityMutation, useEntityQuery } from '../../api/hooks';
import { useMembership } from '../../api/memberships';
import { buildQueryOptions } from '../../api/queryOptions';
import { useUser } from '../../stores/sessionStore';

const RESOURCES = ['exports'];
const PROGRESS_POLL_INTERVAL_MS = 1000;

/** Exports and their live events belong to the user who requested them, not to an entity. */
function useUserExportQuery(options) {
  return useQuery(buildQueryOptions(useUser()?.id, null, { resources: RESOURCES, ...options }));
}

export function useExportQuery(id) {
  return useUserExportQuery({
    key: ['export', id],
    isPersisted: false,
    queryFn: () => services.fetchExport(id),
    refetchInterval: ({ state }) =>
      state.data && isInProgress(state.data) ? PROGRESS_POLL_INTERVAL_MS : false,
  });
}

export function useRecentExportsQuery() {
  const entityId = useMembership().entity_id;
  return useUserExportQuery({
    key: ['exports', entityId],
    queryFn: () => services.fetchRecentExports(createApi(entityId)),
  });
}

export function useAccountingCheckQuery(month, period) {
  return useEntityQuery({
    key: ['accountingCheck', month, period],
    resources: ['accounting', 'cash', 'revenue', 'creditors'],
    fetchData: (api) => services.fetchAccountingCheck(api, month, period),
  });
}

export function usePaymentProposalQuery() {
  return useEntityQuery({
    key: ['paymentProposal'],
    resources: [...RESOURCES, 'creditors'],
    fetchData: services.fetchPaymentProposal,
  });
}

export function useCreateExport() {
  return useEntityMutation(services.createExport, RESOURCES);
}
