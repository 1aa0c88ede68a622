import initSqlJs from 'sql.js';

import { createDatabase } from '@/lib/database/createDatabase';
import { MIGRATIONS } from '@/lib/database/migrations';

const sqlJs = initSqlJs();

/** A real SQLite connection in memory, optionally opened from the bytes of a database file. */
export async function openTestConnection(fileBytes?: Uint8Array) {
  const sqlite = new (await sqlJs).Database(fileBytes);

  async function getAllAsync(sql, parameters) {
    const statement = sqlite.prepare(sql, parameters);
    const rows = [];
    while (statement.step()) {
      rows.push(statement.getAsObject());
    }
    statement.free();
    return rows;
  }

  return {
    getAllAsync,
    getFirstAsync: async (sql, parameters) => (await getAllAsync(sql, parameters))[0] ?? null,
    async execAsync(sql) {
      sqlite.exec(sql);
    },
    async runAsync(sql, parameters) {
      sqlite.run(sql, parameters);
      return { changes: sqlite.getRowsModified() };
    },
    exportFileBytes: () => sqlite.export(),
  };
}

export async function createTestDatabase() {
  const connection = await openTestConnection();
  return createDatabase(async () => connection, MIGRATIONS);
}
