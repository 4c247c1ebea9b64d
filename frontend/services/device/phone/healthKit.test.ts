import * as HealthKit from '@kingstinct/react-native-healthkit';
import { openURL } from 'expo-linking';

import { parseTime, RUN_COPY } from '../../../test/healthRecords';
import { healthKit } from './healthKit';

jest.mock('expo-linking', () => ({ openURL: jest.fn() }));
jest.mock('@kingstinct/react-native-healthkit', () => ({
  AuthorizationStatus: { notDetermined: 0, sharingDenied: 1, sharingAuthorized: 2 },
  WorkoutActivityType: { cycling: 13, elliptical: 16, rowing: 35, running: 37 },
  authorizationStatusFor: jest.fn(),
  currentAppSource: () => 'own-source',
  deleteObjects: jest.fn(),
  isHealthDataAvailable: jest.fn(),
  queryQuantitySamples: jest.fn(),
  queryStatisticsForQuantity: jest.fn(),
  queryWorkoutSamples: jest.fn(),
  requestAuthorization: jest.fn(),
  saveWorkoutSample: jest.fn(),
}));

const WORKOUT = 'HKWorkoutTypeIdentifier';
const ENERGY = 'HKQuantityTypeIdentifierActiveEnergyBurned';
const DISTANCE = 'HKQuantityTypeIdentifierDistanceWalkingRunning';
const DATES = { startDate: new Date(RUN_COPY.startMs), endDate: new Date(RUN_COPY.endMs) };
const OTHER_APPS_FILTER = { date: DATES, NOT: [{ sources: ['own-source'] }] };

interface MetadataFilter {
  metadata: { withMetadataKey: string; value: string };
}

const native = HealthKit as unknown as Record<keyof typeof HealthKit, jest.Mock>;
let storedObjects: { type: string; metadata: Record<string, unknown> }[];

function findObjects(type: string, { metadata }: MetadataFilter) {
  return storedObjects.filter(
    (object) =>
      object.type === type && object.metadata[metadata.withMetadataKey] === metadata.value,
  );
}

const listStoredTypes = () => storedObjects.map(({ type }) => type);

beforeEach(() => {
  jest.resetAllMocks();
  storedObjects = [];
  native.isHealthDataAvailable.mockReturnValue(true);
  native.authorizationStatusFor.mockReturnValue(2);
  native.queryWorkoutSamples.mockImplementation(async ({ filter }) => findObjects(WORKOUT, filter));
  native.queryQuantitySamples.mockImplementation(async (type, { filter }) =>
    findObjects(type, filter),
  );
  native.deleteObjects.mockImplementation(async (type, filter) => {
    const matches = findObjects(type, filter);
    if (matches.length === 0) throw new Error('No data available for the specified predicate');
    storedObjects = storedObjects.filter((object) => !matches.includes(object));
  });
  // As in the library's WorkoutsModule.swift, every sample gets the workout's metadata.
  native.saveWorkoutSample.mockImplementation(
    async (_, samples, _start, _end, _totals, metadata) => {
      storedObjects.push({ type: WORKOUT, metadata });
      for (const { quantityType } of samples) storedObjects.push({ type: quantityType, metadata });
    },
  );
});

describe('permission', () => {
  it.each([
    [0, 'undetermined'],
    [1, 'denied'],
    [2, 'granted'],
  ])('maps write status %d to %s', async (status, expectedPermission) => {
    native.authorizationStatusFor.mockReturnValue(status);

    expect(await healthKit.getPermission()).toBe(expectedPermission);
  });

  it('shows no prompt on a device without health data', async () => {
    native.isHealthDataAvailable.mockReturnValue(false);

    expect(await healthKit.requestPermission()).toBe('unavailable');
    expect(native.requestAuthorization).not.toHaveBeenCalled();
  });

  it('requests every type that the adapter uses', async () => {
    const quantityTypes = [ENERGY, DISTANCE, 'HKQuantityTypeIdentifierDistanceCycling'];

    await healthKit.requestPermission();

    expect(native.requestAuthorization).toHaveBeenCalledWith({
      toShare: [WORKOUT, ...quantityTypes],
      toRead: [WORKOUT, 'HKQuantityTypeIdentifierHeartRate', ...quantityTypes],
    });
  });

  it('opens the Health app for its settings', async () => {
    await healthKit.openSettings();

    expect(openURL).toHaveBeenCalledWith('x-apple-health://');
  });
});

