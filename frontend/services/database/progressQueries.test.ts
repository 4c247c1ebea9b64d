import { createSqlJsDatabase } from '../../dev/standIns/sqlJsDatabase';
import type { Workout } from '../../domain/models';
import { listBuckets } from '../../domain/progress';
import { buildWorkout } from '../../test/records';
import { openUserDatabase } from './database';
import { getFirstWorkoutDate, listBucketTotals, listPersonalBests } from './progressQueries';
import { createStore } from './store';

const WEEKS = listBuckets('week', 0, { today: '2027-01-14', firstWeekday: 1 });
const MONDAY_MS = Date.parse('2027-01-11T00:00:00Z');

async function createHistory(...workouts: Partial<Workout>[]) {
  const database = await openUserDatabase(createSqlJsDatabase(), 'user-1');
  const store = createStore(database);
  for (const workout of workouts) {
    await store.createWorkout(buildWorkout(workout));
  }
  return {
    store,
    database,
    listWeeks: () => database.read((sql) => listBucketTotals(sql, WEEKS)),
    async getBestIds() {
      const bests = await database.read(listPersonalBests);
      return Object.fromEntries(bests.map((best) => [best.field, best.workoutId]));
    },
  };
}

describe('listBucketTotals', () => {
  it("sums a week's workouts", async () => {
    const history = await createHistory(
      { distanceM: 5_000, durationSec: 1_500, calories: 400, beersEarned: 2.5 },
      { type: 'bike', distanceM: 20_000, durationSec: 2_400, calories: 420, beersEarned: 2.5 },
      { type: 'rowing', distanceM: null, durationSec: 600, calories: 100, beersEarned: 0.5 },
    );

    expect((await history.listWeeks()).at(-1)).toMatchObject({
      workoutCount: 3,
      beersEarned: 5.5,
      calories: 920,
      distanceM: 25_000,
      runDistanceM: 5_000,
      durationSec: 4_500,
    });
  });

  it('has zeros for a week without workouts', async () => {
    const history = await createHistory({});

    expect((await history.listWeeks())[0]).toMatchObject({ workoutCount: 0, beersEarned: 0 });
  });

  it('places a workout by the local date where it took place', async () => {
    const history = await createHistory(
      { startedAtMs: MONDAY_MS - 30 * 60_000, utcOffsetMin: 60, beersEarned: 1 },
      { startedAtMs: MONDAY_MS + 30 * 60_000, utcOffsetMin: -300, beersEarned: 2 },
    );

    const weeks = await history.listWeeks();

    expect(weeks.slice(-2).map((week) => week.beersEarned)).toEqual([2, 1]);
  });
});

describe('getFirstWorkoutDate', () => {
  it('returns the earliest local date', async () => {
    const { database } = await createHistory({}, { startedAtMs: MONDAY_MS });

    expect(await database.read(getFirstWorkoutDate)).toBe('2027-01-11');
  });
});

describe('listPersonalBests', () => {
  const sprint = { id: 'sprint', distanceM: 1_200, best1kSec: 220 };
  const longRun = { id: 'long', distanceM: 6_000, best1kSec: 300, best5kSec: 1_600 };

  it('takes each best from the run that holds it', async () => {
    const history = await createHistory(sprint, longRun);

    expect(await history.getBestIds()).toEqual({
      best1kSec: 'sprint',
      best5kSec: 'long',
      distanceM: 'long',
    });
  });

  it('falls back to the next run after a delete', async () => {
    const history = await createHistory(sprint, longRun);

    await history.store.deleteWorkout('sprint');

    expect((await history.getBestIds()).best1kSec).toBe('long');
  });

  it('gives a tie to the earlier run', async () => {
    const history = await createHistory(sprint, { ...sprint, id: 'first', startedAtMs: MONDAY_MS });

    expect(await history.getBestIds()).toEqual({ best1kSec: 'first', distanceM: 'first' });
  });

  it('counts no machine workout as the longest run', async () => {
    const history = await createHistory(sprint, { type: 'bike', distanceM: 40_000 });

    expect((await history.getBestIds()).distanceM).toBe('sprint');
  });
});
