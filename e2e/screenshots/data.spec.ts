import { clickButton, defineScreenshots } from './defineScreenshots';

async function pickFile(page, t, path) {
  const fileChooser = page.waitForEvent('filechooser');
  await clickButton(page, t('backup.restore.action'));
  await (await fileChooser).setFiles(path);
}

async function turnLockOn(page, t) {
  await page.getByRole('switch', { name: t('lock.settings.enable') }).click();
  await clickButton(page, 'Simulate Face ID');
}

defineScreenshots('data', {
  lockOff: { path: 'settings/lock' },
  lockOn: { path: 'settings/lock', prepare: turnLockOn },
  locked: {
    path: 'settings/lock',
    async prepare(page, t) {
      await turnLockOn(page, t);
      await page.getByText(t('lock.settings.on.title')).waitFor();
      await page.reload();
      await clickButton(page, t('common.cancel'));
    },
  },
  synced: { path: 'settings/sync' },
  syncOff: { path: 'settings/sync', scenario: 'empty' },
  syncFailed: { path: 'settings/sync', fail: 'cloud:quota' },
  syncOffline: { path: 'settings/sync', scenario: 'offline' },
  accountChanged: {
    path: 'settings/sync',
    async prepare(page, t) {
      await page.getByText(t('sync.phases.synced')).waitFor();
      await page.goto('/settings/sync?fail=cloud:accountChanged');
      await page.getByText(t('sync.icloud.changedTitle')).waitFor();
    },
  },
  backup: { path: 'settings/backup' },
  restorePreview: {
    path: 'settings/backup',
    prepare: (page, t) => pickFile(page, t, 'test/fixtures/export-v1.json'),
  },
  restoreRefused: { path: 'settings/backup', prepare: (page, t) => pickFile(page, t, 'package.json') },
  deleteAll: { path: 'settings/delete' },
  deleteOnlyCopy: { path: 'settings/delete', scenario: 'empty' },
  deleteConfirmation: {
    path: 'settings/delete',
    prepare: (page, t) => clickButton(page, t('backup.deleteAll.actions.everywhere')),
  },
  deleted: {
    path: 'settings/delete',
    async prepare(page, t) {
      await clickButton(page, t('backup.deleteAll.actions.everywhere'));
      await clickButton(page, t('backup.deleteAll.confirm'));
      await page.getByText(t('backup.deleteAll.done')).waitFor();
    },
  },
});
