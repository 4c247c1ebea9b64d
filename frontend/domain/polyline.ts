/** Encoding, splitting and simplification of paths. */

import polyline from '@mapbox/polyline';
import simplify from 'simplify-js';

import { calculateMetresPerLonDegree, METRES_PER_LAT_DEGREE, wrapLongitude } from './geo';
import type { Coordinate } from './models';

export const MAX_PREVIEW_VERTICES = 100;
export const MAX_MAP_VERTICES = 2_000;
export const MAX_ROUTE_VERTICES = 10_000;
export const MAX_TRACK_POINTS = 100_000;

const INITIAL_TOLERANCE_M = 0.5;
const TOLERANCE_GROWTH_FACTOR = 1.5;
/** A tolerance above this fraction of the path's extent would collapse repeated laps to a point. */
const MAX_TOLERANCE_EXTENT_RATIO = 0.1;
/** Douglas-Peucker is recursive and quadratic at worst; fixed-size chunks bound both costs. */
const CHUNK_LENGTH = 256;
/** A very long path is first sampled down to this size, far above what the result can show. */
const MIN_SAMPLE_SIZE = 10_000;
const SAMPLE_SIZE_RATIO = 10;
const MIN_VERTICES_PER_SEGMENT = 4;

/** A source point on a local plane, in metres. */
interface Vertex<Point> {
  x: number;
  y: number;
  point: Point;
}

export function encodePolyline(coordinates: readonly Coordinate[]): string {
  return polyline.encode(coordinates.map(({ lat, lon }) => [lat, lon]));
}

export function decodePolyline(text: string): Coordinate[] {
  return polyline.decode(text).map(([lat, lon]) => ({ lat, lon }));
}

/** Groups consecutive points that share a `segmentIndex`. */
export function splitIntoSegments<Point extends { segmentIndex: number }>(
  points: readonly Point[],
): Point[][] {
  const segments: Point[][] = [];
  let segment: Point[] = [];
  for (const point of points) {
    if (point.segmentIndex !== segment[0]?.segmentIndex) {
      segment = [];
      segments.push(segment);
    }
    segment.push(point);
  }
  return segments;
}

/** Makes longitudes continuous across the antimeridian. The results may lie outside ±180. */
export function unwrapLongitudes(coordinates: readonly Coordinate[]): Coordinate[] {
  const referenceLon = coordinates[0]?.lon ?? 0;
  return coordinates.map(({ lat, lon }) => ({ lat, lon: wrapLongitude(lon, referenceLon) }));
}

/** Returns at most `maxVertices` of the given points, the first and the last among them. */
export function simplifyPath<Point extends Coordinate>(
  path: readonly Point[],
  maxVertices: number,
): Point[] {
  return simplifySegments([path], maxVertices).flat();
}

/**
 * Returns at most `maxVertices` of the given points over all segments. When there are too many
 * segments for that limit, those with the shortest gaps between them are joined.
 */
export function simplifySegments<Point extends Coordinate>(
  segments: readonly (readonly Point[])[],
  maxVertices: number,
): Point[][] {
  const nonEmptySegments = segments.filter((segment) => segment.length > 0);
  const origin = nonEmptySegments[0]?.[0];
  if (!origin || countVertices(nonEmptySegments) <= maxVertices) {
    return nonEmptySegments.map((segment) => [...segment]);
  }

  let lines = joinClosestLines(
    nonEmptySegments.map((segment) => projectPoints(segment, origin)),
    Math.max(1, Math.floor(maxVertices / MIN_VERTICES_PER_SEGMENT)),
  );
  lines = sampleLines(lines, Math.max(MIN_SAMPLE_SIZE, maxVertices * SAMPLE_SIZE_RATIO));
  const maxToleranceM = calculateExtentM(lines) * MAX_TOLERANCE_EXTENT_RATIO;
  let toleranceM = INITIAL_TOLERANCE_M;
  while (countVertices(lines) > maxVertices && toleranceM <= maxToleranceM) {
    lines = lines.map((line) => simplifyLine(line, toleranceM));
    toleranceM *= TOLERANCE_GROWTH_FACTOR;
  }
  return sampleLines(lines, maxVertices).map((line) => line.map((vertex) => vertex.point));
}

function countVertices(lines: readonly (readonly unknown[])[]): number {
  return lines.reduce((count, line) => count + line.length, 0);
}

function projectPoints<Point extends Coordinate>(
  points: readonly Point[],
  origin: Coordinate,
): Vertex<Point>[] {
  const metresPerLonDegree = calculateMetresPerLonDegree(origin.lat);
  return points.map((point) => ({
    x: (wrapLongitude(point.lon, origin.lon) - origin.lon) * metresPerLonDegree,
    y: (point.lat - origin.lat) * METRES_PER_LAT_DEGREE,
    point,
  }));
}

/** The largest offset from the origin along either axis. */
function calculateExtentM(lines: Vertex<unknown>[][]): number {
  let extentM = 0;
  for (const line of lines) {
    for (const { x, y } of line) {
      extentM = Math.max(extentM, Math.abs(x), Math.abs(y));
    }
  }
  return extentM;
}

function joinClosestLines<Point>(lines: Vertex<Point>[][], maxLines: number): Vertex<Point>[][] {
  if (lines.length <= maxLines) {
    return lines;
  }
  const gaps = lines.map((line, index) => {
    const from = lines[index - 1]?.at(-1);
    const to = line[0];
    return { index, lengthM: from && to ? Math.hypot(to.x - from.x, to.y - from.y) : Infinity };
  });
  const startIndexes = gaps
    .sort((left, right) => right.lengthM - left.lengthM)
    .slice(0, maxLines)
    .map((gap) => gap.index)
    .sort((left, right) => left - right);
  return startIndexes.map((start, index) => lines.slice(start, startIndexes[index + 1]).flat());
}

function simplifyLine<Point>(line: Vertex<Point>[], toleranceM: number): Vertex<Point>[] {
  const simplifiedLine = line.slice(0, 1);
  for (let start = 0; start < line.length - 1; start += CHUNK_LENGTH) {
    // simplify-js returns the objects that it was given, although its types name only x and y.
    const chunk = simplify(line.slice(start, start + CHUNK_LENGTH + 1), toleranceM, true);
    simplifiedLine.push(...(chunk.slice(1) as Vertex<Point>[]));
  }
  return simplifiedLine;
}

/** Keeps each line's ends and every nth vertex, so that at most `maxVertices` remain. */
function sampleLines<Item>(lines: Item[][], maxVertices: number): Item[][] {
  const vertexCount = countVertices(lines);
  if (vertexCount <= maxVertices) {
    return lines;
  }
  const stride = Math.ceil(vertexCount / (maxVertices - 2 * lines.length));
  return lines.map((line) =>
    line.filter((_, index) => index % stride === 0 || index === line.length - 1),
  );
}
