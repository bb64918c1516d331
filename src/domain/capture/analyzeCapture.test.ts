import fc from 'fast-check';

import { createTestRuntime } from '../../../test/createTestRuntime';
import { putRecord } from '../records/changes';
import { localDateSchema } from '../records/fieldSchemas';
import { analyzeCapture, proposeTarget, readEntry } from './analyzeCapture';
import { applyEdits, createEdits } from './entryEdits';
import { loadKnownRecords } from './knownRecords';

let environment;

beforeAll(async () => {
  const { context } = await createTestRuntime({
    records: [putRecord('person', 'ana', { name: 'Ana Ruiz' })],
  });
  environment = { ...context, locale: 'en-US', known: await loadKnownRecords(context) };
});

const proposeFor = (text, modelClassification) =>
  proposeTarget(analyzeCapture(text, environment), modelClassification);
const readTask = (text) => readEntry(analyzeCapture(text, environment), 'task');

function readEveryEntry(text) {
  const analysis = analyzeCapture(text, environment);
  return proposeTarget(analysis).targets.map((target) => readEntry(analysis, target));
}

test.each([
  ['descale the kettle', 'task'],
  ['devolverle el libro a Marta', 'task'],
  ['tengo que mover el coche', 'task'],
  ['the spare key is under the blue pot', 'note'],
  ['la caldera se revisó en 2026', 'note'],
  ['what if the hallway had a skylight', 'idea'],
  ['una web para intercambiar semillas', 'idea'],
  ['Well begun is half done. - Aristotle', 'quote'],
  ['«Caminante, no hay camino»', 'quote'],
  ['Hay que reír para soportar la vida.', 'quote'],
  ['Ran 5k in 28 minutes', 'note'],
  ['The car rattles when it is cold.', 'note'],
  ['Book the plumber, but not before the part is in.', 'task'],
  ['Hana loves old lighthouses', 'person'],
  ['mi vecino se llama Bruno', 'person'],
  ['profe nueva: Maialen, tiene un perro', 'person'],
  ['Trust your instincts — Ralph Emerson', 'quote'],
  ['Work hard, rest harder (Okafor)', 'quote'],
  ['Baila como si nadie mirara. Mark Twain', 'quote'],
  ['Return the drill - Pete Marsh', 'task'],
  ['chase quote for the roof', 'task'],
  ['Strip the door, paint the frame (Leo)', 'task'],
  ['water your plants (Sunday)', 'task'],
  ['Team offsite Friday - Marriott', 'task'],
  ['Read "The Name of the Rose"', 'task'],
  ["don't forget grandpa's slippers", 'task'],
  ['tengo q hablar con el portero por lo del buzón', 'task'],
  ['vacuna del gato el mes que viene', 'task'],
  ['coach meeting Feb 3 at 4', 'task'],
  ['hoy hemos pintado el pasillo', 'note'],
  ['the film Leo liked is called Paddington', 'note'],
  ['ring size 54', 'note'],
  ['Oil change booked. Kwik Fit', 'note'],
  ['Muy buen menú - Casa Paco', 'note'],
  ['se me rompio la pantalla ayer', 'note'],
  ['pharmacy opens Sundays at 10', 'note'],
  ['fish tank 60 litres $80', 'note'],
  ['tutoria con la profe de hugo mañana 2pm', 'task'],
  ['electricista raul 611 22 33 44', 'person'],
  ['yoga mondays 7am', 'task'],
  ["we're out of dish soap", 'task'],
  ['saca la ropa de la lavadora', 'task'],
  ['ahorrar 100 euros al mes', 'task'],
  ['the obstacle is the way - marcus aurelius', 'quote'],
  ['einstein said imagination matters most', 'quote'],
  ['el celular de pablo es 55 1234 5678', 'person'],
  ['a lucia no le gusta el cilantro', 'person'],
  ['https://example.org/bread', 'note'],
])('proposes for "%s" the kind %s', (text, target) => {
  expect(proposeFor(text)).toMatchObject({ target, isUncertain: false });
});

function readProposedEntry(text) {
  const analysis = analyzeCapture(text, environment);
  return readEntry(analysis, proposeTarget(analysis).target);
}

test.each([
  ['um call the vet', 'Call the vet'],
  ['ok so i need to drop off the keys', 'Drop off the keys'],
  ['oye recuérdame que tengo que llamar al casero', 'Llamar al casero'],
  ['me toca limpiar el baño', 'Limpiar el baño'],
  ['make sure to lock the shed', 'Lock the shed'],
  ['dentist Friday, Mar 5', 'Dentist'],
  ['necesito pilas', 'Necesito pilas'],
  ['OK the budget', 'OK the budget'],
  ['gym every Monday and Thursday', 'Gym every Monday and Thursday'],
  ['bins every other Friday', 'Bins every other Friday'],
])('titles the task "%s" as "%s"', (text, title) => {
  expect(readTask(text).title).toBe(title);
});

