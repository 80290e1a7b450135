import { formatSignedHours, parseHours } from '../../src/utils/hours';

it.each(['8.4', '8,4', '8:24', ' 8.40 h '])('parses "%s" as 8.4 hours', (text) => {
  expect(parseHours(text)).toBe('8.4');
});

it.each(['', '8:60', '8.4.1', '1e3'])('rejects "%s"', (text) => {
  expect(parseHours(text)).toBeNull();
});

it.each([
  [264, '+4.4 h'],
  [-165, '−2.75 h'],
  [0, '0 h'],
])('formats %i minutes as %s', (minutes, expectedText) => {
  expect(formatSignedHours(minutes)).toBe(expectedText);
});
