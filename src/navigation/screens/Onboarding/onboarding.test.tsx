import { screen } from '@testing-library/react-native';

import { pressButton, pressControl, renderApp } from '../../../../test/renderApp';

test('continues in the chosen language', async () => {
  await renderApp({ scenario: 'fresh' });
  await pressControl('radio', 'Español');
  await pressButton('Continuar');
  expect(await screen.findByText('Tu día de un vistazo')).toBeOnTheScreen();
});

test('returns to the language page', async () => {
  await renderApp({ scenario: 'fresh' });
  await pressButton('Continue');
  await pressButton('Back');
  expect(await screen.findByRole('radio', { name: 'Español' })).toBeOnTheScreen();
});

test('requests only the permission that is allowed', async () => {
  const { services } = await renderApp({ scenario: 'fresh' });
  await pressButton('Continue');
  await pressButton('Skip');
  await pressButton('Allow reminders');
  await screen.findByRole('button', { name: 'Allow health data' });
  expect(services.permissions.statuses).toEqual({ reminders: 'granted' });
});

test('moves on after a permission is denied', async () => {
  const { environment } = await renderApp({ scenario: 'fresh' });
  environment.failureModes.permissions = 'deny';
  await pressButton('Continue');
  await pressButton('Allow calendar');
  expect(await screen.findByRole('button', { name: 'Allow reminders' })).toBeOnTheScreen();
});

test('leaves out a permission that the device does not have', async () => {
  await renderApp({ scenario: 'fresh', permissions: { reminders: 'unavailable' } });
  await screen.findByLabelText('Step 1 of 6');
  await pressButton('Continue');
  await pressButton('Skip');
  expect(await screen.findByRole('button', { name: 'Allow health data' })).toBeOnTheScreen();
});
