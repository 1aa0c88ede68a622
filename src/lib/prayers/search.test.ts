import fc from 'fast-check';

import { SECTION_IDS } from '@/content/prayers/catalog';

import { buildExcerpt, searchPrayers } from './search';
import { buildSection } from './sections';

const sections = SECTION_IDS.map((sectionId) => buildSection(sectionId, '2027-01-11'));

function searchLocations(query) {
  return searchPrayers(sections, query).map(
    ({ section, paragraph }) => `${section.id}/${paragraph.id}`,
  );
}

test.each([
  ['a title', 'creed', 'morning/creed.0'],
  ['a subtitle', 'new theologian', 'before-communion/prayer-7.0'],
  ['a section title', 'akathist', 'akathist-theotokos/kontakion-1.0'],
  ['words inside a prayer', 'hyssop', 'morning/psalm-50.3'],
  ['first words before other occurrences', 'our father', 'morning/lords-prayer.1'],
  ['an unfinished word', 'hyss', 'morning/psalm-50.3'],
  ['words in another order', 'snow hyssop', 'morning/psalm-50.3'],
  ['a query in capitals and with accents', 'HÝSSÖP', 'morning/psalm-50.3'],
  ['a query without the apostrophe', 'lords prayer', 'morning/lords-prayer.0'],
  ['a query with a straight apostrophe', "Lord's prayer", 'morning/lords-prayer.0'],
  ['a query without the commas', 'holy god holy mighty', 'morning/trisagion.1'],
])('finds %s', (_description, query, expectedLocation) => {
  expect(searchLocations(query)[0]).toBe(expectedLocation);
});

test('lists a prayer once when several of its paragraphs match', () => {
  const locations = searchLocations('weep bitterly');

  expect(locations).toEqual(['canon-repentance/ode-1.3']);
});

test.each(['', '  ', '?!', 'xylophone', 'Отче наш'])('finds nothing for "%s"', (query) => {
  expect(searchLocations(query)).toEqual([]);
});

test('accepts any query', () => {
  fc.assert(
    fc.property(fc.string({ unit: 'grapheme' }), (query) => {
      expect(() => searchPrayers(sections, query)).not.toThrow();
    }),
    { seed: 1, numRuns: 50 },
  );
});

test('an excerpt separates the match from its context', () => {
  expect(buildExcerpt('Lord, have mercy. [Three times.]', 'HAVE mercy')).toEqual({
    before: 'Lord, ',
    match: 'have mercy',
    after: '. Three times.',
  });
});

test('an excerpt of a long paragraph is cut at word boundaries', () => {
  const filler = 'alleluia '.repeat(20);

  expect(buildExcerpt(`${filler}hyssop ${filler}`, 'hyssop')).toEqual({
    before: expect.stringMatching(/^…(alleluia ){1,5}$/),
    match: 'hyssop',
    after: expect.stringMatching(/^( alleluia){1,12}…$/),
  });
});
