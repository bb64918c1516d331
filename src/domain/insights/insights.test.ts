import { createTestRuntime } from '../../../test/createTestRuntime';
import { toDate } from '../dates/localDate';
import { patchRecord, putRecord } from '../records/changes';
import { dismissInsight, loadInsights } from './loadInsights';

const permissions = { calendar: 'granted', health: 'granted' };
const trip = putRecord('trip', 'trip', {
  name: 'Spring break',
  destination: 'Rome',
  startDate: '2027-03-12',
  endDate: '2027-03-16',
});
const putBill = (dueDate, fields = {}) =>
  putRecord('bill', 'bill', { name: 'Rent', amountMinor: 90_000, currency: 'USD', dueDate, ...fields });
const putBirthday = (month, day) => putRecord('person', 'ana', { name: 'Ana', birthday: { month, day } });

async function createApp(records = []) {
  const app = await createTestRuntime({ records, permissions });
  return {
    ...app,
    addEvents(eventCount, startDate) {
      for (let index = 0; index < eventCount; index += 1)
        app.services.calendar.addEvent({ startDate, startTime: '15:00' });
    },
    listTexts: async (context = app.runtime.createContext()) =>
      (await loadInsights(context)).map(({ text }) => text),
  };
}

describe('a birthday in a busy week', () => {
  test.each([
    [14, []],
    [15, ['Ana’s birthday is on Sunday, in a week with 15 events.']],
  ])('with %i events gives %j', async (eventCount, expectedTexts) => {
    const app = await createApp([putBirthday(1, 17)]);
    app.addEvents(eventCount, '2027-01-14');
    expect(await app.listTexts()).toEqual(expectedTexts);
  });

  test.each([
    [11, 0],
    [12, 1],
    [18, 1],
    [19, 0],
  ])('on %i January gives %i insights', async (day, expectedCount) => {
    const app = await createApp([putBirthday(1, day)]);
    app.addEvents(15, '2027-01-14');
    expect(await app.listTexts()).toHaveLength(expectedCount);
  });

  test('does not count an event seven days ahead', async () => {
    const app = await createApp([putBirthday(1, 17)]);
    app.addEvents(14, '2027-01-18');
    app.addEvents(1, '2027-01-19');
    expect(await app.listTexts()).toEqual([]);
  });
});

describe('short sleep before a full day', () => {
  test.each([
    ['05:59', 5, ['You slept 5 h 59, and today has 5 events. Go easy.']],
    ['06:00', 5, []],
    ['05:59', 4, []],
  ])('from midnight to %s with %i events gives %j', async (wakeTime, eventCount, expectedTexts) => {
    const app = await createApp();
    app.services.health.addSleep('2027-01-12T00:00', `2027-01-12T${wakeTime}`);
    app.addEvents(eventCount, '2027-01-12');
    expect(await app.listTexts()).toEqual(expectedTexts);
  });

  test('adds up a night with a break in it', async () => {
    const app = await createApp();
    app.services.health.addSleep('2027-01-11T23:00', '2027-01-12T03:00');
    app.services.health.addSleep('2027-01-12T03:30', '2027-01-12T07:00');
    app.addEvents(5, '2027-01-12');
    expect(await app.listTexts()).toEqual([]);
  });

  test('gives no insight without sleep data', async () => {
    const app = await createApp();
    app.addEvents(5, '2027-01-12');
    expect(await app.listTexts()).toEqual([]);
  });
});

describe.each(['America/New_York', 'Pacific/Auckland'])('a trip from 12 to 16 March in %s', (timeZone) => {
  test.each([
    ['2027-03-11', 0],
    ['2027-03-12', 1],
    ['2027-03-16', 1],
    ['2027-03-17', 0],
  ])('with a bill due %s gives %i insights', async (dueDate, expectedCount) => {
    setTimeZone(timeZone);
    const app = await createApp([trip, putBill(dueDate)]);
    expect(await app.listTexts()).toHaveLength(expectedCount);
  });
});

