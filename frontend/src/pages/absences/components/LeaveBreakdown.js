import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Divider } from 'react-native-paper';

import { Text } from '../../../components';
import { GAP } from '../../../theme';
import { formatDayFigure } from '../days';

function Line({ figure, days, isSigned = true, ...textProps }) {
  const { t } = useTranslation();
  const label = t(`leave.figures.${figure}`);
  const value = formatDayFigure(days, { isSigned });
  return (
    <View accessible aria-label={`${label}: ${value}`} style={styles.line}>
      <Text style={styles.label} {...textProps}>
        {label}
      </Text>
      <Text isNumeric {...textProps}>
        {value}
      </Text>
    </View>
  );
}

/** The sum that leads to the days left. */
export function LeaveBreakdown({ balance }) {
  return (
    <View style={styles.lines}>
      <Line figure="carried" days={balance.carried_days} isSigned={false} />
      <Line figure="entitled" days={balance.entitled_days} />
      {Number(balance.adjusted_days) !== 0 && (
        <Line figure="adjusted" days={balance.adjusted_days} />
      )}
      <Line figure="taken" days={-balance.taken_days} />
      <Line figure="planned" days={-balance.planned_days} />
      <Divider bold />
      <Line figure="remaining" days={balance.remaining_days} isSigned={false} variant="strong" />
      {Number(balance.requested_days) > 0 && (
        <Line figure="requested" days={balance.requested_days} isSigned={false} tone="neutral" />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  lines: { gap: 6 },
  line: { flexDirection: 'row', gap: GAP },
  label: { flex: 1 },
});
