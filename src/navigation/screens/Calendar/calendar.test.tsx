import { fireEvent, screen, waitFor, within } from '@testing-library/react-native';

import { createFakeCalendar } from '../../../../dev/fakeCalendar';
import { deleteWithConfirmation } from '../../../../test/deleteWithConfirmation';
import {
  fillField,
  pickDateTime,
  pressButton,
  pressControl,
  renderApp,
  waitUntilTextIsGone,
} from '../../../../test/renderApp';
import { putRecord } from '../../../domain/records/changes';

const review = {
  id: 'review',
  calendarId: 'work',
  title: 'Design review',
  startDate: '2027-01-12',
  startTime: '10:20',
  endTime: '11:00',
};
const parcel = { id: 'parcel', title: 'Post the parcel', dueDate: '2027-01-12' };

async function renderCalendar({ events = [], reminders = [], failureMode, ...options }) {
  const failureModes = { calendar: failureMode };
  const calendar = createFakeCalendar({ scenario: 'empty', language: 'en', failureModes });
  events.forEach(calendar.addEvent);
  reminders.forEach(calendar.addReminder);
  const permissions = { calendar: 'granted', reminders: 'granted' };
  const app = await renderApp({ permissions, services: { calendar }, ...options });
  return { ...app, calendar, failureModes };
}

async function findCard(area) {
  return within(await screen.findByTestId(`card-${area}`));
}

describe('the Calendar screen', () => {
  test('adds a task on the chosen day', async () => {
    const { reader } = await renderCalendar({ path: 'calendar' });
    await pressControl('radio', 'Thursday, January 14');
    await pressButton('Add task');
    await fillField('Title', 'Buy stamps');
    await pressButton('Save');
    await waitUntilTextIsGone('New task');
    expect(await reader.listRecords('task')).toMatchObject([{ dueDate: '2027-01-14' }]);
  });

  test('lists the events and the records of the chosen day', async () => {
    const records = [putRecord('task', 'lease', { title: 'Send the lease', dueDate: '2027-01-14' })];
    await renderCalendar({ path: 'calendar', records, events: [{ ...review, startDate: '2027-01-14' }] });
    await pressControl('radio', 'Thursday, January 14, 2 items');
    expect(await screen.findByText('Send the lease')).toBeOnTheScreen();
    expect(screen.getByText('Design review')).toBeOnTheScreen();
  });

  test('pages to the next month', async () => {
    await renderCalendar({ path: 'calendar', events: [{ ...review, startDate: '2027-02-12' }] });
    await pressButton('Next month');
    expect(await screen.findByText('Design review')).toBeOnTheScreen();
  });

  test('pages by seven days in the week view', async () => {
    await renderCalendar({ path: 'calendar' });
    await fireEvent.press(await screen.findByText('Week'));
    await pressButton('Next week');
    expect(await screen.findByRole('heading', { name: 'Tuesday, January 19' })).toBeOnTheScreen();
  });

  test('hides the events of a calendar that is switched off', async () => {
    await renderCalendar({ path: 'calendar', events: [review] });
    await screen.findByText('Design review');
    await pressButton('Choose calendars');
    await pressControl('switch', 'Work');
    await pressButton('Close');
    expect(await screen.findByText('Nothing planned')).toBeOnTheScreen();
  });

  test('shows the events once a skipped permission is granted', async () => {
    await renderCalendar({ path: 'calendar', events: [review], permissions: {} });
    await pressButton('Connect');
    expect(await screen.findByText('Design review')).toBeOnTheScreen();
  });

  test('reads a denied permission again on return to the foreground', async () => {
    const app = await renderCalendar({
      path: 'calendar',
      events: [review],
      permissions: { calendar: 'denied' },
    });
    await pressButton('Enable in settings');
    await app.setLifecycle('background');
    await app.setLifecycle('active');
    expect(await screen.findByText('Design review')).toBeOnTheScreen();
  });
});

