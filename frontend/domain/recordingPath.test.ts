import { addNoise, createFixes, SNAPSHOT, START_MS } from '../test/tracks';
import type { TrackPoint } from './models';
import { appendToPath } from './recordingPath';
import { measureTrack } from './track';

test('starts a new segment after a pause', () => {
  const segments = [0, 60_000].map((offsetMs) =>
    createFixes({ durationSec: 6, startMs: START_MS + offsetMs }),
  );
  const path = appendToPath([], measureTrack(segments, SNAPSHOT).points);
  expect(path.map((segment) => segment.length)).toEqual([3, 3]);
});

test('keeps a long path within 1,000 vertices, with both of its ends', () => {
  const fixes = addNoise(createFixes({ durationSec: 12_000 }), { driftM: 5, seed: 1 });
  const { points } = measureTrack([fixes], SNAPSHOT);
  let path: TrackPoint[][] = [];
  let maxVertexCount = 0;
  for (const point of points) {
    path = appendToPath(path, [point]);
    maxVertexCount = Math.max(maxVertexCount, path[0]?.length ?? 0);
  }
  expect(maxVertexCount).toBe(1000);
  expect([path[0]?.[0], path[0]?.at(-1)]).toEqual([points[0], points.at(-1)]);
});
