import { defineTask } from 'expo-task-manager';

import { createTestRuntime } from '../../test/createTestRuntime';
import { putRecord } from '../domain/records/changes';
import { registerBackgroundTask } from './backgroundTask';

jest.mock('expo-background-task', () => ({
  BackgroundTaskResult: { Success: 1, Failed: 2 },
  registerTaskAsync: jest.fn(async () => undefined),
}));
jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));

function runTask(services) {
  registerBackgroundTask(services);
  return defineTask.mock.lastCall[1]();
}

test('refills the notification plan', async () => {
  const { services } = await createTestRuntime({
    permissions: { notifications: 'granted' },
    records: [
      putRecord('task', 'lease', { title: 'Sign the lease', dueDate: '2027-01-20', dueTime: '17:30' }),
    ],
  });
  await runTask(services);
  expect(await services.notifications.listPending()).toMatchObject([{ title: 'Sign the lease' }]);
});

test('reports a failure to the system', async () => {
  const { services, environment } = await createTestRuntime();
  environment.failureModes.notifications = 'error';
  expect(await runTask(services)).toBe(2);
});
