import { createTestRuntime } from '../../../test/createTestRuntime';
import { putRecord } from '../../domain/records/changes';
import { TimeoutError } from '../../utils/timeout';
import { askQuestion } from './askQuestion';
import { writeSummary } from './writeSummary';

const records = [
  putRecord('note', 'keys', { title: 'Spare key', body: 'With the neighbour at number 12.' }),
  putRecord('bill', 'rent', { name: 'Rent', amountMinor: 95_000, currency: 'USD', dueDate: '2027-02-01' }),
];

function createAssistant(reply) {
  return { isAvailable: () => true, answerQuestion: jest.fn(async () => reply) };
}

async function getAnswer(assistant, question) {
  const { context } = await createTestRuntime({ records });
  const { text, citations } = await askQuestion(context, assistant, question);
  return { text, citedIds: citations.map(({ destination }) => destination.id) };
}

afterEach(() => jest.useRealTimers());

test('drops a citation outside the supplied records', async () => {
  const assistant = createAssistant({ text: 'At number 12.', citedNumbers: [1, 2, 99, -1] });
  expect(await getAnswer(assistant, 'Where are the spare keys?')).toEqual({
    text: 'At number 12.',
    citedIds: ['keys'],
  });
});

test.each([
  ['cites no supplied record', { text: 'Under the mat.', citedNumbers: [7] }],
  ['states a figure that its records lack', { text: 'At number 14.', citedNumbers: [1] }],
  ['is empty', { text: '', citedNumbers: [1] }],
])('shows the closest records in place of a reply that %s', async (_, reply) => {
  expect(await getAnswer(createAssistant(reply), 'Where are the spare keys?')).toEqual({
    text: 'I couldn’t find a clear answer. These records come closest:',
    citedIds: ['keys'],
  });
});

test('says so when no record is relevant', async () => {
  const assistant = createAssistant({ text: 'Canberra.', citedNumbers: [1] });
  expect((await getAnswer(assistant, 'What is the capital of Australia?')).text).toMatch(
    /^I couldn’t answer that/,
  );
});

test('does not correct a short word into the name of an unrelated record', async () => {
  const assistant = createAssistant({ text: '', citedNumbers: [] });
  expect((await getAnswer(assistant, 'Who sent the flowers?')).citedIds).toEqual([]);
});

test('never lets the model supply the figure of a built-in question', async () => {
  const assistant = createAssistant({ text: 'You paid $950.00.', citedNumbers: [1] });
  expect((await getAnswer(assistant, 'How much rent did I pay last quarter?')).text).toMatch(
    /so I won’t guess/,
  );
});

test('lists the matching records without a model', async () => {
  const { services } = await createTestRuntime({ scenario: 'unsupported' });
  expect(await getAnswer(services.assistant, 'Who has my sapre key?')).toEqual({
    text: 'These records match your question:',
    citedIds: ['keys'],
  });
});

test('refuses a question over 300 characters', async () => {
  expect((await getAnswer(createAssistant(), 'key '.repeat(100))).text).toBe(
    'Keep your question to 300 characters or fewer.',
  );
});

test('keeps the evidence from very long records within 3,000 bytes', async () => {
  const longNotes = ['a', 'b', 'c', 'd', 'e', 'f'].map((id) =>
    putRecord('note', id, { title: 'Kyoto', body: '京都'.repeat(5000) }),
  );
  const { context } = await createTestRuntime({ records: longNotes });
  const assistant = createAssistant({ text: '', citedNumbers: [] });
  await askQuestion(context, assistant, 'Why Kyoto?');
  const [{ evidence }] = assistant.answerQuestion.mock.calls[0];
  expect(evidence).toHaveLength(2);
  expect(new TextEncoder().encode(JSON.stringify(evidence)).length).toBeLessThan(3000);
});

test('times out after 20 seconds', async () => {
  const { context } = await createTestRuntime({ records });
  jest.useFakeTimers();
  const answer = askQuestion(context, createAssistant(new Promise(() => undefined)), 'Where is the key?');
  await Promise.all([expect(answer).rejects.toThrow(TimeoutError), jest.advanceTimersByTimeAsync(20_000)]);
});

test.each([
  ['A busy day with 5 events.', 'A busy day with 5 events.'],
  ['A busy day with 6 events.', null],
])('checks the figures of the summary %j against the facts', async (summary, expectedSummary) => {
  expect(await writeSummary({ summarizeDay: async () => summary }, ['5 events.'], 'en')).toBe(
    expectedSummary,
  );
});
