import { readFileSync } from 'node:fs';
import path from 'node:path';
import { z } from 'zod';

import { createTestRuntime } from '../../../test/createTestRuntime';
import { openDatabaseFile } from '../../../test/durability/databaseFile';
import { createCloudDevices, createDevice, listAllChanges, syncInOrder } from '../../../test/syncDevices';
import { createTemporaryDirectory } from '../../../test/temporaryDirectory';
import { putRecord } from '../../domain/records/changes';
import { defineDeviceValue } from '../deviceValues';
import { updateNotifications } from '../notifications/updateNotifications';
import { updatePreferences } from '../preferences';
import { deleteAllData } from './deleteAllData';

test('leaves no deleted text in the database file or its log', async () => {
  const filePath = path.join(createTemporaryDirectory(), 'mirador.db');
  const { database } = await openDatabaseFile(filePath);
  const device = await createDevice({ services: { openDatabase: async () => database } });
  const readFiles = () => readFileSync(filePath, 'latin1') + readFileSync(`${filePath}-wal`, 'latin1');
  await device.putNote('a', 'xylophone', 'xylophone '.repeat(2000));
  await device.editNote('a', { title: 'Renamed' });
  expect(readFiles()).toContain('xylophone');

  await deleteAllData(device.runtime, 'device');
  expect(readFiles()).not.toMatch(/ylophone|enamed/);
});

test('clears every device value except the language and the onboarding state', async () => {
  const { runtime } = await createDevice();
  const historyValue = defineDeviceValue('history', z.string(), '');
  await runtime.deviceValues.set(historyValue, 'When is Ana’s birthday?');
  await updatePreferences(runtime.deviceValues, { language: 'es', theme: 'dark' });
  await deleteAllData(runtime, 'device');
  expect(runtime.deviceValues.get(historyValue)).toBe('');
  expect(runtime.createContext().settings).toMatchObject({
    language: 'es',
    isOnboarded: true,
    theme: 'system',
  });
});

describe('with a notification for a timed task', () => {
  async function createAppWithNotification() {
    const app = await createTestRuntime({
      records: [
        putRecord('task', 'lease', { title: 'Send the lease', dueDate: '2027-01-12', dueTime: '11:00' }),
      ],
      permissions: { notifications: 'granted' },
    });
    await updateNotifications(app.runtime);
    return app;
  }

  test('cancels it in the next plan while it is pending', async () => {
    const { runtime, services } = await createAppWithNotification();
    expect(await services.notifications.listPending()).not.toEqual([]);
    await deleteAllData(runtime, 'device');
    await updateNotifications(runtime);
    expect(await services.notifications.listPending()).toEqual([]);
  });

  test('cancels it when the system still holds it after its time', async () => {
    const { runtime, services, clock } = await createAppWithNotification();
    const pending = await services.notifications.listPending();
    clock.setLocalTime('2027-01-12T11:05');
    Object.assign(services.notifications, { listPending: async () => pending, cancel: jest.fn() });
    await deleteAllData(runtime, 'device');
    expect(services.notifications.cancel).toHaveBeenCalledWith('task:lease:2027-01-12');
  });

  test('dismisses it once it has been delivered', async () => {
    const { runtime, services, clock } = await createAppWithNotification();
    clock.setLocalTime('2027-01-12T11:05');
    expect(services.notifications.listDelivered()).toHaveLength(1);
    await deleteAllData(runtime, 'device');
    expect(services.notifications.listDelivered()).toEqual([]);
  });
});

test('deletes an export that is kept for the app that it was shared with', async () => {
  const { runtime, services } = await createDevice();
  services.files.deleteSharedFiles = jest.fn();
  await deleteAllData(runtime, 'device');
  expect(services.files.deleteSharedFiles).toHaveBeenCalledTimes(1);
});

test('announces that everything changed', async () => {
  const { runtime } = await createDevice();
  const listener = jest.fn();
  runtime.dataChanges.subscribe(listener);
  await deleteAllData(runtime, 'device');
  expect(listener.mock.calls).toEqual([[{ origin: 'local', topics: 'all', isErasure: true }]]);
});

describe('with two synced devices', () => {
  let phone, tablet;
  beforeEach(async () => {
    [phone, tablet] = await createCloudDevices();
    await phone.putNote('a', 'Lease');
    await syncInOrder(phone, tablet);
  });

  test('deleting on one device turns its sync off and spares the other', async () => {
    await deleteAllData(phone.runtime, 'device');
    await syncInOrder(phone, tablet);
    expect([await phone.listTitles(), await tablet.listTitles()]).toEqual([[], ['Lease']]);
    expect(phone.getReport().phase).toBe('disabled');
  });

  test('turning sync on again brings the data back', async () => {
    await deleteAllData(phone.runtime, 'device');
    await phone.engine.setEnabled(true);
    await phone.syncNow();
    expect(await phone.listTitles()).toEqual(['Lease']);
  });

  test('deleting everywhere empties both devices and the cloud', async () => {
    await deleteAllData(phone.runtime, 'everywhere');
    await syncInOrder(tablet, phone);
    expect([await phone.listTitles(), await tablet.listTitles()]).toEqual([[], []]);
    expect((await listAllChanges(phone.services.cloud.server)).records).toMatchObject([{ id: 'erasure' }]);
  });

  test('an edit that the other device had not sent survives', async () => {
    await deleteAllData(phone.runtime, 'everywhere');
    await tablet.putNote('b', 'Groceries');
    await syncInOrder(tablet, phone);
    expect(await phone.listTitles()).toEqual(['Groceries']);
  });

  test('a device that joins later keeps its own data', async () => {
    await deleteAllData(phone.runtime, 'everywhere');
    const laptop = await createDevice();
    await laptop.putNote('c', 'Recipes');
    Object.assign(laptop.services.cloud, { server: phone.services.cloud.server, accountId: 'owner' });
    await syncInOrder(laptop, phone);
    expect(await phone.listTitles()).toEqual(['Recipes']);
  });

  test.each(['offline', 'signedOut', 'accountChanged'])(
    'deleting everywhere deletes nothing when %s',
    async (mode) => {
      phone.environment.failureModes.cloud = mode;
      await expect(deleteAllData(phone.runtime, 'everywhere')).rejects.toMatchObject({ name: 'CloudError' });
      await tablet.syncNow();
      expect([await phone.listTitles(), await tablet.listTitles()]).toEqual([['Lease'], ['Lease']]);
    },
  );
});
