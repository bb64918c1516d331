import { act, screen, waitFor } from '@testing-library/react-native';

import { createPickedFile } from '../../../../dev/fakeFiles';
import { pressButton, pressControl, renderApp } from '../../../../test/renderApp';
import { putRecord } from '../../../domain/records/changes';
import { deleteAllData } from '../../../services/backup/deleteAllData';
import { updateLockSettings } from '../../../services/lock/lockSettings';

const records = [putRecord('note', 'n', { title: 'Gift ideas' })];

async function renderWithCancelledPrompt(path) {
  const app = await renderApp({ path, records });
  await screen.findByRole('button', { name: 'Back' });
  await act(() => updateLockSettings(app.services.lock, { lockEnabled: true }));
  app.services.lock.authenticationResult = 'cancelled';
  return app;
}

async function renderSyncedApp() {
  const app = await renderApp({ path: 'settings/sync', records });
  await screen.findByText('Sync off');
  app.services.cloud.accountId = 'owner';
  await pressButton('Check again');
  await screen.findByText('Up to date');
  return app;
}

describe('app lock', () => {
  async function turnLockOn() {
    const { services } = await renderApp({ path: 'settings/lock' });
    await pressControl('switch', 'Lock Mirador');
    await screen.findByText('Only you can open Mirador');
    return services.lock;
  }

  test('prompts before it turns on', async () => {
    expect((await turnLockOn()).promptReasons).toEqual(['Change app lock']);
  });

  test('keeps health records hidden when it turns on', async () => {
    expect((await turnLockOn()).settings).toEqual({ lockEnabled: true, includeHealthInVoice: false });
  });

  test.each(['Lock Mirador', 'Include Health Records'])(
    'a cancelled prompt leaves "%s" unchanged',
    async (name) => {
      const { services } = await renderWithCancelledPrompt('settings/lock');
      await pressControl('switch', name);
      expect(services.lock.settings).toEqual({ lockEnabled: true, includeHealthInVoice: false });
    },
  );

  test('a cancelled prompt exports nothing', async () => {
    const { services } = await renderWithCancelledPrompt('settings/backup');
    await pressButton('Export all data');
    await screen.findByRole('button', { name: 'Export all data', busy: false });
    expect([services.lock.promptReasons, services.files.sharedFiles]).toEqual([['Export your data'], []]);
  });

  test('a cancelled prompt deletes nothing', async () => {
    const { reader, services } = await renderWithCancelledPrompt('settings/delete');
    await pressButton('Delete from this device');
    await pressButton('Delete everything');
    expect([services.lock.promptReasons, await reader.countRecords('note')]).toEqual([
      ['Delete all your data'],
      1,
    ]);
  });
});

describe('sync', () => {
  test('says what to do when the storage is full', async () => {
    const { environment, runtime } = await renderSyncedApp();
    environment.failureModes.cloud = 'quota';
    await act(() => runtime.commitChanges([putRecord('note', 'm', { title: 'Lease' })]));
    await pressButton('Sync now');
    expect(await screen.findByText(/Your iCloud storage is full/)).toBeOnTheScreen();
  });

  test('asks before it syncs with another account', async () => {
    const { services } = await renderSyncedApp();
    services.cloud.accountId = 'other';
    await pressButton('Sync now');
    await pressButton('Merge and sync');
    expect(await screen.findByText('Up to date')).toBeOnTheScreen();
  });

  test('reports a corrupt record', async () => {
    const { services } = await renderSyncedApp();
    services.cloud.server.putPayload('x', '{');
    await pressButton('Sync now');
    expect(await screen.findByText('1 item can’t be read')).toBeOnTheScreen();
  });

  test('can be turned off', async () => {
    await renderSyncedApp();
    await pressControl('switch', 'Sync with iCloud');
    expect(await screen.findByText('Sync off')).toBeOnTheScreen();
  });
});

describe('export, restore and delete', () => {
  test('restores an export after a preview', async () => {
    const { runtime, reader, services } = await renderApp({ path: 'settings/backup', records });
    await pressButton('Export all data');
    await waitFor(() =>
      expect(services.files.sharedFiles).toMatchObject([{ name: 'mirador-2027-01-12.json' }]),
    );
    await act(() => deleteAllData(runtime, 'device'));
    await pressButton('Choose a file');
    await screen.findByText('Copy from January 12, 2027');
    await pressButton('Restore');
    await screen.findByRole('button', { name: 'Choose a file' });
    expect(await reader.listRecords('note')).toMatchObject([{ title: 'Gift ideas' }]);
  });

  test('gives the reason for refusing a file', async () => {
    const { services } = await renderApp({ path: 'settings/backup' });
    services.files.fileToPick = createPickedFile('contacts.csv', 'name\nAna');
    await pressButton('Choose a file');
    expect(await screen.findByText(/isn’t a Mirador export/)).toBeOnTheScreen();
  });

  test('deletes everything after a confirmation', async () => {
    const { reader } = await renderApp({ path: 'settings/delete', records });
    await pressButton('Delete from this device');
    await pressButton('Delete everything');
    await screen.findByText('All data deleted');
    expect(await reader.countRecords('note')).toBe(0);
  });
});
