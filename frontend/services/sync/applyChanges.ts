/** Writes the server's state to the phone without undoing changes that are still queued. */

import type { Profile } from '../../domain/models';
import { getChangedFields, hasFields } from '../database/changedFields';
import type { Sql } from '../database/database';
import {
  listRecordOperations,
  PROFILE_RECORD_ID,
  removeRecordOperations,
} from '../database/outbox';
import { getProfile, saveProfile } from '../database/profile';
import type { PagedKind } from '../database/pullCursors';
import { deleteRoutes } from '../database/routes';
import { deleteWorkouts } from '../database/workouts';

/** Deletion wins over every queued change. */
export async function applyDeletions(sql: Sql, kind: PagedKind, ids: string[]): Promise<void> {
  await (kind === 'workout' ? deleteWorkouts(sql, ids) : deleteRoutes(sql, ids));
  await removeRecordOperations(sql, ids);
}

/** `records` with this phone's queued edits on top, and without those it has deleted. */
export async function reapplyQueuedChanges<Item extends { id: string }>(
  sql: Sql,
  records: Item[],
): Promise<Item[]> {
  const recordsById = new Map(records.map((record) => [record.id, record]));
  for (const operation of await listRecordOperations(sql, [...recordsById.keys()])) {
    const record = recordsById.get(operation.recordId);
    if (!record) continue;
    if (operation.action === 'delete') recordsById.delete(record.id);
    if (operation.action === 'update') {
      recordsById.set(record.id, { ...record, ...operation.changes });
    }
  }
  return [...recordsById.values()];
}

/** Resolves to whether the stored profile changed. */
export async function applyProfile(sql: Sql, serverProfile: Profile | null): Promise<boolean> {
  const operations = await listRecordOperations(sql, [PROFILE_RECORD_ID]);
  if (!serverProfile || operations.some(({ action }) => action === 'create')) return false;

  const queuedUpdate = operations.find((operation) => operation.action === 'update');
  const profile = { ...serverProfile, ...queuedUpdate?.changes };
  const storedProfile = await getProfile(sql);
  if (storedProfile && !hasFields(getChangedFields(storedProfile, profile))) return false;
  await saveProfile(sql, profile);
  return true;
}
