import { screen, waitFor } from '@testing-library/react-native';

import { createFakeHealth } from '../../../../dev/fakeHealth';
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

const leo = putRecord('person', 'leo', { name: 'Leo', isFamily: true });
const vitamin = putRecord('medication', 'vitamin', { name: 'Vitamin D', doseTimes: ['08:00'] });
const eyeTest = putRecord('appointment', 'eyes', { name: 'Eye test', date: '2027-01-20' });

function renderWithHealthData({ failureMode, ...options }) {
  const health = createFakeHealth({
    scenario: 'sample',
    getNow: () => new Date(2027, 0, 12),
    failureModes: { health: failureMode },
  });
  return renderApp({ permissions: { health: 'granted' }, services: { health }, ...options });
}

describe('health data', () => {
  test.each(['390 / 500 kcal', '7,412', '7-day average 8,930', '62 bpm', '5 h 40', 'Under 6 hours'])(
    'shows %s',
    async (text) => {
      await renderWithHealthData({ path: 'area/health' });
      expect(await screen.findByText(text)).toBeOnTheScreen();
    },
  );

  test('links to the settings when a granted read is empty', async () => {
    await renderApp({ path: 'area/health', permissions: { health: 'granted' } });
    expect(await screen.findByRole('button', { name: 'Enable in settings' })).toBeOnTheScreen();
  });

  test.each(['error', 'hang'])('lists medications in failure mode %s', async (failureMode) => {
    await renderWithHealthData({ path: 'area/health', records: [vitamin], failureMode });
    expect(await screen.findByText('0 of 1 today')).toBeOnTheScreen();
  });
});

describe('medications', () => {
  test('creates a medication for a family member', async () => {
    const { reader } = await renderApp({ path: 'form/medication', records: [leo] });
    await fillField('Name', 'Cetirizine');
    await pressButton('Add a time');
    await pickDateTime('Dose 1', '21:00');
    await pickOption('For', 'Leo');
    await pressButton('Save');
    await waitUntilTextIsGone('New medication');
    expect(await reader.listRecords('medication')).toMatchObject([
      { name: 'Cetirizine', doseTimes: ['21:00'], personId: 'leo' },
    ]);
  });

  test('shows an edit on the detail screen', async () => {
    await renderApp({ path: 'record/medication/vitamin', records: [vitamin] });
    await pressButton('Edit');
    await pressButton('Clear Dose 1');
    await pressButton('Save');
    expect(await screen.findByText('As needed')).toBeOnTheScreen();
  });

  test('keeps a deleted person as the patient through an edit', async () => {
    const records = [putRecord('medication', 'syrup', { name: 'Syrup', personId: 'deleted' })];
    const { reader } = await renderApp({ path: 'form/medication?id=syrup', records });
    await screen.findByRole('button', { name: 'For: Family member' });
    await fillField('Dosage', '5 ml');
    await pressButton('Save');
    await waitUntilTextIsGone('Edit medication');
    expect(await reader.getRecord('medication', 'syrup')).toMatchObject({
      dosage: '5 ml',
      personId: 'deleted',
    });
  });

  test('deletes a medication with its dose log', async () => {
    const log = putRecord('doseLog', 'log', { medicationId: 'vitamin', date: '2027-01-11', time: '08:00' });
    const { reader } = await renderApp({ path: 'record/medication/vitamin', records: [vitamin, log] });
    await deleteWithConfirmation('Delete medication', 'Delete Vitamin D?');
    await screen.findByText('Medication deleted');
    expect(await reader.countRecords('doseLog')).toBe(0);
  });

  test('logs a due dose from Today while the health permission is denied', async () => {
    const { reader } = await renderApp({ records: [vitamin], permissions: { health: 'denied' } });
    await pressControl('checkbox', 'Vitamin D');
    await screen.findByText('Done: Vitamin D');
    expect(await reader.listRecords('doseLog')).toMatchObject([{ date: '2027-01-12', time: '08:00' }]);
  });

  test('removes the log of a dose that is unchecked', async () => {
    const { reader } = await renderApp({ path: 'record/medication/vitamin', records: [vitamin] });
    await pressControl('checkbox', /8:00/);
    await screen.findByText('Taken');
    await pressControl('checkbox', /8:00/);
    await waitFor(async () => expect(await reader.countRecords('doseLog')).toBe(0));
  });

  test('shows an error for a dose on a future date', async () => {
    await renderApp({ path: 'form/doseLog/vitamin', records: [vitamin] });
    await pickDateTime('Date', '2027-01-13');
    await pressButton('Save');
    expect(await screen.findByText('Choose today or an earlier day.')).toBeOnTheScreen();
  });
});

describe('appointments', () => {
  test('creates an appointment', async () => {
    const { reader } = await renderApp({ path: 'form/appointment?time=noon' });
    await fillField('Title', 'Eye test');
    await pickDateTime('Date', '2027-01-20');
    await pressButton('Save');
    await waitUntilTextIsGone('New appointment');
    expect(await reader.listRecords('appointment')).toMatchObject([
      { name: 'Eye test', date: '2027-01-20', time: null, personId: null },
    ]);
  });

  test('shows an edit on the detail screen', async () => {
    await renderApp({ path: 'record/appointment/eyes', records: [eyeTest] });
    await pressButton('Edit');
    await fillField('Location', 'High Street Opticians');
    await pressButton('Save');
    expect(await screen.findByText('High Street Opticians')).toBeOnTheScreen();
  });

  test('restores a deleted appointment with Undo', async () => {
    await renderApp({ path: 'area/health', records: [eyeTest] });
    await pressButton(/^Eye test/);
    await pressButton('Delete appointment');
    await screen.findByText('Add an appointment, and it shows up in your week.');
    await pressButton('Undo');
    expect(await screen.findByText('Eye test')).toBeOnTheScreen();
  });
});

test('names the year of an appointment in another year', async () => {
  const appointment = putRecord('appointment', 'scan', { name: 'Scan', date: '2025-03-04' });
  await renderApp({ records: [appointment], path: 'record/appointment/scan' });
  expect(await screen.findByText('Mar 4, 2025')).toBeOnTheScreen();
});
