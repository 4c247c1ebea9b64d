/** Android's health store. A workout is up to three records that share one client id. */
import AsyncStorage from '@react-native-async-storage/async-storage';
import Constants from 'expo-constants';
import {
  deleteRecordsByUuids,
  ExerciseSegmentType,
  ExerciseType,
  getGrantedPermissions,
  getSdkStatus,
  initialize,
  insertRecords,
  openHealthConnectSettings,
  readRecords,
  RecordingMethod,
  requestPermission,
  SdkAvailabilityStatus,
  type HealthConnectRecord,
  type Permission,
  type RecordResult,
  type RecordType,
} from 'react-native-health-connect';

import {
  calculateOverlapMs,
  sumWithinRange,
  type HealthCopy,
  type HealthWorkout,
  type TimeRange,
} from '../../../domain/health';
import { MACHINE_TYPES, type WorkoutType } from '../../../domain/models';
import type { HealthPermission, HealthService } from '../health';

const WRITE_TYPES = ['ExerciseSession', 'Distance', 'ActiveCaloriesBurned'] as const;
const READ_TYPES = [...WRITE_TYPES, 'TotalCaloriesBurned', 'HeartRate'] as const;

/** Health Connect does not tell a refusal from a prompt that was never shown. */
const PROMPTED_KEY = 'healthConnect.wasPrompted';

/** A read can select records by their start, so one that began earlier needs a wider filter. */
const MAX_LOOKBACK_MS = 4 * 60 * 60 * 1000;

const EXERCISE_TYPES: Record<WorkoutType, number> = {
  run: ExerciseType.RUNNING,
  treadmill: ExerciseType.RUNNING_TREADMILL,
  bike: ExerciseType.BIKING_STATIONARY,
  elliptical: ExerciseType.ELLIPTICAL,
  rowing: ExerciseType.ROWING_MACHINE,
};

type WriteType = (typeof WRITE_TYPES)[number];
type EnergyType = 'ActiveCaloriesBurned' | 'TotalCaloriesBurned';
type AmountRecord = RecordResult<'Distance'> | RecordResult<EnergyType>;

function getPackageName(): string {
  const packageName = Constants.expoConfig?.android?.package;
  if (!packageName) throw new Error('android.package is missing from the app config');
  return packageName;
}

async function isAvailable(): Promise<boolean> {
  return (await getSdkStatus()) === SdkAvailabilityStatus.SDK_AVAILABLE && initialize();
}

async function isGranted(accessType: Permission['accessType'], recordType: RecordType) {
  const permissions = await getGrantedPermissions();
  return permissions.some(
    (permission) => permission.accessType === accessType && permission.recordType === recordType,
  );
}

async function getPermission(): Promise<HealthPermission> {
  if (!(await isAvailable())) return 'unavailable';
  if (await isGranted('write', 'ExerciseSession')) return 'granted';
  return (await AsyncStorage.getItem(PROMPTED_KEY)) ? 'denied' : 'undetermined';
}

function parseTimeRange(record: { startTime: string; endTime: string }): TimeRange {
  return { startMs: Date.parse(record.startTime), endMs: Date.parse(record.endTime) };
}

function formatTimeRange({ startMs, endMs }: TimeRange) {
  return { startTime: new Date(startMs).toISOString(), endTime: new Date(endMs).toISOString() };
}

async function readAllPages<Type extends RecordType>(
  recordType: Type,
  options: Parameters<typeof readRecords>[1],
): Promise<RecordResult<Type>[]> {
  let page = await readRecords(recordType, options);
  const records = [...page.records];
  while (page.pageToken) {
    page = await readRecords(recordType, { ...options, pageToken: page.pageToken });
    records.push(...page.records);
  }
  return records;
}

/** Reads other apps' records in and shortly before `range`. A refused type reads as empty. */
async function readOtherApps<Type extends RecordType>(recordType: Type, range: TimeRange) {
  if (!(await isGranted('read', recordType))) return [];
  const lookbackMs = Math.min(range.endMs - range.startMs, MAX_LOOKBACK_MS);
  const times = formatTimeRange({ ...range, startMs: range.startMs - lookbackMs });
  const records = await readAllPages(recordType, {
    timeRangeFilter: { operator: 'between', ...times },
  });
  return records.filter(({ metadata }) => metadata?.dataOrigin !== getPackageName());
}

function sumRecords(records: AmountRecord[], range: TimeRange, dataOrigin: string | undefined) {
  const amounts = records
    .filter(({ metadata }) => metadata?.dataOrigin === dataOrigin)
    .map((record) => ({
      ...parseTimeRange(record),
      value: 'energy' in record ? record.energy.inKilocalories : record.distance.inMeters,
    }));
  return sumWithinRange(amounts, range);
}

