import type { CollectionName } from '../domain/records/collections';
import type { Connection } from './connection';

/** The voice catalog stores page indexes: raise its `FORMAT_VERSION` when this changes. */
const ROWS_PER_PAGE = 256;

/** Divides a collection into pages by row ID, so that a copy outside the database can be updated in parts. */
export interface RecordPages {
  /**
   * The version of each page that has records, by page index. It changes when one of those records, or
   * one of their children in `childCollections`, is written or removed.
   */
  listVersions(
    collection: CollectionName,
    childCollections: readonly CollectionName[],
  ): Promise<Map<string, string>>;
  /** In the order in which the records were first stored. Deleted records are left out. */
  listRecordIds(collection: CollectionName, pageIndex: string): Promise<string[]>;
}

// `updated_at` is part of the version because a sequence number is reused after rows are erased.
const SELECT_VERSIONS = `
  SELECT CAST(row_id / ${ROWS_PER_PAGE} AS TEXT) AS pageIndex,
    count(*) || ' ' || sum(sequence) || ' ' || max(updated_at) AS version
  FROM (
    SELECT row_id, sequence, updated_at FROM record INDEXED BY record_by_date
    WHERE collection = ? AND deleted_at IS NULL
    UNION ALL
    SELECT parent.row_id, child.sequence, child.updated_at
    FROM record AS child INDEXED BY record_by_date CROSS JOIN record AS parent ON parent.id = child.parent_id
    WHERE child.collection IN (SELECT value FROM json_each(?)) AND child.deleted_at IS NULL
  )
  GROUP BY row_id / ${ROWS_PER_PAGE}`;

const SELECT_RECORD_IDS = `
  SELECT id FROM record NOT INDEXED
  WHERE row_id >= ? AND row_id < ? AND collection = ? AND deleted_at IS NULL ORDER BY row_id`;

export function createRecordPages(connection: Connection): RecordPages {
  return {
    async listVersions(collection, childCollections) {
      const rows = await connection.query<{ pageIndex: string; version: string }>(SELECT_VERSIONS, [
        collection,
        JSON.stringify(childCollections),
      ]);
      return new Map(rows.map(({ pageIndex, version }) => [pageIndex, version]));
    },

    async listRecordIds(collection, pageIndex) {
      const firstRowId = Number(pageIndex) * ROWS_PER_PAGE;
      const rows = await connection.query<{ id: string }>(SELECT_RECORD_IDS, [
        firstRowId,
        firstRowId + ROWS_PER_PAGE,
        collection,
      ]);
      return rows.map(({ id }) => id);
    },
  };
}
