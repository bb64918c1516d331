import { createTestRuntime } from '../../../../test/createTestRuntime';
import { putRecord } from '../../records/changes';
import { markDeliveryArrived, saveDelivery } from './commands';
import { deliveriesQueries, getDeliveryStatus, listExpectedDeliveries } from './queries';

const putDelivery = (label, fields = {}) => putRecord('delivery', label, { label, ...fields });

test.each([
  ['2027-01-11', null, 'late'],
  ['2027-01-12', null, 'expected'],
  [null, null, 'expected'],
  ['2027-01-05', '2027-01-11', 'arrived'],
])(
  'on 12 January, a delivery expected %s and arrived %s is %s',
  (expectedDate, arrivedOn, expectedStatus) => {
    expect(getDeliveryStatus({ expectedDate, arrivedOn }, '2027-01-12')).toBe(expectedStatus);
  },
);

test('lists deliveries without a date after the dated ones', async () => {
  const { context } = await createTestRuntime({
    records: [
      putDelivery('Prints'),
      putDelivery('Shoes', { expectedDate: '2027-01-20' }),
      putDelivery('Lamp', { expectedDate: '2027-01-10' }),
    ],
  });
  expect((await listExpectedDeliveries(context)).map(({ label }) => label)).toEqual([
    'Lamp',
    'Shoes',
    'Prints',
  ]);
});

test('keeps the arrival date when a delivery is marked arrived again', async () => {
  const { context } = await createTestRuntime({
    records: [putDelivery('Lamp', { arrivedOn: '2027-01-10' })],
  });
  expect(await markDeliveryArrived(context, 'Lamp')).toEqual([]);
});

test('leaves an arrived delivery out of the agenda', async () => {
  const { context } = await createTestRuntime({
    records: [
      putDelivery('Lamp', { expectedDate: '2027-01-14', arrivedOn: '2027-01-12' }),
      putDelivery('Shoes', { expectedDate: '2027-01-14' }),
    ],
  });
  expect(
    await deliveriesQueries.listAgendaItems(context, { from: '2027-01-12', to: '2027-01-18' }),
  ).toMatchObject([{ title: 'Shoes' }]);
});

test('rejects an arrival date after today', async () => {
  const { context } = await createTestRuntime();
  expect(() => saveDelivery(context, 'Lamp', { label: 'Lamp', arrivedOn: '2027-01-13' })).toThrow(
    'must not be after today',
  );
});
