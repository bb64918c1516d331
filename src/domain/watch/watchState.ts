import { getEventKey } from '../areas/calendar/events';
import type { DeviceEvent } from '../areas/calendar/types';
import { toDate } from '../dates/localDate';
import type {
  WidgetDay,
  WidgetRow,
  WidgetSection,
  WidgetSectionKey,
  WidgetSnapshot,
} from '../widget/snapshot';

const SECTION_KEYS: readonly WidgetSectionKey[] = ['needsYou', 'calendar', 'routines', 'timers'];

// Apple does not document the payload limit; 65,536 bytes is the lowest one reported. A property list
// stores a non-ASCII string as UTF-16.
const MAX_JSON_LENGTH = 30_000;

interface WatchRow extends Omit<WidgetRow, 'url' | 'endsAt'> {
  /** When the row leaves the watch: the end of a timer or the start of an event. */
  expiresAtMs?: number;
}

interface WatchSection extends Pick<WidgetSection, 'key' | 'title' | 'openCount'> {
  rows: WatchRow[];
}

interface WatchDay extends Pick<WidgetDay, 'date' | 'shortDate'> {
  sections: WatchSection[];
}

/** The part of the widget's snapshot that the watch shows. targets/watch/Model/WatchState.swift decodes it. */
export interface WatchState extends Pick<WidgetSnapshot, 'language' | 'isLockEnabled'> {
  /** The commands that `days` reflects. The watch sends a command again until its ID is here. */
  acknowledgedIds: string[];
  days: WatchDay[];
}

function buildRow({ key, area, title, detail, isOverdue, isDone, checkOff, endsAt }: WidgetRow): WatchRow {
  const expiresAtMs = endsAt === undefined ? undefined : Date.parse(endsAt);
  return { key, area, title, detail, isOverdue, isDone, checkOff, expiresAtMs };
}

/** Leaves out reminders and all-day events, which are never the next event. */
function buildEventRows(rows: readonly WidgetRow[], events: readonly DeviceEvent[]): WatchRow[] {
  return rows.flatMap((row) => {
    const event = events.find((candidate) => getEventKey(candidate) === row.key);
    if (!event?.startTime) return [];
    return { ...buildRow(row), expiresAtMs: toDate(event.startDate, event.startTime).getTime() };
  });
}

/** With app lock on, no row leaves the phone: the phone cannot know that the watch has a passcode. */
export function buildWatchState(
  { language, isLockEnabled, days }: WidgetSnapshot,
  events: readonly DeviceEvent[],
  acknowledgedIds: string[],
): WatchState {
  function buildSection({ key, title, openCount, rows }: WidgetSection): WatchSection {
    if (isLockEnabled) return { key, title, openCount, rows: [] };
    return {
      key,
      title,
      openCount,
      rows: key === 'calendar' ? buildEventRows(rows, events) : rows.map(buildRow),
    };
  }

  const state = {
    language,
    isLockEnabled,
    acknowledgedIds,
    days: days.map(({ date, shortDate, sections }) => ({
      date,
      shortDate,
      sections: sections.filter(({ key }) => SECTION_KEYS.includes(key)).map(buildSection),
    })),
  };
  while (state.days.length > 1 && JSON.stringify(state).length > MAX_JSON_LENGTH) state.days.pop();
  return state;
}
