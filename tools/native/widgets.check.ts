import { IOSConfig } from 'expo/config-plugins';
import assert from 'node:assert/strict';
import { readdirSync } from 'node:fs';
import path from 'node:path';
import { test } from 'node:test';

import { APP_GROUP_ID } from '../../plugins/identifiers';
import { prebuildDirectory } from './outputPaths';
import { readOutputFile, readOutputPlist } from './prebuildOutput';

const EXTENSION_DIRECTORY = 'ios/ExpoWidgetsTarget';
const ANDROID_DIRECTORY = 'android/app/src/main';

const project = IOSConfig.XcodeUtils.getPbxproj(prebuildDirectory);
const [, target] = IOSConfig.Target.findNativeTargetByName(project, 'ExpoWidgetsTarget');
const widgetSource = readOutputFile(`${EXTENSION_DIRECTORY}/MiradorWidget.swift`);
const manifest = readOutputFile(`${ANDROID_DIRECTORY}/AndroidManifest.xml`);
const provider = readOutputFile(`${ANDROID_DIRECTORY}/res/xml/widgetprovider_miradorwidget.xml`);

function listTargetFiles(phaseType) {
  const phases = project.hash.project.objects[phaseType];
  return target.buildPhases
    .flatMap(({ value }) => phases[value]?.files ?? [])
    .map(({ comment }) => comment.split(' in ')[0])
    .sort();
}

test('the widget extension compiles the queue, the widget and its bundle', () => {
  assert.deepEqual(listTargetFiles('PBXSourcesBuildPhase'), [
    'CheckOffQueue.swift',
    'MiradorWidget.swift',
    'index.swift',
  ]);
});

test('the widget extension observes presses from its start', () => {
  assert.match(
    readOutputFile(`${EXTENSION_DIRECTORY}/index.swift`),
    /@main\nstruct \w+: WidgetBundle \{\n {2}init\(\) \{ CheckOffQueue\.shared\.observePresses\(\) \}/,
  );
});

test('the widget extension passes the queue to the layout', () => {
  assert.match(widgetSource, /env\["checkOffJsons"\] = CheckOffQueue\.shared\.listCheckOffs\(\)/);
});

// CheckOffQueue.swift depends on these, and no compiler checks them.
for (const [file, expectedCode] of [
  ['WidgetsModule.swift', 'let onUserInteraction = "onExpoWidgetsUserInteraction"'],
  ['WidgetsEvents.swift', 'let userInfo = ["eventData": eventData]'],
  ['Widgets/AppIntent.swift', '"target": target as Any'],
  ['WidgetsStorage.swift', 'forInfoDictionaryKey: "ExpoWidgetsAppGroupIdentifier"'],
]) {
  test(`expo-widgets' ${file} holds ${expectedCode}`, () => {
    assert.ok(readOutputFile(`node_modules/expo-widgets/ios/${file}`).includes(expectedCode));
  });
}

test('the widget extension bundles its translations', () => {
  assert.deepEqual(listTargetFiles('PBXResourcesBuildPhase'), ['Localizable.xcstrings']);
});

test('the iOS configuration sheet is translated into Spanish', () => {
  const { strings } = JSON.parse(readOutputFile(`${EXTENSION_DIRECTORY}/Localizable.xcstrings`));
  const titles = [...widgetSource.matchAll(/\(title: "([^"]+)"/g)].map(([, title]) => title);
  assert.deepEqual(
    titles.map((title) => strings[title]?.localizations.es.stringUnit.value),
    ['Mostrar', 'Mi selección', 'Pendiente', 'Calendario', 'Tareas', 'Rutinas', 'Temporizadores'],
  );
});

test('the iOS widget supports all seven families', () => {
  assert.equal(
    widgetSource.match(/supportedFamilies\(\[(.*)\]\)/)[1],
    '.systemSmall, .systemMedium, .systemLarge, .systemExtraLarge, .accessoryCircular, .accessoryRectangular, .accessoryInline',
  );
});

for (const file of [
  'ios/Mirador/Mirador.entitlements',
  `${EXTENSION_DIRECTORY}/ExpoWidgetsTarget.entitlements`,
]) {
  test(`${file} has the app group`, () => {
    assert.deepEqual(readOutputPlist(file)['com.apple.security.application-groups'], [APP_GROUP_ID]);
  });
}

test('the app declares Live Activities', () => {
  assert.equal(readOutputPlist('ios/Mirador/Info.plist').NSSupportsLiveActivities, true);
});

test('the manifest has the widget receiver, which other apps cannot call', () => {
  assert.match(manifest, /<receiver android:name="\.widget\.MiradorWidget" android:exported="false"/);
});

test('the manifest has the configuration activity', () => {
  assert.match(manifest, /<activity android:name="\.WidgetConfigurationActivity"/);
});

for (const attribute of [
  'resizeMode="horizontal|vertical"',
  'widgetFeatures="reconfigurable|configuration_optional"',
  'updatePeriodMillis="1800000"',
]) {
  test(`the Android widget has ${attribute}`, () => {
    assert.ok(provider.includes(`android:${attribute}`));
  });
}

test('the Android widget is described in Spanish', () => {
  assert.match(readOutputFile(`${ANDROID_DIRECTORY}/res/values-b+es/widget.xml`), /Consulta tu día/);
});

test('the Android widget has the fonts that its layout names', () => {
  assert.deepEqual(readdirSync(path.join(prebuildDirectory, ANDROID_DIRECTORY, 'assets/fonts')).sort(), [
    'Inter_400Regular.ttf',
    'Inter_700Bold.ttf',
    'Ionicons.ttf',
  ]);
});

test('the icon of the Android timer notification exists', () => {
  assert.ok(readOutputFile(`${ANDROID_DIRECTORY}/res/drawable-mdpi/notification_icon.png`).length > 0);
});
