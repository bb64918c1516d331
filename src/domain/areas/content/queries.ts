import { joinDetails } from '../../../utils/text';
import { getRecordDestination, type AgendaItem } from '../../agenda/agendaItem';
import type { QueryContext } from '../../context';
import type { LocalDate } from '../../dates/localDate';
import { findFirstRanked, listRankedThenHistory, type RankedList } from '../../records/rankedLists';
import type { Page } from '../../records/recordReader';
import type { AreaQueries } from '../areaQueryTypes';
import type { ContentItem } from './commands';
import { CONTENT_STATUSES, type ContentStatus } from './schema';

export interface StatusCount {
  status: ContentStatus;
  count: number;
}

/** The items that are closest to being published come first. */
const CONTENT_LIST: RankedList<'contentItem'> = {
  collection: 'contentItem',
  getRank: ({ status }) => -CONTENT_STATUSES.indexOf(status),
};

export function listContentItems({ reader }: QueryContext, page: Page): Promise<ContentItem[]> {
  return listRankedThenHistory(reader, CONTENT_LIST, page);
}

export function countContentByStatus({ reader }: QueryContext): Promise<StatusCount[]> {
  return Promise.all(
    CONTENT_STATUSES.map(async (status) => {
      const filter = status === 'published' ? { isActive: false } : { isActive: true, where: { status } };
      return { status, count: await reader.countRecords('contentItem', filter) };
    }),
  );
}

export function loadContentCard({ reader }: QueryContext): Promise<ContentItem | null> {
  return findFirstRanked(reader, CONTENT_LIST);
}

export function isContentLate({ status, publishDate }: ContentItem, today: LocalDate): boolean {
  return status !== 'published' && publishDate !== null && publishDate < today;
}

/** "Goes out on Friday", "Was due yesterday" or "Published on 3 June". Null without a date. */
export function describePublishDate(
  { t, formatter, today }: Pick<QueryContext, 't' | 'formatter' | 'today'>,
  item: ContentItem,
): string | null {
  if (item.publishDate === null) return null;
  const day = formatter.formatOnDay(item.publishDate);
  if (item.status === 'published') return t('content.publishedOn', { day });
  return t(isContentLate(item, today) ? 'content.wasDue' : 'content.goesOut', { day });
}

export const contentQueries: AreaQueries = {
  async listAgendaItems({ reader, t }, range) {
    const items = await reader.listRecords('contentItem', { isActive: true, ...range });
    return items.map((item): AgendaItem => ({
      key: `content:${item.id}`,
      kind: 'content',
      area: 'content',
      destination: getRecordDestination(item),
      title: item.title,
      subtitle: joinDetails(item.channel, t(`content.statuses.${item.status}`)),
      date: item.publishDate ?? range.from,
      time: null,
    }));
  },
  async getSummary({ reader, t }) {
    const count = await reader.countRecords('contentItem', { isActive: true });
    if (count > 0) return t('content.inProgressCount', { count });
    return (await reader.countRecords('contentItem')) > 0 ? t('content.allPublished') : null;
  },
};
