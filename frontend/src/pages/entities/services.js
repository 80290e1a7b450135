import { fetchAllPages } from '../../api/client';

/** @param {import('../../api/schema').EntityCreate} entity */
export function createEntity(api, entity) {
  return api.post('/entities', entity);
}

/** @param {import('../../api/schema').EntityUpdate} entity */
export function updateEntity(api, entityId, entity) {
  return api.put(`/entities/${entityId}`, entity);
}

/** @returns {Promise<import('../../api/schema').Member[]>} */
export function fetchMembers(api) {
  return fetchAllPages(api, '/members');
}

/** @returns {Promise<import('../../api/schema').Location[]>} */
export function fetchLocations(api) {
  return fetchAllPages(api, '/locations');
}

/** @param {import('../../api/schema').LocationCreate} location */
export function createLocation(api, location) {
  return api.post('/locations', location);
}

/** @param {import('../../api/schema').LocationUpdate} location */
export function updateLocation(api, locationId, location) {
  return api.put(`/locations/${locationId}`, location);
}
