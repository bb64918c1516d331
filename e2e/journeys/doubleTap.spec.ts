import { expect } from '@playwright/test';

import { PERMISSIONS } from '../../src/services/permissionService';
import { openPreview, test } from '../preview';
import { clickButton } from '../screenshots/defineScreenshots';

const getButton = (page, name) => page.getByRole('button', { name, exact: true });

/**
 * Taps a button, and the same point again 100 ms after the button has gone. The taps run in the page,
 * so that a busy machine cannot stretch the interval.
 */
async function doubleTapButton(page, name) {
  await getButton(page, name).click({ trial: true });
  await getButton(page, name).evaluate(async (button) => {
    const { x, y, width, height } = button.getBoundingClientRect();
    const tapPoint = () => document.elementFromPoint(x + width / 2, y + height / 2).click();
    tapPoint();
    while (button.isConnected) await new Promise(requestAnimationFrame);
    await new Promise((resolve) => setTimeout(resolve, 100));
    tapPoint();
    await new Promise(requestAnimationFrame);
  });
}

test('a double tap on Continue does not skip the first permission', async ({ page }) => {
  await openPreview(page, { scenario: 'fresh' });
  await doubleTapButton(page, 'Continue');
  await expect(getButton(page, 'Allow calendar')).toBeVisible();
});

test('a double tap on Skip skips one permission', async ({ page }) => {
  await openPreview(page, { scenario: 'fresh' });
  await clickButton(page, 'Continue');
  await doubleTapButton(page, 'Skip');
  await expect(getButton(page, 'Allow reminders')).toBeVisible();
});

test('a double tap on the last Skip does not open Capture', async ({ page }) => {
  await openPreview(page, { scenario: 'fresh' });
  await clickButton(page, 'Continue');
  for (let skipCount = 1; skipCount < PERMISSIONS.length; skipCount++) await clickButton(page, 'Skip');
  await doubleTapButton(page, 'Skip');
  expect(await page.getByRole('dialog').count()).toBe(0);
});

test('a double tap on Save does not open Capture again', async ({ page }) => {
  await openPreview(page, { scenario: 'empty' });
  await clickButton(page, 'Capture');
  await page.getByRole('textbox').fill('Buy stamps');
  await doubleTapButton(page, 'Save');
  expect(await page.getByRole('dialog').count()).toBe(0);
});
