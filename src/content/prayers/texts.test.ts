import { SECTION_IDS, SECTION_SUMMARIES } from './catalog';
import { SECTION_TEXTS } from './texts';

const WORDS_PER_MINUTE = 160;

const ODES = [1, 3, 4, 5, 6, 7, 8, 9].map((odeNumber) => `ode-${odeNumber}`);
const USUAL_BEGINNING = ['opening', 'trisagion', 'most-holy-trinity', 'lords-prayer'];

function listNumberedIds(count, prefixes = ['prayer']) {
  return Array.from({ length: count }, (_, index) =>
    prefixes.map((prefix) => `${prefix}-${index + 1}`),
  ).flat();
}

function listTexts(blocks) {
  return blocks.flatMap((block) =>
    block.kind === 'seasonal' ? listTexts(block.variants.ordinary.blocks) : (block.text ?? block),
  );
}

function listSectionTexts(sectionId) {
  return SECTION_TEXTS[sectionId].flatMap((prayer) => listTexts(prayer.blocks));
}

function countWords(sectionId) {
  return listSectionTexts(sectionId).join(' ').split(' ').length;
}

// Bookmarks store these ids: a change here orphans users' bookmarks.
const PRAYER_IDS = {
  morning: [
    ...USUAL_BEGINNING,
    ...['trinity-troparia', 'on-rising', 'psalm-50', 'creed'],
    ...listNumberedIds(10),
    ...['patron-saint', 'theotokos-virgin', 'troparion-of-the-cross'],
    ...['for-the-living', 'for-the-departed'],
    ...['commemoration-of-the-living', 'commemoration-of-the-departed', 'closing'],
  ],
  evening: [
    ...USUAL_BEGINNING,
    'troparia',
    ...listNumberedIds(11),
    ...['kontakion', 'st-ioannicius', 'st-john-of-damascus', 'to-the-cross'],
    ...['for-forgiveness', 'for-all-people', 'daily-confession', 'before-sleep'],
  ],
  'before-communion': [
    ...['opening', 'psalm-22', 'psalm-23', 'psalm-115', 'troparia', 'psalm-50'],
    ...ODES,
    'after-the-canon',
    ...listNumberedIds(11),
    ...['i-believe', 'approaching-the-chalice', 'how-to-prepare'],
  ],
  'after-communion': [
    ...listNumberedIds(5),
    ...['song-of-simeon', 'st-john-chrysostom', 'st-basil', 'st-gregory', 'closing'],
  ],
  'canon-repentance': [...ODES, 'prayer'],
  'canon-theotokos': [
    ...['troparia', 'psalm-50'],
    ...ODES,
    ...['stichera', 'my-most-good-queen', 'to-whom-shall-i-cry'],
  ],
  'canon-guardian-angel': ['troparion', ...ODES, 'prayer'],
  'akathist-theotokos': [
    ...listNumberedIds(12, ['kontakion', 'ikos']),
    ...['kontakion-13', 'ikos-1-repeated', 'kontakion-1-repeated'],
    ...listNumberedIds(2),
  ],
  'paschal-hours': [
    ...['christ-is-risen', 'resurrection-hymn', 'hypakoe'],
    ...['paschal-kontakion', 'paschal-troparia', 'paschal-closing'],
  ],
  'paschal-canon': [...ODES, 'exapostilarion', 'paschal-stichera'],
  departed: ['opening', 'psalm-90', 'troparia', 'kontakion', 'memory-eternal', 'for-any-departed'],
  occasions: [
    ...['jesus-prayer', 'before-meals', 'after-meals', 'before-work', 'after-work'],
    ...['for-travellers', 'prosphora-and-holy-water', 'st-ephraim', 'before-confession'],
  ],
};

const MINIMUM_WORD_COUNTS = {
  morning: 3400,
  evening: 3200,
  'before-communion': 6000,
  'after-communion': 1400,
  'canon-repentance': 1700,
  'canon-theotokos': 1700,
  'canon-guardian-angel': 1700,
  'akathist-theotokos': 2100,
  'paschal-hours': 420,
  'paschal-canon': 1800,
  departed: 1000,
  occasions: 900,
};

describe.each(SECTION_IDS)('%s', (sectionId) => {
  test('has its prayers in the traditional order', () => {
    expect(SECTION_TEXTS[sectionId].map((prayer) => prayer.id)).toEqual(PRAYER_IDS[sectionId]);
  });

  test('is not abridged', () => {
    expect(countWords(sectionId)).toBeGreaterThanOrEqual(MINIMUM_WORD_COUNTS[sectionId]);
  });

  test('has a summary that matches its text', () => {
    expect(SECTION_SUMMARIES[sectionId]).toMatchObject({
      prayerCount: SECTION_TEXTS[sectionId].length,
      minutes: Math.round(countWords(sectionId) / WORDS_PER_MINUTE / 5) * 5,
    });
  });

  test('has no markup other than inline rubrics and name slots', () => {
    const remainder = listSectionTexts(sectionId)
      .join('\n')
      .replace(/\[[^[\]\n]+\]|\{living\}|\{departed\}/g, '');

    expect(remainder).not.toMatch(/[[\]{}]/);
  });

  test('has no accented letters, which search would not match', () => {
    expect(listSectionTexts(sectionId).join('')).not.toMatch(/[^ -~’“”]/);
  });
});

test('each ikos of the akathist has 12 salutations', () => {
  const salutationCounts = SECTION_TEXTS['akathist-theotokos']
    .filter((prayer) => prayer.id.startsWith('ikos'))
    .map((prayer) => prayer.blocks.filter((block) => block.kind === 'verse').length);

  expect(salutationCounts).toEqual(Array(13).fill(12));
});

test('the sections that include Psalm 50 share one copy of it', () => {
  const copies = SECTION_IDS.flatMap((sectionId) =>
    SECTION_TEXTS[sectionId].filter((prayer) => prayer.id === 'psalm-50'),
  );

  expect([copies.length, new Set(copies).size]).toEqual([3, 1]);
});
