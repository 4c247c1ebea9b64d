import type { HealthCopy, HealthWorkout, HeartRateSample, TimeRange } from '../../domain/health';

/** On iOS `granted` and `denied` describe write access only: a denied read looks like no data. */
export type HealthPermission = 'unavailable' | 'undetermined' | 'denied' | 'granted';

export interface HealthService {
  /** The store's name as users know it, such as "Apple Health". */
  storeName: string;
  getPermission(): Promise<HealthPermission>;
  requestPermission(): Promise<HealthPermission>;
  openSettings(): Promise<void>;
  /** Replaces any earlier copy. `version` increases with every write of a workout. */
  saveWorkout(copy: HealthCopy, version: number): Promise<void>;
  /** Does nothing when the store holds no copy. */
  deleteWorkout(workoutId: string): Promise<void>;
  /** Oldest first. */
  readHeartRate(range: TimeRange): Promise<HeartRateSample[]>;
  /** Whole kcal that other apps recorded, or null when there are none. */
  readCalories(range: TimeRange): Promise<number | null>;
  /** Runs and machine workouts that other apps recorded. */
  readWorkouts(range: TimeRange): Promise<HealthWorkout[]>;
}
