import { joinDetails } from '../../utils/text';
import type { Destination } from '../agenda/agendaItem';
import { getEventDestination } from '../areas/calendar/events';
import type { DeviceEvent, DeviceReminder } from '../areas/calendar/types';
import type { QueryContext } from '../context';
import { getHorizonRange } from '../dates/horizon';
import type { ClockTime, LocalDate } from '../dates/localDate';
import type { Localizer } from '../records/defineCollection';
import type { TermGroup } from './searchReader';
import { splitWords } from './words';

/** A device event or reminder. These are not records, so they are matched in memory. */
export interface CalendarSearchEntry {
  key: string;
  destination: Destination;
  title: string;
  location: string;
  date: LocalDate | null;
  time: ClockTime | null;
  /** The normalized words of the title and the location, each after a space. */
  words: string;
}

function buildEventEntry(event: DeviceEvent): CalendarSearchEntry {
  const { id, title, location, startDate, startTime } = event;
  return {
    key: `event:${id}`,
    destination: getEventDestination(event),
    title,
    location,
    date: startDate,
    time: startTime,
    words: joinWords(`${title} ${location}`),
  };
}

function buildReminderEntry({ id, title, dueDate, dueTime }: DeviceReminder): CalendarSearchEntry {
  return {
    key: `reminder:${id}`,
    destination: { type: 'reminder', id },
    title,
    location: '',
    date: dueDate,
    time: dueTime,
    words: joinWords(title),
  };
}

function joinWords(text: string): string {
  return ` ${splitWords(text).join(' ')}`;
}

/** The open reminders, then the next occurrence of each event within a year. Load once, not per keystroke. */
export async function loadCalendarEntries(
  { sources, today }: QueryContext,
  isIncluded: (item: DeviceEvent | DeviceReminder) => boolean = () => true,
): Promise<CalendarSearchEntry[]> {
  const [reminders, events] = await Promise.all([
    sources.calendar.listOpenReminders(),
    sources.calendar.listEvents(getHorizonRange('year', today)),
  ]);
  const nextOccurrences = new Map<string, DeviceEvent>();
  for (const event of events) {
    if (!nextOccurrences.has(event.id)) nextOccurrences.set(event.id, event);
  }
  return [
    ...reminders.filter(isIncluded).map(buildReminderEntry),
    ...[...nextOccurrences.values()].filter(isIncluded).map(buildEventEntry),
  ];
}

/** The entries with a word that starts with a term of every group. */
export function filterCalendarEntries(
  entries: readonly CalendarSearchEntry[],
  termGroups: readonly TermGroup[],
): CalendarSearchEntry[] {
  if (termGroups.length === 0) return [];
  const wordStartGroups = termGroups.map((terms) => terms.map((term) => ` ${term}`));
  return entries.filter(({ words }) =>
    wordStartGroups.every((wordStarts) => wordStarts.some((wordStart) => words.includes(wordStart))),
  );
}

export function describeCalendarEntry({ t, formatter }: Localizer, entry: CalendarSearchEntry): string {
  return joinDetails(
    entry.destination.type === 'reminder' && t('calendar.reminder'),
    entry.date && formatter.formatDay(entry.date),
    entry.time && formatter.formatTime(entry.time),
    entry.location,
  );
}
