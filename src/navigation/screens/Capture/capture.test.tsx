import { screen, waitFor } from '@testing-library/react-native';

import { createFakeClassifier } from '../../../../test/fakeClassifier';
import { fillField, pickDateTime, pressButton, pressControl, renderApp } from '../../../../test/renderApp';
import { putRecord } from '../../../domain/records/changes';

const INPUT_LABEL = 'What’s on your mind?';
const records = [putRecord('person', 'ana', { name: 'Ana Ruiz' })];

async function openCapture(text, options = {}) {
  const app = await renderApp({ path: 'capture', ...options });
  await fillField(INPUT_LABEL, text);
  return app;
}

async function saveCapture() {
  await pressButton('Save');
  await screen.findByRole('button', { name: 'Undo' });
}

test.each([
  ['empty', '  '],
  ['over the limit', 'a'.repeat(2001)],
])('disables Save while the text is %s', async (_, text) => {
  await openCapture(text);
  expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
});

test('counts the characters near the limit', async () => {
  await openCapture('a'.repeat(1900));
  expect(screen.getByText('1,900 / 2,000')).toBeOnTheScreen();
});

test('saves as the kind that the user chooses', async () => {
  const { reader } = await openCapture('Buy a boat');
  await pressControl('radio', 'Idea');
  await saveCapture();
  expect(await reader.listRecords('note')).toMatchObject([{ kind: 'idea', title: 'Buy a boat' }]);
});

test('saves the date that the user picks on the chip', async () => {
  const { reader } = await openCapture('Buy stamps Friday');
  await pickDateTime('Date', '2027-01-20');
  await saveCapture();
  expect(await reader.listRecords('task')).toMatchObject([{ title: 'Buy stamps', dueDate: '2027-01-20' }]);
});

test('returns the date words to the title when the date is removed', async () => {
  const { reader } = await openCapture('Watch Freaky Friday');
  await pressButton('Clear Date');
  await saveCapture();
  expect(await reader.listRecords('task')).toMatchObject([{ title: 'Watch Freaky Friday', dueDate: null }]);
});

test('saves the author that the user adds to a quote', async () => {
  const { reader } = await openCapture('“Well begun is half done”');
  await pressButton('Author: None');
  await fillField('Author', 'Aristotle');
  await saveCapture();
  expect(await reader.listRecords('note')).toMatchObject([{ kind: 'quote', body: 'Aristotle' }]);
});

test('unlinks a person whose chip is removed', async () => {
  const { reader } = await openCapture('Call Ana', { records });
  await pressButton('Clear Person');
  await saveCapture();
  expect(await reader.listRecords('task')).toMatchObject([{ personId: null }]);
});

test('removes the saved record with Undo', async () => {
  const { reader } = await openCapture('Buy stamps');
  await saveCapture();
  await pressButton('Undo');
  await waitFor(async () => expect(await reader.listRecords('task')).toEqual([]));
});

test('saves once on a double tap', async () => {
  const { reader, runtime } = await openCapture('Buy stamps');
  const releaseLock = await runtime.writeLock.acquire();
  await pressButton('Save');
  await pressButton('Save');
  releaseLock();
  await screen.findByRole('button', { name: 'Undo' });
  expect(await reader.countRecords('task')).toBe(1);
});

test('keeps a dismissed draft', async () => {
  await openCapture('Half a thought');
  await pressButton('Close');
  await pressButton('Capture');
  expect(await screen.findByLabelText(INPUT_LABEL)).toHaveDisplayValue('Half a thought');
});

test('opens empty after a save', async () => {
  await openCapture('Buy stamps');
  await saveCapture();
  await pressButton('Capture');
  expect(await screen.findByLabelText(INPUT_LABEL)).toHaveDisplayValue('');
});

test('keeps an earlier draft when a link brings its own text', async () => {
  const { openLink } = await openCapture('Half a thought');
  await openLink('capture?text=Buy%20stamps');
  await screen.findByDisplayValue('Buy stamps');
  await saveCapture();
  await pressButton('Capture');
  expect(await screen.findByLabelText(INPUT_LABEL)).toHaveDisplayValue('Half a thought');
});

test('keeps the text when the write fails', async () => {
  const { database } = await openCapture('Buy stamps');
  await database.execAsync('PRAGMA query_only = ON');
  await pressButton('Save');
  await screen.findByText(/^Couldn’t save/);
  expect(screen.getByLabelText(INPUT_LABEL)).toHaveDisplayValue('Buy stamps');
});

test('shows the kind that the platform model proposes', async () => {
  await openCapture('Buy a boat', { services: { classifier: createFakeClassifier('idea', 0.9) } });
  expect(await screen.findByRole('radio', { name: 'Idea', checked: true })).toBeOnTheScreen();
});

test('saves without waiting for the platform model', async () => {
  const classifier = { classify: () => new Promise(() => undefined) };
  const { reader } = await openCapture('Buy stamps', { services: { classifier } });
  await saveCapture();
  expect(await reader.countRecords('task')).toBe(1);
});

test('asks before filing an unclear text as a note', async () => {
  await openCapture('blue or green, not sure yet really');
  expect(screen.getByText('Is this a note? Save it as one, or choose another kind.')).toBeOnTheScreen();
});

test('saves a fuel log once the missing odometer is filled in', async () => {
  const { reader } = await openCapture('Fuel 40 L $60');
  await pressButton('Save');
  await screen.findByText('Add the odometer reading to save.');
  await fillField('Odometer', '51000');
  await saveCapture();
  expect(await reader.listRecords('fuelLog')).toMatchObject([{ volume: 40, odometer: 51_000 }]);
});

test('clears the error when the user chooses another kind', async () => {
  await openCapture('Fuel 40 L $60');
  await pressButton('Save');
  await screen.findByText('Add the odometer reading to save.');
  await pressControl('radio', 'Note');
  expect(screen.queryByText('Add the odometer reading to save.')).toBeNull();
});

test('edits an amount with all its decimals', async () => {
  await openCapture('Fuel 40 L $61.20');
  await pressButton('Amount: $61.20');
  expect(screen.getByLabelText('Amount')).toHaveDisplayValue('61.20');
});

test('adds dictated words to the typed text', async () => {
  const { reader } = await openCapture('Reminder:', { permissions: { speech: 'granted' } });
  await pressButton('Dictate');
  await pressButton('Stop dictating');
  await saveCapture();
  expect(await reader.listRecords('captureItem')).toMatchObject([
    { text: 'Reminder: Book the dentist tomorrow at 5 pm', source: 'dictated' },
  ]);
});

test('says so when dictation hears nothing', async () => {
  const { environment } = await openCapture('', { permissions: { speech: 'granted' } });
  environment.failureModes.dictation = 'silence';
  await pressButton('Dictate');
  expect(await screen.findByText(/^Didn’t hear anything/)).toBeOnTheScreen();
});

test('hides the microphone once the permission is denied', async () => {
  const { services, setLifecycle } = await openCapture('');
  await screen.findByRole('button', { name: 'Dictate' });
  services.permissions.statuses.speech = 'denied';
  await setLifecycle('background');
  await setLifecycle('active');
  await waitFor(() => expect(screen.queryByRole('button', { name: 'Dictate' })).toBeNull());
});
