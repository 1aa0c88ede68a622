import { addDaysToDate } from '@/lib/calendar/dates';

import { formatSection } from './formatSection';
import { buildAppointedSection, buildSection } from './sections';

const PASCHA = '2027-05-02';
const HEAVENLY_KING = 'O Heavenly King, Comforter';
const PASCHAL_TROPARION = 'Christ is risen from the dead, trampling';

function buildAtOffset(sectionId, paschaOffset) {
  return buildAppointedSection(sectionId, addDaysToDate(PASCHA, paschaOffset));
}

function getTextAtOffset(sectionId, paschaOffset) {
  return buildAtOffset(sectionId, paschaOffset)
    .paragraphs.map((paragraph) => paragraph.text)
    .join('\n');
}

test.each([
  ['morning', -1, 'morning'],
  ['morning', 0, 'paschal-hours'],
  ['morning', 6, 'paschal-hours'],
  ['morning', 7, 'morning'],
  ['evening', 0, 'paschal-hours'],
  ['evening', 5, 'paschal-hours'],
  ['evening', 6, 'evening'],
  ['canon-repentance', 0, 'paschal-canon'],
  ['canon-theotokos', 3, 'paschal-canon'],
  ['canon-guardian-angel', 6, 'paschal-canon'],
  ['canon-repentance', 7, 'canon-repentance'],
  ['before-communion', 3, 'before-communion'],
])('%s at Pascha offset %i is read as %s', (sectionId, paschaOffset, expectedSectionId) => {
  expect(buildAtOffset(sectionId, paschaOffset).id).toBe(expectedSectionId);
});

test.each([
  [-1, { heavenlyKing: true, paschalTroparion: false }],
  [7, { heavenlyKing: false, paschalTroparion: true }],
  [38, { heavenlyKing: false, paschalTroparion: true }],
  [39, { heavenlyKing: false, paschalTroparion: false }],
  [48, { heavenlyKing: false, paschalTroparion: false }],
  [49, { heavenlyKing: true, paschalTroparion: false }],
])('the morning prayers at Pascha offset %i open with %o', (paschaOffset, expected) => {
  const text = getTextAtOffset('morning', paschaOffset);

  expect({
    heavenlyKing: text.includes(HEAVENLY_KING),
    paschalTroparion: text.includes(PASCHAL_TROPARION),
  }).toEqual(expected);
});

test('"The angel cried" replaces "It is truly meet" until Ascension', () => {
  const text = getTextAtOffset('evening', 38);

  expect(text).toContain('The angel cried');
  expect(text).not.toContain('It is truly meet');
});

test('"It is truly meet" returns on Ascension', () => {
  expect(getTextAtOffset('evening', 39)).toContain('It is truly meet');
});

test('the Paschal troparion opens the thanksgiving prayers until Ascension', () => {
  expect(buildAtOffset('after-communion', 38).paragraphs[1].text).toContain(PASCHAL_TROPARION);
});

test.each([
  [3, 'In Bright Week'],
  [20, 'Until Ascension'],
  [40, 'until Pentecost'],
])('the notice at Pascha offset %i says "%s"', (paschaOffset, expectedText) => {
  expect(buildAtOffset('morning', paschaOffset).notice).toContain(expectedText);
});

test('there is no notice outside the Paschal season', () => {
  expect(buildAtOffset('morning', 49).notice).toBeNull();
});

test('there is no notice on a section that the season does not change', () => {
  expect(buildAtOffset('akathist-theotokos', 20).notice).toBeNull();
});

test('buildSection returns the requested section during Bright Week', () => {
  expect(buildSection('morning', PASCHA).id).toBe('morning');
});

test('formatSection marks headings and rubrics', () => {
  expect(formatSection(buildSection('evening', '2027-01-11'))).toMatch(
    /^# Evening prayers\n\n## Opening prayers\n\n\[Make the sign of the Cross and say:\]\n\nIn the name/,
  );
});
