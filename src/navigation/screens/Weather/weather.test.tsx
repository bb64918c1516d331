import { screen, within } from '@testing-library/react-native';

import {
  fillField,
  pressButton,
  pressControl,
  renderApp,
  waitUntilTextIsGone,
} from '../../../../test/renderApp';
import { putRecord } from '../../../domain/records/changes';

const permissions = { location: 'granted' };
const records = [putRecord('weatherRule', 'rain', { metric: 'rainChance', op: '>', value: 60 })];

test('leads from an empty card to a forecast for the device’s area', async () => {
  await renderApp();
  await pressButton('Set location');
  await pressButton(/^Use my location/);
  expect(await screen.findByText('Madrid · just now')).toBeOnTheScreen();
});

test('shows the forecast for a city found by its Spanish name when location is denied', async () => {
  await renderApp({ path: 'area/weather', permissions: { location: 'denied' } });
  await pressButton('Choose a city');
  await fillField('Search for a city', 'londres');
  await pressButton('London, United Kingdom');
  await screen.findByText('Updated just now');
  expect(screen.getByText('London')).toBeOnTheScreen();
});

test('lists a triggered rule under Needs you', async () => {
  await renderApp({ records, permissions });
  expect(
    await screen.findByRole('button', { name: '80% chance of rain, Above your 60% alert' }),
  ).toBeOnTheScreen();
});

test('offers Retry on the card when the first fetch fails', async () => {
  const fetch = () => Promise.reject(new Error('Network request failed'));
  await renderApp({ permissions, services: { weather: { fetch } } });
  await screen.findByText('Can’t reach the forecast. Check your connection.');
  expect(within(screen.getByTestId('card-weather')).getByRole('button', { name: 'Retry' })).toBeOnTheScreen();
});

test('stores a threshold typed in °F as °C', async () => {
  const { reader } = await renderApp({ path: 'form/weatherRule' });
  await pressControl('radio', 'Day’s high');
  await fillField('Threshold', '86');
  await pressButton('Save');
  await waitUntilTextIsGone('New alert');
  expect(await reader.listRecords('weatherRule')).toMatchObject([{ metric: 'tempHigh', op: '>', value: 30 }]);
});

test('suggests a new threshold when the metric changes', async () => {
  await renderApp({ path: 'form/weatherRule' });
  await fillField('Threshold', '75');
  await pressControl('radio', 'Day’s low');
  expect(screen.getByLabelText('Threshold')).toHaveDisplayValue('32');
});

test('explains a threshold that is out of range', async () => {
  await renderApp({ path: 'form/weatherRule' });
  await fillField('Threshold', '140');
  await pressButton('Save');
  expect(await screen.findByText('Enter a value between 0% and 100%.')).toBeOnTheScreen();
});

test('deletes a rule from its editor', async () => {
  await renderApp({ records, permissions, path: 'area/weather' });
  await pressButton(/^Chance of rain above 60%/);
  await pressButton('Delete');
  expect(await screen.findByText('Get a heads-up for rain, heat, frost or wind.')).toBeOnTheScreen();
});
