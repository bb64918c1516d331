import { expect } from '@playwright/test';

import { openPreview, test } from '../preview';

test('captures a task, finds it under Week after a reload, checks it off and undoes that', async ({
  page,
}) => {
  const task = page.getByRole('checkbox', { name: /Call Ana about the lease/ });
  const openWeek = () => page.getByRole('tab', { name: 'Week' }).click();
  await openPreview(page, { scenario: 'empty', language: 'en' });

  await page.getByRole('button', { name: 'Capture' }).click();
  await page
    .getByRole('textbox', { name: 'What’s on your mind?' })
    .pressSequentially('Call Ana about the lease Friday');
  await expect(page.getByRole('radio', { name: 'Task' })).toBeChecked();
  await page.getByRole('button', { name: 'Save' }).click();
  await expect(page.getByText('Task saved for Friday')).toBeVisible();

  await openWeek();
  await expect(task.first()).toBeVisible();

  await page.reload();
  await openWeek();
  await task.first().click();
  await expect(task).toHaveCount(0);

  await page.getByRole('button', { name: 'Undo' }).click();
  await expect(task.first()).not.toBeChecked();
});

test('saves a capture with Return in a wide window', async ({ page }) => {
  await page.setViewportSize({ width: 1180, height: 820 });
  await openPreview(page, { path: 'capture', scenario: 'empty', language: 'en', frame: 'full' });
  await page.getByRole('textbox', { name: 'What’s on your mind?' }).fill('Buy stamps');
  await page.keyboard.press('Enter');
  await expect(page.getByText('Task saved')).toBeVisible();
});
