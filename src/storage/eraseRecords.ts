import type { Connection } from './connection';
import { clearSearchIndex, writeSearchEntries } from './searchIndex';
import type { SqlDatabase } from './sqlDatabase';

async function deleteAllRows(database: SqlDatabase): Promise<void> {
  await database.execAsync('DELETE FROM record');
  await clearSearchIndex(database);
}

async function deleteSyncedRows(database: SqlDatabase): Promise<void> {
  const selection = `FROM record WHERE sync_state <> 'pending'`;
  const rows = await database.getAllAsync<{ id: string }>(`SELECT id ${selection}`, []);
  await writeSearchEntries(
    database,
    rows.map(({ id }) => ({ id, document: null })),
  );
  await database.execAsync(`DELETE ${selection}`);
}

/** Deletes rows without tombstones, and leaves none of their text in the database file or its log. */
export async function eraseRecords(connection: Connection, scope: 'all' | 'synced'): Promise<void> {
  await connection.runTransaction(async (transaction) => {
    await (scope === 'all' ? deleteAllRows(transaction) : deleteSyncedRows(transaction));
    // FTS5 keeps the terms of deleted rows in its segments until it rebuilds them.
    await transaction.execAsync(`INSERT INTO search_index (search_index) VALUES ('rebuild')`);
  });
  await connection.query('VACUUM');
  await connection.query('PRAGMA wal_checkpoint(TRUNCATE)');
}
