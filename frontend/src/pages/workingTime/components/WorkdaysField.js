import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { FieldFrame, Text, Touchable, useField } from '../../../components';
import { createStyles, MIN_TARGET_SIZE, RADII } from '../../../theme';
import { formatWeekday } from '../termFormats';

// Where seven targets do not fit in a line, the weekend wraps as a whole.
const WEEKDAY_GROUPS = [
  [1, 2, 3, 4, 5],
  [6, 7],
];

function WeekdayToggle({ weekday, isSelected, onPress }) {
  const styles = useStyles();
  return (
    <Touchable
      role="checkbox"
      aria-label={formatWeekday(weekday, 'weekday')}
      aria-checked={isSelected}
      style={styles.target}
      onPress={onPress}
    >
      <View style={[styles.circle, isSelected && styles.selectedCircle]}>
        <Text
          variant={isSelected ? 'strong' : 'body'}
          tone={isSelected ? 'onBrand' : 'neutral'}
          maxFontSizeMultiplier={1.3}
        >
          {formatWeekday(weekday)}
        </Text>
      </View>
    </Touchable>
  );
}

export function WorkdaysField() {
  const { t } = useTranslation();
  const styles = useStyles();
  const { value, onChange, errorMessage } = useField({
    name: 'workdays',
    validate: (workdays) => workdays.length > 0 || t('workingTime.workdaysRequired'),
  });

  function toggleWeekday(weekday) {
    onChange(
      value.includes(weekday) ? value.filter((item) => item !== weekday) : [...value, weekday],
    );
  }

  return (
    <FieldFrame errorMessage={errorMessage} hint={t('workingTime.workdaysHint')}>
      <Text variant="strong">{t('workingTime.workdays')}</Text>
      <View style={styles.week}>
        {WEEKDAY_GROUPS.map((weekdays) => (
          <View key={weekdays[0]} style={styles.group}>
            {weekdays.map((weekday) => (
              <WeekdayToggle
                key={weekday}
                weekday={weekday}
                isSelected={value.includes(weekday)}
                onPress={() => toggleWeekday(weekday)}
              />
            ))}
          </View>
        ))}
      </View>
    </FieldFrame>
  );
}

const useStyles = createStyles((palette) => ({
  week: { flexDirection: 'row', flexWrap: 'wrap' },
  group: { flexDirection: 'row' },
  target: { width: MIN_TARGET_SIZE, height: MIN_TARGET_SIZE, padding: 2 },
  circle: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.pill,
    backgroundColor: palette.inset,
  },
  selectedCircle: { backgroundColor: palette.brand },
}));
