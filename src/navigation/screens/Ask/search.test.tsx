import { screen } from '@testing-library/react-native';

import { createFakeCalendar } from '../../../../dev/fakeCalendar';
import { fillField, pressButton, renderApp } from '../../../../test/renderApp';
import { putRecord } from '../../../domain/records/changes';

const records = [putRecord('task', 'lease', { title: 'Send the lease', notes: 'Both copies' })];

test('opens a search result', async () => {
  await renderApp({ records, path: 'search' });
  await fillField('Search everything', 'laese');
  await pressButton(/^Send the lease/);
  expect(await screen.findByText('Both copies')).toBeOnTheScreen();
});

test('says when a search has no results', async () => {
  await renderApp({ records, path: 'search' });
  await fillField('Search everything', '"a" OR (');
  expect(await screen.findByText('No results')).toBeOnTheScreen();
});

test('opens an upcoming event from the search results', async () => {
  const calendar = createFakeCalendar({ scenario: 'empty', language: 'en', failureModes: {} });
  calendar.addEvent({ title: 'School concert', startDate: '2027-03-04', notes: 'Bring a cushion' });
  await renderApp({ path: 'search', permissions: { calendar: 'granted' }, services: { calendar } });
  await fillField('Search everything', 'conc');
  await pressButton(/^School concert/);
  expect(await screen.findByText('Bring a cushion')).toBeOnTheScreen();
});

test('opens a section of an area by its name', async () => {
  await renderApp({ path: 'search' });
  await fillField('Search everything', 'retir');
  await pressButton('Retirement, Money');
  expect(await screen.findByRole('button', { name: 'Make a plan' })).toBeOnTheScreen();
});
