import { StyleSheet, View } from 'react-native';

import { Icon } from './Icon';
import { Text } from './Text';
import { RADII, usePalette } from '../../theme';

export function Pill({ label, tone = 'neutral', icon }) {
  const backgroundColor = usePalette().tones[tone].background;
  return (
    <View style={[styles.pill, { backgroundColor }]}>
      {icon && <Icon name={icon} tone={tone} size={13} />}
      <Text variant="pill" tone={tone} style={styles.label}>
        {label}
      </Text>
    </View>
  );
}

export function PillRow({ children }) {
  return <View style={styles.row}>{children}</View>;
}

const styles = StyleSheet.create({
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    maxWidth: '100%',
    gap: 4,
    paddingHorizontal: 10,
    paddingVertical: 4,
    borderRadius: RADII.input,
  },
  label: { flexShrink: 1 },
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: 6 },
});
