/** Calendar arithmetic in Swiss time. A day is a `yyyy-MM-dd` string, a time an `HH:mm` string. */
import { addDays } from 'date-fns/addDays';
import { addMonths } from 'date-fns/addMonths';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import { format } from 'date-fns/format';
import { getISOWeek } from 'date-fns/getISOWeek';
import { parseISO } from 'date-fns/parseISO';
import { startOfISOWeek } from 'date-fns/startOfISOWeek';
import { startOfMinute } from 'date-fns/startOfMinute';
import { fromZonedTime } from 'date-fns-tz/fromZonedTime';
import { toZonedTime } from 'date-fns-tz/toZonedTime';

const TIME_ZONE = 'Europe/Zurich';
const DAY_FORMAT = 'yyyy-MM-dd';

export function getLocalDay(timestamp) {
  return format(toZonedTime(timestamp, TIME_ZONE), DAY_FORMAT);
}

export function getLocalTime(timestamp) {
  return format(toZonedTime(timestamp, TIME_ZONE), 'HH:mm');
}

export function getToday() {
  return getLocalDay(new Date());
}

export function buildTimestamp(day, time) {
  return fromZonedTime(`${day}T${time}`, TIME_ZONE).toISOString();
}

export function shiftDay(day, dayCount) {
  return format(addDays(parseISO(day), dayCount), DAY_FORMAT);
}

export function getWeekStart(day) {
  return format(startOfISOWeek(parseISO(day)), DAY_FORMAT);
}

export function getWeekNumber(day) {
  return getISOWeek(parseISO(day));
}

/** Returns the API's name of the week of `day`, such as `2027-W09`. */
export function getIsoWeek(day) {
  return format(parseISO(day), "RRRR-'W'II");
}

/** Returns the Monday of a week such as `2027-W09`. */
export function parseIsoWeek(isoWeek) {
  return format(parseISO(isoWeek), DAY_FORMAT);
}

/** Counts as the server does, with both timestamps truncated to the minute. */
export function countMinutes(start, end) {
  return differenceInMinutes(startOfMinute(end), startOfMinute(start));
}

/** Returns how many days `lastDay` is after `firstDay`. */
export function countDays(firstDay, lastDay) {
  return differenceInCalendarDays(parseISO(lastDay), parseISO(firstDay));
}

/** Returns the month of `day` as `yyyy-MM`. */
export function getMonth(day) {
  return day.slice(0, 7);
}

export function shiftMonth(month, monthCount) {
  return format(addMonths(parseISO(month), monthCount), 'yyyy-MM');
}

export function getPreviousMonth() {
  return shiftMonth(getMonth(getToday()), -1);
}

export function getMonthEnd(month) {
  return shiftDay(`${shiftMonth(month, 1)}-01`, -1);
}
