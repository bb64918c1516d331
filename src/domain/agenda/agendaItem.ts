import { compareStrings } from '../../utils/collections';
import type { AreaKey } from '../areas/areaKeys';
import type { ClockTime, LocalDate } from '../dates/localDate';
import type { Money } from '../numbers/money';
import type { RecordReference } from '../records/collections';

/** What opens when the user taps an item, a citation or a notification. */
export type Destination =
  | ({ type: 'record' } & RecordReference)
  | { type: 'area'; area: AreaKey; section?: string }
  | { type: 'event'; id: string; date: LocalDate }
  | { type: 'reminder'; id: string };

export function getRecordDestination({ collection, id }: RecordReference): Destination {
  return { type: 'record', collection, id };
}

/** Names one occurrence to check off. It is plain JSON, so a widget can queue it, and replaying it is safe. */
export interface Completion {
  area: AreaKey;
  id: string;
  date: LocalDate | null;
  time: ClockTime | null;
}

export type AgendaKind =
  | 'appointment'
  | 'bill'
  | 'birthday'
  | 'content'
  | 'countdown'
  | 'delivery'
  | 'dose'
  | 'event'
  | 'importantDate'
  | 'priceAlert'
  | 'project'
  | 'registration'
  | 'reminder'
  | 'task'
  | 'trip'
  | 'weatherAlert';

/** One dated occurrence from any area, with its text already translated. */
export interface AgendaItem {
  /** Unique per occurrence and stable between loads. */
  key: string;
  kind: AgendaKind;
  area: AreaKey;
  destination: Destination;
  title: string;
  /** A detail that holds on any day, such as "Every year". It never repeats `date` or `time`. */
  subtitle: string;
  date: LocalDate;
  time: ClockTime | null;
  /** Set when the item belongs in "Needs you": the reason, such as "Bill due today". */
  attentionReason?: string;
  isOverdue?: boolean;
  amount?: Money;
  completion?: Completion;
  /** Offers a Call button. */
  phoneNumber?: string;
}

export function requiresAttention(item: AgendaItem): boolean {
  return item.attentionReason !== undefined;
}

/** By date; within a day, items without a time come first. */
export function compareAgendaItems(left: AgendaItem, right: AgendaItem): number {
  return compareStrings(left.date, right.date) || compareStrings(left.time ?? '', right.time ?? '');
}

function getUrgencyRank(item: AgendaItem): number {
  if (item.isOverdue) return 0;
  return item.completion ? 1 : 2;
}

/** "Needs you": what is overdue, then what can be checked off, then what is only good to know. */
export function listAttentionItems(items: readonly AgendaItem[]): AgendaItem[] {
  return items
    .filter(requiresAttention)
    .sort((left, right) => getUrgencyRank(left) - getUrgencyRank(right) || compareAgendaItems(left, right));
}
