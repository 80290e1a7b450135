import { Decimal } from 'decimal.js';
import { t } from 'i18next';

/** Returns the standard, reduced, accommodation and zero rate that apply on `day`. */
export function getVatRates(day) {
  if (day >= '2024-01-01') return ['8.1', '2.6', '3.8', '0'];
  if (day >= '2018-01-01') return ['7.7', '2.5', '3.7', '0'];
  return ['8', '2.5', '3.8', '0'];
}

export function calculateIncludedVat(grossAmount, rate) {
  return new Decimal(grossAmount).times(rate).dividedBy(Decimal.add(100, rate)).toFixed(2);
}

export function formatVatRate(rate) {
  return Number(rate) === 0 ? t('accounting.noVat') : t('accounting.vatAtRate', { rate });
}
