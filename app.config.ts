import 'tsx/cjs';

import type { ExpoConfig } from 'expo/config';

import { version } from './package.json';
import { APPLICATION_ID } from './plugins/identifiers';
import english from './src/locales/native/en.json';

const HEALTH_CONNECT_READS = ['STEPS', 'SLEEP', 'RESTING_HEART_RATE', 'ACTIVE_CALORIES_BURNED', 'EXERCISE'];

const config: ExpoConfig = {
  name: 'Mirador',
  slug: 'mirador',
  scheme: 'mirador',
  version,
  platforms: ['ios', 'android'],
  icon: './assets/icon.png',
  userInterfaceStyle: 'automatic',
  updates: { enabled: false },
  locales: { en: './src/locales/native/en.json', es: './src/locales/native/es.json' },
  extra: { forecastUrl: 'https://api.open-meteo.com/v1/forecast' },
  ios: {
    bundleIdentifier: APPLICATION_ID,
    supportsTablet: true,
    entitlements: {
      'com.apple.developer.icloud-services': ['CloudKit'],
      'com.apple.developer.icloud-container-identifiers': [`iCloud.${APPLICATION_ID}`],
    },
    config: { usesNonExemptEncryption: false },
    infoPlist: { ...english.ios, NSLocationDefaultAccuracyReduced: true },
  },
  android: {
    package: APPLICATION_ID,
    // Android's own backup would copy the database to a Google account that the user never chose for it.
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/adaptive-icon.png',
      backgroundColor: '#000000',
    },
    permissions: [
      'android.permission.SCHEDULE_EXACT_ALARM',
      ...HEALTH_CONNECT_READS.map((type) => `android.permission.health.READ_${type}`),
    ],
    // Libraries and the project template declare these, and the app uses none of them.
    blockedPermissions: [
      'android.permission.ACCESS_FINE_LOCATION',
      'android.permission.ACCESS_NOTIFICATION_POLICY',
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.READ_MEDIA_IMAGES',
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.WRITE_CONTACTS',
      'android.permission.WRITE_EXTERNAL_STORAGE',
      'com.google.android.c2dm.permission.RECEIVE',
    ],
  },
  plugins: [
    // Listed first because a plugin's changes are applied after those of the plugins below it.
    './plugins/withoutPushEntitlement.ts',
    ['expo-build-properties', { android: { minSdkVersion: 26 }, ios: { enableSceneSupport: true } }],
    [
      'expo-splash-screen',
      {
        image: './assets/splash-light.png',
        imageWidth: 160,
        backgroundColor: '#ffffff',
        dark: { image: './assets/adaptive-icon.png', backgroundColor: '#000000' },
      },
    ],
    ['expo-localization', { supportedLocales: ['en', 'es'] }],
    [
      'expo-location',
      {
        locationAlwaysAndWhenInUsePermission: false,
        locationAlwaysPermission: false,
        // App Store Connect requires a purpose string for each API that a library links, used or not.
        motionUsagePermission: english.ios.NSMotionUsageDescription,
      },
    ],
    ['expo-notifications', { icon: './assets/notification-icon.png' }],
    ['expo-secure-store', { configureAndroidBackup: false }],
    [
      '@kingstinct/react-native-healthkit',
      {
        background: false,
        NSHealthShareUsageDescription: english.ios.NSHealthShareUsageDescription,
        NSHealthUpdateUsageDescription: english.ios.NSHealthUpdateUsageDescription,
      },
    ],
    '@react-native-community/datetimepicker',
    'expo-background-task',
    'expo-calendar',
    'expo-contacts',
    'expo-local-authentication',
    'expo-speech-recognition',
    'expo-sqlite',
    'react-native-health-connect',
    './plugins/withLaunchIntents.ts',
    './plugins/withVoice.ts',
    './plugins/withWidgets.ts',
    './plugins/withWidgetImageProvider.ts',
    './plugins/withWatch.ts',
  ],
};

export default config;
