import * as services from './services';
import { useEntityListQuery, useEntityMutation } from '../../api/hooks';
import { WEEK_RESOURCES } from '../time/hooks';

export function useWeeksQuery(filters, { enabled } = {}) {
  return useEntityListQuery({
    key: ['weeks', filters],
    resources: WEEK_RESOURCES,
    fetchPage: (api, cursor) => services.fetchWeeks(api, filters, cursor),
    enabled,
  });
}

export function useApproveWeeks() {
  return useEntityMutation(services.approveWeeks, ['time']);
}

export function useReturnWeek() {
  return useEntityMutation(services.returnWeek, ['time']);
}

export function useReopenWeek() {
  return useEntityMutation(services.reopenWeek, ['time']);
}
