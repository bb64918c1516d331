import { act, screen } from '@testing-library/react-native';

import { renderApp } from '../../../../test/renderApp';
import { forecastRequestsValue } from '../../../services/weather/weatherValues';

test('says when no forecast has been requested', async () => {
  await renderApp({ path: 'settings/privacy' });
  expect(await screen.findByText('No forecast has been requested from this device.')).toBeOnTheScreen();
});

test('shows the coordinates as they were sent, whatever the language', async () => {
  const { runtime } = await renderApp({ path: 'settings/privacy', language: 'es' });
  const request = { lat: 40.4, lon: -3.7, at: '2027-01-12T14:00:00.000Z' };
  await act(() => runtime.deviceValues.set(forecastRequestsValue, [request]));
  expect(await screen.findByText('Latitud 40.4, longitud -3.7')).toBeOnTheScreen();
});
