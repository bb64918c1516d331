import { bill, createPlannedApp, dentist, task, timer, vitamin } from '../../../test/notificationFixtures';
import { deleteRecord, patchRecord } from '../../domain/records/changes';
import { applyCompletion } from '../applyCompletion';
import { updatePreferences } from '../preferences';
import { notificationPreferencesValue } from './notificationValues';
import { updateNotifications } from './updateNotifications';

const complete = (completion) => (runtime) =>
  applyCompletion(runtime, { date: null, time: null, ...completion });
const commit = (change) => (runtime) => runtime.commitChanges([change]);

test.each([
  ['completing a task', task, complete({ area: 'tasks', id: 'lease', date: '2027-01-13' })],
  ['paying a bill', bill, complete({ area: 'money', id: 'power', date: '2027-01-14' })],
  ['pausing a timer', timer, commit(patchRecord('timer', 'tea', { state: 'paused', endsAt: null }))],
  ['deleting a medication', vitamin, commit(deleteRecord(vitamin))],
  [
    'switching the area off',
    dentist,
    ({ deviceValues }) => updatePreferences(deviceValues, { disabledAreas: ['health'] }),
  ],
  [
    'switching the kind off',
    timer,
    ({ deviceValues }) =>
      deviceValues.set(notificationPreferencesValue, { disabledKinds: ['timer'], summaryTime: '08:00' }),
  ],
])('cancels the notification after %s', async (_, record, applyChange) => {
  const { runtime, listPending } = await createPlannedApp([record]);
  await applyChange(runtime);
  await updateNotifications(runtime);
  expect(await listPending()).toEqual([]);
});

test('skips only the dose that was taken early', async () => {
  const { runtime, listPending } = await createPlannedApp([vitamin]);
  await applyCompletion(runtime, { area: 'health', id: 'vitamin', date: '2027-01-12', time: '20:00' });
  await updateNotifications(runtime);
  expect((await listPending('dose'))[0].fireAt).toBe('2027-01-14T01:00:00.000Z');
});
