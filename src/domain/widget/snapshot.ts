import { z } from 'zod';

import type { Completion } from '../agenda/agendaItem';
import { AREA_KEYS, type AreaKey } from '../areas/areaKeys';
import type { Instant, LocalDate } from '../dates/localDate';
import { clockTimeSchema, localDateSchema } from '../records/fieldSchemas';
import type { Language } from '../settings';

/** Health is excluded by type: no widget shows a medication, a dose or an appointment. */
export type WidgetArea = Exclude<AreaKey, 'health'>;
export type WidgetSectionKey = 'needsYou' | WidgetArea;

export function isWidgetArea(area: AreaKey): area is WidgetArea {
  return area !== 'health';
}

/** Every snapshot holds these, so that one widget can show one of them whatever `widgetAreas` holds. */
export const STANDARD_SECTIONS = ['needsYou', 'calendar', 'tasks', 'routines', 'timers'] as const;

/** The per-widget setting. `selection` is the sections in `widgetAreas`. */
export const WIDGET_CONTENTS = ['selection', ...STANDARD_SECTIONS] as const;
export type WidgetContent = (typeof WIDGET_CONTENTS)[number];

/** The command that a widget or a watch sends back. Two with one `id` are the same press. */
export interface CheckOff {
  id: string;
  completion: Completion;
  /** The day that the row was shown on, which can be days before the check-off is applied. */
  shownOn?: LocalDate;
}

export const checkOffSchema: z.ZodType<CheckOff> = z.object({
  id: z.string().min(1),
  completion: z.object({
    area: z.enum(AREA_KEYS),
    id: z.string().min(1),
    date: localDateSchema.nullable(),
    time: clockTimeSchema.nullable(),
  }),
  shownOn: localDateSchema.optional(),
});

export interface WidgetRow {
  /** Identifies the occurrence. It is the same in every section and on every day that lists it. */
  key: string;
  area: WidgetArea;
  title: string;
  /** A few words at the end of the row, such as a time or an amount. May be empty. */
  detail: string;
  isOverdue: boolean;
  isDone: boolean;
  url: string;
  /** Present while the row can be checked off. */
  checkOff?: CheckOff;
  /** Present for a running timer. */
  endsAt?: Instant;
}

export interface WidgetSection {
  key: WidgetSectionKey;
  title: string;
  url: string;
  /** The rows that are not done, including those past the limit of `rows`. */
  openCount: number;
  rows: WidgetRow[];
}

export interface WidgetDay {
  date: LocalDate;
  /** "Tuesday 8 June". */
  longDate: string;
  /** "Tue 8 Jun". */
  shortDate: string;
  /** "Needs you" first, then the areas in the user's order. */
  sections: WidgetSection[];
}

export interface WidgetLabels {
  today: string;
  capture: string;
  checkOff: string;
  done: string;
  empty: string;
  /** Shown once the last of `days` has passed. */
  expired: string;
}

/** Everything that a widget or a watch can read. Plain JSON, already translated. */
export interface WidgetSnapshot {
  language: Language;
  /** With app lock on, a lock screen shows counts and no titles. */
  isLockEnabled: boolean;
  labels: WidgetLabels;
  /** The sections that the user chose, in display order. */
  selection: WidgetSectionKey[];
  /** Today and the following days, so that a widget moves on at midnight without the app. */
  days: WidgetDay[];
}
