import * as Location from 'expo-location';
import { defineTask } from 'expo-task-manager';
import { Linking, Platform } from 'react-native';

import { createPhoneLocation } from './location';

jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));
jest.mock('expo-location', () => ({
  ...jest.requireActual('expo-location'),
  hasServicesEnabledAsync: jest.fn(),
  getForegroundPermissionsAsync: jest.fn(),
  getBackgroundPermissionsAsync: jest.fn(),
  requestForegroundPermissionsAsync: jest.fn(),
  requestBackgroundPermissionsAsync: jest.fn(),
  getCurrentPositionAsync: jest.fn(),
  watchPositionAsync: jest.fn(),
  startLocationUpdatesAsync: jest.fn(),
  hasStartedLocationUpdatesAsync: jest.fn(),
  stopLocationUpdatesAsync: jest.fn(),
}));

const native = jest.mocked(Location);
const { GRANTED, DENIED, UNDETERMINED } = Location.PermissionStatus;

const NATIVE_LOCATION: Location.LocationObject = {
  timestamp: 1_800_000_000_000.4,
  coords: {
    latitude: 51.5,
    longitude: -0.04,
    accuracy: 5,
    altitude: 21,
    altitudeAccuracy: 3,
    heading: 90,
    speed: 3,
  },
};
const FIX = { timestampMs: 1_800_000_000_000, lat: 51.5, lon: -0.04, accuracyM: 5, altitudeM: 21 };

function createResponse(
  status: Location.PermissionStatus,
  details: Partial<Location.LocationPermissionResponse> = {},
): Location.LocationPermissionResponse {
  return { status, granted: status === GRANTED, canAskAgain: true, expires: 'never', ...details };
}

function createServiceWithTask() {
  const service = createPhoneLocation();
  const handler = jest.fn();
  service.setFixHandler(handler);
  const [taskName, executor] = jest.mocked(defineTask).mock.lastCall!;
  const runTask = (data: unknown, error: { code: number; message: string } | null = null) =>
    executor({ data, error, executionInfo: { eventId: '1', taskName } });
  return { service, handler, taskName, runTask };
}

beforeEach(() => {
  jest.resetAllMocks();
  native.hasServicesEnabledAsync.mockResolvedValue(true);
});

afterEach(() => jest.restoreAllMocks());

describe('permission', () => {
  test.each([
    ['undetermined', createResponse(UNDETERMINED), UNDETERMINED],
    ['undetermined', createResponse(DENIED, { canAskAgain: true }), DENIED],
    ['denied', createResponse(DENIED, { canAskAgain: false }), DENIED],
    ['whileUsing', createResponse(GRANTED), DENIED],
    ['whileUsing', createResponse(GRANTED), UNDETERMINED],
    ['always', createResponse(GRANTED, { android: { accuracy: 'fine' } }), GRANTED],
    ['approximate', createResponse(GRANTED, { android: { accuracy: 'coarse' } }), GRANTED],
    [
      'approximate',
      createResponse(GRANTED, { ios: { scope: 'always', accuracy: 'reduced' } }),
      GRANTED,
    ],
  ])('reads %s (case %#)', async (expectedPermission, foreground, backgroundStatus) => {
    native.getForegroundPermissionsAsync.mockResolvedValue(foreground);
    native.getBackgroundPermissionsAsync.mockResolvedValue(createResponse(backgroundStatus));

    expect(await createPhoneLocation().getPermission()).toBe(expectedPermission);
  });

  test('reads disabled when location is off for the whole phone', async () => {
    native.hasServicesEnabledAsync.mockResolvedValue(false);

    expect(await createPhoneLocation().getPermission()).toBe('disabled');
  });

  test('reports whileUsing when only the background request is refused', async () => {
    native.getForegroundPermissionsAsync.mockResolvedValue(createResponse(GRANTED));
    native.getBackgroundPermissionsAsync.mockResolvedValue(createResponse(DENIED));

    expect(await createPhoneLocation().requestBackgroundPermission()).toBe('whileUsing');
    expect(native.requestBackgroundPermissionsAsync).toHaveBeenCalledTimes(1);
  });

  test("opens Android's location switch when location is off", async () => {
    jest.replaceProperty(Platform, 'OS', 'android');
    native.hasServicesEnabledAsync.mockResolvedValue(false);

    await createPhoneLocation().openSettings();

    expect(Linking.sendIntent).toHaveBeenCalledWith('android.settings.LOCATION_SOURCE_SETTINGS');
  });
});

