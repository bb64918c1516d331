import { createTestRuntime } from '../../../../test/createTestRuntime';
import { getHorizonRange } from '../../dates/horizon';
import { putRecord } from '../../records/changes';
import { payBill, reopenPayment, saveBill } from './billCommands';
import { listBillSchedules, listOwedOccurrences } from './billOccurrences';
import { loadBillsOverview } from './billQueries';
import { moneyQueries } from './queries';

const DEFAULT_FIELDS = { name: 'Rent', amountMinor: 90_000, currency: 'USD', repeat: 'monthly' };

async function createAppWithBill(fields, paidDates = []) {
  const billFields = { ...DEFAULT_FIELDS, ...fields };
  const app = await createTestRuntime({ records: [putRecord('bill', 'bill', billFields)] });
  const payOccurrence = (date) => app.runtime.commitChanges((context) => payBill(context, 'bill', date));
  for (const date of paidDates) await payOccurrence(date);
  return {
    ...app,
    payOccurrence,
    editBill: (changes) =>
      app.runtime.commitChanges((context) => saveBill(context, 'bill', { ...billFields, ...changes })),
    listPayments: () => app.reader.listRecords('billPayment'),
    listOwedDates: async (to = '2027-03-31') =>
      (await listOwedOccurrences(app.context, { to })).map(({ dueDate }) => dueDate),
  };
}

test('clamps a monthly bill anchored on day 31 to shorter months', async () => {
  const app = await createAppWithBill({ dueDate: '2027-01-31' });
  expect(await app.listOwedDates('2027-04-30')).toEqual([
    '2027-01-31',
    '2027-02-28',
    '2027-03-31',
    '2027-04-30',
  ]);
});

test('lists a monthly bill 12 times in the year horizon', async () => {
  const { context } = await createAppWithBill({ dueDate: '2027-01-31' });
  expect(await moneyQueries.listAgendaItems(context, getHorizonRange('year', context.today))).toHaveLength(
    12,
  );
});

test('keeps each unpaid month due when a later one is paid', async () => {
  const app = await createAppWithBill({ dueDate: '2026-11-05' }, ['2026-12-05']);
  expect(await app.listOwedDates('2027-01-12')).toEqual(['2026-11-05', '2027-01-05']);
});

test('writes one payment when the same occurrence is paid twice', async () => {
  const app = await createAppWithBill({ dueDate: '2027-01-05' }, ['2027-01-05', '2027-01-05']);
  expect(await app.listPayments()).toMatchObject([{ dueDate: '2027-01-05', paidOn: '2027-01-12' }]);
});

test('ignores a payment for a date that is not an occurrence', async () => {
  const app = await createAppWithBill({ dueDate: '2027-01-05' }, ['2027-01-06']);
  expect(await app.listPayments()).toEqual([]);
});

test('owes an occurrence again after Undo', async () => {
  const app = await createAppWithBill({ dueDate: '2027-01-05', repeat: 'none' });
  await app.runtime.commitChanges(await app.payOccurrence('2027-01-05'));
  expect(await app.listOwedDates()).toEqual(['2027-01-05']);
});

test('owes only the reopened occurrence among the paid ones', async () => {
  const app = await createAppWithBill({ dueDate: '2026-11-05' }, ['2026-11-05', '2026-12-05', '2027-01-05']);
  await app.runtime.commitChanges(reopenPayment((await app.listPayments())[1]));
  expect(await app.listOwedDates('2027-01-31')).toEqual(['2026-12-05']);
});

test('removes a paid one-time bill from the schedules', async () => {
  const app = await createAppWithBill({ dueDate: '2027-01-05', repeat: 'none' }, ['2027-01-05']);
  expect(await listBillSchedules(app.context)).toEqual([]);
});

test('keeps a gap between payments due across a year boundary', async () => {
  const paidDates = ['2026-10-05', '2026-12-05', '2027-01-05', '2027-03-05'];
  const app = await createAppWithBill({ dueDate: '2026-10-05' }, paidDates);
  expect(await app.listOwedDates()).toEqual(['2026-11-05', '2027-02-05']);
});

test('keeps an unpaid year of a yearly bill due', async () => {
  const app = await createAppWithBill({ dueDate: '2025-01-05', repeat: 'yearly' }, [
    '2025-01-05',
    '2027-01-05',
  ]);
  expect(await app.listOwedDates()).toEqual(['2026-01-05']);
});

