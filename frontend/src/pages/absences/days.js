import { t } from 'i18next';

import { formatDay, formatDayRange } from '../../utils/dateFormats';
import { getToday } from '../../utils/dates';
import { MINUS_SIGN } from '../../utils/numbers';

export function getCurrentYear() {
  return getYear(getToday());
}

function getYear(day) {
  return Number(day.slice(0, 4));
}

/** Formats a decimal string without trailing zeros, such as `15.07` or `−2.5`. */
export function formatDayFigure(days, { isSigned = false } = {}) {
  const figure = String(Number(days)).replace('-', MINUS_SIGN);
  return isSigned && Number(days) > 0 ? `+${figure}` : figure;
}

export function formatDayCount(days, options) {
  return t('leave.days', { count: Math.abs(days), figure: formatDayFigure(days, options) });
}

/** Parses `2`, `2.5` or `2,5` to a decimal string. Returns null for any other text. */
export function parseDayCount(text) {
  const days = text.trim().replace(',', '.').replace(/^\./, '0.');
  return /^\d{1,3}(\.\d{1,2})?$/.test(days) ? days : null;
}

/** Formats a range whose `to` may be null. Days of the current year leave the year out. */
export function formatPeriod({ from, to }) {
  if (to && getYear(to) !== getYear(from)) return `${formatDay(from)} – ${formatDay(to)}`;
  const days = to && to !== from ? formatDayRange(from, to) : formatDay(from, 'short');
  const text = getYear(from) === getCurrentYear() ? days : `${days} ${getYear(from)}`;
  if (to) return text;
  return t(from > getToday() ? 'absences.fromDay' : 'absences.sinceDay', { day: text });
}

/** The `validate` rule of a form's `to` field. */
export function validateLastDay(to, { from }) {
  return !to || to >= from || t('fieldErrors.date_too_early', { date: from });
}
