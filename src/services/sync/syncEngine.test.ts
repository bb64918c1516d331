import {
  buildNoteVersion,
  createCloudDevices,
  createDevice,
  DAY_MS,
  HOUR_MS,
  listAllChanges,
  syncInOrder,
} from '../../../test/syncDevices';
import { deriveRecordId, putRecord } from '../../domain/records/changes';

let phone, tablet, server;
beforeEach(async () => {
  [phone, tablet] = await createCloudDevices();
  server = phone.services.cloud.server;
  await phone.putNote('a', 'Lease');
  await syncInOrder(phone, tablet);
});

function advanceClocks(durationMs) {
  [phone, tablet].forEach(({ clock }) => clock.advanceBy(durationMs));
}

async function expectTitlesOnBoth(expectedTitles) {
  expect([await phone.listTitles(), await tablet.listTitles()]).toEqual([expectedTitles, expectedTitles]);
}

describe('merging', () => {
  test('an edit made after seeing the last one replaces it without a copy', async () => {
    await tablet.editNote('a', { title: 'Lease, signed' });
    await syncInOrder(tablet, phone, tablet);
    await expectTitlesOnBoth(['Lease, signed']);
  });

  test.each(['the earlier edit', 'the later edit'])(
    'keeps the losing text when %s syncs first',
    async (first) => {
      await phone.editNote('a', { title: 'Earlier' });
      advanceClocks(HOUR_MS);
      await tablet.editNote('a', { title: 'Later' });
      await syncInOrder(...(first === 'the later edit' ? [tablet] : []), phone, tablet, phone);
      await expectTitlesOnBoth(['Earlier (other version)', 'Later']);
    },
  );

  test('keeps the losing text on a device that was set up from a system backup of the other', async () => {
    await tablet.runtime.repository.syncStore.setDeviceId(phone.runtime.repository.syncStore.getDeviceId());
    tablet.services.cloud.getDeviceId = async () => 'tablet';
    await tablet.syncNow();
    await phone.editNote('a', { title: 'Earlier' });
    advanceClocks(HOUR_MS);
    await tablet.editNote('a', { title: 'Later' });
    await syncInOrder(phone, tablet, phone);
    await expectTitlesOnBoth(['Earlier (other version)', 'Later']);
  });

  test('keeps the losing text of an unsent edit that was made under an earlier device ID', async () => {
    await phone.editNote('a', { title: 'Earlier' });
    phone.services.cloud.getDeviceId = async () => 'replacement-phone';
    advanceClocks(HOUR_MS);
    await tablet.editNote('a', { title: 'Later' });
    await syncInOrder(tablet, phone, tablet);
    await expectTitlesOnBoth(['Earlier (other version)', 'Later']);
  });

  test('keeps the whole of a losing title of 1,500 emoji', async () => {
    await phone.editNote('a', { title: '🎉'.repeat(1500) });
    advanceClocks(HOUR_MS);
    await tablet.editNote('a', { title: 'Later' });
    await syncInOrder(tablet, phone, tablet);
    await expectTitlesOnBoth(['Later', `${'🎉'.repeat(1500)} (other version)`]);
  });

  test('keeps the losing text of a journal entry', async () => {
    await phone.runtime.commitChanges([putRecord('journalEntry', 'j', { date: '2027-01-12', body: 'Rain' })]);
    advanceClocks(HOUR_MS);
    await tablet.runtime.commitChanges([putRecord('journalEntry', 'j', { date: '2027-01-12', body: 'Sun' })]);
    await syncInOrder(phone, tablet, phone);
    expect((await phone.reader.listRecords('journalEntry')).map(({ body }) => body)).toEqual(['Rain', 'Sun']);
  });

  test('makes no copy when the conflicting edits left the text alone', async () => {
    await phone.editNote('a', { tags: ['home'] });
    await tablet.editNote('a', { tags: ['money'] });
    await syncInOrder(phone, tablet, phone);
    await expectTitlesOnBoth(['Lease']);
  });

  test('an offline edit at 15:00 survives a deletion at 09:00', async () => {
    phone.clock.setLocalTime('2027-01-13T09:00');
    await phone.deleteNoteRecord('a');
    tablet.clock.setLocalTime('2027-01-13T15:00');
    await tablet.editNote('a', { title: 'Lease, signed' });
    await syncInOrder(phone, tablet, phone);
    await expectTitlesOnBoth(['Lease, signed']);
  });

  test('an edit 5 minutes later wins over a device whose clock is 1 hour fast', async () => {
    phone.clock.advanceBy(HOUR_MS);
    await phone.editNote('a', { title: 'From the fast clock' });
    await syncInOrder(phone, tablet);
    advanceClocks(5 * 60_000);
    await tablet.editNote('a', { title: 'Five minutes later' });
    await syncInOrder(tablet, phone);
    await expectTitlesOnBoth(['Five minutes later']);
  });

  test('keeps both logs of one routine made offline on different days', async () => {
    const buildLog = (date) =>
      putRecord('routineLog', deriveRecordId('routineLog', 'r', date), { routineId: 'r', date });
    await phone.runtime.commitChanges([buildLog('2027-01-11')]);
    await tablet.runtime.commitChanges([buildLog('2027-01-12')]);
    await syncInOrder(phone, tablet, phone);
    expect(await phone.reader.listDates('routineLog')).toEqual(['2027-01-11', '2027-01-12']);
  });

  test('uploads an edit that was made while the record was uploading', async () => {
    const { saveRecords } = server;
    server.saveRecords = async (records) => {
      server.saveRecords = saveRecords;
      await phone.editNote('a', { title: 'During the upload' });
      await saveRecords(records);
    };
    await phone.editNote('a', { title: 'Before the upload' });
    await syncInOrder(phone, tablet);
    await expectTitlesOnBoth(['During the upload']);
  });

  test('applies the rest of a batch and reports its corrupt record', async () => {
    server.putPayload('b', '{"id":');
    await server.saveRecords([buildNoteVersion('c', 'Groceries')]);
    await tablet.syncNow();
    expect(await tablet.listTitles()).toEqual(['Groceries', 'Lease']);
    expect(tablet.runtime.repository.syncStore.getCheckpoint().corruptIds).toEqual(['b']);
  });

  test('announces the collections that a pull changed', async () => {
    const listener = jest.fn();
    tablet.runtime.dataChanges.subscribe(listener);
    await phone.editNote('a', { title: 'Lease, signed' });
    await syncInOrder(phone, tablet, tablet);
    expect(listener.mock.calls).toEqual([[{ origin: 'remote', topics: new Set(['note']) }]]);
  });
});

