import { getSampleId } from '../dev/sample/sampleContext';
import { deriveRecordId } from '../src/domain/records/changes';

const READ_SERVICES = ['database', 'calendar', 'health', 'mail', 'weather'];

/** The preview's `fail` option that puts the database and every device source in failure `mode`. */
export function buildFailOption(mode) {
  return READ_SERVICES.map((service) => `${service}:${mode}`).join(',');
}

const getRecordPath = (collection, name) => `record/${collection}/${getSampleId(collection, name)}`;
const getFormPath = (collection, name) => `form/${collection}?id=${getSampleId(collection, name)}`;
const paymentId = deriveRecordId('billPayment', getSampleId('bill', 'electricity'), '2027-05-08');
const salesDayId = deriveRecordId('salesDay', '2027-06-07', 'EUR');

const TABS = {
  today: { path: '', content: 'today/today', empty: 'today/empty' },
  todayWeek: { path: '', segment: 'today.horizons.week', content: 'today/week', empty: true },
  todayMonth: { path: '', segment: 'today.horizons.month', content: 'today/month', empty: true },
  todayYear: { path: '', segment: 'today.horizons.year', content: 'today/year', empty: true },
  calendar: { path: 'calendar', content: 'calendar/month', empty: 'calendar/skipped' },
  calendarWeek: { path: 'calendar', segment: 'today.horizons.week', content: 'calendar/week', empty: true },
  ask: { path: 'ask', content: 'ask/start', empty: 'ask/empty' },
  areas: { path: 'areas', content: 'today/areas', empty: true },
};

const AREAS = {
  calendarArea: { path: 'area/calendar', empty: true },
  content: { path: 'area/content', content: 'content/list', empty: 'content/empty' },
  countdowns: { path: 'area/countdowns', content: 'countdowns/list', empty: 'countdowns/empty' },
  deliveries: { path: 'area/deliveries', content: 'deliveries/list', empty: 'deliveries/empty' },
  email: { path: 'area/email', content: 'email/count', empty: 'email/unavailable' },
  garage: { path: 'area/garage', content: 'garage/list', empty: 'garage/empty' },
  health: { path: 'area/health', content: 'health/granted', empty: 'health/skipped' },
  journal: { path: 'area/journal', content: 'journal/list', empty: 'journal/empty' },
  library: { path: 'area/library', content: 'library/list', empty: 'library/empty' },
  libraryFinished: {
    path: 'area/library?section=finished',
    content: 'library/finished',
    empty: 'library/finishedEmpty',
  },
  bills: { path: 'area/money', content: 'money/bills', empty: 'money/billsEmpty' },
  watchlist: {
    path: 'area/money?section=watchlist',
    content: 'money/watchlist',
    empty: 'money/watchlistEmpty',
  },
  sales: { path: 'area/money?section=sales', content: 'money/sales', empty: 'money/salesEmpty' },
  retirement: {
    path: 'area/money?section=retirement',
    content: 'money/retirement',
    empty: 'money/retirementEmpty',
  },
  notes: { path: 'area/notes', content: 'notes/list', empty: 'notes/empty' },
  plainNotes: { path: 'area/notes', segment: 'notes.filters.note', empty: true },
  ideas: { path: 'area/notes', segment: 'notes.filters.idea', empty: true },
  quotes: { path: 'area/notes', segment: 'notes.filters.quote', empty: true },
  people: { path: 'area/people', content: 'people/list', empty: 'people/empty' },
  peopleDates: { path: 'area/people?section=dates', content: 'people/dates', empty: 'people/empty' },
  reconnect: { path: 'area/people?section=reconnect', content: 'people/reconnect', empty: 'people/empty' },
  projects: { path: 'area/projects', content: 'projects/list', empty: 'projects/empty' },
  routines: { path: 'area/routines', content: 'routines/list', empty: 'routines/empty' },
  tasks: { path: 'area/tasks', content: 'tasks/list', empty: 'tasks/empty' },
  doneTasks: { path: 'area/tasks', segment: 'tasks.filters.done', content: 'tasks/done', empty: true },
  timers: { path: 'area/timers', content: 'timers/list', empty: 'timers/empty' },
  travel: { path: 'area/travel', content: 'travel/list', empty: 'travel/empty' },
  weather: { path: 'area/weather', height: 1300, content: 'weather/forecast', empty: 'weather/empty' },
};

