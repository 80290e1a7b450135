import * as services from './services';
import { useEntityMutation, useEntityQuery } from '../../api/hooks';
import { useUser } from '../../stores/sessionStore';

const RESOURCES = ['employees'];

export function useWorkingTimeModelsQuery() {
  return useEntityQuery({
    key: ['working-time-models'],
    resources: RESOURCES,
    fetchData: services.fetchWorkingTimeModels,
  });
}

export function useWorkingTimePresetsQuery() {
  return useEntityQuery({
    key: ['working-time-presets'],
    resources: [],
    fetchData: services.fetchWorkingTimePresets,
  });
}

export function useCreateWorkingTimeModel() {
  return useEntityMutation(services.createWorkingTimeModel, RESOURCES);
}

export function useUpdateWorkingTimeModel() {
  return useEntityMutation(services.updateWorkingTimeModel, RESOURCES);
}

export function useDeleteWorkingTimeModel() {
  return useEntityMutation(services.deleteWorkingTimeModel, RESOURCES);
}

export function useHolidaysQuery(canton, year) {
  return useEntityQuery({
    // The server names the holidays in the language of the account.
    key: ['holidays', canton, year, useUser().language],
    resources: RESOURCES,
    fetchData: (api) => services.fetchHolidays(api, canton, year),
  });
}

export function useSetHoliday() {
  return useEntityMutation(services.setHoliday, RESOURCES);
}
