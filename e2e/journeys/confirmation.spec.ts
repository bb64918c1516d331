import { expect } from '@playwright/test';

import { openPreview, test } from '../preview';

// The sheet is in place at once, so its button can lie under the finger.
test.use({ reducedMotion: 'reduce' });

test('the second tap of a double tap does not answer a confirmation', async ({ page }) => {
  await openPreview(page, { path: 'settings/delete' });
  // The taps run in the page, so that a busy machine cannot stretch the interval.
  await page.getByRole('button', { name: 'Delete everywhere' }).evaluate(async (button) => {
    const findConfirmButton = () => document.querySelector('[aria-label="Delete everything"]');
    button.click();
    while (!findConfirmButton()) await new Promise(requestAnimationFrame);
    await new Promise((resolve) => setTimeout(resolve, 100));
    const { x, y, width, height } = findConfirmButton().getBoundingClientRect();
    document.elementFromPoint(x + width / 2, y + height / 2).click();
    await new Promise(requestAnimationFrame);
  });
  expect(await page.getByRole('button', { name: 'Delete everything' }).count()).toBe(1);
});
