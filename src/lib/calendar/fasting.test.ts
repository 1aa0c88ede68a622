import { getCalendarDay, listCalendarDays } from './calendarDay';

test.each([
  ['an ordinary Monday', '2025-07-21', 'none', null],
  ['an ordinary Wednesday', '2025-07-23', 'strict', null],
  ['the Wednesday after the Publican', '2025-02-12', 'fast_free', null],
  ['Cheesefare Wednesday', '2025-02-26', 'fish', 'dairy'],
  ['Clean Monday', '2025-03-03', 'strict', null],
  ['a Saturday of Great Lent', '2025-03-15', 'oil', null],
  ['the Wednesday of the Great Canon', '2025-04-02', 'strict', 'oil'],
  ['the Annunciation in Great Lent', '2025-04-07', 'fish', null],
  ['the Annunciation on Holy Tuesday', '2026-04-07', 'oil', null],
  ['the Annunciation on Holy Saturday', '2029-04-07', 'strict', 'wine'],
  ['Lazarus Saturday', '2025-04-12', 'oil', 'caviar'],
  ['Palm Sunday', '2025-04-13', 'fish', null],
  ['Holy Friday', '2025-04-18', 'strict', null],
  ['Bright Friday', '2025-04-25', 'fast_free', null],
  ['a Wednesday between Pascha and Pentecost', '2025-04-30', 'fish', null],
  ['Pentecost', '2025-06-08', 'none', null],
  ["a Tuesday of the Apostles' Fast", '2025-06-17', 'oil', null],
  ['the Transfiguration', '2025-08-19', 'fish', null],
  ['the Beheading on a Thursday', '2025-09-11', 'oil', null],
  ['a Sunday of the Nativity Fast', '2025-12-07', 'fish', null],
  ['a Sunday of the Forefeast of the Nativity', '2026-01-04', 'oil', null],
  ['the Nativity on a Wednesday', '2026-01-07', 'fast_free', null],
  ['the Eve of Theophany on a Sunday', '2026-01-18', 'oil', null],
])('%s (%s, Julian) is %s with allowance %s', (_name, date, fast, fastAllowance) => {
  expect(getCalendarDay(date, 'julian')).toMatchObject({ fast, fastAllowance });
});

test.each([
  [2024, 'revised_julian', 0],
  [2027, 'revised_julian', 1],
  [2024, 'julian', 11],
  [2025, 'julian', 26],
] as const)("the Apostles' Fast of %i in the %s style lasts %i days", (year, style, dayCount) => {
  const days = listCalendarDays(`${year}-01-01`, `${year}-12-31`, style);

  expect(days.filter((day) => day.fastSeason === 'apostles_fast')).toHaveLength(dayCount);
});