test.each([
  ['pastilla todas las noches a las diez', 'daily', '22:00'],
  ['walk every day at 8', 'daily', '08:00'],
  ['standup weekdays at 9:30', 'weekdays', '09:30'],
  ['pilates los martes a las 7 de la tarde', 'weekly', '19:00'],
  ['fichar entre semana a las 9', 'weekdays', '09:00'],
  ['back up once a week', 'weekly', null],
  ['cambiar la reunión de los lunes', 'none', null],
  ['gym Mondays and Thursdays', 'none', null],
])('repeats "%s" as %s at %s', (text, repeat, time) => {
  expect(readTask(text)).toMatchObject({ repeat, time });
});

test.each([
  [
    'pay the card on the last day of every month',
    { title: 'Pay the card', date: '2027-01-31', repeat: 'monthly' },
  ],
  ['gas forty dollars eleven gallons', { target: 'fuel', volume: 11, amount: 40 }],
  ['petrol 38 litres 54 quid', { target: 'fuel', amount: 54, currency: 'GBP' }],
  ['fuel 9.5 gallons at $3.20 a gallon', { target: 'fuel', amount: 30.4 }],
  ['gas 10 gal $3.459/gal', { target: 'fuel', amount: null }],
  ['gasolina 40 l a 1,559 €/l 62,36 €', { target: 'fuel', amount: 62.36 }],
  ['gimnasio treinta y cinco euros al mes', { target: 'bill', name: 'Gimnasio', amount: 35 }],
  ['icloud $2.99/mo', { target: 'bill', amount: 2.99, repeat: 'monthly' }],
  ['timer for half an hour', { target: 'timer', label: '', minutes: 30 }],
  ['cronómetro una hora y cuarto lavadora', { target: 'timer', label: 'Lavadora', minutes: 75 }],
  ['berlin trip feb 26 to march 2', { target: 'trip', destination: 'Berlin' }],
  ['new boots coming friday via ups', { target: 'delivery', carrier: 'UPS' }],
  ['just got off the phone with Ana', { target: 'interaction', type: 'call' }],
  ['fui a ver a la abuela el domingo', { target: 'interaction', type: 'visit', date: '2027-01-10' }],
  ['met zainab at the party', { target: 'person', name: 'Zainab' }],
  ['jakes birthday is march fourth', { target: 'person', name: 'Jake' }],
])('reads "%s" as %j', (text, expectedEntry) => {
  expect(readProposedEntry(text)).toMatchObject(expectedEntry);
});

test.each(['pack sandals for my trip to Lisboa', 'llevar sandals para el viaje a Lisboa'])(
  'leaves the trip out of the packing item in "%s"',
  (text) => {
    const trips = [{ id: 'trip', name: 'Lisboa', destination: 'Lisboa' }];
    const known = { ...environment.known, trips };
    expect(analyzeCapture(text, { ...environment, known }).areaEntry.item).toBe('Sandals');
  },
);

test('prefers a confident model to the rules', () => {
  expect(proposeFor('buy a boat', { kind: 'idea', confidence: 0.5 }).target).toBe('idea');
});

test('uses the rules when the model is under 0.5', () => {
  expect(proposeFor('buy a boat', { kind: 'idea', confidence: 0.49 }).target).toBe('task');
});

test('offers no record in an area that is switched off', () => {
  const settings = { ...environment.settings, enabledAreas: ['tasks'] };
  expect(analyzeCapture('timer 10 min pasta', { ...environment, settings }).areaEntry).toBeNull();
});

test('keeps a chip edit while other words change', () => {
  const edits = createEdits(readTask('swim Friday'), { date: '2027-02-02' });
  expect(applyEdits(readTask('swim with Leo Friday'), edits).date).toBe('2027-02-02');
});

test('drops a chip edit when a new date is typed', () => {
  const edits = createEdits(readTask('swim Friday'), { date: null });
  expect(applyEdits(readTask('swim tomorrow'), edits).date).toBe('2027-01-13');
});

// A pattern that backtracks without bound fails these through Jest's timeout.
test.each([
  '😀',
  '1',
  '1 ',
  '1.',
  '1/',
  ' ',
  '\n',
  'a',
  'A ',
  'Ana ',
  'el ',
  '" ',
  ' - ',
  ' - A',
  'aa. A',
  'A\n',
  '“a” ',
  'É',
  '\u0301',
  '3 de mayo ',
  'at 5 ',
  '€1,',
  'one ',
  '1 mil ',
  'um ',
])('reads 2,000 repetitions of %j', (fragment) => {
  expect(readEveryEntry(`1${fragment.repeat(2000)}`)).toHaveLength(5);
});

test('reads any text without throwing, and gives only valid dates', () => {
  const words =
    `Ana next Friday el 31 29 0 99 2027 9999 Feb mayo de a las at in hace y media menos pm 12:30 1/2 9–12 years
    before every month timer min L km € trip to called birthday is arrives Easter tonight , . - İ ﬁ 😀`.split(
      /\s+/,
    );
  const sentences = fc.array(fc.constantFrom(...words), { maxLength: 12 }).map((parts) => parts.join(' '));
  fc.assert(
    fc.property(fc.oneof(sentences, sentences, fc.string({ unit: 'binary', maxLength: 200 })), (text) => {
      const dates = readEveryEntry(text).flatMap(({ date, startDate, endDate }) =>
        [date, startDate, endDate].filter(Boolean),
      );
      expect(dates.filter((date) => !localDateSchema.safeParse(date).success)).toEqual([]);
    }),
    { seed: 20270112, numRuns: 1000 },
  );
});
