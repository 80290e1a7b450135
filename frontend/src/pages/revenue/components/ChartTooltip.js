import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Text } from '../../../components';
import { createStyles } from '../../../theme';
import { formatDayTitle, formatWeek } from '../../../utils/dateFormats';
import { formatOptionalAmount } from '../reportTexts';

/** The values at `index`, on the side of the chart that the finger does not cover. */
export function ChartTooltip({ report, interval, index, comparedLocation }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const day = report.period_starts[index];
  const rows = report.locations.flatMap(
    ({ id, name, amounts, previous_amounts: previousAmounts }) => [
      { key: id, label: name, amount: amounts[index] },
      ...(id === comparedLocation.id && previousAmounts[index]
        ? [{ key: 'previous', label: t('revenue.previousYear'), amount: previousAmounts[index] }]
        : []),
    ],
  );
  return (
    <View
      style={[styles.tooltip, index < report.period_starts.length / 2 ? styles.right : styles.left]}
    >
      <Text variant="pill" style={styles.text}>
        {interval === 'week' ? formatWeek(day) : formatDayTitle(day, 'long')}
      </Text>
      {rows.map(({ key, label, amount }) => (
        <View key={key} style={styles.row}>
          <Text
            variant="small"
            numberOfLines={1}
            style={[styles.text, styles.label, key === 'previous' && styles.indented]}
          >
            {label}
          </Text>
          <Text variant="pill" isNumeric style={styles.text}>
            {formatOptionalAmount(amount)}
          </Text>
        </View>
      ))}
    </View>
  );
}

const useStyles = createStyles((palette) => ({
  tooltip: {
    position: 'absolute',
    top: 0,
    maxWidth: '70%',
    gap: 2,
    padding: 8,
    borderRadius: 10,
    backgroundColor: palette.text,
  },
  left: { left: 0 },
  right: { right: 0 },
  row: { flexDirection: 'row', justifyContent: 'space-between', gap: 10 },
  text: { color: palette.card },
  label: { flexShrink: 1 },
  indented: { paddingLeft: 8 },
}));
