/** The library's own JavaScript runs here; only its native module is replaced. */
import { parseTime, RUN_COPY } from '../../../test/healthRecords';
import { healthConnect } from './healthConnect';

const OWN_PACKAGE = 'app.hopmile';
const WRITE_TYPES = ['ExerciseSession', 'Distance', 'ActiveCaloriesBurned'];
const READ_TYPES = [...WRITE_TYPES, 'TotalCaloriesBurned', 'HeartRate'];
const ALL_PERMISSIONS = [
  ...READ_TYPES.map((recordType) => ({ accessType: 'read', recordType })),
  ...WRITE_TYPES.map((recordType) => ({ accessType: 'write', recordType })),
];
const TIMES = { startTime: '2027-01-12T18:00:00.000Z', endTime: '2027-01-12T18:30:00.000Z' };

const mockNative = {
  getSdkStatus: jest.fn(),
  initialize: jest.fn(),
  getGrantedPermissions: jest.fn(),
  requestPermission: jest.fn(),
  insertRecords: jest.fn(),
  deleteRecordsByUuids: jest.fn(),
  readRecords: jest.fn(),
};

jest.mock('expo-constants', () => ({ expoConfig: { android: { package: 'app.hopmile' } } }));
jest.mock('react-native-health-connect', () => {
  const { NativeModules, Platform } = jest.requireActual('react-native');
  NativeModules.HealthConnect = new Proxy({}, { get: (_, name) => Reflect.get(mockNative, name) });
  const select = jest.spyOn(Platform, 'select');
  select.mockImplementation((options) => Reflect.get(Object(options), 'android'));
  const library = jest.requireActual('react-native-health-connect');
  select.mockRestore();
  return library;
});

interface StoredRecord {
  recordType: string;
  metadata: { dataOrigin: string; clientRecordId?: string; clientRecordVersion?: number };
}

let records: StoredRecord[];

function findRecord(recordType: string, clientRecordId?: string) {
  return records.find(
    (record) =>
      record.recordType === recordType && record.metadata.clientRecordId === clientRecordId,
  );
}

async function insertRecords([record]: [StoredRecord]) {
  const storedRecord = findRecord(record.recordType, record.metadata.clientRecordId);
  records = records.filter((other) => other !== storedRecord);
  records.push({ ...record, metadata: { ...record.metadata, dataOrigin: OWN_PACKAGE } });
}

function addRecord(dataOrigin: string, recordType: string, fields: object) {
  records.push({ recordType, ...TIMES, metadata: { dataOrigin }, ...fields });
}

function revokePermission(accessType: string, recordType: string) {
  mockNative.getGrantedPermissions.mockResolvedValue(
    ALL_PERMISSIONS.filter(
      (item) => item.accessType !== accessType || item.recordType !== recordType,
    ),
  );
}

const listStoredTypes = () => records.map(({ recordType }) => recordType);

beforeEach(() => {
  Object.values(mockNative).forEach((method) => method.mockReset());
  records = [];
  mockNative.getSdkStatus.mockResolvedValue(3);
  mockNative.initialize.mockResolvedValue(true);
  mockNative.getGrantedPermissions.mockResolvedValue(ALL_PERMISSIONS);
  mockNative.insertRecords.mockImplementation(insertRecords);
  mockNative.deleteRecordsByUuids.mockImplementation(async (recordType, _, [clientRecordId]) => {
    const storedRecord = findRecord(recordType, clientRecordId);
    if (!storedRecord) throw new Error('UNDERLYING_ERROR');
    records = records.filter((other) => other !== storedRecord);
  });
  // One record a page, so that every read has to follow the page token.
  mockNative.readRecords.mockImplementation(async (recordType, { pageToken = '0' }) => {
    const matches = records.filter((record) => record.recordType === recordType);
    const nextIndex = Number(pageToken) + 1;
    return {
      records: matches.slice(nextIndex - 1, nextIndex),
      pageToken: nextIndex < matches.length ? String(nextIndex) : null,
    };
  });
});

describe('permission', () => {
  it.each([1, 2])('is unavailable with SDK status %d', async (status) => {
    mockNative.getSdkStatus.mockResolvedValue(status);

    expect(await healthConnect.requestPermission()).toBe('unavailable');
    expect(mockNative.initialize).not.toHaveBeenCalled();
  });

  it('is undetermined until a prompt has been refused', async () => {
    mockNative.getGrantedPermissions.mockResolvedValue([]);

    expect(await healthConnect.getPermission()).toBe('undetermined');
    await healthConnect.requestPermission();
    expect(await healthConnect.getPermission()).toBe('denied');
  });

  it('requests every type that the adapter uses', async () => {
    expect(await healthConnect.requestPermission()).toBe('granted');
    expect(mockNative.requestPermission).toHaveBeenCalledWith(ALL_PERMISSIONS);
  });
});

