import type { MonasteryFeast } from '@/lib/feed/types';
import type { Database } from '@/lib/services/database';

/** The user's "Remind me" switches, by feast id. */
export type FeastChoices = ReadonlyMap<string, boolean>;

/** The feed's `remind` applies until the user makes a choice. */
export function isFeastChosen(feast: MonasteryFeast, choices: FeastChoices): boolean {
  return choices.get(feast.id) ?? feast.remind;
}

export async function loadFeastChoices(database: Database): Promise<FeastChoices> {
  const rows = await database.getAllAsync<{ feastId: string; isOn: number }>(
    'SELECT feast_id AS feastId, is_on AS isOn FROM feast_reminder_choices',
    [],
  );
  return new Map(rows.map(({ feastId, isOn }) => [feastId, isOn === 1]));
}

export async function saveFeastChoice(
  database: Database,
  feastId: string,
  isOn: boolean,
): Promise<void> {
  await database.runAsync(
    'INSERT OR REPLACE INTO feast_reminder_choices (feast_id, is_on) VALUES (?, ?)',
    [feastId, Number(isOn)],
  );
}
