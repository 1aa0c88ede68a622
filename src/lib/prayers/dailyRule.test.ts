import { findPositionToContinue, getDailyRuleId, getRuleDate } from './dailyRule';

function buildPosition(overrides) {
  return {
    sectionId: 'morning',
    paragraphId: 'creed.1',
    prayerNumber: 8,
    progress: 'reading',
    savedAt: new Date('2027-02-01T07:05').toISOString(),
    ...overrides,
  };
}

test.each([
  ['2027-02-01T02:59', '2027-01-31', 'evening'],
  ['2027-02-01T03:00', '2027-02-01', 'morning'],
  ['2027-02-01T15:59', '2027-02-01', 'morning'],
  ['2027-02-01T16:00', '2027-02-01', 'evening'],
])('%s belongs to the rule of %s, %s', (localTime, expectedDate, expectedRuleId) => {
  const instant = new Date(localTime);

  expect([getRuleDate(instant), getDailyRuleId(instant)]).toEqual([expectedDate, expectedRuleId]);
});

test('offers the most recent unfinished section', () => {
  const positions = [
    buildPosition({ sectionId: 'morning', progress: 'finished' }),
    buildPosition({ sectionId: 'canon-repentance' }),
    buildPosition({ sectionId: 'departed' }),
  ];

  expect(findPositionToContinue(positions, 'morning').sectionId).toBe('canon-repentance');
});

test('does not offer unfinished morning prayers in the evening', () => {
  expect(findPositionToContinue([buildPosition()], 'evening')).toBeUndefined();
});

test('does not offer the collection of prayers for occasions', () => {
  const positions = [buildPosition({ sectionId: 'occasions' })];

  expect(findPositionToContinue(positions, 'morning')).toBeUndefined();
});
