import { createTestRuntime } from '../../../../test/createTestRuntime';
import { applyCompletion } from '../../../services/applyCompletion';
import { setCalendarShown } from '../../../services/calendar/hiddenCalendars';
import { listAreaAgenda, loadAgenda } from '../../agenda/listAgenda';
import { putRecord } from '../../records/changes';
import { listRemainingEvents } from './calendarViews';
import { getDefaultSchedule, moveSchedule } from './events';

const TODAY = { from: '2027-01-12', to: '2027-01-12' };

async function createCalendar({ events = [], reminders = [], ...options }) {
  const app = await createTestRuntime({
    permissions: { calendar: 'granted', reminders: 'granted' },
    ...options,
  });
  events.forEach(app.services.calendar.addEvent);
  reminders.forEach(app.services.calendar.addReminder);
  return { ...app, listItems: (range) => listAreaAgenda(app.context, 'calendar', range) };
}

afterEach(() => {
  jest.useRealTimers();
  setTimeZone('America/New_York');
});

describe('events', () => {
  test('lists an event from 10 to 14 January on 12 January', async () => {
    const { listItems } = await createCalendar({
      events: [{ startDate: '2027-01-10', startTime: '09:00', endDate: '2027-01-14', endTime: '17:00' }],
    });
    expect(await listItems(TODAY)).toMatchObject([
      { date: '2027-01-12', time: null, subtitle: 'Until Thursday' },
    ]);
  });

  test('leaves out an event that ended at midnight', async () => {
    const { listItems } = await createCalendar({
      events: [{ startDate: '2027-01-11', startTime: '22:00', endDate: '2027-01-12', endTime: '00:00' }],
    });
    expect(await listItems(TODAY)).toEqual([]);
  });

  test('gives each occurrence of a recurring event its own key', async () => {
    const { listItems } = await createCalendar({
      events: ['2027-01-12', '2027-01-13'].map((startDate) => ({ id: 'standup', startDate })),
    });
    const items = await listItems({ from: '2027-01-12', to: '2027-01-13' });
    expect(new Set(items.map(({ key }) => key)).size).toBe(2);
  });

  test('leaves out the events of a hidden calendar', async () => {
    const { listItems, runtime } = await createCalendar({
      events: ['work', 'family'].map((calendarId) => ({
        calendarId,
        title: calendarId,
        startDate: '2027-01-12',
      })),
    });
    await setCalendarShown(runtime, 'work', false);
    expect(await listItems(TODAY)).toMatchObject([{ title: 'family' }]);
  });

  test.each(['undetermined', 'denied', 'unavailable'])(
    'reads as empty with permission status %s',
    async (status) => {
      const { listItems } = await createCalendar({
        events: [{ startDate: '2027-01-12' }],
        permissions: { calendar: status },
      });
      expect(await listItems(TODAY)).toEqual([]);
    },
  );

  test.each(['hang', 'error'])(
    'keeps the other areas in the agenda in failure mode %s',
    async (failureMode) => {
      const records = [putRecord('task', 'lease', { title: 'Send the lease', dueDate: '2027-01-12' })];
      const { context, environment } = await createCalendar({ records });
      environment.failureModes.calendar = failureMode;
      jest.useFakeTimers();
      const agenda = loadAgenda(context, TODAY);
      await jest.advanceTimersByTimeAsync(6000);
      expect(await agenda).toMatchObject({ items: [{ title: 'Send the lease' }], failedAreas: ['calendar'] });
    },
  );

  test('drops ended events from the card and puts all-day events last', () => {
    const events = [
      { title: 'Holiday', endDate: '2027-01-12', endTime: null },
      { title: 'Breakfast', endDate: '2027-01-12', endTime: '09:00' },
      { title: 'Review', endDate: '2027-01-12', endTime: '11:00' },
    ];
    expect(listRemainingEvents(events, new Date(2027, 0, 12, 10))).toMatchObject([
      { title: 'Review' },
      { title: 'Holiday' },
    ]);
  });
});

describe('schedules', () => {
  test('ends a late default event on the next date', () => {
    expect(getDefaultSchedule('2027-01-12', '2027-01-12', new Date(2027, 0, 12, 22, 30))).toEqual({
      startDate: '2027-01-12',
      startTime: '23:00',
      endDate: '2027-01-13',
      endTime: '00:00',
    });
  });

  test.each([
    ['America/Los_Angeles', '2027-03-13', '2027-03-14'],
    ['Australia/Sydney', '2027-04-03', '2027-04-04'],
  ])(
    'keeps the clock times of an event moved across a daylight-saving change in %s',
    (timeZone, startDate, endDate) => {
      setTimeZone(timeZone);
      const schedule = {
        startDate: '2027-01-12',
        startTime: '20:00',
        endDate: '2027-01-13',
        endTime: '08:00',
      };
      expect(moveSchedule(schedule, startDate, '20:00')).toMatchObject({ endDate, endTime: '08:00' });
    },
  );
});

describe('reminders', () => {
  const completion = { area: 'calendar', id: 'bins', date: '2027-01-12', time: null };
  const recurringReminder = { id: 'bins', dueDate: '2027-01-12', isRecurring: true };

  test('lists an overdue reminder today as needing attention', async () => {
    const { listItems } = await createCalendar({ reminders: [{ dueDate: '2027-01-11' }] });
    expect(await listItems(TODAY)).toMatchObject([
      { isOverdue: true, attentionReason: 'Overdue since yesterday' },
    ]);
  });

  test('advances a recurring reminder once when its completion is replayed', async () => {
    const { runtime, services } = await createCalendar({ reminders: [recurringReminder] });
    await applyCompletion(runtime, completion);
    await applyCompletion(runtime, completion);
    expect(services.calendar.reminders).toMatchObject([{ dueDate: '2027-01-19' }]);
  });

  test('restores the due date of a recurring reminder on Undo', async () => {
    const { runtime, services } = await createCalendar({ reminders: [recurringReminder] });
    const undo = await applyCompletion(runtime, completion);
    await undo();
    expect(services.calendar.reminders).toMatchObject([{ dueDate: '2027-01-12', isCompleted: false }]);
  });

  test('ignores the completion of a deleted reminder', async () => {
    const { runtime } = await createCalendar({});
    await expect(applyCompletion(runtime, completion)).resolves.toBeInstanceOf(Function);
  });
});
