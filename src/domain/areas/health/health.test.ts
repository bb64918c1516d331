import { createTestRuntime } from '../../../../test/createTestRuntime';
import { applyCompletion } from '../../../services/applyCompletion';
import { listAreaAgenda } from '../../agenda/listAgenda';
import { putRecord } from '../../records/changes';
import { deleteWithChildren } from '../../records/deletion';
import { saveMedication } from './commands';
import { calculateAverage, loadCareRecords, loadHealthWeek } from './healthViews';

const TODAY = { from: '2027-01-12', to: '2027-01-12' };
const permissions = { health: 'granted' };

async function getSleepMinutes(date, intervals) {
  const { context, services } = await createTestRuntime({ permissions });
  for (const [start, end] of intervals) services.health.addSleep(start, end);
  const [day] = await context.sources.health.listDays({ from: date, to: date });
  return day.sleepMinutes;
}

afterEach(() => {
  jest.useRealTimers();
  setTimeZone('America/New_York');
});

describe.each(['America/Los_Angeles', 'Australia/Sydney'])('sleep in %s', (timeZone) => {
  beforeEach(() => setTimeZone(timeZone));

  test('counts a night that two devices recorded once', async () => {
    const night = ['2027-01-11T23:30', '2027-01-12T05:00'];
    expect(await getSleepMinutes('2027-01-12', [night, night])).toBe(330);
  });

  test('adds the parts of an interrupted night', async () => {
    const intervals = [
      ['2027-01-11T23:00', '2027-01-12T03:00'],
      ['2027-01-12T03:30', '2027-01-12T07:00'],
    ];
    expect(await getSleepMinutes('2027-01-12', intervals)).toBe(450);
  });

  test('counts a stage that ended before midnight towards the same night', async () => {
    const intervals = [
      ['2027-01-11T22:30', '2027-01-11T23:50'],
      ['2027-01-11T23:55', '2027-01-12T05:00'],
    ];
    expect(await getSleepMinutes('2027-01-12', intervals)).toBe(385);
  });

  test('reports no data when the last sleep ended yesterday', async () => {
    expect(await getSleepMinutes('2027-01-12', [['2027-01-11T14:00', '2027-01-11T15:00']])).toBeNull();
  });
});

test.each([
  ['America/Los_Angeles', '2027-03-13', '2027-03-14', 420],
  ['Australia/Sydney', '2027-04-03', '2027-04-04', 540],
])(
  'measures elapsed sleep across the daylight-saving change in %s',
  async (timeZone, eve, date, expectedMinutes) => {
    setTimeZone(timeZone);
    expect(await getSleepMinutes(date, [[`${eve}T23:00`, `${date}T07:00`]])).toBe(expectedMinutes);
  },
);

describe('the health reader', () => {
  test('reads as empty without permission', async () => {
    const { context, services } = await createTestRuntime({ permissions: { health: 'denied' } });
    services.health.stepCounts.set('2027-01-12', 4000);
    expect(await loadHealthWeek(context)).toBeNull();
  });

  test('times out on a source that hangs', async () => {
    const { context, environment } = await createTestRuntime({ permissions });
    environment.failureModes.health = 'hang';
    jest.useFakeTimers();
    const errorName = context.sources.health.listDays(TODAY).catch(({ name }) => name);
    await jest.advanceTimersByTimeAsync(6000);
    expect(await errorName).toBe('TimeoutError');
  });

  test('leaves days without data out of an average', () => {
    expect(
      calculateAverage([{ stepCount: 4000 }, { stepCount: null }, { stepCount: 6000 }], 'stepCount'),
    ).toBe(5000);
  });
});

describe('medications and appointments', () => {
  const syrup = putRecord('medication', 'syrup', {
    name: 'Syrup',
    dosage: '5 ml',
    doseTimes: ['08:00', '20:00'],
    personId: 'leo',
  });
  const records = [putRecord('person', 'leo', { name: 'Leo' }), syrup];
  const morningDose = { area: 'health', id: 'syrup', date: '2027-01-12', time: '08:00' };

  test('lists only the doses that are still open today', async () => {
    const { runtime, context } = await createTestRuntime({ records });
    await applyCompletion(runtime, morningDose);
    expect(await listAreaAgenda(context, 'health', { from: '2027-01-12', to: '2027-01-18' })).toMatchObject([
      { kind: 'dose', date: '2027-01-12', time: '20:00', subtitle: 'Leo · 5 ml' },
    ]);
  });

  test('logs a replayed dose once', async () => {
    const { runtime, reader } = await createTestRuntime({ records });
    await applyCompletion(runtime, morningDose);
    await applyCompletion(runtime, morningDose);
    expect(await reader.countRecords('doseLog')).toBe(1);
  });

  test('logs no dose for a deleted medication', async () => {
    const { runtime, reader } = await createTestRuntime();
    await applyCompletion(runtime, morningDose);
    expect(await reader.countRecords('doseLog')).toBe(0);
  });

  test('stores dose times in order and without duplicates', () => {
    expect(saveMedication('syrup', { name: 'Syrup', doseTimes: ['20:00', '08:00', '20:00'] })).toMatchObject([
      { fields: { doseTimes: ['08:00', '20:00'] } },
    ]);
  });

  test('lists appointments while the health source hangs', async () => {
    const { context, environment } = await createTestRuntime({
      permissions,
      records: [putRecord('appointment', 'eyes', { name: 'Eye test', date: '2027-01-12' })],
    });
    environment.failureModes.health = 'hang';
    expect(await listAreaAgenda(context, 'health', TODAY)).toMatchObject([{ title: 'Eye test' }]);
  });

  test('keeps the records of a deleted person as family records', async () => {
    const { runtime, context } = await createTestRuntime({ records });
    await runtime.commitChanges(await deleteWithChildren(context, { collection: 'person', id: 'leo' }));
    expect(await loadCareRecords(context)).toMatchObject({
      ownRecords: [],
      familyMembers: [{ name: 'Family member', records: [{ name: 'Syrup', personId: 'leo' }] }],
    });
  });
});
