/** The figures that the month screen and the statement share. */
import { t } from 'i18next';

import { formatDay } from '../../utils/dateFormats';
import { getMonth, getMonthEnd, getToday } from '../../utils/dates';
import { formatHours } from '../../utils/hours';
import { joinParts } from '../../utils/text';

export const ADJUSTMENT_ICONS = {
  opening: 'flag-checkered',
  payout: 'cash',
  correction: 'plus-minus-variant',
};

/** Returns the stats of a month or a day. */
export function listStats(period) {
  const worked = { label: t('weeks.worked'), value: formatHours(period.worked_minutes) };
  if (period.target_minutes === 0) return [worked];
  return [
    { label: t('weeks.target'), value: formatHours(period.target_minutes) },
    worked,
    { label: t('weeks.credited'), value: formatHours(period.credited_minutes) },
  ];
}

export function formatAdjustmentDetails(adjustment) {
  return joinParts(formatDay(adjustment.date), adjustment.note);
}

/** Says why the balance does not include all of the month's overtime, if that is so. */
function explainCountedOvertime(month) {
  if (month.counted_overtime_minutes === month.overtime_minutes) return null;
  if (!month.balance_start_date) return t('balances.notStarted');
  return joinParts(
    month.balance_start_date > month.days[0].date &&
      t('months.countedFrom', { date: month.balance_start_date }),
    month.month === getMonth(getToday()) && t('months.currentWeekRule'),
  );
}

/** Returns the lines from the previous balance to the month's, or none if there is no balance. */
export function listBalanceLines(month) {
  const hasBalance =
    month.target_minutes > 0 || month.balance_minutes !== 0 || month.adjustments.length > 0;
  if (!hasBalance) return [];
  const lastDay = getMonthEnd(month.month);
  return [
    { label: t('months.previousBalance'), minutes: month.previous_balance_minutes },
    {
      label: t('months.overtime'),
      details: explainCountedOvertime(month),
      minutes: month.counted_overtime_minutes,
    },
    ...month.adjustments.map((adjustment) => ({
      label: t(`balances.kinds.${adjustment.kind}`),
      details: formatAdjustmentDetails(adjustment),
      minutes: adjustment.minutes,
    })),
    {
      label: t('months.balanceOn', { date: lastDay < getToday() ? lastDay : getToday() }),
      minutes: month.balance_minutes,
      isTotal: true,
    },
  ];
}
