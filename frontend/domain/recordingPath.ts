/** The path that the live map draws, at a bounded size however long the run is. */

import type { TrackPoint } from './models';
import { MAX_MAP_VERTICES, simplifySegments } from './polyline';

/** The path and a route overlay share the map's vertex limit. */
const MAX_LIVE_PATH_VERTICES = MAX_MAP_VERTICES / 2;
export const MAX_OVERLAY_VERTICES = MAX_MAP_VERTICES - MAX_LIVE_PATH_VERTICES;

/** Leaves room for many appended points, so that simplifying is rare. */
const SIMPLIFIED_VERTEX_COUNT = MAX_LIVE_PATH_VERTICES / 2;

/** Returns a new path, or `path` itself when `points` is empty. */
export function appendToPath(path: TrackPoint[][], points: readonly TrackPoint[]): TrackPoint[][] {
  if (points.length === 0) return path;

  let lastSegment = path.at(-1)?.slice() ?? [];
  const segments = [...path.slice(0, -1), lastSegment];
  for (const point of points) {
    const previousPoint = lastSegment.at(-1);
    if (previousPoint && previousPoint.segmentIndex !== point.segmentIndex) {
      lastSegment = [];
      segments.push(lastSegment);
    }
    lastSegment.push(point);
  }

  const vertexCount = segments.reduce((count, segment) => count + segment.length, 0);
  return vertexCount > MAX_LIVE_PATH_VERTICES
    ? simplifySegments(segments, SIMPLIFIED_VERTEX_COUNT)
    : segments;
}
