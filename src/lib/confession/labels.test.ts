import { formatClearWarning, formatLastConfession } from './labels';

test.each([
  ['2027-04-07', 'Today'],
  ['2027-04-06', 'Yesterday'],
  ['2027-04-03', '3 April · 4 days ago'],
  ['2026-12-31', '31 December 2026 · 97 days ago'],
  ['2027-04-08', '8 April'],
])('formats a confession on %s as "%s"', (date, expected) => {
  expect(formatLastConfession(date, '2027-04-07')).toBe(expected);
});

test.each([
  [1, /^Your note will/],
  [2, /^Both notes will/],
  [3, /^All 3 notes will/],
])('names %i notes in the warning', (noteCount, expected) => {
  expect(formatClearWarning(noteCount)).toMatch(expected);
});
