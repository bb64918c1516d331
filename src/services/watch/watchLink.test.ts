import commands from '../../../targets/Tests/fixtures/commands.json';
import expectedState from '../../../targets/Tests/fixtures/state.json';
import { createTestRuntime } from '../../../test/createTestRuntime';
import { deleteRecord, patchRecord, putRecord } from '../../domain/records/changes';
import { deleteAllData } from '../backup/deleteAllData';
import { updateLockSettings } from '../lock/lockSettings';
import { startWatchLink } from './startWatchLink';
import { createWatchLink } from './watchLink';

const getId = (index) => `00000000-0000-4000-8000-${String(index).padStart(12, '0')}`;
const TASK_ID = getId(1);
const CHECK_OFF_JSON = JSON.stringify(commands.checkOff);
const CAPTURE_JSON = JSON.stringify(commands.capture);
const task = putRecord('task', TASK_ID, { title: 'Send the lease', dueDate: '2027-01-12' });

async function createLinkedApp(options = {}) {
  const app = await createTestRuntime(options);
  const { watch } = app.services;
  watch.installApp();
  const link = createWatchLink(app.runtime);
  const loadState = () => link.publishState().then(watch.getState);
  return { ...app, watch, link, loadState };
}

const listTodayTitles = (state) =>
  state.days[0].sections.flatMap(({ rows }) => rows.map(({ title }) => title));
const waitForState = (watch) => new Promise((resolve) => watch.subscribeToStates(resolve));

describe('the state', () => {
  test('equals the fixture that the Swift tests decode', async () => {
    const timer = { label: 'Tea', durationSec: 300, remainingSec: 300, endsAt: '2027-01-12T15:05:00.000Z' };
    const { services, loadState } = await createLinkedApp({
      records: [
        task,
        putRecord('routine', getId(2), { title: 'Stretch' }),
        putRecord('timer', getId(3), { ...timer, state: 'running' }),
      ],
      permissions: { calendar: 'granted' },
      services: { createId: () => 'snapshot' },
    });
    for (const [title, startTime, endTime] of [
      ['Holiday', null, null],
      ['Design review', '11:00', '12:00'],
      ['Dentist', '17:00', '18:00'],
    ]) {
      services.calendar.addEvent({
        id: title,
        title,
        startDate: '2027-01-12',
        endDate: '2027-01-12',
        startTime,
        endTime,
      });
    }
    expect(await loadState()).toEqual(expectedState);
  });

  test('is not published when no watch has the app', async () => {
    const { runtime, services } = await createTestRuntime({ records: [task] });
    await createWatchLink(runtime).publishState();
    expect(services.watch.getState()).toBeNull();
  });

  test('holds counts and no rows with app lock on', async () => {
    const { services, loadState } = await createLinkedApp({ records: [task] });
    await updateLockSettings(services.lock, { lockEnabled: true });
    const state = await loadState();
    expect(state.days[0].sections[0]).toEqual({
      key: 'needsYou',
      title: 'Needs you',
      openCount: 1,
      rows: [],
    });
    expect(JSON.stringify(state)).not.toContain('Send the lease');
  });

  test('holds four days of the sample life', async () => {
    const { loadState } = await createLinkedApp({ scenario: 'sample' });
    expect((await loadState()).days).toHaveLength(4);
  });

  test('drops the last days to fit the application context', async () => {
    const title = 'ñ'.repeat(200);
    const records = Array.from({ length: 20 }, (_, index) => [
      putRecord('task', getId(index), { title, dueDate: '2027-01-12' }),
      putRecord('routine', getId(100 + index), { title }),
    ]).flat();
    const state = await (await createLinkedApp({ records })).loadState();
    expect(state.days.map(({ date }) => date)).toEqual(['2027-01-12', '2027-01-13']);
    expect(Buffer.byteLength(JSON.stringify(state), 'utf16le')).toBeLessThan(65_536);
  });
});

describe('a check-off', () => {
  test('is acknowledged by a state without its row', async () => {
    const { link, loadState } = await createLinkedApp({ records: [task] });
    await link.receiveCommand(CHECK_OFF_JSON);
    const state = await loadState();
    expect([state.acknowledgedIds, listTodayTitles(state)]).toEqual([[commands.checkOff.id], []]);
  });

  test('delivered again after a restart does not override an Undo', async () => {
    const { runtime, reader, link } = await createLinkedApp({ records: [task] });
    await link.receiveCommand(CHECK_OFF_JSON);
    await runtime.commitChanges([patchRecord('task', TASK_ID, { doneAt: null })]);
    await createWatchLink(runtime).receiveCommand(CHECK_OFF_JSON);
    expect(await reader.getRecord('task', TASK_ID)).toMatchObject({ doneAt: null });
  });

  test('of a deleted task is acknowledged', async () => {
    const { link, loadState } = await createLinkedApp({ records: [task, deleteRecord(task)] });
    await link.receiveCommand(CHECK_OFF_JSON);
    expect((await loadState()).acknowledgedIds).toEqual([commands.checkOff.id]);
  });
});

