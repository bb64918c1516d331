import { createTestRuntime } from '../../../test/createTestRuntime';
import { addDays, splitLocalDate } from '../../domain/dates/localDate';
import { deleteRecord, patchRecord, putRecord } from '../../domain/records/changes';
import { applyCompletion } from '../applyCompletion';
import { updatePreferences } from '../preferences';
import { refreshInBackground } from '../refreshInBackground';
import { openRuntime } from '../runtime';
import { refreshWeather } from '../weather/refreshWeather';
import { notificationPreferencesValue } from './notificationValues';
import { startNotificationScheduling } from './startNotificationScheduling';
import { updateNotifications } from './updateNotifications';

const task = putRecord('task', 'lease', { title: 'Sign the lease', dueDate: '2027-01-13', dueTime: '17:30' });
const bill = putRecord('bill', 'power', {
  name: 'Electricity',
  amountMinor: 8420,
  currency: 'USD',
  dueDate: '2027-01-14',
});
const timer = putRecord('timer', 'tea', {
  label: 'Tea',
  durationSec: 240,
  remainingSec: 240,
  state: 'running',
  endsAt: '2027-01-12T15:04:00.000Z',
});
const vitamin = putRecord('medication', 'vitamin', {
  name: 'Vitamin D',
  dosage: '1 tablet',
  doseTimes: ['20:00'],
});
const dentist = putRecord('appointment', 'dentist', { name: 'Dentist', date: '2027-01-15', time: '11:00' });
const ana = putRecord('person', 'ana', { name: 'Ana', birthday: { month: 1, day: 16, year: 1990 } });
const rainRule = putRecord('weatherRule', 'rain', { metric: 'rainChance', op: '>', value: 60 });

async function createPlannedApp(records, options = {}) {
  const permissions = { notifications: 'granted', location: 'granted' };
  const app = await createTestRuntime({ records, permissions, ...options });
  await updateNotifications(app.runtime);
  const listPending = async (kind) =>
    (await app.services.notifications.listPending()).filter(
      (notification) => !kind || notification.kind === kind,
    );
  return { ...app, listPending, listDelivered: app.services.notifications.listDelivered };
}

afterEach(() => setTimeZone('America/New_York'));

describe('the plan', () => {
  test.each([
    ['timer', timer, 'Tea', 'Time’s up', '2027-01-12T15:04:00.000Z'],
    ['task', task, 'Sign the lease', 'Due now', '2027-01-13T22:30:00.000Z'],
    ['bill', bill, 'Electricity', 'Bill due today · $84.20', '2027-01-14T14:00:00.000Z'],
    ['birthday', ana, 'Ana turns 37', 'Birthday today', '2027-01-16T14:00:00.000Z'],
    ['dose', vitamin, 'Vitamin D', 'Time for your dose · 1 tablet', '2027-01-13T01:00:00.000Z'],
    [
      'appointment',
      dentist,
      'Dentist',
      expect.stringMatching(/^Appointment · 11:00/),
      '2027-01-15T15:00:00.000Z',
    ],
  ])('announces a %s and opens its record', async (kind, record, title, body, fireAt) => {
    const { listPending } = await createPlannedApp([record]);
    expect((await listPending(kind))[0]).toMatchObject({
      title,
      body,
      fireAt,
      target: { type: 'record', id: record.id },
    });
  });

  test('leaves out a task without a time', async () => {
    const { listPending } = await createPlannedApp([
      putRecord('task', 'milk', { title: 'Milk', dueDate: '2027-01-13' }),
    ]);
    expect(await listPending('task')).toEqual([]);
  });

  test('sums up only the mornings that have something', async () => {
    const { listPending } = await createPlannedApp([
      bill,
      task,
      patchRecord('task', 'lease', { dueDate: '2027-01-14' }),
    ]);
    expect(await listPending('summary')).toMatchObject([
      { body: 'Today: 1 task and 1 bill.', fireAt: '2027-01-14T13:00:00.000Z', target: { type: 'today' } },
    ]);
  });

  test.each([
    ['America/New_York', '2027-03-13', ['2027-03-14T01:00:00.000Z', '2027-03-15T00:00:00.000Z']],
    ['Europe/Madrid', '2027-10-30', ['2027-10-30T18:00:00.000Z', '2027-10-31T19:00:00.000Z']],
  ])('keeps a dose at 20:00 across a daylight-saving change in %s', async (timeZone, date, expected) => {
    setTimeZone(timeZone);
    const { listPending } = await createPlannedApp([vitamin], { now: `${date}T10:00` });
    expect((await listPending('dose')).slice(0, 2).map(({ fireAt }) => fireAt)).toEqual(expected);
  });

  test('follows the device to another time zone', async () => {
    const { runtime, listPending } = await createPlannedApp([task]);
    setTimeZone('Europe/Madrid');
    await updateNotifications(runtime);
    expect(await listPending('task')).toMatchObject([{ fireAt: '2027-01-13T16:30:00.000Z' }]);
  });

  test('is rewritten in the new language', async () => {
    const { runtime, listPending } = await createPlannedApp([timer]);
    await updatePreferences(runtime.deviceValues, { language: 'es' });
    await updateNotifications(runtime);
    expect(await listPending()).toMatchObject([{ body: 'Se acabó el tiempo' }]);
  });

  test('is made when the calendar fails', async () => {
    const { runtime, environment, listPending } = await createPlannedApp([], {
      permissions: { notifications: 'granted', calendar: 'granted' },
    });
    environment.failureModes.calendar = 'error';
    await runtime.commitChanges([timer]);
    await updateNotifications(runtime);
    expect(await listPending('timer')).toHaveLength(1);
  });

  test('is empty without the permission', async () => {
    const { listPending } = await createPlannedApp([timer, task], {
      permissions: { notifications: 'denied' },
    });
    expect(await listPending()).toEqual([]);
  });

  test('schedules nothing again when nothing changed', async () => {
    const { runtime, services } = await createPlannedApp([task, vitamin]);
    const schedule = jest.spyOn(services.notifications, 'schedule');
    await updateNotifications(runtime);
    expect(schedule).not.toHaveBeenCalled();
  });
});

