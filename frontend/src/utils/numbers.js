export const MINUS_SIGN = '−';

/** Parses a whole number such as `80` or `80 %`. Returns null for any other text. */
export function parseInteger(text) {
  const match = /^(\d{1,9})\s*%?$/.exec(text.trim());
  return match && Number(match[1]);
}
