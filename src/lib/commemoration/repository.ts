import { randomUUID } from 'expo-crypto';

import { toLocalIsoDate } from '@/lib/calendar/dates';
import type { Database, SqlExecutor } from '@/lib/services/database';

import type { CommemorationName, NameDetails, NameList, NameLists } from './types';

type NameRow = Omit<CommemorationName, 'hasReminders'> & { hasReminders: number };

export async function listNames(database: SqlExecutor): Promise<NameLists> {
  const rows = await database.getAllAsync<NameRow>(
    `SELECT id, list, position, name, rank, rank_date AS rankDate, note, repose_date AS reposeDate,
       has_reminders AS hasReminders, created_at AS createdAt
     FROM commemoration_names ORDER BY list, position`,
    [],
  );
  const lists: NameLists = { living: [], departed: [] };
  for (const row of rows) {
    lists[row.list].push({ ...row, hasReminders: row.hasReminders === 1 });
  }
  return lists;
}

async function getEndPosition(database: SqlExecutor, list: NameList): Promise<number> {
  const row = await database.getFirstAsync<{ position: number }>(
    'SELECT position FROM commemoration_names WHERE list = ? ORDER BY position DESC LIMIT 1',
    [list],
  );
  return row ? row.position + 1 : 0;
}

async function writeEntry(database: SqlExecutor, entry: CommemorationName): Promise<void> {
  await database.runAsync(
    `INSERT OR REPLACE INTO commemoration_names
       (id, list, position, name, rank, rank_date, note, repose_date, has_reminders, created_at)
     VALUES (?, ?, ?, ?, ?, ?, ?, ?, ?, ?)`,
    [
      entry.id,
      entry.list,
      entry.position,
      entry.name,
      entry.rank,
      entry.rankDate,
      entry.note,
      entry.reposeDate,
      Number(entry.hasReminders),
      entry.createdAt,
    ],
  );
}

/** Appends the names to their lists: all of them, or none. */
export function addNames(database: Database, names: NameDetails[]): Promise<void> {
  const now = new Date();
  const dates = { rankDate: toLocalIsoDate(now), createdAt: now.toISOString() };

  return database.runInTransaction(async (transaction) => {
    const endPositions = {
      living: await getEndPosition(transaction, 'living'),
      departed: await getEndPosition(transaction, 'departed'),
    };
    for (const [index, details] of names.entries()) {
      const position = endPositions[details.list] + index;
      await writeEntry(transaction, { ...details, ...dates, id: randomUUID(), position });
    }
  });
}

/** An entry whose list changes goes to the end of the other list. */
export function updateName(
  database: Database,
  entry: CommemorationName,
  details: NameDetails,
): Promise<void> {
  return database.runInTransaction(async (transaction) => {
    await writeEntry(transaction, {
      ...entry,
      ...details,
      rankDate: details.rank === entry.rank ? entry.rankDate : toLocalIsoDate(new Date()),
      position:
        details.list === entry.list
          ? await getPosition(transaction, entry.id)
          : await getEndPosition(transaction, details.list),
    });
  });
}

async function getPosition(database: SqlExecutor, id: string): Promise<number> {
  const row = await database.getFirstAsync<{ position: number }>(
    'SELECT position FROM commemoration_names WHERE id = ?',
    [id],
  );
  if (!row) {
    throw new Error(`commemoration_names has no row with id ${id}.`);
  }
  return row.position;
}

export async function deleteName(database: SqlExecutor, id: string): Promise<void> {
  await database.runAsync('DELETE FROM commemoration_names WHERE id = ?', [id]);
}

/** Writes `entry` at its position, ahead of any entry that has that position. */
async function writeEntryInOrder(database: SqlExecutor, entry: CommemorationName): Promise<void> {
  await database.runAsync(
    'UPDATE commemoration_names SET position = position + 1 WHERE list = ? AND position >= ?',
    [entry.list, entry.position],
  );
  await writeEntry(database, entry);
}

/** Undoes `deleteName`. */
export function restoreName(database: Database, entry: CommemorationName): Promise<void> {
  return database.runInTransaction((transaction) => writeEntryInOrder(transaction, entry));
}

export interface NameMove {
  list: NameList;
  fromIndex: number;
  toIndex: number;
}

/** Does nothing when either index is outside the list. */
export function moveName(database: Database, move: NameMove): Promise<void> {
  const { list, fromIndex, toIndex } = move;

  return database.runInTransaction(async (transaction) => {
    const entries = (await listNames(transaction))[list];
    const entry = entries[fromIndex];
    const target = entries[toIndex];
    if (entry && target) {
      const position = toIndex > fromIndex ? target.position + 1 : target.position;
      await writeEntryInOrder(transaction, { ...entry, position });
    }
  });
}
