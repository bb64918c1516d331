import { toMinorUnits } from '../../numbers/money';
import type { FieldsOf } from '../../records/collections';
import { currencySchema } from '../../records/fieldSchemas';
import { RowError, type SkippedRow } from '../importErrors';
import type { ImportBatch, Numbered, ParseContext } from '../importTypes';
import { createPastDateReader } from '../table/dateCells';
import { createNumberReader } from '../table/numberCells';
import {
  assertAlignedCells,
  createCellError,
  findColumn,
  readCell,
  requireCell,
  requireColumn,
  type Table,
  type TableFormat,
} from '../table/table';
import { visitRows } from '../visitRows';

/** The product types of updates (7), re-downloads (3) and restored purchases (IA3), which are not new units. */
const REPEAT_DOWNLOAD_TYPE = /^(?:F?[37][FT]?|IA3(?:-M)?)$/i;
const PRODUCT_TYPE = /^[A-Z\d-]+$/i;

interface DayTotal extends Numbered<Omit<FieldsOf<'salesDay'>, 'proceedsMinor'>> {
  dateText: string;
  proceeds: number;
}

/** A total that lacks a row is wrong, and once saved it would keep out the corrected report. */
function selectCompleteDays(days: DayTotal[], { rows }: Table, skippedRows: SkippedRow[]): ImportBatch {
  const unreadRowNumbers = new Set(
    skippedRows.filter(({ reason }) => reason !== 'notDailyReport').map(({ rowNumber }) => rowNumber),
  );
  // Any cell may hold the date, since the values of an unread row can be in the wrong columns.
  const unreadCells = new Set(
    rows.flatMap(({ rowNumber, cells }) =>
      unreadRowNumbers.has(rowNumber) ? cells.map((cell) => cell.trim()) : [],
    ),
  );
  const entries = days
    .filter(({ dateText }) => !unreadCells.has(dateText))
    .map(({ rowNumber, date, units, currency, proceeds }) => ({
      rowNumber,
      date,
      units,
      currency,
      proceedsMinor: toMinorUnits(proceeds, currency),
    }));
  const incompleteDays = days
    .filter(({ dateText }) => unreadCells.has(dateText))
    .map(({ rowNumber, dateText, currency }): SkippedRow => ({
      rowNumber,
      reason: 'incompleteDay',
      title: currency,
      value: dateText,
    }));
  return { kind: 'sales', entries, skippedRows: [...skippedRows, ...incompleteDays] };
}

async function readSales(table: Table, context: ParseContext): Promise<ImportBatch> {
  const { header, rows } = table;
  const columns = {
    productType: requireColumn(header, 'Product Type Identifier'),
    units: requireColumn(header, 'Units'),
    unitProceeds: requireColumn(header, 'Developer Proceeds'),
    beginDate: requireColumn(header, 'Begin Date'),
    endDate: requireColumn(header, 'End Date'),
    currency: requireColumn(header, 'Currency of Proceeds'),
    customerPrice: findColumn(header, 'Customer Price'),
  };
  const readNumber = createNumberReader(
    rows,
    [columns.unitProceeds, columns.customerPrice],
    context.notation,
  );
  // Apple writes MM/DD/YYYY in every region. Any other separator means that the dates were rewritten.
  const hasOriginalDates = rows.some((row) => readCell(row, columns.beginDate).includes('/'));
  const readDate = createPastDateReader(
    { rows, columns: [columns.beginDate], declaredOrder: hasOriginalDates ? 'monthFirst' : null },
    context,
  );

  const days = new Map<string, DayTotal>();
  const skippedRows = await visitRows(rows, context.onProgress, (row) => {
    assertAlignedCells(table, row);
    const date = readDate(row, columns.beginDate);
    if (date !== readDate(row, columns.endDate)) throw new RowError('notDailyReport');
    const units = readNumber(row, columns.units);
    if (!Number.isInteger(units)) throw createCellError('invalidNumber', row, columns.units);
    const unitProceeds = readNumber(row, columns.unitProceeds);
    const currency = requireCell(row, columns.currency).toUpperCase();
    if (!currencySchema.safeParse(currency).success)
      throw createCellError('invalidValue', row, columns.currency);
    const productType = requireCell(row, columns.productType);
    if (!PRODUCT_TYPE.test(productType)) throw createCellError('invalidValue', row, columns.productType);

    const day = days.get(date + currency) ?? {
      rowNumber: row.rowNumber,
      dateText: readCell(row, columns.beginDate),
      date,
      currency,
      units: 0,
      proceeds: 0,
    };
    if (!REPEAT_DOWNLOAD_TYPE.test(productType)) day.units += units;
    day.proceeds += units * unitProceeds;
    days.set(date + currency, day);
  });

  return selectCompleteDays([...days.values()], table, skippedRows);
}

/** App Store Connect's daily Summary Sales report, totalled by date and currency. */
export const appStoreSalesFormat: TableFormat = {
  signature: ['Developer Proceeds', 'Currency of Proceeds', 'Product Type Identifier'],
  isUnquoted: true,
  read: readSales,
};
