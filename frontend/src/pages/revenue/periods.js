import { getMonth, getMonthEnd, getWeekStart, shiftDay, shiftMonth } from '../../utils/dates';

/** Returns the `{from, to}` of each preset period. */
export function getPresetPeriods(today) {
  const monday = getWeekStart(today);
  const lastMonth = shiftMonth(getMonth(today), -1);
  const year = Number(today.slice(0, 4));
  return {
    fourWeeks: { from: shiftDay(monday, -3 * 7), to: today },
    eightFullWeeks: { from: shiftDay(monday, -8 * 7), to: shiftDay(monday, -1) },
    thisMonth: { from: `${getMonth(today)}-01`, to: today },
    lastMonth: { from: `${lastMonth}-01`, to: getMonthEnd(lastMonth) },
    thisYear: { from: `${year}-01-01`, to: today },
    lastYear: { from: `${year - 1}-01-01`, to: `${year - 1}-12-31` },
  };
}
