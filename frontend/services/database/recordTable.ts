/** The statements that the workouts and routes tables share. */

import type { SqlValue } from '../device/database';
import type { Sql } from './database';
import { getSyncStatusExpression } from './outbox';

/** The lowest default of SQLITE_MAX_VARIABLE_NUMBER since SQLite 3.32. */
const MAX_PARAMETER_COUNT = 32_766;

export interface RecordTable<Field extends string> {
  name: string;
  /** The column of each field. */
  columns: Record<Field, string>;
}

/** A SELECT whose rows have the record's field names and a `syncStatus`. */
export function buildSelect<Field extends string>({ name, columns }: RecordTable<Field>): string {
  const aliases = Object.entries(columns).map(([field, column]) => `${column} AS ${field}`);
  const syncStatus = getSyncStatusExpression(`${name}.id`);
  return `SELECT ${aliases.join(', ')}, ${syncStatus} AS syncStatus FROM ${name}`;
}

/** Updates existing rows in place, so that rows which reference them survive. */
export async function upsertRows<Field extends string>(
  sql: Sql,
  table: RecordTable<Field>,
  rows: Record<Field, SqlValue>[],
): Promise<void> {
  const fields = Object.keys(table.columns) as Field[];
  const columns = fields.map((field) => table.columns[field]);
  const placeholders = `(${fields.map(() => '?').join(', ')})`;
  const assignments = columns
    .filter((column) => column !== 'id')
    .map((column) => `${column} = excluded.${column}`);
  const batchSize = Math.floor(MAX_PARAMETER_COUNT / fields.length);

  for (let start = 0; start < rows.length; start += batchSize) {
    const batch = rows.slice(start, start + batchSize);
    await sql.run(
      `INSERT INTO ${table.name} (${columns.join(', ')})
       VALUES ${batch.map(() => placeholders).join(', ')}
       ON CONFLICT (id) DO UPDATE SET ${assignments.join(', ')}`,
      batch.flatMap((row) => fields.map((field) => row[field])),
    );
  }
}

export async function deleteRows<Field extends string>(
  sql: Sql,
  table: RecordTable<Field>,
  ids: string[],
): Promise<void> {
  await sql.run(`DELETE FROM ${table.name} WHERE id IN (SELECT value FROM json_each(?))`, [
    JSON.stringify(ids),
  ]);
}
