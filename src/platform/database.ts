import { openDatabaseAsync } from 'expo-sqlite';

import { createDatabase } from '@/lib/database/createDatabase';
import { MIGRATIONS } from '@/lib/database/migrations';
import type { Database } from '@/lib/services/database';

/** main.db is in expo-sqlite's default directory, which the system backs up. */
export function createMainDatabase(): Database {
  return createDatabase(() => openDatabaseAsync('main.db'), MIGRATIONS);
}
