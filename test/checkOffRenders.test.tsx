import { screen } from '@testing-library/react-native';

import { putRecord } from '../src/domain/records/changes';
import { pressControl, renderApp, waitUntilTextIsGone } from './renderApp';
import { waitUntilLoaded } from './screenContent';
import { trackTextRenders } from './trackTextRenders';

async function renderLoadedApp(options) {
  const { context } = await renderApp(options);
  await screen.findAllByRole('checkbox');
  await waitUntilLoaded(context.t);
}

test('re-renders only the two counts and their titles when a task is checked off on Today', async () => {
  await renderLoadedApp({ scenario: 'sample' });
  const listRerenderedTexts = trackTextRenders();
  await pressControl('checkbox', 'Send the signed lease');
  await waitUntilTextIsGone('Send the signed lease');
  expect(listRerenderedTexts()).toEqual(['Needs you', '4', 'Tasks', '8 open']);
});

test('re-renders only its row and the card title when a routine is checked off on Today', async () => {
  await renderLoadedApp({ scenario: 'sample' });
  const listRerenderedTexts = trackTextRenders();
  await pressControl('checkbox', 'Read');
  await screen.findByRole('checkbox', { name: 'Read', checked: true });
  expect(listRerenderedTexts()).toEqual(['Routines', 'Read']);
});

test('re-renders no other row when a task is checked off in a long list', async () => {
  const records = Array.from({ length: 60 }, (_, index) =>
    putRecord('task', `task-${index}`, { title: `Errand ${index}`, dueDate: '2027-01-14' }),
  );
  await renderLoadedApp({ records, path: 'area/tasks' });
  const listRerenderedTexts = trackTextRenders();
  await pressControl('checkbox', 'Errand 1');
  await waitUntilTextIsGone('Errand 1');
  expect(listRerenderedTexts().filter((text) => text.startsWith('Errand'))).toEqual([]);
});

test('re-renders only the day that loses its dot when a task is checked off in Calendar', async () => {
  await renderLoadedApp({ scenario: 'sample', path: 'calendar' });
  const listRerenderedTexts = trackTextRenders();
  await pressControl('checkbox', 'Send the signed lease');
  await waitUntilTextIsGone('Send the signed lease');
  expect(listRerenderedTexts().filter((text) => /^\d+$/.test(text))).toEqual(['11']);
});
