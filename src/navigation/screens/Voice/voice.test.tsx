import { act, screen, waitFor } from '@testing-library/react-native';

import { createFakeLock } from '../../../../dev/fakeLock';
import { fillField, pressButton, renderApp, waitUntilTextIsGone } from '../../../../test/renderApp';
import { fixtureActions, fixtureRecords } from '../../../../test/voiceFixtures';
import { putRecord } from '../../../domain/records/changes';
import { CATALOG_TYPES } from '../../../domain/voice/catalog';
import { updateLockSettings } from '../../../services/lock/lockSettings';
import { failedEntriesValue } from '../../../services/voice/actionQueue';
import { areaViews } from '../../areaViews';

const NOTE_URL = 'mirador://record/note/wifi';
const NOTE_BODY = 'Password: pinecone';
/** The kinds that `fixtureRecords` lacks. The entry and the timer have no title. */
const OTHER_RECORDS = [
  putRecord('journalEntry', 'entry', { date: '2027-01-05', body: 'Snow' }),
  putRecord('libraryItem', 'book', { title: 'Dune' }),
  putRecord('contentItem', 'post', { title: 'Launch post' }),
  putRecord('watchItem', 'stock', { symbol: 'ACME', currency: 'USD' }),
  putRecord('timer', 'timer', { durationSec: 60, remainingSec: 60 }),
];

function renderWithRecords(options = {}) {
  return renderApp({ records: fixtureRecords, ...options });
}

function createLock(settings, authenticationResult = 'success') {
  return Object.assign(createFakeLock({ failureModes: {} }), {
    settings: { lockEnabled: false, includeHealthInVoice: false, ...settings },
    authenticationResult,
  });
}

async function renderToday(options = {}) {
  const app = await renderWithRecords(options);
  await waitFor(() => expect(app.services.launcher.titles).toHaveLength(3));
  return app;
}

describe('a failed action', () => {
  async function speakLowReading() {
    const app = await renderToday();
    await act(() => app.services.voice.enqueueAction({ ...fixtureActions.logFuel, odometer: 100 }));
    return { ...app, countFailures: () => app.runtime.deviceValues.get(failedEntriesValue).length };
  }

  test('is shown on Today with what was said and why', async () => {
    await speakLowReading();
    expect(await screen.findByText('Odometer: 100')).toBeVisible();
    expect(screen.getByText(/^Civic was already at 50,000 km/)).toBeVisible();
  });

  test('opens its form with the spoken values', async () => {
    await speakLowReading();
    await pressButton('Edit: Log fuel');
    expect(await screen.findByDisplayValue('38.5')).toBeOnTheScreen();
  });

  test('leaves Today once its form is saved', async () => {
    const { countFailures } = await speakLowReading();
    await pressButton('Edit: Log fuel');
    await fillField(/^Odometer/, '50400');
    await pressButton('Save');
    await waitFor(() => expect(countFailures()).toBe(0));
  });

  test('stays when its form is closed and another fill-up is saved', async () => {
    const { runtime, countFailures } = await speakLowReading();
    await pressButton('Edit: Log fuel');
    await screen.findByDisplayValue('38.5');
    await pressButton('Close');
    const fillUp = { vehicleId: 'civic', date: '2027-01-12', odometer: 50_900, volume: 30, currency: 'USD' };
    await act(() => runtime.commitChanges([putRecord('fuelLog', 'other', { ...fillUp, costMinor: 100 })]));
    expect(countFailures()).toBe(1);
  });

  test('stays when Siri logs another fill-up while its form is open', async () => {
    const { services, countFailures } = await speakLowReading();
    await pressButton('Edit: Log fuel');
    await act(() => services.voice.enqueueAction({ ...fixtureActions.logFuel, id: 'other' }));
    await waitFor(() => expect(services.voice.queue).toEqual([]));
    expect(countFailures()).toBe(1);
  });

  test('leaves Today once its capture is saved', async () => {
    const { services, runtime } = await renderToday();
    await act(() => services.voice.enqueueAction({ ...fixtureActions.capture, text: '' }));
    await pressButton('Edit: Capture');
    await fillField('What’s on your mind?', 'Buy stamps');
    await pressButton('Save');
    await waitFor(() => expect(runtime.deviceValues.get(failedEntriesValue)).toEqual([]));
  });

  test('can be dismissed', async () => {
    await speakLowReading();
    await pressButton('Dismiss: Log fuel');
    await waitUntilTextIsGone('Not saved from Siri');
  });
});

