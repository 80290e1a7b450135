import { View } from 'react-native';

import { FieldFrame } from './FieldFrame';
import { useField } from './useField';
import { createStyles, MIN_TARGET_SIZE, RADII } from '../../theme';
import { Touchable } from '../controls/Touchable';
import { Text } from '../display/Text';

/** Chooses among two or three short `options`. */
export function SegmentedField({ name, label, options, hint }) {
  const styles = useStyles();
  const { value, onChange, errorMessage } = useField({ name });
  return (
    <FieldFrame errorMessage={errorMessage} hint={hint}>
      <View role="radiogroup" aria-label={label} style={styles.track}>
        {options.map((option) => {
          const isSelected = option.value === value;
          return (
            <Touchable
              key={option.value}
              role="radio"
              aria-checked={isSelected}
              style={[styles.segment, isSelected && styles.selectedSegment]}
              onPress={() => onChange(option.value)}
            >
              <Text variant="strong" align="center" tone={isSelected ? 'onBrand' : 'neutral'}>
                {option.label}
              </Text>
            </Touchable>
          );
        })}
      </View>
    </FieldFrame>
  );
}

const useStyles = createStyles((palette) => ({
  track: {
    flexDirection: 'row',
    padding: 3,
    borderRadius: RADII.header,
    backgroundColor: palette.inset,
  },
  segment: {
    flex: 1,
    justifyContent: 'center',
    minHeight: MIN_TARGET_SIZE,
    paddingHorizontal: 4,
    borderRadius: RADII.header,
  },
  selectedSegment: { backgroundColor: palette.brand },
}));
