import { expect } from '@playwright/test';

import { PERMISSIONS } from '../../src/services/permissionService';
import { clickButton } from '../screenshots/defineScreenshots';

export function getVisibleText(page, text) {
  return page.getByText(text).filter({ visible: true }).first();
}

/** Launches the app again at `path` with its data. `parameters` are those of the preview, such as `now`. */
export function relaunchApp(page, path, parameters = {}) {
  return page.goto(`/${path}?${new URLSearchParams(parameters)}`);
}

export async function completeOnboarding({ page, t }) {
  await clickButton(page, t('onboarding.continue'));
  for (const permission of PERMISSIONS) await clickButton(page, t(`onboarding.pages.${permission}.allow`));
  await expect(page.getByRole('tab', { name: t('today.horizons.week') })).toBeVisible();
}

export async function importContacts({ page, t }) {
  await relaunchApp(page, 'area/people');
  await clickButton(page, t('imports.importContacts'));
  await page.getByText(t('imports.sources.contacts.detail')).click();
  await clickButton(page, t('imports.preview.confirm'));
  await clickButton(page, t('imports.result.open', { area: t('areas.people') }));
  await expect(getVisibleText(page, 'Carmen Vidal')).toBeVisible();
}

export async function captureEntry({ page, t }, expectedKind, text) {
  const input = page.getByRole('textbox', { name: t('capture.inputLabel') });
  await clickButton(page, t('tabs.capture'));
  await input.fill(text);
  await expect(page.getByRole('radio', { checked: true }), text).toHaveAccessibleName(
    t(`capture.targets.${expectedKind}`),
  );
  await clickButton(page, t('common.save'));
  await expect(input).toBeHidden();
}

export async function addRoutine({ page, t }, title) {
  await relaunchApp(page, 'area/routines');
  await clickButton(page, t('routines.add'));
  await page.getByRole('textbox', { name: t('fields.title') }).fill(title);
  await clickButton(page, t('common.save'));
  await expect(page.getByRole('dialog')).toBeHidden();
}

/** Resolves once the write is done, so that a relaunch cannot interrupt it. */
export async function checkOffItem({ page, t }, name) {
  await page.getByRole('checkbox', { name }).first().click();
  await expect(page.getByRole('button', { name: t('common.undo') })).toBeVisible();
}

export async function askQuestion({ page, t }, question, expectedAnswer) {
  await page.getByRole('textbox', { name: t('ask.inputLabel') }).fill(question);
  await clickButton(page, t('ask.send'));
  await expect(getVisibleText(page, expectedAnswer)).toBeVisible();
}

/** Resolves to the path of the exported file. */
export async function exportData({ page, t }) {
  await relaunchApp(page, 'settings/backup');
  const download = page.waitForEvent('download');
  await clickButton(page, t('backup.export.action'));
  return (await download).path();
}

export async function deleteAllData({ page, t }) {
  await relaunchApp(page, 'settings/delete');
  await clickButton(page, t('backup.deleteAll.actions.device'));
  await clickButton(page, t('backup.deleteAll.confirm'));
  await expect(page.getByText(t('backup.deleteAll.done'))).toBeVisible();
}

export async function restoreData({ page, t }, filePath) {
  await relaunchApp(page, 'settings/backup');
  const fileChooser = page.waitForEvent('filechooser');
  await clickButton(page, t('backup.restore.action'));
  await (await fileChooser).setFiles(filePath);
  await clickButton(page, t('backup.preview.restore'));
  await expect(page.getByText(t('backup.restore.done'))).toBeVisible();
}
