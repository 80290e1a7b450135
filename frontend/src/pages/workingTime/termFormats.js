import { t } from 'i18next';

import { formatDayTitle } from '../../utils/dateFormats';
import { getToday, getWeekStart, shiftDay } from '../../utils/dates';
import { formatHours } from '../../utils/hours';
import { joinParts } from '../../utils/text';

/** Names an ISO weekday, where 1 is Monday. */
export function formatWeekday(weekday, style = 'weekdayShort') {
  return formatDayTitle(shiftDay(getWeekStart(getToday()), weekday - 1), style);
}

/** Formats sorted ISO weekdays as `Mo–Fr`, or as `Mo, We` if they are no range. */
export function formatWorkdays(workdays) {
  const names = workdays.map((weekday) => formatWeekday(weekday));
  const isRange = workdays.length > 2 && workdays.at(-1) - workdays[0] === workdays.length - 1;
  return isRange ? `${names[0]}–${names.at(-1)}` : names.join(', ');
}

export function formatVacation(terms) {
  return t('workingTime.weeks', { weeks: Number(terms.vacation_weeks) });
}

export function formatTerms(terms) {
  return joinParts(
    formatHours(terms.weekly_hours * 60),
    formatWorkdays(terms.workdays),
    t('workingTime.vacationSummary', { weeks: Number(terms.vacation_weeks) }),
  );
}
