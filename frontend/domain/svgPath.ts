import { wrapLongitude } from './geo';
import type { Coordinate } from './models';

interface Square {
  size: number;
  padding: number;
}

function getRange(values: number[]): { middle: number; span: number } {
  const min = values.reduce((a, b) => Math.min(a, b), Infinity);
  const max = values.reduce((a, b) => Math.max(a, b), -Infinity);
  return { middle: (min + max) / 2, span: max - min };
}

/** SVG path data that draws `segments` north-up, centred in a square. */
export function createSvgPath(segments: Coordinate[][], { size, padding }: Square): string {
  const origin = segments.flat()[0];
  if (!origin) return '';

  const lonScale = Math.cos((origin.lat * Math.PI) / 180);
  const projectedSegments = segments.map((segment) =>
    segment.map(({ lat, lon }) => ({
      // The offset wraps to ±180°, so a path across the antimeridian stays in one piece.
      x: wrapLongitude(lon - origin.lon) * lonScale,
      y: origin.lat - lat,
    })),
  );
  const points = projectedSegments.flat();
  const xRange = getRange(points.map(({ x }) => x));
  const yRange = getRange(points.map(({ y }) => y));
  const scale = (size - 2 * padding) / Math.max(xRange.span, yRange.span, Number.EPSILON);

  const formatPoint = ({ x, y }: { x: number; y: number }) =>
    [x - xRange.middle, y - yRange.middle]
      .map((offset) => (size / 2 + offset * scale).toFixed(1))
      .join(' ');
  return projectedSegments
    .filter((segment) => segment.length > 0)
    .map((segment) => `M${segment.map(formatPoint).join('L')}`)
    .join('');
}
