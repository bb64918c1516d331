import { answerBuiltInQuestion } from '../../src/domain/ask/builtInQuestions';
import { putRecord } from '../../src/domain/records/changes';
import { createTestRuntime } from '../createTestRuntime';
import { ENGLISH_QUESTIONS } from './englishQuestions';
import { createFixedContext } from './fixedRecords';
import { VARIED_ENGLISH, VARIED_SPANISH } from './variedQuestions';
import { SPANISH_QUESTIONS } from './spanishQuestions';

const contexts = {};

beforeAll(async () => {
  contexts.en = await createFixedContext('en');
  contexts.es = await createFixedContext('es');
});

function summarizeAnswer({ text, figure, citations }) {
  return {
    figure: figure && figure.replace(/\s/g, ' '),
    isFigureInText: text.includes(figure ?? ''),
    citedIds: citations
      .map(({ destination }) => destination.id ?? destination.area)
      .sort()
      .join(' '),
  };
}

describe.each([
  ['en', [...ENGLISH_QUESTIONS, ...VARIED_ENGLISH]],
  ['es', [...SPANISH_QUESTIONS, ...VARIED_SPANISH]],
])('in %s', (language, questions) => {
  test.each(questions)('answers %j', async (question, figure, citedIds) => {
    const answer = await answerBuiltInQuestion(contexts[language], question);
    expect(answer && summarizeAnswer(answer)).toEqual({ figure, isFigureInText: true, citedIds });
  });
});

test.each([
  'When is Pedro’s birthday?',
  'When is María’s birthday?',
  'When is my birthday?',
  'When is my next birthday?',
  'When did I last speak to the plumber?',
  'How much did I pay last quarter?',
  'How much did I pay in the spring?',
  'How much did I pay in April and May?',
  'How much did I pay last month without the rent?',
  'How much did I spend last month?',
  'How much did I get paid last month?',
  'How much do I owe Ana?',
  'How much am I owed?',
  'How much did the car cost me?',
  'How many km did the car do in May?',
  'How far did I run last week?',
  'Where is the passport?',
  'Where is the lamp?',
  'How much did the sofa cost?',
  'What do I owe in two weeks?',
  '¿Cuánto me han pagado este mes?',
  'Which bills are not due this week?',
  'What do I owe after Friday?',
  'What is on 31 February?',
  'What did I do yesterday?',
  'How much did I spend on fuel for the Vespa?',
  'How much will I spend on fuel next month?',
  'When was the last brake fluid change?',
  'When is the next oil change?',
  'When was my last trip?',
  'How many steps did my son take?',
  'What day did I take the most steps?',
  'How much should I sleep?',
  'What’s the weather in Lisbon?',
  'How many days until the exam?',
  'What is my yoga streak?',
  'Who did I call yesterday?',
  '¿Cuándo es el cumpleaños de Pedro?',
  '¿Cuánto pagué el trimestre pasado?',
  '¿Cuánto pagué en verano?',
  '¿Cuánto me deben?',
  '¿Cuánto le debo a Ana?',
  '¿Cuándo tengo que correr?',
  '¿Cuántos pasos dio Lucía?',
  '¿Cuándo toca el próximo cambio de aceite?',
  '¿Qué tiempo hace en Roma?',
  '',
  '"a" OR (',
])('does not answer %j, which it does not fully understand', async (question) => {
  const language = question.startsWith('¿') ? 'es' : 'en';
  expect(await answerBuiltInQuestion(contexts[language], question)).toBeNull();
});

test('states the period, what is overdue and what falls during a trip', async () => {
  expect((await answerBuiltInQuestion(contexts.en, 'What do I owe this week?')).text).toBe(
    '3 bills to pay from 7 June to 13 June, €526.20 in all. That includes one that is overdue. One falls during your Lisbon trip.',
  );
});

test.each([
  ['Did I pack my shoes?', 'Packed for Lisbon: Shoes.'],
  ['Have I packed the hat?', 'Not packed yet for Lisbon: Hat.'],
])('answers %j with the state of the item', async (question, expectedText) => {
  expect((await answerBuiltInQuestion(contexts.en, question)).text).toBe(expectedText);
});

test('answers a Spanish question while the app is in English', async () => {
  expect((await answerBuiltInQuestion(contexts.en, '¿Cuánto pagué en mayo?')).figure).toBe('€1,029.50');
});

test.each([
  ['What am I reading?', ['Stoner']],
  ['What am I watching?', ['The Bear']],
  ['When is the registration due?', ['Civic registration']],
  ['When does my car registration expire?', ['Civic']],
  ['¿Cuándo le toca la ITV al coche?', ['Civic']],
])('cites the record that %j asks about', async (question, expectedTitles) => {
  const records = [
    putRecord('libraryItem', 'stoner', { title: 'Stoner', format: 'book', status: 'inProgress' }),
    putRecord('libraryItem', 'dune', { title: 'Dune', format: 'book', status: 'queued' }),
    putRecord('libraryItem', 'bear', { title: 'The Bear', format: 'series', status: 'inProgress' }),
    putRecord('vehicle', 'civic', {
      name: 'Civic',
      distanceUnit: 'km',
      volumeUnit: 'L',
      registrationDue: '2027-07-19',
    }),
  ];
  const { context } = await createTestRuntime({ records });
  const { citations } = await answerBuiltInQuestion(context, question);
  expect(citations.map(({ title }) => title)).toEqual(expectedTitles);
});

test('counts every record of a long answer and cites the first 30', async () => {
  const records = Array.from({ length: 35 }, (_, index) =>
    putRecord('task', `task${index}`, { title: 'Late', dueDate: '2027-01-01' }),
  );
  const { context } = await createTestRuntime({ records });
  expect(await answerBuiltInQuestion(context, 'What is overdue?')).toMatchObject({
    figure: '35 items',
    omittedCount: 5,
  });
});
