// Hermes has no Intl.PluralRules.
import 'intl-pluralrules';

import i18next from 'i18next';
import { initReactI18next } from 'react-i18next';

import { getLanguage } from './language';
import * as sharedTranslations from './locales';
import { formatDay, formatMonth, formatTimestamp } from '../utils/dateFormats';
import { getLocalTime } from '../utils/dates';
import { formatHours } from '../utils/hours';
import { formatAmount } from '../utils/money';

/** Formats of interpolated values, as in `{{start, time}}`. */
const FORMATTERS = {
  date: (day) => formatDay(day),
  weekday: (day) => formatDay(day, 'weekday'),
  time: getLocalTime,
  timestamp: formatTimestamp,
  hours: formatHours,
  month: formatMonth,
  amount: formatAmount,
};

/** Merges the shared resources with each feature's `{de, en, fr, it}`. */
export async function initI18n(featureTranslations) {
  await i18next.use(initReactI18next).init({
    lng: getLanguage(),
    fallbackLng: 'en',
    resources: {},
    interpolation: { escapeValue: false },
  });
  for (const [name, formatValue] of Object.entries(FORMATTERS)) {
    i18next.services.formatter.add(name, formatValue);
  }
  for (const translations of [sharedTranslations, ...featureTranslations]) {
    for (const [language, resources] of Object.entries(translations)) {
      i18next.addResourceBundle(language, 'translation', resources, true);
    }
  }
}
