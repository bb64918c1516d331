import assert from 'node:assert/strict';
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { test } from 'node:test';

import { bundleDirectory } from './outputPaths';

const OTHER_PLATFORM_LIBRARIES = {
  ios: /node_modules\/react-native-(health-connect|android-widget|notify-kit)\//,
  android:
    /node_modules\/(@kingstinct|@expo\/ui|expo-widgets|@react-native-ai|react-native-watch-connectivity)\//,
};

function listBundledSources(platform) {
  const directory = path.join(bundleDirectory, '_expo/static/js', platform);
  const sourceMapName = readdirSync(directory).find((fileName) => fileName.endsWith('.map'));
  return JSON.parse(readFileSync(path.join(directory, sourceMapName), 'utf8')).sources;
}

for (const platform of ['ios', 'android']) {
  const sources = listBundledSources(platform);

  test(`the ${platform} bundle holds the real adapters`, () => {
    assert.ok(sources.includes('/src/platform/deviceServices.ts'));
  });

  test(`the ${platform} bundle holds nothing from dev, test or tools`, () => {
    assert.deepEqual(
      sources.filter((source) => /^\/(dev|test|tools|e2e)\/|mirador-dev/.test(source)),
      [],
    );
  });

  test(`the ${platform} bundle holds no library of the other platform`, () => {
    assert.deepEqual(
      sources.filter((source) => OTHER_PLATFORM_LIBRARIES[platform].test(source)),
      [],
    );
  });
}

test('bundles five weights of Inter and one icon font', () => {
  const { fileMetadata } = JSON.parse(readFileSync(path.join(bundleDirectory, 'metadata.json'), 'utf8'));
  assert.equal(fileMetadata.ios.assets.filter(({ ext }) => ext === 'ttf').length, 6);
});
