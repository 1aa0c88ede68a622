import { formatDayTitle } from './formatDate';

test.each([
  [22, 'Wednesday 24 September'],
  [16, 'Wed 24 September'],
  [14, 'Wed 24 Sep'],
])('formatDayTitle with maxLength %i is "%s"', (maxLength, expected) => {
  expect(formatDayTitle('2025-09-24', '2025-01-01', maxLength)).toBe(expected);
});

test('formatDayTitle adds a year other than the current one', () => {
  expect(formatDayTitle('2026-02-14', '2025-01-01', 14)).toBe('Sat 14 Feb 2026');
});