describe('a family member’s health', () => {
  const records = [
    putRecord('person', 'leo', { name: 'Leo', isFamily: true }),
    putRecord('medication', 'syrup', {
      name: 'Amoxicillin',
      dosage: '5 ml',
      doseTimes: ['20:00'],
      personId: 'leo',
    }),
    putRecord('appointment', 'checkup', {
      name: 'Allergist',
      location: 'Clinic',
      date: '2027-01-13',
      personId: 'leo',
    }),
  ];

  test.each(['dose', 'appointment'])('gets a %s reminder that names nothing', async (kind) => {
    const { listPending } = await createPlannedApp(records);
    expect((await listPending(kind))[0]).toMatchObject({
      title: 'Family reminder',
      body: 'Open Mirador to see it.',
    });
  });

  test('appears nowhere in what the system holds', async () => {
    const { listPending } = await createPlannedApp(records);
    expect(JSON.stringify(await listPending())).not.toMatch(/Leo|Amoxicillin|5 ml|Allergist|Clinic/);
  });
});

describe('with 400 birthdays, 3 doses a day and a timer', () => {
  const people = Array.from({ length: 400 }, (_, index) => {
    const { month, day } = splitLocalDate(addDays('2027-01-13', index % 4));
    return putRecord('person', `person-${index}`, {
      name: `Person ${index}`,
      birthday: { month, day, year: 1990 },
    });
  });
  const pills = putRecord('medication', 'pills', { name: 'Iron', doseTimes: ['08:00', '14:00', '20:00'] });

  test('holds 64, the timer and three days of doses first', async () => {
    const { listPending } = await createPlannedApp([...people, pills, timer]);
    expect((await listPending()).map(({ kind }) => kind)).toEqual([
      'timer',
      ...Array(9).fill('dose'),
      'summary',
      ...Array(53).fill('birthday'),
    ]);
  });

  test('refills on the next launch', async () => {
    const { services, clock, listPending } = await createPlannedApp([...people, pills, timer]);
    clock.setLocalTime('2027-01-14T10:00');
    await updateNotifications(await openRuntime(services));
    expect(await listPending()).toHaveLength(64);
  });
});

