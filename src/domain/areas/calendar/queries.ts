import { joinDetails } from '../../../utils/text';
import type { AgendaItem, Completion } from '../../agenda/agendaItem';
import { describeDueDate } from '../../agenda/describeDueDate';
import type { QueryContext } from '../../context';
import { getLaterDate, isInRange, type DateRange } from '../../dates/localDate';
import type { AreaQueries } from '../areaQueryTypes';
import { getEventDestination, getEventKey, getLastDate, getStartTimeOnDate } from './events';
import type { DeviceEvent, DeviceReminder } from './types';

export function getReminderCompletion({ id, dueDate }: DeviceReminder): Completion {
  return { area: 'calendar', id, date: dueDate, time: null };
}

/** An event of several days is listed once, on its first date within `range`. */
function buildEventItem({ t, formatter }: QueryContext, event: DeviceEvent, range: DateRange): AgendaItem {
  const date = getLaterDate(event.startDate, range.from);
  const lastDate = getLastDate(event);
  return {
    key: getEventKey(event),
    kind: 'event',
    area: 'calendar',
    destination: getEventDestination(event),
    title: event.title || t('calendar.untitled'),
    subtitle:
      lastDate > date
        ? joinDetails(t('calendar.untilDay', { day: formatter.formatDayInline(lastDate) }), event.location)
        : event.location,
    date,
    time: getStartTimeOnDate(event, date),
  };
}

function listReminderItems(context: QueryContext, reminder: DeviceReminder, range: DateRange): AgendaItem[] {
  const { id, dueDate } = reminder;
  if (dueDate === null) return [];
  const isOverdueInRange = dueDate < context.today && isInRange(context.today, range);
  if (!isInRange(dueDate, range) && !isOverdueInRange) return [];
  return [
    {
      key: `reminder:${id}:${dueDate}`,
      kind: 'reminder',
      area: 'calendar',
      destination: { type: 'reminder', id },
      title: reminder.title || context.t('calendar.untitled'),
      subtitle: context.t('calendar.reminder'),
      date: dueDate,
      time: reminder.dueTime,
      completion: getReminderCompletion(reminder),
      ...describeDueDate(context, dueDate),
    },
  ];
}

export const calendarQueries: AreaQueries = {
  async listAgendaItems(context, range) {
    const { calendar } = context.sources;
    const [events, reminders] = await Promise.all([calendar.listEvents(range), calendar.listOpenReminders()]);
    return [
      ...events.map((event) => buildEventItem(context, event, range)),
      ...reminders.flatMap((reminder) => listReminderItems(context, reminder, range)),
    ];
  },
  async getSummary({ sources, today, t }) {
    const events = await sources.calendar.listEvents({ from: today, to: today });
    return events.length > 0 ? t('calendar.eventsToday', { count: events.length }) : null;
  },
};
