/** The simulated runner's loop, laid out on the made-up street grid that the map draws. */
import { offsetCoordinate } from '../../domain/geo';
import type { Coordinate } from '../../domain/models';
import type { Vector } from '../../services/device/plainMap/viewport';

export const LOOP_START: Coordinate = { lat: 51.539, lon: -0.04 };
export const LOOP_LENGTH_M = 5250;
/** The grid's anticlockwise rotation from north. */
export const GRID_ROTATION_RAD = (6 * Math.PI) / 180;

/** In blocks east and north of the start. */
const CORNERS: Vector[] = [
  [0, 4],
  [3, 5],
  [3, 9],
  [8, 9],
  [8, 4],
  [5, 3],
  [5, -1],
  [0, -1],
];
const CORNER_RADIUS_BLOCKS = 0.7;
const CORNER_STEP_COUNT = 16;

function interpolateVector([fromX, fromY]: Vector, [toX, toY]: Vector, fraction: number): Vector {
  return [fromX + (toX - fromX) * fraction, fromY + (toY - fromY) * fraction];
}

function calculateLength([fromX, fromY]: Vector, [toX, toY]: Vector): number {
  return Math.hypot(toX - fromX, toY - fromY);
}

export function rotateVector([x, y]: Vector, angleRad: number): Vector {
  const [cos, sin] = [Math.cos(angleRad), Math.sin(angleRad)];
  return [x * cos - y * sin, x * sin + y * cos];
}

/** Replaces the corner with points on a quadratic Bézier curve. */
function roundCorner(corner: Vector, index: number): Vector[] {
  const stepTowards = (neighbour: Vector = corner) =>
    interpolateVector(corner, neighbour, CORNER_RADIUS_BLOCKS / calculateLength(corner, neighbour));
  const entry = stepTowards(CORNERS.at(index - 1));
  const exit = stepTowards(CORNERS[(index + 1) % CORNERS.length]);
  return Array.from({ length: CORNER_STEP_COUNT + 1 }, (_, stepIndex) => {
    const fraction = stepIndex / CORNER_STEP_COUNT;
    return interpolateVector(
      interpolateVector(entry, corner, fraction),
      interpolateVector(corner, exit, fraction),
      fraction,
    );
  });
}

function createEdges() {
  const origin: Vector = [0, 0];
  let from = origin;
  let endBlocks = 0;
  return [...CORNERS.flatMap(roundCorner), origin].map((to) => {
    const startBlocks = endBlocks;
    endBlocks += calculateLength(from, to);
    const edge = { from, to, startBlocks, endBlocks };
    from = to;
    return edge;
  });
}

const EDGES = createEdges();

export const BLOCK_SIZE_M = LOOP_LENGTH_M / Math.max(...EDGES.map((edge) => edge.endBlocks));

function getGridPosition(distanceBlocks: number): Vector {
  const edge = EDGES.find(({ endBlocks }) => distanceBlocks < endBlocks);
  if (!edge) return [0, 0];
  const fraction = (distanceBlocks - edge.startBlocks) / (edge.endBlocks - edge.startBlocks);
  return interpolateVector(edge.from, edge.to, fraction);
}

/** `distanceM` is measured clockwise from the start and may span several laps. */
export function getLoopPosition(distanceM: number): Coordinate & { altitudeM: number } {
  const lapDistanceM = distanceM % LOOP_LENGTH_M;
  const [east, north] = rotateVector(
    getGridPosition(lapDistanceM / BLOCK_SIZE_M),
    GRID_ROTATION_RAD,
  );
  const lapAngleRad = (2 * Math.PI * lapDistanceM) / LOOP_LENGTH_M;
  return {
    ...offsetCoordinate(LOOP_START, east * BLOCK_SIZE_M, north * BLOCK_SIZE_M),
    altitudeM: 28 - 14 * Math.cos(lapAngleRad) + 5 * Math.sin(3 * lapAngleRad),
  };
}
