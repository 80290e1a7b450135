import { Children } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button as PaperButton, Icon as PaperIcon } from 'react-native-paper';

import { GAP, RADII, TEXT_VARIANTS, usePalette } from '../../theme';

function getVariantColors(palette, variant) {
  return {
    primary: { background: palette.brand, foreground: palette.onBrand },
    tonal: palette.tones.primary,
    neutral: { background: palette.inset, foreground: palette.text },
    warning: palette.tones.warning,
    danger: palette.tones.error,
  }[variant];
}

export function Button({
  label,
  icon,
  variant = 'primary',
  isLoading = false,
  onPress,
  style,
  ...props
}) {
  const colors = getVariantColors(usePalette(), variant);
  return (
    <PaperButton
      mode="contained"
      accessibilityLabel={label}
      buttonColor={colors.background}
      textColor={colors.foreground}
      icon={icon && (({ color }) => <PaperIcon source={icon} color={color} size={22} />)}
      loading={isLoading}
      onPress={() => !isLoading && onPress()}
      maxFontSizeMultiplier={1.3}
      style={[styles.button, style]}
      contentStyle={styles.content}
      labelStyle={TEXT_VARIANTS.section}
      {...props}
    >
      {label}
    </PaperButton>
  );
}

/** Places buttons side by side, or below each other where their labels do not fit. */
export function ButtonRow({ children }) {
  return (
    <View style={styles.row}>
      {Children.toArray(children).map((button) => (
        <View key={button.key} style={styles.cell}>
          {button}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  button: { borderRadius: RADII.button },
  content: { minHeight: 52 },
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: GAP },
  cell: { flexGrow: 1, minWidth: '47.5%', maxWidth: '100%' },
});
