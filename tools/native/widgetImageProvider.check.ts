import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { test } from 'node:test';

import { APPLICATION_ID } from '../../plugins/identifiers';
import { readOutputFile } from './prebuildOutput';

const ANDROID_DIRECTORY = 'android/app/src/main';
const LIBRARY_MANIFEST_PATH =
  'node_modules/react-native-android-widget/android/src/main/AndroidManifestNew.xml';

const manifest = readOutputFile(`${ANDROID_DIRECTORY}/AndroidManifest.xml`);
const [, libraryClassSuffix, libraryAuthoritySuffix] = readFileSync(LIBRARY_MANIFEST_PATH, 'utf8').match(
  /android:name="(\.\w+)"\s+android:authorities="\$\{applicationId\}([\w.]+)"/,
);

function findProvider(className) {
  return manifest.split('\n').find((line) => line.includes(`<provider android:name="${className}"`));
}

test("the manifest removes the widget library's image provider", () => {
  assert.match(findProvider(`com.reactnativeandroidwidget${libraryClassSuffix}`), /tools:node="remove"/);
});

test("the app's image provider has the library's authority", () => {
  const provider = findProvider('app.mirador.widgetimage.WidgetImageProvider');
  assert.ok(provider.includes(`android:authorities="${APPLICATION_ID}${libraryAuthoritySuffix}"`));
});

test("the app's image provider is among the app's sources", () => {
  const source = readOutputFile(`${ANDROID_DIRECTORY}/java/app/mirador/widgetimage/WidgetImageProvider.kt`);
  assert.match(source, /^package app\.mirador\.widgetimage\n[^]*\nclass WidgetImageProvider /);
});

test('the manifest lets the image provider find the default launcher', () => {
  assert.match(
    manifest,
    /<intent>\s*<action android:name="android\.intent\.action\.MAIN"\/>\s*<category android:name="android\.intent\.category\.HOME"\/>/,
  );
});
