/** Turns the text of a GPX file into a run, or into a route when it has no timestamps. */
import { getUtcOffsetMin } from '../calendar';
import { calculatePathDistanceM } from '../geo';
import { summariseBpm } from '../heartRate';
import type { Coordinate, LocationFix, ProfileSnapshot, TrackPoint, Workout } from '../models';
import { createRunWorkout, isRunTooShort } from '../runWorkout';
import { isWithinServerLimits, MAX_DISTANCE_M } from '../serverLimits';
import { measureTrackInBatches } from '../track';
import { MAX_SPEED_KMH } from '../trackFilter';
import { checkGpxSize, GpxError } from './gpxError';
import { parseGpx, type GpxDocument, type GpxPoint, type GpxTrack } from './parseGpx';
import { measureSampling, splitAtPauses } from './pauses';
import { matchesTrack } from './recordingExtension';
import { detectSport } from './sport';
import { orderFixes } from './timestampOrder';

/** GPX has no accuracy in metres, and the exporting app has already dropped its poor fixes. */
const ASSUMED_ACCURACY_M = 5;
/** 3:00 per km. A faster track that does not declare itself a run is far more often a ride. */
const MAX_UNDECLARED_SPEED_KMH = 20;
/** People break into a run at about this speed. */
const MAX_WALKING_SPEED_KMH = 7;
const MAX_PAUSE_MS = 12 * 60 * 60 * 1000;
const MIN_ROUTE_DISTANCE_M = 50;
const PARSE_PROGRESS_RATIO = 0.85;

export interface GpxRun {
  kind: 'run';
  workout: Workout;
  points: TrackPoint[];
  /** The file names no sport and moves at walking pace, so only the runner knows what it was. */
  mayBeWalk: boolean;
}

export interface GpxRoute {
  kind: 'route';
  name: string | null;
  path: Coordinate[];
  distanceM: number;
}

interface ImportOptions {
  workoutId: string;
  snapshot: ProfileSnapshot;
  /** Awaited between slices of the work, with a fraction from 0 to 1. */
  onProgress?: (fraction: number) => Promise<void>;
}

function listPoints(tracks: readonly GpxTrack[]): GpxPoint[] {
  return tracks.flatMap((track) => track.segments.flat());
}

/** A route planner writes no timestamps, or the same one on every point. */
function isRecordedTrack(track: GpxTrack): boolean {
  const points = listPoints([track]);
  const timedPoints = points.filter((point) => point.timestampMs !== null);
  return (
    timedPoints.length > points.length / 2 &&
    timedPoints.some((point) => point.timestampMs !== timedPoints[0]?.timestampMs)
  );
}

function convertToFixes(points: readonly GpxPoint[]): LocationFix[] {
  return points.flatMap(({ lat, lon, timestampMs, altitudeM }) =>
    timestampMs === null ? [] : { lat, lon, timestampMs, altitudeM, accuracyM: ASSUMED_ACCURACY_M },
  );
}

function buildRoute(document: GpxDocument): GpxRoute {
  if (document.invalidTimeText !== null) {
    const example = Array.from(document.invalidTimeText).slice(0, 30).join('');
    throw new GpxError(
      'invalidTimestamps',
      `The timestamps in this file, such as “${example}”, are not in a form that GPX allows.`,
    );
  }
  // A planner that writes both puts the full path in the track and only its turns in the route.
  const tracks = listPoints(document.tracks).length > 1 ? document.tracks : document.routes;
  const path = listPoints(tracks).map(({ lat, lon }) => ({ lat, lon }));
  if (path.length < 2) {
    throw new GpxError(
      'noTrack',
      'This file holds no GPS track. For an indoor run, add a workout.',
    );
  }
  const distanceM = Math.round(calculatePathDistanceM(path));
  if (distanceM < MIN_ROUTE_DISTANCE_M) {
    throw new GpxError('tooShort', 'The path in this file is too short to be a run or a route.');
  }
  if (distanceM > MAX_DISTANCE_M) throw createTooLongError();
  return { kind: 'route', name: tracks[0]?.name ?? document.name, path, distanceM };
}

