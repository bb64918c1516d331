import type { AgendaItem, Completion, Destination } from '../agenda/agendaItem';
import type { AreaKey } from '../areas/areaKeys';
import type { LocalDate } from '../dates/localDate';
import type { Localizer } from '../records/defineCollection';

export type InsightAction = { label: string } & (
  | { type: 'complete'; completion: Completion; title: string }
  | { type: 'createTask'; title: string; dueDate: LocalDate; personId?: string }
  | { type: 'open'; destination: Destination }
);

/** A record, event or area that an insight is drawn from. */
export interface InsightReference {
  area: AreaKey;
  title: string;
  destination: Destination;
}

/** Computed and translated on each read. Only its dismissal is stored. */
export interface Insight {
  /** Names one occurrence, and is the same in every language and on every load. */
  key: string;
  /** The day that it is about: today or later. */
  date: LocalDate;
  text: string;
  /** The figures behind `text`, such as the amount and the trip's dates. */
  evidence: string;
  references: InsightReference[];
  action: InsightAction;
  /** The reference that gets a button beside the action. */
  link?: { label: string; destination: Destination };
}

/** The dated record that a rule has matched. */
export interface InsightSubject extends Pick<AgendaItem, 'key' | 'date' | 'amount'> {
  reference: InsightReference;
  action: InsightAction;
}

export function getAreaReference({ t }: Localizer, area: AreaKey): InsightReference {
  return { area, title: t(`areas.${area}`), destination: { type: 'area', area } };
}
