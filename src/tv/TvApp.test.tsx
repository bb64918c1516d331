import { act, fireEvent, render, screen } from '@testing-library/react-native';

import { createNodeServices } from '../../dev/node/nodeServices';
import { fillField, pressButton, pressControl, waitUntilTextIsGone } from '../../test/renderApp';
import { createDevice, listAllChanges } from '../../test/syncDevices';
import { createFakeCloudServer } from '../../dev/fakeCloud';
import { putRecord } from '../domain/records/changes';
import { unavailableServices } from '../platform/tv/unavailableServices';
import { getRuntime } from '../services/getRuntime';
import { getSyncEngine } from '../services/sync/syncEngine';
import { TvApp } from './TvApp';

const TASK = putRecord('task', 'plants', { title: 'Water the plants', dueDate: '2027-01-12' });
const ROUTINE = putRecord('routine', 'stretch', { title: 'Stretch' });

/** Renders a TV with an empty cache, signed in to the account of a phone that holds `records`. */
async function renderTv({ records = [TASK], scenario, failureModes, language, services: overrides } = {}) {
  const phone = await createDevice({ records, scenario });
  phone.services.cloud.accountId = 'owner';
  await phone.syncNow();

  const { services: nodeServices, environment, clock } = createNodeServices({ language });
  const services = { ...nodeServices, ...unavailableServices, ...overrides };
  Object.assign(services.cloud, { accountId: 'owner', server: phone.services.cloud.server });
  Object.assign(environment.failureModes, failureModes);
  await render(<TvApp services={services} />);

  const syncTv = () => act(async () => getSyncEngine(await getRuntime(services)).syncNow());
  async function syncToPhone() {
    await syncTv();
    await phone.syncNow();
  }
  return { phone, services, environment, clock, syncTv, syncToPhone };
}

const findCheckbox = (name, checked) => screen.findByRole('checkbox', { name, checked });

async function selectWithRemote(name) {
  const row = await findCheckbox(name);
  await fireEvent(row, 'focus');
  await fireEvent.press(row);
}

describe('focus', () => {
  test('inverts the focused row', async () => {
    await renderTv();
    await fireEvent(await findCheckbox(/Water the plants/), 'focus');
    expect(await findCheckbox(/Water the plants/)).toHaveStyle({ backgroundColor: '#000000' });
    expect(screen.getByText('Water the plants')).toHaveStyle({ color: '#ffffff' });
  });

  test('restores a row that loses the focus', async () => {
    await renderTv();
    const row = await findCheckbox(/Water the plants/);
    await fireEvent(row, 'focus');
    await fireEvent(row, 'blur');
    expect(screen.getByText('Water the plants')).toHaveStyle({ color: '#000000' });
  });
});

describe('check-off', () => {
  test("reaches the phone's store through the cloud", async () => {
    const { phone, syncToPhone } = await renderTv();
    await selectWithRemote(/Water the plants/);
    await screen.findByText('Undo');
    await syncToPhone();
    expect(await phone.reader.getRecord('task', 'plants')).toMatchObject({
      doneAt: '2027-01-12T15:00:00.000Z',
    });
  });

  test('keeps the task on the board until the focus leaves it', async () => {
    const { syncTv } = await renderTv();
    await selectWithRemote(/Water the plants/);
    await syncTv();
    await fireEvent(await findCheckbox(/Water the plants/, true), 'blur');
    await waitUntilTextIsGone('Water the plants');
  });

  test('is undone by a second press', async () => {
    const { phone, syncToPhone } = await renderTv();
    await selectWithRemote(/Water the plants/);
    await syncToPhone();
    await selectWithRemote(/Water the plants/);
    await findCheckbox(/Water the plants/, false);
    await syncToPhone();
    expect(await phone.reader.getRecord('task', 'plants')).toMatchObject({ doneAt: null });
  });

  test('logs a routine for today', async () => {
    const { phone, syncToPhone } = await renderTv({ records: [ROUTINE] });
    await selectWithRemote('Stretch');
    await screen.findByText('1 of 1 done');
    await syncToPhone();
    expect(await phone.reader.listRecords('routineLog')).toMatchObject([
      { routineId: 'stretch', date: '2027-01-12' },
    ]);
  });

  test("removes a routine's log on a second press", async () => {
    await renderTv({ records: [ROUTINE] });
    await selectWithRemote('Stretch');
    await screen.findByText('1 of 1 done');
    await selectWithRemote('Stretch');
    expect(await screen.findByText('0 of 1 done')).toBeOnTheScreen();
  });

  test('marks a delivery as arrived', async () => {
    const { phone, syncToPhone } = await renderTv({
      records: [putRecord('delivery', 'shoes', { label: 'Shoes' })],
    });
    await selectWithRemote(/Shoes/);
    await syncToPhone();
    expect(await phone.reader.getRecord('delivery', 'shoes')).toMatchObject({ arrivedOn: '2027-01-12' });
  });

  test('that cannot be saved is reported and leaves the task open', async () => {
    const { services } = await renderTv();
    await findCheckbox(/Water the plants/);
    await (await services.openDatabase()).execAsync('PRAGMA query_only = ON');
    await selectWithRemote(/Water the plants/);
    await screen.findByText(/^Couldn’t save/);
    expect(await findCheckbox(/Water the plants/, false)).toBeOnTheScreen();
  });
});

