import { createTestRuntime } from '../../../../test/createTestRuntime';
import { listSalesSummaries, putSalesDay, saveSalesDay } from './sales';

function createFields(date, proceedsMinor, currency = 'USD') {
  return { date, units: 1, proceedsMinor, currency };
}

function createAppWithSales(...days) {
  return createTestRuntime({ records: days.map((day) => putSalesDay(createFields(...day))) });
}

test('compares the 7 days up to today with the 7 before', async () => {
  const { context } = await createAppWithSales(
    ['2027-01-12', 1000],
    ['2027-01-06', 500],
    ['2027-01-05', 1000],
    ['2026-12-29', 9000],
  );
  const [{ week }] = await listSalesSummaries(context);
  expect(week).toMatchObject({ proceeds: { amountMinor: 1500 }, units: 2, changeRatio: 0.5 });
});

test('ends the periods yesterday while today has no entry', async () => {
  const { context } = await createAppWithSales(['2027-01-11', 1000]);
  const [{ range }] = await listSalesSummaries(context);
  expect(range).toEqual({ from: '2026-12-13', to: '2027-01-11' });
});

test('has no change ratio after a period without proceeds', async () => {
  const { context } = await createAppWithSales(['2027-01-11', 1000]);
  const [{ month }] = await listSalesSummaries(context);
  expect(month.changeRatio).toBeNull();
});

test('summarizes each currency apart, the default currency first', async () => {
  const { context } = await createAppWithSales(['2027-01-10', 700, 'EUR'], ['2027-01-11', 1000]);
  expect((await listSalesSummaries(context)).map(({ week }) => week.proceeds)).toEqual([
    { amountMinor: 1000, currency: 'USD' },
    { amountMinor: 700, currency: 'EUR' },
  ]);
});

test('rejects a second entry for one date and currency', async () => {
  const { context } = await createAppWithSales(['2027-01-11', 1000]);
  await expect(saveSalesDay(context, undefined, createFields('2027-01-11', 5))).rejects.toMatchObject({
    field: 'date',
  });
});

test('leaves one entry after its date is edited', async () => {
  const { runtime, reader } = await createAppWithSales(['2027-01-11', 1000]);
  const [{ id }] = await reader.listRecords('salesDay');
  await runtime.commitChanges((context) => saveSalesDay(context, id, createFields('2027-01-10', 1000)));
  expect(await reader.listDates('salesDay')).toEqual(['2027-01-10']);
});
