import { Decimal } from 'decimal.js';

import { MINUS_SIGN } from './numbers';

const CURRENCY_PATTERN = /CHF|S?Fr\.?/i;
const WHOLE_FRANCS_PATTERN = /[.,][-–—]{0,2}$/;
/** The first group is the francs with their thousands separators, the second the centimes. */
const AMOUNT_PATTERNS = [
  /^(\d*)(?:[.,](\d{1,2}))?$/,
  /^(\d{1,3}(?:['’‘`´\s]\d{3})+)(?:[.,](\d{1,2}))?$/,
  /^(\d{1,3}(?:,\d{3})+)\.(\d{1,2})$/,
  /^(\d{1,3}(?:\.\d{3})+),(\d{1,2})$/,
];

/** Parses an amount as people type it to a string such as `1234.50`. Returns null if it is invalid. */
export function parseAmount(text) {
  const [, sign, digits] = /^([-−+]?)\s*(.*)$/s.exec(text.replace(CURRENCY_PATTERN, '').trim());
  if (!/\d/.test(digits)) return null;
  const unsignedText = digits.replace(WHOLE_FRANCS_PATTERN, (suffix) => `${suffix[0]}00`);
  const match = AMOUNT_PATTERNS.map((pattern) => pattern.exec(unsignedText)).find(Boolean);
  if (!match) return null;
  const amount = new Decimal(`0${match[1].replace(/\D/g, '')}.${match[2] ?? 0}`);
  return (sign && sign !== '+' ? amount.negated() : amount).toFixed(2);
}

/** Whether the separator in `text` could mark thousands as well as decimals, as in `1,234`. */
export function isAmbiguousAmount(text) {
  return /^\D*\d{1,3}[.,]\d{3}\D*$/.test(text);
}

/** Formats a decimal string or `Decimal` as `1’842.35`. */
export function formatAmount(amount) {
  const value = new Decimal(amount).toDecimalPlaces(2);
  const digits = value
    .abs()
    .toFixed(2)
    .replace(/\B(?=(\d{3})+\.)/g, '’');
  return value.lessThan(0) ? MINUS_SIGN + digits : digits;
}

export function formatSignedAmount(amount) {
  return `${new Decimal(amount).greaterThan(0) ? '+' : ''}${formatAmount(amount)}`;
}

export function formatFrancs(amount) {
  return `CHF ${formatAmount(amount)}`;
}

/** @returns {Decimal} */
export function sumAmounts(amounts) {
  return Decimal.sum(0, ...amounts);
}
