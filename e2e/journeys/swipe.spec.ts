import { expect } from '@playwright/test';

import { openPreview, test } from '../preview';

for (const [direction, distance, expectedToast] of [
  ['right', 140, 'Done: Fix the bike’s rear brake'],
  ['left', -140, 'Task deleted'],
]) {
  test(`swiping a task ${direction} shows "${expectedToast}"`, async ({ page }) => {
    await page.setViewportSize({ width: 390, height: 1400 });
    await openPreview(page, { path: 'area/tasks' });
    const row = page.getByTestId('list-pane').getByRole('button', { name: /^Fix the bike/ });
    await row.hover();
    const { x, y, width, height } = await row.boundingBox();
    await page.mouse.down();
    await page.mouse.move(x + width / 2 + distance, y + height / 2, { steps: 10 });
    await page.mouse.up();
    await expect(page.getByRole('status')).toContainText(expectedToast);
  });
}
