import * as Location from 'expo-location';
import { defineTask } from 'expo-task-manager';
import { Linking, Platform } from 'react-native';

import type { LocationFix } from '../../../domain/models';
import { lightColors } from '../../../theme';
import type { FixHandler, LocationPermission, LocationService } from '../location';

const TASK_NAME = 'run-tracking';

const PRECISE_UPDATES: Location.LocationOptions = {
  accuracy: Location.Accuracy.BestForNavigation,
  distanceInterval: 0,
  timeInterval: 1000,
  // Android's accuracy dialog sends the app to the background. Each return would watch again and
  // reopen the dialog.
  mayShowUserSettingsDialog: false,
};

const TRACKING_OPTIONS: Location.LocationTaskOptions = {
  ...PRECISE_UPDATES,
  activityType: Location.ActivityType.Fitness,
  // The native default is true, and iOS does not resume updates that it has paused.
  pausesUpdatesAutomatically: false,
  showsBackgroundLocationIndicator: true,
  // Deferred fixes are buffered in memory, where a kill would lose them.
  deferredUpdatesDistance: 0,
  deferredUpdatesInterval: 0,
  foregroundService: {
    notificationTitle: 'Recording your run',
    notificationBody: 'Tap to open Hopmile.',
    notificationColor: lightColors.primary,
    killServiceOnDestroy: false,
  },
};

function convertLocation({ timestamp, coords }: Location.LocationObject): LocationFix {
  // iOS marks an invalid altitude with a negative accuracy.
  const hasAltitude = (coords.altitudeAccuracy ?? 0) >= 0;
  return {
    timestampMs: Math.round(timestamp),
    lat: coords.latitude,
    lon: coords.longitude,
    accuracyM: coords.accuracy,
    altitudeM: hasAltitude ? coords.altitude : null,
  };
}

async function getPermission(): Promise<LocationPermission> {
  if (!(await Location.hasServicesEnabledAsync())) return 'disabled';
  const foreground = await Location.getForegroundPermissionsAsync();
  // Android reports an expired "Only this time" as denied, although it will prompt again.
  if (!foreground.granted) return foreground.canAskAgain ? 'undetermined' : 'denied';
  if (foreground.ios?.accuracy === 'reduced' || foreground.android?.accuracy === 'coarse') {
    return 'approximate';
  }
  return (await Location.getBackgroundPermissionsAsync()).granted ? 'always' : 'whileUsing';
}

async function openSettings(): Promise<void> {
  // Android's location switch is not on the app's own settings page.
  if (Platform.OS === 'android' && !(await Location.hasServicesEnabledAsync())) {
    return Linking.sendIntent('android.settings.LOCATION_SOURCE_SETTINGS');
  }
  return Linking.openSettings();
}

/**
 * Defines the location task, so it must be called while the entry module loads: the system
 * unregisters a task that is undefined when its first event arrives.
 */
export function createPhoneLocation(): LocationService {
  let fixHandler: FixHandler | null = null;

  defineTask<{ locations: Location.LocationObject[] }>(TASK_NAME, async ({ data, error }) => {
    // iOS reports a lost signal as an error without data, and keeps the task running.
    if (error) return;
    await fixHandler?.(data.locations.map(convertLocation));
  });

  return {
    getPermission,
    async requestForegroundPermission() {
      await Location.requestForegroundPermissionsAsync();
      return getPermission();
    },
    async requestBackgroundPermission() {
      await Location.requestBackgroundPermissionsAsync();
      return getPermission();
    },
    openSettings,
    async getCurrentPosition() {
      const { coords } = await Location.getCurrentPositionAsync({
        accuracy: Location.Accuracy.Balanced,
        mayShowUserSettingsDialog: false,
      });
      return { lat: coords.latitude, lon: coords.longitude };
    },
    async watchPosition(listener) {
      const subscription = await Location.watchPositionAsync(PRECISE_UPDATES, (location) =>
        listener(convertLocation(location)),
      );
      return () => subscription.remove();
    },
    setFixHandler(handler) {
      fixHandler = handler;
    },
    startTracking: () => Location.startLocationUpdatesAsync(TASK_NAME, TRACKING_OPTIONS),
    async stopTracking() {
      if (await Location.hasStartedLocationUpdatesAsync(TASK_NAME)) {
        await Location.stopLocationUpdatesAsync(TASK_NAME);
      }
    },
  };
}
