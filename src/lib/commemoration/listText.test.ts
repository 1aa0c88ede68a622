import { createDatabase } from '@/lib/database/createDatabase';
import { MIGRATIONS } from '@/lib/database/migrations';
import { buildEntry, buildNameDetails } from '@test/builders/commemoration';
import { createTestDatabase, openTestConnection } from '@test/fakes/database';

import { formatListText, omitExistingNames, parseListText } from './listText';
import { RANKS } from './ranks';
import { addNames, listNames } from './repository';

const TODAY = '2027-02-01';
const NAME_POOL = ['Anna', 'Иоанн', 'John, the elder', 'Living', 'Maria (Masha)', '2. Paul', 'Zoë'];

/** 100 living and 100 departed, with repeated names, ranks and some dates of repose. */
function buildLongList() {
  return Array.from({ length: 200 }, (_, index) => {
    const list = index < 100 ? 'living' : 'departed';
    const ranks = ['', ...RANKS[list].filter((rank) => rank !== 'newly departed')];
    return buildNameDetails({
      list,
      name: NAME_POOL[index % NAME_POOL.length],
      rank: ranks[index % ranks.length],
      reposeDate: list === 'departed' && index % 3 === 0 ? '2011-01-29' : null,
    });
  });
}

test('carries 200 names to a fresh install with list, order, ranks and repeats intact', async () => {
  const names = buildLongList();
  const oldDatabase = await createTestDatabase();
  const newDatabase = await createTestDatabase();
  await addNames(oldDatabase, names);

  const text = formatListText(await listNames(oldDatabase), TODAY);
  await addNames(newDatabase, parseListText(text, 'departed', TODAY));

  const { living, departed } = await listNames(newDatabase);
  expect([...living, ...departed]).toMatchObject(names);
});

test('keeps 200 names through every migration after the first', async () => {
  const names = buildLongList();
  const connection = await openTestConnection();
  await addNames(
    createDatabase(async () => connection, MIGRATIONS.slice(0, 1)),
    names,
  );

  const migratedDatabase = createDatabase(
    () => openTestConnection(connection.exportFileBytes()),
    MIGRATIONS,
  );

  const { living, departed } = await listNames(migratedDatabase);
  expect([...living, ...departed]).toMatchObject(names);
});

test('writes both lists without the comments', () => {
  const lists = {
    living: [buildEntry({ rank: 'ill', note: 'In hospital' })],
    departed: [buildEntry({ list: 'departed', name: 'John', reposeDate: '2011-01-29' })],
  };

  expect(formatListText(lists, TODAY)).toBe(
    'My commemoration list\n\nLiving\n1. Anna (ill)\n\nDeparted\n1. John † 29 January 2011',
  );
});

test('reads a handwritten list with a heading', () => {
  expect(
    parseListText('Anna, Olga\r\nDEPARTED:\r\nJohn (Priest); Peter', 'living', TODAY),
  ).toMatchObject([
    { list: 'living', name: 'Anna' },
    { list: 'living', name: 'Olga' },
    { list: 'departed', name: 'John', rank: 'priest' },
    { list: 'departed', name: 'Peter' },
  ]);
});

test('omits one imported name for each equal entry of the list', () => {
  const names = [buildNameDetails(), buildNameDetails(), buildNameDetails({ rank: 'nun' })];

  const newNames = omitExistingNames(names, { living: [buildEntry()], departed: [] }, TODAY);

  expect(newNames).toEqual(names.slice(1));
});
