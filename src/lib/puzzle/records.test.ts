import { createTestDatabase } from '@test/fakes/database';

import { listRecords, saveRecordIfBest } from './records';

const RECORD = { photoId: 'porch', grid: 3, bestTimeSec: 60, bestMoves: 12 };

async function createDatabaseWithRecord() {
  const database = await createTestDatabase();
  await saveRecordIfBest(database, RECORD);
  return database;
}

test.each([
  ['a faster game with more moves', { bestTimeSec: 59, bestMoves: 20 }],
  ['an equally fast game with fewer moves', { bestMoves: 11 }],
])('replaces the record with %s', async (_description, changes) => {
  const database = await createDatabaseWithRecord();

  const isStored = await saveRecordIfBest(database, { ...RECORD, ...changes });

  expect(isStored).toBe(true);
  expect(await listRecords(database)).toEqual([{ ...RECORD, ...changes }]);
});

test.each([
  ['a slower game with fewer moves', { bestTimeSec: 61, bestMoves: 9 }],
  ['an equal game', {}],
])('keeps the record after %s', async (_description, changes) => {
  const database = await createDatabaseWithRecord();

  const isStored = await saveRecordIfBest(database, { ...RECORD, ...changes });

  expect(isStored).toBe(false);
  expect(await listRecords(database)).toEqual([RECORD]);
});

test('keeps a separate record for each photo and grid size', async () => {
  const database = await createDatabaseWithRecord();

  await saveRecordIfBest(database, { ...RECORD, grid: 4, bestTimeSec: 200 });
  await saveRecordIfBest(database, { ...RECORD, photoId: 'domes', bestTimeSec: 200 });

  expect(await listRecords(database)).toHaveLength(3);
});
