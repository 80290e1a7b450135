import { useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { fetchInvitePreview, logOut } from './services';
import { useQueueItems } from '../../offline/queueStore';
import { askConfirmation } from '../../stores/feedbackStore';
import { endSession } from '../../stores/sessionStore';

/** Fetched once: accepting the invite makes `token` invalid. */
export function useInvitePreviewQuery(token) {
  return useQuery({
    queryKey: ['invite-preview', token],
    queryFn: () => fetchInvitePreview(token),
    meta: { resources: [] },
    staleTime: 'static',
    gcTime: 0,
  });
}

export function useSignOut() {
  const { t } = useTranslation();
  const unsentCount = new Set(useQueueItems().map((item) => item.groupId)).size;
  return async function signOut() {
    const isConfirmed = await askConfirmation({
      title: t('auth.signOutTitle'),
      message: unsentCount > 0 && t('auth.signOutUnsent', { count: unsentCount }),
      confirmLabel: t('auth.signOut'),
      isDestructive: unsentCount > 0,
    });
    if (!isConfirmed) return;
    // Signing out works offline too. The server's session then ends when it expires.
    await Promise.allSettled([logOut(), endSession()]);
  };
}
