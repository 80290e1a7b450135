import { useIsFocused } from '@react-navigation/native';
import { focusManager, useInfiniteQuery, useMutation, useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';

import * as services from './services';
import { userApi } from '../../api/client';
import { useEntityMutation } from '../../api/hooks';
import { buildQueryOptions, PAGINATION_OPTIONS } from '../../api/queryOptions';
import { useUser } from '../../stores/sessionStore';

const RESOURCES = ['notifications'];
const SETTINGS_RESOURCES = ['notification_settings'];

function useUserQueryOptions(options) {
  return buildQueryOptions(useUser()?.id, null, options);
}

/** Returns a function that marks as read in the background. After an error, the item stays unread. */
function useReadMarker(sendRequest) {
  const mutationFn = useEntityMutation(sendRequest, RESOURCES);
  return useMutation({ mutationFn, networkMode: 'always', gcTime: 0 }).mutate;
}

export function useNotificationsQuery() {
  return useInfiniteQuery(
    useUserQueryOptions({
      ...PAGINATION_OPTIONS,
      key: ['notifications'],
      resources: RESOURCES,
      queryFn: ({ pageParam }) => services.fetchNotifications(userApi, pageParam),
    }),
  );
}

export function useUnreadCount() {
  const options = useUserQueryOptions({
    key: ['unread-count'],
    resources: RESOURCES,
    queryFn: () => services.fetchUnreadCount(userApi),
  });
  return useQuery(options).data ?? 0;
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
  return useQuery(
    useUserQueryOptions({
      key: ['notification-settings'],
      resources: SETTINGS_RESOURCES,
      queryFn: () => services.fetchSettings(userApi),
    }),
  );
}

export function useUpdateNotificationSettings() {
  return useEntityMutation(services.updateSettings, SETTINGS_RESOURCES);
}
