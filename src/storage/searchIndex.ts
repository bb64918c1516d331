import type { SearchDocument } from '../domain/records/defineCollection';
import type { SearchReader } from '../domain/search/searchReader';
import type { Connection } from './connection';
import type { SqlDatabase } from './sqlDatabase';

/** Each row shares its rowid with the record that it indexes. */
export const CREATE_SEARCH_INDEX = `
  CREATE VIRTUAL TABLE search_index USING fts5 (title, body, tokenize = 'unicode61 remove_diacritics 2')`;

export interface SearchEntry {
  id: string;
  /** Null removes the record from the index. */
  document: SearchDocument | null;
}

/** Call inside the transaction that wrote the records. */
export async function writeSearchEntries(
  database: SqlDatabase,
  entries: readonly SearchEntry[],
): Promise<void> {
  await database.runAsync(
    `DELETE FROM search_index WHERE rowid IN (SELECT row_id FROM json_each(?) CROSS JOIN record ON record.id = value)`,
    [JSON.stringify(entries.map(({ id }) => id))],
  );
  const rows = entries.flatMap(({ id, document }) => (document ? [[id, document.title, document.body]] : []));
  await database.runAsync(
    `INSERT INTO search_index (rowid, title, body)
     SELECT row_id, value ->> 1, value ->> 2 FROM json_each(?) CROSS JOIN record ON record.id = value ->> 0`,
    [JSON.stringify(rows)],
  );
}

export async function clearSearchIndex(database: SqlDatabase): Promise<void> {
  await database.execAsync('DELETE FROM search_index');
}

function quotePrefix(term: string): string {
  return `"${term.replaceAll('"', '""')}"*`;
}

export function createSearchReader(connection: Connection): SearchReader {
  return {
    async findRecordIds(terms, limit) {
      if (terms.length === 0) return [];
      const rows = await connection.query<{ id: string }>(
        `SELECT id FROM search_index CROSS JOIN record ON row_id = search_index.rowid
         WHERE search_index MATCH ? ORDER BY search_index.rowid DESC LIMIT ?`,
        [terms.map(quotePrefix).join(' '), limit],
      );
      return rows.map(({ id }) => id);
    },
  };
}
