import type { Connection } from './connection';
import { CREATE_SEARCH_INDEX } from './searchIndex';

/** Entry N takes the schema from version N to N + 1. A released entry is never edited. */
const MIGRATIONS = [
  `CREATE TABLE record (
     row_id INTEGER PRIMARY KEY,
     id TEXT NOT NULL UNIQUE,
     collection TEXT NOT NULL,
     created_at TEXT NOT NULL,
     updated_at TEXT NOT NULL,
     deleted_at TEXT,
     date TEXT,
     sort_key TEXT NOT NULL,
     parent_id TEXT,
     is_active INTEGER NOT NULL,
     sync_state TEXT NOT NULL,
     version_vector TEXT NOT NULL,
     sequence INTEGER NOT NULL,
     data TEXT NOT NULL
   );
   CREATE INDEX record_by_date ON record (collection, date, sort_key) WHERE deleted_at IS NULL;
   CREATE INDEX record_by_activity ON record (collection, is_active, date, sort_key) WHERE deleted_at IS NULL;
   CREATE INDEX record_by_parent ON record (parent_id, collection, deleted_at, date, sort_key) WHERE parent_id IS NOT NULL;
   CREATE INDEX record_by_deletion ON record (deleted_at) WHERE deleted_at IS NOT NULL AND data <> '{}';
   CREATE INDEX record_by_sequence ON record (sequence);
   CREATE INDEX pending_record ON record (sequence) WHERE sync_state = 'pending';
   CREATE INDEX unconfirmed_record ON record (sequence) WHERE sync_state = 'unconfirmed';
   CREATE TABLE device (id TEXT NOT NULL, sync_checkpoint TEXT NOT NULL);
   INSERT INTO device VALUES (lower(hex(randomblob(6))), '{}');
   ${CREATE_SEARCH_INDEX}`,
];

export class NewerDatabaseError extends Error {
  constructor(version: number) {
    super(`The database has user_version ${version}; this build supports up to ${MIGRATIONS.length}`);
    this.name = 'NewerDatabaseError';
  }
}

/** Applies each missing migration in its own transaction. A newer database is left untouched. */
export async function migrateDatabase(connection: Connection): Promise<void> {
  const [row] = await connection.query<{ user_version: number }>('PRAGMA user_version');
  const version = row?.user_version ?? 0;
  if (version > MIGRATIONS.length) throw new NewerDatabaseError(version);
  for (const [index, sql] of MIGRATIONS.entries()) {
    if (index < version) continue;
    await connection.runTransaction((database) =>
      database.execAsync(`${sql}; PRAGMA user_version = ${index + 1}`),
    );
  }
}
