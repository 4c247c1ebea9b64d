import { useMemo } from 'react';

import type { Coordinate } from '../domain/models';
import { decodePolyline, simplifyPath } from '../domain/polyline';
import { MAX_OVERLAY_VERTICES } from '../domain/recordingPath';
import { useSavedRoute } from './useRoutes';

/** A saved route's path for the map. Undefined without a route. */
export function useRouteOverlay(routeId: string | null): Coordinate[] | undefined {
  const polyline = useSavedRoute(routeId).data?.polyline;
  return useMemo(
    () => (polyline ? simplifyPath(decodePolyline(polyline), MAX_OVERLAY_VERTICES) : undefined),
    [polyline],
  );
}
