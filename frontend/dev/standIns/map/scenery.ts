/** A made-up town of streets, parks and a river. It repeats, so every place has a map. */
import { BLOCK_SIZE_M, GRID_ROTATION_RAD, LOOP_START, rotateVector } from '../loop';
import {
  calculateOffsetM,
  formatPathData,
  projectOffset,
  type Vector,
  type Viewport,
} from '../../../services/device/plainMap/viewport';

interface SceneryLayer {
  d: string;
  fill: string;
  stroke: string;
  strokeWidth: number;
}

const PALETTES = {
  light: { land: '#EFE9DC', park: '#D3E3C0', water: '#C3DBE6', street: '#FBF9F3' },
  dark: { land: '#1D1813', park: '#1F2B1D', water: '#17272F', street: '#2D261E' },
};

/** All lengths below are in blocks. */
const TILE_SIZE = 22;
const AVENUE_INTERVAL = 5;
const RIVER_Y = -3.2;
const RIVER_STEP = 0.25;
const PARKS: [west: number, south: number, east: number, north: number][] = [
  [4, 5, 7, 8],
  [-4, 7, -1, 11],
  [9, 11, 13, 13],
  [11, 1, 13, 3],
  [-7, 1, -5, 3],
  [1, 13, 3, 15],
  [1, 1, 2, 2],
];
/** Zoomed out further than this, the town is drawn at a coarser scale. */
const MIN_BLOCK_SIZE_POINTS = 11;

function listMultiples(step: number, center: number, radius: number): number[] {
  const firstIndex = Math.floor((center - radius) / step);
  const count = Math.ceil((2 * radius) / step) + 2;
  return Array.from({ length: count }, (_, index) => (firstIndex + index) * step);
}

function createStreets(interval: number, [x, y]: Vector, radius: number): Vector[][] {
  return [
    ...listMultiples(interval, x, radius).map((streetX): Vector[] => [
      [streetX, y - radius],
      [streetX, y + radius],
    ]),
    ...listMultiples(interval, y + 1, radius).map((streetY): Vector[] => [
      [x - radius, streetY - 1],
      [x + radius, streetY - 1],
    ]),
  ];
}

function createParks([x, y]: Vector, radius: number): Vector[][] {
  const tileRadius = radius + TILE_SIZE;
  return listMultiples(TILE_SIZE, x, tileRadius).flatMap((tileX) =>
    listMultiples(TILE_SIZE, y, tileRadius).flatMap((tileY) =>
      PARKS.map(([west, south, east, north]): Vector[] => [
        [tileX + west, tileY + south],
        [tileX + west, tileY + north],
        [tileX + east, tileY + north],
        [tileX + east, tileY + south],
      ]),
    ),
  );
}

function createRivers([x, y]: Vector, radius: number): Vector[][] {
  const bankXs = listMultiples(RIVER_STEP, x, radius);
  return listMultiples(TILE_SIZE * 2, y, radius).map((tileY) => {
    const createBank = (offset: number, phase: number) =>
      bankXs.map((bankX): Vector => {
        const meander = 0.65 * Math.sin(bankX / 2.1 + phase) + 0.3 * Math.sin(bankX / 5.3);
        return [bankX, tileY + RIVER_Y + offset + meander];
      });
    return [...createBank(0.6, 1), ...createBank(-0.9, 1.4).reverse()];
  });
}

/** Returns SVG paths in drawing order. */
export function createScenery(viewport: Viewport, isDark: boolean): SceneryLayer[] {
  const { width, height, metresPerPoint } = viewport;
  const zoomOutRatio = (MIN_BLOCK_SIZE_POINTS * metresPerPoint) / BLOCK_SIZE_M;
  const blockM = BLOCK_SIZE_M * 2 ** Math.max(0, Math.ceil(Math.log2(zoomOutRatio)));
  const blockPoints = blockM / metresPerPoint;
  const [eastM, northM] = calculateOffsetM(LOOP_START, viewport.center);
  const center = rotateVector([eastM / blockM, northM / blockM], -GRID_ROTATION_RAD);
  const radius = Math.hypot(width, height) / 2 / blockPoints;

  function projectBlock([x, y]: Vector): Vector {
    const offsetM: Vector = [(x - center[0]) * blockM, (y - center[1]) * blockM];
    return projectOffset(viewport, rotateVector(offsetM, GRID_ROTATION_RAD));
  }
  const formatShapes = (shapes: Vector[][]) =>
    formatPathData(shapes.map((shape) => shape.map(projectBlock)));

  const palette = PALETTES[isDark ? 'dark' : 'light'];
  const createArea = (d: string, fill: string) => ({ d, fill, stroke: 'none', strokeWidth: 0 });
  const createRoads = (interval: number, strokeWidth: number) => ({
    d: formatShapes(createStreets(interval, center, radius)),
    fill: 'none',
    stroke: palette.street,
    strokeWidth,
  });
  const streetWidth = Math.min(5, blockPoints / 14);

  return [
    createArea(`M0 0H${width}V${height}H0Z`, palette.land),
    createRoads(1, streetWidth),
    createArea(formatShapes(createParks(center, radius)), palette.park),
    createArea(formatShapes(createRivers(center, radius)), palette.water),
    createRoads(AVENUE_INTERVAL, streetWidth * 2.5),
  ];
}
