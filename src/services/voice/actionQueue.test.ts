import odometerCases from '../../../modules/mirador-voice/ios/Core/Fixtures/odometer.json';
import { createVoiceRuntime, fixtureActions } from '../../../test/voiceFixtures';
import { deleteRecord, putRecord, restoreRecord } from '../../domain/records/changes';
import { unreadMailValue } from '../mail/storeUnreadCount';
import { drainActionQueue, failedEntriesValue, retryFailedEntry } from './actionQueue';

const SPOKEN_AT = '2027-01-11T18:30:00.000Z';
const SPOKEN_DATE = '2027-01-11';
const LISBON = { collection: 'trip', id: 'lisbon' };
const reading = { vehicleId: 'civic', date: SPOKEN_DATE, odometer: 50_400 };

test.each([
  ['capture', 'task', { title: 'Buy stamps', dueDate: '2027-01-12' }],
  ['logFuel', 'fuelLog', { ...reading, volume: 38.5, costMinor: 6125, currency: 'USD' }],
  ['logService', 'serviceLog', { ...reading, description: 'Oil change', costMinor: 9000 }],
  ['updateMileage', 'mileageLog', reading],
  ['addPackingItem', 'tripItem', { tripId: 'lisbon', list: 'packing', text: 'Passport' }],
  ['addTripTodo', 'tripItem', { tripId: 'lisbon', list: 'todo', text: 'Check in' }],
  ['createTrip', 'trip', { name: 'Rome', startDate: '2027-04-02', endDate: '2027-04-06' }],
  ['logRoutine', 'routineLog', { routineId: 'stretch', date: SPOKEN_DATE }],
  ['logContact', 'interaction', { personId: 'leo', type: 'visit', at: SPOKEN_AT }],
  ['finishTask', 'task', { id: 'rent', doneAt: SPOKEN_AT }],
  ['markDeliveryArrived', 'delivery', { id: 'lamp', arrivedOn: SPOKEN_DATE }],
  ['createNote', 'note', { title: 'Gate code is 4412' }],
  ['appendToNote', 'note', { id: 'wifi', body: 'Password: pinecone\nRouter is in the hall' }],
])('%s writes a %s as of the time it was spoken', async (type, collection, expectedFields) => {
  const { speakActions, reader } = await createVoiceRuntime();
  await speakActions(fixtureActions[type]);
  expect(await reader.listRecords(collection)).toContainEqual(expect.objectContaining(expectedFields));
});

test('setUnreadMailCount stores the count with the time it was spoken', async () => {
  const { speakActions, runtime } = await createVoiceRuntime();
  await speakActions(fixtureActions.setUnreadMailCount);
  expect(runtime.deviceValues.get(unreadMailValue)).toEqual({ count: 7, countedAt: SPOKEN_AT });
});

test('removes applied actions from the queue', async () => {
  const { speakActions, voice } = await createVoiceRuntime();
  await speakActions(...Object.values(fixtureActions));
  expect(voice.queue).toEqual([]);
});

test('applies actions in the order in which they were spoken', async () => {
  const { speakActions, reader } = await createVoiceRuntime();
  await speakActions(
    { ...fixtureActions.appendToNote, id: 'later', spokenAt: '2027-01-11T19:00:00.000Z', text: 'Second' },
    { ...fixtureActions.appendToNote, text: 'First' },
  );
  expect((await reader.getRecord('note', 'wifi')).body).toBe('Password: pinecone\nFirst\nSecond');
});

test('does not repeat an action that was applied and never acknowledged', async () => {
  const { speakActions, voice, runtime, reader } = await createVoiceRuntime();
  jest.spyOn(voice, 'acknowledgeEntry').mockRejectedValueOnce(new Error('terminated'));
  await expect(speakActions(fixtureActions.appendToNote)).rejects.toThrow('terminated');
  await runtime.deviceValues.clear();

  await drainActionQueue(runtime);

  expect((await reader.getRecord('note', 'wifi')).body).toBe('Password: pinecone\nRouter is in the hall');
});

test('applies an action once when two drains overlap', async () => {
  const { speakActions, runtime, reader } = await createVoiceRuntime();
  await Promise.all([speakActions(fixtureActions.addPackingItem), drainActionQueue(runtime)]);
  expect(await reader.countRecords('tripItem')).toBe(1);
});

