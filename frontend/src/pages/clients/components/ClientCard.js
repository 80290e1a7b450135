import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Avatar, Card, Pill, Row, Touchable } from '../../../components';
import { openRouteInEntity } from '../../../navigation/links';
import { MIN_TARGET_SIZE } from '../../../theme';
import { joinParts } from '../../../utils/text';
import { OPEN_ITEM_KINDS, openItemList } from '../openItems';

export function ClientCard({ client, month }) {
  const { t } = useTranslation();
  const openMonthEnd = () => openRouteInEntity(client.id, 'MonthEnd', { month });
  const pills = client.open_items.map(({ kind, count }) => ({
    label: t(`clients.items.${kind}`, { count }),
    tone: OPEN_ITEM_KINDS[kind].tone,
    onPress: () => openItemList(client.id, kind, month),
  }));
  if (client.is_month_closed || client.is_ready_to_close) {
    const label = client.is_month_closed
      ? t('clients.monthClosed', { month })
      : t('clients.readyToClose');
    pills.push({ label, tone: 'success', onPress: openMonthEnd });
  }
  return (
    <Card style={styles.card}>
      <Row
        isFlush
        leading={<Avatar name={client.name} />}
        title={client.name}
        subtitle={joinParts(t(`industries.${client.industry}`), client.canton)}
        onPress={openMonthEnd}
      />
      <View style={styles.pills}>
        {pills.map(({ onPress, ...pill }) => (
          <Touchable key={pill.label} style={styles.pillTarget} onPress={onPress}>
            <Pill {...pill} />
          </Touchable>
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 8, paddingBottom: 12 },
  pills: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 6 },
  pillTarget: {
    justifyContent: 'center',
    maxWidth: '100%',
    minHeight: MIN_TARGET_SIZE,
    marginVertical: -5,
  },
});
