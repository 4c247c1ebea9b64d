/** Reads GPX 1.0 and 1.1 into plain data, without judging whether it is a run. */
import { parser as createSaxParser, type Tag } from 'sax';

import type { Coordinate } from '../models';
import { GpxError } from './gpxError';
import {
  MIN_TIMESTAMP_MS,
  parseCoordinate,
  parseDecimalInRange,
  parseTimestampMs,
  parseUtcOffsetMin,
} from './gpxValues';
import { parseRecordingExtension, type RecordingExtension } from './recordingExtension';

const SLICE_LENGTH = 32 * 1024;
const ALTITUDE_RANGE_M = [-500, 9_000] as const;
const HEART_RATE_RANGE_BPM = [30, 250] as const;

export interface GpxPoint extends Coordinate {
  timestampMs: number | null;
  altitudeM: number | null;
  heartRateBpm: number | null;
}

export interface GpxTrack {
  name: string | null;
  /** The text of `<type>` or of an `activity` extension. */
  activityType: string | null;
  segments: GpxPoint[][];
}

export interface GpxDocument {
  creator: string;
  name: string | null;
  tracks: GpxTrack[];
  /** Each `<rte>`, as a track of one segment. */
  routes: GpxTrack[];
  /** The zone of the first timestamp, unless that is UTC. */
  utcOffsetMin: number | null;
  /** The first `<time>` of a point that is not ISO 8601. */
  invalidTimeText: string | null;
  recording: RecordingExtension | null;
}

function createNotGpxError(): GpxError {
  return new GpxError('notGpx', 'This is not a GPX file. Export the run as GPX and try again.');
}

/** Collects a document from SAX events. Elements match by local name, whatever their prefix. */
function createDocumentBuilder() {
  const document: GpxDocument = {
    creator: '',
    name: null,
    tracks: [],
    routes: [],
    utcOffsetMin: null,
    invalidTimeText: null,
    recording: null,
  };
  const openElements: string[] = [];
  let hasRoot = false;
  let hasTimestamp = false;
  let track: GpxTrack | null = null;
  let point: GpxPoint | null = null;
  let text = '';

  function startTrack(tracks: GpxTrack[]) {
    track = { name: null, activityType: null, segments: [[]] };
    tracks.push(track);
  }

  function startPoint(attributes: Tag['attributes']) {
    const coordinate = parseCoordinate(attributes.lat, attributes.lon);
    if (!coordinate) return;
    const { lat, lon } = coordinate;
    point = { lat, lon, timestampMs: null, altitudeM: null, heartRateBpm: null };
    track?.segments.at(-1)?.push(point);
  }

  function openElement({ name, attributes }: Tag) {
    const element = name.slice(name.indexOf(':') + 1).toLowerCase();
    if (!hasRoot) {
      if (element !== 'gpx') throw createNotGpxError();
      hasRoot = true;
      document.creator = attributes.creator ?? '';
    }
    openElements.push(element);
    text = '';

    if (element === 'trkpt' || element === 'rtept') startPoint(attributes);
    else if (element === 'trkseg') track?.segments.push([]);
    else if (element === 'trk') startTrack(document.tracks);
    else if (element === 'rte') startTrack(document.routes);
    else if (element === 'recording') document.recording = parseRecordingExtension(attributes);
  }

  function readTime(target: GpxPoint, value: string) {
    const timestampMs = parseTimestampMs(value);
    if (timestampMs === null) {
      document.invalidTimeText ??= value;
    } else if (timestampMs >= MIN_TIMESTAMP_MS) {
      target.timestampMs = timestampMs;
      if (!hasTimestamp) document.utcOffsetMin = parseUtcOffsetMin(value);
      hasTimestamp = true;
    }
  }

  function readPointField(target: GpxPoint, element: string, parent: string, value: string) {
    if (element === 'time' && parent === 'trkpt') {
      readTime(target, value);
    } else if (element === 'ele') {
      target.altitudeM = parseDecimalInRange(value, ...ALTITUDE_RANGE_M);
    } else if (element === 'hr' || element === 'heartrate') {
      target.heartRateBpm = parseDecimalInRange(value, ...HEART_RATE_RANGE_BPM);
    }
  }

  function readTrackField(target: GpxTrack, element: string, parent: string, value: string) {
    const isDirectChild = parent === 'trk' || parent === 'rte';
    if (element === 'name' && isDirectChild) target.name = value;
    else if ((element === 'type' && isDirectChild) || element === 'activity') {
      target.activityType = value;
    }
  }

  function closeElement() {
    const element = openElements.pop() ?? '';
    const parent = openElements.at(-1) ?? '';
    const value = text.trim();
    text = '';

    if (element === 'trkpt' || element === 'rtept') point = null;
    else if (element === 'trk' || element === 'rte') track = null;
    else if (value === '') return;
    else if (point) readPointField(point, element, parent, value);
    else if (track) readTrackField(track, element, parent, value);
    else if (element === 'name' && (parent === 'metadata' || parent === 'gpx')) {
      document.name = value;
    }
  }

  return {
    document,
    openElement,
    closeElement,
    appendText: (value: string) => {
      text += value;
    },
    hasRoot: () => hasRoot,
    isComplete: () => hasRoot && openElements.length === 0,
  };
}

/** Awaits `onProgress` after each slice, so that the caller can let the screen update. */
export async function parseGpx(
  text: string,
  onProgress: (fraction: number) => Promise<void>,
): Promise<GpxDocument> {
  const builder = createDocumentBuilder();
  const parser = createSaxParser(true);
  parser.onopentag = (tag) => builder.openElement(tag as Tag);
  parser.onclosetag = builder.closeElement;
  parser.ontext = builder.appendText;
  parser.oncdata = builder.appendText;
  parser.onerror = (error) => {
    if (!builder.hasRoot()) throw createNotGpxError();
    // Neither an unescaped "&" in a name nor padding after the root element affects the track.
    if (builder.isComplete() || error.message.includes('entity')) {
      parser.resume();
      return;
    }
    throw new GpxError(
      'malformed',
      `This file is damaged at line ${parser.line + 1}. Export it again.`,
    );
  };

  for (let start = 0; start < text.length; start += SLICE_LENGTH) {
    parser.write(text.slice(start, start + SLICE_LENGTH));
    await onProgress(Math.min(1, (start + SLICE_LENGTH) / text.length));
  }

  if (!builder.hasRoot()) throw createNotGpxError();
  if (!builder.isComplete()) {
    throw new GpxError('malformed', 'This file is cut off before its end. Export it again.');
  }
  return builder.document;
}