describe('events', () => {
  test('creates an event whose end follows its start', async () => {
    const { calendar } = await renderCalendar({ path: 'form/event' });
    await fillField('Title', 'Dentist');
    await pickDateTime('Start date', '2027-01-15');
    await pickDateTime('Start time', '16:30');
    await pressButton('Save');
    await waitUntilTextIsGone('New event');
    expect(calendar.events).toMatchObject([
      {
        title: 'Dentist',
        calendarId: 'personal',
        startTime: '16:30',
        endDate: '2027-01-15',
        endTime: '17:30',
      },
    ]);
  });

  test('shows an error for an end before the start', async () => {
    await renderCalendar({ path: 'form/event?title=Dentist' });
    await pickDateTime('End time', '08:00');
    await pressButton('Save');
    expect(await screen.findByText('The end can’t be before the start.')).toBeOnTheScreen();
  });

  test('keeps the detail screen on an event that moves to another date', async () => {
    await renderCalendar({ path: 'event/review/2027-01-12', events: [review] });
    await pressButton('Edit');
    await pickDateTime('Start date', '2027-01-20');
    await pressButton('Save');
    expect(await screen.findByText('Wednesday, January 20')).toBeOnTheScreen();
  });

  test('deletes an event after confirmation', async () => {
    const { calendar } = await renderCalendar({ path: 'event/review/2027-01-12', events: [review] });
    await deleteWithConfirmation('Delete event', 'Delete this event?');
    await screen.findByText('Event deleted');
    expect(calendar.events).toEqual([]);
  });

  test('offers no Edit for an event in a read-only calendar', async () => {
    await renderCalendar({
      path: 'event/review/2027-01-12',
      events: [{ ...review, calendarId: 'holidays' }],
    });
    await screen.findByText('Read-only');
    expect(screen.queryByRole('button', { name: 'Edit' })).toBeNull();
  });

  test('keeps the typed text when the calendar refuses the write', async () => {
    const { failureModes } = await renderCalendar({ path: 'form/event' });
    await fillField('Title', 'Dentist');
    failureModes.calendar = 'error';
    await pressButton('Save');
    await screen.findByText(/^Your calendar didn’t accept the change/);
    expect(screen.getByDisplayValue('Dentist')).toBeOnTheScreen();
  });

  test('explains a link whose date is malformed', async () => {
    await renderCalendar({ path: 'event/review/tomorrow', events: [review] });
    expect(await screen.findByText('Not here any more')).toBeOnTheScreen();
  });
});

describe('reminders', () => {
  test('creates a reminder', async () => {
    const { calendar } = await renderCalendar({ path: 'form/reminder?dueDate=2027-01-15' });
    await fillField('Title', 'Post the parcel');
    await pressButton('Save');
    await waitUntilTextIsGone('New reminder');
    expect(calendar.reminders).toMatchObject([{ title: 'Post the parcel', dueDate: '2027-01-15' }]);
  });

  test('shows an edit on the detail screen', async () => {
    await renderCalendar({ path: 'reminder/parcel', reminders: [parcel] });
    await pressButton('Edit');
    await fillField('Title', 'Collect the parcel');
    await pressButton('Save');
    expect(await screen.findByText('Collect the parcel')).toBeOnTheScreen();
  });

  test('deletes a reminder after confirmation', async () => {
    const { calendar } = await renderCalendar({ path: 'reminder/parcel', reminders: [parcel] });
    await deleteWithConfirmation('Delete reminder', 'Delete this reminder?');
    await screen.findByText('Reminder deleted');
    expect(calendar.reminders).toEqual([]);
  });

  test('restores a reminder that was checked off on Today with Undo', async () => {
    await renderCalendar({ reminders: [parcel] });
    await pressControl('checkbox', 'Post the parcel');
    await waitFor(() => expect(screen.queryByRole('checkbox', { name: 'Post the parcel' })).toBeNull());
    await pressButton('Undo');
    expect(await screen.findByRole('checkbox', { name: 'Post the parcel' })).not.toBeChecked();
  });
});

describe('the Today card', () => {
  const records = [putRecord('task', 'lease', { title: 'Send the lease', dueDate: '2027-01-12' })];

  test('counts down to the next event', async () => {
    await renderCalendar({ events: [review] });
    expect(await screen.findByText('in 20 min')).toBeOnTheScreen();
  });

  test('offers Retry when the source throws', async () => {
    await renderCalendar({ failureMode: 'error' });
    await (await findCard('calendar')).findByLabelText('Couldn’t load this');
    expect(screen.getByRole('button', { name: 'Retry' })).toBeOnTheScreen();
  });

  test.each(['error', 'hang'])('leaves the other areas working in failure mode %s', async (failureMode) => {
    await renderCalendar({ records, failureMode });
    expect(await screen.findByRole('checkbox', { name: 'Send the lease' })).toBeOnTheScreen();
  });
});
