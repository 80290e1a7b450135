import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon, Text, Touchable } from '../../../components';
import { createStyles, RADII, usePalette } from '../../../theme';
import { formatDayTitle } from '../../../utils/dateFormats';
import { getToday, getWeekStart, shiftDay } from '../../../utils/dates';
import { formatHours } from '../../../utils/hours';
import { formatCreditKind, getCreditIcon } from '../../time/creditTexts';

const WEEKDAY_OFFSETS = [0, 1, 2, 3, 4, 5, 6];
const STATE_TONES = { worked: 'success', absent: 'primary', missing: 'warning' };
// Seven columns leave no room for larger text.
const MAX_FONT_SCALE = 1.3;

function getDayState(day) {
  if (day.is_missing) return 'missing';
  if (day.credits.length > 0) return 'absent';
  return day.entries.length > 0 ? 'worked' : null;
}

function getDayIcon(day) {
  if (day.is_missing) return 'alert-outline';
  if (day.credits.length > 0) return getCreditIcon(day.credits[0].kind);
  if (day.entries.some((entry) => !entry.end)) return 'timer-outline';
  return day.holiday_name && getCreditIcon('public_holiday');
}

function DayCell({ day, onPress }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const palette = usePalette();
  const tone = STATE_TONES[getDayState(day)];
  const icon = getDayIcon(day);
  const labelParts = [
    formatDayTitle(day.date, 'long'),
    day.worked_minutes > 0 && formatHours(day.worked_minutes),
    ...day.credits.map((credit) => formatCreditKind(credit.kind)),
    day.is_missing && t('months.states.missing'),
  ];
  return (
    <Touchable
      aria-label={labelParts.filter(Boolean).join(', ')}
      style={styles.column}
      onPress={onPress}
    >
      <View
        style={[
          styles.cell,
          tone && { backgroundColor: palette.tones[tone].background },
          day.date === getToday() && styles.todayCell,
        ]}
      >
        <Text
          variant={tone ? 'strong' : 'body'}
          tone={tone ? undefined : 'neutral'}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          style={styles.dayNumber}
        >
          {Number(day.date.slice(-2))}
        </Text>
        <View style={styles.cellDetails}>
          {icon && (
            <Icon name={icon} tone={tone ?? 'neutral'} size={day.worked_minutes ? 11 : 15} />
          )}
          {day.worked_minutes > 0 && (
            <Text variant="tab" tone={tone} maxFontSizeMultiplier={MAX_FONT_SCALE}>
              {(day.worked_minutes / 60).toFixed(1)}
            </Text>
          )}
        </View>
      </View>
    </Touchable>
  );
}

function Legend({ days }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const states = Object.keys(STATE_TONES).filter((state) =>
    days.some((day) => getDayState(day) === state),
  );
  return (
    <View aria-hidden style={styles.legend}>
      {states.map((state) => (
        <View key={state} style={styles.legendItem}>
          <Icon name="circle" tone={STATE_TONES[state]} size={10} />
          <Text variant="small" tone="neutral">
            {t(`months.states.${state}`)}
          </Text>
        </View>
      ))}
    </View>
  );
}

/** A grid of a month's `days`, from Monday to Sunday. `onSelect` receives the pressed date. */
export function MonthCalendar({ days, onSelect }) {
  const styles = useStyles();
  const weekStarts = [...new Set(days.map((day) => getWeekStart(day.date)))];
  const weeks = weekStarts.map((monday) =>
    WEEKDAY_OFFSETS.map((offset) => shiftDay(monday, offset)),
  );

  function renderCell(date) {
    const day = days.find((item) => item.date === date);
    if (!day) return <View key={date} style={styles.column} />;
    return <DayCell key={date} day={day} onPress={() => onSelect(date)} />;
  }

  return (
    <View style={styles.calendar}>
      <View aria-hidden style={styles.week}>
        {weeks[0].map((date) => (
          <Text
            key={date}
            variant="small"
            tone="neutral"
            align="center"
            maxFontSizeMultiplier={MAX_FONT_SCALE}
            style={styles.column}
          >
            {formatDayTitle(date, 'weekdayShort')}
          </Text>
        ))}
      </View>
      {weeks.map((dates) => (
        <View key={dates[0]} style={styles.week}>
          {dates.map(renderCell)}
        </View>
      ))}
      <Legend days={days} />
    </View>
  );
}

const useStyles = createStyles((palette) => ({
  // The grid extends into the card's padding, which widens the touch targets.
  calendar: { marginHorizontal: -8 },
  week: { flexDirection: 'row' },
  column: { flex: 1, padding: 2 },
  cell: {
    flexGrow: 1,
    alignItems: 'center',
    paddingVertical: 3,
    borderWidth: 2,
    borderColor: 'transparent',
    borderRadius: RADII.input,
  },
  todayCell: { borderColor: palette.tones.primary.foreground },
  dayNumber: { lineHeight: 20 },
  cellDetails: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    justifyContent: 'center',
    minHeight: 16,
  },
  legend: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    columnGap: 14,
    marginTop: 8,
  },
  legendItem: { flexDirection: 'row', alignItems: 'center', gap: 4 },
}));
