import type { CollectionName } from '../domain/records/collections';
import type { RecordFilter } from '../domain/records/recordReader';
import type { SqlValue } from './sqlDatabase';

export interface SqlFragment {
  sql: string;
  parameters: SqlValue[];
}

// Named explicitly: without statistics, SQLite can prefer an index that walks the whole history.
function chooseIndex({ parentId, isActive }: { parentId?: string; isActive?: boolean }): string {
  if (parentId !== undefined) return 'record_by_parent';
  return isActive === undefined ? 'record_by_date' : 'record_by_activity';
}

/** The FROM and WHERE clauses for `filter`. Every value is bound, field names included. */
export function buildSelection<Name extends CollectionName>(
  collection: Name,
  filter: RecordFilter<Name>,
): SqlFragment {
  const conditions = ['deleted_at IS NULL'];
  const parameters: SqlValue[] = [];
  function addCondition(sql: string, ...values: (SqlValue | boolean)[]) {
    conditions.push(sql);
    parameters.push(...values.map((value) => (typeof value === 'boolean' ? Number(value) : value)));
  }

  addCondition('collection = ?', collection);
  if (filter.parentId !== undefined) addCondition('parent_id = ?', filter.parentId);
  if (filter.isActive !== undefined) addCondition('is_active = ?', filter.isActive);
  if (filter.from !== undefined) addCondition('date >= ?', filter.from);
  if (filter.to !== undefined) addCondition('date <= ?', filter.to);
  if (filter.hasDate !== undefined) addCondition(filter.hasDate ? 'date IS NOT NULL' : 'date IS NULL');
  for (const [field, value] of Object.entries<SqlValue | boolean | undefined>(filter.where ?? {})) {
    if (value !== undefined) addCondition('iif(json_valid(data), data ->> ?, NULL) IS ?', field, value);
  }
  return {
    sql: `FROM record INDEXED BY ${chooseIndex(filter)} WHERE ${conditions.join(' AND ')}`,
    parameters,
  };
}

/** `buildSelection` with the order and the page. */
export function buildOrderedSelection<Name extends CollectionName>(
  collection: Name,
  filter: RecordFilter<Name>,
): SqlFragment {
  const { sql, parameters } = buildSelection(collection, filter);
  const direction = filter.order === 'desc' ? 'DESC' : 'ASC';
  return {
    sql: `${sql} ORDER BY date ${direction}, sort_key ${direction}, row_id ${direction} LIMIT ? OFFSET ?`,
    parameters: [...parameters, filter.limit ?? -1, filter.offset ?? 0],
  };
}
