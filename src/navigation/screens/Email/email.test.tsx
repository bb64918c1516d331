import { act, screen, within } from '@testing-library/react-native';

import { pressButton, renderApp } from '../../../../test/renderApp';
import { storeUnreadCount } from '../../../services/mail/storeUnreadCount';

test('says that the count is not available', async () => {
  await renderApp({ path: 'area/email' });
  expect(await screen.findByText('Not available on this device')).toBeOnTheScreen();
});

test('opens the switch of the area when the count is not available', async () => {
  await renderApp({ path: 'area/email' });
  await pressButton('Hide it in Settings');
  expect(await screen.findByRole('switch', { name: 'Email' })).toBeOnTheScreen();
});

test('says "Nothing yet" on Today without a count', async () => {
  await renderApp();
  expect(await within(await screen.findByTestId('card-email')).findByText('Nothing yet')).toBeOnTheScreen();
});

test('shows a stored count with its age', async () => {
  const { runtime } = await renderApp();
  await act(() => storeUnreadCount(runtime, 7, new Date(2027, 0, 12, 8)));
  expect(await screen.findByText('unread · 2 h ago')).toBeOnTheScreen();
});
