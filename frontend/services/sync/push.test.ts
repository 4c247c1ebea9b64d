import { createInMemoryApi, type Fault, type InMemoryApi } from '../../dev/inMemoryApi';
import { buildPoints, buildRoute, buildWorkout } from '../../test/records';
import { createSignedInPhone, listLocalWorkouts, listServerWorkouts } from '../../test/testPhone';
import { loadTrack } from './loadTrack';
import { getSyncState } from './sync';

const OLDER = buildWorkout({ startedAtMs: Date.parse('2027-01-10T08:00Z') });
const NEWER = buildWorkout({ startedAtMs: Date.parse('2027-01-11T08:00Z') });

/** Faults only the request with this method that comes after `skipCount` others. */
function faultOnce(server: InMemoryApi, method: string, fault: Fault, skipCount = 0) {
  let matchCount = 0;
  server.setFault((request) =>
    request.method === method && matchCount++ === skipCount ? fault : null,
  );
}

async function setUpPhone() {
  const server = createInMemoryApi();
  return createSignedInPhone(server);
}

test.each([
  ['the workout', 'POST', 0],
  ['the second chunk', 'PUT', 1],
])('S1: stores a 4-hour run once when the response to %s is lost', async (_, method, skipCount) => {
  const { server, account } = await setUpPhone();
  const points = buildPoints(14_400);
  faultOnce(server, method, 'dropResponse', skipCount);

  await account.store.createWorkout(OLDER, points);
  await Promise.allSettled([account.sync.syncNow()]);
  await account.sync.syncNow();

  const { account: restored } = await createSignedInPhone(server);
  expect(await listLocalWorkouts(restored)).toMatchObject([{ id: OLDER.id, pointCount: 14_400 }]);
  expect(await loadTrack(restored, { id: OLDER.id, pointCount: 14_400 })).toEqual({
    points,
    isComplete: true,
  });
});

test.each<Fault>(['dropRequest', 401, 408, 410, 429, 500, 503])(
  'keeps a workout pending after %s',
  async (fault) => {
    const { server, account } = await setUpPhone();
    server.setFault(() => fault);
    await account.store.createWorkout(OLDER);

    await expect(account.sync.syncNow()).rejects.toThrow();

    expect(await listLocalWorkouts(account)).toMatchObject([{ syncStatus: 'pending' }]);
  },
);

test.each([400, 403, 404, 413, 422])(
  'marks only the workout that got %i as failed',
  async (status) => {
    const { server, account } = await setUpPhone();
    faultOnce(server, 'POST', status);

    await account.store.createWorkout(OLDER, buildPoints(10));
    await account.store.createWorkout(NEWER);
    await account.sync.syncNow();

    expect(await listLocalWorkouts(account)).toMatchObject([
      { id: NEWER.id, syncStatus: 'synced' },
      { id: OLDER.id, syncStatus: 'failed' },
    ]);
  },
);

describe('a failed workout', () => {
  async function setUpFailedWorkout() {
    const phone = await setUpPhone();
    faultOnce(phone.server, 'POST', 422);
    await phone.account.store.createWorkout(OLDER, buildPoints(10));
    await phone.account.sync.syncNow();
    return phone;
  }

  test('counts as one failed record', async () => {
    const { account } = await setUpFailedWorkout();

    const syncState = await account.database.read(getSyncState);

    expect(syncState).toEqual({ pendingCount: 0, failedCount: 1, isRestoring: false });
  });

  test('is not sent again by itself', async () => {
    const { server, account } = await setUpFailedWorkout();

    await account.sync.syncNow();

    expect(await listServerWorkouts(server)).toEqual([]);
  });

  test('holds back its points', async () => {
    const { server } = await setUpFailedWorkout();

    expect(server.requests.filter(({ path }) => path.endsWith('/points'))).toEqual([]);
  });

  test('uploads after Retry', async () => {
    const { server, account } = await setUpFailedWorkout();

    await account.sync.retryFailed(OLDER.id);
    await account.sync.syncNow();

    expect(await listServerWorkouts(server)).toMatchObject([{ id: OLDER.id }]);
  });

  test('uploads with its correction after an edit', async () => {
    const { server, account } = await setUpFailedWorkout();

    await account.store.updateWorkout(OLDER.id, { notes: 'Corrected' });
    await account.sync.syncNow();

    expect(await listServerWorkouts(server)).toMatchObject([{ notes: 'Corrected' }]);
  });
});

test('deletes a workout that the server reports as gone, without waiting for a pull', async () => {
  const { server, account } = await setUpPhone();
  await account.api.DELETE('/workouts/{id}', { params: { path: { id: OLDER.id } } });
  server.setFault(({ method }) => (method === 'GET' ? 503 : null));

  await account.store.createWorkout(OLDER);
  await expect(account.sync.syncNow()).rejects.toMatchObject({ status: 503 });

  expect(await listLocalWorkouts(account)).toEqual([]);
});

test('keeps an edit that is made while the previous one is in flight', async () => {
  const { server, account } = await setUpPhone();
  await account.store.createWorkout(OLDER);
  server.setFault(({ method }) => {
    if (method === 'PATCH') void account.store.updateWorkout(OLDER.id, { notes: 'Second' });
    return null;
  });

  await account.store.updateWorkout(OLDER.id, { notes: 'First' });
  await account.sync.syncNow();

  expect(await listServerWorkouts(server)).toMatchObject([{ notes: 'Second' }]);
});

test('links a queued workout to a route that was saved after it', async () => {
  const { server, account, controls } = await setUpPhone();
  const route = buildRoute();
  controls.network.setValue(false);
  await account.store.createWorkout(OLDER);
  await account.store.createRoute(route);
  await account.store.updateWorkout(OLDER.id, { routeId: route.id });

  controls.network.setValue(true);
  await account.sync.syncNow();

  expect(await listServerWorkouts(server)).toMatchObject([{ routeId: route.id }]);
});

test('loses and doubles nothing when the disk fills during an upload', async () => {
  const { server, account, sqlite } = await setUpPhone();
  server.setFault(({ method }) => {
    if (method === 'POST') sqlite.setWriteFailure(true);
    return null;
  });
  await account.store.createWorkout(OLDER, buildPoints(10));
  await expect(account.sync.syncNow()).rejects.toThrow('disk is full');

  server.setFault(null);
  sqlite.setWriteFailure(false);
  await account.sync.syncNow();

  expect(await listServerWorkouts(server)).toMatchObject([{ id: OLDER.id, pointCount: 10 }]);
});

test('keeps one copy of a run that two phones import before they sync', async () => {
  const { server, account } = await setUpPhone();
  const { account: secondAccount } = await createSignedInPhone(server);
  const firstCopy = buildWorkout({ origin: 'gpx' });
  await account.store.createWorkout(firstCopy, buildPoints(10));
  await account.sync.syncNow();

  await secondAccount.store.createWorkout(buildWorkout({ origin: 'gpx' }), buildPoints(10));
  await secondAccount.sync.syncNow();

  expect(await listLocalWorkouts(secondAccount)).toMatchObject([{ id: firstCopy.id }]);
  expect(await listServerWorkouts(server)).toMatchObject([{ id: firstCopy.id }]);
});
