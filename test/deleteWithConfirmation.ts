import { fireEvent, screen } from '@testing-library/react-native';

import { pressButton } from './renderApp';

/** Presses `label` on a detail screen, then confirms in the sheet titled `question`. */
export async function deleteWithConfirmation(label, question) {
  await pressButton(label);
  await screen.findByText(question);
  await fireEvent.press(screen.getAllByRole('button', { name: /^Delete/ }).at(-1));
}
