// Generates what the *.check.ts files assert on. `--skip-bundles` runs only the prebuild.
import { execFileSync } from 'node:child_process';
import { cpSync, existsSync, rmSync, symlinkSync } from 'node:fs';
import path from 'node:path';

import { bundleDirectory, prebuildDirectory } from './outputPaths';

function runExpo(parameters: string[], cwd: string): void {
  const env = { ...process.env, CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' };
  execFileSync('npx', ['expo', ...parameters], { cwd, env, stdio: 'inherit' });
}

// The prebuild runs in a copy, so that it cannot overwrite a developer's own ios/ and android/.
function prebuildCopy(): void {
  rmSync(prebuildDirectory, { recursive: true, force: true });
  const files = execFileSync('git', ['ls-files', '-z', '--cached', '--others', '--exclude-standard'], {
    encoding: 'utf8',
  });
  for (const file of files.split('\0').filter(existsSync)) cpSync(file, path.join(prebuildDirectory, file));
  symlinkSync(path.resolve('node_modules'), path.join(prebuildDirectory, 'node_modules'));
  runExpo(['prebuild', '--no-install'], prebuildDirectory);
}

function exportBundles(): void {
  // The Hermes compiler has no build for Linux on Arm.
  const bytecodeOptions = process.platform === 'linux' && process.arch === 'arm64' ? ['--no-bytecode'] : [];
  rmSync('dist', { recursive: true, force: true });
  runExpo(['export', '--platform', 'ios', '--platform', 'android', '--source-maps', ...bytecodeOptions], '.');
  rmSync(bundleDirectory, { recursive: true, force: true });
  cpSync('dist', bundleDirectory, { recursive: true });
}

prebuildCopy();
if (!process.argv.includes('--skip-bundles')) exportBundles();
