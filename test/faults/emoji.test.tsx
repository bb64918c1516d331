import { fireEvent, screen } from '@testing-library/react-native';

import { fillField, pressButton, renderApp, waitUntilTextIsGone } from '../renderApp';
import { waitUntilLoaded } from '../screenContent';

const CAPTURE_LABEL = 'What’s on your mind?';
const EMOJI_TEXT = '🎉'.repeat(2000);

async function captureText(text) {
  const app = await renderApp({ path: 'capture' });
  await fillField(CAPTURE_LABEL, text);
  await pressButton('Save');
  await screen.findByText('Note saved');
  return app;
}

test.each([
  ['2,000 emoji', EMOJI_TEXT],
  ['joined emoji that start at an odd offset', `a${'👨‍👩‍👧'.repeat(399)}`],
])('captures %s without losing or splitting one', async (_, text) => {
  const { reader } = await captureText(text);
  const [{ title, body }] = await reader.listRecords('note');
  expect(body).toBe(text);
  expect(title).not.toMatch(/[\p{Surrogate}\uFFFD]/u);
});

test('saves 2,000 emoji as the title of a task', async () => {
  const { reader } = await renderApp({ path: 'form/task' });
  await fillField('Title', EMOJI_TEXT);
  await pressButton('Save');
  await waitUntilTextIsGone('New task');
  expect(await reader.listRecords('task')).toMatchObject([{ title: EMOJI_TEXT }]);
});

test('refuses a title of 2,001 emoji and keeps it in the field', async () => {
  await renderApp({ path: 'form/task' });
  await fillField('Title', `${EMOJI_TEXT}🎉`);
  await pressButton('Save');
  await screen.findByText(/^Keep it to/);
  expect(screen.getByDisplayValue(`${EMOJI_TEXT}🎉`)).toBeOnTheScreen();
});

test('finds nothing for a search of 2,000 emoji', async () => {
  const { context } = await renderApp({ path: 'search' });
  await fireEvent.changeText(await screen.findByRole('searchbox'), EMOJI_TEXT);
  await waitUntilLoaded(context.t);
  expect(screen.queryByText('Couldn’t load this')).toBeNull();
});
