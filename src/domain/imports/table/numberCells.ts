import { parseDecimal } from '../../numbers/parseDecimal';
import { ImportError } from '../importErrors';
import type { DecimalSeparator, Notation } from '../importTypes';
import type { TableRow } from './parseRows';
import { createCellError, describeCell, inferFromCells, requireCell, type Column } from './table';

const MAX_NUMBER_LENGTH = 32;
const AMBIGUOUS_NUMBER = /^-?[1-9]\d{0,2}[.,]\d{3}$/;
const EXPONENT_NUMBER = /^-?\d+(?:[.,]\d+)?e[+-]?\d{1,2}$/i;
const LOCALES: Record<DecimalSeparator, string> = { point: 'en-US', comma: 'de-DE' };

/** Rewrites full-width digits and the spreadsheet forms of a negative number: −5, (5) and 5-. */
function normalizeNumber(text: string): string {
  return text.normalize('NFKC').replace(/^−(.+)$|^\((.+)\)$|^(.+)-$/, '-$1$2$3');
}

/** The separator that `text` proves, as "3.5" and "1,234.567" do and "1.234" does not. */
function inferSeparator(text: string): DecimalSeparator | null {
  if (AMBIGUOUS_NUMBER.test(text)) return null;
  if (/^-?[\d\s,]*\.\d+$/.test(text)) return 'point';
  return /^-?[\d\s.]*,\d+$/.test(text) ? 'comma' : null;
}

/** A number such as 1.234 is read as the other numbers in `columns` are written, or as `notation` says. */
export function createNumberReader(
  rows: readonly TableRow[],
  columns: readonly (Column | null)[],
  notation: Notation,
) {
  let separator = notation.decimalSeparator ?? null;

  return function readNumber(row: TableRow, column: Column): number {
    const text = normalizeNumber(requireCell(row, column));
    if (text.length > MAX_NUMBER_LENGTH) throw createCellError('invalidNumber', row, column);
    if (EXPONENT_NUMBER.test(text)) return Number(text.replace(',', '.'));
    if (AMBIGUOUS_NUMBER.test(text.replace(/[\s'’]/g, ''))) {
      separator ??= inferFromCells(rows, columns, inferSeparator);
      if (!separator) throw new ImportError('ambiguousNumber', describeCell(row, column));
    }
    const value = parseDecimal(text, LOCALES[separator ?? 'point']);
    if (!Number.isFinite(value)) throw createCellError('invalidNumber', row, column);
    return value;
  };
}
