import { NO_NAMES, parseSegments, toPlainText } from './segments';

test('separates an inline rubric from the spoken text', () => {
  expect(parseSegments('Lord, have mercy. [Three times.]', NO_NAMES)).toEqual([
    { kind: 'spoken', text: 'Lord, have mercy. ' },
    { kind: 'rubric', text: 'Three times.' },
  ]);
});

test('fills each slot from its own list', () => {
  const names = { living: ['Anna', 'Peter'], departed: ['Maria'] };

  expect(parseSegments('{living}{departed}', names)).toEqual([
    { kind: 'names', text: 'Anna, Peter' },
    { kind: 'names', text: 'Maria' },
  ]);
});

test('shows "(names)" as a rubric when the list is empty', () => {
  expect(parseSegments('{living}', NO_NAMES)).toEqual([{ kind: 'rubric', text: '(names)' }]);
});

test('does not interpret markup inside a name', () => {
  const names = { living: ['[Anna] {departed}'], departed: ['Maria'] };

  expect(parseSegments('{living}', names)).toEqual([{ kind: 'names', text: '[Anna] {departed}' }]);
});

test('prints typographic apostrophes', () => {
  expect(toPlainText("for Thy name's sake")).toBe('for Thy name’s sake');
});
