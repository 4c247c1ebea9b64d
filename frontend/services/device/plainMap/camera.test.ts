import type { MapViewProps } from '../map';
import { calculateViewport } from './camera';
import { calculateZoom, projectCoordinate } from './viewport';

const SIZE = { width: 400, height: 600 };
const PADDING = { top: 100, right: 0, bottom: 300, left: 0 };
const SOUTH = { lat: 51.5, lon: 0 };
const NORTH = { lat: 51.6, lon: 0 };

function getViewport(props: Partial<MapViewProps>) {
  return calculateViewport({ camera: 'fit', padding: PADDING, ...props }, SIZE)!;
}

test('fits the path between the panels, with a margin', () => {
  const viewport = getViewport({ path: [[SOUTH, NORTH]] });

  expect(projectCoordinate(viewport, NORTH)[1]).toBeCloseTo(128);
  expect(projectCoordinate(viewport, SOUTH)[1]).toBeCloseTo(272);
});

test('follows the user in the middle of the uncovered area', () => {
  const viewport = getViewport({ camera: 'follow', path: [[SOUTH, NORTH]], userPosition: NORTH });

  expect(projectCoordinate(viewport, NORTH).map(Math.round)).toEqual([200, 200]);
});

test('limits the zoom for a single point', () => {
  expect(calculateZoom(getViewport({ path: [[SOUTH]] }))).toBeCloseTo(15);
});

test('stays zoomed in on a path across the antimeridian', () => {
  const path = [
    [
      { lat: 0, lon: 179.999 },
      { lat: 0, lon: -179.999 },
    ],
  ];

  expect(calculateZoom(getViewport({ path }))).toBeCloseTo(15);
});

test('ignores a distant user when it fits a route', () => {
  const route = [SOUTH, NORTH];

  expect(getViewport({ route, userPosition: { lat: 40, lon: -74 } })).toEqual(
    getViewport({ route }),
  );
});

test('has no viewport without content', () => {
  expect(getViewport({})).toBeNull();
});