describe('a daily task', () => {
  const records = [putRecord('task', 'rent', { title: 'Water', dueDate: SPOKEN_DATE, repeat: 'daily' })];

  test.each([
    ['twice on one day advances once', '2027-01-11T20:00:00.000Z', '2027-01-12'],
    ['on two days from one catalog advances twice', '2027-01-12T14:00:00.000Z', '2027-01-13'],
  ])('completed %s', async (_title, spokenAt, expectedDueDate) => {
    const { speakActions, reader } = await createVoiceRuntime({ records });
    await speakActions(fixtureActions.finishTask, {
      ...fixtureActions.finishTask,
      id: 'again',
      spokenAt,
    });
    expect((await reader.getRecord('task', 'rent')).dueDate).toBe(expectedDueDate);
  });
});

test.each(odometerCases)('a reading $name has acceptance $isAccepted', async (odometerCase) => {
  const { speakActions, listFailureReasons } = await createVoiceRuntime();
  const actions = [...odometerCase.queuedReadings, odometerCase.odometer].map((odometer, index) => ({
    ...fixtureActions.updateMileage,
    id: `reading-${index}`,
    spokenAt: `2027-01-12T14:0${index}:00.000Z`,
    odometer,
  }));
  await speakActions(...actions);
  expect(listFailureReasons().length === 0).toBe(odometerCase.isAccepted);
});

test('accepts a reading spoken before a higher one was logged on a later day', async () => {
  const { speakActions, listFailureReasons } = await createVoiceRuntime({
    records: [putRecord('mileageLog', 'later', { vehicleId: 'civic', date: '2027-01-12', odometer: 50_900 })],
  });
  await speakActions(fixtureActions.logFuel);
  expect(listFailureReasons()).toEqual([]);
});

describe('failures', () => {
  test.each([
    ['addPackingItem', 'trip'],
    ['logRoutine', 'routine'],
    ['finishTask', 'task'],
    ['markDeliveryArrived', 'delivery'],
    ['appendToNote', 'note'],
    ['logContact', 'person'],
    ['logFuel', 'vehicle'],
  ])('%s on a deleted %s is kept as a failure', async (type, collection) => {
    const { speakActions, listFailureReasons } = await createVoiceRuntime({
      records: [deleteRecord({ collection, id: fixtureActions[type].target.id })],
    });
    await speakActions(fixtureActions[type]);
    expect(listFailureReasons()).toEqual([
      `“${fixtureActions[type].target.title}” is no longer in Mirador. Look for it in Settings › Trash.`,
    ]);
  });

  test.each([
    [{ ...fixtureActions.logFuel, volume: -3 }, 'A value is empty, too long or out of range.'],
    [{ id: 'newer', type: 'orderPizza' }, 'This version of Mirador can’t read it.'],
  ])('gives the reason for %j', async (action, expectedReason) => {
    const { speakActions, listFailureReasons } = await createVoiceRuntime();
    await speakActions(action);
    expect(listFailureReasons()).toEqual([expectedReason]);
  });

  test('a failure does not block the next action', async () => {
    const { speakActions, reader } = await createVoiceRuntime();
    await speakActions({ ...fixtureActions.createNote, text: '' }, fixtureActions.addPackingItem);
    expect(await reader.countRecords('tripItem')).toBe(1);
  });

  test('an entry stays queued when its failure cannot be stored', async () => {
    const { speakActions, services, voice } = await createVoiceRuntime({ records: [deleteRecord(LISBON)] });
    jest.spyOn(services.keyValueStore, 'setItem').mockRejectedValue(new Error('disk full'));
    await expect(speakActions(fixtureActions.addPackingItem)).rejects.toThrow('disk full');
    expect(voice.queue).toHaveLength(1);
  });

  test('a successful retry removes the failure', async () => {
    const { speakActions, runtime, listFailureReasons } = await createVoiceRuntime({
      records: [deleteRecord(LISBON)],
    });
    await speakActions(fixtureActions.addPackingItem);
    await runtime.commitChanges([restoreRecord(LISBON)]);

    await retryFailedEntry(runtime, runtime.deviceValues.get(failedEntriesValue)[0]);

    expect(listFailureReasons()).toEqual([]);
  });
});
