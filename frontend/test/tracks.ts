/** Generates location fixes for tests and benchmarks. */

import { offsetCoordinate } from '../domain/geo';
import type { Coordinate, LocationFix, ProfileSnapshot } from '../domain/models';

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
  const modulus = 2 ** 31 - 1;
  const correlation = Math.exp(-1 / 60);
  let state = seed;
  const sampleUniform = () => (state = (state * 48271) % modulus) / modulus;
  const sampleNormal = () =>
    Math.sqrt(-2 * Math.log(sampleUniform())) * Math.cos(2 * Math.PI * sampleUniform());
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
