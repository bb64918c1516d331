import { ImportError, RowError, type SkipReason } from '../importErrors';
import type { ImportBatch, ParseContext } from '../importTypes';
import type { TableRow } from './parseRows';

export interface Column {
  /** As the header spells it. */
  name: string;
  index: number;
}

export interface Table {
  header: TableRow;
  rows: TableRow[];
}

export interface TableFormat {
  /** A row with two of these column names is this format's header. */
  signature: readonly string[];
  /** True when the tab-separated original never quotes a cell. */
  isUnquoted?: boolean;
  /** `precedingRows` are those above the header. */
  read(table: Table, context: ParseContext, precedingRows: TableRow[]): Promise<ImportBatch>;
}

/** "Fuelup Date", " fuelup_date" and "FUELUP_DATE (optional)" all name one column. */
function getColumnKey(name: string): string {
  return name.toLowerCase().replace(/\(optional\)|[^a-z0-9]/g, '');
}

/** The column with the first of `names` that the header has. */
export function findColumn({ cells }: TableRow, ...names: string[]): Column | null {
  const keys = cells.map(getColumnKey);
  const index = names.map((name) => keys.indexOf(getColumnKey(name))).find((position) => position >= 0);
  return index === undefined ? null : { name: cells[index]?.trim() ?? '', index };
}

export function requireColumn(header: TableRow, ...names: string[]): Column {
  const column = findColumn(header, ...names);
  if (!column) throw new ImportError('missingColumn', { column: names.join(' / ') });
  return column;
}

export function readCell({ cells }: TableRow, column: Column | null): string {
  const cell = (column && cells[column.index]) ?? '';
  // The parser leaves the quotes on a cell that has a space before its opening quote.
  const quotedText = /^ +"(.*)" *$/s.exec(cell)?.[1];
  return (quotedText?.replaceAll('""', '"') ?? cell).trim();
}

/** The one value that all of `rows` agree on, or null when they give none or several. */
export function inferFromCells<Value>(
  rows: readonly TableRow[],
  columns: readonly (Column | null)[],
  infer: (text: string) => Value | null,
): Value | null {
  const values = new Set(
    rows.flatMap((row) => columns.flatMap((column) => infer(readCell(row, column)) ?? [])),
  );
  return values.size === 1 ? ([...values][0] ?? null) : null;
}

export function describeCell(row: TableRow, column: Column) {
  return { rowNumber: row.rowNumber, column: column.name, value: readCell(row, column) };
}

export function createCellError(reason: SkipReason, row: TableRow, column: Column): RowError {
  return new RowError(reason, describeCell(row, column));
}

export function requireCell(row: TableRow, column: Column): string {
  const text = readCell(row, column);
  if (text === '') throw createCellError('missingValue', row, column);
  return text;
}

/** Refuses a row in which an unquoted separator has moved values into other columns. */
export function assertAlignedCells({ header }: Table, { cells }: TableRow): void {
  const hasExtraValues = cells.slice(header.cells.length).some((cell) => cell.trim() !== '');
  const hasSplitQuote = cells.some((cell) => /^ +"/.test(cell) && !cell.trimEnd().endsWith('"'));
  if (hasExtraValues || hasSplitQuote) throw new RowError('misalignedCells');
}
