import { getCalendarDay, listCalendarDays } from './calendarDay';

test.each([
  ['St John of Shanghai and San Francisco', '2025-07-02'],
  ['St Silouan of Mount Athos', '2025-09-24'],
  ['St Luke, Archbishop of Simferopol', '2025-06-11'],
])('%s is kept only on civil %s in the Julian style', (saint, expectedDate) => {
  const days = listCalendarDays('2025-01-01', '2025-12-31', 'julian');

  expect(days.filter((day) => day.saints.includes(saint)).map((day) => day.date)).toEqual([
    expectedDate,
  ]);
});

test.each([
  ['2025-04-07', 'Repose of St Tikhon, Patriarch of Moscow'],
  ['2025-10-06', 'Glorification of St Innocent, Apostle to America'],
])('in the revised Julian style the principal feast of %s is %s', (date, expected) => {
  expect(getCalendarDay(date, 'revised_julian').feasts[0]).toBe(expected);
});

test("in the Julian style a recent saint's feast follows that of the church date", () => {
  expect(getCalendarDay('2025-10-09', 'julian').feasts).toEqual([
    'Repose of the Apostle and Evangelist John the Theologian',
    'Glorification of St Tikhon, Patriarch of Moscow',
  ]);
});

test.each([
  [2024, '2024-02-29'],
  [2025, '2025-02-28'],
])('St John Cassian is kept once in %i, on %s', (year, expectedDate) => {
  const days = listCalendarDays(`${year}-02-27`, `${year}-03-01`, 'revised_julian');

  const cassianDays = days.filter((day) => day.saints.includes('St John Cassian the Roman'));

  expect(cassianDays.map((day) => day.date)).toEqual([expectedDate]);
});

test.each([
  ['julian', '2025-01-07'],
  ['revised_julian', '2025-12-25'],
] as const)('the Nativity in the %s style is on %s', (calendarStyle, date) => {
  expect(getCalendarDay(date, calendarStyle).feasts[0]).toBe('Nativity of Christ');
});

test('the Sunday after Theophany is kept after the next cycle has started', () => {
  expect(getCalendarDay('2026-01-25', 'julian').feasts).toEqual([
    'Sunday of Zacchaeus',
    'Sunday after Theophany',
  ]);
});

test('a great feast is named before the day of the paschal cycle', () => {
  expect(getCalendarDay('2026-04-07', 'julian').feasts).toEqual([
    'Annunciation of the Most Holy Theotokos',
    'Great and Holy Tuesday',
    'Repose of St Tikhon, Patriarch of Moscow',
  ]);
});

test("Pascha is named before a saint's feast", () => {
  expect(getCalendarDay('2024-05-05', 'julian').feasts[0]).toBe('Holy Pascha');
});

test('the memorial Saturdays and Radonitsa are marked', () => {
  const days = listCalendarDays('2025-01-01', '2025-12-31', 'julian');

  expect(days.filter((day) => day.isMemorial).map((day) => day.date)).toEqual([
    '2025-02-22',
    '2025-03-15',
    '2025-03-22',
    '2025-03-29',
    '2025-04-29',
    '2025-06-07',
    '2025-11-01',
  ]);
});
