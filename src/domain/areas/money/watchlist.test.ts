import { createTestRuntime } from '../../../../test/createTestRuntime';
import { putRecord } from '../../records/changes';
import { listPriceAlertItems, saveWatchItem } from './watchlist';

const fields = {
  symbol: 'AAPL',
  currency: 'USD',
  lastPrice: 220,
  alertAbove: 250,
  alertBelow: 200,
  fetchedAt: '2027-01-10T12:00:00.000Z',
};

function createAppWithItem(changes = {}) {
  return createTestRuntime({ records: [putRecord('watchItem', 'apple', { ...fields, ...changes })] });
}

test.each([
  [250.01, ['Above your $250.00 alert']],
  [199.99, ['Below your $200.00 alert']],
  [250, []],
  [null, []],
])('gives a price of %s the attention reasons %j', async (lastPrice, expectedReasons) => {
  const { context } = await createAppWithItem({ lastPrice });
  const items = await listPriceAlertItems(context, { from: '2027-01-12', to: '2027-01-12' });
  expect(items.map((item) => item.attentionReason)).toEqual(expectedReasons);
});

test.each([
  [{ lastPrice: 221 }, '2027-01-12T15:00:00.000Z'],
  [{ alertAbove: 300 }, '2027-01-10T12:00:00.000Z'],
  [{ lastPrice: null }, null],
])('after the edit %j has fetchedAt %s', async (changes, expectedInstant) => {
  const { runtime, reader } = await createAppWithItem();
  await runtime.commitChanges((context) => saveWatchItem(context, 'apple', { ...fields, ...changes }));
  expect((await reader.getRecord('watchItem', 'apple')).fetchedAt).toBe(expectedInstant);
});

test('rejects a symbol that is already listed in another letter case', async () => {
  const { context } = await createAppWithItem();
  await expect(saveWatchItem(context, 'new', { symbol: 'aapl', currency: 'USD' })).rejects.toMatchObject({
    userMessage: 'AAPL is already on your watchlist.',
  });
});
