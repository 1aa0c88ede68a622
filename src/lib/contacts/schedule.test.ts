import { parseSchedule } from './schedule';

test('splits a line of three cells into columns', () => {
  expect(parseSchedule('Divine Liturgy|Daily | 08:00 ')).toEqual([
    { kind: 'service', name: 'Divine Liturgy', days: 'Daily', time: '08:00' },
  ]);
});

test.each([
  'Confession before every Liturgy',
  'Vespers | 17:00',
  'A | B | C | D',
  '| Daily | 08:00',
])('keeps "%s" as text', (text) => {
  expect(parseSchedule(text)).toEqual([{ kind: 'text', text }]);
});

test('skips blank lines with any line ending', () => {
  expect(parseSchedule('First\r\n \r\nSecond\n')).toHaveLength(2);
});
