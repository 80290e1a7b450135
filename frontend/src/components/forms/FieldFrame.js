import { Children } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { GAP, RADII, usePalette } from '../../theme';
import { Text } from '../display/Text';

const MIN_CELL_WIDTH = 120;

/** Returns the border and background of an input box. `warning` highlights a doubtful value. */
export function useFieldBoxStyle({ errorMessage, warning, isFocused }) {
  const palette = usePalette();
  const tone = (errorMessage && 'error') || (warning && 'warning') || (isFocused && 'primary');
  const borderColor = tone ? palette.tones[tone].foreground : palette.outline;
  return {
    borderWidth: 1,
    borderColor,
    borderRadius: RADII.input,
    borderTopLeftRadius: RADII.input,
    borderTopRightRadius: RADII.input,
    backgroundColor: tone === 'warning' ? palette.tones.warning.background : palette.card,
    boxShadow: tone ? `0 0 0 1px ${borderColor}` : undefined,
  };
}

/** Shows the error, or else the warning, or else the hint below a field. */
export function FieldFrame({ errorMessage, warning, hint, children }) {
  const message = errorMessage || warning || hint;
  const tone = (errorMessage && 'error') || (warning && 'warning') || 'neutral';
  return (
    <View style={styles.frame}>
      {children}
      {message ? (
        <Text variant="caption" tone={tone} aria-live="polite" style={styles.message}>
          {message}
        </Text>
      ) : null}
    </View>
  );
}

/** Places fields side by side, or below each other where they would be too narrow. */
export function FieldRow({ children }) {
  const flexBasis = MIN_CELL_WIDTH * useWindowDimensions().fontScale;
  return (
    <View style={styles.row}>
      {Children.toArray(children).map((field) => (
        <View key={field.key} style={{ flexGrow: 1, flexBasis }}>
          {field}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { gap: 6 },
  message: { paddingHorizontal: 2 },
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: GAP },
});
