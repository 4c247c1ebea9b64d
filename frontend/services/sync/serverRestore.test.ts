import { createInMemoryApi } from '../../dev/inMemoryApi';
import type { ServerState } from '../../dev/inMemoryApi/state';
import { createMemoryStorage, createPersistentState } from '../../dev/standIns/persistentState';
import { buildPoints, buildRoute, buildWorkout } from '../../test/records';
import {
  createSignedInPhone,
  listLocalWorkouts,
  listServerWorkouts,
  relaunchPhone,
  type SignedInPhone,
} from '../../test/testPhone';
import { loadTrack } from './loadTrack';

const ROUTE = buildRoute();
const BACKED_UP_WORKOUT = buildWorkout({ startedAtMs: Date.parse('2027-01-10T08:00Z') });
const LOST_WORKOUT = buildWorkout({ routeId: ROUTE.id, pointCount: 10 });

/** Follows the procedure in docs/server.md. */
function restoreServer(backup: ServerState) {
  for (const user of Object.values(backup.usersById)) user.revision = Date.now() * 1000;
  const storage = createMemoryStorage();
  createPersistentState(storage, 'api', backup).update(backup);
  return createInMemoryApi(storage);
}

/** An offline phone, whose server has lost the route and the second workout. */
async function setUpRestoredServer() {
  const storage = createMemoryStorage();
  const phone = await createSignedInPhone(createInMemoryApi(storage));
  const { store, sync } = phone.account;
  await store.createWorkout(BACKED_UP_WORKOUT, buildPoints(10));
  await sync.syncNow();
  const backup = createPersistentState(storage, 'api', {} as ServerState).get();
  await store.createRoute(ROUTE);
  await store.createWorkout(LOST_WORKOUT, buildPoints(10));
  await sync.syncNow();
  phone.controls.network.setValue(false);
  return relaunchPhone({ ...phone, server: restoreServer(backup) });
}

/** The first pass detects the restore, and the second uploads. */
async function syncTwice({ account, controls }: SignedInPhone) {
  controls.network.setValue(true);
  await account.sync.syncNow();
  await account.sync.syncNow();
}

test('uploads a lost workout again, with its route and its track', async () => {
  const phone = await setUpRestoredServer();

  await syncTwice(phone);

  const { account } = await createSignedInPhone(phone.server);
  expect(await listLocalWorkouts(account)).toMatchObject([LOST_WORKOUT, { pointCount: 10 }]);
  expect((await loadTrack(account, LOST_WORKOUT)).points).toEqual(buildPoints(10));
});

test('does not upload the tracks that the backup holds', async () => {
  const phone = await setUpRestoredServer();

  await syncTwice(phone);

  expect(phone.server.requests.filter(({ method }) => method === 'PUT')).toEqual([
    { method: 'PUT', path: `/workouts/${LOST_WORKOUT.id}/points` },
  ]);
});

test('uploads a lost workout whose edit the server has refused with 404', async () => {
  const phone = await setUpRestoredServer();
  await phone.account.store.updateWorkout(LOST_WORKOUT.id, { notes: 'Windy' });

  await syncTwice(phone);

  expect((await listLocalWorkouts(phone.account))[0]).toMatchObject({ syncStatus: 'synced' });
  expect((await listServerWorkouts(phone.server))[0]).toMatchObject({ notes: 'Windy' });
});

test('still uploads when the comparison of ids is interrupted', async () => {
  const phone = await setUpRestoredServer();
  phone.server.setFault(({ path }) => (path === '/routes' ? 503 : null));
  await expect(syncTwice(phone)).rejects.toMatchObject({ status: 503 });
  phone.server.setFault(null);

  await syncTwice(phone);

  expect(await listServerWorkouts(phone.server)).toHaveLength(2);
});
