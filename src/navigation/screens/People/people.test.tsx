import { screen } from '@testing-library/react-native';

import { deleteWithConfirmation } from '../../../../test/deleteWithConfirmation';
import {
  fillField,
  pickDateTime,
  pickOption,
  pressButton,
  pressControl,
  renderApp,
  waitUntilTextIsGone,
} from '../../../../test/renderApp';
import { putRecord } from '../../../domain/records/changes';

const records = [
  putRecord('person', 'ana', {
    name: 'Ana Ruiz',
    birthday: { month: 9, day: 3 },
    reconnectEveryDays: 30,
    phone: '600 000 101',
  }),
  putRecord('interaction', 'call', {
    personId: 'ana',
    type: 'call',
    at: '2026-12-09T17:00:00.000Z',
    note: 'New job',
  }),
];

test('creates a person whose birthday has no year', async () => {
  const { reader } = await renderApp({ path: 'form/person' });
  await fillField('Name', 'Bea');
  await pickOption('Birthday', 'February');
  await fillField('Birthday, day', '29');
  await pressButton('Save');
  await waitUntilTextIsGone('New person');
  expect(await reader.listRecords('person')).toMatchObject([
    { name: 'Bea', birthday: { month: 2, day: 29, year: null } },
  ]);
});

test.each([
  ['Birthday, day', '31', 'That month doesn’t have this day.'],
  ['Birthday, day', '', 'Fill this in to save.'],
  ['Birthday, year', '90', 'Enter a year such as 1990.'],
  ['Birthday, year', '2090', 'That date is still to come. Check the year.'],
  ['Keep in touch every', '6', 'Enter 7 or more.'],
])('shows an error when %s is "%s"', async (label, text, expectedMessage) => {
  await renderApp({ records, path: 'form/person?id=ana' });
  await fillField(label, text);
  await pressButton('Save');
  expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
});

test('shows an added important date on the detail screen', async () => {
  await renderApp({ records, path: 'record/person/ana' });
  await pressButton('Edit');
  await pressButton('Add an important date');
  await fillField('Occasion', 'Name day');
  await pickOption('Date', 'July');
  await fillField('Date, day', '26');
  await pressButton('Save');
  expect(await screen.findByText('July 26')).toBeOnTheScreen();
});

test('removes a birthday', async () => {
  const { reader } = await renderApp({ records, path: 'form/person?id=ana' });
  await pickOption('Birthday', 'None');
  await pressButton('Save');
  await waitUntilTextIsGone('Edit person');
  expect((await reader.getRecord('person', 'ana')).birthday).toBeNull();
});

test('asks before discarding a changed birthday', async () => {
  await renderApp({ records, path: 'form/person?id=ana' });
  await fillField('Birthday, day', '4');
  await pressButton('Close');
  expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
});

test('restores a deleted person and their history with Undo', async () => {
  await renderApp({ records, path: 'area/people' });
  await pressButton(/^Ana Ruiz/);
  await deleteWithConfirmation('Delete person', 'Delete Ana Ruiz?');
  await screen.findByText(/^Add someone to remember/);
  await pressButton('Undo');
  expect(await screen.findByText('Last spoke 34 days ago')).toBeOnTheScreen();
});

test('logs a visit in one tap', async () => {
  await renderApp({ records, path: 'record/person/ana' });
  await pressButton('Log visit');
  expect(await screen.findByText('Last spoke today')).toBeOnTheScreen();
});

test('takes a person off the reconnect list when a call is logged', async () => {
  await renderApp({ records, path: 'area/people' });
  await pressControl('tab', 'Reconnect');
  await pressButton('Log call with Ana Ruiz');
  expect(await screen.findByText('Nobody is waiting')).toBeOnTheScreen();
});

test('logs one visit for a double tap', async () => {
  const { reader } = await renderApp({
    records: [putRecord('person', 'leo', { name: 'Leo' })],
    path: 'record/person/leo',
  });
  await pressButton('Log visit');
  await pressButton('Log visit');
  await screen.findByText('Last spoke today');
  expect(await reader.countRecords('interaction')).toBe(1);
});

test('moves the last contact when its date is corrected', async () => {
  await renderApp({ records, path: 'record/person/ana' });
  await pressButton(/New job/);
  await pickDateTime('Date', '2027-01-11');
  await pressButton('Save');
  expect(await screen.findByText('Last spoke yesterday')).toBeOnTheScreen();
});

test('dials the phone number', async () => {
  const { openedUrls } = await renderApp({ records, path: 'record/person/ana' });
  await pressButton('Call');
  expect(openedUrls).toEqual(['tel:600000101']);
});

test('shows the older part of a long history on request', async () => {
  const calls = [1, 2, 3, 4, 5].map((day) =>
    putRecord('interaction', `call-${day}`, {
      personId: 'ana',
      type: 'call',
      at: `2027-01-0${day}T17:00:00.000Z`,
    }),
  );
  await renderApp({ records: [...records, ...calls], path: 'record/person/ana' });
  await pressButton('Show all');
  expect(await screen.findByText(/New job/)).toBeOnTheScreen();
});
