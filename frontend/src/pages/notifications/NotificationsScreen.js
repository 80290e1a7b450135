import { useTranslation } from 'react-i18next';

import { NotificationRow } from './components/NotificationRow';
import {
  useMarkAllRead,
  useMarkNotificationRead,
  useNotificationsQuery,
  useUnreadCount,
} from './hooks';
import { useMembershipsQuery } from '../../api/memberships';
import { DetailHeader, EmptyState, HeaderButton, ListScreen, useAction } from '../../components';
import { openLink } from '../../navigation/links';
import { formatDayTitle } from '../../utils/dateFormats';
import { getLocalDay, getToday } from '../../utils/dates';

function groupByDay(notifications) {
  const notificationsByDay = {};
  for (const notification of notifications) {
    const day = getLocalDay(notification.created_at);
    notificationsByDay[day] ??= [];
    notificationsByDay[day].push(notification);
  }
  return notificationsByDay;
}

function InboxHeader() {
  const { t } = useTranslation();
  const unreadCount = useUnreadCount();
  const markAllAction = useAction(useMarkAllRead(), { successMessage: t('notifications.allRead') });
  return (
    <DetailHeader
      title={t('notifications.title')}
      subtitle={unreadCount > 0 && t('notifications.unreadCount', { count: unreadCount })}
      actions={
        unreadCount > 0 && (
          <HeaderButton
            icon="check-all"
            label={t('notifications.markAllRead')}
            disabled={markAllAction.isDisabled || markAllAction.isRunning}
            onPress={markAllAction.run}
          />
        )
      }
    />
  );
}

export function NotificationsScreen() {
  const { t } = useTranslation();
  const memberships = useMembershipsQuery().data ?? [];
  const markNotificationRead = useMarkNotificationRead();

  function getEntityName({ entity_id }) {
    if (memberships.length < 2) return undefined;
    return memberships.find((membership) => membership.entity_id === entity_id)?.entity.name;
  }

  function openNotification({ id, entity_id, link: { purpose, ...params }, read_at }) {
    if (!read_at) markNotificationRead(id);
    openLink({ purpose, params: { ...params, entity_id } });
  }

  function buildSections(notifications) {
    return Object.entries(groupByDay(notifications)).map(([day, items]) => ({
      key: day,
      header: { title: day === getToday() ? t('common.today') : formatDayTitle(day, 'long') },
      items,
      renderItem: (notification) => (
        <NotificationRow
          notification={notification}
          entityName={getEntityName(notification)}
          onPress={() => openNotification(notification)}
        />
      ),
    }));
  }

  return (
    <ListScreen
      header={<InboxHeader />}
      query={useNotificationsQuery()}
      buildSections={buildSections}
      emptyState={
        <EmptyState
          icon="bell-check-outline"
          title={t('notifications.emptyTitle')}
          message={t('notifications.emptyMessage')}
        />
      }
    />
  );
}
