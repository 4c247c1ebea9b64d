import { buildHealthWorkout, parseTime } from '../test/healthRecords';
import { buildWorkout } from '../test/records';
import { SNAPSHOT } from '../test/tracks';
import type { HealthWorkout } from './health';
import { planHealthImport } from './healthImport';
import type { Workout } from './models';

/** From 18:00 to 18:30, with estimated calories. */
const ENTRY = buildWorkout({ type: 'treadmill', origin: 'manual', calories: 378 });

function planActions(healthWorkout: HealthWorkout, storedWorkout: Workout): string[] {
  return planHealthImport([healthWorkout], [storedWorkout], SNAPSHOT).map(({ action }) => action);
}

it('creates a workout with the measured calories', () => {
  const [item] = planHealthImport([buildHealthWorkout()], [], SNAPSHOT);

  expect(item).toMatchObject({
    action: 'create',
    workout: { origin: 'health', calories: 300, caloriesSource: 'health', beersEarned: 2 },
  });
});

it.each([
  ['rowing', 294],
  ['run', 462],
] as const)('estimates the calories of a %s that has none', (type, expectedCalories) => {
  const [item] = planHealthImport([buildHealthWorkout({ type, calories: null })], [], SNAPSHOT);

  expect(item?.workout).toMatchObject({ calories: expectedCalories, caloriesSource: 'computed' });
});

it('counts updated beers with the beer that the entry was saved with', () => {
  const entry = { ...ENTRY, beerKcalSnapshot: 100 };

  const [item] = planHealthImport([buildHealthWorkout()], [entry], SNAPSHOT);

  expect(item).toMatchObject({ action: 'updateCalories', workout: { beersEarned: 3 } });
});

it('keeps typed calories', () => {
  const entry: Workout = { ...ENTRY, caloriesSource: 'machine' };

  expect(planActions(buildHealthWorkout(), entry)).toEqual(['skip']);
});

it('keeps the calories of a run that the phone tracked', () => {
  const run = buildWorkout({ pointCount: 900 });

  expect(planActions(buildHealthWorkout({ type: 'run' }), run)).toEqual(['skip']);
});

it('takes no calories from a record of only the warm-up', () => {
  const warmUp = buildHealthWorkout({ endMs: parseTime('18:06'), calories: 40 });

  expect(planActions(warmUp, ENTRY)).toEqual(['skip']);
});

it('treats a workout that only touches the previous one as new', () => {
  const next = buildHealthWorkout({ startMs: parseTime('18:28'), endMs: parseTime('18:50') });

  expect(planActions(next, ENTRY)).toEqual(['create']);
});

it('lists one effort that two apps recorded once, from the record with calories', () => {
  const phoneApp = buildHealthWorkout({ startMs: parseTime('18:00'), calories: null });

  const items = planHealthImport([phoneApp, buildHealthWorkout({ id: 'watch' })], [], SNAPSHOT);

  expect(items.map(({ healthWorkout }) => healthWorkout.id)).toEqual(['watch']);
});

it.each<[string, Partial<HealthWorkout>]>([
  ['whose estimate is over 100,000 kcal', { type: 'run', durationSec: 720_000, calories: null }],
  ['under a minute', { durationSec: 59 }],
  ['on a machine for over 600 minutes', { durationSec: 36_001 }],
  ['on a machine over 200 km', { distanceM: 200_001 }],
])('leaves out a workout %s', (_, overrides) => {
  expect(planHealthImport([buildHealthWorkout(overrides)], [], SNAPSHOT)).toEqual([]);
});
