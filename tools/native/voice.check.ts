import { IOSConfig } from 'expo/config-plugins';
import assert from 'node:assert/strict';
import { readdirSync } from 'node:fs';
import path from 'node:path';
import { test } from 'node:test';

import { prebuildDirectory } from './outputPaths';
import { readOutputFile, readOutputPlist } from './prebuildOutput';

const INTENT_DIRECTORY = 'modules/mirador-voice/intents';

const project = IOSConfig.XcodeUtils.getPbxproj(prebuildDirectory);
const appTarget = IOSConfig.XcodeUtils.getApplicationNativeTarget({ project, projectName: 'Mirador' });

function listPhaseFiles(phase: { files: { comment: string }[] }): string[] {
  return phase.files.map(({ comment }) => comment.replace(/ in \w+$/, ''));
}

test('every intent source compiles into the app target', () => {
  const sourceNames = listPhaseFiles(project.pbxSourcesBuildPhaseObj(appTarget.uuid));
  const intentNames = readdirSync(path.join(prebuildDirectory, INTENT_DIRECTORY)).filter((name) =>
    name.endsWith('.swift'),
  );
  assert.ok(intentNames.includes('MiradorShortcuts.swift'));
  for (const name of intentNames) {
    assert.ok(sourceNames.includes(name), `${name} is not in the Sources phase`);
    assert.equal(readOutputFile(`ios/Mirador/${name}`), readOutputFile(`${INTENT_DIRECTORY}/${name}`));
  }
});

for (const fileName of ['AppShortcuts.strings', 'Localizable.strings']) {
  test(`the app target bundles ${fileName} as one variant group of two languages`, () => {
    const resourceNames = listPhaseFiles(project.pbxResourcesBuildPhaseObj(appTarget.uuid));
    assert.equal(resourceNames.filter((name) => name === fileName).length, 1);
    const group = project.getPBXVariantGroupByKey(project.findPBXVariantGroupKey({ name: fileName }));
    assert.equal(group.children.length, 2);
  });
}

for (const [language, phrase] of Object.entries({ en: 'Capture in', es: 'Captura en' })) {
  test(`the capture phrase is in the ${language} table`, () => {
    const table = readOutputFile(`ios/Mirador/Supporting/${language}.lproj/AppShortcuts.strings`);
    assert.ok(table.includes(`"Capture in \${applicationName}" = "${phrase} \${applicationName}";`));
  });
}

test('the app delegate registers the intents at launch', () => {
  assert.match(
    readOutputFile('ios/Mirador/AppDelegate.swift'),
    /registerIntents\(\)\s+return super\.application/,
  );
});

test('Info.plist declares the Handoff activity type', () => {
  assert.deepEqual(readOutputPlist('ios/Mirador/Info.plist').NSUserActivityTypes, [
    'app.mirador.dashboard.record',
  ]);
});

test('the SiriKit entitlement is absent, because App Intents do not use it', () => {
  assert.equal(readOutputPlist('ios/Mirador/Mirador.entitlements')['com.apple.developer.siri'], undefined);
});

test('both platforms open mirador:// links', () => {
  assert.match(JSON.stringify(readOutputPlist('ios/Mirador/Info.plist').CFBundleURLTypes), /"mirador"/);
  assert.match(readOutputFile('android/app/src/main/AndroidManifest.xml'), /android:scheme="mirador"/);
});

for (const id of ['capture', 'ask', 'timer']) {
  test(`the Android ${id} shortcut has an icon`, () => {
    assert.match(readOutputFile(`android/app/src/main/res/drawable/shortcut_${id}.xml`), /^<vector/);
  });
}
