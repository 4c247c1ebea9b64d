import { createSqlJsDatabase } from '../../dev/standIns/sqlJsDatabase';
import type { Workout } from '../../domain/models';
import { buildWorkout } from '../../test/records';
import { openUserDatabase, type Sql } from './database';
import {
  getLatestWorkout,
  getWorkout,
  listDayTotals,
  listOverlappingWorkouts,
  listWorkouts,
  upsertWorkouts,
} from './workouts';

async function createDatabaseWith(workouts: Workout[]) {
  const database = await openUserDatabase(createSqlJsDatabase(), 'user');
  await database.write((sql) => upsertWorkouts(sql, workouts));
  return database;
}

function buildWorkoutAt(id: string, startedAt: string, overrides: Partial<Workout> = {}) {
  return buildWorkout({ id, startedAtMs: Date.parse(startedAt), ...overrides });
}

function getIds(workouts: Workout[]): string[] {
  return workouts.map(({ id }) => id);
}

test('reads back every field', async () => {
  const workout = buildWorkout({
    metMultiplier: 1.0837261934817253,
    previewPolylines: ['_p~iF\\~ps|U'],
    notes: "Robert'); -- 🍺",
    best5kSec: 1_714,
  });
  const database = await createDatabaseWith([workout]);

  const stored = await database.read((sql) => getWorkout(sql, workout.id));

  expect(stored).toEqual({ ...workout, syncStatus: 'synced' });
});

test('pages newest first without losing workouts that start together', async () => {
  const database = await createDatabaseWith([
    buildWorkoutAt('a', '2027-01-10T08:00Z'),
    buildWorkoutAt('b', '2027-01-11T08:00Z'),
    buildWorkoutAt('c', '2027-01-11T08:00Z'),
    buildWorkoutAt('d', '2027-01-12T08:00Z'),
  ]);
  const listPage = (after: Workout | null) =>
    database.read((sql) => listWorkouts(sql, { filter: 'all', after, limit: 2 }));

  const firstPage = await listPage(null);
  const secondPage = await listPage(firstPage[1] ?? null);

  expect(getIds([...firstPage, ...secondPage])).toEqual(['d', 'c', 'b', 'a']);
});

test.each([
  ['runs', ['run']],
  ['machines', ['rowing', 'treadmill']],
] as const)('lists only %s under that filter', async (filter, expectedIds) => {
  const database = await createDatabaseWith([
    buildWorkoutAt('treadmill', '2027-01-10T08:00Z', { type: 'treadmill' }),
    buildWorkoutAt('run', '2027-01-11T08:00Z'),
    buildWorkoutAt('rowing', '2027-01-12T08:00Z', { type: 'rowing' }),
  ]);

  const page = await database.read((sql) => listWorkouts(sql, { filter, after: null, limit: 9 }));

  expect(getIds(page)).toEqual(expectedIds);
});

test('finds the latest workout by its start, not by when it was saved', async () => {
  const database = await createDatabaseWith([
    buildWorkoutAt('later', '2027-01-12T08:00Z'),
    buildWorkoutAt('earlier', '2027-01-10T08:00Z'),
  ]);

  expect(await database.read(getLatestWorkout)).toMatchObject({ id: 'later' });
});

test('N1: counts a run on Monday 00:30 at UTC+1 on that Monday', async () => {
  const database = await createDatabaseWith([
    buildWorkoutAt('monday', '2027-01-11T00:30+01:00', { utcOffsetMin: 60 }),
    buildWorkoutAt('sunday', '2027-01-10T22:00-05:00', { utcOffsetMin: -300 }),
  ]);

  const totals = await database.read((sql) => listDayTotals(sql, '2027-01-11', '2027-01-17'));

  expect(totals).toMatchObject([{ localDate: '2027-01-11', workoutCount: 1 }]);
});

test('sums the workouts of a day, with or without a distance', async () => {
  const database = await createDatabaseWith([
    buildWorkoutAt('a', '2027-01-11T08:00Z'),
    buildWorkoutAt('b', '2027-01-11T18:00Z', { distanceM: null, calories: 80, beersEarned: 0.5 }),
  ]);

  const totals = await database.read((sql) => listDayTotals(sql, '2027-01-11', '2027-01-11'));

  expect(totals).toEqual([
    {
      localDate: '2027-01-11',
      workoutCount: 2,
      beersEarned: 3.5,
      calories: 542,
      distanceM: 5_250,
      durationSec: 3_600,
    },
  ]);
});

test('finds workouts that overlap a range but not those that only touch it', async () => {
  const database = await createDatabaseWith([
    buildWorkoutAt('startedTheDayBefore', '2027-01-10T08:00Z', { durationSec: 48 * 3_600 }),
    buildWorkoutAt('endsAtStart', '2027-01-11T17:30Z'),
    buildWorkoutAt('inside', '2027-01-11T18:10Z'),
    buildWorkoutAt('startsAtEnd', '2027-01-11T19:00Z'),
  ]);

  const workouts = await database.read((sql) =>
    listOverlappingWorkouts(sql, Date.parse('2027-01-11T18:00Z'), Date.parse('2027-01-11T19:00Z')),
  );

  expect(getIds(workouts)).toEqual(['startedTheDayBefore', 'inside']);
});

test.each<[string, (sql: Sql) => Promise<unknown>]>([
  ['a first page', (sql) => listWorkouts(sql, { filter: 'all', after: null, limit: 9 })],
  ['a later page', (sql) => listWorkouts(sql, { filter: 'all', after: buildWorkout(), limit: 9 })],
  ['a filter', (sql) => listWorkouts(sql, { filter: 'machines', after: buildWorkout(), limit: 9 })],
  ['the latest workout', getLatestWorkout],
  ['day totals', (sql) => listDayTotals(sql, '2027-01-11', '2027-01-17')],
  ['an overlap', (sql) => listOverlappingWorkouts(sql, 0, 1)],
])('needs no table scan or sort for %s', async (_name, runQuery) => {
  const database = await createDatabaseWith([]);
  let planSteps: { detail: string }[] = [];

  await database.read((sql) =>
    runQuery({
      ...sql,
      async getAll(text, params) {
        planSteps = await sql.getAll(`EXPLAIN QUERY PLAN ${text}`, params);
        return [];
      },
    }),
  );

  const plan = planSteps.map(({ detail }) => detail).join('\n');
  expect(plan).toContain('INDEX workouts_by');
  expect(plan).not.toMatch(/(SCAN|SEARCH) \w+$|TEMP B-TREE/m);
});
