import { createTestRuntime } from '../../../test/createTestRuntime';
import { putRecord } from '../records/changes';
import { captureText } from './commands';

const records = [
  putRecord('person', 'ana', { name: 'Ana Ruiz', notes: 'Likes jazz', phone: '555 0100' }),
  putRecord('person', 'lucia', { name: 'Lucía' }),
  putRecord('person', 'mum', { name: 'Mum' }),
  putRecord('person', 'april', { name: 'April Jones' }),
  putRecord('person', 'julio', { name: 'Julio' }),
  putRecord('person', 'mark', { name: 'Mark Hill' }),
  putRecord('vehicle', 'civic', { name: 'Civic', distanceUnit: 'km', volumeUnit: 'L' }),
  putRecord('mileageLog', 'reading', { vehicleId: 'civic', date: '2027-01-01', odometer: 50_000 }),
  putRecord('trip', 'lisbon', { name: 'Lisbon', startDate: '2027-02-01', endDate: '2027-02-05' }),
];

async function captureInApp(text, options = { records }) {
  const { runtime, reader } = await createTestRuntime(options);
  await runtime.commitChanges((context) => captureText(context, text, 'typed'));
  const [captureItem] = await reader.listRecords('captureItem');
  const [record] = await reader.getRecords([captureItem.recordId]);
  return { reader, captureItem, record };
}

test.each([
  [
    'Call Ana about the lease Friday',
    { title: 'Call Ana about the lease', dueDate: '2027-01-15', personId: 'ana' },
  ],
  ['remind me to defrost the fish tomorrow at 8am', { title: 'Defrost the fish', dueTime: '08:00' }],
  ['Give Leo 1/2 tablet', { title: 'Give Leo 1/2 tablet', dueDate: null }],
  ['Pack lunch tomorrow\nno nuts', { title: 'Pack lunch', notes: 'no nuts' }],
  ['water plants every Monday', { title: 'Water plants', dueDate: '2027-01-18', repeat: 'weekly' }],
  [
    'regar las plantas todos los sábados',
    { title: 'Regar las plantas', dueDate: '2027-01-16', repeat: 'weekly' },
  ],
  ['stretch every day', { title: 'Stretch', dueDate: '2027-01-12', repeat: 'daily' }],
  ['send the weekly report', { title: 'Send the weekly report', repeat: 'none' }],
  ['Call April 2 hours before landing', { dueDate: null, personId: 'april' }],
  ['Book the vet for April 3', { dueDate: '2027-04-03', personId: null }],
  ['Llamar a Julio el 3 de julio', { title: 'Llamar a Julio', dueDate: '2027-07-03', personId: 'julio' }],
  ['Call Ana López', { personId: null }],
  ['Mark the essays tomorrow', { personId: null }],
  ["buy a cake for Lucía's birthday on Friday", { dueDate: '2027-01-15', personId: 'lucia' }],
  ['form 1099 due Friday', { title: 'Form 1099', dueDate: '2027-01-15' }],
  ['going to Costco on Friday', { dueDate: '2027-01-15' }],
  ['hay q regar las plantas', { title: 'Regar las plantas' }],
  ['take the train to Lisbon', { title: 'Take the train to Lisbon' }],
  ['pack the charger for Rome', { title: 'Pack the charger for Rome' }],
])('files "%s" as a task', async (text, expected) => {
  expect((await captureInApp(text)).record).toMatchObject({ collection: 'task', ...expected });
});

