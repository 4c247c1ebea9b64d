/** The changes that the server has not acknowledged yet, in the order they were made. */

import type { Profile, Workout, WorkoutChanges } from '../../domain/models';
import type { Sql } from './database';
import { getChunkCount } from './pointChunks';

/** The profile's `recordId`. Workouts and routes use their UUID. */
export const PROFILE_RECORD_ID = 'profile';

/** A create or a points upload carries no data: the push reads the record as it is then. */
export type Operation = { recordId: string } & (
  | { kind: 'workout'; action: 'create' | 'delete' }
  | { kind: 'workout'; action: 'uploadPoints'; chunkIndex: number }
  | { kind: 'workout'; action: 'update'; changes: WorkoutChanges }
  | { kind: 'route'; action: 'create' | 'delete' }
  | { kind: 'route'; action: 'update'; changes: { name: string } }
  | { kind: 'profile'; action: 'create' }
  | { kind: 'profile'; action: 'update'; changes: Partial<Profile> }
);

export type RecordKind = Operation['kind'];
export type QueuedOperation = Operation & { sequence: number };

export interface OutboxCounts {
  pendingCount: number;
  failedCount: number;
}

interface OutboxRow {
  sequence: number;
  operation_json: string;
}

/** An SQL expression for the `SyncStatus` of the record whose id is in `idColumn`. */
export function getSyncStatusExpression(idColumn: string): string {
  return `(
    SELECT CASE WHEN count(*) = 0 THEN 'synced'
                WHEN count(failure_code) > 0 THEN 'failed'
                ELSE 'pending' END
    FROM outbox WHERE record_id = ${idColumn}
  )`;
}

export async function enqueueOperation(sql: Sql, operation: Operation): Promise<void> {
  if (operation.action === 'delete') await removeRecordOperations(sql, [operation.recordId]);
  const entry =
    operation.action === 'update' ? await absorbQueuedUpdate(sql, operation) : operation;
  await sql.run('INSERT INTO outbox (record_id, operation_json) VALUES (?, ?)', [
    entry.recordId,
    JSON.stringify(entry),
  ]);
}

export async function enqueueWorkoutUpload(
  sql: Sql,
  { id: recordId, pointCount }: Pick<Workout, 'id' | 'pointCount'>,
): Promise<void> {
  await enqueueOperation(sql, { kind: 'workout', action: 'create', recordId });
  for (let chunkIndex = 0; chunkIndex < getChunkCount(pointCount); chunkIndex++) {
    await enqueueOperation(sql, { kind: 'workout', action: 'uploadPoints', recordId, chunkIndex });
  }
}

/**
 * Replaces the record's queued update with one that holds both sets of changes, and clears the
 * record's failure, so that an edit can correct a value that the server refused.
 */
async function absorbQueuedUpdate<Update extends Extract<Operation, { action: 'update' }>>(
  sql: Sql,
  update: Update,
): Promise<Update> {
  await clearFailures(sql, update.recordId);
  const operations = await listRecordOperations(sql, [update.recordId]);
  const queuedUpdate = operations.find((operation) => operation.action === 'update');
  if (!queuedUpdate) return update;
  await removeOperation(sql, queuedUpdate.sequence);
  return { ...update, changes: { ...queuedUpdate.changes, ...update.changes } };
}

export async function getNextOperation(sql: Sql): Promise<QueuedOperation | null> {
  const row = await sql.getFirst<OutboxRow>(
    'SELECT * FROM outbox WHERE failure_code IS NULL ORDER BY sequence LIMIT 1',
  );
  return row && parseRow(row);
}

export async function listOperations(sql: Sql): Promise<QueuedOperation[]> {
  const rows = await sql.getAll<OutboxRow>('SELECT * FROM outbox ORDER BY sequence');
  return rows.map(parseRow);
}

export async function listRecordOperations(
  sql: Sql,
  recordIds: string[],
): Promise<QueuedOperation[]> {
  const rows = await sql.getAll<OutboxRow>(
    'SELECT * FROM outbox WHERE record_id IN (SELECT value FROM json_each(?)) ORDER BY sequence',
    [JSON.stringify(recordIds)],
  );
  return rows.map(parseRow);
}

export async function removeOperation(sql: Sql, sequence: number): Promise<void> {
  await sql.run('DELETE FROM outbox WHERE sequence = ?', [sequence]);
}

export async function removeRecordOperations(sql: Sql, recordIds: string[]): Promise<void> {
  await sql.run('DELETE FROM outbox WHERE record_id IN (SELECT value FROM json_each(?))', [
    JSON.stringify(recordIds),
  ]);
}

/**
 * Holds back every operation of the record, because the later ones depend on the refused one.
 * Does nothing when an edit or a deletion replaced that operation while it was in flight.
 */
export async function markFailed(sql: Sql, sequence: number, failureCode: string): Promise<void> {
  await sql.run(
    `UPDATE outbox SET failure_code = ?
     WHERE record_id = (SELECT record_id FROM outbox WHERE sequence = ?)`,
    [failureCode, sequence],
  );
}

/** Without `recordId`, clears the failures of all records. */
export async function clearFailures(sql: Sql, recordId?: string): Promise<void> {
  if (recordId === undefined) await sql.run('UPDATE outbox SET failure_code = NULL');
  else await sql.run('UPDATE outbox SET failure_code = NULL WHERE record_id = ?', [recordId]);
}

/** Counts records, not operations. */
export async function getOutboxCounts(sql: Sql): Promise<OutboxCounts> {
  const counts = await sql.getFirst<OutboxCounts>(
    `SELECT count(DISTINCT record_id) FILTER (WHERE failure_code IS NULL) AS pendingCount,
            count(DISTINCT record_id) FILTER (WHERE failure_code IS NOT NULL) AS failedCount
     FROM outbox`,
  );
  return counts ?? { pendingCount: 0, failedCount: 0 };
}

function parseRow(row: OutboxRow): QueuedOperation {
  return { ...(JSON.parse(row.operation_json) as Operation), sequence: row.sequence };
}
