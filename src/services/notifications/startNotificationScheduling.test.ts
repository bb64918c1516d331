import { bill, createPlannedApp, task, timer } from '../../../test/notificationFixtures';
import { startNotificationScheduling } from './startNotificationScheduling';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('plans once after a burst of changes', async () => {
  const { runtime, services } = await createPlannedApp([]);
  const listPending = jest.spyOn(services.notifications, 'listPending');
  const stop = startNotificationScheduling(runtime);
  for (const change of [task, bill, timer]) await runtime.commitChanges([change]);
  await jest.advanceTimersByTimeAsync(1000);
  stop();
  expect(listPending).toHaveBeenCalledTimes(1);
});

test('plans without waiting when the app leaves the foreground', async () => {
  const { runtime, services, listPending } = await createPlannedApp([]);
  const stop = startNotificationScheduling(runtime);
  await runtime.commitChanges([timer]);
  services.lifecycle.emit('background');
  await jest.advanceTimersByTimeAsync(0);
  stop();
  expect(await listPending('timer')).toHaveLength(1);
});