const DETAILS = {
  appointment: { path: getRecordPath('appointment', 'paediatrician'), content: 'health/appointment' },
  bill: { path: getRecordPath('bill', 'electricity'), content: 'money/billDetail' },
  contentItem: { path: getRecordPath('contentItem', 'newsletter'), content: 'content/detail' },
  countdown: { path: getRecordPath('countdown', 'wedding'), content: 'countdowns/detail' },
  delivery: { path: getRecordPath('delivery', 'shoes'), content: 'deliveries/detail' },
  event: { path: 'event/event-4/2027-06-08', content: 'calendar/event' },
  journalEntry: { path: getRecordPath('journalEntry', 'flat'), content: 'journal/detail' },
  libraryItem: { path: getRecordPath('libraryItem', 'disquiet'), content: 'library/detail' },
  medication: { path: getRecordPath('medication', 'vitaminD'), content: 'health/medication' },
  note: { path: getRecordPath('note', 'tortilla'), content: 'notes/detail' },
  person: { path: getRecordPath('person', 'ana'), content: 'people/detail' },
  project: { path: getRecordPath('project', 'move'), content: 'projects/detail' },
  reminder: { path: 'reminder/dryCleaning', content: 'calendar/reminder' },
  retirementPlan: {
    path: `record/retirementPlan/${deriveRecordId('retirementPlan')}`,
    content: 'money/retirement',
  },
  routine: { path: getRecordPath('routine', 'stretch'), content: 'routines/detail' },
  salesDay: { path: `record/salesDay/${salesDayId}`, content: 'money/sales' },
  task: { path: getRecordPath('task', 'lease'), content: 'tasks/detail' },
  timer: { path: getRecordPath('timer', 'focus'), content: 'timers/detail' },
  trip: { path: getRecordPath('trip', 'lisbon'), content: 'travel/detail', empty: 'travel/emptyDetail' },
  vehicle: {
    path: getRecordPath('vehicle', 'civic'),
    content: 'garage/detail',
    empty: 'garage/detailWithoutFuel',
  },
  watchItem: { path: getRecordPath('watchItem', 'AAPL'), content: 'money/watchItemDetail' },
};

const SHEETS = {
  actionConfirmation: { path: `confirm/finishTask?id=${getSampleId('task', 'lease')}` },
  appointmentForm: { path: getFormPath('appointment', 'paediatrician'), content: 'health/appointmentForm' },
  billForm: { path: getFormPath('bill', 'electricity'), content: 'money/billForm' },
  billPaymentForm: { path: `form/billPayment/${paymentId}` },
  calendarChoice: { path: 'calendars', content: 'calendar/choice', empty: true },
  capture: { path: 'capture', content: 'capture/task', empty: 'capture/empty', isStatic: true },
  contentItemForm: { path: getFormPath('contentItem', 'newsletter'), content: 'content/form' },
  countdownForm: { path: getFormPath('countdown', 'wedding'), content: 'countdowns/form' },
  deliveryForm: { path: getFormPath('delivery', 'shoes'), content: 'deliveries/form' },
  doseLogForm: { path: `form/doseLog/${getSampleId('medication', 'ibuprofen')}` },
  eventForm: { path: 'form/event?id=event-4&date=2027-06-08', content: 'calendar/eventForm' },
  fuelLogForm: { path: 'form/fuelLog', content: 'garage/fuelForm', empty: 'garage/fuelFormWithoutVehicle' },
  interactionForm: { path: getFormPath('interaction', 'ana-34'), content: 'people/interactionForm' },
  journalEntryForm: { path: getFormPath('journalEntry', 'flat'), content: 'journal/form' },
  libraryItemForm: { path: getFormPath('libraryItem', 'disquiet'), content: 'library/form' },
  medicationForm: { path: getFormPath('medication', 'vitaminD'), content: 'health/medicationForm' },
  mileageLogForm: { path: 'form/mileageLog', content: 'garage/mileageForm', empty: true },
  noteForm: { path: getFormPath('note', 'tortilla'), content: 'notes/form' },
  packingCopy: { path: `copy-packing/${getSampleId('trip', 'summer')}`, content: 'travel/copyPacking' },
  personForm: { path: getFormPath('person', 'mum'), content: 'people/form' },
  projectForm: { path: getFormPath('project', 'move'), content: 'projects/form' },
  reminderForm: { path: 'form/reminder?id=dryCleaning', content: 'calendar/reminderForm' },
  retirementPlanForm: { path: 'form/retirementPlan', content: 'money/retirementForm', empty: true },
  routineForm: { path: getFormPath('routine', 'stretch'), content: 'routines/form' },
  salesDayForm: { path: `form/salesDay?id=${salesDayId}`, content: 'money/salesFormError' },
  serviceLogForm: { path: 'form/serviceLog', content: 'garage/serviceForm', empty: true },
  taskForm: { path: getFormPath('task', 'lease'), content: 'tasks/form' },
  timerForm: { path: getFormPath('timer', 'focus'), content: 'timers/form' },
  tripForm: { path: getFormPath('trip', 'lisbon'), content: 'travel/form' },
  tripItemForm: { path: getFormPath('tripItem', 'lisbon-packing-0'), content: 'travel/itemForm' },
  vehicleForm: { path: getFormPath('vehicle', 'civic'), content: 'garage/vehicleForm' },
  watchItemForm: { path: getFormPath('watchItem', 'AAPL'), content: 'money/watchItemForm' },
  weatherRuleForm: { path: getFormPath('weatherRule', 'rain'), content: 'weather/form' },
};

