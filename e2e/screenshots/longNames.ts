import { clickButton } from './defineScreenshots';

export const LONG_NAME = 'Internationalization workshop with the Schwarzenbach-Etxeberria family';

/**
 * A `prepare` function that opens a form with the button `addKey`, fills its fields and saves it.
 * `addKey` and the keys of `values` are translation keys.
 */
export function createRecord(addKey, values) {
  return async (page, t) => {
    await clickButton(page, t(addKey));
    for (const [labelKey, value] of Object.entries(values)) {
      await page.getByRole('textbox', { name: t(labelKey), exact: true }).fill(value);
    }
    await clickButton(page, t('common.save'));
    await page
      .getByRole('textbox', { name: t(Object.keys(values)[0]), exact: true })
      .waitFor({ state: 'hidden' });
  };
}
