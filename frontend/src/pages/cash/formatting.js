import { t } from 'i18next';

import { formatAmount, formatSignedAmount } from '../../utils/money';

export function getEntryTitle(entry) {
  return entry.source === 'count' ? t('cash.count.title') : entry.description;
}

/** Returns the category of a manual entry, or else what caused the entry. */
export function describeEntryKind(entry) {
  if (entry.source === 'manual') return entry.category;
  return t(`cash.sources.${entry.source}`, { amount: entry.counted_amount });
}

export function isReceiptMissing(entry) {
  return entry.source === 'manual' && !entry.document_id && !entry.voided_at;
}

export function getAmountTone(amount) {
  return Number(amount) > 0 ? 'success' : undefined;
}

export function buildMonthStats(figures) {
  return [
    { label: t('cash.opening'), value: formatAmount(figures.opening_balance) },
    {
      label: t('cash.income'),
      value: formatSignedAmount(figures.income),
      tone: getAmountTone(figures.income),
    },
    { label: t('cash.expenses'), value: formatAmount(`-${figures.expenses}`) },
  ];
}

export function describeMonthClose(close) {
  return t('cash.month.closedBy', { name: close.closed_by.name, time: close.closed_at });
}
