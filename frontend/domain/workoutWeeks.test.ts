import { buildWorkout } from '../test/records';
import type { StoredWorkout } from './models';
import { groupByWeek } from './workoutWeeks';

const SUNDAY = 0;
const MONDAY = 1;

function buildRun(startedAt: string, beersEarned: number, utcOffsetMin = 0): StoredWorkout {
  const workout = buildWorkout({ startedAtMs: Date.parse(startedAt), beersEarned, utcOffsetMin });
  return { ...workout, syncStatus: 'synced' };
}

const WORKOUTS = [
  buildRun('2027-01-12T18:00Z', 3),
  buildRun('2027-01-10T09:00Z', 1.5),
  buildRun('2027-01-09T09:00Z', 2),
];

test('sums the beers of each week from Monday', () => {
  expect(groupByWeek(WORKOUTS, MONDAY)).toMatchObject([
    { weekStart: '2027-01-11', beersEarned: 3 },
    { weekStart: '2027-01-04', beersEarned: 3.5 },
  ]);
});

test('follows a locale whose weeks start on Sunday', () => {
  expect(groupByWeek(WORKOUTS, SUNDAY)).toMatchObject([
    { weekStart: '2027-01-10', beersEarned: 4.5 },
    { weekStart: '2027-01-03', beersEarned: 2 },
  ]);
});

test('N1: a run on Monday 00:30 at UTC+1 stays in that week', () => {
  const weeks = groupByWeek([buildRun('2027-01-11T00:30+01:00', 3, 60)], MONDAY);
  expect(weeks).toMatchObject([{ weekStart: '2027-01-11' }]);
});
