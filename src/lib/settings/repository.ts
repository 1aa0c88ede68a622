import type { Database } from '@/lib/services/database';

import { DEFAULT_SETTINGS, type Settings } from './settings';

export async function loadSettings(database: Database): Promise<Settings> {
  const rows = await database.getAllAsync<{ name: string; jsonValue: string }>(
    'SELECT name, json_value AS jsonValue FROM settings',
    [],
  );
  const storedSettings = Object.fromEntries(
    rows.map((row) => [row.name, JSON.parse(row.jsonValue)]),
  );
  return { ...DEFAULT_SETTINGS, ...storedSettings };
}

export function saveSettings(database: Database, changes: Partial<Settings>): Promise<void> {
  return database.runInTransaction(async (transaction) => {
    for (const [name, value] of Object.entries(changes)) {
      await transaction.runAsync(
        'INSERT OR REPLACE INTO settings (name, json_value) VALUES (?, ?)',
        [name, JSON.stringify(value)],
      );
    }
  });
}
