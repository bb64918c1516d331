import { fireEvent, screen, userEvent } from '@testing-library/react-native';

/** Presses Delete on a detail screen, then confirms in the sheet titled `question`. */
export async function deleteWithConfirmation(question) {
  // `fireEvent` would await the handler, which resolves only once the question has been answered.
  await userEvent.press(await screen.findByRole('button', { name: 'Delete' }));
  await screen.findByText(question);
  await fireEvent.press(screen.getAllByRole('button', { name: 'Delete' }).at(-1));
}
