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
    endMs: workout.endedAtMs,
    durationSec: workout.durationSec,
    distanceM: workout.distanceM,
    // Calories that came from the store would count twice if they were written back.
    calories: workout.caloriesSource === 'health' ? null : workout.calories,
    isManualEntry: workout.origin === 'manual',
  };
}

export function calculateOverlapMs(a: TimeRange, b: TimeRange): number {
  return Math.max(0, Math.min(a.endMs, b.endMs) - Math.max(a.startMs, b.startMs));
}

/**
 * Sums the part of each amount that falls within `range`, assuming an even rate.
 * Returns a whole number, or null when the sum is 0.
 */
export function sumWithinRange(
  amounts: (TimeRange & { value: number })[],
  range: TimeRange,
): number | null {
  let sum = 0;
  for (const amount of amounts) {
    const overlapMs = calculateOverlapMs(amount, range);
    if (overlapMs > 0) sum += (amount.value * overlapMs) / (amount.endMs - amount.startMs);
  }
  return Math.round(sum) || null;
}

/** True when more than half of `range` lies within `other`. */
export function isMostlyWithin(range: TimeRange, other: TimeRange): boolean {
  return calculateOverlapMs(range, other) > (range.endMs - range.startMs) / 2;
}

/** Types are ignored: nobody does two workouts at once, and apps name machines differently. */
export function isSameEffort(a: TimeRange, b: TimeRange): boolean {
  return isMostlyWithin(a, b) || isMostlyWithin(b, a);
}
