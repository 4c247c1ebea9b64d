import { createSqlJsDatabase } from '../../dev/standIns/sqlJsDatabase';
import { buildPoints, buildProfile, buildRoute, buildWorkout } from '../../test/records';
import { openUserDatabase } from './database';
import { listOperations } from './outbox';
import { listPoints } from './pointChunks';
import { createStore } from './store';
import { getWorkout } from './workouts';

const WORKOUT = buildWorkout();

async function setUpStore() {
  const sqlite = createSqlJsDatabase();
  const database = await openUserDatabase(sqlite, 'user');
  return {
    sqlite,
    store: createStore(database),
    readWorkout: () => database.read((sql) => getWorkout(sql, WORKOUT.id)),
    readPoints: () => database.read((sql) => listPoints(sql, WORKOUT.id)),
    readOutbox: () => database.read(listOperations),
  };
}

test('queues a workout and then one upload for each 5,000 points', async () => {
  const { store, readOutbox } = await setUpStore();

  await store.createWorkout(WORKOUT, buildPoints(5_001));

  expect(await readOutbox()).toMatchObject([
    { action: 'create' },
    { action: 'uploadPoints', chunkIndex: 0 },
    { action: 'uploadPoints', chunkIndex: 1 },
  ]);
});

test('rounds the fractional timestamps that iOS reports', async () => {
  const { store, readPoints } = await setUpStore();
  const points = buildPoints(1).map((point) => ({ ...point, timestampMs: 1_799_776_800_123.6 }));

  await store.createWorkout(WORKOUT, points);

  expect(await readPoints()).toMatchObject([{ timestampMs: 1_799_776_800_124 }]);
});

test('saves a workout once when it is submitted twice', async () => {
  const { store, readOutbox } = await setUpStore();

  await Promise.all([store.createWorkout(WORKOUT), store.createWorkout(WORKOUT)]);

  expect(await readOutbox()).toHaveLength(1);
});

test('stores nothing when the rest of the transaction fails', async () => {
  const { store, readWorkout, readOutbox } = await setUpStore();

  const save = store.createWorkout(WORKOUT, buildPoints(10), () => Promise.reject(new Error('x')));

  await expect(save).rejects.toThrow('x');
  expect(await readWorkout()).toBeNull();
  expect(await readOutbox()).toEqual([]);
});

test('rejects an edit on a full disk and keeps what was stored', async () => {
  const { sqlite, store, readWorkout } = await setUpStore();
  await store.createWorkout(WORKOUT);
  sqlite.setWriteFailure(true);

  await expect(store.updateWorkout(WORKOUT.id, { notes: 'Windy' })).rejects.toThrow('disk is full');

  expect(await readWorkout()).toMatchObject(WORKOUT);
});

test('rejects an edit of a workout that is gone', async () => {
  const { store } = await setUpStore();

  await expect(store.updateWorkout(WORKOUT.id, { notes: 'Windy' })).rejects.toThrow('not exist');
});

test('merges edits into one update without the unchanged fields', async () => {
  const { store, readOutbox } = await setUpStore();
  await store.createWorkout(WORKOUT);

  await store.updateWorkout(WORKOUT.id, { notes: 'Windy', calories: WORKOUT.calories });
  await store.updateWorkout(WORKOUT.id, { distanceM: null });

  const [, update] = await readOutbox();
  expect(update).toHaveProperty('changes', { notes: 'Windy', distanceM: null });
});

test('sends calories together with their source and beers', async () => {
  const { store, readOutbox } = await setUpStore();
  await store.createWorkout(WORKOUT);

  await store.updateWorkout(WORKOUT.id, { calories: 470 });

  const [, update] = await readOutbox();
  expect(update).toHaveProperty('changes', {
    calories: 470,
    caloriesSource: 'computed',
    beersEarned: 3,
  });
});

test('queues nothing for a profile edit that changes nothing', async () => {
  const { store, readOutbox } = await setUpStore();
  await store.createProfile(buildProfile());

  await store.updateProfile(buildProfile());

  expect(await readOutbox()).toMatchObject([{ action: 'create' }]);
});

test('keeps the points of an edited workout', async () => {
  const { store, readPoints } = await setUpStore();
  await store.createWorkout(WORKOUT, buildPoints(10));

  await store.updateWorkout(WORKOUT.id, { notes: 'Windy' });

  expect(await readPoints()).toEqual(buildPoints(10));
});

test('drops the points and queued uploads of a deleted workout', async () => {
  const { store, readPoints, readOutbox } = await setUpStore();
  await store.createWorkout(WORKOUT, buildPoints(10));

  await store.deleteWorkout(WORKOUT.id);

  expect(await readPoints()).toEqual([]);
  expect(await readOutbox()).toMatchObject([{ action: 'delete' }]);
});

test('keeps a workout whose route is deleted', async () => {
  const { store, readWorkout } = await setUpStore();
  const route = buildRoute();
  await store.createRoute(route);
  await store.createWorkout({ ...WORKOUT, routeId: route.id });

  await store.deleteRoute(route.id);

  expect(await readWorkout()).toMatchObject({ ...WORKOUT, routeId: null });
});
