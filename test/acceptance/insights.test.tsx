import { act, screen } from '@testing-library/react-native';

import { createFakeCalendar } from '../../dev/fakeCalendar';
import { putRecord } from '../../src/domain/records/changes';
import { describeSourceChange } from '../../src/services/dataChange';
import { pressButton, renderApp, waitUntilTextIsGone } from '../renderApp';

const BILL_TEXT = 'Car insurance is due on June 10, while you are in Lisbon.';
const birthday = putRecord('person', 'ana', { name: 'Ana', birthday: { month: 1, day: 17 } });
const billDuringTrip = [
  putRecord('trip', 'lisbon', {
    name: 'Lisbon',
    destination: 'Lisbon',
    startDate: '2027-06-08',
    endDate: '2027-06-12',
  }),
  putRecord('bill', 'insurance', {
    name: 'Car insurance',
    amountMinor: 41_200,
    currency: 'USD',
    dueDate: '2027-06-10',
  }),
];
const deliveries = ['08', '11', '12'].map((day) =>
  putRecord('delivery', day, { label: `Parcel ${day}`, expectedDate: `2027-06-${day}` }),
);

async function renderBusyWeek() {
  const { services, runtime } = await renderApp({
    records: [birthday],
    permissions: { calendar: 'granted' },
  });
  for (let index = 0; index < 15; index += 1) {
    services.calendar.addEvent({ startDate: `2027-01-${12 + (index % 7)}`, startTime: '15:00' });
  }
  await act(async () => runtime.dataChanges.emit(describeSourceChange('calendar')));
}

test('acceptance 3: shows a birthday five days ahead in a week with 15 events', async () => {
  await renderBusyWeek();
  expect(await screen.findByText('Ana’s birthday is on Sunday, in a week with 15 events.')).toBeOnTheScreen();
});

test('acceptance 4: shows a bill due on 10 June during a trip from 8 to 12 June', async () => {
  await renderApp({ records: billDuringTrip });
  expect(await screen.findByText(BILL_TEXT)).toBeOnTheScreen();
});

test('pays the bill from its insight', async () => {
  const { reader } = await renderApp({ records: billDuringTrip });
  await pressButton('Mark paid');
  await waitUntilTextIsGone(BILL_TEXT);
  expect(await reader.countRecords('billPayment')).toBe(1);
});

test('prefills a gift task from a birthday insight', async () => {
  await renderBusyWeek();
  await pressButton('Plan a gift');
  expect(await screen.findByDisplayValue('Get a gift for Ana')).toBeOnTheScreen();
});

test('removes an insight once its suggested task is saved', async () => {
  await renderBusyWeek();
  await pressButton('Plan a gift');
  await pressButton('Save');
  await screen.findByText('Get a gift for Ana');
  await waitUntilTextIsGone('Plan a gift');
  expect(screen.queryByText('Insights')).toBeNull();
});

test('removes the section when its only insight is dismissed', async () => {
  await renderApp({ records: billDuringTrip });
  await pressButton('Dismiss insight');
  await waitUntilTextIsGone(BILL_TEXT);
  expect(screen.queryByText('Insights')).toBeNull();
});

test('shows only the three nearest insights on Today', async () => {
  await renderApp({ records: [...billDuringTrip, ...deliveries] });
  await screen.findByText('All 4');
  expect(
    screen.getAllByText(/while you are in Lisbon/).map(({ props }) => props.children.match(/June \d+/)[0]),
  ).toEqual(['June 8', 'June 10', 'June 11']);
});

test('shows the rest behind a link', async () => {
  await renderApp({ records: [...billDuringTrip, ...deliveries] });
  await pressButton('All 4');
  expect(await screen.findByText(/^Your delivery of Parcel 12/)).toBeOnTheScreen();
});

function renderWithCalendarFailure(failureMode, path) {
  const calendar = createFakeCalendar({
    scenario: 'empty',
    language: 'en',
    failureModes: { calendar: failureMode },
  });
  return renderApp({
    records: [...billDuringTrip, birthday],
    permissions: { calendar: 'granted' },
    services: { calendar },
    path,
  });
}

test('shows the bill insight while the calendar hangs', async () => {
  await renderWithCalendarFailure('hang', '');
  expect(await screen.findByText(BILL_TEXT)).toBeOnTheScreen();
});

test('says that the full list may be incomplete when the calendar throws', async () => {
  await renderWithCalendarFailure('error', 'insights');
  expect(await screen.findByText(/^Couldn’t check everything/)).toBeOnTheScreen();
});
