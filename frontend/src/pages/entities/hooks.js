import * as services from './services';
import { useEntityMutation, useEntityQuery } from '../../api/hooks';

export function useCreateEntity() {
  return useEntityMutation(services.createEntity, ['memberships']);
}

export function useUpdateEntity() {
  return useEntityMutation(services.updateEntity, ['memberships']);
}

export function useMembersQuery() {
  return useEntityQuery({
    key: ['members'],
    resources: ['employees'],
    fetchData: services.fetchMembers,
  });
}

export function useLocationsQuery() {
  return useEntityQuery({
    key: ['locations'],
    resources: ['locations'],
    fetchData: services.fetchLocations,
  });
}

/** Returns the names of those `locationIds` that the user may see, separated by commas. */
export function useLocationNames(locationIds) {
  const locations = useLocationsQuery().data ?? [];
  return locations
    .filter(({ id }) => locationIds.includes(id))
    .map(({ name }) => name)
    .join(', ');
}

export function useCreateLocation() {
  return useEntityMutation(services.createLocation, ['locations']);
}

export function useUpdateLocation() {
  return useEntityMutation(services.updateLocation, ['locations']);
}
