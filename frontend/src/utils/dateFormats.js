import { format } from 'date-fns/format';
import { de } from 'date-fns/locale/de';
import { enGB } from 'date-fns/locale/en-GB';
import { frCH } from 'date-fns/locale/fr-CH';
import { itCH } from 'date-fns/locale/it-CH';
import { parseISO } from 'date-fns/parseISO';
import { t } from 'i18next';

import { getLocalDay, getLocalTime, getMonth, getWeekNumber, shiftDay } from './dates';
import { getLanguage } from '../i18n/language';

const LOCALES = { de, en: enGB, fr: frCH, it: itCH };

/** Formats `day` with the pattern at the translation key `dateFormats.<style>`. */
export function formatDay(day, style = 'numeric') {
  return format(parseISO(day), t(`dateFormats.${style}`), { locale: LOCALES[getLanguage()] });
}

/** Like `formatDay`, but capitalized: French and Italian names of days and months are not. */
export function formatDayTitle(day, style) {
  const text = formatDay(day, style);
  return text[0].toUpperCase() + text.slice(1);
}

export function formatTimestamp(timestamp) {
  return `${formatDay(getLocalDay(timestamp))}, ${getLocalTime(timestamp)}`;
}

export function formatDayRange(firstDay, lastDay) {
  const isSameMonth = getMonth(firstDay) === getMonth(lastDay);
  return isSameMonth
    ? `${formatDay(firstDay, 'dayOfMonth')}–${formatDay(lastDay, 'short')}`
    : `${formatDay(firstDay, 'short')} – ${formatDay(lastDay, 'short')}`;
}

export function formatWeek(weekStart) {
  const range = formatDayRange(weekStart, shiftDay(weekStart, 6));
  return `${t('common.week', { number: getWeekNumber(weekStart) })} · ${range}`;
}

export function formatMonth(month) {
  return formatDayTitle(`${month}-01`, 'month');
}
