import type { ExpoConfig } from 'expo/config';

import packageJson from './package.json';
import permissionPrompts from './plugins/permission-prompts.json';

const APPLICATION_ID = 'app.fuelsplit';
const NOTIFICATION_ICON = './assets/generated/notification-icon.png';

// docs/privacy.md gives the reason for each permission and privacy setting.
const config: ExpoConfig = {
  name: 'Fuel Split',
  slug: 'fuel-split',
  scheme: 'fuelsplit',
  version: packageJson.version,
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  primaryColor: '#0B6158',
  icon: './assets/generated/icon.png',
  locales: {
    de: { ios: permissionPrompts.de },
    en: { ios: permissionPrompts.en },
  },
  extra: { tankerkoenigApiKey: process.env.TANKERKOENIG_API_KEY?.trim() || undefined },
  ios: {
    bundleIdentifier: APPLICATION_ID,
    config: { usesNonExemptEncryption: false },
  },
  android: {
    package: APPLICATION_ID,
    allowBackup: false,
    adaptiveIcon: {
      backgroundColor: '#0B3B37',
      foregroundImage: './assets/generated/adaptive-icon.png',
      monochromeImage: './assets/generated/monochrome-icon.png',
    },
    blockedPermissions: [
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.USE_LOCATION_BUTTON',
      'android.permission.WRITE_EXTERNAL_STORAGE',
      'com.google.android.c2dm.permission.RECEIVE',
      'com.google.android.finsky.permission.BIND_GET_INSTALL_REFERRER_SERVICE',
    ],
  },
  plugins: [
    './plugins/with-android-backup-exclusion.ts',
    './plugins/with-ios-backup-exclusion.ts',
    './plugins/without-background-fetch.ts',
    'expo-router',
    ['expo-dev-client', { addGeneratedScheme: false }],
    ['expo-localization', { supportedLocales: ['en', 'de'], supportsRTL: false }],
    [
      'expo-location',
      {
        locationWhenInUsePermission: permissionPrompts.en.NSLocationWhenInUseUsageDescription,
        locationAlwaysAndWhenInUsePermission:
          permissionPrompts.en.NSLocationAlwaysAndWhenInUseUsageDescription,
        motionUsagePermission: permissionPrompts.en.NSMotionUsageDescription,
        locationAlwaysPermission: false,
        locationFullAccuracyPermission: false,
        isIosBackgroundLocationEnabled: true,
        isAndroidBackgroundLocationEnabled: true,
        isAndroidForegroundServiceEnabled: true,
        isAndroidMotionActivityEnabled: true,
        androidForegroundServiceIcon: NOTIFICATION_ICON,
      },
    ],
    [
      'expo-notifications',
      { icon: NOTIFICATION_ICON, color: '#0B6158', enableRemoteNotifications: false },
    ],
    [
      'expo-splash-screen',
      {
        image: './assets/generated/splash-light.png',
        imageWidth: 160,
        backgroundColor: '#F4F5F1',
        dark: { image: './assets/generated/splash-dark.png', backgroundColor: '#0B1312' },
      },
    ],
  ],
};

export default config;
