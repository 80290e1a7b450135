import { initI18n } from '../../src/i18n/setup';
import { formatDayCount, parseDayCount } from '../../src/pages/absences/days';
import * as translations from '../../src/pages/absences/locales';
import { buildAbsenceSections } from '../../src/pages/absences/sections';
import { describePeriods, getBarPosition } from '../../src/pages/absences/timeline';

beforeAll(() => initI18n([translations]));

it.each([
  ['2', '2'],
  [' 2,5 ', '2.5'],
  [',5', '0.5'],
  ['-2', null],
  ['2.555', null],
])('parses the day count %j as %j', (text, expected) => {
  expect(parseDayCount(text)).toBe(expected);
});

it.each([
  ['1.00', '1 day'],
  ['15.07', '15.07 days'],
  ['-2.50', '−2.5 days'],
])('formats %s days as %s', (days, expected) => {
  expect(formatDayCount(days)).toBe(expected);
});

it('clips a bar to the range of the timeline', () => {
  const range = { from: '2020-03-01', to: '2020-03-10' };

  expect(getBarPosition({ from: '2020-03-09', to: '2020-04-30' }, range)).toEqual({
    left: '80%',
    width: '20%',
  });
});

it('describes the past and tentative parts of an open report in one line', () => {
  const periods = [
    { kind: 'absent', from: '2020-03-01', to: '2020-03-03', is_tentative: false },
    { kind: 'absent', from: '2020-03-04', to: '2020-03-17', is_tentative: true },
  ];

  expect(describePeriods(periods)).toEqual(['Absent · Since 1 Mar 2020']);
});

it.each([
  ['approved', 'current'],
  ['rejected', 'inactive'],
  ['cancelled', 'inactive'],
])('lists %s future leave as %s', (status, expectedKey) => {
  const sections = buildAbsenceSections([{ status, to: '2090-07-11' }]);

  expect(sections.find(({ items }) => items.length > 0).key).toBe(expectedKey);
});