describe('during a trip', () => {
  test.each([
    ['bill', putBill('2027-01-14', { repeat: 'monthly' }), 'Rent is due on March 14, while you are in Rome.'],
    ['birthday', putBirthday(3, 14), 'Ana’s birthday is on March 14, while you are in Rome.'],
    [
      'delivery',
      putRecord('delivery', 'lamp', { label: 'Lamp', expectedDate: '2027-03-14' }),
      'Your delivery of Lamp is expected on March 14, while you are in Rome.',
    ],
    [
      'appointment',
      putRecord('appointment', 'dentist', { name: 'Dentist', date: '2027-03-14', time: '09:00' }),
      'The appointment “Dentist” is on March 14, while you are in Rome.',
    ],
    [
      'registration',
      putRecord('vehicle', 'civic', {
        name: 'Civic',
        distanceUnit: 'km',
        volumeUnit: 'L',
        registrationDue: '2027-03-14',
      }),
      'Civic registration is due on March 14, while you are in Rome.',
    ],
  ])('reports the %s', async (_kind, record, expectedText) => {
    const app = await createApp([trip, record]);
    expect(await app.listTexts()).toEqual([expectedText]);
  });

  test('names the amount and the trip’s dates as evidence, and links both records', async () => {
    const { context } = await createApp([trip, putBill('2027-03-14')]);
    expect(await loadInsights(context)).toMatchObject([
      {
        evidence: '$900.00 · Away March 12–16',
        references: [{ destination: { id: 'bill' } }, { destination: { id: 'trip' } }],
      },
    ]);
  });

  test('names a trip that has no destination', async () => {
    const app = await createApp([trip, putBill('2027-03-14')]);
    await app.runtime.commitChanges([patchRecord('trip', 'trip', { destination: '' })]);
    expect(await app.listTexts()).toEqual(['Rent is due on March 14, during your trip “Spring break”.']);
  });

  test('reports a bill once when two trips overlap it', async () => {
    const dayTrip = putRecord('trip', 'dayTrip', {
      name: 'Ostia',
      startDate: '2027-03-14',
      endDate: '2027-03-14',
    });
    const app = await createApp([trip, dayTrip, putBill('2027-03-14')]);
    expect(await app.listTexts()).toHaveLength(1);
  });

  test('gives no insight from an area that is switched off', async () => {
    const { context, listTexts } = await createApp([trip, putBill('2027-03-14')]);
    expect(
      await listTexts({ ...context, settings: { ...context.settings, enabledAreas: ['travel'] } }),
    ).toEqual([]);
  });
});

describe('packing', () => {
  test.each([
    ['2027-01-11', false, []],
    ['2027-01-12', false, ['You leave for Oslo today, with 1 thing still to pack.']],
    ['2027-01-14', false, ['You leave for Oslo on Thursday, with 1 thing still to pack.']],
    ['2027-01-15', false, []],
    ['2027-01-13', true, []],
  ])('for a trip from %s with isDone %s gives %j', async (startDate, isDone, expectedTexts) => {
    const app = await createApp([
      putRecord('trip', 'oslo', { name: 'Oslo', destination: 'Oslo', startDate, endDate: '2027-01-20' }),
      putRecord('tripItem', 'hat', { tripId: 'oslo', list: 'packing', text: 'Hat', isDone }),
    ]);
    expect(await app.listTexts()).toEqual(expectedTexts);
  });
});

describe('rain', () => {
  test.each([
    [60, '15:00', '15:00', 1],
    [60, '15:00', '15:59', 1],
    [60, '15:00', '16:00', 0],
    [59, '15:00', '15:00', 0],
    [null, '15:00', '15:00', 0],
    [90, '09:00', '09:30', 0],
    [90, '15:00', null, 0],
  ])(
    'with chance %s at %s and an event at %s gives %i insights',
    async (rainChance, hour, startTime, expectedCount) => {
      const { services, context, listTexts } = await createApp();
      services.calendar.addEvent({ startDate: '2027-01-12', startTime });
      const snapshot = {
        cityName: 'Boston',
        hourly: [{ at: toDate('2027-01-12', hour).toISOString(), rainChance }],
      };
      const sources = { ...context.sources, weather: { getSnapshot: async () => snapshot } };
      expect(await listTexts({ ...context, sources })).toHaveLength(expectedCount);
    },
  );
});

describe('a dismissed insight', () => {
  async function createAppWithDismissal() {
    const app = await createApp([trip, putBill('2027-03-14', { repeat: 'monthly' })]);
    const [insight] = await loadInsights(app.context);
    await app.runtime.commitChanges(dismissInsight(insight));
    return app;
  }

  test('stays dismissed on a later day', async () => {
    const app = await createAppWithDismissal();
    app.clock.setLocalTime('2027-03-14T08:00');
    expect(await app.listTexts()).toEqual([]);
  });

  test('stays dismissed after its records are renamed', async () => {
    const app = await createAppWithDismissal();
    await app.runtime.commitChanges([
      patchRecord('bill', 'bill', { name: 'Flat' }),
      patchRecord('trip', 'trip', { destination: 'Milan' }),
    ]);
    expect(await app.listTexts()).toEqual([]);
  });

  test('does not hide the next occurrence', async () => {
    const app = await createAppWithDismissal();
    await app.runtime.commitChanges([patchRecord('trip', 'trip', { endDate: '2027-04-20' })]);
    expect(await app.listTexts()).toEqual(['Rent is due on April 14, while you are in Rome.']);
  });
});

test('keeps the other insights when the calendar throws', async () => {
  const app = await createApp([trip, putBill('2027-03-14'), putBirthday(1, 17)]);
  app.environment.failureModes.calendar = 'error';
  expect(await app.listTexts()).toEqual(['Rent is due on March 14, while you are in Rome.']);
});
