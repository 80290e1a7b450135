import { queryClient } from '../../api/queryClient';
import { setActiveEntity } from '../../stores/preferencesStore';
import { getUserId, startSession } from '../../stores/sessionStore';

/** Starts the session that a mail link returned, and opens `entityId` if it is given. */
export async function startLinkSession(navigation, credentials, entityId) {
  // A change of user resets the navigator and the cache. For the same user, both are done here.
  if (credentials.user.id === getUserId()) {
    await queryClient.invalidateQueries();
    navigation.popToTop();
  }
  await startSession(credentials);
  if (entityId) setActiveEntity(entityId);
}
