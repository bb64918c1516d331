import { screen } from '@testing-library/react-native';

import { putBillPayment } from '../../src/domain/areas/money/billCommands';
import { deriveRecordId, putRecord } from '../../src/domain/records/changes';
import { sheetRoutes } from '../../src/navigation/routes';
import { fillField, renderApp } from '../renderApp';

const vehicle = putRecord('vehicle', 'civic', { name: 'Civic', distanceUnit: 'km', volumeUnit: 'L' });
const amountDue = { amountMinor: 3100, currency: 'USD', dueDate: '2027-01-10' };
const payment = putBillPayment({ ...amountDue, billId: 'water', paidOn: '2027-01-10' });
const countRecords = (collection) => (app) => app.reader.countRecords(collection);

/**
 * By route name, what makes each form valid: `parameters` follows its path, `records` exist before it opens
 * and `fields` are typed by label. `countSaved` defaults to counting the collection that the path names.
 */
const FORM_FIXTURES = {
  AppointmentForm: { parameters: '?name=Dentist&date=2027-01-20' },
  BillForm: { parameters: '?name=Rent&amount=900&dueDate=2027-01-31' },
  BillPaymentForm: {
    parameters: `/${deriveRecordId('billPayment', 'water', '2027-01-10')}`,
    records: [putRecord('bill', 'water', { ...amountDue, name: 'Water' }), payment],
    fields: { Amount: '32' },
  },
  ContentItemForm: { parameters: '?title=Launch' },
  CountdownForm: { parameters: '?title=Wedding&targetDate=2027-03-20' },
  DeliveryForm: { parameters: '?label=Lamp' },
  DoseLogForm: { parameters: '/iron', records: [putRecord('medication', 'iron', { name: 'Iron' })] },
  EventForm: { parameters: '?title=Lunch', countSaved: ({ services }) => services.calendar.events.length },
  FuelLogForm: { parameters: '?volume=38&cost=60&odometer=500', records: [vehicle] },
  InteractionForm: { parameters: '?personId=ana', records: [putRecord('person', 'ana', { name: 'Ana' })] },
  JournalEntryForm: { parameters: '?body=Snow', submitLabel: 'Done' },
  LibraryItemForm: { parameters: '?title=Dune' },
  MedicationForm: { parameters: '?name=Iron' },
  MileageLogForm: { parameters: '?odometer=500', records: [vehicle] },
  NoteForm: { parameters: '?title=Wifi' },
  PersonForm: { parameters: '?name=Ana' },
  ProjectForm: { parameters: '?title=Kitchen' },
  ReminderForm: {
    parameters: '?title=Stamps',
    countSaved: ({ services }) => services.calendar.reminders.length,
  },
  RetirementPlanForm: { fields: { 'Saved so far': '10000', 'Each month': '500', 'Age today': '40' } },
  RoutineForm: { parameters: '?title=Stretch' },
  SalesDayForm: { fields: { Units: '3', Proceeds: '12' } },
  ServiceLogForm: { parameters: '?description=Oil&cost=60&odometer=500', records: [vehicle] },
  TaskForm: { parameters: '?title=Stamps' },
  TimerForm: { parameters: '?label=Pasta&durationSec=600', submitLabel: 'Start' },
  TripForm: { parameters: '?name=Lisbon&startDate=2027-02-01&endDate=2027-02-05' },
  TripItemForm: {
    parameters: '?tripId=lisbon&text=Passport',
    records: [
      putRecord('trip', 'lisbon', { name: 'Lisbon', startDate: '2027-02-01', endDate: '2027-02-05' }),
    ],
  },
  VehicleForm: { parameters: '?name=Civic' },
  WatchItemForm: { parameters: '?symbol=ACME' },
  WeatherRuleForm: {},
};

export const formRoutes = sheetRoutes.filter(({ path }) => path.startsWith('form/'));

/** Renders the app with the form of `route` open and valid. */
export async function renderFilledForm({ name, path }) {
  if (!FORM_FIXTURES[name]) throw new Error(`FORM_FIXTURES has no entry for route "${name}"`);
  const [, collection] = path.split('/');
  const {
    parameters = '',
    records,
    fields = {},
    submitLabel = 'Save',
    countSaved = countRecords(collection),
  } = FORM_FIXTURES[name];
  // The Ask tab is the smallest screen to have beneath the form.
  const app = await renderApp({
    path: 'ask',
    records,
    permissions: { calendar: 'granted', reminders: 'granted' },
  });
  await screen.findByTestId('tab-bar');
  await app.openLink(`form/${collection}${parameters}`);
  for (const [label, text] of Object.entries(fields)) await fillField(label, text);
  return {
    ...app,
    submitButton: await screen.findByRole('button', { name: submitLabel }),
    countSaved: async () => countSaved(app),
  };
}
