import { createTestRuntime } from '../../../test/createTestRuntime';
import { putSalesDay } from '../../domain/areas/money/sales';
import { putRecord } from '../../domain/records/changes';
import { refreshQuotes, refreshSales } from './refresh';

const storedPrice = { lastPrice: 220, fetchedAt: '2027-01-10T12:00:00.000Z' };
const records = [
  putRecord('watchItem', 'known', { symbol: 'AAPL', currency: 'USD', ...storedPrice }),
  putRecord('watchItem', 'unknown', { symbol: 'ZZZZ', currency: 'USD', ...storedPrice }),
  putSalesDay({ date: '2027-01-12', units: 3, proceedsMinor: 900, currency: 'USD' }),
];

test('updates only the symbols that the source quotes', async () => {
  const { runtime, services, reader } = await createTestRuntime({ records });
  await refreshQuotes(runtime, services.quotes);
  expect(await reader.listRecords('watchItem')).toMatchObject([
    { lastPrice: 252.18, fetchedAt: '2027-01-12T15:00:00.000Z' },
    storedPrice,
  ]);
});

test('leaves lastPrice and fetchedAt unchanged when the source fails', async () => {
  const { runtime, services, reader, environment } = await createTestRuntime({ records });
  environment.failureModes.quotes = 'error';
  await expect(refreshQuotes(runtime, services.quotes)).rejects.toThrow('The source request failed');
  expect(await reader.getRecord('watchItem', 'known')).toMatchObject(storedPrice);
});

test('adds the reported days and keeps an entry that is not reported', async () => {
  const { runtime, services, reader } = await createTestRuntime({ records });
  await refreshSales(runtime, services.sales);
  expect(await reader.listRecords('salesDay', { from: '2027-01-11' })).toMatchObject([
    { date: '2027-01-11' },
    { date: '2027-01-12', units: 3 },
  ]);
});

test('leaves the sales unchanged when the source fails', async () => {
  const { runtime, services, reader, environment } = await createTestRuntime({ records });
  environment.failureModes.sales = 'error';
  await expect(refreshSales(runtime, services.sales)).rejects.toThrow('The source request failed');
  expect(await reader.countRecords('salesDay')).toBe(1);
});
