import { Decimal } from 'decimal.js';
import { t } from 'i18next';

import { getToday } from '../../utils/dates';

/** In the order of `getVatRates`, followed by a selected rate that does not apply on the day. */
const RATE_KINDS = ['standard', 'reduced', 'accommodation', 'none', 'otherPeriod'];

/** Returns the standard, reduced, accommodation and zero rate that apply on `day`. */
export function getVatRates(day) {
  if (day >= '2024-01-01') return ['8.1', '2.6', '3.8', '0'];
  if (day >= '2018-01-01') return ['7.7', '2.5', '3.7', '0'];
  return ['8', '2.5', '3.8', '0'];
}

export function buildVatRateOptions(day, selectedRate) {
  return [...new Set([...getVatRates(day), selectedRate])].map((rate, index) => ({
    value: rate,
    label: rate === '0' ? t('accounting.noVat') : `${rate}%`,
    description: t(`accounting.vatKinds.${RATE_KINDS[index]}`),
  }));
}

export function calculateIncludedVat(grossAmount, rate) {
  return new Decimal(grossAmount).times(rate).dividedBy(Decimal.add(100, rate)).toFixed(2);
}

export function formatVatRate(rate) {
  return Number(rate) === 0 ? t('accounting.noVat') : t('accounting.vatAtRate', { rate });
}

/**
 * Returns the VAT lines that a form's `lines` stand for. One line covers the whole `amount`.
 * Without any, the rate is that of `category`, in the version that applies on `day`.
 */
export function resolveVatLines({ lines, amount, day, category }) {
  if (lines.length > 1) return lines;
  const categoryRate = category?.vat_rate ?? '0';
  const datedRate = getVatRates(day)[getVatRates(getToday()).indexOf(categoryRate)];
  return [{ rate: lines[0]?.rate ?? datedRate ?? categoryRate, amount }];
}

/** Returns the form value for the VAT of `extraction`, or null if it found none. */
export function getProposedVatLines({ vat_lines: lines, vat_rate: rate }) {
  const normalizeRate = (line) => ({ ...line, rate: new Decimal(line.rate).toString() });
  if (lines.length > 1) return lines.map(normalizeRate);
  return rate && [normalizeRate({ rate })];
}
