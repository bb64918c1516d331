import { screen, waitFor } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { pressButton, renderApp } from '../../../test/renderApp';

/** The Ask tab is the smallest screen to have beneath the form. */
async function renderForm(path, databaseFailureMode) {
  const app = await renderApp({ path: 'ask' });
  await screen.findByTestId('tab-bar');
  app.environment.failureModes.database = databaseFailureMode;
  await app.openLink(path);
}

test('a form whose record does not load can be closed', async () => {
  await renderForm('form/task?id=lease', 'hang');
  await pressButton('Close');
  await waitFor(() => expect(screen.queryByText('Edit')).toBeNull());
});

test('a link field whose choices fail to load offers Retry', async () => {
  await renderForm('form/tripItem?tripId=lisbon', 'error');
  expect(await screen.findByRole('button', { name: 'Retry' })).toBeOnTheScreen();
});

test('a field’s error is announced to the screen reader', async () => {
  await renderForm('form/task');
  await pressButton('Save');
  await waitFor(() =>
    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith('Fill this in to save.'),
  );
});
