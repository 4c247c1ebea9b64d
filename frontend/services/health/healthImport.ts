/** Imports the workouts that other apps have saved to the health store. */
import { randomUUID } from 'expo-crypto';

import type { HealthWorkout } from '../../domain/health';
import {
  planHealthImport,
  planWorkoutImport,
  type HealthImportItem,
} from '../../domain/healthImport';
import { summariseHeartRate } from '../../domain/heartRate';
import type { ProfileSnapshot } from '../../domain/models';
import { listOverlappingWorkouts } from '../database/workouts';
import type { HealthContext } from './healthSyncSteps';

/** Health Connect shows an app nothing older than 30 days before its first permission. */
export const IMPORT_WINDOW_DAYS = 30;

const DAY_MS = 24 * 60 * 60 * 1000;

export async function listHealthImportItems(
  { device, database }: HealthContext,
  snapshot: ProfileSnapshot,
): Promise<HealthImportItem[]> {
  const endMs = device.clock.getNowMs();
  const startMs = endMs - IMPORT_WINDOW_DAYS * DAY_MS;
  const healthWorkouts = await device.health.readWorkouts({ startMs, endMs });
  // A health workout can straddle the window's edge, with its stored match outside.
  const storedWorkouts = await database.read((sql) =>
    listOverlappingWorkouts(sql, startMs - DAY_MS, endMs + DAY_MS),
  );
  return planHealthImport(healthWorkouts, storedWorkouts, snapshot);
}

/** Plans each workout again against the database, so repeating an import changes nothing. */
export async function importHealthWorkouts(
  { device, database, store }: HealthContext,
  healthWorkouts: HealthWorkout[],
  snapshot: ProfileSnapshot,
): Promise<void> {
  for (const healthWorkout of healthWorkouts) {
    const samples = await device.health.readHeartRate(healthWorkout);
    const storedWorkouts = await database.read((sql) =>
      listOverlappingWorkouts(sql, healthWorkout.startMs, healthWorkout.endMs),
    );
    const { action, workout } = planWorkoutImport(healthWorkout, storedWorkouts, snapshot);
    if (action === 'create') {
      const heartRate = summariseHeartRate(samples, [healthWorkout]);
      await store.createWorkout({ ...workout, ...heartRate, id: randomUUID() });
    } else if (action === 'updateCalories') {
      const { calories, caloriesSource, beersEarned } = workout;
      await store.updateWorkout(workout.id, { calories, caloriesSource, beersEarned });
    }
  }
}
