import type { ExpoConfig } from 'expo/config';
import { AndroidConfig, withAndroidManifest, type ConfigPlugin } from 'expo/config-plugins';

const APP_ID = 'app.hopmile';
const BRAND_BACKGROUND = '#16110C';

const LOCATION_WHILE_USING_TEXT =
  'Hopmile uses your location to measure your runs, draw your path and find good beer nearby.';
const LOCATION_ALWAYS_TEXT =
  'Hopmile keeps measuring your run while your screen is locked. It uses your location in the background only during a run.';

const HEALTH_CONNECT_PERMISSIONS = [
  'READ_HEART_RATE',
  'READ_EXERCISE',
  'WRITE_EXERCISE',
  'READ_DISTANCE',
  'WRITE_DISTANCE',
  'READ_ACTIVE_CALORIES_BURNED',
  'WRITE_ACTIVE_CALORIES_BURNED',
  'READ_TOTAL_CALORIES_BURNED',
];

const linkHosts = process.env.LINK_HOST ? [process.env.LINK_HOST] : [];

const config: ExpoConfig = {
  name: 'Hopmile',
  slug: 'hopmile',
  scheme: 'hopmile',
  version: '1.0.0',
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  ios: {
    bundleIdentifier: APP_ID,
    associatedDomains: linkHosts.map((host) => `applinks:${host}`),
    config: { usesNonExemptEncryption: false },
    infoPlist: {
      // Voice cues. expo-audio's own option would also add an Android media service.
      UIBackgroundModes: ['audio'],
      NSPhotoLibraryAddUsageDescription:
        'Hopmile saves your share card to your photos when you choose Save Image.',
    },
  },
  android: {
    package: APP_ID,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/adaptive-icon-monochrome.png',
      backgroundColor: BRAND_BACKGROUND,
    },
    // A restored backup would bring back an old outbox and sync cursor; the server restores instead.
    allowBackup: false,
    permissions: [
      // expo-task-manager 57 schedules persisted jobs and crashes without this permission.
      'android.permission.RECEIVE_BOOT_COMPLETED',
      ...HEALTH_CONNECT_PERMISSIONS.map((name) => `android.permission.health.${name}`),
    ],
    blockedPermissions: [
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.WRITE_EXTERNAL_STORAGE',
    ],
    intentFilters: linkHosts.map((host) => ({
      action: 'VIEW',
      autoVerify: true,
      category: ['BROWSABLE', 'DEFAULT'],
      data: { scheme: 'https', host, pathPrefix: '/invite/' },
    })),
  },
  plugins: [
    [
      'expo-location',
      {
        locationWhenInUsePermission: LOCATION_WHILE_USING_TEXT,
        locationAlwaysAndWhenInUsePermission: LOCATION_ALWAYS_TEXT,
        locationAlwaysPermission: LOCATION_ALWAYS_TEXT,
        motionUsagePermission: false,
        isIosBackgroundLocationEnabled: true,
        isAndroidBackgroundLocationEnabled: true,
        isAndroidForegroundServiceEnabled: true,
        androidForegroundServiceIcon: './assets/notification-icon.png',
      },
    ],
    [
      '@kingstinct/react-native-healthkit',
      {
        background: false,
        NSHealthShareUsageDescription:
          'Hopmile reads your heart rate, workouts and calories to show them with your runs and to count the workouts that you record with a watch.',
        NSHealthUpdateUsageDescription:
          'Hopmile saves your runs and gym workouts, with their distance and calories, to Apple Health.',
      },
    ],
    // Health Connect needs API level 26.
    ['expo-build-properties', { android: { minSdkVersion: 26 } }],
    '@rnmapbox/maps',
    [
      'expo-audio',
      { microphonePermission: false, recordAudioAndroid: false, enableBackgroundPlayback: false },
    ],
    ['expo-secure-store', { faceIDPermission: false, configureAndroidBackup: false }],
    [
      'expo-splash-screen',
      { image: './assets/splash.png', imageWidth: 200, backgroundColor: BRAND_BACKGROUND },
    ],
    'expo-localization',
    '@react-native-community/datetimepicker',
  ],
};

/**
 * Gives modules/privacy-policy its URL. That module replaces react-native-health-connect's plugin,
 * which points Health Connect's privacy policy link at the app's main screen.
 */
const withPrivacyPolicyUrl: ConfigPlugin = (baseConfig) =>
  withAndroidManifest(baseConfig, (manifestConfig) => {
    const { addMetaDataItemToMainApplication, getMainApplicationOrThrow } = AndroidConfig.Manifest;
    addMetaDataItemToMainApplication(
      getMainApplicationOrThrow(manifestConfig.modResults),
      'app.hopmile.PRIVACY_POLICY_URL',
      `${process.env.EXPO_PUBLIC_API_URL?.replace(/\/+$/, '')}/privacy`,
    );
    return manifestConfig;
  });

export default withPrivacyPolicyUrl(config);
