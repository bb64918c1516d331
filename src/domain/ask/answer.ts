import { z } from 'zod';

import { joinDetails, truncateText } from '../../utils/text';
import { getRecordDestination, type AgendaItem, type Destination } from '../agenda/agendaItem';
import { AREA_KEYS, type AreaKey } from '../areas/areaKeys';
import {
  describeRecord,
  getCollectionDefinition,
  isCollectionName,
  type AnyRecord,
  type CollectionName,
} from '../records/collections';
import type { Localizer } from '../records/defineCollection';
import type { SearchHit } from '../search/searchHit';

export const MAX_CITATION_COUNT = 30;
const MAX_CITATION_TEXT_LENGTH = 160;

const destinationSchema: z.ZodType<Destination> = z.discriminatedUnion('type', [
  z.object({
    type: z.literal('record'),
    collection: z.custom<CollectionName>((name) => isCollectionName(String(name))),
    id: z.string(),
  }),
  z.object({ type: z.literal('area'), area: z.enum(AREA_KEYS), section: z.string().optional() }),
  z.object({ type: z.literal('event'), id: z.string(), date: z.string() }),
  z.object({ type: z.literal('reminder'), id: z.string() }),
]);

const citationSchema = z.object({
  destination: destinationSchema,
  area: z.enum(AREA_KEYS),
  title: z.string(),
  subtitle: z.string(),
});
export type Citation = z.output<typeof citationSchema>;

export const answerSchema = z.object({
  text: z.string(),
  /** The part of `text` that answers the question, such as a total or a date. Only code supplies one. */
  figure: z.string().nullable(),
  citations: z.array(citationSchema),
  /** Records that count toward the answer but are past the citation limit. */
  omittedCount: z.number(),
});
export type Answer = z.output<typeof answerSchema>;

export function createAnswer(
  text: string,
  citations: readonly Citation[] = [],
  figure: string | null = null,
): Answer {
  return {
    text,
    figure,
    citations: citations.slice(0, MAX_CITATION_COUNT).map((citation) => ({
      ...citation,
      title: truncateText(citation.title, MAX_CITATION_TEXT_LENGTH),
      subtitle: truncateText(citation.subtitle, MAX_CITATION_TEXT_LENGTH),
    })),
    omittedCount: Math.max(0, citations.length - MAX_CITATION_COUNT),
  };
}

/** `createAnswer` for a list that can be long. Only the items that are shown pass through `citeItem`. */
export function createListAnswer<Item>(
  text: string,
  items: readonly Item[],
  citeItem: (item: Item) => Citation,
  figure: string,
): Answer {
  const citations = items.slice(0, MAX_CITATION_COUNT).map(citeItem);
  return { ...createAnswer(text, citations, figure), omittedCount: items.length - citations.length };
}

export function joinSentences(...sentences: (string | false | undefined)[]): string {
  return sentences.filter(Boolean).join(' ');
}

/** `subtitle` replaces the record's usual one with the detail that the answer relies on. */
export function citeRecord(localizer: Localizer, record: AnyRecord, subtitle?: string): Citation {
  const { area } = getCollectionDefinition(record.collection);
  if (!area) throw new Error(`The collection "${record.collection}" has no area and cannot be cited`);
  const description = describeRecord(record, localizer);
  return {
    destination: getRecordDestination(record),
    area,
    title: description?.title ?? localizer.t(`areas.${area}`),
    subtitle: subtitle ?? description?.subtitle ?? '',
  };
}

export function citeHit(localizer: Localizer, { record, parentTitle }: SearchHit): Citation {
  const citation = citeRecord(localizer, record);
  return { ...citation, subtitle: joinDetails(parentTitle, citation.subtitle) };
}

export function citeAgendaItem({ formatter }: Localizer, item: AgendaItem): Citation {
  return {
    destination: item.destination,
    area: item.area,
    title: item.title,
    subtitle: joinDetails(
      item.amount && formatter.formatMoney(item.amount),
      formatter.formatDay(item.date),
      item.time && formatter.formatTime(item.time),
    ),
  };
}

/** For device data, which has no record to open. */
export function citeArea({ t }: Localizer, area: AreaKey, subtitle: string): Citation {
  return { destination: { type: 'area', area }, area, title: t(`areas.${area}`), subtitle };
}
