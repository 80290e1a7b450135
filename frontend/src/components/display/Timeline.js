import { View } from 'react-native';

import { Card } from './Card';
import { Icon } from './Icon';
import { Text } from './Text';
import { createStyles, GAP, RADII, usePalette } from '../../theme';

const MARKER_SIZE = 30;

/**
 * A card of connected steps.
 * @param {{items: {id: string, icon: string, tone: string, title: string, lines: string[]}[]}} props
 */
export function Timeline({ items }) {
  const { tones } = usePalette();
  const styles = useStyles();
  return (
    <Card style={styles.card}>
      {items.map(({ id, icon, tone, title, lines }, index) => {
        const hasNext = index < items.length - 1;
        return (
          <View key={id} style={styles.item}>
            <View style={styles.track}>
              <View style={[styles.marker, { backgroundColor: tones[tone].background }]}>
                <Icon name={icon} tone={tone} size={18} />
              </View>
              {hasNext && <View style={styles.connector} />}
            </View>
            <View style={[styles.texts, hasNext && styles.spacing]}>
              <Text variant="strong">{title}</Text>
              {lines.map((line, lineIndex) => (
                <Text key={lineIndex} variant="caption" tone="neutral">
                  {line}
                </Text>
              ))}
            </View>
          </View>
        );
      })}
    </Card>
  );
}

const useStyles = createStyles((palette) => ({
  card: { gap: 0 },
  item: { flexDirection: 'row', gap: GAP },
  track: { alignItems: 'center' },
  marker: {
    width: MARKER_SIZE,
    height: MARKER_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.pill,
  },
  connector: { flex: 1, width: 2, marginVertical: 3, backgroundColor: palette.hairline },
  texts: { flex: 1, gap: 1 },
  spacing: { paddingBottom: 16 },
}));
