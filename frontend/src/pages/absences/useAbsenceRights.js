import { useIsOwnRecord } from './hooks';
import { usePermission } from '../../api/memberships';

/** Returns what the user may enter for a visible employee. */
export function useAbsenceRights(employeeId) {
  const isOwnRecord = useIsOwnRecord(employeeId);
  return {
    canFileReport: usePermission(isOwnRecord ? 'track_time' : 'manage_entity'),
    canRequestLeave: usePermission(isOwnRecord ? 'track_time' : 'approve_time'),
  };
}
