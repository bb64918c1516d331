import { clickButton } from './defineScreenshots';

export const LONG_TITLE =
  'Telecommunications contract: compare the three offers, call customer service and cancel before renewal';
export const LONG_NAME = 'María de los Ángeles Fernández-Villaverde y Echeverría';

/** Saves the record that a form's link fills in. The preview keeps its data and options across the load. */
export async function saveLinkedForm(page, form, parameters, submitLabel) {
  await page.goto(`/form/${form}?${new URLSearchParams(parameters)}`);
  await clickButton(page, submitLabel);
  await page.getByRole('button', { name: submitLabel, exact: true }).waitFor({ state: 'detached' });
}

/** A screenshot state that saves one record in an empty app and shows it in `area`. The first parameter is its name. */
export function buildSavedState({ form, parameters, submitKey = 'common.save', area, isOpened }) {
  return {
    scenario: 'empty',
    async prepare(page, t) {
      await saveLinkedForm(page, form, parameters, t(submitKey));
      await page.goto(`/area/${area}`);
      const row = page.getByTestId('list-pane').getByText(Object.values(parameters)[0]).first();
      await (isOpened ? row.click() : row.waitFor());
    },
  };
}
