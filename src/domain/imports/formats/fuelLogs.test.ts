import { buildFuellyFile, previewFile } from '../../../../test/importFixtures';
import { putRecord } from '../../records/changes';

const VESPA = putRecord('vehicle', 'vespa', { name: 'VESPA', distanceUnit: 'km', volumeUnit: 'L' });

function buildFuelioFile({
  volumeColumn = 'Fuel (litres)',
  dateFormat = 'yyyy-MM-dd',
  date = '2026-04-03 09:10',
}) {
  return `"## Vehicle"
"Name","ImportCSVDateFormat"
"Vespa","${dateFormat}"
"## Log"
"Data","Odo (mi)","${volumeColumn}","Full","Price (optional)"
"${date}","1000.0","2.0","0","9.5"
"## Costs"
"CostTitle","Date"
"Tyres","2026-05-01"`;
}

async function listOdometers(rows, options) {
  const { records, skipped } = await previewFile(buildFuellyFile(...rows), options);
  return { odometers: records.map(({ odometer }) => odometer), skipped };
}

test('multiplies Fuelly’s unit price by the volume and rounds half up', async () => {
  expect((await previewFile(buildFuellyFile('2026-04-03,900,6.5,1.65'))).records[0].costMinor).toBe(1073);
});

test('reads only the log section of a Fuelio backup', async () => {
  expect(await previewFile(buildFuelioFile({}))).toMatchObject({
    records: [{ date: '2026-04-03', odometer: 1000, volume: 2, costMinor: 950, isFullTank: false }],
    skipped: [],
  });
});

test.each([
  [
    'Fuelly',
    'car_name,miles,odometer,gallons,price,fuelup_date,partial_fuelup,missed_fuelup\nVespa,0,900,2,3,2026-04-03,0,1',
  ],
  [
    'Fuelio',
    '## Vehicle\nName\nVespa\n## Log\nData,Odo (km),Fuel (litres),Full,Missed\n2026-04-03,900,2,1,1',
  ],
])('reads the missed fill-up flag of %s', async (_, file) => {
  expect((await previewFile(file)).records[0].isAfterMissedFill).toBe(true);
});

test('follows the date format that a Fuelio backup declares', async () => {
  const file = buildFuelioFile({ dateFormat: 'dd.MM.yyyy', date: '03.04.2026' });
  expect((await previewFile(file)).records[0].date).toBe('2026-04-03');
});

test('converts to the units of the saved vehicle with the same name', async () => {
  const file = buildFuelioFile({ volumeColumn: 'Fuel (uk gallons)' });
  expect((await previewFile(file, { records: [VESPA] })).records).toMatchObject([
    { vehicleId: 'vespa', odometer: 1609, volume: 9.092 },
  ]);
});

test('skips a reading below an earlier one', async () => {
  expect(await listOdometers(['2026-01-01,100,5,1', '2026-02-01,300,5,1', '2026-03-01,200,5,1'])).toEqual({
    odometers: [100, 300],
    skipped: [[4, 'odometerConflict']],
  });
});

test('skips one mistyped high reading and keeps the later ones', async () => {
  const rows = ['2026-01-01,100,5,1', '2026-02-01,2000,5,1', '2026-03-01,300,5,1', '2026-04-01,400,5,1'];
  expect(await listOdometers(rows)).toEqual({
    odometers: [100, 300, 400],
    skipped: [[3, 'odometerConflict']],
  });
});

test('skips readings that contradict a saved one', async () => {
  const records = [
    VESPA,
    putRecord('mileageLog', 'm', { vehicleId: 'vespa', date: '2026-06-01', odometer: 500 }),
  ];
  const rows = ['2026-01-01,100,5,1', '2026-05-01,600,5,1', '2026-07-01,400,5,1', '2026-08-01,700,5,1'];
  expect((await listOdometers(rows, { records })).odometers).toEqual([100, 700]);
});

test('skips a fill-up that the user has logged by hand', async () => {
  const fields = {
    vehicleId: 'vespa',
    date: '2026-01-02',
    odometer: 100,
    volume: 5,
    costMinor: 0,
    currency: 'USD',
  };
  const records = [VESPA, putRecord('fuelLog', 'f', fields)];
  expect(await listOdometers(['2026-01-01,100,5.1,1'], { records })).toEqual({
    odometers: [],
    skipped: [[2, 'duplicate']],
  });
});

test.each([
  ['2026-02-30,100,5,1', 'invalidDate'],
  ['46023,100,5,1', 'invalidDate'],
  ['2030-01-01,100,5,1', 'futureDate'],
  ['2026-01-01,,5,1', 'missingValue'],
  ['2026-01-01,100,NaN,1', 'invalidNumber'],
  ['2026-01-01,100,0,1', 'invalidValue'],
  ['2026-01-01,100,5,-1', 'outOfRange'],
  ['2026-01-01,100,5,5,1', 'misalignedCells'],
])('skips the row %s as %s', async (row, reason) => {
  expect(await listOdometers([row])).toEqual({ odometers: [], skipped: [[2, reason]] });
});
