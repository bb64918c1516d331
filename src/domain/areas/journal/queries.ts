import type { QueryContext } from '../../context';
import { addMonths, splitLocalDate } from '../../dates/localDate';
import type { Page } from '../../records/recordReader';
import type { AreaQueries } from '../areaQueryTypes';
import type { JournalEntry } from './commands';

const MAX_ANNIVERSARY_YEARS = 100;

export interface Anniversary {
  entry: JournalEntry;
  yearCount: number;
}

export function listJournalEntries({ reader }: QueryContext, page: Page): Promise<JournalEntry[]> {
  return reader.listRecords('journalEntry', { order: 'desc', ...page });
}

/** The latest entry of today's date in each earlier year, newest first. */
export async function listAnniversaries({ reader, today }: QueryContext): Promise<Anniversary[]> {
  const [firstDate = today] = await reader.listDates('journalEntry', { limit: 1 });
  const yearSpan = splitLocalDate(today).year - splitLocalDate(firstDate).year;
  const anniversaries: Anniversary[] = [];
  for (let yearCount = 1; yearCount <= Math.min(yearSpan, MAX_ANNIVERSARY_YEARS); yearCount += 1) {
    const date = addMonths(today, -12 * yearCount);
    const [entry] = await reader.listRecords('journalEntry', {
      from: date,
      to: date,
      order: 'desc',
      limit: 1,
    });
    if (entry) anniversaries.push({ entry, yearCount });
  }
  return anniversaries;
}

export async function findLatestEntry(context: QueryContext): Promise<JournalEntry | null> {
  const [entry] = await listJournalEntries(context, { limit: 1, offset: 0 });
  return entry ?? null;
}

export function countWords(text: string): number {
  return text.match(/\S+/g)?.length ?? 0;
}

export const journalQueries: AreaQueries = {
  async getSummary({ reader, t, formatter }) {
    const count = await reader.countRecords('journalEntry');
    return count > 0
      ? t('journal.entryCount', { count, formattedCount: formatter.formatNumber(count) })
      : null;
  },
};