const OTHER_SCREENS = {
  insights: { path: 'insights', content: 'insights/list', empty: 'insights/empty' },
  search: { path: 'search', searchText: 'lis', content: 'ask/searchResults', empty: 'ask/searchNoResults' },
  weatherLocation: { path: 'weather/location', content: 'weather/location', isStatic: true },
  settings: { path: 'settings', content: 'settings/settings', isStatic: true },
  about: { path: 'settings/about', content: 'settings/about', isStatic: true },
  areaSettings: { path: 'settings/areas', content: 'settings/areas', isStatic: true },
  backup: { path: 'settings/backup', content: 'data/backup', isStatic: true },
  deleteAll: { path: 'settings/delete', content: 'data/deleteAll', isStatic: true },
  import: { path: 'settings/import', content: 'imports/sources', isStatic: true },
  language: { path: 'settings/language', content: 'settings/language', isStatic: true },
  lock: { path: 'settings/lock', content: 'data/lockOff', isStatic: true },
  notifications: { path: 'settings/notifications', content: 'notifications/settings', isStatic: true },
  permissions: { path: 'settings/permissions', content: 'settings/permissions', isStatic: true },
  privacy: { path: 'settings/privacy', height: 2600, content: 'imports/privacy', empty: true },
  sync: { path: 'settings/sync', content: 'data/synced', isStatic: true },
  theme: { path: 'settings/theme', content: 'settings/theme', isStatic: true },
  trash: { path: 'settings/trash', content: 'settings/trash', empty: 'settings/trashEmpty' },
  voice: { path: 'settings/voice', content: 'voice/settings', isStatic: true },
  widget: { path: 'settings/widget', content: 'widget/medium', empty: 'widget/empty' },
};

/**
 * Every route, as it opens on the sample life on 2027-06-08 in a euro region. It drives
 * e2e/screenshots/routes.spec.ts and test/faults/failedRead.test.tsx.
 *
 * - `path`: the link. `segment` (the translation key of its label) is then selected, or `searchText` typed.
 * - `height`: of the window, for a long screen.
 * - `content`: the `<feature>/<state>` screenshot that shows it with data. Without one, routes.spec.ts takes it.
 * - `empty`: likewise, or true for routes.spec.ts to take it. Left out where the route has no empty state.
 * - `isStatic`: it waits for no read, so it has no loading or error state.
 */
export const ROUTE_STATES = { ...TABS, ...AREAS, ...DETAILS, ...SHEETS, ...OTHER_SCREENS };
