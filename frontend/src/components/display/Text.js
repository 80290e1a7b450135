import { Text as NativeText } from 'react-native';

import { TEXT_VARIANTS, usePalette } from '../../theme';

const TABULAR_FIGURES = { fontVariant: ['tabular-nums'] };

/** Returns the color of a palette tone, of `onBrand`, or of plain text if `tone` is undefined. */
export function useToneColor(tone) {
  const palette = usePalette();
  if (tone === 'onBrand') return palette.onBrand;
  return tone ? palette.tones[tone].foreground : palette.text;
}

export function Text({ variant = 'body', tone, align, isNumeric, style, ...props }) {
  const color = useToneColor(tone);
  return (
    <NativeText
      maxFontSizeMultiplier={2}
      style={[
        TEXT_VARIANTS[variant],
        { color, textAlign: align },
        isNumeric && TABULAR_FIGURES,
        style,
      ]}
      {...props}
    />
  );
}
