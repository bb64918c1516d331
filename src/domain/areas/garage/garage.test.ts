import { createTestRuntime } from '../../../../test/createTestRuntime';
import { getHorizonRange } from '../../dates/horizon';
import { putRecord } from '../../records/changes';
import { saveVehicleLog } from './commands';
import { loadFuelEconomy } from './economy';
import { listVehicleLogs, loadFuelSpend, loadMileage } from './logs';
import { garageQueries, loadVehicleDetail } from './queries';

const JANUARY = { from: '2027-01-01', to: '2027-01-31' };

function putReading(date, odometer) {
  return putRecord('mileageLog', `reading${odometer}`, { vehicleId: 'car', date, odometer });
}

function putFill(date, odometer, volume, fields = {}) {
  const defaults = { vehicleId: 'car', costMinor: 5000, currency: 'USD' };
  return putRecord('fuelLog', `fill${odometer}`, { ...defaults, date, odometer, volume, ...fields });
}

function putService(date, odometer, description) {
  const defaults = { vehicleId: 'car', costMinor: 9000, currency: 'USD' };
  return putRecord('serviceLog', `service${odometer}`, { ...defaults, date, odometer, description });
}

async function createGarage(logs, fields = {}) {
  const vehicle = putRecord('vehicle', 'car', {
    name: 'Civic',
    distanceUnit: 'km',
    volumeUnit: 'L',
    ...fields,
  });
  const { runtime, context, reader } = await createTestRuntime({ records: [vehicle, ...logs] });
  return {
    context,
    saveReading: (id, date, odometer) =>
      runtime.commitChanges((commandContext) =>
        saveVehicleLog(commandContext, 'mileageLog', id, { vehicleId: 'car', date, odometer }),
      ),
    loadEconomy: async (range = JANUARY) =>
      loadFuelEconomy(context, await reader.getRecord('vehicle', 'car'), range),
  };
}

describe('odometer rule', () => {
  const readings = [putReading('2027-01-01', 49_000), putFill('2027-01-10', 50_000, 40)];

  test('accepts a backdated reading between its neighbours and keeps the mileage', async () => {
    const { context, saveReading } = await createGarage(readings);
    await saveReading('new', '2027-01-05', 49_600);
    expect(await loadMileage(context, 'car')).toBe(50_000);
  });

  test.each([
    ['2027-01-05', 50_200, 'Civic was only at 50,000\u00a0km on January 10. Enter that or less.'],
    ['2027-01-05', 48_000, 'Civic was already at 49,000\u00a0km on January 1. Enter that or more.'],
    ['2027-01-12', 49_999, 'Civic is already at 50,000\u00a0km. Enter that or more.'],
    ['2027-01-13', 51_000, 'Choose today or an earlier day.'],
  ])('rejects a reading dated %s at %d', async (date, odometer, userMessage) => {
    const { saveReading } = await createGarage(readings);
    await expect(saveReading('new', date, odometer)).rejects.toMatchObject({ userMessage });
  });

  test('rejects a new reading below another one taken today', async () => {
    const { saveReading } = await createGarage([putReading('2027-01-12', 50_000)]);
    await expect(saveReading('new', '2027-01-12', 49_000)).rejects.toMatchObject({ field: 'odometer' });
  });

  test('lowers the mileage when a typo is corrected', async () => {
    const { context, saveReading } = await createGarage([...readings, putReading('2027-01-12', 504_000)]);
    await saveReading('reading504000', '2027-01-12', 50_400);
    expect(await loadMileage(context, 'car')).toBe(50_400);
  });

  test('accepts a reading below a typo that was corrected', async () => {
    const { context, saveReading } = await createGarage([...readings, putReading('2027-01-12', 504_000)]);
    await saveReading('reading504000', '2027-01-12', 50_400);
    await saveReading('new', '2027-01-12', 50_900);
    expect(await loadMileage(context, 'car')).toBe(50_900);
  });
});

