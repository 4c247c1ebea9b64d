/** Writes runs and routes as GPX 1.1. */
import { formatWorkoutTitle } from '../format';
import type { Coordinate, Route, TrackPoint, Workout } from '../models';
import { decodePolyline } from '../polyline';
import { RECORDING_NAMESPACE, type RecordingExtension } from './recordingExtension';

const POINTS_PER_CHUNK = 2_000;

// XML 1.0 has no representation for these characters, not even an escaped one.
const FORBIDDEN_CHARACTERS = /[^\t\n\r\u0020-\ufffd]/g;

function escapeXml(text: string): string {
  return text
    .replace(FORBIDDEN_CHARACTERS, '')
    .replace(/&/g, '&amp;')
    .replace(/</g, '&lt;')
    .replace(/>/g, '&gt;');
}

function formatTime(timestampMs: number): string {
  return `<time>${new Date(timestampMs).toISOString()}</time>`;
}

/** Seven decimals are about one centimetre. */
function formatPoint({ lat, lon }: Coordinate, children = ''): string {
  return `      <trkpt lat="${lat.toFixed(7)}" lon="${lon.toFixed(7)}">${children}</trkpt>\n`;
}

function formatTrackPoint(point: TrackPoint): string {
  const elevation = point.altitudeM === null ? '' : `<ele>${point.altitudeM.toFixed(1)}</ele>`;
  return formatPoint(point, elevation + formatTime(point.timestampMs));
}

function formatHeader(name: string, createdAtMs: number, trackFields = ''): string {
  return `<?xml version="1.0" encoding="UTF-8"?>
<gpx version="1.1" creator="Hopmile" xmlns="http://www.topografix.com/GPX/1/1" xmlns:hopmile="${RECORDING_NAMESPACE}">
  <metadata>${formatTime(createdAtMs)}</metadata>
  <trk>
    <name>${escapeXml(name)}</name>
    <type>running</type>
${trackFields}    <trkseg>
`;
}

const SEGMENT_BREAK = '    </trkseg>\n    <trkseg>\n';
const FOOTER = '    </trkseg>\n  </trk>\n</gpx>\n';

function formatRecording(recording: RecordingExtension): string {
  const attributes = Object.entries(recording).map(([name, value]) => `${name}="${value}"`);
  return `    <extensions><hopmile:recording ${attributes.join(' ')}/></extensions>\n`;
}

/** A piece of a file's text, and the fraction of the file that is written with it. */
export interface TextChunk {
  text: string;
  progress: number;
}

/** Yields the file in chunks, so that a long track does not block the screen. */
export function* writeRunGpx(
  workout: Workout,
  points: readonly TrackPoint[],
): Generator<TextChunk> {
  const { startedAtMs, endedAtMs, utcOffsetMin, durationSec, pointCount } = workout;
  const recording = { startedAtMs, endedAtMs, utcOffsetMin, durationSec, pointCount };
  let text = formatHeader(formatWorkoutTitle(workout), startedAtMs, formatRecording(recording));

  for (const [index, point] of points.entries()) {
    const previous = points[index - 1];
    if (previous && previous.segmentIndex !== point.segmentIndex) text += SEGMENT_BREAK;
    text += formatTrackPoint(point);
    if ((index + 1) % POINTS_PER_CHUNK === 0) {
      yield { text, progress: index / points.length };
      text = '';
    }
  }
  yield { text: text + FOOTER, progress: 1 };
}

/** A track without timestamps, which more watches and apps follow than they do `<rte>`. */
export function writeRouteGpx(route: Route): string {
  const points = decodePolyline(route.polyline).map((coordinate) => formatPoint(coordinate));
  return formatHeader(route.name, route.createdAtMs) + points.join('') + FOOTER;
}
