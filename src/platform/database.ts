import { openDatabaseAsync } from 'expo-sqlite';

import type { SqlDatabase } from '../storage/sqlDatabase';

export async function openDeviceDatabase(fileName: string): Promise<SqlDatabase> {
  const database = await openDatabaseAsync(fileName);
  await database.execAsync('PRAGMA journal_mode = WAL; PRAGMA busy_timeout = 5000');
  return database;
}
