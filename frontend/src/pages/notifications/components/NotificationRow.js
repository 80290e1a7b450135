import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { IconTile, Text, Touchable } from '../../../components';
import { createStyles, GAP, RADII, SCREEN_PADDING } from '../../../theme';
import { getLocalTime } from '../../../utils/dates';
import { joinParts } from '../../../utils/text';

const ICONS_BY_LINK_PURPOSE = {
  approval: 'file-sign',
  'cash-entry': 'wallet-outline',
  employee: 'account-outline',
  invoice: 'file-document-outline',
  leave: 'beach',
  report: 'medical-bag',
  task: 'checkbox-marked-circle-outline',
  week: 'clock-check-outline',
};

export function NotificationRow({ notification, entityName, onPress }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { actor, kind, values, link } = notification;
  const isUnread = !notification.read_at;
  // A newer server can send a kind that this version of the app has no text for.
  const text = t([`notifications.kinds.${kind}`, 'notifications.unknownKind'], {
    count: values.count,
    replace: { ...values, actor: actor.name },
  });
  return (
    <Touchable style={styles.row} onPress={onPress}>
      <IconTile
        name={ICONS_BY_LINK_PURPOSE[link.purpose] ?? 'bell-outline'}
        tone={isUnread ? 'primary' : 'neutral'}
      />
      <View style={styles.texts}>
        <Text variant={isUnread ? 'strong' : 'body'} numberOfLines={4} style={styles.message}>
          {text}
        </Text>
        <Text variant="caption" tone="neutral">
          {joinParts(entityName, getLocalTime(notification.created_at))}
        </Text>
      </View>
      {isUnread && <View aria-label={t('notifications.unread')} style={styles.unreadDot} />}
    </Touchable>
  );
}

const useStyles = createStyles((palette) => ({
  row: { flexDirection: 'row', gap: GAP, paddingHorizontal: SCREEN_PADDING, paddingVertical: GAP },
  texts: { flex: 1, gap: 2 },
  message: { lineHeight: 20 },
  unreadDot: {
    width: 10,
    height: 10,
    marginTop: 5,
    borderRadius: RADII.pill,
    backgroundColor: palette.tones.primary.foreground,
  },
}));
