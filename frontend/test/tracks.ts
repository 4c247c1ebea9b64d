/** Generates location fixes and track points for tests and benchmarks. */

import { offsetCoordinate } from '../domain/geo';
import type { Coordinate, LocationFix, ProfileSnapshot, TrackPoint } from '../domain/models';

export const START_MS = Date.UTC(2026, 0, 15, 18);

export const SNAPSHOT: ProfileSnapshot = {
  weightKgSnapshot: 80,
  metMultiplier: 1,
  beerNameSnapshot: 'House Lager',
  beerKcalSnapshot: 150,
};

interface FixOptions {
  durationSec: number;
  speedMps?: number;
  startMs?: number;
  /** Metres east of `origin`. */
  startM?: number;
  accuracyM?: number | null;
  origin?: Coordinate;
}

/** One fix a second on a line due east, both ends included. */
export function createFixes({
  durationSec,
  speedMps = 3,
  startMs = START_MS,
  startM = 0,
  accuracyM = 5,
  origin = { lat: 51.5, lon: -0.12 },
}: FixOptions): LocationFix[] {
  return Array.from({ length: durationSec + 1 }, (_, second) => ({
    ...offsetCoordinate(origin, startM + second * speedMps, 0),
    timestampMs: startMs + second * 1000,
    accuracyM,
    altitudeM: null,
  }));
}

/** Joins legs end to start, without repeating the fix that two legs share. */
export function createLegFixes(
  legs: Pick<FixOptions, 'durationSec' | 'speedMps' | 'accuracyM'>[],
  startMs = START_MS,
): LocationFix[] {
  let elapsedSec = 0;
  let startM = 0;
  return legs.flatMap((leg, index) => {
    const fixes = createFixes({ ...leg, startMs: startMs + elapsedSec * 1000, startM });
    elapsedSec += leg.durationSec;
    startM += leg.durationSec * (leg.speedMps ?? 3);
    return index === 0 ? fixes : fixes.slice(1);
  });
}

export interface TrackLeg {
  durationSec: number;
  speedMps: number;
  /** Time and distance pass, but no point is recorded, and a new segment follows. */
  isPaused?: boolean;
}

interface TrackOptions {
  origin?: Coordinate;
  startMs?: number;
  getAltitudeM?: (distanceM: number) => number | null;
}

/** One accepted point a second, due north, so that distances along the track are exact. */
export function createTrack(
  legs: readonly TrackLeg[],
  {
    origin = { lat: 40, lon: -0.04 },
    startMs = START_MS,
    getAltitudeM = () => null,
  }: TrackOptions = {},
): TrackPoint[] {
  let distanceM = 0;
  let timestampMs = startMs;
  let segmentIndex = 0;
  const createPoint = (): TrackPoint => ({
    ...offsetCoordinate(origin, 0, distanceM),
    timestampMs,
    accuracyM: 5,
    altitudeM: getAltitudeM(distanceM),
    segmentIndex,
  });

  const points = [createPoint()];
  for (const { durationSec, speedMps, isPaused } of legs) {
    const stepSec = isPaused ? durationSec : 1;
    segmentIndex += isPaused ? 1 : 0;
    for (let elapsedSec = 0; elapsedSec < durationSec; elapsedSec += stepSec) {
      distanceM += speedMps * stepSec;
      timestampMs += stepSec * 1000;
      points.push(createPoint());
    }
  }
  return points;
}

/** Returns seeded, normally distributed values with mean 0 (Park-Miller and Box-Muller). */
export function createGaussianNoise(standardDeviation: number, seed = 1): () => number {
  const modulus = 2 ** 31 - 1;
  let state = seed;
  const getUniform = () => {
    state = (state * 48_271) % modulus;
    return state / modulus;
  };
  return () =>
    standardDeviation *
    Math.sqrt(-2 * Math.log(getUniform())) *
    Math.cos(2 * Math.PI * getUniform());
}

interface NoiseOptions {
  /** Standard deviation, per axis, of an error that changes over about a minute. */
  driftM?: number;
  /** Standard deviation, per axis, of an error that is independent for each fix. */
  jitterM?: number;
  /** A positive integer. */
  seed: number;
}

export function addNoise(
  fixes: LocationFix[],
  { driftM = 0, jitterM = 0, seed }: NoiseOptions,
): LocationFix[] {
  const correlation = Math.exp(-1 / 60);
  const sampleNormal = createGaussianNoise(1, seed);
  const advanceDrift = (errorM: number) =>
    errorM * correlation + sampleNormal() * driftM * Math.sqrt(1 - correlation ** 2);

  let eastM = 0;
  let northM = 0;
  return fixes.map((fix) => {
    eastM = advanceDrift(eastM);
    northM = advanceDrift(northM);
    const jitterEastM = sampleNormal() * jitterM;
    const jitterNorthM = sampleNormal() * jitterM;
    return { ...fix, ...offsetCoordinate(fix, eastM + jitterEastM, northM + jitterNorthM) };
  });
}

/** Passes when `actual` is within `fraction` of `expected`. */
export function expectWithin(actual: number | null | undefined, expected: number, fraction = 0.01) {
  expect(actual).toBeGreaterThanOrEqual(expected * (1 - fraction));
  expect(actual).toBeLessThanOrEqual(expected * (1 + fraction));
}
