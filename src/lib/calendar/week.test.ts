import { getCalendarDay } from './calendarDay';

test.each([
  ['2025-02-09', '33rd Sunday after Pentecost', 8],
  ['2025-02-19', 'Meatfare week', 1],
  ['2025-03-02', 'Cheesefare Sunday', 3],
  ['2025-03-03', '1st week of Great Lent', 3],
  ['2025-03-16', '2nd Sunday of Great Lent', 5],
  ['2025-04-15', 'Holy Week', null],
  ['2025-04-20', 'Sunday of Pascha', 1],
  ['2025-04-26', 'Bright Saturday', 8],
  ['2025-04-28', '2nd week of Pascha', 1],
  ['2025-06-09', '1st week after Pentecost', 7],
  ['2025-08-31', '12th Sunday after Pentecost', 3],
])('%s is in "%s" with tone %s', (date, weekTitle, tone) => {
  expect(getCalendarDay(date, 'julian')).toMatchObject({ weekTitle, tone });
});
