// Prebuilds the tvOS project and exports its bundle, then asserts on both.
import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { cpSync, existsSync, mkdtempSync, readdirSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { after, test } from 'node:test';

const PROJECT_FILES = ['package.json', 'app.config.ts', 'index.ts'];
const PHONE_CONFIG_INPUTS = ['package.json', 'app.config.ts', 'plugins', 'src/locales/native', 'assets'];

function runCommand(parameters: string[], cwd = '.'): string {
  const env = { ...process.env, CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' };
  return execFileSync('npx', parameters, {
    cwd,
    env,
    encoding: 'utf8',
    stdio: ['ignore', 'pipe', 'inherit'],
  });
}

/** Returns the generated `ios` directory. A copy is used, so that a developer's own `ios` is not overwritten. */
function prebuildCopy(outputDirectory: string): string {
  const projectDirectory = path.join(outputDirectory, 'tv');
  for (const file of [...PROJECT_FILES, ...PHONE_CONFIG_INPUTS.map((input) => `../${input}`)]) {
    cpSync(file, path.join(projectDirectory, file), { recursive: true });
  }
  for (const directory of ['node_modules', '../node_modules']) {
    symlinkSync(path.resolve(directory), path.join(projectDirectory, directory));
  }
  runCommand(['expo', 'prebuild', '--no-install', '--platform', 'ios'], projectDirectory);
  return path.join(projectDirectory, 'ios');
}

/** Returns the path of every file in the bundle. Expo drops a leading `..`, so `../src` reads as `/src`. */
function exportBundle(): string[] {
  // The Hermes compiler has no build for Linux on Arm.
  const bytecodeOptions = process.platform === 'linux' && process.arch === 'arm64' ? ['--no-bytecode'] : [];
  runCommand(['expo', 'export', '--platform', 'ios', '--source-maps', ...bytecodeOptions]);
  const directory = 'dist/_expo/static/js/ios';
  const sourceMapNames = readdirSync(directory).filter((fileName) => fileName.endsWith('.map'));
  return sourceMapNames.flatMap(
    (name) => JSON.parse(readFileSync(path.join(directory, name), 'utf8')).sources,
  );
}

const outputDirectory = mkdtempSync(path.join(tmpdir(), 'mirador-tv-'));
after(() => rmSync(outputDirectory, { recursive: true }));

const iosDirectory = prebuildCopy(outputDirectory);
const sources = exportBundle();
const readIosFile = (file: string) => readFileSync(path.join(iosDirectory, file), 'utf8');
const filterSources = (pattern: RegExp) => sources.filter((source) => pattern.test(source));

test('the Xcode target is a tvOS app', () => {
  const project = readIosFile('Mirador.xcodeproj/project.pbxproj');
  assert.match(project, /SDKROOT = appletvos;/);
  assert.match(project, /TARGETED_DEVICE_FAMILY = "?3"?;/);
});

test('the pods are built for tvOS', () => {
  assert.match(readIosFile('Podfile'), /^platform :tvos,/m);
});

test("the entitlements name CloudKit and the phone's container", () => {
  const entitlements = readIosFile('Mirador/Mirador.entitlements');
  assert.match(entitlements, /<string>CloudKit<\/string>/);
  assert.match(entitlements, /<string>iCloud\.app\.mirador\.dashboard<\/string>/);
});

test('a release asks for no permission', () => {
  // Expo applies the phone's expo-dev-client plugin to every project that can resolve it.
  assert.deepEqual(readIosFile('Mirador/Info.plist').match(/\w+UsageDescription/g), [
    'NSLocalNetworkUsageDescription',
  ]);
  assert.match(readIosFile('Mirador.xcodeproj/project.pbxproj'), /Strip Local Network Keys for Release/);
});

test('autolinking finds the CloudKit module', () => {
  const modules = runCommand(['expo-modules-autolinking', 'resolve', '--platform', 'apple', '--json']);
  assert.match(modules, /"MiradorCloudModule"/);
});

test('the bundle holds the real adapters', () => {
  assert.equal(filterSources(/\/src\/platform\/(tv\/tvServices|sync\/deviceCloud)\.ts$/).length, 2);
});

test('the bundle holds nothing from dev, test or tools', () => {
  assert.deepEqual(filterSources(/^\/(dev|test|tools|e2e)\//), []);
});

test('the bundle holds no package that only the phone installs', () => {
  const isMissingHere = (source: string) => !existsSync(path.join('.', source));
  assert.deepEqual(filterSources(/^\/node_modules\/.*\.[cm]?[jt]sx?$/).filter(isMissingHere), []);
});

test('the bundle holds one copy of React', () => {
  assert.deepEqual(filterSources(/node_modules\/react\/index\.js$/), ['/node_modules/react/index.js']);
});

test('the bundle holds the TV fork of React Native', () => {
  assert.equal(filterSources(/\/react-native\/Libraries\/Components\/TV\/TVFocusGuideView\.js$/).length, 1);
});
