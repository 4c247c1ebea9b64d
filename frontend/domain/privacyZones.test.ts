import fc from 'fast-check';

import { calculateDistanceM, calculatePathDistanceM, offsetCoordinate } from './geo';
import type { Coordinate } from './models';
import { hideStartAndFinish } from './privacyZones';

/** A grid node, so the zone around it has a radius of 271 m in every direction. */
const HOME = { lat: 0, lon: 0 };

function createLine(offsetsM: [number, number][], origin = HOME): Coordinate[] {
  return offsetsM.map(([eastM, northM]) => offsetCoordinate(origin, eastM, northM));
}

/** The least distance from `target` to any of 50 points along each edge. */
function calculateClearanceM(lines: Coordinate[][], target: Coordinate): number {
  const distancesM = lines.flatMap((line) =>
    line.slice(1).flatMap((to, index) => {
      const from = line[index] ?? to;
      return Array.from({ length: 51 }, (_, step) =>
        calculateDistanceM(target, {
          lat: from.lat + ((to.lat - from.lat) * step) / 50,
          lon: from.lon + ((to.lon - from.lon) * step) / 50,
        }),
      );
    }),
  );
  return Math.min(...distancesM);
}

function listLengthsM(lines: Coordinate[][]): number[] {
  return lines.map((line) => Math.round(calculatePathDistanceM(line)));
}

// prettier-ignore
describe('hideStartAndFinish', () => {
  it('cuts both ends of a straight run', () => {
    expect(listLengthsM(hideStartAndFinish([createLine([[0, 0], [2000, 0]])]))).toEqual([1459]);
  });

  it('cuts a mid-run pass that has no vertex near the start', () => {
    const line = createLine([[0, 0], [1000, 0], [-1000, 0], [-1000, 2000]]);

    expect(listLengthsM(hideStartAndFinish([line]))).toEqual([1459, 2459]);
  });

  it('keeps the gap of a pause', () => {
    const lines = [createLine([[0, 0], [1000, 0]]), createLine([[1500, 0], [3000, 0]])];

    expect(listLengthsM(hideStartAndFinish(lines))).toEqual([729, 1229]);
  });

  it('hides the whole of a run that stays near its start', () => {
    const lap = createLine([[0, 0], [0, 0], [150, 0], [150, 70], [0, 70], [0, 0]]);

    expect(hideStartAndFinish([lap])).toEqual([]);
  });

  it('returns nothing for a workout without a track', () => {
    expect(hideStartAndFinish([])).toEqual([]);
  });

  it('gives the same result for two doors in one street', () => {
    const hideFromDoor = (eastM: number) =>
      listLengthsM(hideStartAndFinish([createLine([[eastM, 0], [2000, 0], [eastM, 0]])]));

    expect(hideFromDoor(-40)).toEqual(hideFromDoor(45));
  });

  it('draws nothing within 200 m of either end, anywhere on Earth', () => {
    const offsetM = fc.integer({ min: -900, max: 900 });
    const origins = fc.record({
      lat: fc.double({ min: -75, max: 75, noNaN: true }),
      lon: fc.oneof(fc.double({ min: -180, max: 180, noNaN: true }), fc.constant(179.9995)),
    });
    const offsets = fc.array(fc.tuple(offsetM, offsetM), { minLength: 2, maxLength: 12 });

    fc.assert(
      fc.property(origins, offsets, (origin, offsetsM) => {
        const line = createLine(offsetsM, origin);
        const visibleLines = hideStartAndFinish([line]);
        for (const end of [line[0] ?? origin, line.at(-1) ?? origin]) {
          expect(calculateClearanceM(visibleLines, end)).toBeGreaterThan(199.9);
        }
      }),
      { seed: 5, numRuns: 300 },
    );
  });
});
