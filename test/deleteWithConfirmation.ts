import { fireEvent, screen } from '@testing-library/react-native';

import { pressButton } from './renderApp';

/** Presses Delete on a detail screen, then confirms in the sheet titled `question`. */
export async function deleteWithConfirmation(question) {
  await pressButton('Delete');
  await screen.findByText(question);
  await fireEvent.press(screen.getAllByRole('button', { name: 'Delete' }).at(-1));
}
