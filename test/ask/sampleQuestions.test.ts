import { answerBuiltInQuestion } from '../../src/domain/ask/builtInQuestions';
import { askQuestion } from '../../src/services/ask/askQuestion';
import { createTestRuntime } from '../createTestRuntime';

// Model-labelled questions about the sample life on Tuesday 8 June 2027, asked without a model.
const apps = {};

beforeAll(async () => {
  const { services } = await createTestRuntime({ scenario: 'unsupported' });
  for (const [language, region] of Object.entries({ en: 'IE', es: 'ES' })) {
    const { context } = await createTestRuntime({
      now: '2027-06-08T09:41',
      scenario: 'sample',
      language,
      region,
    });
    apps[language] = { context, assistant: services.assistant };
  }
});

async function getAnswerText(question) {
  const { context, assistant } = apps[question.startsWith('¿') ? 'es' : 'en'];
  return (await askQuestion(context, assistant, question)).text.replace(/\s+/g, ' ');
}

test.each([
  ['How are sales this month?', 'You sold 186 units in June 2027, for €472.44.'],
  ['How much did the app make yesterday?', 'You sold 27 units yesterday, for €68.58.'],
  ['¿Cuánto gané con la app la semana pasada?', '180 unidades del 31 de mayo al 6 de junio, por 457,20 €'],
  ['How much will I have when I retire?', '€391,146.68 at age 65'],
  ['How much was the last electricity bill?', 'You last paid Electricity on 8 May: €79.45.'],
  ['Has the car insurance been paid yet?', 'Not paid yet: €412.00, due on Thursday.'],
  ['¿Cuánto me he gastado en el taller este año?', 'Gastaste 275,00 € en el taller en 2027.'],
  ['What’s Lucía’s phone number?', 'Lucía’s number is +34 600 000 102.'],
  ['¿Cuál es el teléfono de Marco?', 'Aún no has guardado el teléfono de Marco Bianchi.'],
  ['Have I called Dad recently?', 'Your last call with Dad was on 30 May'],
  ['Where am I having lunch with Marco?', 'Lunch with Marco: today at 13:30 · Casa Lucio.'],
  ['¿A qué hora sale mi vuelo mañana?', 'Vuelo a Lisboa: mañana a las 08:15.'],
  ['¿Cuándo tiene Leo pediatra?', 'Pediatra: el 17 de junio a las 16:15'],
  ['When do I fly back?', 'Lisbon: 9–12 June'],
  ['¿Qué tareas tengo pendientes?', 'Tienes 9 tareas pendientes.'],
  ['What did I get done yesterday?', 'You completed 1 task yesterday.'],
  ['What’s left to do for the move?', 'You have 2 open tasks for Move flat.'],
  ['¿Qué proyectos tengo en marcha?', 'Tienes 2 proyectos en curso.'],
  ['What posts am I drafting?', 'You have 2 drafts.'],
  ['¿Qué hábitos me faltan hoy?', 'Hoy tienes 1 rutina por hacer.'],
  ['How many books have I finished this year?', 'You finished 5 titles in 2027.'],
  ['¿Cuál fue el último libro que terminé?', 'Lo último que terminaste fue Piranesi'],
  ['What’s on my reading list?', 'You have 1 title up next.'],
  ['What meds am I on?', 'You have 2 medications saved.'],
  ['¿Qué medicación toma Leo?', 'Leo tiene 1 medicamento'],
  ['Did I take my vitamin D today?', 'You logged Vitamin D once today.'],
])('answers %j by a rule', async (question, expectedText) => {
  expect(await getAnswerText(question)).toContain(expectedText);
});

test.each([
  ['What bills are due while I’m in Lisbon?', 'One bill to pay from 9 June to 12 June: €412.00.'],
  ['Is anything happening during the Lisbon trip?', 'You have 7 items from 9 June to 12 June.'],
  ['¿Qué tengo mientras estoy en Lisboa?', 'Tienes 7 cosas del 9 de junio al 12 de junio.'],
])('takes the period of %j from the trip', async (question, expectedText) => {
  expect(await getAnswerText(question)).toContain(expectedText);
});

test.each([
  ['Did I spend more on fuel this month than last?', /€61.06 on fuel in June.*€124.50 on fuel in May/],
  ['Are sales up compared to last month?', /June 2027, for €472.44.*May 2027, for €1,793.24/],
  ['¿He pagado más este mes que el mes pasado?', /junio de 2027, 984,90 €.*mayo de 2027, 1110,25 €/],
])('states both totals for %j', async (question, expectedPattern) => {
  expect(await getAnswerText(question)).toMatch(expectedPattern);
});

test.each([
  ['Who wrote Piranesi?', 'Susanna Clarke'],
  ['How many eggs go in Mum’s tortilla?', '“6 eggs, 700 g of potatoes'],
  ['What’s Apple trading at?', 'US$231.40 · 11 h ago'],
  ['When is Mum’s wedding anniversary?', 'Wedding anniversary: 3 July'],
  ['How long is left on the laundry timer?', '35 min 30 s left'],
  ['Did I book the hotel?', 'Done · 2 June'],
  ['Have I checked in online yet?', 'Lisbon · To-dos · Not checked off yet'],
  ['What’s the dose of the cetirizine?', '5 ml · Every day at 21:00 · For Leo'],
  ['Tell me about the school concert', 'School concert · 18 June · 18:00'],
  ['¿Adónde se muda Inés?', 'Se muda a Valencia'],
])('quotes the record that %j names', async (question, expectedText) => {
  expect(await getAnswerText(question)).toContain(expectedText);
});

test('warns that a record with a word missing may not be the answer', async () => {
  expect(await getAnswerText('When does my passport expire?')).toMatch(/^This may not answer it/);
});

test.each([
  'What’s the weather while I’m in Lisbon?',
  'What do I owe while I’m in Paris?',
  'Did I spend more this month than last month?',
  'Did I sell more this week than last month?',
  'Did I pay more than 100 last month?',
  'What was my best day of sales?',
  'How much did I earn last month?',
  'What was the last bill that I paid in May?',
  'How much rent did I pay last quarter?',
  'What do I have to finish today?',
  'What books do I have to read this month?',
  'Where is Marco?',
  'When do I go to Ibiza?',
  'Did I phone Dad?',
  'Did I take my cetirizine today?',
  '¿Cuándo es la boda de Carlos?',
  '¿Cuánto pago de hipoteca?',
])('has no rule for %j', async (question) => {
  const { context } = apps[question.startsWith('¿') ? 'es' : 'en'];
  expect(await answerBuiltInQuestion(context, question)).toBeNull();
});
