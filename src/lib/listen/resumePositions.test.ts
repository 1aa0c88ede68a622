import { buildTrack } from '@test/builders/track';
import { createTestDatabase } from '@test/fakes/database';
import { expectLoggedErrors } from '@test/loggedErrors';

import { loadResumePosition, saveResumePosition } from './resumePositions';

const LONG_TRACK = buildTrack(1, { durationSec: 1800 });

test.each([
  ['the middle of a long track', LONG_TRACK, 600, 600],
  ['the first seconds of a long track', LONG_TRACK, 10, 0],
  ['the last seconds of a long track', LONG_TRACK, 1790, 0],
  ['the middle of a short track', buildTrack(2), 90, 0],
])('resolves the position after %s', async (_case, track, positionSec, expectedSec) => {
  const database = await createTestDatabase();

  await saveResumePosition(database, track, positionSec);

  expect(await loadResumePosition(database, track)).toBe(expectedSec);
});

test.each([
  ['morning', 0],
  [null, 600],
])('a day later, a track of section %s starts at %i s', async (prayerSectionId, expectedSec) => {
  const database = await createTestDatabase();
  const track = { ...LONG_TRACK, prayerSectionId };
  jest.useFakeTimers({ now: new Date('2027-02-01T07:00:00') });
  await saveResumePosition(database, track, 600);

  jest.setSystemTime(new Date('2027-02-02T07:00:00'));

  expect(await loadResumePosition(database, track)).toBe(expectedSec);
});

test('starts at 0 when the database cannot be read', async () => {
  expectLoggedErrors('Loading the position');
  const database = { getFirstAsync: () => Promise.reject(new Error('disk I/O error')) };

  expect(await loadResumePosition(database, LONG_TRACK)).toBe(0);
});
