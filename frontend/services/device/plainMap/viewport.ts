/** A local flat projection, which is accurate enough at the scale of a run. */
import { calculateDistanceM, offsetCoordinate } from '../../../domain/geo';
import type { Coordinate } from '../../../domain/models';
import type { MapPadding } from '../map';

const METRES_PER_DEGREE = calculateDistanceM({ lat: 0, lon: 0 }, { lat: 1, lon: 0 });
/** Keeps the scale finite when panels leave no room for the map. */
const MIN_CONTENT_SIZE = 40;

export type Vector = [x: number, y: number];

export interface Size {
  width: number;
  height: number;
}

export interface Viewport extends Size {
  /** The coordinate in the middle of the view. */
  center: Coordinate;
  metresPerPoint: number;
}

/** `zoom` is a Web Mercator level with 512-point tiles. */
export function calculateMetresPerPoint(zoom: number, lat: number): number {
  return (360 * METRES_PER_DEGREE * Math.cos((lat * Math.PI) / 180)) / (512 * 2 ** zoom);
}

export function calculateZoom({ center, metresPerPoint }: Viewport): number {
  return Math.log2(calculateMetresPerPoint(0, center.lat) / metresPerPoint);
}

/** Returns the metres east and north from `origin` to `target`. */
export function calculateOffsetM(origin: Coordinate, target: Coordinate): Vector {
  const lonDelta = ((target.lon - origin.lon + 540) % 360) - 180;
  return [
    lonDelta * METRES_PER_DEGREE * Math.cos((origin.lat * Math.PI) / 180),
    (target.lat - origin.lat) * METRES_PER_DEGREE,
  ];
}

export function projectOffset(viewport: Viewport, [eastM, northM]: Vector): Vector {
  const { width, height, metresPerPoint } = viewport;
  return [width / 2 + eastM / metresPerPoint, height / 2 - northM / metresPerPoint];
}

export function projectCoordinate(viewport: Viewport, coordinate: Coordinate): Vector {
  return projectOffset(viewport, calculateOffsetM(viewport.center, coordinate));
}

/** Moves the map's content right and down by the given points. */
export function panViewport(viewport: Viewport, [x, y]: Vector): Viewport {
  const { center, metresPerPoint } = viewport;
  return { ...viewport, center: offsetCoordinate(center, -x * metresPerPoint, y * metresPerPoint) };
}

/** Shows `origin` and `coordinates` within the padding, no closer than `maxZoom`. */
export function fitViewport(
  [origin, ...coordinates]: [Coordinate, ...Coordinate[]],
  size: Size,
  { top, right, bottom, left }: MapPadding,
  maxZoom: number,
): Viewport {
  const offsets = coordinates.map((coordinate) => calculateOffsetM(origin, coordinate));
  const eastsM = [0, ...offsets.map(([eastM]) => eastM)];
  const northsM = [0, ...offsets.map(([, northM]) => northM)];
  const [westM, eastM] = [Math.min(...eastsM), Math.max(...eastsM)];
  const [southM, northM] = [Math.min(...northsM), Math.max(...northsM)];
  const metresPerPoint = Math.max(
    (eastM - westM) / Math.max(MIN_CONTENT_SIZE, size.width - left - right),
    (northM - southM) / Math.max(MIN_CONTENT_SIZE, size.height - top - bottom),
    calculateMetresPerPoint(maxZoom, origin.lat),
  );
  const center = offsetCoordinate(origin, (westM + eastM) / 2, (southM + northM) / 2);
  return panViewport({ ...size, center, metresPerPoint }, [(left - right) / 2, (top - bottom) / 2]);
}

export function formatPathData(polylines: Vector[][]): string {
  return polylines
    .filter((polyline) => polyline.length > 0)
    .map((polyline) => `M${polyline.map(([x, y]) => `${x.toFixed(1)} ${y.toFixed(1)}`).join('L')}`)
    .join('');
}