test.each([
  [
    'Gasolina 38,5 L 61,20 € 50.420 km',
    'fuelLog',
    { vehicleId: 'civic', volume: 38.5, costMinor: 6120, currency: 'EUR', odometer: 50_420 },
  ],
  [
    'filled up yesterday 10 gal $35.50 32,000 miles',
    'fuelLog',
    { date: '2027-01-11', volume: expect.closeTo(37.85), odometer: 51_499 },
  ],
  [
    'rent $1,250 every month on the 1st',
    'bill',
    { name: 'Rent', amountMinor: 125_000, currency: 'USD', dueDate: '2027-02-01', repeat: 'monthly' },
  ],
  [
    'alquiler 1.250 € el 5 de cada mes',
    'bill',
    { name: 'Alquiler', amountMinor: 125_000, dueDate: '2027-02-05', repeat: 'monthly' },
  ],
  [
    'water bill £42.10 due Friday',
    'bill',
    { name: 'Water bill', amountMinor: 4210, currency: 'GBP', repeat: 'none' },
  ],
  ['called Mum', 'interaction', { personId: 'mum', type: 'call', at: '2027-01-12T15:00:00.000Z' }],
  ['llamé a mamá', 'interaction', { personId: 'mum', type: 'call' }],
  [
    'visited Ana on Sunday, new flat',
    'interaction',
    { personId: 'ana', type: 'visit', at: '2027-01-10T17:00:00.000Z', note: 'New flat' },
  ],
  [
    "Lucía's birthday is 8 June",
    'person',
    { id: 'lucia', birthday: { month: 6, day: 8, year: null }, notes: '' },
  ],
  [
    'el cumple de Nora es el 3 de mayo de 1990',
    'person',
    { name: 'Nora', birthday: { month: 5, day: 3, year: 1990 } },
  ],
  ['Ana is allergic to cats', 'person', { id: 'ana', notes: 'Likes jazz\nAna is allergic to cats' }],
  ['Ana Ruiz 555 0199', 'person', { id: 'ana', phone: '555 0100', notes: 'Likes jazz\n555 0199' }],
  ['Ana López 612 345 678', 'person', { name: 'Ana López', phone: '612 345 678', notes: '' }],
  ["my sister's birthday is 3 May", 'person', { name: 'Sister', birthday: { month: 5, day: 3 } }],
  ['my new neighbour is called Olu', 'person', { name: 'Olu' }],
  ['timer 10 min pasta', 'timer', { label: 'Pasta', durationSec: 600, state: 'running' }],
  ['set a 1 h 30 min timer for the roast', 'timer', { label: 'Roast', durationSec: 5400 }],
  ['pack the charger for Lisbon', 'tripItem', { tripId: 'lisbon', list: 'packing', text: 'Charger' }],
  ['trip to Lisbon 9–12 June', 'trip', { name: 'Lisbon', startDate: '2027-06-09', endDate: '2027-06-12' }],
  [
    'package from Correos arrives Thursday',
    'delivery',
    { label: 'Package from Correos', carrier: 'Correos', expectedDate: '2027-01-14' },
  ],
  ['idea: a tiny cinema #weekend', 'note', { kind: 'idea', title: 'A tiny cinema', tags: ['weekend'] }],
  [
    '"Well begun is half done." - Aristotle #work',
    'note',
    { kind: 'quote', title: 'Well begun is half done.', body: 'Aristotle', tags: ['work'] },
  ],
  ['water bill 42.10 due Friday', 'bill', { name: 'Water bill', amountMinor: 4210, currency: 'USD' }],
  ['hipoteca 700 el 5 de cada mes', 'bill', { name: 'Hipoteca', amountMinor: 70_000 }],
  ['filled up 38.25 litres 61.20 50,420 km', 'fuelLog', { volume: 38.25, costMinor: 6120, odometer: 50_420 }],
  ['nos vamos a Cádiz del 9 al 12 de junio', 'trip', { name: 'Cádiz', endDate: '2027-06-12' }],
  ['Desk lamp arrives Thursday by DHL', 'delivery', { label: 'Desk lamp', carrier: 'DHL' }],
  ['añadir cargador a la lista de equipaje', 'tripItem', { tripId: 'lisbon', text: 'Cargador' }],
  ['temporizador 10 minutos pasta', 'timer', { label: 'Pasta', durationSec: 600 }],
  ['llevar el cargador a Lisbon', 'tripItem', { tripId: 'lisbon', text: 'Cargador' }],
  ['viaje a Lisboa del 9 al 12 de junio', 'trip', { name: 'Lisboa', endDate: '2027-06-12' }],
  ['el paquete de SEUR llega el jueves', 'delivery', { carrier: 'SEUR', expectedDate: '2027-01-14' }],
  ['called the bank about the fee', 'note', { kind: 'note' }],
  ['Gasolina 30 L 50 € 49.000 km', 'note', { title: 'Gasolina 30 L 50 € 49.000 km' }],
  ['rent $99999999999999 every month', 'note', { kind: 'note' }],
])('files "%s" in %s', async (text, collection, expected) => {
  expect((await captureInApp(text)).record).toMatchObject({ collection, ...expected });
});

test('adds a vehicle with the first fuel log', async () => {
  const { reader, record } = await captureInApp('Gasolina 38,5 L 61,20 € 50.420 km', {});
  expect(await reader.listRecords('vehicle')).toMatchObject([{ id: record.vehicleId, distanceUnit: 'km' }]);
});

test('adds a relative with the first call', async () => {
  const { reader, record } = await captureInApp('llamé a mamá', {});
  expect(await reader.listRecords('person')).toMatchObject([
    { id: record.personId, name: 'Mamá', isFamily: true },
  ]);
});

test('keeps the original text in a capture item', async () => {
  const { captureItem } = await captureInApp('buy stamps tomorrow');
  expect(captureItem).toMatchObject({ kind: 'task', text: 'buy stamps tomorrow', source: 'typed' });
});

test.each([
  ['an empty text', '  '],
  ['2,001 characters', 'a'.repeat(2001)],
])('refuses %s', async (_, text) => {
  await expect(captureInApp(text)).rejects.toThrow('must be from 1 to 2000');
});
