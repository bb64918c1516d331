import { mkdtempSync, rmSync } from 'node:fs';
import { readdir, readFile, unlink, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

const directoryPaths = [];

afterEach(() =>
  directoryPaths.splice(0).forEach((directoryPath) => rmSync(directoryPath, { recursive: true })),
);

/** A real directory that is removed after the test. */
export function createTemporaryDirectory() {
  const directoryPath = mkdtempSync(path.join(tmpdir(), 'mirador-'));
  directoryPaths.push(directoryPath);
  return directoryPath;
}

export function openSyncDirectory(directoryPath) {
  return {
    listFileNames: () => readdir(directoryPath),
    readFile: (name) => readFile(path.join(directoryPath, name), 'utf8'),
    createFile: (name, text) => writeFile(path.join(directoryPath, name), text, { flag: 'wx' }),
    deleteFile: (name) => unlink(path.join(directoryPath, name)),
  };
}