describe('cancelling', () => {
  const complete = (completion) => (runtime) =>
    applyCompletion(runtime, { date: null, time: null, ...completion });
  const commit = (change) => (runtime) => runtime.commitChanges([change]);

  test.each([
    ['completing a task', task, complete({ area: 'tasks', id: 'lease', date: '2027-01-13' })],
    ['paying a bill', bill, complete({ area: 'money', id: 'power', date: '2027-01-14' })],
    ['pausing a timer', timer, commit(patchRecord('timer', 'tea', { state: 'paused', endsAt: null }))],
    ['deleting a medication', vitamin, commit(deleteRecord(vitamin))],
    [
      'switching the area off',
      dentist,
      ({ deviceValues }) => updatePreferences(deviceValues, { disabledAreas: ['health'] }),
    ],
    [
      'switching the kind off',
      timer,
      ({ deviceValues }) =>
        deviceValues.set(notificationPreferencesValue, { disabledKinds: ['timer'], summaryTime: '08:00' }),
    ],
  ])('follows %s', async (_, record, applyChange) => {
    const { runtime, listPending } = await createPlannedApp([record]);
    await applyChange(runtime);
    await updateNotifications(runtime);
    expect(await listPending()).toEqual([]);
  });

  test('skips only the dose that was taken early', async () => {
    const { runtime, listPending } = await createPlannedApp([vitamin]);
    await applyCompletion(runtime, { area: 'health', id: 'vitamin', date: '2027-01-12', time: '20:00' });
    await updateNotifications(runtime);
    expect((await listPending('dose'))[0].fireAt).toBe('2027-01-14T01:00:00.000Z');
  });
});

describe('weather alerts', () => {
  test.each([
    ['America/New_York', '2027-01-12'],
    ['America/Los_Angeles', '2027-11-07'],
    ['Australia/Sydney', '2027-04-04'],
  ])('in %s, notify once for forecasts of 80 then 85 with a restart between', async (timeZone, date) => {
    setTimeZone(timeZone);
    const { runtime, services, clock, listDelivered } = await createPlannedApp([rainRule], {
      now: `${date}T00:30`,
    });
    await refreshWeather(runtime, 'automatic');
    await updateNotifications(runtime);
    services.weather.dayOverrides = [{ rainChance: 85 }];
    clock.setLocalTime(`${date}T23:30`);
    await refreshInBackground(await openRuntime(services));
    expect(listDelivered()).toMatchObject([{ title: '80% chance of rain' }]);
  });

  test('notify again on another day', async () => {
    const { runtime, clock, listDelivered } = await createPlannedApp([rainRule]);
    await refreshWeather(runtime, 'automatic');
    await updateNotifications(runtime);
    clock.setLocalTime('2027-01-13T10:00');
    await refreshInBackground(runtime);
    expect(listDelivered().map(({ id }) => id)).toEqual([
      'weatherAlert:rain:2027-01-12',
      'weatherAlert:rain:2027-01-13',
    ]);
  });

  test('cancel tomorrow’s alert when the forecast improves', async () => {
    const { runtime, services, clock, listPending } = await createPlannedApp([rainRule]);
    services.weather.dayOverrides = [{}, { rainChance: 90 }];
    await refreshWeather(runtime, 'automatic');
    await updateNotifications(runtime);
    services.weather.dayOverrides = [];
    clock.setLocalTime('2027-01-12T12:00');
    await refreshInBackground(runtime);
    expect(await listPending()).toEqual([]);
  });

  test('are not lost when the system refuses the first attempt', async () => {
    const { runtime, services, listDelivered } = await createPlannedApp([rainRule]);
    await refreshWeather(runtime, 'automatic');
    jest
      .spyOn(services.notifications, 'schedule')
      .mockRejectedValueOnce(new Error('ERR_NOTIFICATIONS_FAILED_TO_SCHEDULE'));
    await updateNotifications(runtime).catch(() => undefined);
    await updateNotifications(runtime);
    expect(listDelivered()).toHaveLength(1);
  });
});

describe('scheduling', () => {
  beforeEach(() => jest.useFakeTimers());
  afterEach(() => jest.useRealTimers());

  test('plans once after a burst of changes', async () => {
    const { runtime, services } = await createPlannedApp([]);
    const listPending = jest.spyOn(services.notifications, 'listPending');
    const stop = startNotificationScheduling(runtime);
    for (const change of [task, bill, timer]) await runtime.commitChanges([change]);
    await jest.advanceTimersByTimeAsync(1000);
    stop();
    expect(listPending).toHaveBeenCalledTimes(1);
  });

  test('plans without waiting when the app leaves the foreground', async () => {
    const { runtime, services, listPending } = await createPlannedApp([]);
    const stop = startNotificationScheduling(runtime);
    await runtime.commitChanges([timer]);
    services.lifecycle.emit('background');
    await jest.advanceTimersByTimeAsync(0);
    stop();
    expect(await listPending('timer')).toHaveLength(1);
  });
});
