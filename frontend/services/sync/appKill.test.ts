/** Kills the app after each commit of a save and its sync, then launches it again. */

import { createInMemoryApi } from '../../dev/inMemoryApi';
import { createSqlJsDatabase, type DatabaseSnapshot } from '../../dev/standIns/sqlJsDatabase';
import {
  createSignedInPhone,
  listLocalWorkouts,
  relaunchPhone,
  type SignedInPhone,
} from '../../test/testPhone';
import { loadTrack } from './loadTrack';

/**
 * Saves a finished run, and returns the snapshots after each commit. The server hears nothing after
 * `lastOnlineCommitCount` commits.
 */
async function saveRun(phone: SignedInPhone, lastOnlineCommitCount: number) {
  const { account, controls, sqlite, server } = phone;
  await account.recorder.start();
  await controls.location.run({ durationSec: 120 });
  await account.recorder.finish();

  const snapshots: DatabaseSnapshot[] = [sqlite.takeSnapshot()];
  const unsubscribe = sqlite.onCommit(() => snapshots.push(sqlite.takeSnapshot()));
  server.setFault(() => (snapshots.length - 1 > lastOnlineCommitCount ? 'dropRequest' : null));
  await account.recorder.save();
  await Promise.allSettled([account.sync.syncNow()]);
  unsubscribe();
  await phone.session.close();
  server.setFault(null);
  return snapshots;
}

test.each([
  ['before its next request', 1],
  ['while its next request is in flight', 0],
])('stores the run once when the app is killed %s', async (_name, requestLag) => {
  const completeSequence = await saveRun(await createSignedInPhone(createInMemoryApi()), Infinity);
  expect(completeSequence.length).toBeGreaterThan(5);

  for (let commitCount = 0; commitCount < completeSequence.length; commitCount++) {
    const phone = await createSignedInPhone(createInMemoryApi());
    const snapshots = await saveRun(phone, commitCount - requestLag);
    const snapshot = snapshots[commitCount] ?? snapshots[snapshots.length - 1];

    const { account } = await relaunchPhone(phone, createSqlJsDatabase(snapshot));
    if (account.recorder.getState().status !== 'idle') await account.recorder.save();
    await account.sync.syncNow();

    const restored = (await createSignedInPhone(phone.server)).account;
    const workouts = await listLocalWorkouts(restored);
    expect(workouts).toMatchObject([{ durationSec: 120 }]);
    expect(await listLocalWorkouts(account)).toEqual(workouts);
    for (const workout of workouts) {
      expect((await loadTrack(restored, workout)).points).toHaveLength(workout.pointCount);
    }
  }
});
