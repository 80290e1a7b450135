import * as services from './services';
import { useEntityMutation } from '../../api/hooks';
import { useMembership } from '../../api/memberships';
import { updateSessionUser, useUser } from '../../stores/sessionStore';

export function useUpdateProfile() {
  const user = useUser();
  const ownEmployeeId = useMembership().employee_id;
  const sendChanges = useEntityMutation(services.updateProfile, ['employees']);
  return async function updateProfile(employeeId, changes) {
    const { name, first_name, last_name } = await sendChanges(employeeId, changes);
    // The server renames the account along with the user's own record.
    if (employeeId === ownEmployeeId && (changes.first_name || changes.last_name)) {
      await updateSessionUser({ ...user, name, first_name, last_name });
    }
  };
}
