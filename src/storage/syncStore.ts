import type { Instant } from '../domain/dates/localDate';
import type { LocalVersion, MergeResult } from '../domain/sync/mergeRecords';
import { syncCheckpointSchema, type SyncCheckpoint } from '../domain/sync/syncCheckpoint';
import type { VersionedRecord, VersionVector } from '../domain/sync/versionedRecord';
import type { Connection } from './connection';
import { eraseRecords } from './eraseRecords';
import {
  RECORD_COLUMNS,
  toStoredRecord,
  updateUnreadableIds,
  writeRecordRows,
  type RecordRow,
  type SyncState,
  type WrittenRecord,
} from './recordRows';
import type { SqlDatabase } from './sqlDatabase';

type VersionedRow = RecordRow & { versionVector: string; syncState: SyncState; sequence: number };

const VERSIONED_COLUMNS = `${RECORD_COLUMNS}, version_vector AS versionVector, sync_state AS syncState, sequence`;
const EXPIRED_TOMBSTONES = `deleted_at < ? AND data <> '{}'`;

interface PendingBatch {
  records: VersionedRecord[];
  lastSequence: number;
}

/** The bookkeeping that sync keeps in the local database. */
export interface SyncStore {
  /** Names this device in the version vectors of its writes. */
  getDeviceId(): string;
  setDeviceId(deviceId: string): Promise<void>;
  getCheckpoint(): SyncCheckpoint;
  updateCheckpoint(changes: Partial<SyncCheckpoint>): Promise<void>;
  getLocalVersions(ids: readonly string[]): Promise<Map<string, LocalVersion>>;
  /** Stores a merged batch and the cursor after it in one transaction. */
  applyMerge(merge: MergeResult, changes: Partial<SyncCheckpoint>): Promise<void>;
  countPendingRecords(): Promise<number>;
  /** The oldest unsent writes. */
  listPendingRecords(limit: number): Promise<PendingBatch>;
  /** A record that was edited since `batch` was listed has a later sequence, and stays pending. */
  markBatchSent(batch: PendingBatch): Promise<void>;
  /** Rewinds the cursor, and treats every record as absent from the cloud until a pull confirms it. */
  beginReconciliation(now: Instant): Promise<void>;
  /** After a complete pull: queues the records that the cloud turned out not to have. */
  queueUnconfirmedRecords(): Promise<void>;
  /** Erases everything except unsent writes. */
  eraseSyncedRecords(): Promise<void>;
  /**
   * Removes the content of tombstones older than `cutoff`. A device that has met a cloud keeps each as a
   * pending deletion marker, so the deletion still reaches every device, however late.
   */
  purgeTombstones(cutoff: Instant): Promise<void>;
}

function toVersionedRecord(row: VersionedRow): VersionedRecord {
  return { ...toStoredRecord(row), versionVector: JSON.parse(row.versionVector) as VersionVector };
}

export async function createSyncStore(
  connection: Connection,
  unreadableRecordIds: Set<string>,
): Promise<SyncStore> {
  const [device] = await connection.query<{ id: string; checkpoint: string }>(
    'SELECT id, sync_checkpoint AS checkpoint FROM device',
  );
  if (!device) throw new Error('The device table has no row');
  let deviceId = device.id;
  let checkpoint = syncCheckpointSchema.parse(JSON.parse(device.checkpoint));

  async function commitWithCheckpoint(
    changes: Partial<SyncCheckpoint>,
    write?: (transaction: SqlDatabase) => Promise<unknown>,
  ) {
    const nextCheckpoint = { ...checkpoint, ...changes };
    await connection.runTransaction(async (transaction) => {
      await write?.(transaction);
      await transaction.runAsync('UPDATE device SET sync_checkpoint = ?', [JSON.stringify(nextCheckpoint)]);
    });
    checkpoint = nextCheckpoint;
  }

  async function runStatement(sql: string, ...parameters: (string | number)[]) {
    await connection.runTransaction((transaction) => transaction.runAsync(sql, parameters));
  }

  return {
    getDeviceId: () => deviceId,
    async setDeviceId(nextId) {
      if (nextId === deviceId) return;
      await runStatement('UPDATE device SET id = ?', nextId);
      deviceId = nextId;
    },
    getCheckpoint: () => checkpoint,
    updateCheckpoint: (changes) => commitWithCheckpoint(changes),

    async getLocalVersions(ids) {
      const rows = await connection.query<VersionedRow>(
        `SELECT ${VERSIONED_COLUMNS} FROM json_each(?) CROSS JOIN record ON record.id = value`,
        [JSON.stringify(ids)],
      );
      return new Map(
        rows.map((row) => [
          row.id,
          { record: toVersionedRecord(row), isPending: row.syncState === 'pending' },
        ]),
      );
    },

    async applyMerge({ winners, confirmedIds, conflictCopies }, changes) {
      let writtenRecords: WrittenRecord[] = [];
      await commitWithCheckpoint(changes, async (transaction) => {
        writtenRecords = [
          ...(await writeRecordRows(transaction, winners, { syncState: 'synced' })),
          ...(await writeRecordRows(transaction, conflictCopies, { syncState: 'pending' })),
        ];
        await transaction.runAsync(
          `UPDATE record SET sync_state = 'synced'
           WHERE id IN (SELECT value FROM json_each(?)) AND sync_state <> 'synced'`,
          [JSON.stringify(confirmedIds)],
        );
      });
      updateUnreadableIds(unreadableRecordIds, writtenRecords);
    },

    async countPendingRecords() {
      const [row] = await connection.query<{ rowCount: number }>(
        `SELECT count(*) AS rowCount FROM record INDEXED BY pending_record WHERE sync_state = 'pending'`,
      );
      return row?.rowCount ?? 0;
    },

    async listPendingRecords(limit) {
      const rows = await connection.query<VersionedRow>(
        `SELECT ${VERSIONED_COLUMNS} FROM record INDEXED BY pending_record
         WHERE sync_state = 'pending' ORDER BY sequence LIMIT ?`,
        [limit],
      );
      return { records: rows.map(toVersionedRecord), lastSequence: rows.at(-1)?.sequence ?? 0 };
    },

    markBatchSent: ({ lastSequence }) =>
      runStatement(
        `UPDATE record INDEXED BY pending_record SET sync_state = 'synced'
         WHERE sync_state = 'pending' AND sequence <= ?`,
        lastSequence,
      ),

    beginReconciliation: (now) =>
      commitWithCheckpoint({ cursor: null, lastReconciledAt: now, corruptIds: [] }, (transaction) =>
        transaction.execAsync(`UPDATE record SET sync_state = 'unconfirmed' WHERE sync_state = 'synced'`),
      ),

    queueUnconfirmedRecords: () =>
      runStatement(
        `UPDATE record INDEXED BY unconfirmed_record SET sync_state = 'pending' WHERE sync_state = 'unconfirmed'`,
      ),

    async eraseSyncedRecords() {
      await eraseRecords(connection, 'synced');
      unreadableRecordIds.clear();
    },

    purgeTombstones: (cutoff) =>
      runStatement(
        checkpoint.accountId === null
          ? `DELETE FROM record WHERE ${EXPIRED_TOMBSTONES}`
          : `UPDATE record SET data = '{}', date = NULL, sort_key = '', parent_id = NULL, sync_state = 'pending'
             WHERE ${EXPIRED_TOMBSTONES}`,
        cutoff,
      ),
  };
}
