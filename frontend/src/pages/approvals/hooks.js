import { shareHistoryPdf } from './historyPdf';
import * as services from './services';
import { createApi } from '../../api/client';
import { useEntityListQuery, useEntityMutation, useEntityQuery } from '../../api/hooks';
import { useMembership } from '../../api/memberships';
import { useAction } from '../../components';

const RESOURCES = ['approvals'];
/** A request shows its documents, and saving it shares them. */
const RESOURCES_WITH_DOCUMENTS = ['approvals', 'documents'];

export function useApprovalsQuery(filters) {
  return useEntityListQuery({
    key: ['approvals', filters],
    resources: RESOURCES_WITH_DOCUMENTS,
    fetchPage: (api, cursor) => services.fetchApprovals(api, filters, cursor),
  });
}

export function useApprovalQuery(approvalId) {
  return useEntityQuery({
    key: ['approval', approvalId],
    resources: RESOURCES_WITH_DOCUMENTS,
    fetchData: (api) => services.fetchApproval(api, approvalId),
  });
}

export function useApprovalHistoryQuery(approvalId) {
  return useEntityQuery({
    key: ['approval-history', approvalId],
    resources: RESOURCES,
    fetchData: (api) => services.fetchApprovalHistory(api, approvalId),
  });
}

export function useCreateApproval() {
  return useEntityMutation(services.createApproval, RESOURCES_WITH_DOCUMENTS);
}

export function useUpdateApproval() {
  return useEntityMutation(services.updateApproval, RESOURCES_WITH_DOCUMENTS);
}

export function useWithdrawApproval() {
  return useEntityMutation(services.withdrawApproval, RESOURCES);
}

export function useDecideApproval() {
  return useEntityMutation(services.decideApproval, RESOURCES);
}

/** Returns the action that exports the history. It verifies again, and never prints a cached result. */
export function useExportHistory(approvalId) {
  const { entity } = useMembership();
  return useAction(async () => {
    const api = createApi(entity.id);
    const [approval, history] = await Promise.all([
      services.fetchApproval(api, approvalId),
      services.fetchApprovalHistory(api, approvalId),
    ]);
    await shareHistoryPdf(entity.name, approval, history);
  });
}
