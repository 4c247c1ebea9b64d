/** An in-memory health store, with controls for tests, flows and the dev panel. */
import type { HealthCopy, HealthWorkout, HeartRateSample, TimeRange } from '../../domain/health';
import type { HealthPermission, HealthService } from '../../services/device/health';

const MINUTE_MS = 60_000;
const HOUR_MS = 60 * MINUTE_MS;
const WATCH_SAMPLE_INTERVAL_MS = 5000;

const SAMPLE_WORKOUTS = [
  { ageHours: 5, type: 'run', durationMin: 42, distanceM: 7420, calories: 596 },
  { ageHours: 29, type: 'rowing', durationMin: 25, distanceM: 5200, calories: 284 },
  { ageHours: 74, type: 'treadmill', durationMin: 30, distanceM: 5000, calories: 371 },
  { ageHours: 122, type: 'bike', durationMin: 45, distanceM: null, calories: null },
] as const;

type Operation = 'read' | 'write';

export interface HealthStandIn extends HealthService {
  setPermission(permission: HealthPermission): void;
  /** The user's answer to the next permission prompt. */
  setRequestResult(result: 'granted' | 'denied'): void;
  /** Makes every call of one kind reject, until it is set to null. */
  setFailure(operation: Operation | null): void;
  addHeartRate(samples: HeartRateSample[]): void;
  /** Generates a heart rate sample every 5 s from `startMs` on. Null stops it. */
  wearWatch(startMs: number | null): void;
  /** Adds workouts that other apps recorded. */
  addWorkouts(workouts: HealthWorkout[]): void;
  addSampleWorkouts(nowMs: number): void;
  /** The copies that the app has written. */
  getSavedWorkouts(): HealthCopy[];
  getSettingsOpenCount(): number;
}

function generateHeartRate({ startMs, endMs }: TimeRange): HeartRateSample[] {
  const samples: HeartRateSample[] = [];
  for (let timestampMs = startMs; timestampMs <= endMs; timestampMs += WATCH_SAMPLE_INTERVAL_MS) {
    samples.push({ timestampMs, bpm: Math.round(151 + 14 * Math.sin(timestampMs / MINUTE_MS)) });
  }
  return samples;
}

function calculateOverlapFraction(workout: HealthWorkout, range: TimeRange): number {
  const overlapMs = Math.min(workout.endMs, range.endMs) - Math.max(workout.startMs, range.startMs);
  return Math.max(0, overlapMs) / (workout.endMs - workout.startMs);
}

export function createHealthStandIn(): HealthStandIn {
  let permission: HealthPermission = 'undetermined';
  let requestResult: HealthPermission = 'granted';
  let failingOperation: Operation | null = null;
  let watchStartMs: number | null = null;
  let settingsOpenCount = 0;
  const heartRate: HeartRateSample[] = [];
  const otherWorkouts = new Map<string, HealthWorkout>();
  const savedCopies = new Map<string, { copy: HealthCopy; version: number }>();

  function requireAccess(operation: Operation): void {
    if (permission !== 'granted') {
      throw new Error(`health ${operation} requires permission granted, got ${permission}`);
    }
    if (failingOperation === operation) throw new Error(`simulated health ${operation} failure`);
  }

  function addWorkouts(workouts: HealthWorkout[]): void {
    workouts.forEach((workout) => otherWorkouts.set(workout.id, workout));
  }

  function findWorkouts(range: TimeRange): HealthWorkout[] {
    requireAccess('read');
    return [...otherWorkouts.values()].filter(
      (workout) => calculateOverlapFraction(workout, range) > 0,
    );
  }

  return {
    storeName: 'Apple Health',
    getPermission: async () => permission,
    async requestPermission() {
      if (permission === 'undetermined') permission = requestResult;
      return permission;
    },
    async openSettings() {
      settingsOpenCount += 1;
    },
    async saveWorkout(copy, version) {
      requireAccess('write');
      const storedVersion = savedCopies.get(copy.id)?.version ?? 0;
      if (version > storedVersion) savedCopies.set(copy.id, { copy, version });
    },
    async deleteWorkout(workoutId) {
      requireAccess('write');
      savedCopies.delete(workoutId);
    },
    async readHeartRate({ startMs, endMs }) {
      requireAccess('read');
      const watchSamples =
        watchStartMs === null
          ? []
          : generateHeartRate({ startMs: Math.max(startMs, watchStartMs), endMs });
      return [...heartRate, ...watchSamples]
        .filter(({ timestampMs }) => timestampMs >= startMs && timestampMs <= endMs)
        .sort((a, b) => a.timestampMs - b.timestampMs);
    },
    async readCalories(range) {
      const calories = findWorkouts(range).reduce(
        (sum, workout) => sum + (workout.calories ?? 0) * calculateOverlapFraction(workout, range),
        0,
      );
      return Math.round(calories) || null;
    },
    readWorkouts: async (range) => findWorkouts(range),

    setPermission(value) {
      permission = value;
    },
    setRequestResult(value) {
      requestResult = value;
    },
    setFailure(operation) {
      failingOperation = operation;
    },
    addHeartRate(samples) {
      heartRate.push(...samples);
    },
    wearWatch(startMs) {
      watchStartMs = startMs;
    },
    addWorkouts,
    addSampleWorkouts(nowMs) {
      addWorkouts(
        SAMPLE_WORKOUTS.map(({ ageHours, durationMin, ...totals }, index) => ({
          ...totals,
          id: `sample-${index}`,
          startMs: nowMs - ageHours * HOUR_MS,
          endMs: nowMs - ageHours * HOUR_MS + durationMin * MINUTE_MS,
          durationSec: durationMin * 60,
        })),
      );
    },
    getSavedWorkouts: () => [...savedCopies.values()].map(({ copy }) => copy),
    getSettingsOpenCount: () => settingsOpenCount,
  };
}
