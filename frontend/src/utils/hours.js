import { Decimal } from 'decimal.js';

import { MINUS_SIGN } from './numbers';

function convertMinutesToHours(minutes) {
  return new Decimal(minutes).dividedBy(60).toDecimalPlaces(2);
}

/** Formats 2016 as `33.6 h`. */
export function formatHours(minutes) {
  return `${minutes < 0 ? MINUS_SIGN : ''}${convertMinutesToHours(Math.abs(minutes))} h`;
}

export function formatSignedHours(minutes) {
  return `${minutes > 0 ? '+' : ''}${formatHours(minutes)}`;
}

/** Parses `8.4`, `8,4` or `8:24` to the decimal string `8.4`. Returns null for any other text. */
export function parseHours(text) {
  const match = /^(\d{1,4})(?:[.,](\d{0,2})|:([0-5]\d))?\s*h?$/i.exec(text.trim());
  if (!match) return null;
  const [, hours, decimals, minutes] = match;
  return convertMinutesToHours(minutes ?? 0)
    .plus(`${hours}.${decimals || 0}`)
    .toString();
}
