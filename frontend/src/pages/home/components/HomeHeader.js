import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Text } from '../../../components';
import { useUser } from '../../../stores/sessionStore';
import { GAP } from '../../../theme';
import { formatDayTitle } from '../../../utils/dateFormats';
import { getLocalDay, getLocalTime } from '../../../utils/dates';
import { useNow } from '../../../utils/useNow';
import { EntitySwitcher } from '../../entities/components/EntitySwitcher';
import { NotificationBell } from '../../notifications/components/NotificationBell';

function getDayPeriod(time) {
  if (time < '12:00') return 'morning';
  return time < '18:00' ? 'afternoon' : 'evening';
}

export function HomeHeader() {
  const { t } = useTranslation();
  const user = useUser();
  const now = useNow(60_000);
  return (
    <View>
      <View style={styles.controls}>
        <EntitySwitcher isChip />
        <NotificationBell />
      </View>
      <Text variant="label" tone="onBrand">
        {formatDayTitle(getLocalDay(now), 'long')}
      </Text>
      <Text variant="title" role="heading" tone="onBrand" numberOfLines={2}>
        {t(`home.greetings.${getDayPeriod(getLocalTime(now))}`, { name: user.first_name })}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  controls: { flexDirection: 'row', justifyContent: 'space-between', gap: GAP, marginBottom: 14 },
});
