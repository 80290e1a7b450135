import { View } from 'react-native';

import { BottomSheet } from './BottomSheet';
import { createStyles, RADII } from '../../theme';
import { Icon } from '../display/Icon';
import { Row } from '../display/Row';

const MARKER_ICONS = {
  radio: { selected: 'check-circle', unselected: 'circle-outline' },
  checkbox: { selected: 'checkbox-marked', unselected: 'checkbox-blank-outline' },
};

/**
 * A sheet of `options`, each `{value, label, description?, icon?, tone?, leading?}`.
 * `role` is `radio` or `checkbox` for choices, and `button` for a menu of actions.
 */
export function OptionSheet({
  options,
  role = 'radio',
  selectedValues = [],
  onSelect,
  children,
  ...sheetProps
}) {
  const styles = useStyles();
  const markerIcons = MARKER_ICONS[role];
  return (
    <BottomSheet {...sheetProps}>
      <View style={styles.options}>
        {options.map(({ value, label, description, ...rowProps }) => {
          const isSelected = selectedValues.includes(value);
          const marker = markerIcons && (
            <Icon
              name={isSelected ? markerIcons.selected : markerIcons.unselected}
              tone={isSelected ? 'primary' : 'neutral'}
            />
          );
          return (
            <Row
              key={value}
              role={role}
              aria-label={label}
              aria-checked={markerIcons && isSelected}
              title={label}
              subtitle={description}
              trailing={marker}
              style={[styles.option, isSelected && styles.selectedOption]}
              onPress={() => onSelect(value)}
              {...rowProps}
            />
          );
        })}
      </View>
      {children}
    </BottomSheet>
  );
}

const useStyles = createStyles((palette) => ({
  options: { gap: 2 },
  option: { paddingHorizontal: 12, paddingVertical: 10, borderRadius: RADII.button },
  selectedOption: { backgroundColor: palette.tones.primary.background },
}));
