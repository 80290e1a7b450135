import { StyleSheet, View } from 'react-native';

import { Card } from './Card';
import { IconTile } from './Icon';
import { Text } from './Text';
import { GAP } from '../../theme';

export function KpiGrid({ children }) {
  return <View style={styles.grid}>{children}</View>;
}

export function KpiTile({ value, label, icon, tone, onPress }) {
  return (
    <Card accessible aria-label={`${label}: ${value}`} style={styles.tile} onPress={onPress}>
      <View style={styles.topLine}>
        <Text variant="kpi" isNumeric numberOfLines={1} adjustsFontSizeToFit style={styles.value}>
          {value}
        </Text>
        <IconTile name={icon} tone={tone} />
      </View>
      <Text variant="label" tone="neutral">
        {label}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: GAP },
  tile: { flexGrow: 1, flexBasis: '40%', gap: 4, padding: 14 },
  topLine: { flexDirection: 'row', alignItems: 'center', gap: 8 },
  value: { flex: 1 },
});
