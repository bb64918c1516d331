import { act, screen } from '@testing-library/react-native';

import { createFakeCalendar } from '../../../../dev/fakeCalendar';
import { fillField, pressButton, renderApp, waitUntilTextIsGone } from '../../../../test/renderApp';
import { deleteRecord, putRecord } from '../../../domain/records/changes';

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

const tripRecords = [
  putRecord('trip', 'rome', { name: 'Rome', startDate: '2027-02-01', endDate: '2027-02-03' }),
  putRecord('tripItem', 'table', { tripId: 'rome', list: 'todo', text: 'Book a table' }),
  putRecord('tripItem', 'tickets', { tripId: 'rome', list: 'todo', text: 'Print the tickets' }),
];

test('names the trip of a to-do in its result', async () => {
  await renderApp({ records: tripRecords, path: 'search' });
  await fillField('Search everything', 'table');
  expect(await screen.findByRole('button', { name: 'Book a table, Rome · To-dos' })).toBeOnTheScreen();
});

test('opens a trip’s to-do on the to-do list', async () => {
  await renderApp({ records: tripRecords, path: 'search' });
  await fillField('Search everything', 'table');
  await pressButton(/^Book a table/);
  expect(await screen.findByText('Print the tickets')).toBeOnTheScreen();
});

test('stays on the trip after the opened to-do is deleted', async () => {
  const { runtime } = await renderApp({ records: tripRecords, path: 'record/tripItem/table' });
  await screen.findByText('Book a table');
  await act(() => runtime.commitChanges([deleteRecord({ collection: 'tripItem', id: 'table' })]));
  await waitUntilTextIsGone('Book a table');
  expect(screen.getByText('Print the tickets')).toBeOnTheScreen();
});
