/** What a health sync pass does for one workout. */
import { buildHealthCopy } from '../../domain/health';
import { getActiveIntervals, summariseHeartRate } from '../../domain/heartRate';
import type { Database } from '../database/database';
import {
  deleteHealthCopy,
  incrementCopyVersion,
  markCopySynced,
  markHeartRateFinal,
} from '../database/healthCopies';
import { listPoints } from '../database/pointChunks';
import type { Store } from '../database/store';
import { getWorkout } from '../database/workouts';
import type { DeviceServices } from '../device';

/** A watch can deliver its samples hours late, and in several parts. */
const HEART_RATE_DELIVERY_WINDOW_MS = 24 * 60 * 60 * 1000;

export interface HealthContext {
  device: Pick<DeviceServices, 'health' | 'clock' | 'isForeground'>;
  database: Database;
  store: Store;
}

/** Saves the workout's copy, or deletes the copy when the workout is gone. */
export async function writeCopy({ device, database }: HealthContext, workoutId: string) {
  // Every attempt takes a new version, because a store may ignore a repeated one.
  const { version, workout } = await database.write(async (sql) => ({
    version: await incrementCopyVersion(sql, workoutId),
    workout: await getWorkout(sql, workoutId),
  }));
  if (workout) {
    await device.health.saveWorkout(buildHealthCopy(workout), version);
    await database.write((sql) => markCopySynced(sql, workoutId, version));
  } else {
    await device.health.deleteWorkout(workoutId);
    await database.write((sql) => deleteHealthCopy(sql, workoutId));
  }
}

/** Recomputes the average and maximum. The first read after the delivery window is the last. */
export async function updateHeartRate(
  { device, database, store }: HealthContext,
  workoutId: string,
) {
  const workout = await database.read((sql) => getWorkout(sql, workoutId));
  if (!workout) return;
  const range = buildHealthCopy(workout);
  const samples = await device.health.readHeartRate(range);

  if (samples.length > 0) {
    const points = await database.read((sql) => listPoints(sql, workoutId));
    const intervals = getActiveIntervals(workout, points);
    const summary = summariseHeartRate(samples, intervals);
    // Every update starts another pass, so an unchanged summary must not be stored again.
    if (summary && (summary.avgHr !== workout.avgHr || summary.maxHr !== workout.maxHr)) {
      await store.updateWorkout(workoutId, summary);
    }
  } else if (workout.origin === 'manual' && workout.avgHr !== null) {
    // The entry was moved to a time without samples.
    await store.updateWorkout(workoutId, { avgHr: null, maxHr: null });
  }

  if (device.clock.getNowMs() - range.endMs >= HEART_RATE_DELIVERY_WINDOW_MS) {
    await database.write((sql) => markHeartRateFinal(sql, workoutId));
  }
}
