import AxeBuilder from '@axe-core/playwright';
import { expect } from '@playwright/test';

import { getTranslator } from '../../src/services/localization';
import { openPreview } from '../preview';
import { test } from './reusedPage';

const VARIANTS = [
  {
    variant: 'light-en',
    theme: 'light',
    language: 'en',
    region: 'IE',
    viewport: { width: 390, height: 844 },
  },
  { variant: 'dark-es', theme: 'dark', language: 'es', region: 'ES', viewport: { width: 390, height: 844 } },
  {
    variant: 'narrow-es',
    theme: 'light',
    language: 'es',
    region: 'ES',
    viewport: { width: 320, height: 640 },
  },
  {
    variant: 'large-en',
    theme: 'dark',
    language: 'en',
    region: 'US',
    fontScale: '2',
    viewport: { width: 390, height: 844 },
  },
];
const SETTLE_MS = 400;
const SCANNED_VARIANT_COUNT = 2;

/** A page renders its body after its header, and then its queries and animations run. */
async function waitUntilSettled(page) {
  const waitUntilIdle = () =>
    page.evaluate(() => new Promise((resolve) => requestIdleCallback(resolve, { timeout: 5000 })));
  await waitUntilIdle();
  await page.waitForTimeout(SETTLE_MS);
  await waitUntilIdle();
}

async function listSeriousViolations(page) {
  // Legacy mode scans inside the page instead of opening a second one. The app has no frames.
  const scan = new AxeBuilder({ page }).setLegacyMode().options({ resultTypes: ['violations'] });
  const { violations } = await scan.analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html.slice(0, 200)}`));
}

/** The controls that are smaller than 44 points in either direction. */
function listSmallTargets(page) {
  const controls = page.locator(
    '[role=button], [role=tab], [role=checkbox], [role=radio], [role=switch], [role=link]',
  );
  return controls.evaluateAll((elements) =>
    elements
      .filter(({ offsetWidth, offsetHeight }) => offsetWidth > 0 && Math.min(offsetWidth, offsetHeight) < 44)
      .map(
        ({ ariaLabel, textContent, offsetWidth, offsetHeight }) =>
          `${ariaLabel ?? textContent}: ${offsetWidth}×${offsetHeight}`,
      ),
  );
}

/**
 * Writes `screenshots/<feature>/<name>.<variant>.png` for each state, and checks the first two variants with axe and for small targets.
 * A state holds the options of `openPreview`, and optionally `height` (for a long screen) and
 * `prepare(page, t)`, which brings the screen into that state in either language.
 */
export function defineScreenshots(feature, states, variants = VARIANTS) {
  for (const [name, { prepare, height, ...stateOptions }] of Object.entries(states)) {
    for (const [variantIndex, { variant, viewport, ...variantOptions }] of variants.entries()) {
      test(`${feature} ${name} ${variant}`, async ({ page }) => {
        await page.setViewportSize({ ...viewport, height: height ?? viewport.height });
        await openPreview(page, { ...variantOptions, ...stateOptions });
        const { t } = getTranslator(variantOptions.language);
        await prepare?.(page, t);
        await waitUntilSettled(page);
        if (!/hang|slow/.test(stateOptions.fail ?? '')) await expect(findSkeletons(page, t)).toHaveCount(0);
        await page.screenshot({ path: `screenshots/${feature}/${name}.${variant}.png` });
        if (variantIndex >= SCANNED_VARIANT_COUNT) return;
        expect([...(await listSeriousViolations(page)), ...(await listSmallTargets(page))]).toEqual([]);
      });
    }
  }
}

export function clickButton(page, name) {
  return page.getByRole('button', { name, exact: true }).last().click();
}

export function findSkeletons(page, t) {
  return page.getByRole('progressbar', { name: t('common.loading'), exact: true });
}
