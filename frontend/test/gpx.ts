/** Builds GPX text for tests, flows and benchmarks, independently of the app's writer. */
import type { Coordinate } from '../domain/models';

export interface SamplePoint extends Coordinate {
  timestampMs?: number;
  /** XML that follows the point's `<time>`. */
  extra?: string;
}

interface TrackOptions {
  name?: string;
  type?: string;
}

function buildPoint({ lat, lon, timestampMs, extra = '' }: SamplePoint): string {
  const time =
    timestampMs === undefined ? '' : `<time>${new Date(timestampMs).toISOString()}</time>`;
  return `<trkpt lat="${lat.toFixed(7)}" lon="${lon.toFixed(7)}">${time}${extra}</trkpt>\n`;
}

export function buildGpxTrack(segments: SamplePoint[][], { name, type }: TrackOptions = {}) {
  return [
    '<trk>',
    name === undefined ? '' : `<name>${name}</name>`,
    type === undefined ? '' : `<type>${type}</type>`,
    ...segments.map((points) => `<trkseg>\n${points.map(buildPoint).join('')}</trkseg>`),
    '</trk>\n',
  ].join('');
}

export function buildGpxDocument(body: string, creator = 'Test watch'): string {
  return `<?xml version="1.0" encoding="UTF-8"?>
<gpx version="1.1" creator="${creator}" xmlns="http://www.topografix.com/GPX/1/1">
${body}</gpx>
`;
}

export function buildGpx(segments: SamplePoint[][], options?: TrackOptions): string {
  return buildGpxDocument(buildGpxTrack(segments, options));
}

export function removeTimestamps(points: SamplePoint[]): SamplePoint[] {
  return points.map(({ lat, lon }) => ({ lat, lon }));
}
