/** Apple Health, through HealthKit. */
import {
  AuthorizationStatus,
  authorizationStatusFor,
  currentAppSource,
  deleteObjects,
  isHealthDataAvailable,
  queryQuantitySamples,
  queryStatisticsForQuantity,
  queryWorkoutSamples,
  requestAuthorization,
  saveWorkoutSample,
  WorkoutActivityType,
  type QuantitySampleForSaving,
  type WorkoutSampleTyped,
} from '@kingstinct/react-native-healthkit';
import { openURL } from 'expo-linking';

import type { HealthCopy, HealthWorkout, TimeRange } from '../../../domain/health';
import type { WorkoutType } from '../../../domain/models';
import type { HealthPermission, HealthService } from '../health';

const WORKOUT = 'HKWorkoutTypeIdentifier';
const HEART_RATE = 'HKQuantityTypeIdentifierHeartRate';
const ENERGY = 'HKQuantityTypeIdentifierActiveEnergyBurned';
const RUNNING_DISTANCE = 'HKQuantityTypeIdentifierDistanceWalkingRunning';
const CYCLING_DISTANCE = 'HKQuantityTypeIdentifierDistanceCycling';
const QUANTITY_TYPES = [ENERGY, RUNNING_DISTANCE, CYCLING_DISTANCE] as const;

const HEALTH_APP_URL = 'x-apple-health://';
const NO_LIMIT = 0;

type WritableType = typeof WORKOUT | (typeof QUANTITY_TYPES)[number];

const ACTIVITY_TYPES: Record<WorkoutType, WorkoutActivityType> = {
  run: WorkoutActivityType.running,
  treadmill: WorkoutActivityType.running,
  bike: WorkoutActivityType.cycling,
  elliptical: WorkoutActivityType.elliptical,
  rowing: WorkoutActivityType.rowing,
};

/** Other machines keep their distance in the workout's totals only. */
const DISTANCE_TYPES: Partial<Record<WorkoutType, (typeof QUANTITY_TYPES)[number]>> = {
  run: RUNNING_DISTANCE,
  treadmill: RUNNING_DISTANCE,
  bike: CYCLING_DISTANCE,
};

function canWrite(type: WritableType): boolean {
  return authorizationStatusFor(type) === AuthorizationStatus.sharingAuthorized;
}

async function getPermission(): Promise<HealthPermission> {
  if (!isHealthDataAvailable()) return 'unavailable';
  if (authorizationStatusFor(WORKOUT) === AuthorizationStatus.notDetermined) return 'undetermined';
  return canWrite(WORKOUT) ? 'granted' : 'denied';
}

function createDateFilter({ startMs, endMs }: TimeRange) {
  return { startDate: new Date(startMs), endDate: new Date(endMs) };
}

function createOtherAppsFilter(range: TimeRange) {
  return { date: createDateFilter(range), NOT: [{ sources: [currentAppSource()] }] };
}

/** One sample of a type that the user has refused would fail the whole save. */
function createQuantitySamples(copy: HealthCopy): QuantitySampleForSaving[] {
  const amounts = [
    { quantityType: ENERGY, unit: 'kcal', quantity: copy.calories },
    { quantityType: DISTANCE_TYPES[copy.type], unit: 'm', quantity: copy.distanceM },
  ] as const;
  return amounts.flatMap(({ quantityType, unit, quantity }) =>
    quantityType && quantity && canWrite(quantityType)
      ? [{ quantityType, unit, quantity, ...createDateFilter(copy) }]
      : [],
  );
}

/** The library copies the workout's metadata to its samples, so one filter finds them all. */
async function deleteWorkout(workoutId: string): Promise<void> {
  const filter = {
    sources: [currentAppSource()],
    metadata: { withMetadataKey: 'HKExternalUUID', value: workoutId },
  };
  // The library rejects on every HealthKit error, "no data" included: delete only what exists.
  for (const type of QUANTITY_TYPES.filter(canWrite)) {
    const samples = await queryQuantitySamples(type, { filter, limit: 1 });
    if (samples.length > 0) await deleteObjects(type, filter);
  }
  const workouts = await queryWorkoutSamples({ filter, limit: 1 });
  if (workouts.length > 0) await deleteObjects(WORKOUT, filter);
}

