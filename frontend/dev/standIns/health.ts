/** A simulated health store, with controls for tests, flows and the dev control. */
import {
  sumWithinRange,
  type HealthCopy,
  type HealthWorkout,
  type HeartRateSample,
  type TimeRange,
} from '../../domain/health';
import type { Clock } from '../../services/device/clock';
import type { HealthPermission, HealthService } from '../../services/device/health';
import { createPersistentState } from './persistentState';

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

interface HealthState {
  permission: HealthPermission;
  promptAnswer: HealthPermission;
  failingOperation: Operation | null;
  watchStartMs: number | null;
  heartRate: HeartRateSample[];
  otherWorkouts: HealthWorkout[];
  copies: (HealthCopy & { version: number })[];
  heartRateReadCount: number;
  settingsOpenCount: number;
}

const INITIAL_STATE: HealthState = {
  permission: 'undetermined',
  promptAnswer: 'granted',
  failingOperation: null,
  watchStartMs: null,
  heartRate: [],
  otherWorkouts: [],
  copies: [],
  heartRateReadCount: 0,
  settingsOpenCount: 0,
};

function generateHeartRate({ startMs, endMs }: TimeRange): HeartRateSample[] {
  const samples: HeartRateSample[] = [];
  for (let timestampMs = endMs; timestampMs >= startMs; timestampMs -= WATCH_SAMPLE_INTERVAL_MS) {
    samples.push({ timestampMs, bpm: Math.round(151 + 14 * Math.sin(timestampMs / MINUTE_MS)) });
  }
  return samples;
}

interface HealthStandInOptions {
  storage: Parameters<typeof createPersistentState>[0];
  clock: Clock;
}

export function createHealthStandIn({ storage, clock }: HealthStandInOptions) {
  const state = createPersistentState(storage, 'health', INITIAL_STATE);

  function requireAccess(operation: Operation): void {
    const { permission, failingOperation } = state.get();
    if (permission !== 'granted') {
      throw new Error(`health ${operation} requires permission granted, got ${permission}`);
    }
    if (failingOperation === operation) throw new Error(`simulated health ${operation} failure`);
  }

  function getCopiesExcept(workoutId: string): HealthState['copies'] {
    return state.get().copies.filter(({ id }) => id !== workoutId);
  }

  function addWorkouts(workouts: HealthWorkout[]): void {
    state.update({ otherWorkouts: [...state.get().otherWorkouts, ...workouts] });
  }

  const service: HealthService = {
    storeName: 'Apple Health',
    getPermission: async () => state.get().permission,
    async requestPermission() {
      const { permission, promptAnswer } = state.get();
      if (permission === 'undetermined') state.update({ permission: promptAnswer });
      return state.get().permission;
    },
    async openSettings() {
      state.update({ settingsOpenCount: state.get().settingsOpenCount + 1 });
    },
    async saveWorkout(copy, version) {
      requireAccess('write');
      const storedVersion = state.get().copies.find(({ id }) => id === copy.id)?.version ?? 0;
      if (version <= storedVersion) return;
      state.update({ copies: [...getCopiesExcept(copy.id), { ...copy, version }] });
    },
    async deleteWorkout(workoutId) {
      requireAccess('write');
      state.update({ copies: getCopiesExcept(workoutId) });
    },
    async readHeartRate({ startMs, endMs }) {
      const { heartRate, watchStartMs, heartRateReadCount } = state.get();
      state.update({ heartRateReadCount: heartRateReadCount + 1 });
      requireAccess('read');
      const watchSamples = generateHeartRate({
        startMs: Math.max(startMs, watchStartMs ?? Infinity),
        endMs: Math.min(endMs, clock.getNowMs()),
      });
      return [...heartRate, ...watchSamples]
        .filter(({ timestampMs }) => timestampMs >= startMs && timestampMs <= endMs)
        .sort((a, b) => a.timestampMs - b.timestampMs);
    },
    async readCalories(range) {
      requireAccess('read');
      const { otherWorkouts } = state.get();
      return sumWithinRange(
        otherWorkouts.map((workout) => ({ ...workout, value: workout.calories ?? 0 })),
        range,
      );
    },
    async readWorkouts({ startMs, endMs }) {
      requireAccess('read');
      return state
        .get()
        .otherWorkouts.filter((workout) => workout.endMs > startMs && workout.startMs < endMs);
    },
  };

  const controls = {
    setPermission: (permission: HealthPermission) => state.update({ permission }),
    /** The user's answer to the permission prompt. */
    setPromptAnswer: (promptAnswer: HealthPermission) => state.update({ promptAnswer }),
    /** Makes every call of one kind reject, until it is set to null. */
    setFailure: (failingOperation: Operation | null) => state.update({ failingOperation }),
    addHeartRate: (samples: HeartRateSample[]) =>
      state.update({ heartRate: [...state.get().heartRate, ...samples] }),
    /** While worn, a watch supplies a heart rate sample every 5 s. */
    setWatchWorn: (isWorn: boolean) =>
      state.update({ watchStartMs: isWorn ? clock.getNowMs() : null }),
    /** Adds workouts that other apps recorded. */
    addWorkouts,
    /** Adds a week of workouts from a watch. */
    addSampleWorkouts() {
      addWorkouts(
        SAMPLE_WORKOUTS.map(({ ageHours, durationMin, ...totals }) => {
          const startMs = clock.getNowMs() - ageHours * HOUR_MS;
          const durationSec = durationMin * 60;
          const endMs = startMs + durationSec * 1000;
          return { ...totals, id: `sample-${startMs}`, startMs, endMs, durationSec };
        }),
      );
    },
    /** The copies that the app has written. */
    getCopies: () => state.get().copies,
    getStatus() {
      const { permission, watchStartMs, heartRateReadCount, settingsOpenCount } = state.get();
      const isWatchWorn = watchStartMs !== null;
      return { permission, isWatchWorn, heartRateReadCount, settingsOpenCount };
    },
  };

  return { service, controls };
}
