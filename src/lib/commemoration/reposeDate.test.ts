import { parseReposeDate } from './reposeDate';

const TODAY = '2027-02-01';

test.each([
  ['', '', '', null],
  ['9', '3', '2011', '2011-03-09'],
  [' 09', '03 ', '2011', '2011-03-09'],
  ['9', 'March', '2011', '2011-03-09'],
  ['1', 'feb', '2027', TODAY],
])('reads day %j, month %j and year %j as %s', (day, month, year, date) => {
  expect(parseReposeDate({ day, month, year }, TODAY)).toEqual({ date });
});

test.each([
  ['9', '', '2011', 'Fill in'],
  ['9', '3', '11', 'four digits'],
  ['9', '3', '1850', 'from 1901'],
  ['29', '2', '2023', 'no such date'],
  ['1', '13', '2023', 'no such date'],
  ['x', '3', '2023', 'no such date'],
  ['1.5', '3', '2023', 'no such date'],
  ['2', '2', '2027', 'not come yet'],
])('refuses day %j, month %j and year %j', (day, month, year, expectedError) => {
  expect(parseReposeDate({ day, month, year }, TODAY)).toEqual({
    date: null,
    error: expect.stringContaining(expectedError),
  });
});
