import { createTestRuntime } from '../../../test/createTestRuntime';
import { deleteRecord, patchRecord, putRecord } from '../records/changes';
import { createExcerpt, splitByMatches } from './highlight';
import { searchRecords } from './searchRecords';

const records = [
  putRecord('person', 'ines', { name: 'Inés Muñoz' }),
  putRecord('person', 'andrei', { name: 'Андрей' }),
  putRecord('note', 'tokyo', { title: '東京 ラーメン 🍜' }),
  putRecord('task', 'dentist', { title: 'Book the dentist' }),
  putRecord('note', 'wifi', { title: 'Router', body: 'The password is 4821, under the sofa' }),
];

function putNotes(count, fields) {
  return Array.from({ length: count }, (_, index) => putRecord('note', `note${index}`, fields));
}

async function findIds(context, query) {
  const { groups } = await searchRecords(context, query);
  return groups.flatMap(({ hits }) => hits.map(({ record }) => record.id));
}

test.each([
  ['ines', ['ines']],
  ['MUÑ', ['ines']],
  ['munoz inés', ['ines']],
  ['андрей', ['andrei']],
  ['東京 🍜', ['tokyo']],
  ['sofa', ['wifi']],
  ['dentsit', ['dentist']],
  ['dentust', ['dentist']],
  ['dntist', ['dentist']],
  ['denntist', ['dentist']],
  ['sentist', ['dentist']],
  ['edntist', ['dentist']],
  ['entist', ['dentist']],
  ['dentisr', ['dentist']],
  ['book dentsi', ['dentist']],
  ['4822', []],
  ['giraffe', []],
  ['"a" OR (', []],
  ['title: NEAR(* ^', []],
  ['router OR dentist', []],
  ['  ', []],
])('searching for %j finds %j', async (query, expectedIds) => {
  const { context } = await createTestRuntime({ records });
  expect(await findIds(context, query)).toEqual(expectedIds);
});

test('ranks an old title match above 300 newer body matches', async () => {
  const newerNotes = putNotes(300, { title: 'Diary', body: 'Saw the dentist' });
  const { context } = await createTestRuntime({ records: [...records, ...newerNotes] });
  expect((await findIds(context, 'dent'))[0]).toBe('dentist');
});

test('ranks an old person above 300 newer titles that mention the name', async () => {
  const newerNotes = putNotes(300, { title: 'Things to tell Inés next week' });
  const { context } = await createTestRuntime({ records: [...records, ...newerNotes] });
  expect((await findIds(context, 'ines'))[0]).toBe('ines');
});

test('groups results by area, the best match first', async () => {
  const note = putRecord('note', 'gift', { title: 'Gift ideas', body: 'A scarf for Inés' });
  const { context } = await createTestRuntime({ records: [...records, note] });
  const { groups } = await searchRecords(context, 'ines');
  expect(groups.map(({ area }) => area)).toEqual(['people', 'notes']);
});

test('reports more results than the limit', async () => {
  const { context } = await createTestRuntime({ records: putNotes(4, { title: 'Diary' }) });
  expect((await searchRecords(context, 'diary', 3)).hasMore).toBe(true);
});

test.each([
  ['deleted', deleteRecord({ collection: 'task', id: 'dentist' })],
  ['renamed', patchRecord('task', 'dentist', { title: 'Book the vet' })],
])('does not find a %s record by its old title', async (_, change) => {
  const { context, runtime } = await createTestRuntime({ records });
  await runtime.commitChanges([change]);
  expect(await findIds(context, 'dentist')).toEqual([]);
});

test('highlights the matched start of an accented word', () => {
  expect(splitByMatches('Ine\u0301s Muñoz', ['mun'])).toEqual([
    { text: 'Inés ', isMatch: false },
    { text: 'Muñ', isMatch: true },
    { text: 'oz', isMatch: false },
  ]);
});

test('cuts an excerpt around the first match', () => {
  const text = 'one two three four five six seven eight nine ten eleven twelve';
  expect(createExcerpt(text, ['seven'], 20)).toBe('…six seven eight nine…');
});

test.each([
  ['contarct', ['Contact', 'Contract']],
  ['rant', ['Random', 'Rent']],
  ['plamber', ['Plumber']],
])('corrects %j to %j among similar words', async (query, expectedIds) => {
  const titles = ['Contact', 'Contract', 'Random', 'Rent', 'Plumber', 'Plambo'];
  const { context } = await createTestRuntime({
    records: titles.map((title) => putRecord('task', title, { title })),
  });
  expect((await findIds(context, query)).sort()).toEqual(expectedIds);
});

test.each([
  ['fuel', ['card', 'vespaFill', 'civicFill']],
  ['Gasolina', ['vespaFill', 'civicFill']],
  ['civic petr', ['civicFill']],
  ['fuel card', ['card']],
])(
  'lists the fuel logs that %j names, newest first and after the text matches',
  async (query, expectedIds) => {
    const putVehicle = (name, date) => [
      putRecord('vehicle', name, { name, distanceUnit: 'km', volumeUnit: 'L' }),
      putRecord('fuelLog', `${name}Fill`, {
        vehicleId: name,
        date,
        odometer: 100,
        volume: 5,
        costMinor: 800,
        currency: 'EUR',
      }),
    ];
    const { context } = await createTestRuntime({
      records: [
        putRecord('note', 'card', { title: 'Fuel card' }),
        ...putVehicle('civic', '2027-01-02'),
        ...putVehicle('vespa', '2027-01-05'),
      ],
    });
    expect(await findIds(context, query)).toEqual(expectedIds);
  },
);
