import {
  ExpoCalendar,
  ExpoCalendarEvent,
  ExpoCalendarReminder,
  getCalendars,
  getDefaultCalendarSync,
  listEvents,
} from 'expo-calendar';
import { Platform } from 'react-native';

import { createDeviceCalendar } from './deviceCalendar';

jest.mock('expo-calendar', () => ({
  EntityTypes: { EVENT: 'event', REMINDER: 'reminder' },
  EventStatus: { CANCELED: 'canceled' },
  ReminderStatus: { INCOMPLETE: 'incomplete' },
  ExpoCalendar: { get: jest.fn() },
  ExpoCalendarEvent: { get: jest.fn() },
  ExpoCalendarReminder: { get: jest.fn() },
  getCalendars: jest.fn(),
  getDefaultCalendarSync: jest.fn(),
  listEvents: jest.fn(),
}));

const source = createDeviceCalendar();
const YEAR = { from: '2027-01-01', to: '2027-12-31' };
const fields = {
  calendarId: '1',
  title: 'Review',
  location: '',
  notes: '',
  startDate: '2027-06-10',
  startTime: '10:00',
  endDate: '2027-06-10',
  endTime: '11:00',
};

function buildNativeEvent(overrides) {
  return {
    id: '7',
    calendarId: '1',
    title: 'Review',
    location: null,
    notes: null,
    allDay: false,
    recurrenceRule: null,
    alarms: [],
    status: 'confirmed',
    startDate: '2027-06-10T14:00:00.000Z',
    endDate: '2027-06-10T15:00:00.000Z',
    update: jest.fn(),
    delete: jest.fn(),
    ...overrides,
  };
}

async function readEvents(...overrides) {
  listEvents.mockResolvedValue(overrides.map(buildNativeEvent));
  return source.listEvents(['1'], YEAR);
}

function mockCalendar(events = []) {
  const calendar = { listEvents: async () => events, createEvent: jest.fn(async () => ({ id: '8' })) };
  ExpoCalendar.get.mockResolvedValue(calendar);
  return calendar;
}

const setPlatform = (name) => jest.replaceProperty(Platform, 'OS', name);

afterEach(() => {
  jest.restoreAllMocks();
  setTimeZone('America/New_York');
});

describe.each(['America/Los_Angeles', 'Australia/Sydney'])('all-day events in %s', (timeZone) => {
  // The clocks change on 14 March in Los Angeles and on 4 April in Sydney.
  const dates = [
    ['2027-06-10', '2027-06-11'],
    ['2027-03-14', '2027-03-15'],
    ['2027-04-04', '2027-04-05'],
  ];
  beforeEach(() => setTimeZone(timeZone));

  test.each(dates)('reads an Android event as %s only', async (date, nextDate) => {
    setPlatform('android');
    const nativeEvent = {
      allDay: true,
      startDate: `${date}T00:00:00.000Z`,
      endDate: `${nextDate}T00:00:00.000Z`,
    };
    expect(await readEvents(nativeEvent)).toMatchObject([
      { startDate: date, endDate: date, startTime: null },
    ]);
  });

  test.each(dates)('reads an iOS event as %s only', async (date) => {
    const startDate = new Date(`${date}T00:00:00`).toISOString();
    const endDate = new Date(`${date}T23:59:59`).toISOString();
    expect(await readEvents({ allDay: true, startDate, endDate })).toMatchObject([
      { startDate: date, endDate: date },
    ]);
  });

  test('writes UTC midnights with an exclusive end on Android', async () => {
    setPlatform('android');
    const calendar = mockCalendar();
    await source.createEvent({ ...fields, startTime: null, endTime: null });
    expect(calendar.createEvent.mock.calls[0][0]).toMatchObject({
      allDay: true,
      timeZone: 'UTC',
      startDate: new Date('2027-06-10T00:00:00Z'),
      endDate: new Date('2027-06-11T00:00:00Z'),
    });
  });
});

describe('reading events', () => {
  test.each([
    ['America/Los_Angeles', '2027-03-14T09:30:00.000Z', '2027-03-14T10:30:00.000Z', '01:30', '03:30'],
    ['Australia/Sydney', '2027-04-03T14:30:00.000Z', '2027-04-03T17:30:00.000Z', '01:30', '03:30'],
  ])(
    'reads clock times across the daylight-saving change in %s',
    async (timeZone, startDate, endDate, startTime, endTime) => {
      setTimeZone(timeZone);
      expect(await readEvents({ startDate, endDate })).toMatchObject([{ startTime, endTime }]);
    },
  );

  test('reads null text as empty', async () => {
    expect(await readEvents({ title: null })).toMatchObject([{ title: '', location: '', notes: '' }]);
  });

  test('leaves out a cancelled event', async () => {
    expect(await readEvents({ status: 'canceled' })).toEqual([]);
  });

  test('passes a native failure on', async () => {
    listEvents.mockRejectedValue(new Error('Missing permission'));
    await expect(source.listEvents(['1'], YEAR)).rejects.toThrow('Missing permission');
  });
});

