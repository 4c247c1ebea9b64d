import { createInMemoryApi } from '../../dev/inMemoryApi';
import { buildPoints, buildProfile, buildRoute, buildWorkout } from '../../test/records';
import { signIn } from '../../test/signIn';
import {
  createSignedInPhone,
  TEST_EMAIL,
  getSessionProfile,
  launchPhone,
  listLocalWorkouts,
  relaunchPhone,
  type SignedInPhone,
} from '../../test/testPhone';
import { serializeWorkout } from '../api/wireFormat';
import { getProfile } from '../database/profile';
import { listRoutes } from '../database/routes';
import { pullChanges } from './pull';
import { getSyncState } from './sync';

const ROUTE = buildRoute();
const WORKOUT = buildWorkout({ routeId: ROUTE.id });

/** Two phones that both have the route and the workout. The second is offline. */
async function setUpTwoPhones() {
  const server = createInMemoryApi();
  const first = await createSignedInPhone(server);
  await first.account.store.createRoute(ROUTE);
  await first.account.store.createWorkout(WORKOUT, buildPoints(10));
  await first.account.sync.syncNow();
  const second = await createSignedInPhone(server);
  second.controls.network.setValue(false);
  return { first, second };
}

async function syncInOrder(...phones: SignedInPhone[]) {
  for (const { controls, account } of phones) {
    controls.network.setValue(true);
    await account.sync.syncNow();
  }
}

test('restores workouts and routes on a new phone', async () => {
  const { second } = await setUpTwoPhones();

  expect(await listLocalWorkouts(second.account)).toEqual([
    { ...WORKOUT, pointCount: 10, syncStatus: 'synced' },
  ]);
  expect(await second.account.database.read(listRoutes)).toEqual([
    { ...ROUTE, syncStatus: 'synced' },
  ]);
});

test('S5: removes a workout that one phone deletes while the other edits it offline', async () => {
  const { first, second } = await setUpTwoPhones();
  await first.account.store.deleteWorkout(WORKOUT.id);
  await second.account.store.updateWorkout(WORKOUT.id, { notes: 'Windy' });

  await syncInOrder(first, second, first);

  expect(await listLocalWorkouts(first.account)).toEqual([]);
  expect(await listLocalWorkouts(second.account)).toEqual([]);
});

test('merges edits of different fields of a workout', async () => {
  const { first, second } = await setUpTwoPhones();
  await first.account.store.updateWorkout(WORKOUT.id, { notes: 'Windy' });
  await second.account.store.updateWorkout(WORKOUT.id, { distanceM: 6_000, notes: null });

  await syncInOrder(first, second, first);

  const expected = [{ notes: 'Windy', distanceM: 6_000 }];
  expect(await listLocalWorkouts(first.account)).toMatchObject(expected);
  expect(await listLocalWorkouts(second.account)).toMatchObject(expected);
});

test('keeps the edit of a field that arrives last', async () => {
  const { first, second } = await setUpTwoPhones();
  await second.account.store.updateWorkout(WORKOUT.id, { notes: 'Arrives last' });
  await first.account.store.updateWorkout(WORKOUT.id, { notes: 'Arrives first' });

  await syncInOrder(first, second, first);

  expect(await listLocalWorkouts(first.account)).toMatchObject([{ notes: 'Arrives last' }]);
});

test('merges edits of different fields of the profile', async () => {
  const { first, second } = await setUpTwoPhones();
  await first.account.store.updateProfile({ weightKg: 77 });
  await second.account.store.updateProfile({ units: 'mi' });

  await syncInOrder(first, second, first);

  expect(getSessionProfile(first)).toMatchObject({ weightKg: 77, units: 'mi' });
  expect(getSessionProfile(second)).toMatchObject({ weightKg: 77, units: 'mi' });
});

test('keeps the workouts of a route that the other phone deleted', async () => {
  const { first, second } = await setUpTwoPhones();
  await first.account.store.deleteRoute(ROUTE.id);

  await syncInOrder(first, second);

  expect(await second.account.database.read(listRoutes)).toEqual([]);
  expect(await listLocalWorkouts(second.account)).toMatchObject([{ routeId: null }]);
});

describe('a pull while changes are still queued', () => {
  async function setUpStoppedSync() {
    const { first, second } = await setUpTwoPhones();
    await first.account.store.updateWorkout(WORKOUT.id, { distanceM: 6_000, notes: 'Server' });
    await first.account.store.updateProfile({ weightKg: 77 });
    await syncInOrder(first);
    second.account.sync.stop();
    second.controls.network.setValue(true);
    return second;
  }

  test('keeps a queued workout edit on top', async () => {
    const { account } = await setUpStoppedSync();
    await account.store.updateWorkout(WORKOUT.id, { notes: 'Queued' });

    await pullChanges(account);

    expect(await listLocalWorkouts(account)).toMatchObject([{ distanceM: 6_000, notes: 'Queued' }]);
  });

  test('keeps a queued profile edit on top', async () => {
    const phone = await setUpStoppedSync();
    await phone.account.store.updateProfile({ units: 'mi' });

    await pullChanges(phone.account);

    expect(getSessionProfile(phone)).toMatchObject({ weightKg: 77, units: 'mi' });
  });

  test('keeps a profile that has not been uploaded yet', async () => {
    const { account } = await setUpStoppedSync();
    await account.store.createProfile(buildProfile({ weightKg: 60 }));

    await pullChanges(account);

    expect(await account.database.read(getProfile)).toMatchObject({ weightKg: 60 });
  });

  test('does not bring back a deleted workout', async () => {
    const { account } = await setUpStoppedSync();
    await account.store.deleteWorkout(WORKOUT.id);

    await pullChanges(account);

    expect(await listLocalWorkouts(account)).toEqual([]);
  });
});

describe('a restore that stops after its first page', () => {
  async function setUpInterruptedRestore() {
    const server = createInMemoryApi();
    const phone = launchPhone(server);
    const { api } = (await createSignedInPhone(server)).account;
    for (let index = 0; index < 501; index++) {
      await api.POST('/workouts', { body: serializeWorkout(buildWorkout()) });
    }
    let pageCount = 0;
    server.setFault(({ path }) => (path === '/workouts' && ++pageCount > 1 ? 503 : null));
    const account = await signIn(phone, server, TEST_EMAIL);
    await expect(account.sync.syncNow()).rejects.toMatchObject({ status: 503 });
    return { ...phone, account };
  }

  test('shows that page and is still restoring', async () => {
    const { account } = await setUpInterruptedRestore();

    expect(await listLocalWorkouts(account)).toHaveLength(500);
    expect(await account.database.read(getSyncState)).toMatchObject({ isRestoring: true });
  });

  test('finishes at the next launch', async () => {
    const phone = await setUpInterruptedRestore();
    phone.server.setFault(null);

    const { account } = await relaunchPhone(phone);
    await account.sync.syncNow();

    expect(await listLocalWorkouts(account)).toHaveLength(501);
    expect(await account.database.read(getSyncState)).toMatchObject({ isRestoring: false });
  });
});
