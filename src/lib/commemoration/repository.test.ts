import fc from 'fast-check';

import { buildNameDetails } from '@test/builders/commemoration';
import { createTestDatabase } from '@test/fakes/database';

import { addNames, deleteName, listNames, moveName, restoreName, updateName } from './repository';

const NAMES = ['Anna', 'Basil', 'Cyril', 'Daria'];

async function createFilledDatabase() {
  const database = await createTestDatabase();
  await addNames(
    database,
    NAMES.map((name) => buildNameDetails({ name })),
  );
  return database;
}

async function listNameTexts(database, list = 'living') {
  return (await listNames(database))[list].map(({ name }) => name);
}

test('orders names as an array would after any sequence of moves', async () => {
  const indexArbitrary = fc.nat(NAMES.length - 1);

  await fc.assert(
    fc.asyncProperty(fc.array(fc.tuple(indexArbitrary, indexArbitrary)), async (moves) => {
      const database = await createFilledDatabase();
      const expectedNames = [...NAMES];

      for (const [fromIndex, toIndex] of moves) {
        await moveName(database, { list: 'living', fromIndex, toIndex });
        expectedNames.splice(toIndex, 0, ...expectedNames.splice(fromIndex, 1));
      }

      expect(await listNameTexts(database)).toEqual(expectedNames);
    }),
    { seed: 20270111, numRuns: 30 },
  );
});

test('restores a deleted name ahead of one that was added since', async () => {
  const database = await createFilledDatabase();
  const lastEntry = (await listNames(database)).living.at(-1);
  await deleteName(database, lastEntry.id);
  await addNames(database, [buildNameDetails({ name: 'Elias' })]);

  await restoreName(database, lastEntry);

  expect(await listNameTexts(database)).toEqual([...NAMES, 'Elias']);
});

test('keeps the current position when an entry read before a move is updated', async () => {
  const database = await createFilledDatabase();
  const [entry] = (await listNames(database)).living;
  await moveName(database, { list: 'living', fromIndex: 0, toIndex: 1 });

  await updateName(database, entry, buildNameDetails({ name: 'Hannah' }));

  expect(await listNameTexts(database)).toEqual(['Basil', 'Hannah', 'Cyril', 'Daria']);
});

test('appends an entry that changes lists', async () => {
  const database = await createFilledDatabase();
  await addNames(database, [buildNameDetails({ list: 'departed', name: 'Peter' })]);
  const [entry] = (await listNames(database)).living;

  await updateName(database, entry, buildNameDetails({ list: 'departed' }));

  expect(await listNameTexts(database, 'departed')).toEqual(['Peter', 'Anna']);
});
