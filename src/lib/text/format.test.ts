import { formatCount, formatDuration } from './format';

test.each([
  [0, '0 photos'],
  [1, '1 photo'],
  [2, '2 photos'],
])('formats a count of %i as "%s"', (count, expected) => {
  expect(formatCount(count, 'photo')).toBe(expected);
});

test.each([
  [0, '0:00'],
  [59.9, '0:59'],
  [372, '6:12'],
  [3972, '1:06:12'],
])('formats %d seconds as "%s"', (durationSec, expected) => {
  expect(formatDuration(durationSec)).toBe(expected);
});