describe('tombstones', () => {
  test('a device that returns after 45 days drops the deleted note and uploads its new one', async () => {
    await phone.deleteNoteRecord('a');
    await phone.syncNow();
    await tablet.putNote('b', 'Groceries');
    advanceClocks(45 * DAY_MS);
    await syncInOrder(phone, tablet, phone);
    await expectTitlesOnBoth(['Groceries']);
  });

  test.each([
    [30, { title: 'Lease', body: '', kind: 'note', tags: [] }],
    [31, {}],
  ])('after %d days the cloud holds the data %j', async (dayCount, expectedData) => {
    await phone.deleteNoteRecord('a');
    await phone.syncNow();
    advanceClocks(dayCount * DAY_MS);
    await phone.syncNow();
    expect((await listAllChanges(server)).records.at(-1).data).toEqual(expectedData);
  });

  test('a deletion that stayed unsent for 45 days still reaches the other device', async () => {
    phone.services.cloud.accountId = null;
    await phone.deleteNoteRecord('a');
    advanceClocks(45 * DAY_MS);
    await phone.syncNow();
    phone.services.cloud.accountId = 'owner';
    await syncInOrder(phone, tablet);
    await expectTitlesOnBoth([]);
  });

  test('a device that never synced removes the row after 31 days', async () => {
    const device = await createDevice();
    await device.putNote('a', 'Lease');
    await device.deleteNoteRecord('a');
    device.clock.advanceBy(31 * DAY_MS);
    await device.syncNow();
    expect(await device.getStoredRecord('a')).toBeUndefined();
  });
});

describe('the cloud', () => {
  test('200 local records remain and upload again when the cloud is reset', async () => {
    await phone.runtime.commitChanges(
      Array.from({ length: 199 }, (_, index) => putRecord('note', `n${index}`, { title: 'Note' })),
    );
    await phone.syncNow();
    await server.deleteAll();
    await phone.syncNow();
    expect(await phone.listTitles()).toHaveLength(200);
    expect((await listAllChanges(server)).records).toHaveLength(200);
  });

  test('an expired cursor uploads nothing that the cloud already has', async () => {
    server.expireCursors();
    server.saveRecords = jest.fn();
    await phone.syncNow();
    expect(phone.getReport().phase).toBe('synced');
    expect(server.saveRecords).not.toHaveBeenCalled();
  });

  test('a device that was away for 31 days lists the cloud from the beginning', async () => {
    const listChanges = jest.spyOn(server, 'listChanges');
    advanceClocks(31 * DAY_MS);
    await tablet.syncNow();
    expect(listChanges.mock.calls).toEqual([[null]]);
  });

  test.each([
    ['error', 'unknown'],
    ['offline', 'offline'],
    ['refuse', 'refused'],
    ['quota', 'quota'],
  ])('in failure mode %s the edit stays pending and the report says %s', async (mode, failure) => {
    phone.environment.failureModes.cloud = mode;
    await phone.putNote('b', 'Groceries');
    await phone.syncNow();
    expect(phone.getReport()).toMatchObject({ phase: 'failed', error: { failure }, pendingCount: 1 });
  });

  test('an edit after an upload whose reply was lost makes no copy', async () => {
    phone.environment.failureModes.cloud = 'lostReply';
    await phone.editNote('a', { title: 'First' });
    await phone.syncNow();
    await phone.editNote('a', { title: 'Second' });
    phone.environment.failureModes.cloud = undefined;
    await syncInOrder(phone, tablet);
    await expectTitlesOnBoth(['Second']);
  });

  test('a pass that waits for the cloud does not block an edit', async () => {
    const { listChanges } = server;
    server.listChanges = async (cursor) => {
      server.listChanges = listChanges;
      await phone.putNote('b', 'Groceries');
      return listChanges(cursor);
    };
    await syncInOrder(phone, tablet);
    await expectTitlesOnBoth(['Groceries', 'Lease']);
  });
});

describe('another account', () => {
  beforeEach(async () => {
    await server.deleteAll();
    phone.services.cloud.accountId = 'someone else';
    await phone.syncNow();
  });

  test('receives nothing until the user agrees', async () => {
    expect(phone.getReport().phase).toBe('accountChanged');
    expect((await listAllChanges(server)).records).toEqual([]);
  });

  test('receives every record once the user agrees', async () => {
    await phone.engine.acceptAccount();
    await phone.syncNow();
    expect((await listAllChanges(server)).records).toMatchObject([{ id: 'a' }]);
  });
});
