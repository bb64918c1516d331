import { createCloudDevices, HOUR_MS, syncInOrder } from '../../../../test/syncDevices';
import { patchRecord, putRecord } from '../../records/changes';
import { payBill, reopenPayment } from './billCommands';
import { listOwedOccurrences } from './billOccurrences';

const RENT = { name: 'Rent', amountMinor: 90_000, currency: 'USD', dueDate: '2026-12-05', repeat: 'monthly' };

function payRent({ runtime }) {
  return runtime.commitChanges((context) => payBill(context, 'rent'));
}

/** Two synced devices with December paid. The tablet's clock is later, so its writes win a conflict. */
async function createDevicesWithRent() {
  const [phone, tablet] = await createCloudDevices();
  await phone.runtime.commitChanges([putRecord('bill', 'rent', RENT)]);
  await payRent(phone);
  await syncInOrder(phone, tablet);
  tablet.clock.advanceBy(HOUR_MS);
  return { phone, tablet };
}

test('keeps an offline edit of a bill that another device pays later', async () => {
  const { phone, tablet } = await createDevicesWithRent();
  await phone.runtime.commitChanges([patchRecord('bill', 'rent', { amountMinor: 95_000 })]);
  await payRent(tablet);
  await syncInOrder(phone, tablet, phone);
  expect(await phone.reader.getRecord('bill', 'rent')).toMatchObject({ amountMinor: 95_000 });
});

test('owes a month that was reopened offline while another device paid the next one', async () => {
  const { phone, tablet } = await createDevicesWithRent();
  const [decemberPayment] = await phone.reader.listRecords('billPayment');
  await phone.runtime.commitChanges(reopenPayment(decemberPayment));
  await payRent(tablet);
  await syncInOrder(phone, tablet, phone);
  expect(await listOwedOccurrences(tablet.context, { to: '2027-01-31' })).toMatchObject([
    { dueDate: '2026-12-05' },
  ]);
});
