import { test as baseTest } from '@playwright/test';

import { runWithErrorCheck } from '../preview';

// Chromium does not free SQLite's WebAssembly memory on a reload, and runs out after some hundreds of them.
const MAX_PAGE_USE_COUNT = 50;

/**
 * Tests share a page, which starts the app three times as fast as a new one because the bundle stays
 * compiled. Every state still reloads the page and seeds its scenario afresh.
 */
export const test = baseTest.extend({
  acquirePage: [
    async ({ browser }, runWorker, { project }) => {
      const { baseURL, timezoneId, reducedMotion } = project.use;
      let page;
      let useCount = 0;
      await runWorker(async () => {
        if (useCount % MAX_PAGE_USE_COUNT === 0) {
          await page?.context().close();
          page = await (await browser.newContext({ baseURL, timezoneId, reducedMotion })).newPage();
        }
        useCount += 1;
        return page;
      });
      await page?.context().close();
    },
    { scope: 'worker' },
  ],
  async page({ acquirePage }, runTest) {
    const page = await acquirePage();
    // The pointer of the previous state would hover over a control.
    await page.mouse.move(-1, -1);
    await runWithErrorCheck(page, runTest);
  },
});
