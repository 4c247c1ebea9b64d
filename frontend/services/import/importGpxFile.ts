import { randomUUID } from 'expo-crypto';

import { checkGpxSize, GpxError } from '../../domain/gpx/gpxError';
import { importGpx, type GpxRoute } from '../../domain/gpx/importGpx';
import { getTimeRange, isSameEffort } from '../../domain/health';
import type { ProfileSnapshot, TrackPoint, Workout } from '../../domain/models';
import { createProgressReporter } from '../createProgressReporter';
import { listOverlappingWorkouts } from '../database/workouts';
import type { PickedFile } from '../device/filePicker';
import type { Account } from '../session/account';

/** Allows for a phone whose clock or time zone is wrong. */
const MAX_CLOCK_ERROR_MS = 24 * 60 * 60 * 1000;

/** The `workout` of a duplicate is the one that was already stored. */
export type GpxFileOutcome =
  | { kind: 'imported' | 'duplicate'; workout: Workout }
  | { kind: 'refused'; message: string }
  | GpxRoute;

type Destination = Pick<Account, 'database' | 'store'>;

interface ImportContext {
  snapshot: ProfileSnapshot;
  nowMs: number;
  onProgress: (fraction: number) => void;
}

async function saveRun(
  { database, store }: Destination,
  workout: Workout,
  points: TrackPoint[],
): Promise<GpxFileOutcome> {
  const range = getTimeRange(workout);
  const overlappingWorkouts = await database.read((sql) =>
    listOverlappingWorkouts(sql, range.startMs, range.endMs),
  );
  const duplicate = overlappingWorkouts.find((stored) => isSameEffort(getTimeRange(stored), range));
  if (duplicate) return { kind: 'duplicate', workout: duplicate };

  await store.createWorkout(workout, points);
  return { kind: 'imported', workout };
}

/** Never rejects, so that one bad file does not stop the files after it. */
export async function importGpxFile(
  destination: Destination,
  file: PickedFile,
  { snapshot, nowMs, onProgress }: ImportContext,
): Promise<GpxFileOutcome> {
  let failureMessage = 'This file couldn’t be read. Check that it is on this phone and try again.';
  try {
    checkGpxSize(file.sizeBytes);
    const result = await importGpx(await file.readText(), {
      workoutId: randomUUID(),
      snapshot,
      onProgress: createProgressReporter(onProgress),
    });
    if (result.kind === 'route') return result;
    if (result.workout.endedAtMs > nowMs + MAX_CLOCK_ERROR_MS) {
      return { kind: 'refused', message: 'The timestamps in this file are in the future.' };
    }

    failureMessage = 'This run couldn’t be saved. Free some space on your phone and try again.';
    return await saveRun(destination, result.workout, result.points);
  } catch (error) {
    return { kind: 'refused', message: error instanceof GpxError ? error.message : failureMessage };
  }
}