describe('a capture', () => {
  test('is dated from when it was spoken', async () => {
    const { reader, link } = await createLinkedApp({ now: '2027-01-15T09:00' });
    await link.receiveCommand(CAPTURE_JSON);
    expect(await reader.listRecords('task')).toMatchObject([{ title: 'Call Begoña', dueDate: '2027-01-13' }]);
  });

  test('delivered twice at once is saved once', async () => {
    const { reader, link } = await createLinkedApp();
    await Promise.all([link.receiveCommand(CAPTURE_JSON), link.receiveCommand(CAPTURE_JSON)]);
    expect(await reader.countRecords('task')).toBe(1);
  });

  test('delivered again after a restart before its acknowledgement is saved once', async () => {
    const { runtime, reader, link } = await createLinkedApp();
    await link.receiveCommand(CAPTURE_JSON);
    await createWatchLink(runtime).receiveCommand(CAPTURE_JSON);
    expect(await reader.countRecords('task')).toBe(1);
  });

  test('that is too long for Capture is kept whole in a note', async () => {
    const { reader, link } = await createLinkedApp();
    const text = 'word '.repeat(500).trim();
    await link.receiveCommand(JSON.stringify({ ...commands.capture, text }));
    expect(await reader.listRecords('note')).toMatchObject([{ body: text }]);
  });

  test('that cannot be written is not acknowledged', async () => {
    const { database, link, loadState } = await createLinkedApp();
    await database.execAsync('PRAGMA query_only = ON');
    await expect(link.receiveCommand(CAPTURE_JSON)).rejects.toThrow('readonly');
    expect((await loadState()).acknowledgedIds).toEqual([]);
  });

  test('that could not be written is saved by the next delivery', async () => {
    const { database, reader, link } = await createLinkedApp();
    await database.execAsync('PRAGMA query_only = ON');
    await link.receiveCommand(CAPTURE_JSON).catch(() => undefined);
    await database.execAsync('PRAGMA query_only = OFF');
    await link.receiveCommand(CAPTURE_JSON);
    expect(await reader.countRecords('task')).toBe(1);
  });

  test('delivered again after Delete all and a restart is not restored', async () => {
    const { runtime, reader, link } = await createLinkedApp();
    await link.receiveCommand(CAPTURE_JSON);
    await link.publishState();
    await deleteAllData(runtime, 'device');
    await link.publishState();
    await createWatchLink(runtime).receiveCommand(CAPTURE_JSON);
    expect(await reader.countRecords('task')).toBe(0);
  });
});

test.each([
  ['text that is not JSON', '{"id":'],
  ['null', 'null'],
  ['an unknown type', JSON.stringify({ ...commands.capture, type: 'erase' })],
  ['a capture without a valid time', JSON.stringify({ ...commands.capture, createdAt: 'today' })],
  ['a check-off without a completion', JSON.stringify({ ...commands.checkOff, checkOff: { id: 'a' } })],
])('ignores %s', async (_, json) => {
  const { link, loadState } = await createLinkedApp({ records: [task] });
  await link.receiveCommand(json);
  const state = await loadState();
  expect([state.acknowledgedIds, listTodayTitles(state)]).toEqual([[], ['Send the lease']]);
});

describe('startWatchLink', () => {
  let stopLink;
  afterEach(() => stopLink());

  test('applies and acknowledges what was sent while the app was closed', async () => {
    const { runtime, watch } = await createLinkedApp({ records: [task] });
    watch.sendCommand(CHECK_OFF_JSON);
    watch.sendCommand(CAPTURE_JSON);
    stopLink = startWatchLink(runtime);
    expect((await waitForState(watch)).acknowledgedIds).toEqual([commands.checkOff.id, commands.capture.id]);
  });

  test('clears the watch after Delete all', async () => {
    const { runtime, watch } = await createLinkedApp({ records: [task] });
    stopLink = startWatchLink(runtime);
    await waitForState(watch);
    const nextState = waitForState(watch);
    await deleteAllData(runtime, 'device');
    expect(listTodayTitles(await nextState)).toEqual([]);
  });
});
