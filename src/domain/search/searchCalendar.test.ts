import { createTestRuntime } from '../../../test/createTestRuntime';
import { putRecord } from '../records/changes';
import { filterCalendarEntries, loadCalendarEntries } from './searchCalendar';
import { searchRecords } from './searchRecords';

const events = [
  { id: 'past', title: 'Flight to Rome', startDate: '2027-01-05' },
  { id: 'flight', title: 'Flight to Málaga', startDate: '2027-06-01', location: 'Terminal 4' },
  { id: 'yoga', title: 'Yoga', startDate: '2027-01-14' },
  { id: 'yoga', title: 'Yoga', startDate: '2027-01-21' },
  { id: 'dentist', title: 'Dentist', startDate: '2027-02-02' },
];

async function findDestinations(query) {
  const { context, services } = await createTestRuntime({
    permissions: { calendar: 'granted', reminders: 'granted' },
    records: [putRecord('task', 'bulb', { title: 'Fix the light at the dentist' })],
  });
  events.forEach(services.calendar.addEvent);
  services.calendar.addReminder({ id: 'parcel', title: 'Post the parcel', dueDate: null });
  const { termGroups } = await searchRecords(context, query);
  const entries = filterCalendarEntries(await loadCalendarEntries(context), termGroups);
  return entries.map(({ destination }) => destination);
}

test.each([
  ['mala', ['flight']],
  ['flight', ['flight']],
  ['flight terminal', ['flight']],
  ['dentsit', ['dentist']],
  ['parcel', ['parcel']],
  ['oga', []],
  ['rome', []],
  ['', []],
])('searching the calendar for %j finds %j', async (query, expectedIds) => {
  expect((await findDestinations(query)).map(({ id }) => id)).toEqual(expectedIds);
});

test('lists only the next occurrence of a repeating event', async () => {
  expect(await findDestinations('yoga')).toEqual([{ type: 'event', id: 'yoga', date: '2027-01-14' }]);
});
