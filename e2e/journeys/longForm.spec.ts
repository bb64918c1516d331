import { expect } from '@playwright/test';

import { openPreview, test } from '../preview';

// The browser shows no keyboard. This is the part of a small phone that a keyboard leaves free.
const ABOVE_KEYBOARD = { width: 320, height: 300 };

test('the focused field stays in view when the sheet shrinks', async ({ page }) => {
  await openPreview(page, { path: 'form/bill' });
  const notes = page.getByRole('textbox', { name: 'Notes' });
  await notes.click();
  await page.setViewportSize(ABOVE_KEYBOARD);
  await expect(notes).toBeInViewport({ ratio: 1 });
});

test('Save scrolls to the error of a date field', async ({ page }) => {
  await page.setViewportSize(ABOVE_KEYBOARD);
  await openPreview(page, { path: 'form/trip?name=Porto&startDate=2027-07-10&endDate=2027-07-08' });
  await page.getByRole('button', { name: 'Save' }).click();
  await expect(page.getByRole('alert')).toBeInViewport({ ratio: 1 });
});
