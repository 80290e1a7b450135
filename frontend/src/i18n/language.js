import { getLocales } from 'expo-localization';
import { changeLanguage } from 'i18next';

import { usePreferencesStore } from '../stores/preferencesStore';

export const LANGUAGE_OPTIONS = [
  { value: 'de', label: 'Deutsch' },
  { value: 'fr', label: 'Français' },
  { value: 'it', label: 'Italiano' },
  { value: 'en', label: 'English' },
];

const phoneLanguage = getLocales()
  .map((locale) => locale.languageCode)
  .find((code) => LANGUAGE_OPTIONS.some((option) => option.value === code));

export function getLanguage() {
  return usePreferencesStore.getState().language ?? phoneLanguage ?? 'en';
}

export function setLanguage(language) {
  usePreferencesStore.setState({ language });
  changeLanguage(language);
}
