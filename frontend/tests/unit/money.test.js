import { formatAmount, parseAmount } from '../../src/utils/money';

it.each([
  ["1'234.50", '1234.50'],
  ['1’234.50', '1234.50'],
  ['1 234,50', '1234.50'],
  ['1,234.50', '1234.50'],
  ['1.234,50', '1234.50'],
  ['12,5', '12.50'],
  ['12.-', '12.00'],
  ['Fr. 12.–', '12.00'],
  ['CHF 12', '12.00'],
  ['−12.50', '-12.50'],
])('parses %s as %s', (text, expectedAmount) => {
  expect(parseAmount(text)).toBe(expectedAmount);
});

it.each(['1,234', '1.234', '1e3', '12 50', 'CHF', ''])('rejects "%s"', (text) => {
  expect(parseAmount(text)).toBeNull();
});

it.each([
  ['1842.35', '1’842.35'],
  ['-1234567', '−1’234’567.00'],
])('formats %s as %s', (amount, expectedText) => {
  expect(formatAmount(amount)).toBe(expectedText);
});
