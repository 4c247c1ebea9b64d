/** Queries on `health_copies`; migrations/healthTables.ts describes the table. */
import type { Sql } from './database';

export async function insertHealthCopy(sql: Sql, workoutId: string): Promise<void> {
  await sql.run('INSERT INTO health_copies (workout_id) VALUES (?) ON CONFLICT DO NOTHING', [
    workoutId,
  ]);
}

export async function listUnsyncedCopyIds(sql: Sql): Promise<string[]> {
  const rows = await sql.getAll<{ id: string }>(
    'SELECT workout_id AS id FROM health_copies WHERE health_synced = 0',
  );
  return rows.map(({ id }) => id);
}

export async function incrementCopyVersion(sql: Sql, workoutId: string): Promise<number> {
  const row = await sql.getFirst<{ version: number }>(
    'UPDATE health_copies SET version = version + 1 WHERE workout_id = ? RETURNING version',
    [workoutId],
  );
  if (!row) throw new Error(`health_copies has no row for workout_id ${workoutId}`);
  return row.version;
}

/** Does nothing when the workout has changed since `version` was taken. */
export async function markCopySynced(sql: Sql, workoutId: string, version: number): Promise<void> {
  await sql.run('UPDATE health_copies SET health_synced = 1 WHERE workout_id = ? AND version = ?', [
    workoutId,
    version,
  ]);
}

export async function deleteHealthCopy(sql: Sql, workoutId: string): Promise<void> {
  await sql.run('DELETE FROM health_copies WHERE workout_id = ?', [workoutId]);
}

export async function listOpenHeartRateIds(sql: Sql): Promise<string[]> {
  const rows = await sql.getAll<{ id: string }>(
    'SELECT workout_id AS id FROM health_copies WHERE heart_rate_final = 0',
  );
  return rows.map(({ id }) => id);
}

export async function markHeartRateFinal(sql: Sql, workoutId: string): Promise<void> {
  await sql.run('UPDATE health_copies SET heart_rate_final = 1 WHERE workout_id = ?', [workoutId]);
}