/** A session carries no totals: they are separate records from the same app. */
async function readSession(session: RecordResult<'ExerciseSession'>, type: WorkoutType) {
  const range = parseTimeRange(session);
  const pausedMs = (session.segments ?? [])
    .filter(({ segmentType }) => segmentType === ExerciseSegmentType.PAUSE)
    .reduce((sum, segment) => sum + calculateOverlapMs(parseTimeRange(segment), range), 0);
  const dataOrigin = session.metadata?.dataOrigin;
  const readEnergy = async (recordType: EnergyType) =>
    sumRecords(await readOtherApps(recordType, range), range, dataOrigin);
  return {
    ...range,
    id: session.metadata?.id ?? session.startTime,
    type,
    durationSec: Math.round((range.endMs - range.startMs - pausedMs) / 1000),
    distanceM: sumRecords(await readOtherApps('Distance', range), range, dataOrigin),
    calories:
      (await readEnergy('ActiveCaloriesBurned')) ?? (await readEnergy('TotalCaloriesBurned')),
  };
}

async function readWorkouts(range: TimeRange): Promise<HealthWorkout[]> {
  const workouts: HealthWorkout[] = [];
  for (const session of await readOtherApps('ExerciseSession', range)) {
    const type = (['run', ...MACHINE_TYPES] as const).find(
      (candidate) => EXERCISE_TYPES[candidate] === session.exerciseType,
    );
    if (type && calculateOverlapMs(parseTimeRange(session), range) > 0) {
      workouts.push(await readSession(session, type));
    }
  }
  return workouts;
}

function createRecords(
  copy: HealthCopy,
  version: number,
): Record<WriteType, HealthConnectRecord | null> {
  const common = {
    ...formatTimeRange(copy),
    metadata: {
      clientRecordId: copy.id,
      clientRecordVersion: version,
      recordingMethod: copy.isManualEntry
        ? RecordingMethod.RECORDING_METHOD_MANUAL_ENTRY
        : RecordingMethod.RECORDING_METHOD_ACTIVELY_RECORDED,
    },
  };
  return {
    ExerciseSession: {
      ...common,
      recordType: 'ExerciseSession',
      exerciseType: EXERCISE_TYPES[copy.type],
    },
    Distance: copy.distanceM
      ? { ...common, recordType: 'Distance', distance: { value: copy.distanceM, unit: 'meters' } }
      : null,
    ActiveCaloriesBurned: copy.calories
      ? {
          ...common,
          recordType: 'ActiveCaloriesBurned',
          energy: { value: copy.calories, unit: 'kilocalories' },
        }
      : null,
  };
}

async function deleteRecord(recordType: WriteType, workoutId: string): Promise<void> {
  try {
    await deleteRecordsByUuids(recordType, [], [workoutId]);
  } catch (error) {
    // Deleting an unknown id can fail with the same error as a lost connection to the store.
    const ownRecords = await readAllPages(recordType, {
      timeRangeFilter: { operator: 'after', startTime: new Date(0).toISOString() },
      dataOriginFilter: [getPackageName()],
    });
    if (ownRecords.some(({ metadata }) => metadata?.clientRecordId === workoutId)) throw error;
  }
}

/** Reads and writes use the client that `getPermission` initialises, so it must be called first. */
export const healthConnect: HealthService = {
  storeName: 'Health Connect',
  getPermission,

  async requestPermission() {
    if (!(await isAvailable())) return 'unavailable';
    await requestPermission([
      ...READ_TYPES.map((recordType) => ({ accessType: 'read' as const, recordType })),
      ...WRITE_TYPES.map((recordType) => ({ accessType: 'write' as const, recordType })),
    ]);
    await AsyncStorage.setItem(PROMPTED_KEY, 'true');
    return getPermission();
  },

  openSettings: async () => openHealthConnectSettings(),

  // One insert takes one record type. After a partial failure, the retry's higher version
  // replaces the records that were written.
  async saveWorkout(copy, version) {
    const records = createRecords(copy, version);
    for (const recordType of WRITE_TYPES) {
      if (!(await isGranted('write', recordType))) continue;
      const record = records[recordType];
      if (record) await insertRecords([record]);
      else if (version > 1) await deleteRecord(recordType, copy.id);
    }
  },

  async deleteWorkout(workoutId) {
    for (const recordType of WRITE_TYPES) {
      if (await isGranted('write', recordType)) await deleteRecord(recordType, workoutId);
    }
  },

  async readHeartRate(range) {
    const records = await readOtherApps('HeartRate', range);
    return records
      .flatMap(({ samples }) => samples)
      .map(({ time, beatsPerMinute }) => ({ timestampMs: Date.parse(time), bpm: beatsPerMinute }))
      .filter(({ timestampMs }) => timestampMs >= range.startMs && timestampMs <= range.endMs)
      .sort((a, b) => a.timestampMs - b.timestampMs);
  },

  // Two apps can both record the same effort, so the largest total counts, not their sum.
  async readCalories(range) {
    const records = await readOtherApps('ActiveCaloriesBurned', range);
    const dataOrigins = new Set(records.map(({ metadata }) => metadata?.dataOrigin));
    const activeTotals = [...dataOrigins].map((origin) => sumRecords(records, range, origin) ?? 0);
    const sessionTotals = (await readWorkouts(range)).map(
      (workout) => sumWithinRange([{ ...workout, value: workout.calories ?? 0 }], range) ?? 0,
    );
    return Math.max(0, ...activeTotals, ...sessionTotals) || null;
  },

  readWorkouts,
};
