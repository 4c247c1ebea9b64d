/** SQLite in memory for tests and benchmarks, with a full disk and an app kill on demand. */

import initSqlJs, { type Database } from 'sql.js';

import { createEmitter } from '../../services/createEmitter';
import type { DatabaseService, SqlConnection, SqlValue } from '../../services/device/database';

export type DatabaseSnapshot = ReadonlyMap<string, Uint8Array>;

export interface SqlJsDatabase extends DatabaseService {
  /** While true, every statement that changes a row and every commit fails. */
  setWriteFailure(isFailing: boolean): void;
  /** The files as a relaunch would find them. Call it between transactions or in `onCommit`. */
  takeSnapshot(): DatabaseSnapshot;
  /** Calls `listener` synchronously after each commit. Returns the function that unsubscribes. */
  onCommit(listener: () => void): () => void;
  listFileNames(): string[];
}

export function createSqlJsDatabase(snapshot: DatabaseSnapshot = new Map()): SqlJsDatabase {
  const closedFiles = new Map(snapshot);
  const openFiles = new Map<string, Database>();
  const commitEmitter = createEmitter();
  let isFailing = false;

  function assertWritable() {
    if (isFailing) throw new Error('database or disk is full');
  }

  function createConnection(fileName: string, file: Database): SqlConnection {
    function getRows<Row>(sql: string, params: SqlValue[]): Row[] {
      const statement = file.prepare(sql);
      try {
        statement.bind(params);
        const rows: Row[] = [];
        while (statement.step()) rows.push(statement.getAsObject() as Row);
        return rows;
      } finally {
        statement.free();
      }
    }

    return {
      async execAsync(sql) {
        if (sql === 'COMMIT') assertWritable();
        file.exec(sql);
        if (sql === 'COMMIT') commitEmitter.emit();
      },
      async runAsync(sql, params) {
        assertWritable();
        file.run(sql, params);
        const [row] = getRows<{ id: number }>('SELECT last_insert_rowid() AS id', []);
        return { changes: file.getRowsModified(), lastInsertRowId: row?.id ?? 0 };
      },
      getAllAsync: async (sql, params) => getRows(sql, params),
      async closeAsync() {
        closedFiles.set(fileName, file.export());
        openFiles.delete(fileName);
        file.close();
      },
    };
  }

  return {
    async openDatabase(fileName) {
      const sqlJs = await initSqlJs();
      const file =
        openFiles.get(fileName) ?? new sqlJs.Database(closedFiles.get(fileName)?.slice());
      openFiles.set(fileName, file);
      closedFiles.delete(fileName);
      return createConnection(fileName, file);
    },
    async deleteDatabase(fileName) {
      if (openFiles.has(fileName)) throw new Error(`cannot delete open database ${fileName}`);
      if (!closedFiles.delete(fileName)) throw new Error(`database ${fileName} does not exist`);
    },
    setWriteFailure(value) {
      isFailing = value;
    },
    takeSnapshot() {
      const files = new Map(closedFiles);
      for (const [fileName, file] of openFiles) {
        files.set(fileName, file.export());
        // `export` reopens the connection, which resets its pragmas.
        file.exec('PRAGMA foreign_keys = ON');
      }
      return files;
    },
    onCommit: commitEmitter.subscribe,
    listFileNames: () => [...closedFiles.keys(), ...openFiles.keys()],
  };
}
