import { parseDateText } from '../../capture/dates/parseDateText';
import { padNumber, type LocalDate } from '../../dates/localDate';
import { localDateSchema } from '../../records/fieldSchemas';
import { ImportError } from '../importErrors';
import type { DateOrder, ParseContext } from '../importTypes';
import type { TableRow } from './parseRows';
import { createCellError, describeCell, inferFromCells, requireCell, type Column } from './table';

const MONTH_COUNT = 12;
const YEAR_FIRST_DATE = /^(\d{4})[-/.](\d{1,2})[-/.](\d{1,2})(?:$|[ T])/;
const YEAR_LAST_DATE = /^(\d{1,2})[-/.](\d{1,2})[-/.](\d{4})(?:$|[ T])/;
const DAY_AND_MONTH = /(?:^| )(\d{1,2})[-/.](\d{1,2})(?:$|[-/. ])/;
const DOTTED_TIME = /\b(?:at|las?) \d{1,2}\.\d{2}\b/gi;

/** For `parseDateText`, which takes the order from a region. */
export const DATE_ORDER_LOCALES: Record<DateOrder, string> = { dayFirst: 'en-GB', monthFirst: 'en-US' };

/** The order that `text` proves, as 31/01/2024 does and 01/02/2024 does not. */
function inferDateOrder(text: string): DateOrder | null {
  const [first = 0, second = 0] =
    DAY_AND_MONTH.exec(text.replace(DOTTED_TIME, ''))?.slice(1).map(Number) ?? [];
  if (first > MONTH_COUNT === second > MONTH_COUNT) return null;
  return first > MONTH_COUNT ? 'dayFirst' : 'monthFirst';
}

interface DateColumns {
  rows: readonly TableRow[];
  columns: readonly (Column | null)[];
  /** The order that the file's format prescribes. Dates that prove the other order overrule it. */
  declaredOrder?: DateOrder | null;
}

/** The returned function throws `ImportError` when neither the file nor the user has settled the order. */
export function createDateOrderResolver(
  { rows, columns, declaredOrder = null }: DateColumns,
  { notation }: ParseContext,
) {
  let order = notation.dateOrder ?? null;
  return function resolveDateOrder(row: TableRow, column: Column): DateOrder {
    order ??= inferFromCells(rows, columns, inferDateOrder) ?? declaredOrder;
    if (!order) throw new ImportError('ambiguousDate', describeCell(row, column));
    return order;
  };
}

function joinDateParts([year = 0, month = 0, day = 0]: (number | undefined)[]): string {
  return `${padNumber(year, 4)}-${padNumber(month)}-${padNumber(day)}`;
}

/** Reads full dates that are not in the future. A time after the date is ignored. */
export function createPastDateReader(dateColumns: DateColumns, context: ParseContext) {
  const resolveDateOrder = createDateOrderResolver(dateColumns, context);

  function parseCell(row: TableRow, column: Column): string | null {
    const text = requireCell(row, column);
    const yearFirstParts = YEAR_FIRST_DATE.exec(text)?.slice(1).map(Number);
    if (yearFirstParts) return joinDateParts(yearFirstParts);

    const [first, second, year] = YEAR_LAST_DATE.exec(text)?.slice(1).map(Number) ?? [];
    if (year !== undefined) {
      const order = inferDateOrder(text) ?? (first === second ? 'dayFirst' : resolveDateOrder(row, column));
      return joinDateParts(order === 'dayFirst' ? [year, second, first] : [year, first, second]);
    }

    const hasMonthNameAndYear = /[a-z]{3}/i.test(text) && /\d{4}/.test(text) && !DAY_AND_MONTH.test(text);
    const parsed = hasMonthNameAndYear && parseDateText(text, { now: context.now, locale: 'en-GB' });
    return parsed && parsed.hasYear && parsed.remainder === '' ? parsed.date : null;
  }

  return function readPastDate(row: TableRow, column: Column): LocalDate {
    const { data: date } = localDateSchema.safeParse(parseCell(row, column));
    if (!date) throw createCellError('invalidDate', row, column);
    if (date > context.today) throw createCellError('futureDate', row, column);
    return date;
  };
}
