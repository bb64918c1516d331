import type { Instant } from '../domain/dates/localDate';
import {
  isCollectionName,
  type AnyRecord,
  type CollectionName,
  type RecordOf,
} from '../domain/records/collections';
import type { RecordReader } from '../domain/records/recordReader';
import { parseStoredRecord, type StoredRecord } from '../domain/records/storedRecord';
import type { Connection } from './connection';
import { SELECT_MONTH_SPANS, toMonthRuns, type MonthSpanRow } from './monthRuns';
import { buildOrderedSelection, buildSelection } from './recordFilterSql';
import type { SqlValue } from './sqlDatabase';

// One string for each row, because handing a value to JavaScript costs more than reading it.
const JSON_COLUMN = `json_array(record.id, record.collection, record.created_at, record.updated_at,
  json(iif(json_valid(record.data), record.data, 'null'))) AS json`;

interface JsonRow {
  json: string;
}

/** `onUnreadableRecord` receives the ID of each record that was left out because it fails its schema. */
export function createSqlRecordReader(
  connection: Connection,
  onUnreadableRecord: (id: string) => void,
): RecordReader {
  function parseRow({ json }: JsonRow): AnyRecord | null {
    const [id, collection, createdAt, updatedAt, data] = JSON.parse(json) as [
      string,
      string,
      Instant,
      Instant,
      StoredRecord['data'],
    ];
    const record = parseStoredRecord({ id, collection, createdAt, updatedAt, deletedAt: null, data });
    if (!record && isCollectionName(collection)) onUnreadableRecord(id);
    return record;
  }

  async function selectRecords<Name extends CollectionName>(sql: string, parameters: SqlValue[]) {
    const rows = await connection.query<JsonRow>(`SELECT ${JSON_COLUMN} ${sql}`, parameters);
    return rows.map(parseRow).filter((record) => record !== null) as RecordOf<Name>[];
  }

  return {
    async getRecord<Name extends CollectionName>(collection: Name, id: string) {
      const sql = 'FROM record WHERE id = ? AND +collection = ? AND deleted_at IS NULL';
      const [record] = await selectRecords<Name>(sql, [id, collection]);
      return record ?? null;
    },

    getRecords: (ids) =>
      selectRecords('FROM json_each(?) CROSS JOIN record ON record.id = value WHERE deleted_at IS NULL', [
        JSON.stringify(ids),
      ]),

    listRecords(collection, filter = {}) {
      const { sql, parameters } = buildOrderedSelection(collection, filter);
      return selectRecords(sql, parameters);
    },

    listLatestChildren: (collection, parentIds) =>
      selectRecords(
        `FROM json_each(?) AS parent CROSS JOIN record ON record.row_id = (
           SELECT row_id FROM record INDEXED BY record_by_parent
           WHERE parent_id = parent.value AND collection = ? AND deleted_at IS NULL
           ORDER BY date DESC, sort_key DESC LIMIT 1)`,
        [JSON.stringify(parentIds), collection],
      ),

    async listChildMonthRuns(collection, parentIds) {
      const rows = await connection.query<MonthSpanRow>(SELECT_MONTH_SPANS, [
        JSON.stringify(parentIds),
        collection,
      ]);
      return rows.flatMap(toMonthRuns);
    },

    listInactiveWithoutChild(collection, childCollection) {
      const { sql, parameters } = buildSelection(collection, { isActive: false });
      return selectRecords(
        `${sql} AND NOT EXISTS (
           SELECT 1 FROM record AS child INDEXED BY record_by_parent
           WHERE child.parent_id = record.id AND child.collection = ? AND child.deleted_at IS NULL
             AND substr(child.date, 1, 7) = substr(record.date, 1, 7))`,
        [...parameters, childCollection],
      );
    },

    async listDates(collection, filter = {}) {
      const { sql, parameters } = buildOrderedSelection(collection, { ...filter, hasDate: true });
      const rows = await connection.query<{ date: string }>(`SELECT date ${sql}`, parameters);
      return rows.map(({ date }) => date);
    },

    async countRecords(collection, filter = {}) {
      const { sql, parameters } = buildSelection(collection, filter);
      const [row] = await connection.query<{ rowCount: number }>(
        `SELECT count(*) AS rowCount ${sql}`,
        parameters,
      );
      return row?.rowCount ?? 0;
    },

    async listChildReferences(parentId, deletedAt) {
      const rows = await connection.query<{ collection: string; id: string }>(
        'SELECT collection, id FROM record INDEXED BY record_by_parent WHERE parent_id = ? AND deleted_at IS ?',
        [parentId, deletedAt ?? null],
      );
      return rows.flatMap(({ collection, id }) => (isCollectionName(collection) ? [{ collection, id }] : []));
    },

    async listDeletedRecords(since, { limit, offset }) {
      const rows = await connection.query<JsonRow & { deletedAt: string }>(
        `SELECT ${JSON_COLUMN}, record.deleted_at AS deletedAt
         FROM record LEFT JOIN record AS parent ON parent.id = record.parent_id
         WHERE record.deleted_at >= ? AND record.data <> '{}' AND parent.deleted_at IS NULL
         ORDER BY record.deleted_at DESC LIMIT ? OFFSET ?`,
        [since, limit, offset],
      );
      return rows.flatMap((row) => {
        const record = parseRow(row);
        return record ? [{ record, deletedAt: row.deletedAt }] : [];
      });
    },
  };
}
