import { View } from 'react-native';

import { Text } from '../../../components';
import { createStyles } from '../../../theme';
import { formatDay, formatDayTitle } from '../../../utils/dateFormats';
import { getToday } from '../../../utils/dates';
import { formatHours } from '../../../utils/hours';

const BAR_HEIGHT = 58;
const MIN_SCALE_MINUTES = 9 * 60;

export function WeekBars({ days }) {
  const styles = useStyles();
  const scaleMinutes = Math.max(
    MIN_SCALE_MINUTES,
    ...days.map((day) => day.worked_minutes + day.credited_minutes),
  );
  const getBarSize = (minutes) => ({ height: (BAR_HEIGHT * minutes) / scaleMinutes });
  return (
    <View style={styles.chart}>
      {days.map(({ date, worked_minutes: minutes, credited_minutes: creditedMinutes }) => {
        const isToday = date === getToday();
        return (
          <View
            key={date}
            accessible
            aria-label={`${formatDay(date, 'weekday')}: ${formatHours(minutes)}`}
            style={styles.column}
          >
            <View style={styles.track}>
              <View style={[styles.bar, styles.creditBar, getBarSize(minutes + creditedMinutes)]} />
              <View style={[styles.bar, isToday && styles.todayBar, getBarSize(minutes)]} />
            </View>
            <Text variant={isToday ? 'pill' : 'small'} tone={isToday ? 'primary' : 'neutral'}>
              {formatDayTitle(date, 'weekdayShort')}
            </Text>
          </View>
        );
      })}
    </View>
  );
}

const useStyles = createStyles((palette) => ({
  chart: { flexDirection: 'row' },
  column: { flex: 1, alignItems: 'center', gap: 5 },
  track: {
    width: 22,
    height: BAR_HEIGHT,
    overflow: 'hidden',
    borderRadius: 7,
    backgroundColor: palette.inset,
  },
  bar: {
    position: 'absolute',
    bottom: 0,
    width: '100%',
    borderRadius: 7,
    backgroundColor: palette.brand,
  },
  creditBar: { opacity: 0.35, backgroundColor: palette.brandAccent },
  todayBar: { backgroundColor: palette.brandAccent },
}));
