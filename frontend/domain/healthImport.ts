/** Decides what importing another app's workout does, so that no effort counts twice. */
import { calculateBeersEarned } from './beers';
import { calculateMachineCalories, calculateRunCalories } from './calories';
import { getUtcOffsetMin } from './calendar';
import { getTimeRange, isMostlyWithin, isSameEffort, type HealthWorkout } from './health';
import { MAX_MACHINE_DISTANCE_M, MAX_MACHINE_DURATION_MIN } from './machineWorkout';
import { UNTRACKED_WORKOUT_FIELDS, type ProfileSnapshot, type Workout } from './models';
import { isWithinServerLimits } from './serverLimits';

const MIN_DURATION_SEC = 60;

export interface HealthImportItem {
  /**
   * `create` adds `workout`; `updateCalories` gives an entry with estimated calories the measured
   * ones; `skip` means that `workout` is already stored.
   */
  action: 'create' | 'updateCalories' | 'skip';
  healthWorkout: HealthWorkout;
  /** The workout as it is after the import. A new one has the health workout's id until saved. */
  workout: Workout;
}

/** False for an accidental start, a timer left running, or totals that the server would refuse. */
function isImportable(healthWorkout: HealthWorkout, snapshot: ProfileSnapshot): boolean {
  const { type, durationSec, distanceM } = healthWorkout;
  const isWithinMachineLimits =
    durationSec <= MAX_MACHINE_DURATION_MIN * 60 && (distanceM ?? 0) <= MAX_MACHINE_DISTANCE_M;
  return (
    durationSec >= MIN_DURATION_SEC &&
    isWithinServerLimits(createWorkout(healthWorkout, snapshot)) &&
    (type === 'run' || isWithinMachineLimits)
  );
}

/** Where several apps recorded one effort, keeps the record with calories, then the longest. */
function removeDuplicates(healthWorkouts: HealthWorkout[]): HealthWorkout[] {
  const candidates = [...healthWorkouts].sort(
    (a, b) =>
      Number(a.calories === null) - Number(b.calories === null) || b.durationSec - a.durationSec,
  );
  const kept: HealthWorkout[] = [];
  for (const candidate of candidates) {
    if (!kept.some((workout) => isSameEffort(workout, candidate))) kept.push(candidate);
  }
  return kept;
}

function estimateCalories(
  { type, distanceM, durationSec }: HealthWorkout,
  snapshot: ProfileSnapshot,
) {
  return type === 'run'
    ? calculateRunCalories(distanceM ?? 0, durationSec, snapshot)
    : calculateMachineCalories(type, durationSec, snapshot);
}

function createWorkout(healthWorkout: HealthWorkout, snapshot: ProfileSnapshot): Workout {
  const calories = healthWorkout.calories ?? estimateCalories(healthWorkout, snapshot);
  return {
    ...snapshot,
    id: healthWorkout.id,
    type: healthWorkout.type,
    origin: 'health',
    startedAtMs: healthWorkout.startMs,
    endedAtMs: healthWorkout.endMs,
    utcOffsetMin: getUtcOffsetMin(healthWorkout.startMs),
    durationSec: healthWorkout.durationSec,
    distanceM: healthWorkout.distanceM,
    calories,
    caloriesSource: healthWorkout.calories === null ? 'computed' : 'health',
    beersEarned: calculateBeersEarned(calories, snapshot.beerKcalSnapshot),
    notes: null,
    ...UNTRACKED_WORKOUT_FIELDS,
  };
}

export function planWorkoutImport(
  healthWorkout: HealthWorkout,
  storedWorkouts: Workout[],
  snapshot: ProfileSnapshot,
): HealthImportItem {
  const stored = storedWorkouts.find((workout) =>
    isSameEffort(getTimeRange(workout), healthWorkout),
  );
  if (!stored) {
    return { action: 'create', healthWorkout, workout: createWorkout(healthWorkout, snapshot) };
  }

  // Measured calories replace an estimate, never a typed value or a tracked run's own figure.
  const { calories } = healthWorkout;
  const hasEstimate = stored.caloriesSource === 'computed' && stored.pointCount === 0;
  const storedRange = getTimeRange(stored);
  const coversSameTime =
    isMostlyWithin(storedRange, healthWorkout) && isMostlyWithin(healthWorkout, storedRange);
  if (calories === null || !hasEstimate || !coversSameTime) {
    return { action: 'skip', healthWorkout, workout: stored };
  }
  const beersEarned = calculateBeersEarned(calories, stored.beerKcalSnapshot);
  const workout: Workout = { ...stored, calories, caloriesSource: 'health', beersEarned };
  return { action: 'updateCalories', healthWorkout, workout };
}

/** Newest first. */
export function planHealthImport(
  healthWorkouts: HealthWorkout[],
  storedWorkouts: Workout[],
  snapshot: ProfileSnapshot,
): HealthImportItem[] {
  return removeDuplicates(healthWorkouts.filter((workout) => isImportable(workout, snapshot)))
    .sort((a, b) => b.startMs - a.startMs)
    .map((healthWorkout) => planWorkoutImport(healthWorkout, storedWorkouts, snapshot));
}
