import { createSvgPath } from './svgPath';

const SQUARE = { size: 100, padding: 10 };

function createSegment(...pairs: [number, number][]) {
  return pairs.map(([lat, lon]) => ({ lat, lon }));
}

test('draws north at the top', () => {
  expect(createSvgPath([createSegment([0, 0], [1, 0])], SQUARE)).toBe('M50.0 90.0L50.0 10.0');
});

test('does not join segments', () => {
  const segments = [createSegment([0, 0], [0, 1]), createSegment([0, 3], [0, 4])];
  expect(createSvgPath(segments, SQUARE)).toBe('M10.0 50.0L30.0 50.0M70.0 50.0L90.0 50.0');
});

test('keeps the direction across the antimeridian', () => {
  const segment = createSegment([0, 179.9], [0, -179.9]);
  expect(createSvgPath([segment], SQUARE)).toBe('M10.0 50.0L90.0 50.0');
});
