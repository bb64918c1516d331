import { createCloudDevices, listAllChanges } from '../../../test/syncDevices';
import { startSync } from './startSync';

let phone, stopSync;
beforeEach(async () => {
  [phone] = await createCloudDevices(1);
  jest.useFakeTimers();
});

afterEach(() => {
  stopSync();
  jest.useRealTimers();
});

async function startInFailureMode(mode) {
  phone.environment.failureModes.cloud = mode;
  stopSync = startSync(phone.runtime);
  await jest.advanceTimersByTimeAsync(0);
}

async function countCloudRecords() {
  return (await listAllChanges(phone.services.cloud.server)).records.length;
}

test('uploads an edit 2 seconds after it', async () => {
  await startInFailureMode(undefined);
  await phone.putNote('a', 'Lease');
  await jest.advanceTimersByTimeAsync(2000);
  expect(await countCloudRecords()).toBe(1);
});

test('uploads a waiting edit when the app goes to the background', async () => {
  await startInFailureMode(undefined);
  await phone.putNote('a', 'Lease');
  await jest.advanceTimersByTimeAsync(0);
  phone.services.lifecycle.emit('background');
  await jest.advanceTimersByTimeAsync(0);
  expect(await countCloudRecords()).toBe(1);
});

test.each([
  [4999, 1],
  [5000, 2],
  [15_000, 3],
  [35_000, 4],
])('%d ms after the first failure it has tried %d times', async (elapsedMs, expectedCount) => {
  await startInFailureMode('offline');
  await jest.advanceTimersByTimeAsync(elapsedMs);
  expect(phone.getReport().failureCount).toBe(expectedCount);
});

test('uploads offline edits on the first retry that succeeds', async () => {
  await startInFailureMode('offline');
  await phone.putNote('a', 'Lease');
  phone.environment.failureModes.cloud = undefined;
  await jest.advanceTimersByTimeAsync(5000);
  expect(await countCloudRecords()).toBe(1);
});

test('waits as long as a throttling cloud asks, even on return to the foreground', async () => {
  await startInFailureMode('throttle');
  phone.services.lifecycle.emit('active');
  await jest.advanceTimersByTimeAsync(59_000);
  expect(phone.getReport().failureCount).toBe(1);
});

test('reports a cloud that never answers as offline', async () => {
  await startInFailureMode('hang');
  await jest.advanceTimersByTimeAsync(120_000);
  expect(phone.getReport().error.failure).toBe('offline');
});
