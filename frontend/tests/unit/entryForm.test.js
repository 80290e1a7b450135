import { resolveEntryTimes } from '../../src/pages/time/entryForm';

it('places an end before the start on the next day, across a daylight saving change', () => {
  const times = resolveEntryTimes({ day: '2027-03-27', start: '22:00', end: '04:00', pauses: [] });

  expect(times).toMatchObject({
    start: '2027-03-27T21:00:00.000Z',
    end: '2027-03-28T02:00:00.000Z',
  });
});

it('places a pause without a start in the middle', () => {
  const values = {
    day: '2027-03-08',
    start: '08:00',
    end: '17:00',
    pauses: [{ minutes: '60', start: null }],
  };

  expect(resolveEntryTimes(values).pauses).toEqual([
    { start: '2027-03-08T11:00:00.000Z', end: '2027-03-08T12:00:00.000Z' },
  ]);
});
