export const appearance = {
  setColorScheme(colorScheme) {
    document.documentElement.style.colorScheme =
      colorScheme === 'system' ? 'light dark' : colorScheme;
  },
};
