import { useColorScheme } from 'react-native';
import { configureFonts, DefaultTheme, PaperProvider } from 'react-native-paper';

import { DARK_PALETTE, LIGHT_PALETTE } from './palettes';
import { TEXT_VARIANTS } from './typography';
import { usePreferencesStore } from '../stores/preferencesStore';

/** Sets every colour that the Paper components in use read, so one base serves both palettes. */
function buildPaperTheme(palette) {
  const fontConfig = {
    fontFamily: TEXT_VARIANTS.body.fontFamily,
    fontWeight: 'normal',
    letterSpacing: 0,
  };
  return {
    ...DefaultTheme,
    dark: palette === DARK_PALETTE,
    fonts: configureFonts({ config: fontConfig }),
    colors: {
      ...DefaultTheme.colors,
      primary: palette.tones.primary.foreground,
      primaryContainer: palette.tones.primary.background,
      error: palette.tones.error.foreground,
      background: palette.page,
      surface: palette.card,
      surfaceVariant: palette.inset,
      surfaceDisabled: palette.hairline,
      onSurface: palette.text,
      onSurfaceVariant: palette.textSecondary,
      onSurfaceDisabled: palette.textSecondary,
      inverseSurface: palette.text,
      inverseOnSurface: palette.card,
      outline: palette.outline,
      outlineVariant: palette.hairline,
      backdrop: palette.backdrop,
      elevation: {
        ...DefaultTheme.colors.elevation,
        level1: palette.card,
        level2: palette.card,
        level3: palette.card,
      },
    },
  };
}

const LIGHT_THEME = buildPaperTheme(LIGHT_PALETTE);
const DARK_THEME = buildPaperTheme(DARK_PALETTE);

export function ThemeProvider({ children }) {
  const systemScheme = useColorScheme();
  const preferredScheme = usePreferencesStore((state) => state.colorScheme);
  const scheme = preferredScheme === 'system' ? systemScheme : preferredScheme;
  return (
    <PaperProvider theme={scheme === 'dark' ? DARK_THEME : LIGHT_THEME}>{children}</PaperProvider>
  );
}
