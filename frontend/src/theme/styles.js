import { StyleSheet } from 'react-native';
import { useTheme } from 'react-native-paper';

import { DARK_PALETTE, LIGHT_PALETTE } from './palettes';

export function usePalette() {
  return useTheme().dark ? DARK_PALETTE : LIGHT_PALETTE;
}

/** Returns a hook for the style sheet that `buildStyles` derives from the active palette. */
export function createStyles(buildStyles) {
  const lightStyles = StyleSheet.create(buildStyles(LIGHT_PALETTE));
  const darkStyles = StyleSheet.create(buildStyles(DARK_PALETTE));
  return function useStyles() {
    return useTheme().dark ? darkStyles : lightStyles;
  };
}
