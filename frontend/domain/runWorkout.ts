/** Turns a measured track, recorded or imported, into the workout that is stored. */

import { calculateBeersEarned } from './beers';
import { calculateBestEfforts } from './bestEfforts';
import { calculateElevationGainM } from './elevation';
import type { ProfileSnapshot, TrackPoint, Workout } from './models';
import {
  encodePolyline,
  MAX_PREVIEW_VERTICES,
  MAX_TRACK_POINTS,
  simplifySegments,
  splitIntoSegments,
} from './polyline';
import { createTimeline } from './timeline';
import type { MeasuredTrack } from './track';

const MIN_RUN_DURATION_SEC = 60;
export const MIN_RUN_DISTANCE_M = 50;

interface RunWorkoutInput {
  id: string;
  origin: 'recorded' | 'gpx';
  run: MeasuredTrack;
  snapshot: ProfileSnapshot;
  utcOffsetMin: number;
  routeId?: string | null;
}

/** `points` is the track to store. The figures come from the whole track even when it is longer. */
export function createRunWorkout({
  id,
  origin,
  run,
  snapshot,
  utcOffsetMin,
  routeId = null,
}: RunWorkoutInput): { workout: Workout; points: TrackPoint[] } {
  const segments = splitIntoSegments(run.points);
  const points = simplifySegments(segments, MAX_TRACK_POINTS).flat();
  const workout: Workout = {
    id,
    type: 'run',
    origin,
    startedAtMs: Math.round(run.startedAtMs),
    endedAtMs: Math.round(run.endedAtMs),
    utcOffsetMin,
    durationSec: Math.round(run.durationSec),
    distanceM: Math.round(run.distanceM),
    calories: Math.round(run.calories),
    caloriesSource: 'computed',
    beersEarned: calculateBeersEarned(run.calories, snapshot.beerKcalSnapshot),
    elevationGainM: calculateElevationGainM(run.points),
    avgHr: null,
    maxHr: null,
    routeId,
    notes: null,
    previewPolylines: simplifySegments(segments, MAX_PREVIEW_VERTICES).map(encodePolyline),
    pointCount: points.length,
    weightKgSnapshot: snapshot.weightKgSnapshot,
    metMultiplier: snapshot.metMultiplier,
    beerNameSnapshot: snapshot.beerNameSnapshot,
    beerKcalSnapshot: snapshot.beerKcalSnapshot,
    ...calculateBestEfforts(createTimeline(run.points)),
  };
  return { workout, points };
}

export function isRunTooShort(run: Pick<Workout, 'durationSec' | 'distanceM'>): boolean {
  return run.durationSec < MIN_RUN_DURATION_SEC || (run.distanceM ?? 0) < MIN_RUN_DISTANCE_M;
}
