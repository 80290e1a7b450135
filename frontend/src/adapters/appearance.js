import { Appearance } from 'react-native';

export const appearance = {
  /**
   * Themes what the operating system draws for the app, such as the keyboard and date dialogs.
   * @param {'system' | 'light' | 'dark'} colorScheme
   */
  setColorScheme(colorScheme) {
    Appearance.setColorScheme(colorScheme === 'system' ? 'unspecified' : colorScheme);
  },
};
