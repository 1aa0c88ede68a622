import { openTestConnection } from '@test/fakes/database';

import { createDatabase } from './createDatabase';

const CREATE_ITEMS = 'CREATE TABLE items (name TEXT)';
const INSERT_ITEM = 'INSERT INTO items (name) VALUES (?)';

function listItems(database) {
  return database.getAllAsync('SELECT * FROM items', []);
}

async function createItemsDatabase() {
  const connection = await openTestConnection();
  return { connection, database: createDatabase(async () => connection, [CREATE_ITEMS]) };
}

test('applies only the migrations after the stored version', async () => {
  const { connection, database } = await createItemsDatabase();
  await database.runAsync(INSERT_ITEM, ['a']);

  const upgraded = createDatabase(
    async () => connection,
    [CREATE_ITEMS, 'ALTER TABLE items ADD COLUMN rank TEXT'],
  );

  expect(await listItems(upgraded)).toEqual([{ name: 'a', rank: null }]);
});

test('rolls back the whole of a failed migration', async () => {
  const { connection, database } = await createItemsDatabase();
  await database.runAsync(INSERT_ITEM, ['a']);
  const upgraded = createDatabase(
    async () => connection,
    [CREATE_ITEMS, 'DELETE FROM items; INVALID SQL'],
  );

  await expect(listItems(upgraded)).rejects.toThrow('syntax error');

  expect(await listItems(database)).toEqual([{ name: 'a' }]);
});

test('keeps a concurrent write when a transaction rolls back', async () => {
  const { database } = await createItemsDatabase();

  const failedTransaction = database.runInTransaction(async (transaction) => {
    await transaction.runAsync(INSERT_ITEM, ['rolled back']);
    throw new Error('Task failed');
  });
  await Promise.allSettled([failedTransaction, database.runAsync(INSERT_ITEM, ['kept'])]);

  expect(await listItems(database)).toEqual([{ name: 'kept' }]);
});

test('opens the connection again after a failure', async () => {
  const openConnection = jest
    .fn(() => openTestConnection())
    .mockRejectedValueOnce(new Error('Cannot open'));
  const database = createDatabase(openConnection, [CREATE_ITEMS]);
  await expect(listItems(database)).rejects.toThrow('Cannot open');

  expect(await listItems(database)).toEqual([]);
});
