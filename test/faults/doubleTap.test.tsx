import { act, fireEvent, waitFor } from '@testing-library/react-native';

import { formRoutes, renderFilledForm } from './formFixtures';

/** One `act` defers rendering, as a busy JavaScript thread does, so the second tap meets an enabled button. */
function pressTwiceBeforeRender(button) {
  return act(async () => {
    await fireEvent.press(button);
    await fireEvent.press(button);
  });
}

test.each(formRoutes)('$name saves once and closes on a double tap', async (route) => {
  const { submitButton, countSaved } = await renderFilledForm(route);
  await pressTwiceBeforeRender(submitButton);
  await waitFor(() => expect(submitButton).not.toBeOnTheScreen());
  expect(await countSaved()).toBe(1);
});
