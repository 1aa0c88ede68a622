import { getWeekday, MAX_YEAR, MIN_YEAR, WEEKDAY } from './dates';
import { getPaschaDate, getPaschaOffset } from './pascha';

test.each([
  [1901, '1901-04-14'],
  [1983, '1983-05-08'],
  [2010, '2010-04-04'],
  [2024, '2024-05-05'],
  [2025, '2025-04-20'],
  [2099, '2099-04-12'],
  [2100, '2100-05-02'],
])('Pascha of %i is %s', (year, expected) => {
  expect(getPaschaDate(year)).toBe(expected);
});

test('Pascha is a Sunday in every supported year', () => {
  const years = Array.from({ length: MAX_YEAR - MIN_YEAR + 1 }, (_, index) => MIN_YEAR + index);

  const weekdays = new Set(years.map((year) => getWeekday(getPaschaDate(year))));

  expect([...weekdays]).toEqual([WEEKDAY.sunday]);
});

test('the offset restarts on the Sunday of Zacchaeus', () => {
  expect([getPaschaOffset('2025-02-01'), getPaschaOffset('2025-02-02')]).toEqual([272, -77]);
});
