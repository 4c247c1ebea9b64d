import { offsetCoordinate } from '../domain/geo';
import type { Coordinate, TrackPoint } from '../domain/models';

export const TRACK_START_MS = Date.UTC(2027, 0, 14, 18, 5);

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

/** One point a second, due north, so that distances along the track are exact. */
export function createTrack(
  legs: readonly TrackLeg[],
  {
    origin = { lat: 40, lon: -0.04 },
    startMs = TRACK_START_MS,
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
