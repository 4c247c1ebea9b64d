import fc from 'fast-check';

import { SNAPSHOT, START_MS } from '../test/tracks';
import { calculatePathDistanceM, offsetCoordinate } from './geo';
import type { LocationFix } from './models';
import { splitIntoSegments } from './polyline';
import { measureTrack } from './track';
import { calculateStepSpeedKmh } from './trackFilter';

const PARAMETERS = { seed: 20_260_115, numRuns: 200 };

const createMostly = <Value>(usual: fc.Arbitrary<Value>, unusual: fc.Arbitrary<Value>) =>
  fc.oneof({ weight: 12, arbitrary: usual }, { weight: 1, arbitrary: unusual });

const offsetArbitrary = createMostly(
  fc.integer({ min: -2, max: 5 }),
  fc.integer({ min: -2000, max: 2000 }),
);

const stepArbitrary = fc.record({
  durationMs: createMostly(fc.constant(1000), fc.integer({ min: -5000, max: 120_000 })),
  eastM: offsetArbitrary,
  northM: offsetArbitrary,
  accuracyM: createMostly(fc.integer({ min: 1, max: 30 }), fc.constantFrom(null, -1, 0, 65, NaN)),
  isAfterPause: createMostly(fc.constant(false), fc.boolean()),
});

/** Random walks at the antimeridian, with jumps, gaps, bad fixes, clock changes and pauses. */
const segmentsArbitrary = fc.array(stepArbitrary, { maxLength: 200, size: 'max' }).map((steps) => {
  const segments: LocationFix[][] = [[]];
  let position = { lat: 40, lon: 179.9999 };
  let timestampMs = START_MS;
  for (const { durationMs, eastM, northM, accuracyM, isAfterPause } of steps) {
    position = offsetCoordinate(position, eastM, northM);
    timestampMs += durationMs;
    if (isAfterPause) segments.push([]);
    segments.at(-1)?.push({ ...position, timestampMs, accuracyM, altitudeM: null });
  }
  return segments;
});

const trackArbitrary = segmentsArbitrary.map((segments) => measureTrack(segments, SNAPSHOT));

function checkTracks(check: (track: ReturnType<typeof measureTrack>) => void) {
  fc.assert(fc.property(trackArbitrary, check), PARAMETERS);
}

test('the distance is the length of the accepted polylines', () => {
  checkTracks(({ points, distanceM }) => {
    const lengthsM = splitIntoSegments(points).map(calculatePathDistanceM);
    expect(Math.abs(distanceM - lengthsM.reduce((sum, m) => sum + m, 0))).toBeLessThan(0.51);
  });
});

test('points are accurate and strictly ordered in time', () => {
  checkTracks(({ points }) => {
    const invalidPoints = points.filter(
      ({ accuracyM, timestampMs }, index) =>
        !(accuracyM > 0 && accuracyM <= 30) || timestampMs <= (points[index - 1]?.timestampMs ?? 0),
    );
    expect(invalidPoints).toEqual([]);
  });
});

test('no step is faster than 25 km/h', () => {
  checkTracks(({ points }) => {
    const speedsKmh = splitIntoSegments(points).flatMap((segment) =>
      segment.map((point, index) => calculateStepSpeedKmh(segment[index - 1] ?? point, point)),
    );
    expect(Math.max(0, ...speedsKmh)).toBeLessThan(25.001);
  });
});

test('polylines are numbered without holes and have at least two points', () => {
  checkTracks(({ points }) => {
    splitIntoSegments(points).forEach((segment, index) => {
      expect(segment[1]?.segmentIndex).toBe(index);
    });
  });
});

test('calories stay between zero and the top band for the whole duration', () => {
  checkTracks(({ calories, durationSec }) => {
    expect(calories).toBeGreaterThanOrEqual(0);
    expect(calories).toBeLessThanOrEqual((1075.2 * durationSec) / 3600 + 1);
  });
});

test('the filter accepts its own output unchanged, as a GPX round trip needs', () => {
  checkTracks(({ points, distanceM }) => {
    const exportedPoints = points.map((point) => ({ ...point, accuracyM: 5 }));
    const imported = measureTrack(splitIntoSegments(exportedPoints), SNAPSHOT);
    expect(imported).toMatchObject({ points: exportedPoints, distanceM });
  });
});
