/** Gets an account's database ready at sign-in, before the phone commits to that account. */

import type { Profile } from '../../domain/models';
import { openUserDatabase, type Database } from '../database/database';
import { listOperations } from '../database/outbox';
import { listPoints } from '../database/pointChunks';
import { getPullCursor, savePullCursor } from '../database/pullCursors';
import { getRoute } from '../database/routes';
import { createStore } from '../database/store';
import { getWorkout } from '../database/workouts';
import type { DeviceServices } from '../device';
import { applyProfile } from '../sync/applyChanges';
import { deleteAccountData } from './accountCleanup';
import { getKnownUserId, type Identity } from './identity';

export interface SignInResult {
  /**
   * Null unless this address had an account on this phone that was deleted elsewhere. Then it is
   * the number of workouts and routes that had never reached the server and were kept.
   */
  keptRecordCount: number | null;
}

export async function prepareDatabase(
  device: DeviceServices,
  { userId, email }: Identity,
  profile: Profile | null,
): Promise<SignInResult> {
  const previousUserId = await getKnownUserId(email);
  return withDatabase(device, userId, async (database) => {
    await database.write(async (sql) => {
      await applyProfile(sql, profile);
      if (profile) return;
      // An account without a profile is new, so it has nothing to restore.
      for (const kind of ['workout', 'route'] as const) {
        const { cursor } = await getPullCursor(sql, kind);
        await savePullCursor(sql, kind, { cursor, hasReachedEnd: true });
      }
    });
    if (previousUserId === null || previousUserId === userId) return { keptRecordCount: null };

    const keptRecordCount = await withDatabase(device, previousUserId, (previousDatabase) =>
      copyUnsentRecords(previousDatabase, database),
    );
    await deleteAccountData(device, { userId: previousUserId, email });
    return { keptRecordCount };
  });
}

async function withDatabase<Result>(
  device: DeviceServices,
  userId: string,
  task: (database: Database) => Promise<Result>,
): Promise<Result> {
  const database = await openUserDatabase(device.database, userId);
  try {
    return await task(database);
  } finally {
    await database.close();
  }
}

async function copyUnsentRecords(source: Database, target: Database): Promise<number> {
  const store = createStore(target);
  const operations = await source.read(listOperations);
  let copiedCount = 0;
  for (const { kind, action, recordId } of operations) {
    if (action !== 'create' || kind === 'profile') continue;
    const route = await source.read((sql) => getRoute(sql, recordId));
    const workout = await source.read((sql) => getWorkout(sql, recordId));
    if (route) await store.createRoute(route);
    if (workout)
      await store.createWorkout(workout, await source.read((sql) => listPoints(sql, recordId)));
    copiedCount += 1;
  }
  return copiedCount;
}
