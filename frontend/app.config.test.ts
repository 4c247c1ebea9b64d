/** Checks the native files that the app config and its plugins generate. */
import type { AndroidManifest, InfoPlist } from 'expo/config-plugins';
import { execFileSync } from 'node:child_process';

interface NativeFiles {
  ios: { infoPlist: InfoPlist; entitlements: Record<string, unknown> };
  android: { manifest: AndroidManifest; gradleProperties: { key?: string; value?: string }[] };
}

let ios: NativeFiles['ios'];
let android: NativeFiles['android'];

beforeAll(() => {
  const output = execFileSync('npx', ['expo', 'config', '--type', 'introspect', '--json'], {
    cwd: __dirname,
    env: {
      ...process.env,
      LINK_HOST: 'links.example.com',
      EXPO_PUBLIC_API_URL: 'https://api.example.com/',
    },
    encoding: 'utf8',
  });
  ({ ios, android } = JSON.parse(output)._internal.modResults as NativeFiles);
});

describe('iOS', () => {
  test('runs location updates and voice cues in the background', () => {
    expect(ios.infoPlist.UIBackgroundModes).toEqual(expect.arrayContaining(['location', 'audio']));
  });

  test('explains the permissions that the app uses, and declares no others', () => {
    const ownUsageKeys = Object.entries(ios.infoPlist)
      .filter(([key]) => key.endsWith('UsageDescription'))
      // The development client adds this one, and its build script removes it from a release.
      .filter(([key]) => key !== 'NSLocalNetworkUsageDescription');

    const ownText = expect.stringMatching(/^Hopmile /);
    expect(Object.fromEntries(ownUsageKeys)).toEqual({
      NSHealthShareUsageDescription: ownText,
      NSHealthUpdateUsageDescription: ownText,
      NSLocationAlwaysAndWhenInUseUsageDescription: ownText,
      NSLocationAlwaysUsageDescription: ownText,
      NSLocationWhenInUseUsageDescription: ownText,
      NSPhotoLibraryAddUsageDescription: ownText,
    });
  });

  test('has the HealthKit and link entitlements, and none that locks files with the screen', () => {
    expect(ios.entitlements).toEqual({
      'com.apple.developer.associated-domains': ['applinks:links.example.com'],
      'com.apple.developer.healthkit': true,
    });
  });

  test('opens hopmile:// links', () => {
    expect(ios.infoPlist.CFBundleURLTypes?.[0]?.CFBundleURLSchemes).toContain('hopmile');
  });
});

describe('Android', () => {
  test('declares the permissions that the app uses, and no others', () => {
    const permissions = android.manifest.manifest['uses-permission']
      ?.filter(({ $ }) => $['tools:node'] !== 'remove')
      .map(({ $ }) => $['android:name'].replace('android.permission.', ''));

    expect(permissions?.sort()).toEqual([
      'ACCESS_BACKGROUND_LOCATION',
      'ACCESS_COARSE_LOCATION',
      'ACCESS_FINE_LOCATION',
      'FOREGROUND_SERVICE',
      'FOREGROUND_SERVICE_LOCATION',
      'INTERNET',
      'MODIFY_AUDIO_SETTINGS',
      'RECEIVE_BOOT_COMPLETED',
      'VIBRATE',
      'health.READ_ACTIVE_CALORIES_BURNED',
      'health.READ_DISTANCE',
      'health.READ_EXERCISE',
      'health.READ_HEART_RATE',
      'health.READ_TOTAL_CALORIES_BURNED',
      'health.WRITE_ACTIVE_CALORIES_BURNED',
      'health.WRITE_DISTANCE',
      'health.WRITE_EXERCISE',
    ]);
  });

  test('verifies invite links on the configured host', () => {
    const [activity] = android.manifest.manifest.application?.[0]?.activity ?? [];

    expect(activity?.['intent-filter']).toContainEqual(
      expect.objectContaining({
        $: expect.objectContaining({ 'android:autoVerify': 'true' }),
        data: [
          {
            $: {
              'android:scheme': 'https',
              'android:host': 'links.example.com',
              'android:pathPrefix': '/invite/',
            },
          },
        ],
      }),
    );
  });

  test('points the privacy policy link of Health Connect at the server', () => {
    expect(android.manifest.manifest.application?.[0]?.['meta-data']).toContainEqual({
      $: {
        'android:name': 'app.hopmile.PRIVACY_POLICY_URL',
        'android:value': 'https://api.example.com/privacy',
      },
    });
  });

  test('sets the minimum API level that Health Connect needs', () => {
    expect(android.gradleProperties).toContainEqual(
      expect.objectContaining({ key: 'android.minSdkVersion', value: '26' }),
    );
  });
});

test.each([
  ['apple', ['uptime']],
  ['android', ['privacy-policy', 'uptime']],
])('links the native modules of the app on %s', (platform, expectedNames) => {
  const output = execFileSync(
    'npx',
    ['expo-modules-autolinking', 'resolve', '--platform', platform, '--json'],
    { cwd: __dirname, encoding: 'utf8' },
  );

  const { modules } = JSON.parse(output) as { modules: { packageName: string }[] };
  expect(modules.map(({ packageName }) => packageName)).toEqual(
    expect.arrayContaining(expectedNames),
  );
});
