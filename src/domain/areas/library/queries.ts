import type { QueryContext } from '../../context';
import { buildLocalDate, splitLocalDate, type DateRange, type LocalDate } from '../../dates/localDate';
import { findFirstRanked, listRankedRecords, type RankedList } from '../../records/rankedLists';
import type { Page } from '../../records/recordReader';
import type { AreaQueries } from '../areaQueryTypes';
import type { LibraryItem } from './commands';

export interface FinishedMonth {
  startDate: LocalDate;
  count: number;
}

const LIBRARY_LIST: RankedList<'libraryItem'> = {
  collection: 'libraryItem',
  getRank: ({ status }) => (status === 'inProgress' ? 0 : 1),
};

function getYearToDate(today: LocalDate): DateRange {
  return { from: buildLocalDate(splitLocalDate(today).year, 1, 1), to: today };
}

/** The items in progress, followed by the queue in the order in which it was added. */
export async function listUnfinishedItems(
  { reader }: QueryContext,
  { limit, offset }: Page,
): Promise<LibraryItem[]> {
  return (await listRankedRecords(reader, LIBRARY_LIST)).slice(offset, offset + limit);
}

export function listFinishedItems({ reader }: QueryContext, page: Page): Promise<LibraryItem[]> {
  return reader.listRecords('libraryItem', { isActive: false, order: 'desc', ...page });
}

/** The twelve months of the current year. */
export async function countFinishedByMonth({ reader, today }: QueryContext): Promise<FinishedMonth[]> {
  const dates = await reader.listDates('libraryItem', { isActive: false, ...getYearToDate(today) });
  const months = dates.map((date) => splitLocalDate(date).month);
  return Array.from({ length: 12 }, (_, index) => ({
    startDate: buildLocalDate(splitLocalDate(today).year, index + 1, 1),
    count: months.filter((month) => month === index + 1).length,
  }));
}

export function loadLibraryCard({ reader }: QueryContext): Promise<LibraryItem | null> {
  return findFirstRanked(reader, LIBRARY_LIST);
}

export const libraryQueries: AreaQueries = {
  async getSummary({ reader, t, today }) {
    const finishedCount = await reader.countRecords('libraryItem', {
      isActive: false,
      ...getYearToDate(today),
    });
    if (finishedCount > 0) return t('library.finishedThisYearCount', { count: finishedCount });
    const count = await reader.countRecords('libraryItem');
    return count > 0 ? t('library.titleCount', { count }) : null;
  },
};
