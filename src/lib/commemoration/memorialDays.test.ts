import { listCurrentMemorialDays, listMemorialDays } from './memorialDays';

test('counts the day of repose as day 1', () => {
  expect(listMemorialDays('2011-01-29', '2011-01-29')).toEqual([
    { label: '3rd day', date: '2011-01-31' },
    { label: '9th day', date: '2011-02-06' },
    { label: '40th day', date: '2011-03-09' },
    { label: 'Anniversary', date: '2012-01-29' },
  ]);
});

test.each([
  ['2011-01-29', '2011-03-10', '2012-01-29'],
  ['2011-01-29', '2027-01-29', '2027-01-29'],
  ['2011-01-29', '2027-01-30', '2028-01-29'],
  ['2024-02-29', '2027-01-01', '2027-02-28'],
  ['2024-02-29', '2028-01-01', '2028-02-29'],
])('for a repose on %s, lists on %s only the anniversary %s', (reposeDate, today, date) => {
  expect(listCurrentMemorialDays(reposeDate, today)).toEqual([{ label: 'Anniversary', date }]);
});
