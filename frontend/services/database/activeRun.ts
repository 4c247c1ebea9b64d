/** Queries on the unsaved run and its raw fixes. */

import type { LocationFix } from '../../domain/models';
import type { ActiveRun } from '../../domain/recording';
import type { Sql } from './database';

export async function getActiveRun(sql: Sql): Promise<ActiveRun | null> {
  const row = await sql.getFirst<{ runJson: string }>('SELECT run_json AS runJson FROM active_run');
  return row && (JSON.parse(row.runJson) as ActiveRun);
}

export async function putActiveRun(sql: Sql, run: ActiveRun): Promise<void> {
  await sql.run('INSERT OR REPLACE INTO active_run (id, run_json) VALUES (1, ?)', [
    JSON.stringify(run),
  ]);
}

export async function deleteActiveRun(sql: Sql): Promise<void> {
  await sql.run('DELETE FROM active_run');
  await sql.run('DELETE FROM run_fixes');
}

/** One statement, so `fixes` must be short. Skips a fix whose timestamp is already stored. */
export async function insertFixes(sql: Sql, fixes: readonly LocationFix[]): Promise<void> {
  await sql.run(
    `INSERT OR IGNORE INTO run_fixes (timestamp_ms, lat, lon, accuracy_m, altitude_m)
     VALUES ${fixes.map(() => '(?, ?, ?, ?, ?)').join(', ')}`,
    fixes.flatMap((fix) => [fix.timestampMs, fix.lat, fix.lon, fix.accuracyM, fix.altitudeM]),
  );
}

export async function countFixes(sql: Sql): Promise<number> {
  const row = await sql.getFirst<{ count: number }>('SELECT count(*) AS count FROM run_fixes');
  return row?.count ?? 0;
}

/** Zero without fixes. */
export async function getLatestFixMs(sql: Sql): Promise<number> {
  const row = await sql.getFirst<{ latestMs: number | null }>(
    'SELECT max(timestamp_ms) AS latestMs FROM run_fixes',
  );
  return row?.latestMs ?? 0;
}

/** Oldest first. */
export function listFixes(sql: Sql, afterMs: number, limit: number): Promise<LocationFix[]> {
  return sql.getAll<LocationFix>(
    `SELECT timestamp_ms AS timestampMs, lat, lon, accuracy_m AS accuracyM, altitude_m AS altitudeM
     FROM run_fixes WHERE timestamp_ms > ? ORDER BY timestamp_ms LIMIT ?`,
    [afterMs, limit],
  );
}
