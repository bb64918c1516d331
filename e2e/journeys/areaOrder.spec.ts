import { expect } from '@playwright/test';

import { openPreview, test } from '../preview';

test('dragging an area to the top makes it the first', async ({ page }) => {
  await openPreview(page, { path: 'settings/areas', scenario: 'empty' });
  await page.getByRole('tab', { name: 'Order' }).click();
  const moveUpButton = page.getByRole('button', { name: 'Move Travel up' });
  await moveUpButton.hover();
  const { y, height } = await moveUpButton.boundingBox();
  await page.mouse.move(150, y + height / 2);
  await page.mouse.down();
  await page.waitForTimeout(1000);
  await page.mouse.move(150, 100, { steps: 10 });
  await page.mouse.up();
  await expect(moveUpButton).toBeDisabled();
});
