import { execFileSync } from 'node:child_process';
import { existsSync, readFileSync } from 'node:fs';

const MAPS_KEY = 'test-maps-key';

function introspectConfig(variables) {
  const parameters = [require.resolve('expo/bin/cli'), 'config', '--type', 'introspect', '--json'];
  const env = { ...process.env, EXPO_NO_DOTENV: '1', EXPO_NO_TELEMETRY: '1', EAS_BUILD: 'true', ...variables };
  return JSON.parse(execFileSync(process.execPath, parameters, { env, stdio: 'pipe' }));
}

/** Gradle merges these into the app's manifest. The manifests of Maven libraries are not in node_modules. */
function listLibraryPermissions() {
  return Object.keys(JSON.parse(readFileSync('../../package-lock.json', 'utf8')).packages)
    .map((directory) => `../../${directory}/android/src/main/AndroidManifest.xml`)
    .filter((path) => existsSync(path))
    .flatMap((path) => [...readFileSync(path, 'utf8').matchAll(/<uses-permission\s+android:name="(.+?)"/g)])
    .map(([, name]) => name);
}

function listUsageKeys(plist) {
  return Object.keys(plist).filter((key) => key.endsWith('UsageDescription'));
}

let config, manifest, infoPlist;

beforeAll(() => {
  config = introspectConfig({ EXPO_PUBLIC_API_URL: 'https://api.example.org', GOOGLE_MAPS_API_KEY: MAPS_KEY });
  manifest = config._internal.modResults.android.manifest.manifest;
  infoPlist = config._internal.modResults.ios.infoPlist;
});

describe('Android', () => {
  test('has exactly these permissions, those of the libraries included', () => {
    const permissions = new Set(listLibraryPermissions());
    for (const { $: attributes } of manifest['uses-permission']) {
      if (attributes['tools:node'] === 'remove') permissions.delete(attributes['android:name']);
      else permissions.add(attributes['android:name']);
    }

    expect([...permissions].sort()).toEqual([
      'android.permission.ACCESS_COARSE_LOCATION',
      'android.permission.ACCESS_FINE_LOCATION',
      'android.permission.ACCESS_NETWORK_STATE',
      'android.permission.CAMERA',
      'android.permission.INTERNET',
      'android.permission.POST_NOTIFICATIONS',
      'android.permission.VIBRATE',
    ]);
  });

  test('takes the Maps key from the environment', () => {
    expect(manifest.application[0]['meta-data']).toContainEqual({
      $: { 'android:name': 'com.google.android.geo.API_KEY', 'android:value': MAPS_KEY },
    });
  });

  test("configures the HTTP client's timeouts", () => {
    expect(config.plugins).toContain('./plugins/withOkHttpClient');
  });

  test('is excluded from cloud backups', () => {
    expect(manifest.application[0].$['android:allowBackup']).toBe('false');
  });
});

describe('iOS', () => {
  test('has exactly these permissions', () => {
    expect(listUsageKeys(infoPlist)).toEqual([
      'NSCameraUsageDescription',
      'NSLocationWhenInUseUsageDescription',
      'NSMotionUsageDescription',
      'NSPhotoLibraryUsageDescription',
    ]);
  });

  test.each(['en', 'te'])('explains each permission in the language "%s"', (language) => {
    expect(listUsageKeys(config.locales[language].ios)).toEqual(listUsageKeys(infoPlist));
  });

  test('has no background mode', () => {
    expect(infoPlist.UIBackgroundModes).toBeUndefined();
  });

  test('refuses unencrypted connections to the internet', () => {
    expect(infoPlist.NSAppTransportSecurity.NSAllowsArbitraryLoads).toBe(false);
  });
});

test('every image that the configuration names exists', () => {
  const imagePaths = JSON.stringify(config).match(/\.\/assets\/[\w-]+\.png/g);

  expect(imagePaths.filter((path) => !existsSync(path))).toEqual([]);
});

test.each(['', 'http://api.example.org'])('an EAS build refuses the API address "%s"', (apiUrl) => {
  expect(() => introspectConfig({ EXPO_PUBLIC_API_URL: apiUrl })).toThrow(
    'EXPO_PUBLIC_API_URL must start with https://',
  );
});
