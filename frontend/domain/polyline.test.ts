import fc from 'fast-check';

import { createTrack } from '../test/tracks';
import { offsetCoordinate } from './geo';
import {
  decodePolyline,
  encodePolyline,
  simplifyPath,
  simplifySegments,
  splitIntoSegments,
  unwrapLongitudes,
} from './polyline';

const ORIGIN = { lat: 51.5, lon: -0.1 };

function createPath(pointCount: number, getOffsetM: (index: number) => [number, number]) {
  return Array.from({ length: pointCount }, (_, index) =>
    offsetCoordinate(ORIGIN, ...getOffsetM(index)),
  );
}

describe('encoded polylines', () => {
  // The example from the format's documentation.
  const text = '_p~iF~ps|U_ulLnnqC_mqNvxq`@';
  const coordinates = [
    { lat: 38.5, lon: -120.2 },
    { lat: 40.7, lon: -120.95 },
    { lat: 43.252, lon: -126.453 },
  ];

  it('encodes latitude first, at precision 5', () => {
    expect(encodePolyline(coordinates)).toBe(text);
  });

  it('decodes to coordinates', () => {
    expect(decodePolyline(text)).toEqual(coordinates);
  });
});

describe('splitIntoSegments', () => {
  it('starts a segment wherever segmentIndex changes', () => {
    const points = [0, 0, 1, 3, 3].map((segmentIndex) => ({ segmentIndex }));

    expect(splitIntoSegments(points).map((segment) => segment.length)).toEqual([2, 1, 2]);
  });
});

describe('unwrapLongitudes', () => {
  it('continues past 180 degrees', () => {
    const path = [179.5, -179.5].map((lon) => ({ lat: 0, lon }));

    expect(unwrapLongitudes(path).map(({ lon }) => lon)).toEqual([179.5, 180.5]);
  });
});

describe('simplifyPath', () => {
  it('leaves a path within the limit unchanged', () => {
    const path = createPath(100, (index) => [index, 0]);

    expect(simplifyPath(path, 100)).toEqual(path);
  });

  it('keeps the ends and the corner of an L-shaped path', () => {
    const path = createPath(201, (index) => [Math.min(index, 100), Math.max(0, index - 100)]);

    expect(simplifyPath(path, 10)).toEqual([path[0], path[100], path[200]]);
  });

  it('sees no corner at the antimeridian', () => {
    const path = Array.from({ length: 200 }, (_, index) =>
      offsetCoordinate({ lat: -16.8, lon: 179.995 }, index * 5, index * 5),
    );

    expect(simplifyPath(path, 10)).toEqual([path[0], path[199]]);
  });

  it('handles a widening zigzag, the worst case for recursion depth', () => {
    const path = createPath(20_000, (index) => [index * 5, (index % 2) * (10 + index / 1000)]);

    expect(simplifyPath(path, 2_000).length).toBeLessThanOrEqual(2_000);
  });

  it('does not collapse more laps than it has vertices', () => {
    const path = createPath(8_000, (index) => [
      60 * Math.cos((index * Math.PI) / 20),
      60 * Math.sin((index * Math.PI) / 20),
    ]);

    expect(simplifyPath(path, 100).length).toBeGreaterThan(50);
  });
});

describe('simplifySegments', () => {
  it('keeps segments apart', () => {
    const segments = splitIntoSegments(
      createTrack([
        { durationSec: 200, speedMps: 3 },
        { durationSec: 60, speedMps: 1, isPaused: true },
        { durationSec: 200, speedMps: 3 },
      ]),
    );

    expect(simplifySegments(segments, 100)).toEqual(
      segments.map((segment) => [segment[0], segment.at(-1)]),
    );
  });

  it('keeps the longest gap open when it must join segments', () => {
    const segments = [0, 20, 40, 5_000, 5_020].map((startM) =>
      createPath(10, (index) => [startM + index, 0]),
    );

    const startPoints = simplifySegments(segments, 8).map((segment) => segment[0]);

    expect(startPoints).toEqual([segments[0]?.[0], segments[3]?.[0]]);
  });

  it('never exceeds the limit', () => {
    const offsetM = fc.integer({ min: -2_000, max: 2_000 });
    const coordinate = fc
      .tuple(offsetM, offsetM)
      .map(([eastM, northM]) => offsetCoordinate(ORIGIN, eastM, northM));
    const segments = fc.array(fc.array(coordinate, { maxLength: 40, size: 'max' }), {
      maxLength: 30,
      size: 'max',
    });

    fc.assert(
      fc.property(segments, fc.integer({ min: 4, max: 100 }), (input, maxVertices) => {
        expect(simplifySegments(input, maxVertices).flat().length).toBeLessThanOrEqual(maxVertices);
      }),
      { seed: 1, numRuns: 50 },
    );
  });
});
