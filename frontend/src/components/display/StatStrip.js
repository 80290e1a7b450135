import { View } from 'react-native';

import { Text } from './Text';
import { createStyles, RADII } from '../../theme';

/** @param {{stats: {label: string, value: string, tone?: string}[]}} props */
export function StatStrip({ stats }) {
  const styles = useStyles();
  return (
    <View style={styles.strip}>
      {stats.map(({ label, value, tone }) => (
        <View key={label} accessible aria-label={`${label}: ${value}`} style={styles.stat}>
          <Text variant="small" tone="neutral">
            {label}
          </Text>
          <Text variant="strong" tone={tone} isNumeric>
            {value}
          </Text>
        </View>
      ))}
    </View>
  );
}

const useStyles = createStyles((palette) => ({
  strip: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    rowGap: 8,
    paddingVertical: 10,
    paddingHorizontal: 2,
    borderRadius: RADII.input,
    backgroundColor: palette.inset,
  },
  stat: { flexGrow: 1, alignItems: 'center', gap: 1, paddingHorizontal: 2 },
}));
