import { test as baseTest, expect } from '@playwright/test';

/** A Tuesday. */
const DEFAULT_NOW = '2027-06-08T09:41:00+02:00';

/** Starts a scenario afresh at `path`. The other options are the preview's query parameters. */
export async function openPreview(
  page,
  { path = '', scenario = 'sample', now = DEFAULT_NOW, region = 'IE', ...options } = {},
) {
  const parameters = new URLSearchParams({ scenario, now, region, ...options });
  await page.goto(`/${path}${path.includes('?') ? '&' : '?'}${parameters}`);
  await page.locator('#root [role]').first().waitFor({ state: 'attached', timeout: 120_000 });
}

/** Runs `runTest` with `page`, and fails when the page logs an error meanwhile. */
export async function runWithErrorCheck(page, runTest) {
  const errors = [];
  const recordException = (error) => errors.push(error.message);
  const recordMessage = (message) => message.type() === 'error' && errors.push(message.text());
  page.on('pageerror', recordException).on('console', recordMessage);
  await runTest(page);
  page.off('pageerror', recordException).off('console', recordMessage);
  expect(errors).toEqual([]);
}

/** Playwright's `test`, failing when the page logs an error. */
export const test = baseTest.extend({
  page: ({ page }, runTest) => runWithErrorCheck(page, runTest),
});
