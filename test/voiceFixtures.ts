import actions from '../modules/mirador-voice/ios/Core/Fixtures/actions.json';
import { putRecord } from '../src/domain/records/changes';
import { drainActionQueue, failedEntriesValue } from '../src/services/voice/actionQueue';
import { createTestRuntime } from './createTestRuntime';

/** By type. Each was spoken on Monday 2027-01-11 at 13:30 in New York, the day before the test clock. */
export const fixtureActions = actions;

/** The records behind the catalog fixture that the Swift tests read. */
export const fixtureRecords = [
  putRecord('task', 'rent', { title: 'Pay the rent', dueDate: '2027-01-11' }),
  putRecord('note', 'wifi', { title: 'Cabin wifi', body: 'Password: pinecone' }),
  putRecord('person', 'ana', { name: 'Ana Ruiz', reconnectEveryDays: 14, phone: '555 0100' }),
  putRecord('interaction', 'ana-call', { personId: 'ana', type: 'call', at: '2027-01-06T17:00:00.000Z' }),
  putRecord('person', 'leo', { name: 'Leo', isFamily: true }),
  putRecord('person', 'lucia', { name: 'Lucía Gómez', reconnectEveryDays: 30 }),
  putRecord('interaction', 'lucia-call', { personId: 'lucia', type: 'call', at: '2026-12-01T17:00:00.000Z' }),
  putRecord('trip', 'lisbon', { name: 'Lisbon', startDate: '2027-02-01', endDate: '2027-02-05' }),
  putRecord('vehicle', 'civic', { name: 'Civic', distanceUnit: 'km', volumeUnit: 'L' }),
  putRecord('mileageLog', 'reading', { vehicleId: 'civic', date: '2027-01-02', odometer: 50_000 }),
  putRecord('routine', 'stretch', { title: 'Stretch' }),
  putRecord('countdown', 'wedding', { title: 'Wedding', targetDate: '2027-03-20' }),
  putRecord('delivery', 'lamp', { label: 'Desk lamp' }),
  putRecord('bill', 'water', { name: 'Water', amountMinor: 3100, currency: 'USD', dueDate: '2027-01-25' }),
  putRecord('project', 'kitchen', { title: 'Kitchen' }),
  putRecord('medication', 'iron', { name: 'Iron', dosage: '20 mg' }),
  putRecord('medication', 'inhaler', { name: 'Inhaler', personId: 'leo' }),
  putRecord('appointment', 'dentist', { name: 'Dentist', date: '2027-01-15' }),
  putRecord('appointment', 'allergist', { name: 'Allergist', date: '2027-01-18', personId: 'leo' }),
];

/** A runtime with `fixtureRecords`, followed by `records`. */
export async function createVoiceRuntime({ records = [], ...options } = {}) {
  const app = await createTestRuntime({ records: [...fixtureRecords, ...records], ...options });
  const { voice } = app.services;
  return {
    ...app,
    voice,
    speakActions(...spokenActions) {
      spokenActions.forEach(voice.enqueueAction);
      return drainActionQueue(app.runtime);
    },
    listFailureReasons: () => app.runtime.deviceValues.get(failedEntriesValue).map(({ reason }) => reason),
  };
}
