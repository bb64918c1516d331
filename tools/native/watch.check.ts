import { IOSConfig } from 'expo/config-plugins';
import assert from 'node:assert/strict';
import { readdirSync } from 'node:fs';
import path from 'node:path';
import { test } from 'node:test';

import { APPLICATION_ID } from '../../plugins/identifiers';
import { prebuildDirectory } from './outputPaths';
import { readOutputFile, readOutputPlist } from './prebuildOutput';

const project = IOSConfig.XcodeUtils.getPbxproj(prebuildDirectory);
const { objects } = project.hash.project;
const { unquote } = IOSConfig.XcodeUtils;

const getTarget = (name) => IOSConfig.Target.findNativeTargetByName(project, name)[1];

function getBuildSetting(targetName, key) {
  const { buildSettings } = IOSConfig.XcodeUtils.getBuildConfigurationForListIdAndName(project, {
    configurationListId: getTarget(targetName).buildConfigurationList,
    buildConfiguration: 'Release',
  })[1];
  return unquote(buildSettings[key]);
}

function listEmbeddedProducts(targetName) {
  return getTarget(targetName)
    .buildPhases.flatMap(({ value }) => objects.PBXCopyFilesBuildPhase[value]?.files ?? [])
    .map(({ comment }) => comment.split(' in ')[0])
    .sort();
}

/** Xcode compiles every Swift file in a synchronized directory, so the project lists none of them. */
function listSynchronizedSources(targetName) {
  return (getTarget(targetName).fileSystemSynchronizedGroups ?? [])
    .map(({ value }) => path.join('targets', unquote(objects.PBXFileSystemSynchronizedRootGroup[value].path)))
    .flatMap((directory) =>
      readdirSync(path.join(prebuildDirectory, directory), { recursive: true, encoding: 'utf8' })
        .filter((file) => file.endsWith('.swift'))
        .map((file) => path.join(directory, file)),
    );
}

test('the phone app embeds the watch app beside the widget', () => {
  assert.deepEqual(listEmbeddedProducts('Mirador'), ['ExpoWidgetsTarget.appex', 'MiradorWatch.app']);
});

test('the watch app embeds the complication', () => {
  assert.deepEqual(listEmbeddedProducts('MiradorWatch'), ['MiradorComplication.appex']);
});

test('the watch app names the phone app as its companion', () => {
  assert.equal(
    getBuildSetting('MiradorWatch', 'INFOPLIST_KEY_WKCompanionAppBundleIdentifier'),
    APPLICATION_ID,
  );
});

test('the watch app has an icon', () => {
  assert.match(readOutputFile('targets/watch/Assets.xcassets/AppIcon.appiconset/Contents.json'), /watchos/);
});

test('the phone app compiles no watch source', () => {
  assert.deepEqual(listSynchronizedSources('Mirador'), []);
});

for (const [name, suffix, entryPoint] of [
  ['MiradorWatch', 'watch', 'targets/watch/MiradorWatchApp.swift'],
  ['MiradorComplication', 'watch.complication', 'targets/watch-widget/MiradorComplication.swift'],
]) {
  const readTargetPlist = (key) => readOutputPlist(path.join('ios', getBuildSetting(name, key)));

  test(`${name} builds for watchOS`, () => {
    assert.equal(getBuildSetting(name, 'SDKROOT'), 'watchos');
  });

  test(`${name} has the identifier from which its Swift derives the app group`, () => {
    assert.equal(getBuildSetting(name, 'PRODUCT_BUNDLE_IDENTIFIER'), `${APPLICATION_ID}.${suffix}`);
  });

  test(`${name} compiles one entry point`, () => {
    const entryPoints = listSynchronizedSources(name).filter((file) => /^@main$/m.test(readOutputFile(file)));
    assert.deepEqual(entryPoints, [entryPoint]);
  });

  test(`${name} has the watch's app group and no other entitlement`, () => {
    assert.deepEqual(
      { ...readTargetPlist('CODE_SIGN_ENTITLEMENTS') },
      { 'com.apple.security.application-groups': [`group.${APPLICATION_ID}.watch`] },
    );
  });

  test(`${name} declares both languages`, () => {
    assert.deepEqual(readTargetPlist('INFOPLIST_FILE').CFBundleLocalizations, ['en', 'es']);
  });
}
