import { getMonthStart, type DateRange } from '../domain/dates/localDate';
import type { MonthRun } from '../domain/records/recordReader';

export interface MonthSpanRow extends DateRange {
  parentId: string;
  /** The children's dates, comma-separated. Null when no month between `from` and `to` is missing. */
  dates: string | null;
}

const buildMonthNumberSql = (date: string) => `(substr(${date}, 1, 4) * 12 + substr(${date}, 6, 2))`;

/** One row for each parent. Binds the parent IDs as JSON, then the children's collection. */
export const SELECT_MONTH_SPANS = `
  SELECT parent.id AS parentId, min(child.date) AS "from", max(child.date) AS "to",
    iif(
      count(DISTINCT substr(child.date, 1, 7))
        > ${buildMonthNumberSql('max(child.date)')} - ${buildMonthNumberSql('min(child.date)')},
      NULL,
      group_concat(child.date)
    ) AS dates
  FROM record AS parent CROSS JOIN record AS child INDEXED BY record_by_parent
  WHERE parent.id IN (SELECT value FROM json_each(?))
    AND child.parent_id = parent.id AND child.collection = ? AND child.deleted_at IS NULL
    AND child.date >= substr(parent.date, 1, 7)
  GROUP BY parent.id`;

export function toMonthRuns({ parentId, from, to, dates }: MonthSpanRow): MonthRun[] {
  const ranges = dates === null ? [{ from, to }] : dates.split(',').map((date) => ({ from: date, to: date }));
  return ranges.map((range) => ({ parentId, from: getMonthStart(range.from), to: getMonthStart(range.to) }));
}
