import { readFileSync } from 'node:fs';

import { listNames } from '@/lib/commemoration/repository';
import { loadConfessionSettings } from '@/lib/confession/settingsRepository';
import { createDatabase } from '@/lib/database/createDatabase';
import { MIGRATIONS } from '@/lib/database/migrations';
import { restoreDownloads } from '@/lib/listen/downloadRepository';
import { loadResumePosition } from '@/lib/listen/resumePositions';
import { listBookmarks } from '@/lib/prayers/bookmarks';
import { listPositions } from '@/lib/prayers/positions';
import { buildSection } from '@/lib/prayers/sections';
import { listRecords } from '@/lib/puzzle/records';
import { loadFeastChoices } from '@/lib/reminders/feastChoices';
import { listRequests } from '@/lib/requests/repository';
import { loadSettings } from '@/lib/settings/repository';

import { createFakeConfessionStore } from './fakes/confessionStore';
import { createTestDatabase, openTestConnection } from './fakes/database';
import { createFakeServices } from './fakes/services';

async function openFixture(fileName) {
  const connection = await openTestConnection();
  await connection.execAsync(readFileSync(`test/fixtures/${fileName}`, 'utf8'));
  return connection;
}

function listColumns(database) {
  return database.getAllAsync(
    `SELECT tables.name AS tableName, columns.*
     FROM sqlite_master AS tables, pragma_table_info(tables.name) AS columns ORDER BY 1, 2`,
    [],
  );
}

describe('main.db of version 1', () => {
  let database;

  beforeEach(async () => {
    const connection = await openFixture('main-v1.sql');
    database = createDatabase(async () => connection, MIGRATIONS);
  });

  test('migrates to the schema of a fresh install', async () => {
    expect(await listColumns(database)).toEqual(await listColumns(await createTestDatabase()));
  });

  test('keeps the settings', async () => {
    expect(await loadSettings(database)).toMatchObject({
      fontScale: 1.5,
      theme: 'night',
      morningAlert: true,
      morningTime: '06:30',
      eveningAlert: true,
      eveningTime: '22:15',
      feastAlerts: true,
      feastEveAlerts: true,
    });
  });

  test('keeps the commemoration list in order', async () => {
    expect(await listNames(database)).toMatchObject({
      living: [
        { name: 'Anna', rank: 'infant' },
        { name: 'Anna', note: 'Mother' },
      ],
      departed: [{ name: 'Иоанн', rank: 'priest', reposeDate: '2026-12-29', hasReminders: true }],
    });
  });

  test('keeps sent, queued and draft requests', async () => {
    expect(await listRequests(database)).toMatchObject([
      { status: 'draft', names: ['Peter'], pendingText: 'Ol' },
      { id: 'request-2', status: 'queued', kind: 'repose', names: ['John'], attemptCount: 1 },
      {
        status: 'sent',
        names: ['Anna', 'infant Мария'],
        serviceType: 'Forty days',
        note: 'Before surgery',
      },
    ]);
  });

  test('keeps a bookmark that names an existing prayer', async () => {
    const [{ sectionId, prayerId }] = await listBookmarks(database);

    expect(buildSection(sectionId, '2027-02-01').prayers.map(({ id }) => id)).toContain(prayerId);
  });

  test('keeps a reading position that names an existing paragraph', async () => {
    const [{ sectionId, paragraphId }] = await listPositions(database);

    expect(buildSection(sectionId, '2027-02-01').paragraphs.map(({ id }) => id)).toContain(
      paragraphId,
    );
  });

  test('keeps the feast reminder choices', async () => {
    expect([...(await loadFeastChoices(database))]).toEqual([['3', false]]);
  });

  test('keeps the confession settings', async () => {
    expect(await loadConfessionSettings(database)).toEqual({
      isLockEnabled: false,
      lastConfessionDate: '2027-01-06',
    });
  });

  test('keeps a downloaded track', async () => {
    const { fileStore } = await createFakeServices();
    fileStore.files.set('tracks/7-_media_hymn.mp3', { sizeBytes: 5000 });

    expect(await restoreDownloads(database, fileStore)).toMatchObject([
      { status: 'saved', track: { title: 'Hymn' } },
    ]);
  });

  test('keeps a playback position', async () => {
    const track = { id: '7', url: '/media/hymn.mp3', durationSec: 1800, prayerSectionId: null };

    expect(await loadResumePosition(database, track)).toBe(600.5);
  });

  test('keeps the puzzle records', async () => {
    expect(await listRecords(database)).toEqual([
      { photoId: 'drawing-whole-view', grid: 3, bestTimeSec: 48, bestMoves: 11 },
    ]);
  });
});

test('confession.db of version 1 keeps its notes', async () => {
  const store = await createFakeConfessionStore();
  store.file.bytes = (await openFixture('confession-v1.sql')).exportFileBytes();

  expect(await store.listNotes()).toMatchObject([
    { prompt: 'Have I neglected my prayers?', text: 'I hurried.' },
  ]);
});
