import { View } from 'react-native';

import { Text } from '../../../components';
import { createStyles, GAP, RADII, usePalette } from '../../../theme';
import { formatDay, formatDayTitle } from '../../../utils/dateFormats';
import { countDays, shiftDay } from '../../../utils/dates';
import { useLocationNames } from '../../entities/hooks';
import { KIND_STYLES } from '../kinds';
import { describePeriods, getBarPosition } from '../timeline';

const MAX_LABELLED_DAY_COUNT = 14;

function Axis({ range, highlightedRange }) {
  const styles = useStyles();
  const dayCount = countDays(range.from, range.to) + 1;
  if (dayCount > MAX_LABELLED_DAY_COUNT) {
    return (
      <View aria-hidden style={styles.axis}>
        <Text variant="tab" tone="neutral">
          {formatDay(range.from, 'short')}
        </Text>
        <Text variant="tab" tone="neutral">
          {formatDay(range.to, 'short')}
        </Text>
      </View>
    );
  }
  const days = Array.from({ length: dayCount }, (_, index) => shiftDay(range.from, index));
  return (
    <View aria-hidden style={styles.axis}>
      <Highlight range={range} highlightedRange={highlightedRange} />
      {days.map((day) => (
        <Text
          key={day}
          variant="tab"
          align="center"
          tone={day >= highlightedRange.from && day <= highlightedRange.to ? 'primary' : 'neutral'}
          allowFontScaling={false}
          style={styles.dayLabel}
        >
          {`${formatDayTitle(day, 'weekdayShort')[0]}\n${Number(day.slice(-2))}`}
        </Text>
      ))}
    </View>
  );
}

function Highlight({ range, highlightedRange }) {
  const styles = useStyles();
  return <View style={[styles.highlight, getBarPosition(highlightedRange, range)]} />;
}

function Lane({ employee, periods, range, highlightedRange }) {
  const styles = useStyles();
  const { tones } = usePalette();
  const locationNames = useLocationNames(employee.location_ids);
  return (
    <View accessible style={styles.lane}>
      <View style={styles.nameLine}>
        <Text variant="strong" style={styles.name}>
          {employee.name}
        </Text>
        <Text variant="small" tone="neutral" style={styles.name}>
          {locationNames}
        </Text>
      </View>
      <View style={styles.track}>
        <Highlight range={range} highlightedRange={highlightedRange} />
        {periods.map((period, index) => {
          const { foreground, background } = tones[KIND_STYLES[period.kind].tone];
          const colors = {
            borderColor: foreground,
            backgroundColor: period.is_tentative ? background : foreground,
          };
          return (
            <View
              key={index}
              style={[
                styles.bar,
                period.is_tentative && styles.tentativeBar,
                colors,
                getBarPosition(period, range),
              ]}
            />
          );
        })}
      </View>
      <Text variant="caption" tone="neutral">
        {describePeriods(periods).join('\n')}
      </Text>
    </View>
  );
}

/** One lane of bars over `range` for each of `items`, which are `{employee, periods}`. */
export function AbsenceTimeline({ items, ...ranges }) {
  const styles = useStyles();
  return (
    <View style={styles.timeline}>
      <Axis {...ranges} />
      {items.map((item) => (
        <Lane key={item.employee.id} {...item} {...ranges} />
      ))}
    </View>
  );
}

const useStyles = createStyles((palette) => ({
  timeline: { gap: 14 },
  axis: { flexDirection: 'row', justifyContent: 'space-between' },
  dayLabel: { flex: 1, paddingVertical: 4 },
  lane: { gap: 4 },
  nameLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: GAP,
  },
  name: { flexShrink: 1 },
  track: { height: 22, borderRadius: 6, backgroundColor: palette.inset },
  highlight: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    borderRadius: 6,
    backgroundColor: palette.tones.primary.background,
  },
  bar: { position: 'absolute', top: 5, bottom: 5, borderWidth: 1, borderRadius: RADII.input },
  tentativeBar: { borderStyle: 'dashed' },
}));
