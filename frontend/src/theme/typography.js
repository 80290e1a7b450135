import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_500Medium } from '@expo-google-fonts/inter/500Medium';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';

export const FONT_FILES = { Inter_400Regular, Inter_500Medium, Inter_600SemiBold, Inter_700Bold };

export const TEXT_VARIANTS = {
  timer: { fontFamily: 'Inter_700Bold', fontSize: 48, lineHeight: 56, letterSpacing: -1 },
  display: { fontFamily: 'Inter_700Bold', fontSize: 34, lineHeight: 42, letterSpacing: -0.6 },
  title: { fontFamily: 'Inter_700Bold', fontSize: 26, lineHeight: 32, letterSpacing: -0.5 },
  kpi: { fontFamily: 'Inter_700Bold', fontSize: 24, lineHeight: 30, letterSpacing: -0.3 },
  heading: { fontFamily: 'Inter_700Bold', fontSize: 20, lineHeight: 26, letterSpacing: -0.3 },
  section: { fontFamily: 'Inter_600SemiBold', fontSize: 16, lineHeight: 22 },
  strong: { fontFamily: 'Inter_600SemiBold', fontSize: 15, lineHeight: 20 },
  body: { fontFamily: 'Inter_400Regular', fontSize: 15, lineHeight: 22 },
  input: { fontFamily: 'Inter_400Regular', fontSize: 16, lineHeight: 22 },
  caption: { fontFamily: 'Inter_400Regular', fontSize: 13, lineHeight: 18 },
  label: { fontFamily: 'Inter_500Medium', fontSize: 13, lineHeight: 18 },
  small: { fontFamily: 'Inter_400Regular', fontSize: 12, lineHeight: 16 },
  pill: { fontFamily: 'Inter_600SemiBold', fontSize: 12, lineHeight: 16 },
  tab: { fontFamily: 'Inter_600SemiBold', fontSize: 11, lineHeight: 14, letterSpacing: -0.2 },
};
