import { putRecord } from '../src/domain/records/changes';
import { updateNotifications } from '../src/services/notifications/updateNotifications';
import { createTestRuntime } from './createTestRuntime';

export const task = putRecord('task', 'lease', {
  title: 'Sign the lease',
  dueDate: '2027-01-13',
  dueTime: '17:30',
});
export const bill = putRecord('bill', 'power', {
  name: 'Electricity',
  amountMinor: 8420,
  currency: 'USD',
  dueDate: '2027-01-14',
});
export const timer = putRecord('timer', 'tea', {
  label: 'Tea',
  durationSec: 240,
  remainingSec: 240,
  state: 'running',
  endsAt: '2027-01-12T15:04:00.000Z',
});
export const vitamin = putRecord('medication', 'vitamin', {
  name: 'Vitamin D',
  dosage: '1 tablet',
  doseTimes: ['20:00'],
});
export const dentist = putRecord('appointment', 'dentist', {
  name: 'Dentist',
  date: '2027-01-15',
  time: '11:00',
});
export const ana = putRecord('person', 'ana', { name: 'Ana', birthday: { month: 1, day: 16, year: 1990 } });

/** A runtime with `records`, whose notifications are permitted and already scheduled. */
export async function createPlannedApp(records, options = {}) {
  const permissions = { notifications: 'granted', location: 'granted' };
  const app = await createTestRuntime({ records, permissions, ...options });
  await updateNotifications(app.runtime);
  const listPending = async (kind) =>
    (await app.services.notifications.listPending()).filter(
      (notification) => !kind || notification.kind === kind,
    );
  return { ...app, listPending, listDelivered: app.services.notifications.listDelivered };
}
