/** Queues the records that the server lost when it was restored from a backup. */

import type { Sql } from '../database/database';
import { enqueueOperation, enqueueWorkoutUpload, removeRecordOperations } from '../database/outbox';
import { listRoutes } from '../database/routes';
import { listAllWorkouts } from '../database/workouts';
import { fetchRoutePage, fetchWorkoutPage, type Page } from './pages';
import type { SyncContext } from './syncContext';

/**
 * The restore procedure in docs/server.md raises every revision by more than this. A gap from
 * ordinary writes would only cost one comparison of ids.
 */
const MIN_RESTORE_REVISION_GAP = 1_000_000;

export function spansServerRestore(cursor: number, nextCursor: number): boolean {
  return nextCursor - cursor >= MIN_RESTORE_REVISION_GAP;
}

export async function enqueueLostRecords({ api, database, store }: SyncContext): Promise<void> {
  const serverIds = new Set([
    ...(await listServerIds((cursor) => fetchRoutePage(api, cursor))),
    ...(await listServerIds((cursor) => fetchWorkoutPage(api, cursor))),
  ]);
  await database.write((sql) => enqueueMissingRecords(sql, serverIds));
  store.emit({ kind: 'route', source: 'local' });
  store.emit({ kind: 'workout', source: 'local' });
}

/** Deleted ids included. */
async function listServerIds(fetchPage: (cursor: number) => Promise<Page<{ id: string }>>) {
  const ids: string[] = [];
  for (let cursor = 0; ;) {
    const { items, deletedIds, nextCursor, hasMore } = await fetchPage(cursor);
    ids.push(...items.map(({ id }) => id), ...deletedIds);
    if (!hasMore) return ids;
    cursor = nextCursor;
  }
}

async function enqueueMissingRecords(sql: Sql, serverIds: Set<string>): Promise<void> {
  const isMissing = ({ id }: { id: string }) => !serverIds.has(id);
  const routes = (await listRoutes(sql)).filter(isMissing);
  const workouts = (await listAllWorkouts(sql)).filter(isMissing);
  // A create sends the whole record, so it replaces any edit that has failed with 404.
  await removeRecordOperations(
    sql,
    [...routes, ...workouts].map(({ id }) => id),
  );
  // Routes go first, because the server stores an unknown `routeId` as null.
  for (const { id } of routes) {
    await enqueueOperation(sql, { kind: 'route', action: 'create', recordId: id });
  }
  for (const workout of workouts) await enqueueWorkoutUpload(sql, workout);
}
