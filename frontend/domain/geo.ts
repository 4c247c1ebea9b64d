/** Distances and offsets on a spherical Earth. */

import type { Coordinate } from './models';

const EARTH_RADIUS_M = 6_371_000;
const RADIANS_PER_DEGREE = Math.PI / 180;

export const METRES_PER_LAT_DEGREE = EARTH_RADIUS_M * RADIANS_PER_DEGREE;

/** The haversine distance. It is periodic in longitude, so the antimeridian is no special case. */
export function calculateDistanceM(from: Coordinate, to: Coordinate): number {
  const latTerm = Math.sin(((to.lat - from.lat) * RADIANS_PER_DEGREE) / 2) ** 2;
  const lonTerm = Math.sin(((to.lon - from.lon) * RADIANS_PER_DEGREE) / 2) ** 2;
  const lonScale = Math.cos(from.lat * RADIANS_PER_DEGREE) * Math.cos(to.lat * RADIANS_PER_DEGREE);
  // Rounding can push the sum past 1 for antipodal points.
  return 2 * EARTH_RADIUS_M * Math.asin(Math.sqrt(Math.min(1, latTerm + lonScale * lonTerm)));
}

export function calculatePathDistanceM(path: readonly Coordinate[]): number {
  return path.reduce(
    (distanceM, vertex, index) => distanceM + calculateDistanceM(path[index - 1] ?? vertex, vertex),
    0,
  );
}

export function calculateSpeedKmh(distanceM: number, durationMs: number): number {
  return durationMs > 0 ? (distanceM / durationMs) * 3600 : 0;
}

export function calculateMetresPerLonDegree(lat: number): number {
  return METRES_PER_LAT_DEGREE * Math.cos(lat * RADIANS_PER_DEGREE);
}

/** The equivalent of `lon` that lies within 180° of `referenceLon`. */
export function wrapLongitude(lon: number, referenceLon = 0): number {
  return lon - 360 * Math.round((lon - referenceLon) / 360);
}

/** A planar approximation, good for offsets of some kilometres. */
export function offsetCoordinate(origin: Coordinate, eastM: number, northM: number): Coordinate {
  return {
    lat: origin.lat + northM / METRES_PER_LAT_DEGREE,
    lon: wrapLongitude(origin.lon + eastM / calculateMetresPerLonDegree(origin.lat)),
  };
}
