// Times the interface on the production export with 50,000 records. It reports, and asserts no duration.
import { expect, test } from '@playwright/test';

import { openPreview } from '../preview';

const RUN_COUNT = 5;
const SETTLE_MS = 1500;

const getMedian = (values) =>
  Math.round([...values].sort((left, right) => left - right)[Math.floor(values.length / 2)]);

/** Runs in the page: records, for each input, the time to the next painted frame. */
function observeInputs() {
  for (const type of ['click', 'input', 'wheel']) {
    const recordPaint = ({ timeStamp }) =>
      requestAnimationFrame(() => setTimeout(() => (window.inputToPaintMs = performance.now() - timeStamp)));
    addEventListener(type, recordPaint, { capture: true, passive: true });
  }
  window.longestTaskMs = 0;
  new PerformanceObserver((list) => {
    window.longestTaskMs = Math.max(
      window.longestTaskMs,
      ...list.getEntries().map(({ duration }) => duration),
    );
  }).observe({ type: 'longtask' });
}

test('times each interaction', async ({ page }) => {
  test.setTimeout(600_000);
  const samples = {};

  async function measure(name, interact) {
    await page.evaluate(() => (window.longestTaskMs = 0));
    await interact();
    await page.waitForTimeout(SETTLE_MS);
    (samples[name] ??= []).push(await page.evaluate(() => [window.inputToPaintMs, window.longestTaskMs]));
  }
  // A CSS locator, because a role query walks the page and would count as a long task.
  const findControl = (label) => page.locator(`[aria-label="${label}"]:visible`).last();
  const selectTab = (label) => page.locator(`[data-testid=tab-bar] [aria-label="${label}"]`).click();

  await page.addInitScript(observeInputs);
  await openPreview(page, { scenario: 'large' });
  await page.getByTestId('needs-you').waitFor({ state: 'attached' });
  const launchMs = await page.evaluate(
    () => performance.now() - performance.getEntriesByName('services-ready')[0].startTime,
  );
  await page.waitForTimeout(5000);

  for (let runIndex = 0; runIndex < RUN_COUNT; runIndex++) {
    for (const tab of ['Calendar', 'Ask', 'Areas', 'Today'])
      await measure(`tab ${tab}`, () => selectTab(tab));
    for (const horizon of ['Week', 'Month', 'Year', 'Today']) {
      await measure(`horizon ${horizon}`, () =>
        page.locator(`[aria-label="Time span"] [aria-label="${horizon}"]`).click(),
      );
    }
    await measure('check-off', () => page.locator('[data-testid=needs-you] [role=checkbox]').first().click());
  }

  await measure('open Capture', () => findControl('Capture').click());
  await page.keyboard.type('Call Ana about the lease ');
  for (const key of 'Friday') await measure('Capture keystroke', () => page.keyboard.type(key));
  await findControl('Close').click();

  await measure('open Search', () => findControl('Search').click());
  for (const key of 'dentist') await measure('Search keystroke', () => page.keyboard.type(key));
  await findControl('Back').click();

  await measure('open Tasks', () => findControl('Tasks').click());
  await findControl('Done').click();
  await page.mouse.move(195, 500);
  for (let runIndex = 0; runIndex < 3 * RUN_COUNT; runIndex++)
    await measure('scroll of done tasks', () => page.mouse.wheel(0, 500));

  const rows = Object.entries(samples).map(([name, runs]) => ({
    name,
    firstPaintMs: Math.round(runs[0][0]),
    medianPaintMs: getMedian(runs.map(([paintMs]) => paintMs)),
    medianLongestTaskMs: getMedian(runs.map(([, taskMs]) => taskMs)),
  }));
  const session = await page.context().newCDPSession(page);
  await session.send('HeapProfiler.collectGarbage');
  const { usedSize } = await session.send('Runtime.getHeapUsage');
  console.table(rows);
  console.log(JSON.stringify({ launchMs: Math.round(launchMs), heapMb: Math.round(usedSize / 1e6) }));
  expect(rows.filter(({ medianPaintMs }) => Number.isNaN(medianPaintMs))).toEqual([]);
});
