import { launchHealthSync } from '../../test/healthContext';
import { buildHealthWorkout, parseTime } from '../../test/healthRecords';
import { buildWorkout } from '../../test/records';
import { SNAPSHOT } from '../../test/tracks';
import { listWorkouts } from '../database/workouts';
import { importHealthWorkouts, listHealthImportItems } from './healthImport';

const WATCH_WORKOUT = buildHealthWorkout();

let app: Awaited<ReturnType<typeof launchHealthSync>>;

async function importTwice() {
  await importHealthWorkouts(app, [WATCH_WORKOUT], SNAPSHOT);
  await importHealthWorkouts(app, [WATCH_WORKOUT], SNAPSHOT);
  await app.healthSync.run();
}

function listStoredWorkouts() {
  return app.database.read((sql) => listWorkouts(sql, { filter: 'all', after: null, limit: 10 }));
}

beforeEach(async () => {
  app = await launchHealthSync();
  app.controls.health.addWorkouts([WATCH_WORKOUT]);
});

afterEach(() => app.healthSync.stop());

it('S6: merges a watch workout into the treadmill entry at the same time', async () => {
  const entry = buildWorkout({ type: 'treadmill', origin: 'manual', calories: 378 });
  await app.store.createWorkout(entry);
  await app.healthSync.run();

  await importTwice();

  expect(await listStoredWorkouts()).toMatchObject([
    { id: entry.id, calories: 300, caloriesSource: 'health', beersEarned: 2 },
  ]);
  expect(app.controls.health.getCopies()).toMatchObject([{ id: entry.id, calories: null }]);
});

it('stores one workout when it is imported twice, and writes nothing back', async () => {
  await importTwice();

  expect(await listStoredWorkouts()).toMatchObject([{ type: 'treadmill', origin: 'health' }]);
  expect(app.controls.health.getCopies()).toEqual([]);
});

it('stores the heart rate with an imported workout', async () => {
  app.controls.health.addHeartRate([
    { timestampMs: parseTime('18:10'), bpm: 140 },
    { timestampMs: parseTime('18:20'), bpm: 160 },
  ]);

  await importHealthWorkouts(app, [WATCH_WORKOUT], SNAPSHOT);

  expect(await listStoredWorkouts()).toMatchObject([{ avgHr: 150, maxHr: 160 }]);
});

it('lists an imported workout as already stored', async () => {
  await importHealthWorkouts(app, [WATCH_WORKOUT], SNAPSHOT);

  expect(await listHealthImportItems(app, SNAPSHOT)).toMatchObject([{ action: 'skip' }]);
});

it('lists nothing older than 30 days', async () => {
  app.controls.clock.setNow(WATCH_WORKOUT.endMs + 30 * 24 * 3_600_000);

  expect(await listHealthImportItems(app, SNAPSHOT)).toEqual([]);
});
