/** Removes the parts of a path that would show where a run started or finished. */
import { calculateMetresPerLonDegree, METRES_PER_LAT_DEGREE } from './geo';
import type { Coordinate } from './models';
import { unwrapLongitudes } from './polyline';

const HIDDEN_RADIUS_M = 200;

/**
 * Three points on a circle give away its centre. A zone is therefore centred on the nearest node
 * of a grid, and widened so that it covers HIDDEN_RADIUS_M around any point of that grid cell.
 * Runs from one door share a zone, so comparing many cards reveals no more than one does.
 */
const GRID_SIZE_M = 100;
const ZONE_RADIUS_M = HIDDEN_RADIUS_M + GRID_SIZE_M * Math.SQRT1_2;

function snapToGrid(coordinate: Coordinate): Coordinate {
  const latStep = GRID_SIZE_M / METRES_PER_LAT_DEGREE;
  const lat = Math.round(coordinate.lat / latStep) * latStep;
  const lonStep = GRID_SIZE_M / calculateMetresPerLonDegree(lat);
  return { lat, lon: Math.round(coordinate.lon / lonStep) * lonStep };
}

function interpolateCoordinate(from: Coordinate, to: Coordinate, fraction: number): Coordinate {
  return {
    lat: from.lat + (to.lat - from.lat) * fraction,
    lon: from.lon + (to.lon - from.lon) * fraction,
  };
}

/** The fractions of the line from `from` to `to` at which it enters and leaves the zone. */
function intersectZone(from: Coordinate, to: Coordinate, center: Coordinate) {
  const metresPerLonDegree = calculateMetresPerLonDegree(center.lat);
  const x = (from.lon - center.lon) * metresPerLonDegree;
  const y = (from.lat - center.lat) * METRES_PER_LAT_DEGREE;
  const dx = (to.lon - from.lon) * metresPerLonDegree;
  const dy = (to.lat - from.lat) * METRES_PER_LAT_DEGREE;

  // The roots of |(x, y) + t (dx, dy)|² = ZONE_RADIUS_M².
  const a = dx * dx + dy * dy;
  const halfB = x * dx + y * dy;
  const discriminant = halfB * halfB - a * (x * x + y * y - ZONE_RADIUS_M ** 2);
  if (discriminant <= 0) return null;
  const entry = (-halfB - Math.sqrt(discriminant)) / a;
  const exit = (-halfB + Math.sqrt(discriminant)) / a;
  return entry < 1 && exit > 0 ? { entry, exit } : null;
}

/** Cuts lines rather than dropping vertices: one straight line can cross the whole zone. */
function removeZone(line: Coordinate[], center: Coordinate): Coordinate[][] {
  const pieces: Coordinate[][] = [];
  let piece: Coordinate[] = [];
  line.forEach((to, index) => {
    const from = line[index - 1];
    if (!from || (from.lat === to.lat && from.lon === to.lon)) return;
    const { entry, exit } = intersectZone(from, to, center) ?? { entry: 1, exit: null };
    if (entry > 0) {
      if (piece.length === 0) piece.push(from);
      piece.push(interpolateCoordinate(from, to, entry));
    }
    if (exit === null) return;
    pieces.push(piece);
    piece = exit < 1 ? [interpolateCoordinate(from, to, exit), to] : [];
  });
  return [...pieces, piece].filter(({ length }) => length > 0);
}

/**
 * Returns the lines without anything within 200 m of the first or the last point, passes in the
 * middle of the run included. Longitudes in the result may lie outside ±180.
 */
export function hideStartAndFinish(lines: Coordinate[][]): Coordinate[][] {
  const start = lines[0]?.[0];
  if (!start) return [];
  const unwrappedLines = lines.map((line) => unwrapLongitudes([start, ...line]).slice(1));
  const finish = unwrappedLines.at(-1)?.at(-1) ?? start;
  return unwrappedLines
    .flatMap((line) => removeZone(line, snapToGrid(start)))
    .flatMap((line) => removeZone(line, snapToGrid(finish)));
}
