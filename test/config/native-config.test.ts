import { runExpo } from './run-expo';

const config = JSON.parse(runExpo(['config', '--type', 'introspect', '--json']));
const { ios, android } = config._internal.modResults;
const { manifest } = android.manifest;

function listAndroidPermissions({ isBlocked }) {
  return manifest['uses-permission']
    .filter(({ $ }) => ($['tools:node'] === 'remove') === isBlocked)
    .map(({ $ }) => $['android:name'])
    .sort();
}

function readExtraConfig(apiKey) {
  const output = runExpo(['config', '--type', 'public', '--json'], {
    TANKERKOENIG_API_KEY: apiKey,
  });
  return JSON.parse(output).extra;
}

describe('Android', () => {
  test('requests exactly the permissions that the app uses', () => {
    expect(listAndroidPermissions({ isBlocked: false })).toEqual([
      'android.permission.ACCESS_BACKGROUND_LOCATION',
      'android.permission.ACCESS_COARSE_LOCATION',
      'android.permission.ACCESS_FINE_LOCATION',
      'android.permission.ACTIVITY_RECOGNITION',
      'android.permission.FOREGROUND_SERVICE',
      'android.permission.FOREGROUND_SERVICE_LOCATION',
      'android.permission.INTERNET',
      'android.permission.POST_NOTIFICATIONS',
      'android.permission.RECEIVE_BOOT_COMPLETED',
      'android.permission.VIBRATE',
      'com.google.android.gms.permission.ACTIVITY_RECOGNITION',
    ]);
  });

  test('removes the permissions that libraries add', () => {
    expect(listAndroidPermissions({ isBlocked: true })).toEqual([
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.USE_LOCATION_BUTTON',
      'android.permission.WRITE_EXTERNAL_STORAGE',
      'com.google.android.c2dm.permission.RECEIVE',
      'com.google.android.finsky.permission.BIND_GET_INSTALL_REFERRER_SERVICE',
    ]);
  });

  test('disables backup and refers to the data extraction rules', () => {
    expect(manifest.application[0].$).toMatchObject({
      'android:allowBackup': 'false',
      'android:dataExtractionRules': '@xml/data_extraction_rules',
    });
  });

  test('has no Firebase project', () => {
    expect(config.android.googleServicesFile).toBeUndefined();
  });
});

describe('iOS', () => {
  const PURPOSE_STRING_KEYS = [
    'NSLocationAlwaysAndWhenInUseUsageDescription',
    'NSLocationWhenInUseUsageDescription',
    'NSMotionUsageDescription',
  ];

  test('declares purpose strings only for location, motion and the development client', () => {
    const keys = Object.keys(ios.infoPlist).filter((key) => key.includes('UsageDescription'));

    // prebuild.test.ts covers the build phase that removes the first key from a release build.
    expect(keys.sort()).toEqual(['NSLocalNetworkUsageDescription', ...PURPOSE_STRING_KEYS]);
  });

  test.each(['de', 'en'])('translates every purpose string into %s', (language) => {
    expect(Object.keys(config.locales[language].ios).sort()).toEqual(PURPOSE_STRING_KEYS);
  });

  test('has location as its only background mode', () => {
    expect(ios.infoPlist.UIBackgroundModes).toEqual(['location']);
  });

  test('has no entitlements', () => {
    expect(ios.entitlements).toEqual({});
  });

  test('does not expose the documents directory to file sharing', () => {
    expect(ios.infoPlist.UIFileSharingEnabled).toBeUndefined();
  });
});

test('registers no URL scheme for the development client', () => {
  expect(JSON.stringify([ios.infoPlist, manifest])).not.toContain('exp+');
});

test('disables over-the-air updates', () => {
  expect(ios.expoPlist.EXUpdatesEnabled).toBe(false);
  expect(manifest.application[0]['meta-data']).toContainEqual({
    $: { 'android:name': 'expo.modules.updates.ENABLED', 'android:value': 'false' },
  });
});

describe('TANKERKOENIG_API_KEY', () => {
  test('is embedded without surrounding white space', () => {
    expect(readExtraConfig(' example-key\n').tankerkoenigApiKey).toBe('example-key');
  });

  test('has no default', () => {
    expect(config.extra.tankerkoenigApiKey).toBeUndefined();
  });
});