describe('writes', () => {
  it('saves a run as a session, a distance and an energy record', async () => {
    await healthConnect.saveWorkout(RUN_COPY, 1);

    const metadata = { clientRecordId: 'run-1', clientRecordVersion: 1, recordingMethod: 1 };
    expect(records).toMatchObject([
      { ...TIMES, metadata, exerciseType: 56 },
      { ...TIMES, metadata, distance: { value: 5250, unit: 'meters' } },
      { ...TIMES, metadata, energy: { value: 462, unit: 'kilocalories' } },
    ]);
  });

  it.each([
    ['treadmill', 57],
    ['bike', 9],
    ['elliptical', 25],
    ['rowing', 54],
  ] as const)('saves a typed %s workout as exercise type %d', async (type, exerciseType) => {
    await healthConnect.saveWorkout({ ...RUN_COPY, type, isManualEntry: true }, 1);

    expect(records[0]).toMatchObject({ exerciseType, metadata: { recordingMethod: 3 } });
  });

  it('leaves out a type that the user refused', async () => {
    revokePermission('write', 'Distance');

    await healthConnect.saveWorkout(RUN_COPY, 1);

    expect(listStoredTypes()).toEqual(['ExerciseSession', 'ActiveCaloriesBurned']);
  });

  it('leaves one record of each type when a partly failed save is retried', async () => {
    mockNative.insertRecords
      .mockImplementationOnce(insertRecords)
      .mockRejectedValueOnce(new Error('IO_EXCEPTION'));

    await expect(healthConnect.saveWorkout(RUN_COPY, 1)).rejects.toThrow('IO_EXCEPTION');
    await healthConnect.saveWorkout(RUN_COPY, 2);

    expect(records.map(({ metadata }) => metadata.clientRecordVersion)).toEqual([2, 2, 2]);
  });

  it('removes the distance record when an edit clears the distance', async () => {
    await healthConnect.saveWorkout(RUN_COPY, 1);
    await healthConnect.saveWorkout({ ...RUN_COPY, distanceM: null }, 2);

    expect(listStoredTypes()).toEqual(['ExerciseSession', 'ActiveCaloriesBurned']);
  });

  it('deletes every record of a workout, although one of its types was never written', async () => {
    await healthConnect.saveWorkout({ ...RUN_COPY, distanceM: null }, 1);

    await healthConnect.deleteWorkout('run-1');

    expect(records).toEqual([]);
  });

  it('rejects a failed deletion while the record still exists', async () => {
    await healthConnect.saveWorkout(RUN_COPY, 1);
    mockNative.deleteRecordsByUuids.mockRejectedValue(new Error('UNDERLYING_ERROR'));

    await expect(healthConnect.deleteWorkout('run-1')).rejects.toThrow('UNDERLYING_ERROR');
  });
});

describe('reads', () => {
  it('returns the heart rate samples within the range, oldest first', async () => {
    const createSample = (time: string, beatsPerMinute: number) => ({
      time: `2027-01-12T${time}:00Z`,
      beatsPerMinute,
    });
    addRecord('watch', 'HeartRate', { samples: [createSample('18:20', 160)] });
    addRecord('strap', 'HeartRate', {
      samples: [createSample('17:55', 80), createSample('18:10', 150)],
    });

    expect(await healthConnect.readHeartRate(RUN_COPY)).toEqual([
      { timestampMs: parseTime('18:10'), bpm: 150 },
      { timestampMs: parseTime('18:20'), bpm: 160 },
    ]);
  });

  it('does not query a type that the user refused', async () => {
    revokePermission('read', 'HeartRate');

    expect(await healthConnect.readHeartRate(RUN_COPY)).toEqual([]);
    expect(mockNative.readRecords).not.toHaveBeenCalled();
  });

  it('counts the calories of one other app, not ours and not their sum', async () => {
    addRecord(OWN_PACKAGE, 'ActiveCaloriesBurned', { energy: { inKilocalories: 462 } });
    addRecord('watch', 'ActiveCaloriesBurned', { energy: { inKilocalories: 300 } });
    addRecord('phone', 'ActiveCaloriesBurned', { energy: { inKilocalories: 120 } });

    expect(await healthConnect.readCalories(RUN_COPY)).toBe(300);
  });

  it('counts only the part of a record that is within the range', async () => {
    const startTime = '2027-01-12T17:50:00Z';
    addRecord('watch', 'ActiveCaloriesBurned', { startTime, energy: { inKilocalories: 400 } });

    expect(await healthConnect.readCalories(RUN_COPY)).toBe(300);
  });

  it('offers no resting calories outside a session', async () => {
    addRecord('watch', 'TotalCaloriesBurned', { energy: { inKilocalories: 35 } });

    expect(await healthConnect.readCalories(RUN_COPY)).toBeNull();
  });

  it('reads a session with the totals of the app that recorded it', async () => {
    addRecord('watch', 'ExerciseSession', { exerciseType: 57 });
    addRecord('watch', 'Distance', { distance: { inMeters: 5000.4 } });
    addRecord('phone', 'Distance', { distance: { inMeters: 4200 } });
    addRecord('watch', 'TotalCaloriesBurned', { energy: { inKilocalories: 310 } });

    expect(await healthConnect.readWorkouts(RUN_COPY)).toMatchObject([
      { type: 'treadmill', durationSec: 1800, distanceM: 5000, calories: 310 },
    ]);
  });

  it('leaves a session’s pauses out of its duration', async () => {
    const pause = { ...TIMES, startTime: '2027-01-12T18:25:00Z', segmentType: 39 };
    addRecord('watch', 'ExerciseSession', { exerciseType: 56, segments: [pause] });

    expect(await healthConnect.readWorkouts(RUN_COPY)).toMatchObject([{ durationSec: 1500 }]);
  });

  it('reads neither our own sessions nor other sports', async () => {
    addRecord(OWN_PACKAGE, 'ExerciseSession', { exerciseType: 56 });
    addRecord('watch', 'ExerciseSession', { exerciseType: 8 });

    expect(await healthConnect.readWorkouts(RUN_COPY)).toEqual([]);
  });
});
