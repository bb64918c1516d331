import { render, screen } from '@testing-library/react-native';

import { createFakeLock } from '../../../dev/fakeLock';
import { fillField, pressButton, renderApp } from '../../../test/renderApp';
import { App } from '../../App';
import { putRecord } from '../../domain/records/changes';

const LOCKED_TITLE = 'Mirador is locked';
const INCLUDING_HIDDEN = { includeHiddenElements: true };
const NOTE_PATH = 'record/note/n';

async function renderLockedApp({ result = 'success', failureModes = {}, ...options } = {}) {
  const lock = createFakeLock({ failureModes });
  Object.assign(lock, {
    settings: { lockEnabled: true, includeHealthInVoice: false },
    authenticationResult: result,
  });
  const records = [putRecord('note', 'n', { title: 'Gift ideas', body: 'A telescope' })];
  const app = await renderApp({ services: { lock }, records, ...options });
  return {
    ...app,
    lock,
    /** The prompt that may follow is cancelled. */
    async leaveAndReturn(durationMs) {
      lock.authenticationResult = 'cancelled';
      await app.setLifecycle('background');
      app.clock.advanceBy(durationMs);
      await app.setLifecycle('active');
    },
    unlock() {
      lock.authenticationResult = 'success';
      return pressButton('Unlock');
    },
  };
}

async function renderUnlockedNote() {
  const app = await renderLockedApp({ path: NOTE_PATH });
  await screen.findByText('A telescope');
  return app;
}

test('a cold start through a link renders nothing until the unlock, then opens the note', async () => {
  const app = await renderLockedApp({ result: 'cancelled', path: NOTE_PATH });
  await screen.findByText(LOCKED_TITLE);
  expect(screen.queryByText(/A telescope|Today/, INCLUDING_HIDDEN)).toBeNull();
  await app.unlock();
  expect(await screen.findByText('A telescope')).toBeOnTheScreen();
});

test('stays locked after a cancelled prompt and 10 seconds away', async () => {
  const app = await renderLockedApp({ result: 'cancelled' });
  await screen.findByText(LOCKED_TITLE);
  await app.leaveAndReturn(10_000);
  expect(screen.getByText(LOCKED_TITLE)).toBeOnTheScreen();
});

test('stays open after 4 minutes away', async () => {
  const app = await renderUnlockedNote();
  await app.leaveAndReturn(4 * 60_000);
  expect(screen.getByText('A telescope')).toBeOnTheScreen();
});

test.each([
  ['5 minutes away', 5 * 60_000],
  ['the clock was set back', -60_000],
])('locks after %s', async (_, durationMs) => {
  const app = await renderUnlockedNote();
  await app.leaveAndReturn(durationMs);
  expect(screen.getByText(LOCKED_TITLE)).toBeOnTheScreen();
  expect(screen.queryByText('A telescope')).toBeNull();
});

test('covers the app as soon as the app switcher opens', async () => {
  const app = await renderUnlockedNote();
  await app.setLifecycle('inactive');
  expect(screen.getByTestId('app-switcher-cover')).toBeOnTheScreen();
  expect(screen.queryByText('A telescope')).toBeNull();
});

test('hides a half-typed form while locked and shows it again afterwards', async () => {
  const app = await renderLockedApp({ path: 'form/task' });
  await fillField('Title', 'Call the ban');
  await app.leaveAndReturn(10 * 60_000);
  expect(screen.queryByDisplayValue('Call the ban')).toBeNull();
  await app.unlock();
  expect(await screen.findByDisplayValue('Call the ban')).toBeOnTheScreen();
});

test('holds a link that arrives while locked until the unlock', async () => {
  const app = await renderUnlockedNote();
  await app.leaveAndReturn(10 * 60_000);
  await app.openLink('form/task');
  expect(screen.queryByText('Due date', INCLUDING_HIDDEN)).toBeNull();
  await app.unlock();
  expect(await screen.findByText('Due date')).toBeOnTheScreen();
});

test('opens a link that arrived before the first unlock', async () => {
  const app = await renderLockedApp({ result: 'cancelled' });
  await screen.findByText(LOCKED_TITLE);
  await app.openLink(NOTE_PATH);
  await app.unlock();
  expect(await screen.findByText('A telescope')).toBeOnTheScreen();
});

test('locks when the app is mounted again in the same process', async () => {
  const app = await renderUnlockedNote();
  await screen.unmount();
  app.lock.authenticationResult = 'cancelled';
  await render(<App services={app.services} />);
  expect(await screen.findByText(LOCKED_TITLE)).toBeOnTheScreen();
});

test('stays locked when the lock settings cannot be read', async () => {
  await renderLockedApp({ result: 'cancelled', failureModes: { lock: 'error' } });
  expect(await screen.findByText(LOCKED_TITLE)).toBeOnTheScreen();
});

test('says what to do when the device has no passcode', async () => {
  await renderLockedApp({ result: 'noPasscode' });
  expect(await screen.findByText(/This device has no passcode/)).toBeOnTheScreen();
});