describe('board', () => {
  test.each(['Today', 'Week'])(
    'shows no bill, medication, appointment, journal entry or note in %s',
    async (tab) => {
      const { phone } = await renderTv({ scenario: 'sample' });
      await pressControl('tab', tab);
      await screen.findAllByText('Water the plants');
      for (const collection of ['bill', 'medication', 'appointment', 'journalEntry', 'note']) {
        const records = await phone.reader.listRecords(collection);
        const texts = records.map(({ title, name, body }) => title || name || body).filter(Boolean);
        expect(texts).not.toEqual([]);
        expect(texts.filter((text) => screen.queryAllByText(text).length > 0)).toEqual([]);
      }
    },
  );

  test("shows a later day's task in Week", async () => {
    await renderTv({ records: [putRecord('task', 'bins', { title: 'Bins out', dueDate: '2027-01-14' })] });
    await pressControl('tab', 'Week');
    expect(await screen.findByText('Bins out')).toBeOnTheScreen();
  });

  test('shows the forecast of the city that is chosen', async () => {
    const { services } = await renderTv();
    await pressButton(/Choose a city/);
    await fillField('Search for a city', 'Lisbon');
    await pressButton(/^Lisbon\s*Portugal/);
    await screen.findByText('Weather data by Open-Meteo.com');
    expect(services.weather.requests).toEqual([{ lat: 38.7, lon: -9.1 }]);
  });

  test('offers a retry when its records cannot be read', async () => {
    const { services, clock } = await renderTv();
    await screen.findByText('Water the plants');
    const database = await services.openDatabase();
    await database.execAsync('ALTER TABLE record RENAME TO unreadable_record');
    // A new date misses the repository's list cache.
    clock.setLocalTime('2027-01-13T10:00');
    await act(() => services.lifecycle.emit('active'));
    await screen.findByText('Couldn’t load this');
    await database.execAsync('ALTER TABLE unreadable_record RENAME TO record');
    await pressButton('Retry');
    expect(await screen.findByText('Water the plants')).toBeOnTheScreen();
  });

  test('says in Spanish that an empty account has nothing on the way', async () => {
    await renderTv({ records: [], language: 'es' });
    expect(await screen.findByText('No hay nada en camino')).toBeOnTheScreen();
  });
});

describe('sync', () => {
  test('loads the board after the user signs in', async () => {
    const { environment } = await renderTv({ failureModes: { cloud: 'signedOut' } });
    await screen.findByText('Sign in to iCloud');
    environment.failureModes.cloud = undefined;
    await pressButton('Check again');
    expect(await screen.findByText('Water the plants')).toBeOnTheScreen();
  });

  test('hides the cached board after a sign-out', async () => {
    const { services, syncTv } = await renderTv();
    await screen.findByText('Water the plants');
    services.cloud.accountId = null;
    await syncTv();
    expect(screen.queryByText('Water the plants')).toBeNull();
  });

  test('shows the first-sync screen until the download ends', async () => {
    let finishDownload;
    const download = new Promise((resolve) => (finishDownload = resolve));
    const repository = { listChanges: () => download };
    await renderTv({
      services: { cloud: { openAccount: async () => ({ id: 'owner', name: null, repository }) } },
    });
    await screen.findByText('Getting your board ready');
    await act(async () => finishDownload({ records: [], cursor: 'end', hasMore: false }));
    expect(await screen.findByText('Nothing on the way')).toBeOnTheScreen();
  });

  test('retries a first sync that failed', async () => {
    const { environment } = await renderTv({ failureModes: { cloud: 'offline' } });
    await screen.findByText('Can’t reach iCloud');
    environment.failureModes.cloud = undefined;
    await pressButton('Retry');
    expect(await screen.findByText('Water the plants')).toBeOnTheScreen();
  });

  test('keeps the board when a later sync fails', async () => {
    const { environment, syncTv } = await renderTv();
    await screen.findByText('Water the plants');
    environment.failureModes.cloud = 'offline';
    await syncTv();
    expect(screen.getByText('Can’t sync · Updated just now')).toBeOnTheScreen();
    expect(screen.getByText('Water the plants')).toBeOnTheScreen();
  });

  test('neither shows nor uploads the records of the previous account', async () => {
    const { services, syncTv } = await renderTv();
    await screen.findByText('Water the plants');
    const server = createFakeCloudServer();
    Object.assign(services.cloud, { accountId: 'guest', server });
    await syncTv();
    await screen.findByText(/^All clear/);
    expect((await listAllChanges(server)).records).toEqual([]);
  });
});

test('offers a retry when the database cannot be opened', async () => {
  const { services } = createNodeServices();
  const openDatabase = jest.fn(services.openDatabase).mockRejectedValueOnce(new Error('SQLITE_CANTOPEN'));
  await render(<TvApp services={{ ...services, openDatabase }} />);
  await screen.findByText('Mirador can’t open the board');
  await pressButton('Retry');
  expect(await screen.findByText('Sign in to iCloud')).toBeOnTheScreen();
});
