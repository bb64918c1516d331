import { createTestRuntime } from '../../../../test/createTestRuntime';
import { putRecord } from '../../records/changes';
import { getAwayRange } from './awayAgenda';
import { copyPackingList, saveTrip, saveTripItem } from './commands';
import { getTripStatus, listTrips, loadTravelCard, travelQueries, listTripItems } from './queries';

const putTrip = (name, startDate, endDate) =>
  putRecord('trip', name, { name, destination: name, startDate, endDate });
const putItem = (tripId, text, fields = {}) =>
  putRecord('tripItem', `${tripId}-${text}`, { tripId, list: 'packing', text, ...fields });

test.each([
  ['2027-06-07', 'planned'],
  ['2027-06-08', 'active'],
  ['2027-06-12', 'active'],
  ['2027-06-13', 'done'],
])('on %s, a trip from 8 to 12 June is %s', (today, expectedStatus) => {
  expect(getTripStatus({ startDate: '2027-06-08', endDate: '2027-06-12' }, today)).toBe(expectedStatus);
});

test('picks the next trip by its start, not its end', async () => {
  const { context } = await createTestRuntime({
    records: [putTrip('Kyoto', '2027-02-01', '2027-03-01'), putTrip('Osaka', '2027-02-10', '2027-02-12')],
  });
  expect((await loadTravelCard(context)).nextTrip.trip.name).toBe('Kyoto');
});

test('leaves to-dos out of the packing progress', async () => {
  const { context } = await createTestRuntime({
    records: [
      putTrip('Rome', '2027-02-01', '2027-02-03'),
      putItem('Rome', 'Hat', { isDone: true }),
      putItem('Rome', 'Map'),
      putItem('Rome', 'Check in', { list: 'todo', isDone: true }),
    ],
  });
  expect((await loadTravelCard(context)).nextTrip.packing).toEqual({ doneCount: 1, totalCount: 2 });
});

test('lists upcoming trips once, before the pages of past ones', async () => {
  const { context } = await createTestRuntime({
    records: [
      putTrip('Oslo', '2025-05-01', '2025-05-03'),
      putTrip('Bern', '2026-05-01', '2026-05-03'),
      putTrip('Rome', '2027-02-01', '2027-02-03'),
    ],
  });
  const pages = await Promise.all([0, 1].map((offset) => listTrips(context, { limit: 1, offset })));
  expect(pages.map((trips) => trips.map(({ name }) => name))).toEqual([['Rome', 'Bern'], ['Oslo']]);
});

test('lists a trip under way on the first day of the range', async () => {
  const { context } = await createTestRuntime({ records: [putTrip('Rome', '2027-01-10', '2027-01-15')] });
  expect(
    await travelQueries.listAgendaItems(context, { from: '2027-01-12', to: '2027-01-18' }),
  ).toMatchObject([{ title: 'Trip to Rome', subtitle: 'Until Friday', date: '2027-01-12' }]);
});

test('copies only the missing packing items, unpacked', async () => {
  const { runtime, context } = await createTestRuntime({
    records: [
      putTrip('Oslo', '2026-05-01', '2026-05-03'),
      putItem('Oslo', 'Cámara', { isDone: true }),
      putItem('Oslo', 'Gloves', { isDone: true }),
      putItem('Oslo', 'Check in', { list: 'todo' }),
      putTrip('Rome', '2027-02-01', '2027-02-03'),
      putItem('Rome', 'camara', { isDone: true }),
    ],
  });
  await runtime.commitChanges((commandContext) => copyPackingList(commandContext, 'Oslo', 'Rome'));
  expect(await listTripItems(context, 'Rome')).toMatchObject([
    { text: 'camara', isDone: true },
    { text: 'Gloves', isDone: false },
  ]);
});

test('rejects a trip that ends before it starts', async () => {
  const { context } = await createTestRuntime();
  const fields = { name: 'Rome', startDate: '2027-02-03', endDate: '2027-02-02' };
  expect(() => saveTrip(context, 'Rome', fields)).toThrow('must not be before startDate');
});

test('rejects an item for a missing trip', async () => {
  const { context } = await createTestRuntime();
  await expect(
    saveTripItem(context, 'hat', { tripId: 'Rome', list: 'packing', text: 'Hat' }),
  ).rejects.toThrow('No record in collection "trip"');
});

test.each([
  ['2027-01-10', '2027-01-15', { from: '2027-01-12', to: '2027-01-15' }],
  ['2027-02-01', '2127-02-01', { from: '2027-02-01', to: '2028-01-31' }],
  ['2027-01-08', '2027-01-11', null],
])('gives a trip from %s to %s the away range %j', (startDate, endDate, expectedRange) => {
  expect(getAwayRange({ startDate, endDate }, '2027-01-12')).toEqual(expectedRange);
});
