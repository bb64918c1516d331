import type { SearchDocument } from '../domain/records/defineCollection';
import type { SearchReader, TermGroup } from '../domain/search/searchReader';
import { normalizeText } from '../utils/text';
import type { Connection } from './connection';
import type { SqlDatabase, SqlValue } from './sqlDatabase';

/**
 * Each row shares its rowid with the record that it indexes. Text and query terms both pass through
 * `normalizeText`, because the tokenizer removes diacritics from Latin letters only.
 */
export const CREATE_SEARCH_INDEX = `
  CREATE VIRTUAL TABLE search_index USING fts5 (
    title, body, tokenize = 'unicode61 remove_diacritics 2', prefix = '1 2 3'
  )`;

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
  const rows = entries.flatMap(({ id, document }) =>
    document ? [[id, normalizeText(document.title), normalizeText(document.body)]] : [],
  );
  await database.runAsync(
    `INSERT INTO search_index (rowid, title, body)
     SELECT row_id, value ->> 1, value ->> 2 FROM json_each(?) CROSS JOIN record ON record.id = value ->> 0`,
    [JSON.stringify(rows)],
  );
}

export async function clearSearchIndex(database: SqlDatabase): Promise<void> {
  await database.execAsync('DELETE FROM search_index');
}

function quoteWord(term: string): string {
  return `"${normalizeText(term).replaceAll('"', '""')}"`;
}

function quotePrefix(term: string): string {
  return `${quoteWord(term)}*`;
}

function buildExpression(termGroups: readonly TermGroup[], quoteTerm: (term: string) => string): string {
  return termGroups.map((terms) => `(${terms.map(quoteTerm).join(' OR ')})`).join(' AND ');
}

const SELECT_MATCHES = `SELECT id FROM search_index CROSS JOIN record ON row_id = search_index.rowid
  WHERE search_index MATCH ?`;
const NEWEST_FIRST = 'ORDER BY search_index.rowid DESC LIMIT ?';
const SELECT_NEWEST = `${SELECT_MATCHES} ${NEWEST_FIRST}`;
const SELECT_NEWEST_ACTIVE = `${SELECT_MATCHES} AND is_active ${NEWEST_FIRST}`;
const SELECT_NEWEST_IN_COLLECTIONS = `${SELECT_MATCHES} AND collection IN (SELECT value FROM json_each(?)) ${NEWEST_FIRST}`;
// The subquery applies the limit before the join. A title counts five times as much as a body.
const SELECT_MOST_RELEVANT = `
  SELECT id FROM (
    SELECT rowid AS match_id, bm25(search_index, 5, 1) AS score FROM search_index
    WHERE search_index MATCH ? ORDER BY score, match_id DESC LIMIT ?
  ) CROSS JOIN record ON row_id = match_id ORDER BY score, match_id DESC`;

export function createSearchReader(connection: Connection): SearchReader {
  async function selectIds(sql: string, ...parameters: SqlValue[]): Promise<string[]> {
    const rows = await connection.query<{ id: string }>(sql, parameters);
    return rows.map(({ id }) => id);
  }

  return {
    async findRecordIds(terms, limit, collections) {
      if (terms.length === 0) return [];
      const prefixes = terms.map(quotePrefix).join(' ');
      return collections
        ? selectIds(SELECT_NEWEST_IN_COLLECTIONS, prefixes, JSON.stringify(collections), limit)
        : selectIds(SELECT_NEWEST, prefixes, limit);
    },

    async findCandidateIds(termGroups, tierLimit) {
      if (termGroups.length === 0) return [];
      const prefixes = buildExpression(termGroups, quotePrefix);
      const ids = new Set([
        ...(await selectIds(
          SELECT_MOST_RELEVANT,
          `title: (${buildExpression(termGroups, quoteWord)})`,
          tierLimit,
        )),
        ...(await selectIds(SELECT_NEWEST_ACTIVE, `title: (${prefixes})`, tierLimit)),
      ]);
      for (const expression of [`title: (${prefixes})`, prefixes]) {
        if (ids.size >= tierLimit) break;
        for (const id of await selectIds(SELECT_NEWEST, expression, tierLimit)) ids.add(id);
      }
      return [...ids];
    },

    async findRelatedIds(terms, limit) {
      if (terms.length === 0) return [];
      // A whole word matches both forms, so it ranks above a longer word that only starts with the term.
      const forms = terms.flatMap((term) => [quoteWord(term), quotePrefix(term)]);
      return selectIds(SELECT_MOST_RELEVANT, forms.join(' OR '), limit);
    },

    async filterIndexedTerms(terms) {
      const rows = await connection.query<{ termIndex: number }>(
        `SELECT key AS termIndex FROM json_each(?)
         WHERE EXISTS (SELECT 1 FROM search_index WHERE search_index MATCH value)`,
        [JSON.stringify(terms.map(quotePrefix))],
      );
      return rows.flatMap(({ termIndex }) => terms[termIndex] ?? []);
    },
  };
}
