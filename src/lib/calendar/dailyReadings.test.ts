import { getCalendarDay, listCalendarDays } from './calendarDay';

function getReadings(date: string) {
  return getCalendarDay(date, 'julian').readings;
}

test.each(['2024-09-30', '2025-09-29', '2026-10-05'])(
  'Luke starts on %s, the Monday after the Sunday after the Elevation',
  (date) => {
    expect(getReadings(date)).toContain('Luke 3:19-22');
  },
);

test('after an early Pascha, Matthew is repeated until Luke starts', () => {
  expect(getReadings('2026-09-28')).toContain('Matthew 23:13-22');
});

test.each([2010, 2026, 2037])('the first Gospel of Luke is read once in %i', (year) => {
  const days = listCalendarDays(`${year}-09-01`, `${year}-10-31`, 'julian');

  expect(days.filter((day) => day.readings.includes('Luke 3:19-22'))).toHaveLength(1);
});

test('the Epistle does not take the Lukan jump', () => {
  expect(getReadings('2024-09-30')).toContain('Galatians 2:11-16');
});

test('the Sunday of the Forefathers has only its own readings', () => {
  expect(getReadings('2024-12-29')).toEqual(['Colossians 3:4-11', 'Luke 14:16-24']);
});

test('the Sunday before Zacchaeus reads the Canaanite woman when Pascha is late', () => {
  expect(getReadings('2024-02-11')).toContain('Matthew 15:21-28');
});

test('a weekday of Great Lent has the Old Testament lessons', () => {
  expect(getCalendarDay('2025-03-03', 'julian').readingGroups).toEqual([
    { label: 'Sixth Hour', references: ['Isaiah 1:1-20'] },
    { label: 'Vespers', references: ['Genesis 1:1-13', 'Proverbs 1:1-20'] },
  ]);
});

test('a feast of the Lord has only its own readings', () => {
  expect(getReadings('2025-08-19')).toEqual(['2 Peter 1:10-19', 'Matthew 17:1-9']);
});

test('the Annunciation keeps its readings on Pascha', () => {
  expect(getReadings('1991-04-07')).toEqual([
    'Acts 1:1-8',
    'John 1:1-17',
    'Hebrews 2:11-18',
    'Luke 1:24-38',
  ]);
});

test('the Meeting on a Sunday keeps the Sunday Gospel', () => {
  expect(getReadings('2026-02-15')).toContain('Matthew 25:31-46');
});

test('Holy Saturday keeps its Gospel on the Annunciation', () => {
  expect(getReadings('2029-04-07')).toContain('Matthew 28:1-20');
});

test('the Forty Martyrs displace the readings for the departed', () => {
  expect(getReadings('2025-03-22')).not.toContain('John 5:24-30');
});
