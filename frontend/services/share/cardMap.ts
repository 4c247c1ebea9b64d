/** The map on a share card: the path to draw, and the imagery under it. */
import type { Coordinate } from '../../domain/models';
import { hideStartAndFinish } from '../../domain/privacyZones';
import type { MapService, MapSnapshot, MapSnapshotRequest } from '../device/map';
import {
  calculateZoom,
  fitViewport,
  formatPathData,
  projectCoordinate,
} from '../device/plainMap/viewport';

export const CARD_MAP_SIZE = { width: 360, height: 300 };

/** The title covers the top edge, and the map's logo and credit the bottom one. */
const PADDING = { top: 52, right: 32, bottom: 34, left: 32 };
const MAX_ZOOM = 15.5;
const SNAPSHOT_TIMEOUT_MS = 5000;

interface CardMap {
  /** SVG path data within CARD_MAP_SIZE. */
  pathData: string;
  snapshotRequest: MapSnapshotRequest;
}

/** Returns null when no path is left to draw. */
export function createCardMap(path: Coordinate[][], shouldHideEnds: boolean): CardMap | null {
  const lines = shouldHideEnds ? hideStartAndFinish(path) : path;
  const [first, ...others] = lines.flat();
  if (!first) return null;

  // Only the visible lines set the framing, so it says nothing about the hidden parts.
  const viewport = fitViewport([first, ...others], CARD_MAP_SIZE, PADDING, MAX_ZOOM);
  return {
    pathData: formatPathData(
      lines.map((line) => line.map((coordinate) => projectCoordinate(viewport, coordinate))),
    ),
    snapshotRequest: { ...CARD_MAP_SIZE, center: viewport.center, zoom: calculateZoom(viewport) },
  };
}

/** Rejects after SNAPSHOT_TIMEOUT_MS, because a snapshot can wait for its tiles indefinitely. */
export function takeCardSnapshot(map: MapService, request: MapSnapshotRequest) {
  return new Promise<MapSnapshot>((resolve, reject) => {
    const timer = setTimeout(
      () => reject(new Error(`map snapshot timed out after ${SNAPSHOT_TIMEOUT_MS} ms`)),
      SNAPSHOT_TIMEOUT_MS,
    );
    map
      .takeSnapshot(request)
      .then(resolve, reject)
      .finally(() => clearTimeout(timer));
  });
}
