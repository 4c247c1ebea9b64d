import { randomUUID } from 'expo-crypto';

import { checkGpxSize, GpxError } from '../../domain/gpx/gpxError';
import { importGpx, type GpxRoute, type GpxRun } from '../../domain/gpx/importGpx';
import { getTimeRange, isSameEffort } from '../../domain/health';
import type { ProfileSnapshot, Workout } from '../../domain/models';
import { createProgressReporter } from '../createProgressReporter';
import { listOverlappingWorkouts } from '../database/workouts';
import type { PickedFile } from '../device/filePicker';
import type { Account } from '../session/account';

/** Allows for a phone whose clock or time zone is wrong. */
const MAX_CLOCK_ERROR_MS = 24 * 60 * 60 * 1000;

export const SAVE_FAILURE_MESSAGE =
  'This run couldn’t be saved. Free some space on your phone and try again.';

/** The `workout` of a duplicate is the one that was already stored. A possible walk is not stored. */
export type GpxFileOutcome =
  | { kind: 'imported' | 'duplicate'; workout: Workout }
  | { kind: 'refused'; message: string }
  | { kind: 'possibleWalk'; run: GpxRun }
  | GpxRoute;

type Destination = Pick<Account, 'database' | 'store'>;

interface ImportContext {
  snapshot: ProfileSnapshot;
  nowMs: number;
  onProgress: (fraction: number) => void;
}

/** Rejects when the database does. */
export async function saveGpxRun(
  { database, store }: Destination,
  run: GpxRun,
): Promise<GpxFileOutcome> {
  const { workout, points, mayBeWalk } = run;
  const range = getTimeRange(workout);
  const overlappingWorkouts = await database.read((sql) =>
    listOverlappingWorkouts(sql, range.startMs, range.endMs),
  );
  const duplicate = overlappingWorkouts.find((stored) => isSameEffort(getTimeRange(stored), range));
  if (duplicate) return { kind: 'duplicate', workout: duplicate };
  if (mayBeWalk) return { kind: 'possibleWalk', run };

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

    failureMessage = SAVE_FAILURE_MESSAGE;
    return await saveGpxRun(destination, result);
  } catch (error) {
    return { kind: 'refused', message: error instanceof GpxError ? error.message : failureMessage };
  }
}
