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

/** Playwright's `test`, failing when the page logs an error. */
export const test = baseTest.extend({
  page: async ({ page }, runTest) => {
    const errors = [];
    page.on('pageerror', (error) => errors.push(error.message));
    page.on('console', (message) => message.type() === 'error' && errors.push(message.text()));
    await runTest(page);
    expect(errors).toEqual([]);
  },
});
