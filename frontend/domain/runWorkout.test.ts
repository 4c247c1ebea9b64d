import { createTrack, SNAPSHOT, START_MS } from '../test/tracks';
import { createRunWorkout, isRunTooShort } from './runWorkout';
import type { MeasuredTrack } from './track';

function createFromRun(overrides: Partial<MeasuredTrack>) {
  const run = {
    startedAtMs: START_MS,
    endedAtMs: START_MS + 1_800_000,
    durationSec: 1_800,
    distanceM: 5_400,
    calories: 462,
    points: createTrack([{ durationSec: 1_800, speedMps: 3 }]),
    ...overrides,
  };
  return createRunWorkout({
    id: 'run-1',
    origin: 'recorded',
    run,
    snapshot: SNAPSHOT,
    utcOffsetMin: 60,
  });
}

describe('createRunWorkout', () => {
  it('rounds the fields that the server stores as integers', () => {
    const { workout } = createFromRun({
      durationSec: 1_800.5,
      distanceM: 5_399.6,
      calories: 461.7,
    });

    expect(workout).toMatchObject({ durationSec: 1_801, distanceM: 5_400, calories: 462 });
  });

  it('earns beers against the snapshot', () => {
    expect(createFromRun({}).workout).toMatchObject({ ...SNAPSHOT, beersEarned: 3 });
  });

  it('stores best efforts', () => {
    expect(createFromRun({}).workout).toMatchObject({ best5kSec: 1_667, best10kSec: null });
  });

  it('stores one preview polyline per segment', () => {
    const points = createTrack([
      { durationSec: 300, speedMps: 3 },
      { durationSec: 60, speedMps: 1, isPaused: true },
      { durationSec: 300, speedMps: 3 },
    ]);

    expect(createFromRun({ points }).workout.previewPolylines).toHaveLength(2);
  });

  it('keeps every point of a track within the point limit', () => {
    const { workout, points } = createFromRun({});

    expect([workout.pointCount, points.length]).toEqual([1_801, 1_801]);
  });

  it('simplifies a track past the point limit', () => {
    const { workout, points } = createFromRun({
      points: createTrack([{ durationSec: 100_000, speedMps: 3 }]),
    });

    expect(points.length).toBeLessThanOrEqual(100_000);
    expect(workout.pointCount).toBe(points.length);
  });

  it('accepts a run without points', () => {
    expect(createFromRun({ points: [] }).workout).toMatchObject({
      previewPolylines: [],
      pointCount: 0,
      elevationGainM: null,
      best1kSec: null,
    });
  });
});

describe('isRunTooShort', () => {
  it.each([
    { durationSec: 59, distanceM: 500, expected: true },
    { durationSec: 600, distanceM: 49, expected: true },
    { durationSec: 60, distanceM: 50, expected: false },
  ])('is $expected for $durationSec s and $distanceM m', ({ expected, ...run }) => {
    expect(isRunTooShort(run)).toBe(expected);
  });
});