describe('writing events', () => {
  const event = { ...fields, id: '7' };
  const recurrenceRule = { frequency: 'daily' };
  const alarms = [{ relativeOffset: -10, method: 'alert' }];

  function mockAndroidSeries() {
    setPlatform('android');
    const cancellation = { delete: jest.fn() };
    const series = buildNativeEvent({ recurrenceRule, getOccurrenceSync: jest.fn(() => cancellation) });
    // A calendar's own `listEvents` gives every event empty `alarms` on Android.
    ExpoCalendarEvent.get.mockResolvedValue({ ...series, alarms });
    return { series, cancellation, calendar: mockCalendar([series]) };
  }

  test('deletes the matching occurrence on iOS', async () => {
    const earlier = buildNativeEvent({ recurrenceRule, startDate: '2027-06-09T14:00:00.000Z' });
    const matching = buildNativeEvent({ recurrenceRule });
    mockCalendar([earlier, matching]);
    await source.deleteEvent(event);
    expect([earlier, matching].map((occurrence) => occurrence.delete.mock.calls.length)).toEqual([0, 1]);
  });

  test('cancels one occurrence on Android and keeps the series', async () => {
    const { series } = mockAndroidSeries();
    await source.deleteEvent(event);
    expect(series.getOccurrenceSync).toHaveBeenCalledWith({
      instanceStartDate: '1812636000000',
      futureEvents: false,
    });
    expect(series.delete).not.toHaveBeenCalled();
  });

  test('replaces an edited occurrence on Android and keeps the series', async () => {
    const { series, cancellation } = mockAndroidSeries();
    expect(await source.updateEvent(event, { ...fields, title: 'Retro' })).toBe('8');
    expect(cancellation.delete).toHaveBeenCalledTimes(1);
    expect(series.update).not.toHaveBeenCalled();
  });

  test('keeps the alarms of an edited occurrence on Android', async () => {
    const { calendar } = mockAndroidSeries();
    await source.updateEvent(event, { ...fields, title: 'Retro' });
    expect(calendar.createEvent.mock.calls[0][0].alarms).toEqual(alarms);
  });

  test('does not write a location that is unchanged', async () => {
    const occurrence = buildNativeEvent();
    mockCalendar([occurrence]);
    await source.updateEvent(event, { ...fields, title: 'Retro' });
    expect(occurrence.update.mock.calls[0][0]).not.toHaveProperty('location');
  });

  test('rejects an edit of an event that is gone', async () => {
    mockCalendar([]);
    await expect(source.updateEvent(event, fields)).rejects.toThrow(
      'has no occurrence on startDate 2027-06-10',
    );
  });
});

describe('calendars', () => {
  const nativeCalendar = {
    id: '1',
    title: 'Home',
    color: '#1BADF8',
    source: { name: 'iCloud' },
    allowsModifications: true,
  };

  test('marks the default calendar on iOS', async () => {
    getCalendars.mockResolvedValue([nativeCalendar, { ...nativeCalendar, id: '2' }]);
    getDefaultCalendarSync.mockReturnValue({ id: '2' });
    expect(await source.listCalendars('event')).toMatchObject([{ isDefault: false }, { isDefault: true }]);
  });

  test('lists no reminder lists on Android', async () => {
    setPlatform('android');
    getCalendars.mockResolvedValue([nativeCalendar]);
    expect(await source.listCalendars('reminder')).toEqual([]);
  });
});

describe('reminders', () => {
  const reminderFields = { calendarId: '1', title: 'Post', notes: '', dueDate: '2027-06-10', dueTime: null };

  function mockReminder(overrides) {
    const reminder = {
      id: '3',
      title: 'Post',
      dueDate: '2027-06-10T04:00:00.000Z',
      allDay: false,
      update: jest.fn(),
      ...overrides,
    };
    getCalendars.mockResolvedValue([{ id: '1', listReminders: async () => [reminder] }]);
    ExpoCalendarReminder.get.mockResolvedValue(reminder);
    return reminder;
  }

  test('reads local midnight as a date without a time', async () => {
    mockReminder();
    expect(await source.listOpenReminders(['1'])).toMatchObject([{ dueDate: '2027-06-10', dueTime: null }]);
  });

  test('leaves the schedule and the alarms alone when only the title changes', async () => {
    const reminder = mockReminder();
    await source.updateReminder('3', { ...reminderFields, title: 'Collect' });
    expect(reminder.update).toHaveBeenCalledWith({ title: 'Collect', notes: '' });
  });

  test('moves the alarm with the due time', async () => {
    const reminder = mockReminder();
    await source.updateReminder('3', { ...reminderFields, dueTime: '18:00' });
    expect(reminder.update.mock.calls[0][0].alarms).toEqual([{ absoluteDate: '2027-06-10T22:00:00.000Z' }]);
  });

  test('keeps a location alarm when the due date is cleared', async () => {
    const reminder = mockReminder({ alarms: [{ structuredLocation: { title: 'Home' } }] });
    await source.updateReminder('3', { ...reminderFields, dueDate: null });
    expect(reminder.update).toHaveBeenCalledWith({
      title: 'Post',
      notes: '',
      startDate: null,
      dueDate: null,
      allDay: true,
    });
  });
});
