import * as services from './services';
import { useEntityMutation, useEntityQuery } from '../../api/hooks';
import { usePermission } from '../../api/memberships';

export const CLOCK_QUERY_KEY = ['clock'];
/** The resource kinds on which the figures of a week depend. */
export const WEEK_RESOURCES = ['time', 'employees', 'absences'];

export function useClockQuery() {
  return useEntityQuery({
    key: CLOCK_QUERY_KEY,
    resources: ['clock', 'time'],
    fetchData: services.fetchClock,
    enabled: usePermission('track_time'),
  });
}

export function useWeekQuery(employeeId, isoWeek) {
  return useEntityQuery({
    key: ['week', employeeId, isoWeek],
    resources: ['clock', 'own_shift', ...WEEK_RESOURCES],
    fetchData: (api) => services.fetchWeek(api, employeeId, isoWeek),
  });
}

export function useTimeEntriesQuery(employeeId, firstDay) {
  return useEntityQuery({
    key: ['time-entries', employeeId, firstDay],
    resources: ['time'],
    fetchData: (api) => services.fetchTimeEntries(api, employeeId, firstDay),
  });
}

export function useRunningLeaverEntriesQuery() {
  return useEntityQuery({
    key: ['running-leaver-entries'],
    resources: ['time', 'employees'],
    fetchData: services.fetchRunningLeaverEntries,
    enabled: usePermission('manage_entity'),
  });
}

export function useSubmitWeek() {
  return useEntityMutation(services.submitWeek, ['time']);
}

export function useCreateTimeEntry() {
  return useEntityMutation(services.createTimeEntry, ['time']);
}

export function useUpdateTimeEntry() {
  return useEntityMutation(services.updateTimeEntry, ['time']);
}

export function useDeleteTimeEntry() {
  return useEntityMutation(services.deleteTimeEntry, ['time']);
}