/** Of a file with several sports, such as a triathlon, only the running is imported. */
function selectRunTracks(tracks: GpxTrack[], creator: string) {
  const sports = tracks.map((track) => detectSport(track, creator));
  const isDeclaredRun = sports.some((sport) => sport.kind === 'run');
  const otherSport = sports.find((sport) => sport.kind === 'other');
  if (otherSport && !isDeclaredRun) {
    throw new GpxError(
      'otherSport',
      `This file says it is ${otherSport.description}. Only runs can be imported.`,
    );
  }
  return {
    runTracks: otherSport ? tracks.filter((_, index) => sports[index]?.kind === 'run') : tracks,
    isDeclaredRun,
  };
}

function findActiveIntervals(segments: LocationFix[][], maxSpeedKmh: number): LocationFix[][] {
  const fixes = orderFixes(segments);
  const sampling = measureSampling(fixes);
  if (sampling.speedKmh > maxSpeedKmh) {
    throw new GpxError('tooFast', 'This track is too fast to be a run. Only runs can be imported.');
  }

  const intervals = splitAtPauses(fixes, sampling);
  const spansSeveralDays = intervals.some((interval, index) => {
    const pausedAtMs = intervals[index - 1]?.at(-1)?.timestampMs ?? Infinity;
    return (interval[0]?.timestampMs ?? 0) - pausedAtMs > MAX_PAUSE_MS;
  });
  if (spansSeveralDays) {
    throw new GpxError(
      'severalRuns',
      'This file holds runs from different days. Export each run as a file of its own.',
    );
  }
  return intervals;
}

function createTooLongError(): GpxError {
  return new GpxError('tooLong', 'The path in this file is too long to be a run or a route.');
}

function createTooShortError(): GpxError {
  return new GpxError('tooShort', 'This run is too short to import: under a minute or 50 metres.');
}

async function buildRun(
  document: GpxDocument,
  tracks: GpxTrack[],
  { workoutId, snapshot, onProgress }: Required<ImportOptions>,
): Promise<GpxRun> {
  const { runTracks, isDeclaredRun } = selectRunTracks(tracks, document.creator);
  const segments = runTracks
    .flatMap((track) => track.segments.map(convertToFixes))
    .filter((segment) => segment.length > 0);

  // The segments and times of an unedited Hopmile export are exact, so nothing is inferred.
  const recording =
    document.recording && matchesTrack(document.recording, segments.flat())
      ? document.recording
      : null;
  const maxSpeedKmh = isDeclaredRun ? MAX_SPEED_KMH : MAX_UNDECLARED_SPEED_KMH;
  const intervals = recording ? segments : findActiveIntervals(segments, maxSpeedKmh);
  if (intervals.length === 0) throw createTooShortError();

  const measuredRun = await measureTrackInBatches(intervals, snapshot, onProgress);
  const { startedAtMs, endedAtMs, durationSec } = recording ?? measuredRun;
  const run = { ...measuredRun, startedAtMs, endedAtMs, durationSec };
  if (isRunTooShort(run)) throw createTooShortError();

  const { workout, points } = createRunWorkout({
    id: workoutId,
    origin: 'gpx',
    run,
    snapshot,
    utcOffsetMin: recording?.utcOffsetMin ?? document.utcOffsetMin ?? getUtcOffsetMin(startedAtMs),
  });
  if (!isWithinServerLimits(workout)) throw createTooLongError();

  const heartRate = summariseBpm(
    listPoints(runTracks).flatMap((point) => point.heartRateBpm ?? []),
  );
  const mayBeWalk = !isDeclaredRun && measureSampling(points).speedKmh < MAX_WALKING_SPEED_KMH;
  return { kind: 'run', workout: { ...workout, ...heartRate }, points, mayBeWalk };
}

/** Throws a `GpxError` that names the cause when the file is neither a run nor a route. */
export async function importGpx(
  text: string,
  { workoutId, snapshot, onProgress = () => Promise.resolve() }: ImportOptions,
): Promise<GpxRun | GpxRoute> {
  checkGpxSize(text.length);
  const document = await parseGpx(text, (fraction) => onProgress(fraction * PARSE_PROGRESS_RATIO));

  const recordedTracks = document.tracks.filter(isRecordedTrack);
  if (recordedTracks.length === 0) return buildRoute(document);
  return buildRun(document, recordedTracks, {
    workoutId,
    snapshot,
    onProgress: (fraction) =>
      onProgress(PARSE_PROGRESS_RATIO + fraction * (1 - PARSE_PROGRESS_RATIO)),
  });
}
