import fc from 'fast-check';

import {
  addDaysToDate,
  countDaysBetween,
  getWeekday,
  isSupportedDate,
  toLocalIsoDate,
  toOldStyleDate,
  WEEKDAY,
} from './dates';

test.each([
  ['2024-02-28', 1, '2024-02-29'],
  ['2025-02-28', 1, '2025-03-01'],
  ['2025-01-01', -1, '2024-12-31'],
])('addDaysToDate(%s, %i) is %s', (date, dayCount, expected) => {
  expect(addDaysToDate(date, dayCount)).toBe(expected);
});

test('countDaysBetween inverts addDaysToDate', () => {
  fc.assert(
    fc.property(fc.integer({ min: -36_000, max: 36_000 }), (dayCount) => {
      expect(countDaysBetween('2000-01-01', addDaysToDate('2000-01-01', dayCount))).toBe(dayCount);
    }),
    { seed: 1 },
  );
});

test('civil 22 September 2024 is Sunday, 9 September old style', () => {
  expect([getWeekday('2024-09-22'), toOldStyleDate('2024-09-22')]).toEqual([
    WEEKDAY.sunday,
    '2024-09-09',
  ]);
});

test('toLocalIsoDate returns the date of the local clock', () => {
  expect(toLocalIsoDate(new Date(2025, 3, 7, 23, 59))).toBe('2025-04-07');
});

test.each(['1901-01-01', '2024-02-29', '2099-12-31'])('isSupportedDate accepts %s', (text) => {
  expect(isSupportedDate(text)).toBe(true);
});

test.each(['1900-12-31', '2100-01-01', '2025-02-29', '2025-13-01', '2025-4-7', 'today', ''])(
  'isSupportedDate rejects "%s"',
  (text) => {
    expect(isSupportedDate(text)).toBe(false);
  },
);
