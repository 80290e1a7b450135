import { Decimal } from 'decimal.js';
import { t } from 'i18next';

import { formatDay } from '../../utils/dateFormats';
import { getWeekNumber } from '../../utils/dates';
import { formatAmount, sumAmounts } from '../../utils/money';
import { MINUS_SIGN } from '../../utils/numbers';

const NO_VALUE = '–';

export function formatPeriod({ from, to }) {
  return `${formatDay(from)} – ${formatDay(to)}`;
}

export function formatPeriodStart(day, interval) {
  return interval === 'week'
    ? t('revenue.weekLabel', { number: getWeekNumber(day) })
    : formatDay(day, 'short');
}

export function formatOptionalAmount(amount) {
  return amount === null ? NO_VALUE : formatAmount(amount);
}

export function formatChange(changePct) {
  if (changePct === null) return NO_VALUE;
  return changePct.startsWith('-') ? `${MINUS_SIGN}${changePct.slice(1)}%` : `+${changePct}%`;
}

/** Returns the totals of one `kind`, each with its rounded `sharePct`. */
export function listTypeShares(typeTotals, kind) {
  const totals = typeTotals.filter((total) => total.kind === kind);
  const sum = sumAmounts(totals.map((total) => total.amount));
  return totals.map((total) => ({
    ...total,
    sharePct: sum.isZero() ? 0 : Decimal.div(total.amount, sum).times(100).round().toNumber(),
  }));
}
