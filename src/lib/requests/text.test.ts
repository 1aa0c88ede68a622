import { getNameKey, normalizeName, normalizeNote, quoteNames, splitNames } from './text';

test.each([
  'Anna, Nicholas; Maria',
  'Anna\nNicholas\r\n\nMaria\n',
  '1. Anna\n2. Nicholas\n3. Maria',
  '1) Anna 2) Nicholas 3) Maria',
  '1.Anna, 2.Nicholas, 3.Maria',
  '1 Anna\n2 - Nicholas\n3: Maria',
  '- Anna\n• Nicholas\n* Maria',
  'Anna\tNicholas\tMaria',
  ' \u200eAnna ,, Nicholas\u00a0;Maria\u0000',
])('splits %j into three names', (text) => {
  expect(splitNames(text)).toEqual(['Anna', 'Nicholas', 'Maria']);
});

test.each(['infant Maria', 'Mary-Anne', 'Fr. John', 'Nicholas II', 'Иоанн', 'Name 2'])(
  'keeps %j as one name',
  (name) => {
    expect(splitNames(name)).toEqual([name]);
  },
);

test('composes a decomposed name', () => {
  expect(normalizeName('Zoe\u0308')).toBe('Zo\u00eb');
});

test('removes an unpaired surrogate and keeps a pair', () => {
  expect(normalizeName('𐍈\ud800')).toBe('𐍈');
});

test('keeps the line breaks of a note', () => {
  expect(normalizeNote(' first\r\nsecond ')).toBe('first\nsecond');
});

test.each([
  ['Anna', 'ANNA'],
  ['Zoe\u0308', 'zo\u00eb'],
  ['Νικόλαος', 'ΝΙΚΌΛΑΟΣ'],
  ['Strauß', 'STRAUSS'],
])('gives %s and %s the same key', (first, second) => {
  expect(getNameKey(first)).toBe(getNameKey(second));
});

test('quotes three names and counts the rest', () => {
  expect(quoteNames(['A', 'B', 'C', 'D', 'E'])).toBe('“A”, “B”, “C” and 2 more');
});
