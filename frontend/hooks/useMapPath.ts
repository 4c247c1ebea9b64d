import { useMemo } from 'react';

import type { Coordinate, TrackPoint } from '../domain/models';
import {
  decodePolyline,
  MAX_MAP_VERTICES,
  simplifySegments,
  splitIntoSegments,
} from '../domain/polyline';

/** The path to draw for a workout: its track, or its preview while `points` is empty. */
export function useMapPath(points: TrackPoint[], previewPolylines: string[]): Coordinate[][] {
  return useMemo(
    () =>
      points.length > 0
        ? simplifySegments(splitIntoSegments(points), MAX_MAP_VERTICES)
        : previewPolylines.map(decodePolyline),
    [points, previewPolylines],
  );
}
