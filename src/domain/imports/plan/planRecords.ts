import type { z } from 'zod';

import { splitIntoChunks } from '../../../utils/collections';
import type { ProgressListener } from '../../../utils/progress';
import { yieldToEventLoop } from '../../../utils/timeout';
import type { QueryContext } from '../../context';
import type { CollectionName, RecordOf } from '../../records/collections';
import type { RecordFilter } from '../../records/recordReader';
import { RowError, type SkippedRow } from '../importErrors';
import type { NewRecord, Numbered } from '../importTypes';
import { visitRows } from '../visitRows';

const RECORDS_PER_PAGE = 500;

export interface PlanContext extends QueryContext {
  onProgress: ProgressListener;
}

interface Candidate<Planned extends NewRecord> {
  /** For the list of skipped rows. */
  title?: string;
  record: Planned;
}

export function validateFields<Schema extends z.ZodType>(
  schema: Schema,
  fields: z.input<Schema>,
  title?: string,
): z.output<Schema> {
  const result = schema.safeParse(fields);
  if (!result.success) throw new RowError('outOfRange', { title });
  return result.data;
}

/** `listRecords` for a collection that may be large: it yields between pages. */
export async function listAllRecords<Name extends CollectionName>(
  { reader }: QueryContext,
  collection: Name,
  filter: RecordFilter<Name> = {},
): Promise<RecordOf<Name>[]> {
  const pages: RecordOf<Name>[][] = [];
  // A page is short when it holds an unreadable record, so only an empty page marks the end.
  do {
    await yieldToEventLoop();
    const page = { limit: RECORDS_PER_PAGE, offset: pages.length * RECORDS_PER_PAGE };
    pages.push(await reader.listRecords(collection, { ...filter, ...page }));
  } while (pages.at(-1)?.length !== 0);
  return pages.flat();
}

/**
 * Builds a record from each entry and leaves out those whose ID is taken. IDs derive from the source, so a
 * record from an earlier import is recognized however the user has edited it since.
 */
export async function planRecords<Entry extends { rowNumber: number }, Planned extends NewRecord>(
  { reader, onProgress }: PlanContext,
  entries: readonly Entry[],
  buildCandidate: (entry: Entry) => Candidate<Planned>,
): Promise<{ newRecords: Numbered<Planned>[]; skippedRows: SkippedRow[] }> {
  const candidates: Numbered<Candidate<Planned>>[] = [];
  const skippedRows = await visitRows(entries, onProgress, (entry) => {
    candidates.push({ ...buildCandidate(entry), rowNumber: entry.rowNumber });
  });

  const newRecords: Numbered<Planned>[] = [];
  const takenIds = new Set<string>();
  for (const chunk of splitIntoChunks(candidates, RECORDS_PER_PAGE)) {
    await yieldToEventLoop();
    for (const { id } of await reader.getRecords(chunk.map(({ record }) => record.id))) takenIds.add(id);
    for (const { rowNumber, title, record } of chunk) {
      if (takenIds.has(record.id)) skippedRows.push({ rowNumber, title, reason: 'duplicate' });
      else newRecords.push({ ...record, rowNumber });
      takenIds.add(record.id);
    }
  }
  return { newRecords, skippedRows };
}
