import {
  ana,
  bill,
  createPlannedApp,
  dentist,
  task,
  timer,
  vitamin,
} from '../../../test/notificationFixtures';
import { addDays, splitLocalDate } from '../../domain/dates/localDate';
import { patchRecord, putRecord } from '../../domain/records/changes';
import { updatePreferences } from '../preferences';
import { openRuntime } from '../runtime';
import { updateNotifications } from './updateNotifications';

afterEach(() => setTimeZone('America/New_York'));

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
