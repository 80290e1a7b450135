import { useTranslation } from 'react-i18next';

import { HeaderButton } from '../../../components';
import { openRoute } from '../../../navigation/navigationRef';
import { useUnreadCount } from '../hooks';

export function NotificationBell() {
  const { t } = useTranslation();
  const unreadCount = useUnreadCount();
  return (
    <HeaderButton
      icon="bell-outline"
      label={
        unreadCount > 0
          ? t('notifications.bellLabel', { number: unreadCount })
          : t('notifications.title')
      }
      badgeCount={unreadCount}
      onPress={() => openRoute('Notifications')}
    />
  );
}
