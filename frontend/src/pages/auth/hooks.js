import { useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { fetchInvitePreview, logOut, requestAccountDeletion } from './services';
import { discardGroup } from '../../offline/queue';
import { useQueueItems } from '../../offline/queueStore';
import { askConfirmation, showSuccess } from '../../stores/feedbackStore';
import { endSession, getUserId } from '../../stores/sessionStore';
import { deleteReportDrafts } from '../absences/reportDraft';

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

export function useUnsentGroupIds() {
  return [...new Set(useQueueItems().map((item) => item.groupId))];
}

export function useSignOut() {
  const { t } = useTranslation();
  const unsentCount = useUnsentGroupIds().length;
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

export function useDeleteAccount() {
  const { t } = useTranslation();
  const unsentGroupIds = useUnsentGroupIds();
  return async function deleteAccount(deletion) {
    const userId = getUserId();
    await requestAccountDeletion(deletion);
    await endSession();
    await Promise.all(unsentGroupIds.map(discardGroup));
    await deleteReportDrafts(userId);
    showSuccess(t('accountDeletion.deleted'));
  };
}
