import {
  addNoise,
  createFixes,
  createLegFixes,
  expectWithin,
  SNAPSHOT,
  START_MS,
} from '../test/tracks';
import { calculateBeersEarned } from './beers';
import { offsetCoordinate } from './geo';
import type { LocationFix } from './models';
import { measureTrack, measureTrackInBatches } from './track';

const measureFixes = (...segments: LocationFix[][]) => measureTrack(segments, SNAPSHOT);
const moveNorth = (fix: LocationFix, northM: number) => ({
  ...fix,
  ...offsetCoordinate(fix, 0, northM),
});

describe('distance', () => {
  it('R1: drops a first fix that is 800 m off', () => {
    const fixes = createFixes({ durationSec: 601 }).map((fix, index) =>
      index === 0 ? { ...moveNorth(fix, 800), accuracyM: 10 } : fix,
    );
    const track = measureFixes(fixes);
    expect(track.distanceM).toBe(1800);
    expect(track.points[0]).toMatchObject({ lat: 51.5, segmentIndex: 0 });
  });

  it.each([null, -1, 0, 31, 5])('R2: ignores fixes at (0, 0) with accuracy %s', (accuracyM) => {
    const fixes = createFixes({ durationSec: 601 }).map((fix, index) =>
      index === 0 || index === 300 ? { ...fix, lat: 0, lon: 0, accuracyM } : fix,
    );
    const track = measureFixes(fixes);
    expect(track.distanceM).toBe(1800);
    expect(track.points.every((point) => point.lat === 51.5)).toBe(true);
  });

  describe('R3: a gap of 100 s and 300 m', () => {
    const fixesBefore = createFixes({ durationSec: 300 });
    const fixesAfter = createFixes({ durationSec: 200, startMs: START_MS + 400_000, startM: 1200 });

    it('counts when the signal was lost', () => {
      const track = measureFixes([...fixesBefore, ...fixesAfter]);
      expect(track).toMatchObject({ distanceM: 1800, durationSec: 600 });
    });

    it('does not count when the run was paused', () => {
      const track = measureFixes(fixesBefore, fixesAfter);
      expect(track).toMatchObject({ distanceM: 1500, durationSec: 500 });
    });
  });

  it('adds nothing for a jump of 500 m in 5 s that stays', () => {
    const fixes = createFixes({ durationSec: 600 }).map((fix, index) =>
      moveNorth(fix, Math.min(500, Math.max(0, index - 300) * 100)),
    );
    expect(measureFixes(fixes).distanceM).toBe(1785);
  });

  it('bridges a jump that returns within 5 s', () => {
    const fixes = createFixes({ durationSec: 600 }).map((fix, index) =>
      moveNorth(fix, index >= 300 && index < 304 ? 500 : 0),
    );
    expect(measureFixes(fixes).distanceM).toBe(1800);
  });

  it('gives the same result for repeated and unordered fixes', () => {
    const fixes = createFixes({ durationSec: 600 });
    const deliveredFixes = [...fixes.slice(0, 100), ...fixes.slice(300), ...fixes.slice(50, 300)];
    expect(measureFixes(deliveredFixes)).toEqual(measureFixes(fixes));
  });

  it('crosses the antimeridian', () => {
    const fixes = createFixes({ durationSec: 600, origin: { lat: -16.8, lon: 179.995 } });
    expect(measureFixes(fixes).distanceM).toBe(1800);
  });

  it('keeps no points for a runner who never moves', () => {
    const fixes = addNoise(createFixes({ durationSec: 600, speedMps: 0 }), { driftM: 2, seed: 1 });
    expect(measureFixes(fixes)).toMatchObject({ points: [], distanceM: 0, calories: 0 });
  });

  it.each([
    ['open sky', { driftM: 3, jitterM: 0.2 }, 5, 0.008],
    ['urban', { driftM: 6, jitterM: 0.6 }, 12, 0.022],
  ])('stays within the error target under %s noise', (_, noise, accuracyM, maxError) => {
    const fixes = createFixes({ durationSec: 1800, accuracyM });
    for (const seed of [11, 222, 3333]) {
      expectWithin(measureFixes(addNoise(fixes, { ...noise, seed })).distanceM, 5400, maxError);
    }
  });
});

describe('calories', () => {
  it('gives 462 kcal for 30 minutes at 10.5 km/h and 80 kg', () => {
    const track = measureFixes(createFixes({ durationSec: 1800, speedMps: 10.5 / 3.6 }));
    expect(track).toMatchObject({ distanceM: 5250, durationSec: 1800, calories: 462 });
  });

  it('takes each part of a run in its own band', () => {
    const fixes = createLegFixes([
      { durationSec: 900, speedMps: 2 },
      { durationSec: 900, speedMps: 4 },
    ]);
    expectWithin(measureFixes(fixes).calories, 168 + 269);
  });

  it('R5: earns nothing for a stop with 2 m of jitter', () => {
    const fixes = createLegFixes([
      { durationSec: 600 },
      { durationSec: 120, speedMps: 0 },
      { durationSec: 600 },
    ]);
    const stopFixes = addNoise(fixes.slice(601, 720), { jitterM: 2, seed: 5 });
    const track = measureFixes([...fixes.slice(0, 601), ...stopFixes, ...fixes.slice(720)]);
    expectWithin(track.distanceM, 3600);
    expectWithin(track.calories, 308);
  });

  it('R14: adds no distance and no calories for 2 km in a car', () => {
    const fixes = createLegFixes([
      { durationSec: 300 },
      { durationSec: 180, speedMps: 40 / 3.6 },
      { durationSec: 300 },
    ]);
    expect(measureFixes(fixes)).toMatchObject({ distanceM: 1800, calories: 154 });
  });

  it('N4: earns two beers when the steps sum to just under 300 kcal', () => {
    const snapshot = { ...SNAPSHOT, weightKgSnapshot: 299.99999999 / (11 * 1.05 * 0.5) };
    const { calories } = measureTrack([createFixes({ durationSec: 1800 })], snapshot);
    expect(calculateBeersEarned(calories, 150)).toBe(2);
  });
});

test('measureTrackInBatches reports progress and agrees with measureTrack', async () => {
  const fixes = createFixes({ durationSec: 9999 });
  const fractions: number[] = [];
  const track = await measureTrackInBatches([fixes], SNAPSHOT, async (fraction) => {
    fractions.push(fraction);
  });
  expect(fractions).toEqual([0.5, 1]);
  expect(track).toEqual(measureFixes(fixes));
});
