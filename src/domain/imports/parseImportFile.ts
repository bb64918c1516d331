import { appStoreSalesFormat } from './formats/appStoreSales';
import { fuelioFormat, fuellyFormat } from './formats/fuelLogs';
import { todoistFormat } from './formats/todoist';
import { isVCard, readVCards } from './formats/vCard';
import { ImportError } from './importErrors';
import { decodeUtf8 } from './importText';
import type { ImportBatch, ParseContext } from './importTypes';
import { parseLeadingRows, parseRows, type TableRow } from './table/parseRows';
import { findColumn, type TableFormat } from './table/table';

const TABLE_FORMATS = [todoistFormat, appStoreSalesFormat, fuellyFormat, fuelioFormat];
const DELIMITERS = [',', ';', '\t'];

function isHeader(row: TableRow, { signature }: TableFormat): boolean {
  return signature.filter((name) => findColumn(row, name)).length >= 2;
}

/** The delimiter is the one that reveals a known header, so title rows and decimal commas cannot mislead. */
function detectTable(text: string) {
  for (const delimiter of DELIMITERS) {
    for (const header of parseLeadingRows(text, delimiter)) {
      const format = TABLE_FORMATS.find((candidate) => isHeader(header, candidate));
      if (format) return { format, delimiter, header };
    }
  }
  return null;
}

/** Tells the format from the content. Rejects with `ImportError` when the file as a whole cannot be read. */
export async function parseImportFile(bytes: Uint8Array, context: ParseContext): Promise<ImportBatch> {
  const text = decodeUtf8(bytes)?.replace(/\r\n?/g, '\n');
  if (text === undefined) throw new ImportError('notUtf8');
  if (text.trim() === '') throw new ImportError('empty');

  const detected = detectTable(text);
  if (!detected) {
    if (isVCard(text)) return readVCards(text, context);
    throw new ImportError('unknownFormat');
  }
  const { format, delimiter, header } = detected;
  const isOriginalLayout = delimiter === '\t' && text.startsWith(header.cells.join('\t'));
  const ignoresQuotes = format.isUnquoted === true && isOriginalLayout;
  const allRows = await parseRows(text, delimiter, ignoresQuotes);
  const rows = allRows.filter(({ rowNumber }) => rowNumber > header.rowNumber);
  const precedingRows = allRows.filter(({ rowNumber }) => rowNumber < header.rowNumber);
  return format.read({ header, rows }, context, precedingRows);
}
