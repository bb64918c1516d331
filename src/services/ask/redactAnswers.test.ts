import { createTestRuntime } from '../../../test/createTestRuntime';
import { deleteRecord, patchRecord, putRecord } from '../../domain/records/changes';
import { askQuestion } from './askQuestion';
import { conversationValue } from './conversation';
import { redactAnswers, startAnswerRedaction } from './redactAnswers';

const records = [
  putRecord('note', 'safe', { title: 'Safe', body: 'The code is 4821.' }),
  putRecord('task', 'lease', { title: 'Send the lease', dueDate: '2027-01-11' }),
];
const noteDeletion = deleteRecord({ collection: 'note', id: 'safe' });

async function createAppWithAnswer() {
  const { runtime, context, services } = await createTestRuntime({ records });
  const exchanges = await Promise.all(
    ['What did I note about the safe?', 'Anything late?'].map(async (question) => ({
      id: question,
      question,
      date: context.today,
      outcome: await askQuestion(context, services.assistant, question),
    })),
  );
  await runtime.deviceValues.set(conversationValue, exchanges);
  return runtime;
}

function listOutcomes({ deviceValues }) {
  return deviceValues.get(conversationValue).map(({ outcome }) => (outcome.text ? 'answered' : outcome));
}

test('erases only the answer that cites a deleted record', async () => {
  const runtime = await createAppWithAnswer();
  await runtime.commitChanges([noteDeletion]);
  await redactAnswers(runtime);
  expect(listOutcomes(runtime)).toEqual(['redacted', 'answered']);
});

test('keeps an answer whose record was edited', async () => {
  const runtime = await createAppWithAnswer();
  await runtime.commitChanges([patchRecord('task', 'lease', { title: 'Post the lease' })]);
  await redactAnswers(runtime);
  expect(listOutcomes(runtime)).toEqual(['answered', 'answered']);
});

test('erases the answer in the background after a deletion', async () => {
  const runtime = await createAppWithAnswer();
  const stop = startAnswerRedaction(runtime);
  const chatChange = new Promise((resolve) => runtime.deviceValues.subscribe(resolve));
  await runtime.commitChanges([noteDeletion]);
  await chatChange;
  stop();
  expect(JSON.stringify(runtime.deviceValues.get(conversationValue))).not.toContain('4821');
});
