import * as services from './services';
import { useEntityMutation, useEntityQuery } from '../../api/hooks';

const CHANGED_RESOURCES = ['revenue', 'cash'];

export function useRevenueReportQuery(filters) {
  return useEntityQuery({
    key: ['revenue-report', filters],
    resources: ['revenue', 'locations'],
    fetchData: (api) => services.fetchRevenueReport(api, filters),
  });
}

export function useRevenueDayQuery(locationId, date) {
  return useEntityQuery({
    key: ['revenue-day', locationId, date],
    resources: ['revenue'],
    fetchData: (api) => services.findRevenueDay(api, locationId, date),
    enabled: Boolean(locationId),
  });
}

export function useCreateRevenueDay() {
  return useEntityMutation(services.createRevenueDay, CHANGED_RESOURCES);
}

export function useUpdateRevenueDay() {
  return useEntityMutation(services.updateRevenueDay, CHANGED_RESOURCES);
}

export function useDeleteRevenueDay() {
  return useEntityMutation(services.deleteRevenueDay, CHANGED_RESOURCES);
}
