import { listCalendarDays } from './calendarDay';
import { getMonthRange, groupIntoWeeks, shiftMonth } from './months';

test('February of a leap year ends on the 29th', () => {
  expect(getMonthRange('2024-02-10')).toEqual(['2024-02-01', '2024-02-29']);
});

test.each([
  ['2025-01-31', 1, '2025-02-01'],
  ['2025-01-15', -1, '2024-12-01'],
  ['1901-01-15', -1, null],
  ['2099-12-15', 1, null],
])('shiftMonth(%s, %i) is %s', (date, monthCount, expected) => {
  expect(shiftMonth(date, monthCount)).toBe(expected);
});

test('weeks start on Sunday and are padded to seven days', () => {
  const weeks = groupIntoWeeks(listCalendarDays('2025-04-01', '2025-04-06', 'julian'));

  expect(weeks.map((week) => week.map((day) => day?.date.slice(8) ?? null))).toEqual([
    [null, null, '01', '02', '03', '04', '05'],
    ['06', null, null, null, null, null, null],
  ]);
});
