/** Workouts as the phone's health store sees them. */
import type { Workout, WorkoutType } from './models';

export interface TimeRange {
  startMs: number;
  endMs: number;
}

export interface HeartRateSample {
  timestampMs: number;
  bpm: number;
}

export interface HealthWorkout extends TimeRange {
  id: string;
  type: WorkoutType;
  durationSec: number;
  distanceM: number | null;
  calories: number | null;
}

/** Our copy of a workout. Its `id` is the workout's. */
export interface HealthCopy extends HealthWorkout {
  isManualEntry: boolean;
}

export function getTimeRange(workout: Pick<Workout, 'startedAtMs' | 'endedAtMs'>): TimeRange {
  return { startMs: workout.startedAtMs, endMs: workout.endedAtMs };
}

export function buildHealthCopy(workout: Workout): HealthCopy {
  return {
    id: workout.id,
    type: workout.type,
    startMs: workout.startedAtMs,
    // Both stores refuse an end before the start, which a clock set back mid-run produces.
    endMs: Math.max(workout.endedAtMs, workout.startedAtMs + workout.durationSec * 1000),
    durationSec: workout.durationSec,
    distanceM: workout.distanceM,
    // Calories that came from the store would count twice if they were written back.
    calories: workout.caloriesSource === 'health' ? null : workout.calories,
    isManualEntry: workout.origin === 'manual',
  };
}
