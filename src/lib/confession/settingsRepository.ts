import type { IsoDate } from '@/lib/calendar/dates';
import type { Database } from '@/lib/services/database';

export interface ConfessionSettings {
  isLockEnabled: boolean;
  lastConfessionDate: IsoDate | null;
}

export async function loadConfessionSettings(database: Database): Promise<ConfessionSettings> {
  const row = await database.getFirstAsync<{ lockFlag: number; date: IsoDate | null }>(
    'SELECT is_lock_enabled AS lockFlag, last_confession_date AS date FROM confession_settings',
    [],
  );
  return { isLockEnabled: row?.lockFlag !== 0, lastConfessionDate: row?.date ?? null };
}

export async function saveLockEnabled(database: Database, isEnabled: boolean): Promise<void> {
  await database.runAsync('UPDATE confession_settings SET is_lock_enabled = ?', [
    Number(isEnabled),
  ]);
}

export async function saveLastConfessionDate(
  database: Database,
  date: IsoDate | null,
): Promise<void> {
  await database.runAsync('UPDATE confession_settings SET last_confession_date = ?', [date]);
}
