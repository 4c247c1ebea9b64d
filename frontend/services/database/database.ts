/** One SQLite file per user, behind one connection and one queue. */

import { createTaskQueue } from '../createTaskQueue';
import type { DatabaseService, SqlConnection, SqlValue } from '../device/database';
import { MIGRATIONS } from './migrations';

export interface Sql {
  run(sql: string, params?: SqlValue[]): Promise<{ changes: number; lastInsertRowId: number }>;
  getAll<Row>(sql: string, params?: SqlValue[]): Promise<Row[]>;
  getFirst<Row>(sql: string, params?: SqlValue[]): Promise<Row | null>;
}

/** A task holds the queue until it settles, so calling `read` or `write` inside one deadlocks. */
export interface Database {
  read<Result>(task: (sql: Sql) => Promise<Result>): Promise<Result>;
  /** Runs `task` in one transaction, which rolls back when `task` rejects. */
  write<Result>(task: (sql: Sql) => Promise<Result>): Promise<Result>;
  /** Waits for queued tasks. Later tasks reject. */
  close(): Promise<void>;
}

export async function openUserDatabase(
  service: DatabaseService,
  userId: string,
): Promise<Database> {
  const connection = await service.openDatabase(getFileName(userId));
  try {
    await connection.execAsync('PRAGMA journal_mode = WAL; PRAGMA foreign_keys = ON');
    await applyMigrations(connection);
  } catch (error) {
    await connection.closeAsync();
    throw error;
  }
  return createDatabase(connection);
}

export function deleteUserDatabase(service: DatabaseService, userId: string): Promise<void> {
  return service.deleteDatabase(getFileName(userId));
}

function getFileName(userId: string): string {
  return `hopmile-${userId}.db`;
}

function createDatabase(connection: SqlConnection): Database {
  const enqueue = createTaskQueue();
  const sql: Sql = {
    run: (text, params = []) => connection.runAsync(text, params),
    getAll: (text, params = []) => connection.getAllAsync(text, params),
    getFirst: async <Row>(text: string, params: SqlValue[] = []) =>
      (await connection.getAllAsync<Row>(text, params))[0] ?? null,
  };
  let isClosed = false;

  function enqueueWhileOpen<Result>(task: () => Promise<Result>): Promise<Result> {
    return isClosed ? Promise.reject(new Error('database is closed')) : enqueue(task);
  }

  return {
    read: (task) => enqueueWhileOpen(() => task(sql)),
    write: (task) => enqueueWhileOpen(() => runInTransaction(connection, () => task(sql))),
    close() {
      isClosed = true;
      return enqueue(() => connection.closeAsync());
    },
  };
}

async function applyMigrations(connection: SqlConnection): Promise<void> {
  const [row] = await connection.getAllAsync<{ user_version: number }>('PRAGMA user_version', []);
  const appliedCount = row?.user_version ?? 0;
  if (appliedCount >= MIGRATIONS.length) return;
  await runInTransaction(connection, async () => {
    for (const migration of MIGRATIONS.slice(appliedCount)) await connection.execAsync(migration);
    await connection.execAsync(`PRAGMA user_version = ${MIGRATIONS.length}`);
  });
}

async function runInTransaction<Result>(
  connection: SqlConnection,
  task: () => Promise<Result>,
): Promise<Result> {
  await connection.execAsync('BEGIN');
  try {
    const result = await task();
    await connection.execAsync('COMMIT');
    return result;
  } catch (error) {
    // SQLite may have rolled back by itself, as on a full disk. ROLLBACK then fails, and its
    // error must not replace the cause.
    await Promise.allSettled([connection.execAsync('ROLLBACK')]);
    throw error;
  }
}
