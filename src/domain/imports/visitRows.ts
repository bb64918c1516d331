import type { ProgressListener } from '../../utils/progress';
import { yieldToEventLoop } from '../../utils/timeout';
import { RowError, type SkippedRow } from './importErrors';

const ROWS_PER_YIELD = 250;

/** Calls `visit` for each row, yielding between batches. Resolves to the rows for which it threw `RowError`. */
export async function visitRows<Row extends { rowNumber: number }>(
  rows: readonly Row[],
  onProgress: ProgressListener,
  visit: (row: Row) => void,
): Promise<SkippedRow[]> {
  const skippedRows: SkippedRow[] = [];
  for (const [index, row] of rows.entries()) {
    if ((index + 1) % ROWS_PER_YIELD === 0) {
      onProgress(index / rows.length);
      await yieldToEventLoop();
    }
    try {
      visit(row);
    } catch (error) {
      if (!(error instanceof RowError)) throw error;
      skippedRows.push({ ...error.details, rowNumber: row.rowNumber, reason: error.reason });
    }
  }
  return skippedRows;
}
