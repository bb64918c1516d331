import { act, screen } from '@testing-library/react-native';
import { readFileSync } from 'node:fs';
import path from 'node:path';

import { pressButton, renderApp } from '../../../../test/renderApp';
import { fixtureRecords } from '../../../../test/voiceFixtures';

const manual = readFileSync(path.join(__dirname, '../../../../docs/voice-and-links.md'), 'utf8');

/** The rows of the manual's link table. */
const documentedLinks = [...manual.matchAll(/^\| `mirador:\/\/(\S+)` +\| (.+?) +\|(.*)\|$/gm)].map(
  ([, linkPath, title, parameters]) => ({ linkPath, title, parameterNames: parameters.match(/\w+/g) ?? [] }),
);

/** For each link that needs a record: an example, and a text that only its screen shows. */
const EXAMPLES = {
  'record/<collection>/<id>': ['record/note/wifi', 'Password: pinecone'],
  'area/<area>': ['area/countdowns', 'Countdowns'],
  'confirm/finishTask': ['confirm/finishTask?id=rent', 'Complete a task'],
  'confirm/logRoutine': ['confirm/logRoutine?id=stretch', 'Log a routine'],
  'confirm/markDeliveryArrived': ['confirm/markDeliveryArrived?id=lamp', 'Mark a delivery arrived'],
  'confirm/appendToNote': ['confirm/appendToNote?id=wifi&text=Router', '“Router”'],
  'confirm/setUnreadMailCount': ['confirm/setUnreadMailCount?count=7', '7 unread'],
};

function renderLink(linkPath) {
  return renderApp({ records: fixtureRecords, path: linkPath });
}

test('the manual documents 31 links', () => {
  expect(documentedLinks).toHaveLength(31);
});

test.each(documentedLinks.filter(({ linkPath }) => !EXAMPLES[linkPath]))(
  '$linkPath opens "$title"',
  async ({ linkPath, title }) => {
    await renderLink(linkPath);
    expect(await screen.findByRole('heading', { name: title })).toBeOnTheScreen();
  },
);

test.each(Object.values(EXAMPLES))('%s shows "%s"', async (linkPath, expectedText) => {
  await renderLink(linkPath);
  expect(await screen.findAllByText(expectedText)).not.toEqual([]);
});

test('a confirmation link changes nothing by itself', async () => {
  const { reader } = await renderLink('confirm/finishTask?id=rent');
  await screen.findByRole('button', { name: 'Confirm' });
  expect((await reader.getRecord('task', 'rent')).doneAt).toBeNull();
});

test('a double tap on Confirm applies the action once', async () => {
  const { reader } = await renderLink('confirm/appendToNote?id=wifi&text=Router');
  const button = await screen.findByRole('button', { name: 'Confirm' });
  await act(() => [button.props.onClick({ nativeEvent: {} }), button.props.onClick({ nativeEvent: {} })]);
  await screen.findByText('Saved');
  expect((await reader.getRecord('note', 'wifi')).body).toBe('Password: pinecone\nRouter');
});

test.each(documentedLinks.filter(({ linkPath }) => /^(form|confirm|capture)/.test(linkPath)))(
  '$linkPath opens its sheet when every value is unreadable',
  async ({ linkPath, title, parameterNames }) => {
    await renderLink(`${linkPath}?${parameterNames.map((name) => `${name}=-1e999%27%00`).join('&')}`);
    const name = linkPath.startsWith('confirm') ? 'This link doesn’t work' : title;
    expect(await screen.findByRole('heading', { name })).toBeOnTheScreen();
  },
);

test.each(['record/note/missing', 'record/constructor/wifi', 'area/constructor'])(
  '%s says that it is gone',
  async (linkPath) => {
    await renderLink(linkPath);
    expect(await screen.findByText('Not here any more')).toBeVisible();
  },
);

test.each([
  'confirm/finishTask?id=wifi',
  'confirm/appendToNote?id=wifi',
  'confirm/capture?text=a',
  'confirm/setUnreadMailCount?count=-1',
])('%s offers nothing to confirm', async (linkPath) => {
  await renderLink(linkPath);
  await screen.findByText('This link doesn’t work');
  expect(screen.queryByRole('button', { name: 'Confirm' })).toBeNull();
});

test('confirming a link applies its action', async () => {
  const { reader } = await renderLink('confirm/finishTask?id=rent');
  await pressButton('Confirm');
  await screen.findByText('Saved');
  expect((await reader.getRecord('task', 'rent')).doneAt).toBe('2027-01-12T15:00:00.000Z');
});
