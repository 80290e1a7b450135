import * as services from './services';
import { useEntityListQuery, useEntityMutation } from '../../api/hooks';
import { ALL_RESOURCES } from '../../api/queryClient';

export function useAuditEventsQuery(filters, options) {
  return useEntityListQuery({
    key: ['audit-events', filters],
    resources: ALL_RESOURCES,
    fetchPage: (api, cursor) => services.fetchAuditEvents(api, filters, cursor),
    ...options,
  });
}

export function useVerifyAuditChain() {
  return useEntityMutation(services.verifyAuditChain, []);
}