describe('tracking', () => {
  test('starts the defined task with precise, undeferred updates that never pause', async () => {
    const { service, taskName } = createServiceWithTask();

    await service.startTracking();

    expect(native.startLocationUpdatesAsync).toHaveBeenCalledWith(
      taskName,
      expect.objectContaining({
        accuracy: Location.Accuracy.BestForNavigation,
        distanceInterval: 0,
        timeInterval: 1000,
        pausesUpdatesAutomatically: false,
        deferredUpdatesInterval: 0,
        foregroundService: expect.objectContaining({ killServiceOnDestroy: false }),
      }),
    );
  });

  test('rejects when the system refuses to start', async () => {
    native.startLocationUpdatesAsync.mockRejectedValue(new Error('app is in the background'));

    await expect(createPhoneLocation().startTracking()).rejects.toThrow('background');
  });

  test.each([
    [true, 1],
    [false, 0],
  ])('stops the task only when it has started (%s)', async (hasStarted, expectedCallCount) => {
    native.hasStartedLocationUpdatesAsync.mockResolvedValue(hasStarted);

    await createPhoneLocation().stopTracking();

    expect(native.stopLocationUpdatesAsync).toHaveBeenCalledTimes(expectedCallCount);
  });

  test("hands the task's batch to the handler as fixes", async () => {
    const { handler, runTask } = createServiceWithTask();

    await runTask({ locations: [NATIVE_LOCATION, NATIVE_LOCATION] });

    expect(handler).toHaveBeenCalledWith([FIX, FIX]);
  });

  test('keeps the task open until the handler has stored the batch', async () => {
    const { handler, runTask } = createServiceWithTask();
    handler.mockRejectedValue(new Error('disk full'));

    await expect(runTask({ locations: [NATIVE_LOCATION] })).rejects.toThrow('disk full');
  });

  test('ignores an error event, which has no data', async () => {
    const { handler, runTask } = createServiceWithTask();

    await runTask(null, { code: 0, message: 'kCLErrorLocationUnknown' });

    expect(handler).not.toHaveBeenCalled();
  });

  test('drops an altitude that iOS marks invalid', async () => {
    const { handler, runTask } = createServiceWithTask();
    const coords = { ...NATIVE_LOCATION.coords, altitudeAccuracy: -1 };

    await runTask({ locations: [{ ...NATIVE_LOCATION, coords }] });

    expect(handler).toHaveBeenCalledWith([{ ...FIX, altitudeM: null }]);
  });
});

test('watches the position until the returned function is called', async () => {
  const remove = jest.fn();
  native.watchPositionAsync.mockResolvedValue({ remove });
  const listener = jest.fn();

  const stopWatching = await createPhoneLocation().watchPosition(listener);
  native.watchPositionAsync.mock.lastCall![1](NATIVE_LOCATION);
  stopWatching();

  expect(listener).toHaveBeenCalledWith(FIX);
  expect(remove).toHaveBeenCalledTimes(1);
});

test('reads a single position at low power and without a system dialog', async () => {
  native.getCurrentPositionAsync.mockResolvedValue(NATIVE_LOCATION);

  expect(await createPhoneLocation().getCurrentPosition()).toEqual({ lat: 51.5, lon: -0.04 });
  expect(native.getCurrentPositionAsync).toHaveBeenCalledWith({
    accuracy: Location.Accuracy.Balanced,
    mayShowUserSettingsDialog: false,
  });
});

test("watches the position without Android's accuracy dialog", async () => {
  await createPhoneLocation().watchPosition(jest.fn());

  expect(native.watchPositionAsync.mock.lastCall?.[0].mayShowUserSettingsDialog).toBe(false);
});