describe('editing', () => {
  const paidDates = ['2026-12-05', '2027-01-05'];

  test.each([
    [{ dueDate: '2027-02-20' }, ['2027-02-20', '2027-03-20']],
    [{ dueDate: '2027-02-01' }, ['2027-02-01', '2027-03-01']],
    [{ dueDate: '2027-02-05', repeat: 'yearly' }, ['2027-02-05']],
    [{ dueDate: '2027-02-05', repeat: 'none' }, ['2027-02-05']],
    [{ dueDate: '2027-02-05', amountMinor: 95_000 }, ['2027-02-05', '2027-03-05']],
  ])('owes no paid month after the edit %j', async (changes, expectedDates) => {
    const app = await createAppWithBill({ dueDate: '2026-12-05' }, paidDates);
    await app.editBill(changes);
    expect(await app.listOwedDates()).toEqual(expectedDates);
  });

  test('keeps the dates and amounts of earlier payments', async () => {
    const app = await createAppWithBill({ dueDate: '2026-12-05' }, paidDates);
    await app.editBill({ dueDate: '2027-02-20', amountMinor: 95_000 });
    expect(await app.listPayments()).toMatchObject([
      { dueDate: '2026-12-05', amountMinor: 90_000 },
      { dueDate: '2027-01-05', amountMinor: 90_000 },
    ]);
  });

  test('keeps a month that was paid in advance when the due day moves', async () => {
    const app = await createAppWithBill({ dueDate: '2027-01-15' }, ['2027-02-15']);
    await app.editBill({ dueDate: '2027-01-20' });
    expect(await app.listOwedDates()).toEqual(['2027-01-20', '2027-03-20']);
  });

  test('keeps day 31 when the bill is renamed while 28 February is next', async () => {
    const app = await createAppWithBill({ dueDate: '2027-01-31' }, ['2027-01-31']);
    await app.editBill({ dueDate: '2027-02-28', name: 'Flat' });
    expect(await app.listOwedDates()).toEqual(['2027-02-28', '2027-03-31']);
  });

  test('rejects a next due date in a paid month', async () => {
    const app = await createAppWithBill({ dueDate: '2026-12-05' }, paidDates);
    await expect(app.editBill({ dueDate: '2027-01-20' })).rejects.toMatchObject({
      userMessage: 'January 2027 is already paid. Choose a date in another month.',
    });
  });

  test('moves the payment of a one-time bill with its date', async () => {
    const app = await createAppWithBill({ dueDate: '2027-01-05', repeat: 'none' }, ['2027-01-05']);
    await app.editBill({ dueDate: '2027-02-05' });
    expect([await app.listOwedDates(), await app.listPayments()]).toMatchObject([
      [],
      [{ dueDate: '2027-02-05' }],
    ]);
  });

  test('owes from the next month when a paid one-time bill becomes monthly', async () => {
    const app = await createAppWithBill({ dueDate: '2027-01-05', repeat: 'none' }, ['2027-01-05']);
    await app.editBill({ repeat: 'monthly' });
    expect(await app.listOwedDates()).toEqual(['2027-02-05', '2027-03-05']);
  });
});

test.each([
  ['2026-06-01', ['Overdue since Jun 1, 2026']],
  ['2027-01-12', ['Bill due today']],
  ['2027-01-15', ['Bill due on Friday']],
  ['2027-01-16', []],
])('gives a bill due %s the attention reasons %j', async (dueDate, expectedReasons) => {
  const { context } = await createAppWithBill({ dueDate, repeat: 'none' });
  const items = await moneyQueries.listAgendaItems(context, getHorizonRange('today', context.today));
  expect(items.map((item) => item.attentionReason)).toEqual(expectedReasons);
});

test('totals this month per currency', async () => {
  const app = await createAppWithBill({ dueDate: '2026-12-05' }, ['2027-01-05']);
  const hosting = { name: 'Hosting', amountMinor: 1200, currency: 'EUR', dueDate: '2027-01-20' };
  await app.runtime.commitChanges([putRecord('bill', 'hosting', hosting)]);
  expect(await loadBillsOverview(app.context)).toMatchObject({
    dueTotals: [
      { amountMinor: 90_000, currency: 'USD' },
      { amountMinor: 1200, currency: 'EUR' },
    ],
    paidTotals: [{ amountMinor: 90_000, currency: 'USD' }],
  });
});
