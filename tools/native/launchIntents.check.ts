import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { test } from 'node:test';

import { APPLICATION_ID } from '../../plugins/identifiers';
import { readOutputFile } from './prebuildOutput';

const ANDROID_DIRECTORY = 'android/app/src/main';

const activity = readOutputFile(
  `${ANDROID_DIRECTORY}/java/${APPLICATION_ID.replaceAll('.', '/')}/MainActivity.kt`,
);
const manifest = readOutputFile(`${ANDROID_DIRECTORY}/AndroidManifest.xml`);
const shortcutLibrary = readFileSync(
  'node_modules/expo-quick-actions/android/src/main/java/expo/modules.quickactions/ExpoQuickActionsModule.kt',
  'utf8',
);

test('a restored activity drops its intent before React Native reads it', () => {
  assert.match(activity, /savedInstanceState != null \|\| isFromRecents[^}]+super\.onCreate\(null\)/);
});

test('a new intent becomes the source of the initial URL', () => {
  assert.match(activity, /override fun onNewIntent[^}]+setIntent\(linkIntent\)/);
});

test('each launcher shortcut becomes its link', () => {
  assert.match(
    activity,
    /"capture" to "mirador:\/\/capture", "ask" to "mirador:\/\/ask", "timer" to "mirador:\/\/form\/timer"/,
  );
});

for (const literal of ['"expo.modules.quickactions.SHORTCUT"', '"shortcut_data"']) {
  test(`the activity and expo-quick-actions agree on ${literal}`, () => {
    assert.ok(activity.includes(literal) && shortcutLibrary.includes(literal));
  });
}

for (const literal of [
  '"androidx.health.ACTION_SHOW_PERMISSIONS_RATIONALE"',
  '"android.intent.action.VIEW_PERMISSION_USAGE"',
]) {
  test(`the activity handles the manifest's Health Connect action ${literal}`, () => {
    assert.ok(activity.includes(literal) && manifest.includes(literal));
  });
}
