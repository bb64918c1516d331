import { execFileSync, spawn } from 'node:child_process';
import { once } from 'node:events';
import { symlinkSync } from 'node:fs';
import path from 'node:path';

import { createTemporaryDirectory } from '../temporaryDirectory';
import { getTransactionIds, openDatabaseFile } from './databaseFile';

const KILL_COUNT = 200;
const MAX_KILL_DELAY_MS = 25;

/** Bundled once, because compiling the sources in each of the processes would take minutes. */
function bundleWriter(outputDirectory) {
  const outputPath = path.join(outputDirectory, 'writer.js');
  symlinkSync(path.resolve('node_modules'), path.join(outputDirectory, 'node_modules'));
  execFileSync(require.resolve('esbuild/bin/esbuild'), [
    path.join(__dirname, 'writerProcess.ts'),
    '--bundle',
    '--platform=node',
    '--external:node-sqlite3-wasm',
    '--log-level=error',
    `--outfile=${outputPath}`,
  ]);
  return outputPath;
}

/** Kills the writer `delayMs` after its first commit. Resolves to the last number that it acknowledged. */
async function runAndKillWriter(commandArguments, delayMs) {
  const writer = spawn(process.execPath, commandArguments, { stdio: ['ignore', 'pipe', 'inherit'] });
  let output = '';
  writer.stdout.on('data', (data) => (output += data));
  writer.stdout.once('data', () => setTimeout(() => writer.kill('SIGKILL'), delayMs));
  const [, signal] = await once(writer, 'close');
  expect(signal).toBe('SIGKILL');
  return Number(output.trim().split('\n').at(-1));
}

async function inspectDatabase(filePath) {
  const { database, repository } = await openDatabaseFile(filePath);
  const lastNumber = Number((await repository.reader.getRecord('note', 'shared')).title.slice(1));
  const [counts] = await database.getAllAsync(
    'SELECT (SELECT count(*) FROM record) AS recordCount, (SELECT count(*) FROM search_index) AS indexedCount',
    [],
  );
  const lastRecords = await repository.reader.getRecords(getTransactionIds(lastNumber));
  database.close();
  return { lastNumber, ...counts, lastTitles: lastRecords.map(({ title }) => title) };
}

test(
  `${KILL_COUNT} kills during writes lose no acknowledged transaction and leave no partial one`,
  async () => {
    const directoryPath = createTemporaryDirectory();
    const writerPath = bundleWriter(directoryPath);
    const filePath = path.join(directoryPath, 'mirador.db');
    let nextNumber = 1;
    for (let killIndex = 0; killIndex < KILL_COUNT; killIndex++) {
      const acknowledgedNumber = await runAndKillWriter(
        [writerPath, filePath, String(nextNumber)],
        killIndex % MAX_KILL_DELAY_MS,
      );
      const { lastNumber, ...content } = await inspectDatabase(filePath);
      expect(lastNumber).toBeGreaterThanOrEqual(acknowledgedNumber);
      expect(content).toEqual({
        recordCount: 3 * lastNumber + 1,
        indexedCount: 3 * lastNumber + 1,
        lastTitles: Array(4).fill(`T${lastNumber}`),
      });
      nextNumber = lastNumber + 1;
    }

    const { database } = await openDatabaseFile(filePath);
    expect(await database.getAllAsync('PRAGMA integrity_check', [])).toEqual([{ integrity_check: 'ok' }]);
    database.close();
  },
  KILL_COUNT * 5000,
);