describe('fuel economy', () => {
  const fullTanks = [
    putFill('2026-12-28', 1000, 30),
    putFill('2027-01-05', 1500, 40),
    putFill('2027-01-08', 1600, 5),
  ];

  test('weights full tanks by distance', async () => {
    expect(await (await createGarage(fullTanks)).loadEconomy()).toBe(7.5);
  });

  test('counts only the intervals that end in the range', async () => {
    const { loadEconomy } = await createGarage(fullTanks);
    expect(await loadEconomy({ from: '2027-01-06', to: '2027-01-31' })).toBe(5);
  });

  test('leaves out the interval that holds a missed fill', async () => {
    const { loadEconomy } = await createGarage([
      putFill('2026-12-20', 1000, 30),
      putFill('2026-12-30', 2000, 30, { isAfterMissedFill: true }),
      putFill('2027-01-05', 2500, 30),
    ]);
    expect(await loadEconomy()).toBe(6);
  });

  test('adds a partial fill to the next full tank', async () => {
    const { loadEconomy } = await createGarage([
      putFill('2026-12-20', 1000, 30),
      putFill('2026-12-30', 1300, 10, { isFullTank: false }),
      putFill('2027-01-05', 1500, 20),
      putFill('2027-01-09', 1700, 15, { isFullTank: false }),
    ]);
    expect(await loadEconomy()).toBe(6);
  });

  test('has no value after one full tank', async () => {
    expect(await (await createGarage([putFill('2027-01-05', 1500, 40)])).loadEconomy()).toBeNull();
  });

  test('is summarized in miles per gallon for an imperial vehicle', async () => {
    const fills = [putFill('2027-01-01', 1000, 10), putFill('2027-01-08', 1320, 10)];
    const { context } = await createGarage(fills, { distanceUnit: 'mi', volumeUnit: 'gal' });
    expect(await garageQueries.getSummary(context)).toBe('32 mpg');
  });
});

test('totals the fuel spend in a range per currency', async () => {
  const { context } = await createGarage([
    putFill('2026-12-31', 1000, 30),
    putFill('2027-01-02', 1400, 30),
    putFill('2027-01-05', 1800, 30, { currency: 'CAD' }),
    putFill('2027-01-09', 2200, 30),
  ]);
  expect((await loadFuelSpend(context, JANUARY)).totals).toEqual([
    { amountMinor: 10_000, currency: 'USD' },
    { amountMinor: 5000, currency: 'CAD' },
  ]);
});

test('adds fuel and services by month from the first month with a cost', async () => {
  const { context } = await createGarage([
    putFill('2026-11-30', 1000, 30),
    putFill('2027-01-02', 1400, 30),
    putService('2027-01-05', 1500, 'Oil change'),
  ]);
  const { monthlyCosts } = await loadVehicleDetail(context, await context.reader.getRecord('vehicle', 'car'));
  expect(monthlyCosts[0].months.map(({ amountMinor }) => amountMinor)).toEqual([5000, 0, 14_000]);
});

test('pages through logs of every kind, newest first', async () => {
  const { context } = await createGarage([
    putFill('2027-01-01', 100, 30),
    putService('2027-01-02', 200, 'Oil change'),
    putFill('2027-01-03', 300, 30),
    putReading('2027-01-04', 400),
  ]);
  const logs = await listVehicleLogs(context, 'car', { limit: 2, offset: 1 });
  expect(logs.map(({ odometer }) => odometer)).toEqual([300, 200]);
});

test.each([
  ['2027-01-11', ['Registration overdue since yesterday']],
  ['2027-01-26', ['Registration due on January 26']],
  ['2027-01-27', []],
])('gives a registration due %s the attention reasons %j', async (registrationDue, expectedReasons) => {
  const { context } = await createGarage([], { registrationDue });
  const items = await garageQueries.listAgendaItems(context, getHorizonRange('today', context.today));
  expect(items.map((item) => item.attentionReason)).toEqual(expectedReasons);
});
