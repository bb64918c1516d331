import { rmSync } from 'node:fs';

import { openNodeDatabase } from '../../dev/node/nodeDatabase';
import { openLocalRepository } from '../../src/storage/localRepository';

/** Each transaction overwrites one shared note and adds three of its own. */
export function getTransactionIds(number) {
  return [`${number}-a`, 'shared', `${number}-b`, `${number}-c`];
}

/** Opens `filePath` with a write-ahead log, as the phone does. */
export async function openDatabaseFile(filePath) {
  // This engine locks with a directory, which outlives a killed process; the phone's file locks do not.
  rmSync(`${filePath}.lock`, { recursive: true, force: true });
  const database = openNodeDatabase(filePath);
  // It has no shared memory either, so its log requires exclusive locking.
  await database.execAsync('PRAGMA locking_mode = EXCLUSIVE; PRAGMA journal_mode = WAL');
  return { database, repository: await openLocalRepository(database) };
}