function getWorkoutType({ workoutActivityType, metadata }: WorkoutSampleTyped): WorkoutType | null {
  const isIndoor = Boolean(metadata.HKIndoorWorkout);
  switch (workoutActivityType) {
    case WorkoutActivityType.running:
      return isIndoor ? 'treadmill' : 'run';
    case WorkoutActivityType.cycling:
      return isIndoor ? 'bike' : null;
    case WorkoutActivityType.elliptical:
      return 'elliptical';
    case WorkoutActivityType.rowing:
      // Many apps for rowing machines leave the key unset.
      return isIndoor || metadata.HKIndoorWorkout === undefined ? 'rowing' : null;
    default:
      return null;
  }
}

function convertWorkout(sample: WorkoutSampleTyped): HealthWorkout[] {
  const type = getWorkoutType(sample);
  if (!type) return [];
  // The library reports these totals in seconds, metres and kcal.
  return [
    {
      id: sample.uuid,
      type,
      startMs: sample.startDate.getTime(),
      endMs: sample.endDate.getTime(),
      durationSec: Math.round(sample.duration.quantity),
      distanceM: Math.round(sample.totalDistance?.quantity ?? 0) || null,
      calories: Math.round(sample.totalEnergyBurned?.quantity ?? 0) || null,
    },
  ];
}

export const healthKit: HealthService = {
  storeName: 'Apple Health',
  getPermission,

  async requestPermission() {
    if (!isHealthDataAvailable()) return 'unavailable';
    await requestAuthorization({
      toShare: [WORKOUT, ...QUANTITY_TYPES],
      toRead: [WORKOUT, HEART_RATE, ...QUANTITY_TYPES],
    });
    return getPermission();
  },

  // Health permissions are in the Health app, not on the app's own page in Settings.
  async openSettings() {
    await openURL(HEALTH_APP_URL);
  },

  // Deleting first also clears a workout whose samples failed to save. A sync identifier is no
  // alternative: the library would give the workout and all its samples the same one.
  async saveWorkout(copy) {
    await deleteWorkout(copy.id);
    await saveWorkoutSample(
      ACTIVITY_TYPES[copy.type],
      createQuantitySamples(copy),
      new Date(copy.startMs),
      new Date(copy.endMs),
      { distance: copy.distanceM ?? undefined, energyBurned: copy.calories ?? undefined },
      {
        HKExternalUUID: copy.id,
        HKIndoorWorkout: copy.type !== 'run',
        HKWasUserEntered: copy.isManualEntry,
      },
    );
  },

  deleteWorkout,

  async readHeartRate(range) {
    const samples = await queryQuantitySamples(HEART_RATE, {
      filter: { date: createDateFilter(range) },
      unit: 'count/min',
      ascending: true,
      limit: NO_LIMIT,
    });
    return samples.map(({ endDate, quantity }) => ({
      timestampMs: endDate.getTime(),
      bpm: Math.round(quantity),
    }));
  },

  // A statistics query merges sources that overlap, such as a phone and a watch.
  async readCalories(range) {
    const { sumQuantity } = await queryStatisticsForQuantity(ENERGY, ['cumulativeSum'], {
      filter: createOtherAppsFilter(range),
      unit: 'kcal',
    });
    return Math.round(sumQuantity?.quantity ?? 0) || null;
  },

  async readWorkouts(range) {
    const filter = createOtherAppsFilter(range);
    const samples = await queryWorkoutSamples({ filter, limit: NO_LIMIT });
    return samples.flatMap(convertWorkout);
  },
};
