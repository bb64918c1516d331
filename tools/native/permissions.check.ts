import assert from 'node:assert/strict';
import { test } from 'node:test';

import { readOutputFile, readOutputPlist } from './prebuildOutput';

const PURPOSE_KEYS = [
  'NSCalendarsFullAccessUsageDescription',
  'NSCalendarsUsageDescription',
  'NSContactsUsageDescription',
  'NSFaceIDUsageDescription',
  'NSHealthShareUsageDescription',
  'NSHealthUpdateUsageDescription',
  'NSLocationWhenInUseUsageDescription',
  'NSMicrophoneUsageDescription',
  'NSMotionUsageDescription',
  'NSRemindersFullAccessUsageDescription',
  'NSRemindersUsageDescription',
  'NSSpeechRecognitionUsageDescription',
];

const infoPlist = readOutputPlist('ios/Mirador/Info.plist');
const entitlements = readOutputPlist('ios/Mirador/Mirador.entitlements');
const manifest = readOutputFile('android/app/src/main/AndroidManifest.xml');

function listAndroidPermissions({ isRemoved }) {
  return [...manifest.matchAll(/<uses-permission android:name="([^"]+)"([^>]*)>/g)]
    .filter(([, , attributes]) => attributes.includes('tools:node="remove"') === isRemoved)
    .map(([, name]) => name.replace('android.permission.', ''))
    .sort();
}

test('declares only the iOS purposes that the app uses or its libraries link', () => {
  // expo-dev-client adds the local-network purpose, and its build phase removes it from release builds.
  const keys = Object.keys(infoPlist).filter(
    (key) => key.endsWith('UsageDescription') && key !== 'NSLocalNetworkUsageDescription',
  );
  assert.deepEqual(keys.sort(), PURPOSE_KEYS);
});

test('replaces the default text of every purpose', () => {
  assert.deepEqual(
    PURPOSE_KEYS.filter((key) => !infoPlist[key].startsWith('Mirador ')),
    [],
  );
});

for (const language of ['en', 'es']) {
  test(`has every purpose in ${language}.lproj`, () => {
    const strings = readOutputFile(`ios/Mirador/Supporting/${language}.lproj/InfoPlist.strings`);
    assert.deepEqual(
      PURPOSE_KEYS.filter((key) => !strings.includes(key)),
      [],
    );
  });
}

test('asks iOS for a reduced-accuracy location', () => {
  assert.equal(infoPlist.NSLocationDefaultAccuracyReduced, true);
});

test('has no push entitlement', () => {
  assert.equal(entitlements['aps-environment'], undefined);
});

test('has the HealthKit entitlement without background delivery', () => {
  assert.deepEqual(
    Object.keys(entitlements).filter((key) => key.includes('healthkit')),
    ['com.apple.developer.healthkit'],
  );
});

test('requests only the Android permissions that the app uses', () => {
  assert.deepEqual(listAndroidPermissions({ isRemoved: false }), [
    'ACCESS_COARSE_LOCATION',
    'INTERNET',
    'READ_CALENDAR',
    'READ_CONTACTS',
    'RECORD_AUDIO',
    'SCHEDULE_EXACT_ALARM',
    'USE_BIOMETRIC',
    'USE_FINGERPRINT',
    'VIBRATE',
    'WRITE_CALENDAR',
    'health.READ_ACTIVE_CALORIES_BURNED',
    'health.READ_EXERCISE',
    'health.READ_RESTING_HEART_RATE',
    'health.READ_SLEEP',
    'health.READ_STEPS',
  ]);
});

for (const permission of ['ACCESS_FINE_LOCATION', 'WRITE_CONTACTS']) {
  test(`removes ${permission}, which a library declares`, () => {
    assert.ok(listAndroidPermissions({ isRemoved: true }).includes(permission));
  });
}

test('keeps the database out of Android backups', () => {
  assert.match(manifest, /android:allowBackup="false"/);
});