describe('writes', () => {
  it('saves a run with samples in kcal and metres', async () => {
    await healthKit.saveWorkout(RUN_COPY, 1);

    expect(native.saveWorkoutSample).toHaveBeenCalledWith(
      37,
      [
        { quantityType: ENERGY, unit: 'kcal', quantity: 462, ...DATES },
        { quantityType: DISTANCE, unit: 'm', quantity: 5250, ...DATES },
      ],
      DATES.startDate,
      DATES.endDate,
      { distance: 5250, energyBurned: 462 },
      { HKExternalUUID: 'run-1', HKIndoorWorkout: false, HKWasUserEntered: false },
    );
  });

  it.each([
    ['treadmill', 37],
    ['bike', 13],
    ['elliptical', 16],
    ['rowing', 35],
  ] as const)('saves %s as indoor activity %d', async (type, expectedActivity) => {
    await healthKit.saveWorkout({ ...RUN_COPY, type }, 1);

    const [activity, , , , , metadata] = native.saveWorkoutSample.mock.lastCall;
    expect([activity, metadata.HKIndoorWorkout]).toEqual([expectedActivity, true]);
  });

  it('leaves out the sample of a type that the user refused', async () => {
    native.authorizationStatusFor.mockImplementation((type) => (type === ENERGY ? 1 : 2));

    await healthKit.saveWorkout(RUN_COPY, 1);

    expect(listStoredTypes()).toEqual([WORKOUT, DISTANCE]);
  });

  it('replaces the earlier copy and its samples', async () => {
    await healthKit.saveWorkout(RUN_COPY, 1);
    await healthKit.saveWorkout({ ...RUN_COPY, distanceM: null }, 2);

    expect(listStoredTypes()).toEqual([WORKOUT, ENERGY]);
  });

  it('leaves one workout when a save that failed on its samples is retried', async () => {
    native.saveWorkoutSample.mockImplementationOnce(async (...args) => {
      storedObjects.push({ type: WORKOUT, metadata: args[5] });
      throw new Error('adding samples failed');
    });

    await expect(healthKit.saveWorkout(RUN_COPY, 1)).rejects.toThrow('adding samples failed');
    await healthKit.saveWorkout(RUN_COPY, 2);

    expect(listStoredTypes()).toEqual([WORKOUT, ENERGY, DISTANCE]);
  });

  it('saves no second copy when the first cannot be looked up', async () => {
    native.queryWorkoutSamples.mockRejectedValue(new Error('protected data is inaccessible'));

    await expect(healthKit.saveWorkout(RUN_COPY, 2)).rejects.toThrow('inaccessible');
    expect(storedObjects).toEqual([]);
  });

  it('deletes one workout with its samples and no other', async () => {
    await healthKit.saveWorkout(RUN_COPY, 1);
    await healthKit.saveWorkout({ ...RUN_COPY, id: 'run-2' }, 1);

    await healthKit.deleteWorkout('run-1');

    const remainingIds = storedObjects.map(({ metadata }) => metadata.HKExternalUUID);
    expect(remainingIds).toEqual(['run-2', 'run-2', 'run-2']);
  });

  it('does not fail to delete a workout that has no copy', async () => {
    await expect(healthKit.deleteWorkout('run-1')).resolves.toBeUndefined();
  });
});

describe('reads', () => {
  function mockWorkoutSample(overrides: object) {
    const sample = { uuid: 'watch-1', ...DATES, duration: { quantity: 1700.4 }, metadata: {} };
    native.queryWorkoutSamples.mockResolvedValue([{ ...sample, ...overrides }]);
  }

  it('reads all heart rate samples in beats a minute, oldest first', async () => {
    const endDate = new Date(parseTime('18:10'));
    native.queryQuantitySamples.mockResolvedValue([{ endDate, quantity: 151.6 }]);

    const samples = await healthKit.readHeartRate(RUN_COPY);

    expect(samples).toEqual([{ timestampMs: parseTime('18:10'), bpm: 152 }]);
    expect(native.queryQuantitySamples).toHaveBeenCalledWith('HKQuantityTypeIdentifierHeartRate', {
      filter: { date: DATES },
      unit: 'count/min',
      ascending: true,
      limit: 0,
    });
  });

  it('sums the active energy of other apps only', async () => {
    native.queryStatisticsForQuantity.mockResolvedValue({ sumQuantity: { quantity: 299.7 } });

    expect(await healthKit.readCalories(RUN_COPY)).toBe(300);
    expect(native.queryStatisticsForQuantity).toHaveBeenCalledWith(ENERGY, ['cumulativeSum'], {
      filter: OTHER_APPS_FILTER,
      unit: 'kcal',
    });
  });

  it('reads no calories from an empty or refused store', async () => {
    native.queryStatisticsForQuantity.mockResolvedValue({ sources: [] });

    expect(await healthKit.readCalories(RUN_COPY)).toBeNull();
  });

  it('reads the workouts of other apps in whole units', async () => {
    mockWorkoutSample({ workoutActivityType: 37, totalDistance: { quantity: 5012.6 } });

    expect(await healthKit.readWorkouts(RUN_COPY)).toMatchObject([
      { id: 'watch-1', type: 'run', durationSec: 1700, distanceM: 5013, calories: null },
    ]);
    expect(native.queryWorkoutSamples).toHaveBeenCalledWith({
      filter: OTHER_APPS_FILTER,
      limit: 0,
    });
  });

  it.each([
    [37, true, ['treadmill']],
    [13, true, ['bike']],
    [13, false, []],
    [16, undefined, ['elliptical']],
    [35, undefined, ['rowing']],
    [35, false, []],
    [52, false, []],
  ])('reads activity %d with indoor %s as %j', async (activity, isIndoor, expectedTypes) => {
    mockWorkoutSample({ workoutActivityType: activity, metadata: { HKIndoorWorkout: isIndoor } });

    const workouts = await healthKit.readWorkouts(RUN_COPY);

    expect(workouts.map(({ type }) => type)).toEqual(expectedTypes);
  });
});
