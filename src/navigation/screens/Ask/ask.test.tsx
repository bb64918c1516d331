import { act, screen } from '@testing-library/react-native';

import { createFakeCalendar } from '../../../../dev/fakeCalendar';
import { fillField, pressButton, renderApp, waitUntilTextIsGone } from '../../../../test/renderApp';
import { putRecord } from '../../../domain/records/changes';
import { conversationValue } from '../../../services/ask/conversation';
import { loadDeviceValues } from '../../../services/deviceValues';
import { TimeoutError } from '../../../utils/timeout';

const records = [
  putRecord('task', 'lease', { title: 'Send the lease', notes: 'Both copies', dueDate: '2027-01-11' }),
];
const REPLY = { text: 'Send both copies.', citedNumbers: [1] };

function renderAsk({ answerQuestion, ...options } = {}) {
  const assistant = { isAvailable: () => true, summarizeDay: async () => 'A calm day.', answerQuestion };
  return renderApp({ records, path: 'ask', services: answerQuestion && { assistant }, ...options });
}

async function submitQuestion(question) {
  await fillField('Your question', question);
  await pressButton('Send');
}

test('pins the summary that the model wrote', async () => {
  await renderAsk({ answerQuestion: async () => REPLY });
  expect(await screen.findByText('A calm day.')).toBeOnTheScreen();
});

test('shows the notice and the rule-based summary without a model', async () => {
  await renderAsk({ scenario: 'unsupported' });
  expect(await screen.findByText('Not supported on this device')).toBeOnTheScreen();
  expect(await screen.findByText(/^Overdue: .*Send the lease/)).toBeOnTheScreen();
});

test('completes the summary on Retry after a failed read', async () => {
  const calendar = createFakeCalendar({ scenario: 'empty', language: 'en', failureModes: {} });
  const listEvents = jest
    .spyOn(calendar, 'listEvents')
    .mockRejectedValue(new Error('The calendar is unavailable'));
  await renderApp({ path: 'ask', permissions: { calendar: 'granted' }, services: { calendar } });
  await screen.findByText(/^Couldn’t load/);
  listEvents.mockRestore();
  await pressButton('Retry');
  expect(await screen.findByText('Nothing is planned or due today.')).toBeOnTheScreen();
});

test('opens the record of a citation', async () => {
  await renderAsk();
  await pressButton('What’s overdue?');
  await pressButton('Send the lease, Yesterday');
  expect(await screen.findByText('Both copies')).toBeOnTheScreen();
});

test('keeps the chat on the device', async () => {
  const { services } = await renderAsk();
  await submitQuestion('Anything late?');
  await screen.findByText('You have 1 item overdue.');
  const reloadedValues = await loadDeviceValues(services.keyValueStore);
  expect(reloadedValues.get(conversationValue)).toMatchObject([
    { question: 'Anything late?', outcome: { figure: '1 item' } },
  ]);
});

test('clears the chat after a confirmation', async () => {
  const { runtime } = await renderAsk();
  await submitQuestion('Anything late?');
  await pressButton('Clear chat');
  await pressButton('Clear');
  await waitUntilTextIsGone('Anything late?');
  expect(runtime.deviceValues.get(conversationValue)).toEqual([]);
});

test('discards a reply that arrives after Stop', async () => {
  let resolveReply;
  const reply = new Promise((resolve) => (resolveReply = resolve));
  await renderAsk({ answerQuestion: () => reply });
  await submitQuestion('Why the lease?');
  await screen.findByText('Thinking…');
  await pressButton('Stop');
  await act(async () => resolveReply(REPLY));
  expect(screen.getByText('Stopped before answering.')).toBeOnTheScreen();
});

test.each([
  ['That took too long.', new TimeoutError(20_000)],
  ['Couldn’t answer that.', new Error('Generation failed')],
])('answers on Retry after "%s"', async (message, error) => {
  await renderAsk({ answerQuestion: jest.fn().mockRejectedValueOnce(error).mockResolvedValue(REPLY) });
  await submitQuestion('Why the lease?');
  await screen.findByText(message);
  await pressButton('Retry');
  expect(await screen.findByText('Send both copies.')).toBeOnTheScreen();
});
