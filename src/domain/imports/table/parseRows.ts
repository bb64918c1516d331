import Papa from 'papaparse';

import { ImportError } from '../importErrors';

const CHUNK_LENGTH = 128 * 1024;
const LEADING_ROW_COUNT = 30;

export interface TableRow {
  rowNumber: number;
  cells: string[];
}

function isBlankRow({ cells }: TableRow): boolean {
  return cells.every((cell) => cell.trim() === '');
}

/** The first rows of `text`, among which a header is expected. */
export function parseLeadingRows(text: string, delimiter: string): TableRow[] {
  const config = { delimiter, newline: '\n', preview: LEADING_ROW_COUNT } as const;
  const { data } = Papa.parse<string[]>(text.slice(0, CHUNK_LENGTH), config);
  return data.map((cells, index) => ({ rowNumber: index + 1, cells }));
}

/** The non-blank rows of `text`, whose lines end in LF. With `ignoresQuotes`, a quote is an ordinary character. */
export function parseRows(text: string, delimiter: string, ignoresQuotes: boolean): Promise<TableRow[]> {
  const rows: TableRow[] = [];
  let rowCount = 0;
  return new Promise((resolve, reject) => {
    function readChunk({ data, errors }: Papa.ParseResult<string[]>, parser: Papa.Parser) {
      parser.pause();
      // An error past `data` belongs to the incomplete last row, which the next chunk parses again.
      const errorIndex = errors.find(({ row = 0 }) => row < data.length)?.row;
      if (errorIndex !== undefined) {
        // A stray quote swallows the rows after it, so skipping one row would lose others unseen.
        return reject(new ImportError('malformedQuotes', { rowNumber: rowCount + errorIndex + 1 }));
      }
      for (const cells of data) {
        const row = { rowNumber: ++rowCount, cells };
        if (!isBlankRow(row)) rows.push(row);
      }
      setTimeout(() => parser.resume(), 0);
    }
    // The library's types declare chunking for files only, but it chunks strings as well.
    const config: Papa.ParseConfig<string[]> & Pick<Papa.ParseLocalConfig<string[]>, 'chunk' | 'chunkSize'> =
      {
        delimiter,
        newline: '\n',
        fastMode: ignoresQuotes,
        chunkSize: CHUNK_LENGTH,
        chunk: readChunk,
        complete: () => resolve(rows),
      };
    Papa.parse(text, config);
  });
}