describe('every kind of record that has a detail screen', () => {
  // These open a section of Money. They hold only amounts, which are never exposed.
  const sectionTypes = ['salesDay', 'retirementPlan'];
  const detailTypes = Object.values(areaViews)
    .flatMap((view) => Object.keys(view.detailScreens))
    .filter((type) => !sectionTypes.includes(type));

  test('is in the catalog', () => {
    expect([...CATALOG_TYPES].sort()).toEqual([...detailTypes].sort());
  });

  test.each(detailTypes)(
    'a %s opens from Spotlight and is published as the on-screen record',
    async (type) => {
      const lock = createLock({ includeHealthInVoice: true });
      const { services } = await renderToday({
        records: [...fixtureRecords, ...OTHER_RECORDS],
        services: { lock },
      });
      const findItem = () => [...services.voice.searchIndex.values()].find((item) => item.type === type);
      await waitFor(() => expect(findItem()).toBeDefined());

      await act(() => services.voice.continuations.emit(findItem().url));

      await waitFor(() => expect(services.voice.activity?.url).toBe(findItem().url));
    },
  );
});

describe('the on-screen record', () => {
  test('is published without its body', async () => {
    const { services } = await renderWithRecords({ path: 'record/note/wifi' });
    await waitFor(() =>
      expect(services.voice.activity).toEqual({
        type: 'note',
        id: 'wifi',
        title: 'Cabin wifi',
        url: NOTE_URL,
      }),
    );
  });

  test('is withdrawn when its screen closes', async () => {
    const { services } = await renderWithRecords({ path: 'record/note/wifi' });
    await waitFor(() => expect(services.voice.activity).not.toBeNull());
    await pressButton('Back');
    await waitFor(() => expect(services.voice.activity).toBeNull());
  });

  test('is never a relative’s medication', async () => {
    const lock = createLock({ includeHealthInVoice: true });
    const { services } = await renderWithRecords({ path: 'record/medication/inhaler', services: { lock } });
    await screen.findAllByText('Inhaler');
    expect(services.voice.activity).toBeNull();
  });

  test('is withdrawn when Include Health Records is switched off', async () => {
    const lock = createLock({ includeHealthInVoice: true });
    const { services } = await renderWithRecords({ path: 'record/medication/iron', services: { lock } });
    await waitFor(() => expect(services.voice.activity?.id).toBe('iron'));
    await act(() => updateLockSettings(lock, { includeHealthInVoice: false }));
    expect(services.voice.activity).toBeNull();
  });
});

describe('system entries', () => {
  test('a Spotlight tap or a Handoff opens the record', async () => {
    const { services } = await renderToday();
    await act(() => services.voice.continuations.emit(NOTE_URL));
    expect(await screen.findByText(NOTE_BODY)).toBeVisible();
  });

  test('a Spotlight tap waits for the unlock', async () => {
    const lock = createLock({ lockEnabled: true });
    const { services, setLifecycle } = await renderToday({ services: { lock } });
    await setLifecycle('inactive');
    await act(() => services.voice.continuations.emit(NOTE_URL));
    expect(screen.queryByText(NOTE_BODY, { includeHiddenElements: true })).toBeNull();

    await setLifecycle('active');

    expect(await screen.findByText(NOTE_BODY)).toBeVisible();
  });

  test('a Handoff that names no record is ignored', async () => {
    const { services } = await renderToday();
    await act(() => services.voice.continuations.emit('mirador://future/screen'));
    expect(screen.queryByRole('button', { name: 'Back' })).toBeNull();
  });

  test('the launcher shortcuts are translated', async () => {
    const { services } = await renderToday({ language: 'es' });
    expect(services.launcher.titles).toEqual(['Capturar', 'Preguntar', 'Nuevo temporizador']);
  });

  test.each([
    ['capture', 'Capture'],
    ['ask', 'Ask'],
    ['timer', 'New timer'],
  ])('the %s shortcut opens its screen', async (id, name) => {
    const { services } = await renderToday();
    await act(() => services.launcher.chooseShortcut(id));
    expect(await screen.findByRole('heading', { name })).toBeOnTheScreen();
  });
});

describe('voice settings', () => {
  test('lists the phrases', async () => {
    await renderApp({ path: 'settings/voice' });
    expect(await screen.findByText('“Capture in Mirador”')).toBeVisible();
  });

  test('offers no phrases on a device without Siri', async () => {
    await renderApp({ path: 'settings/voice', scenario: 'unsupported' });
    await screen.findByText('Shortcuts and links');
    expect(screen.queryByText('What you can say')).toBeNull();
  });
});
