import { createTaskQueue } from '@/lib/createTaskQueue';
import type { Database, SqlConnection } from '@/lib/services/database';

async function runTransaction<Result>(
  connection: SqlConnection,
  task: (transaction: SqlConnection) => Promise<Result>,
): Promise<Result> {
  await connection.execAsync('BEGIN');
  try {
    const result = await task(connection);
    await connection.execAsync('COMMIT');
    return result;
  } catch (error) {
    // On a full disk SQLite has already rolled back, and ROLLBACK's error would hide the cause.
    await Promise.allSettled([connection.execAsync('ROLLBACK')]);
    throw error;
  }
}

/** Runs each migration after `PRAGMA user_version` in its own transaction. */
export async function applyMigrations(
  connection: SqlConnection,
  migrations: readonly string[],
): Promise<void> {
  const row = await connection.getFirstAsync<{ user_version: number }>('PRAGMA user_version', []);
  let version = row?.user_version ?? 0;
  for (const migration of migrations.slice(version)) {
    version += 1;
    const script = `${migration}; PRAGMA user_version = ${version}`;
    await runTransaction(connection, () => connection.execAsync(script));
  }
}

/**
 * Opens and migrates the database on first use. All queries share one connection, so they run
 * through a queue: otherwise a query could join, and be rolled back with, another's transaction.
 */
export function createDatabase(
  openConnection: () => Promise<SqlConnection>,
  migrations: readonly string[],
): Database {
  const enqueueTask = createTaskQueue();
  let migratedConnection: SqlConnection | undefined;

  async function openMigratedConnection(): Promise<SqlConnection> {
    const connection = await openConnection();
    await applyMigrations(connection, migrations);
    return connection;
  }

  function enqueueQuery<Result>(
    query: (connection: SqlConnection) => Promise<Result>,
  ): Promise<Result> {
    return enqueueTask(async () => {
      migratedConnection ??= await openMigratedConnection();
      return query(migratedConnection);
    });
  }

  return {
    runAsync: (sql, parameters) =>
      enqueueQuery((connection) => connection.runAsync(sql, parameters)),
    getAllAsync: (sql, parameters) =>
      enqueueQuery((connection) => connection.getAllAsync(sql, parameters)),
    getFirstAsync: (sql, parameters) =>
      enqueueQuery((connection) => connection.getFirstAsync(sql, parameters)),
    runInTransaction: (task) => enqueueQuery((connection) => runTransaction(connection, task)),
  };
}
