import { useIsFocused } from '@react-navigation/native';
import { focusManager, useMutation } from '@tanstack/react-query';
import { useEffect } from 'react';

import * as services from './services';
import { useEntityMutation } from '../../api/hooks';
import { useUserListQuery, useUserQuery } from '../../api/userQueries';

const RESOURCES = ['notifications'];
const SETTINGS_RESOURCES = ['notification_settings'];

/** Returns a function that marks as read in the background. After an error, the item stays unread. */
function useReadMarker(sendRequest) {
  const mutationFn = useEntityMutation(sendRequest, RESOURCES);
  return useMutation({ mutationFn, networkMode: 'always', gcTime: 0 }).mutate;
}

export function useNotificationsQuery() {
  return useUserListQuery({
    key: ['notifications'],
    resources: RESOURCES,
    fetchPage: services.fetchNotifications,
  });
}

export function useUnreadCount() {
  const query = useUserQuery({
    key: ['unread-count'],
    resources: RESOURCES,
    fetchData: services.fetchUnreadCount,
  });
  return query.data ?? 0;
}

export function useMarkNotificationRead() {
  return useReadMarker(services.markNotificationRead);
}

/** Marks the notifications about `recordId` as read while the calling screen is in front. */
export function useMarkRecordRead(recordId) {
  const isFocused = useIsFocused();
  const unreadCount = useUnreadCount();
  const markRecordRead = useReadMarker(services.markRecordRead);
  useEffect(() => {
    if (isFocused && unreadCount > 0 && focusManager.isFocused()) markRecordRead(recordId);
  }, [isFocused, unreadCount, markRecordRead, recordId]);
}

export function useMarkAllRead() {
  return useEntityMutation(services.markAllRead, RESOURCES);
}

export function useNotificationSettingsQuery() {
  return useUserQuery({
    key: ['notification-settings'],
    resources: SETTINGS_RESOURCES,
    fetchData: services.fetchSettings,
  });
}

export function useUpdateNotificationSettings() {
  return useEntityMutation(services.updateSettings, SETTINGS_RESOURCES);
}
