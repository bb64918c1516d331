import { screen } from '@testing-library/react-native';

import {
  fillField,
  pickDateTime,
  pressButton,
  pressControl,
  renderApp,
  waitUntilTextIsGone,
} from '../../../../test/renderApp';
import { putRecord } from '../../../domain/records/changes';

const records = [putRecord('contentItem', 'desk', { title: 'Desk tour', status: 'drafting' })];

test('creates an idea', async () => {
  const { reader } = await renderApp({ path: 'form/contentItem' });
  await fillField('Title', 'Pricing');
  await fillField('Channel', 'Blog');
  await pressButton('Save');
  await waitUntilTextIsGone('New piece');
  expect(await reader.listRecords('contentItem')).toMatchObject([
    { title: 'Pricing', channel: 'Blog', status: 'idea' },
  ]);
});

test('shows an edit on the detail screen', async () => {
  await renderApp({ records, path: 'record/contentItem/desk' });
  await pressButton('Edit');
  await fillField('Title', 'Studio tour');
  await pressButton('Save');
  expect(await screen.findByText('Studio tour')).toBeOnTheScreen();
});

test('restores a deleted item with Undo', async () => {
  await renderApp({ records, path: 'area/content' });
  await pressButton(/^Desk tour/);
  await pressButton('Delete content');
  await screen.findByText(/^Take each post/);
  await pressButton('Undo');
  expect(await screen.findByText('Desk tour')).toBeOnTheScreen();
});

test('shows an error for a scheduled item without a date', async () => {
  await renderApp({ path: 'form/contentItem?title=Pricing' });
  await pressControl('radio', 'Scheduled');
  await pressButton('Save');
  expect(await screen.findByText('Choose the day it goes out.')).toBeOnTheScreen();
});

test('asks for the date when an undated draft is scheduled', async () => {
  const { reader } = await renderApp({ records, path: 'area/content' });
  await pressButton('Schedule: Desk tour');
  await pickDateTime('Publish date', '2027-01-15');
  await pressButton('Save');
  await screen.findByText('Goes out on Friday');
  expect(await reader.getRecord('contentItem', 'desk')).toMatchObject({ status: 'scheduled' });
});
