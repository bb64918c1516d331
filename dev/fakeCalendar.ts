import { getEventKey, overlapsRange } from '../src/domain/areas/calendar/events';
import type { DeviceCalendar, DeviceEvent, DeviceReminder } from '../src/domain/areas/calendar/types';
import { addDays, toLocalDate } from '../src/domain/dates/localDate';
import type { CalendarSource } from '../src/services/calendar/calendarSource';
import { hasSampleData, simulateFailure, type DevEnvironment } from './environment';
import {
  buildCalendars,
  buildLargeEvents,
  buildSampleEvents,
  buildSampleReminders,
  type EventInput,
  type ReminderInput,
} from './sample/calendar';

interface FakeReminder extends DeviceReminder {
  isCompleted: boolean;
}

export interface FakeCalendar extends CalendarSource {
  calendars: DeviceCalendar[];
  events: DeviceEvent[];
  reminders: FakeReminder[];
  /** Only `startDate` is required. Without `startTime` the event lasts all day. */
  addEvent(event: EventInput): void;
  /** A recurring reminder repeats weekly. */
  addReminder(reminder: ReminderInput): void;
}

export function createFakeCalendar(environment: DevEnvironment): FakeCalendar {
  let itemCount = 0;

  async function runCall<Result>(call: () => Result): Promise<Result> {
    await simulateFailure(environment, 'calendar');
    return call();
  }

  function patchReminder(id: string, getChanges: (reminder: FakeReminder) => Partial<FakeReminder>): void {
    const reminder = fake.reminders.find((candidate) => candidate.id === id);
    if (!reminder) throw new Error(`No reminder has id "${id}"`);
    fake.reminders = fake.reminders.map((other) =>
      other === reminder ? { ...other, ...getChanges(other) } : other,
    );
  }

  const fake: FakeCalendar = {
    calendars: buildCalendars(environment.language),
    events: [],
    reminders: [],
    addEvent(event) {
      itemCount += 1;
      fake.events.push({
        id: `event-${itemCount}`,
        calendarId: 'personal',
        title: `Event ${itemCount}`,
        endDate: event.startDate,
        startTime: null,
        endTime: event.startTime ?? null,
        location: '',
        notes: '',
        isRecurring: false,
        ...event,
      });
    },
    addReminder(reminder) {
      itemCount += 1;
      fake.reminders.push({
        id: `reminder-${itemCount}`,
        calendarId: 'reminders',
        title: `Reminder ${itemCount}`,
        dueDate: null,
        dueTime: null,
        notes: '',
        isRecurring: false,
        isCompleted: false,
        ...reminder,
      });
    },
    listCalendars: (kind) => runCall(() => fake.calendars.filter((calendar) => calendar.kind === kind)),
    listEvents: (calendarIds, range) =>
      runCall(() =>
        fake.events.filter((event) => overlapsRange(event, range) && calendarIds.includes(event.calendarId)),
      ),
    createEvent: (fields) => runCall(() => fake.addEvent(fields)),
    updateEvent: (event, fields) =>
      runCall(() => {
        fake.events = fake.events.map((other) =>
          getEventKey(other) === getEventKey(event) ? { ...other, ...fields } : other,
        );
        return event.id;
      }),
    deleteEvent: (event) =>
      runCall(() => {
        fake.events = fake.events.filter((other) => getEventKey(other) !== getEventKey(event));
      }),
    listOpenReminders: (calendarIds) =>
      runCall(() =>
        fake.reminders.filter(
          ({ calendarId, isCompleted }) => calendarIds.includes(calendarId) && !isCompleted,
        ),
      ),
    createReminder: (fields) => runCall(() => fake.addReminder(fields)),
    updateReminder: (id, fields) => runCall(() => patchReminder(id, () => fields)),
    deleteReminder: (id) =>
      runCall(() => {
        fake.reminders = fake.reminders.filter((reminder) => reminder.id !== id);
      }),
    setReminderCompleted: (id, isCompleted) =>
      runCall(() =>
        patchReminder(id, ({ isRecurring, dueDate }) =>
          isCompleted && isRecurring && dueDate ? { dueDate: addDays(dueDate, 7) } : { isCompleted },
        ),
      ),
  };

  if (hasSampleData(environment)) {
    const today = toLocalDate(environment.getNow());
    const buildEvents = environment.scenario === 'large' ? buildLargeEvents : buildSampleEvents;
    buildEvents(today, environment.language).forEach(fake.addEvent);
    buildSampleReminders(today, environment.language).forEach(fake.addReminder);
  }
  return fake;
}
