import { createTrack, type TrackLeg } from '../test/tracks';
import {
  calculateBestEfforts,
  findNewPersonalBests,
  type PersonalBest,
  type PersonalBestField,
} from './bestEfforts';
import { createTimeline } from './timeline';

function getBestEfforts(legs: TrackLeg[]) {
  return calculateBestEfforts(createTimeline(createTrack(legs)));
}

function createBest(field: PersonalBestField, value: number): PersonalBest {
  return { field, value, workoutId: 'earlier-run', startedAtMs: 0, utcOffsetMin: 0 };
}

describe('calculateBestEfforts', () => {
  it('times every distance that the run covers', () => {
    expect(getBestEfforts([{ durationSec: 5_300, speedMps: 4 }])).toEqual({
      best1kSec: 250,
      bestMileSec: 402,
      best5kSec: 1_250,
      best10kSec: 2_500,
      bestHalfMarathonSec: 5_274,
    });
  });

  it('has no time for a distance that the run does not reach', () => {
    expect(getBestEfforts([{ durationSec: 1_249, speedMps: 4 }]).best5kSec).toBeNull();
  });

  it('counts a run whose distance rounds to the effort distance', () => {
    expect(getBestEfforts([{ durationSec: 1_000, speedMps: 4.9997 }]).best5kSec).toBe(1_000);
  });

  it('finds a fast kilometre that starts between two splits', () => {
    const legs = [
      { durationSec: 200, speedMps: 2.5 },
      { durationSec: 200, speedMps: 5 },
      { durationSec: 200, speedMps: 2.5 },
    ];

    expect(getBestEfforts(legs).best1kSec).toBe(200);
  });

  it('finds a window that starts at a point and ends between points', () => {
    const timeline = [
      { distanceM: 0, timeSec: 0, altitudeM: null },
      { distanceM: 800, timeSec: 160, altitudeM: null },
      { distanceM: 1_600, timeSec: 560, altitudeM: null },
    ];

    expect(calculateBestEfforts(timeline).best1kSec).toBe(260);
  });

  it('gains nothing from distance covered during a pause', () => {
    const legs = [
      { durationSec: 200, speedMps: 2.5 },
      { durationSec: 60, speedMps: 15, isPaused: true },
      { durationSec: 200, speedMps: 2.5 },
    ];

    expect(getBestEfforts(legs).best1kSec).toBe(400);
  });
});

describe('findNewPersonalBests', () => {
  const run = {
    best1kSec: 300,
    bestMileSec: null,
    best5kSec: null,
    best10kSec: null,
    bestHalfMarathonSec: null,
    distanceM: 1_500,
  };

  it('reports a faster time with the previous one', () => {
    const bests = [createBest('best1kSec', 301), createBest('distanceM', 5_000)];

    expect(findNewPersonalBests(run, bests)).toEqual([
      { field: 'best1kSec', value: 300, previousValue: 301 },
    ]);
  });

  it('reports a longer run', () => {
    const bests = [createBest('best1kSec', 280), createBest('distanceM', 1_490)];

    expect(findNewPersonalBests(run, bests)).toEqual([
      { field: 'distanceM', value: 1_500, previousValue: 1_490 },
    ]);
  });

  it('reports the first effort over a distance', () => {
    expect(findNewPersonalBests(run, [createBest('distanceM', 5_000)])).toEqual([
      { field: 'best1kSec', value: 300, previousValue: null },
    ]);
  });

  it('ignores a tie', () => {
    const bests = [createBest('best1kSec', 300), createBest('distanceM', 1_500)];

    expect(findNewPersonalBests(run, bests)).toEqual([]);
  });

  it('ignores a run that is longer by under 10 m', () => {
    const bests = [createBest('best1kSec', 280), createBest('distanceM', 1_491)];

    expect(findNewPersonalBests(run, bests)).toEqual([]);
  });

  it('reports nothing for the first run', () => {
    expect(findNewPersonalBests(run, [])).toEqual([]);
  });
});
