import { buildSalesFile, previewFile } from '../../../../test/importFixtures';

test('totals each day and currency, net of refunds', async () => {
  const file = buildSalesFile(['1F', 10, '1.40', 'EUR'], ['1F', -2, '1.4', 'EUR'], ['IA1', 3, '100', 'JPY']);
  expect((await previewFile(file)).records).toEqual([
    { date: '2027-01-05', units: 8, proceedsMinor: 1120, currency: 'EUR' },
    { date: '2027-01-05', units: 3, proceedsMinor: 300, currency: 'JPY' },
  ]);
});

test.each(['7', '7F', 'F7', '3', '3T', 'IA3'])('does not count product type %s as units', async (type) => {
  const file = buildSalesFile(['1F', 4, '0', 'USD'], [type, 90, '0', 'USD']);
  expect((await previewFile(file)).records[0].units).toBe(4);
});

test('reads a title that starts with a quotation mark', async () => {
  const file = buildSalesFile(
    ['1', 2, '.5', 'USD', undefined, undefined, '"Best" tides'],
    ['1', 1, '.5', 'USD'],
  );
  expect((await previewFile(file)).records[0].units).toBe(3);
});

test('skips the rows of a weekly report', async () => {
  const file = buildSalesFile(['1', 2, '.5', 'USD', '01/04/2027', '01/10/2027']);
  expect(await previewFile(file)).toEqual({ records: [], skipped: [[2, 'notDailyReport']] });
});

test.each(['−2', '(2)', '2-', '-２'])('reads the refund %s', async (units) => {
  const file = buildSalesFile(['1', 5, '.5', 'USD'], ['1', units, '.5', 'USD']);
  expect((await previewFile(file)).records[0].units).toBe(3);
});

test('leaves out a day with an unreadable row, and keeps the other days', async () => {
  const file = buildSalesFile(
    ['1', 5, '.5', 'USD'],
    ['1', 'n/a', '.5', 'USD'],
    ['1', 1, '.5', 'USD', '01/06/2027'],
  );
  expect(await previewFile(file)).toMatchObject({
    records: [{ date: '2027-01-06' }],
    skipped: [
      [2, 'incompleteDay'],
      [3, 'invalidNumber'],
    ],
  });
});

test.each([
  ['a tab', 'Tides\tPro'],
  ['a line break', 'Tides\nPro'],
])('saves no total for a day when %s in a title has shifted one of its rows', async (_, title) => {
  const file = [
    'SKU\tTitle\tProduct Type Identifier\tUnits\tDeveloper Proceeds\tBegin Date\tEnd Date\tCurrency of Proceeds\tClient',
    'tides\tTides\t1\t5\t.5\t01/05/2027\t01/05/2027\tUSD\t ',
    `tides\t${title}\t1\t90\t.5\t01/05/2027\t01/05/2027\tUSD\t `,
  ].join('\n');
  expect((await previewFile(file)).records).toEqual([]);
});
