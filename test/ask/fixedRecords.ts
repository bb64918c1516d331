import { buildFakeForecast } from '../../dev/fakeWeather';
import { isInRange, listDates } from '../../src/domain/dates/localDate';
import { putRecord } from '../../src/domain/records/changes';
import { createTestRuntime } from '../createTestRuntime';

function buildRecords(translate) {
  const putTask = (id, title, dueDate) => putRecord('task', id, { title, dueDate });
  const putBill = (id, name, amountMinor, dueDate, repeat = 'none') =>
    putRecord('bill', id, { name, amountMinor, currency: 'EUR', dueDate, repeat });
  const putPayment = (billId, dueDate, paidOn, amountMinor) =>
    putRecord('billPayment', `${billId}:${dueDate}`, {
      billId,
      dueDate,
      paidOn,
      amountMinor,
      currency: 'EUR',
    });
  const putInteraction = (id, personId, type, date) =>
    putRecord('interaction', id, { personId, type, at: `${date}T16:00:00.000Z` });
  const putTrip = (id, name, startDate, endDate) =>
    putRecord('trip', id, { name, destination: name, startDate, endDate });
  const putTripItem = (id, tripId, text, fields) =>
    putRecord('tripItem', id, { tripId, text, list: 'packing', ...fields });
  const putFuel = (id, date, odometer, volume, costMinor) =>
    putRecord('fuelLog', id, { vehicleId: 'civic', date, odometer, volume, costMinor, currency: 'EUR' });
  const putService = (id, date, odometer, description) =>
    putRecord('serviceLog', id, {
      vehicleId: 'civic',
      date,
      odometer,
      description,
      costMinor: 9000,
      currency: 'EUR',
    });
  const putLogs = (routineId, dates) =>
    dates.map((date) => putRecord('routineLog', `${routineId}:${date}`, { routineId, date }));

  return [
    putTask('lease', translate('Send the lease', 'Enviar el contrato'), '2027-06-07'),
    putTask('stamps', translate('Buy stamps', 'Comprar sellos'), '2027-06-08'),
    putTask('deposit', translate('Ask about the deposit', 'Preguntar por la fianza'), '2027-06-11'),
    putTask('passport', translate('Renew passport', 'Renovar el pasaporte'), '2027-06-15'),

    putBill('power', translate('Electricity', 'Luz'), 8420, '2027-04-08', 'monthly'),
    putBill('insurance', translate('Car insurance', 'Seguro del coche'), 41_200, '2027-06-10'),
    putBill('rent', translate('Rent', 'Alquiler'), 95_000, '2027-05-01', 'monthly'),
    putBill('water', translate('Water', 'Agua'), 3000, '2027-06-03'),
    putPayment('power', '2027-04-08', '2027-04-08', 8000),
    putPayment('power', '2027-05-08', '2027-05-09', 7950),
    putPayment('rent', '2027-05-01', '2027-05-01', 95_000),
    putPayment('rent', '2027-06-01', '2027-06-02', 95_000),

    putRecord('person', 'ana', {
      name: 'Ana Ruiz',
      birthday: { month: 9, day: 3, year: 1990 },
      reconnectEveryDays: 30,
    }),
    putRecord('person', 'lucia', { name: 'Lucía', birthday: { month: 6, day: 8, year: 1993 } }),
    putRecord('person', 'mum', {
      name: translate('Mum', 'Mamá'),
      birthday: { month: 6, day: 20 },
      reconnectEveryDays: 7,
    }),
    putRecord('person', 'dad', { name: translate('Dad', 'Papá'), reconnectEveryDays: 14 }),
    putRecord('person', 'april', { name: translate('April', 'Julio'), birthday: { month: 11, day: 2 } }),
    putRecord('person', 'marioGil', { name: 'Mario Gil', birthday: { month: 2, day: 14 } }),
    putRecord('person', 'marioSanz', { name: 'Mario Sanz' }),
    putInteraction('anaCall', 'ana', 'call', '2027-05-05'),
    putInteraction('anaVisit', 'ana', 'visit', '2027-03-12'),
    putInteraction('mumCall', 'mum', 'call', '2027-06-06'),
    putInteraction('dadVisit', 'dad', 'visit', '2027-05-10'),

    putTrip('lisbon', translate('Lisbon', 'Lisboa'), '2027-06-09', '2027-06-12'),
    putTrip('rome', translate('Rome', 'Roma'), '2027-09-20', '2027-09-25'),
    putTripItem('charger', 'lisbon', translate('Charger', 'Cargador')),
    putTripItem('hat', 'lisbon', translate('Hat', 'Gorra')),
    putTripItem('shoes', 'lisbon', translate('Shoes', 'Zapatos'), { isDone: true }),
    putTripItem('checkIn', 'lisbon', translate('Check in', 'Facturar'), { list: 'todo' }),
    putTripItem('guide', 'rome', translate('Guidebook', 'Guía')),

    putRecord('vehicle', 'civic', { name: 'Civic', distanceUnit: 'km', volumeUnit: 'L' }),
    putFuel('fuel1', '2027-04-28', 49_000, 40, 6000),
    putFuel('fuel2', '2027-05-10', 49_500, 30, 4550),
    putFuel('fuel3', '2027-05-25', 50_000, 28, 4200),
    putFuel('fuel4', '2027-06-05', 50_400, 20, 3120),
    putService('oldOil', '2026-09-01', 40_000, translate('Oil change', 'Cambio de aceite')),
    putService('brakes', '2027-01-20', 46_000, translate('Brake pads', 'Pastillas de freno')),
    putService('oil', '2027-03-02', 47_000, translate('Oil change', 'Cambio de aceite')),
    putService('tyres', '2027-04-15', 48_500, translate('Tyre change', 'Cambio de neumáticos')),

    putRecord('countdown', 'wedding', {
      title: translate('Sara’s wedding', 'Boda de Sara'),
      targetDate: '2027-07-17',
    }),
    putRecord('countdown', 'christmas', {
      title: translate('Christmas', 'Navidad'),
      targetDate: '2027-12-25',
    }),

    putRecord('delivery', 'headphones', {
      label: translate('Headphones', 'Auriculares'),
      carrier: 'Correos',
      expectedDate: '2027-06-10',
    }),
    putRecord('delivery', 'books', { label: translate('Books', 'Libros'), expectedDate: '2027-06-16' }),
    putRecord('delivery', 'lamp', { label: translate('Lamp', 'Lámpara'), arrivedOn: '2027-06-04' }),

    putRecord('routine', 'meditate', { title: translate('Meditate', 'Meditar') }),
    putRecord('routine', 'run', { title: translate('Run', 'Correr'), schedule: 'weekly' }),
    ...putLogs('meditate', listDates({ from: '2027-05-01', to: '2027-05-05' })),
    ...putLogs('meditate', listDates({ from: '2027-06-05', to: '2027-06-07' })),
    ...putLogs('run', ['2027-05-25', '2027-06-01']),

    putRecord('note', 'wifi', {
      title: 'Wifi',
      body: translate('The password is on the router.', 'La contraseña está en el router.'),
    }),
    putRecord('note', 'leaseNote', {
      title: translate('Lease', 'Contrato'),
      body: translate('Two months of notice.', 'Dos meses de preaviso.'),
    }),
    putRecord('note', 'gardenNote', {
      kind: 'idea',
      title: translate('Herbs for the garden', 'Aromáticas para el jardín'),
    }),
    putRecord('journalEntry', 'gardenDay', {
      date: '2027-05-30',
      body: translate('Planted the garden.', 'Hoy he plantado el jardín.'),
    }),
  ];
}

const EVENTS = [
  ['review', '2027-06-07', '15:00'],
  ['standup', '2027-06-08', '10:00'],
  ['dentist', '2027-06-09', '09:00'],
  ['concert', '2027-06-12', '21:00'],
].map(([id, date, time]) => ({
  id,
  title: id,
  startDate: date,
  endDate: date,
  startTime: time,
  endTime: time,
  location: '',
}));

const STEP_COUNTS = { '2027-06-08': 7412, '2027-06-07': 9000, '2027-06-06': 8100 };
const SLEEP_MINUTES = { '2027-06-08': 340, '2027-06-07': 420 };

function buildHealthDay(date) {
  const isRecorded = isInRange(date, { from: '2027-05-31', to: '2027-06-08' });
  return {
    date,
    stepCount: isRecorded ? (STEP_COUNTS[date] ?? 6000) : null,
    sleepMinutes: isRecorded ? (SLEEP_MINUTES[date] ?? 450) : null,
    restingHeartRate: null,
  };
}

/** One small life on Tuesday 8 June 2027, with weeks that start on Monday and amounts in euros. */
export async function createFixedContext(language) {
  const { context } = await createTestRuntime({
    now: '2027-06-08T10:00',
    language,
    region: language === 'es' ? 'ES' : 'IE',
    records: buildRecords((english, spanish) => (language === 'es' ? spanish : english)),
  });
  const snapshot = {
    ...buildFakeForecast(context.now),
    cityName: 'Madrid',
    fetchedAt: context.now.toISOString(),
  };
  const sources = {
    ...context.sources,
    calendar: {
      listEvents: async (range) => EVENTS.filter(({ startDate }) => isInRange(startDate, range)),
      listOpenReminders: async () => [],
    },
    health: { listDays: async (range) => listDates(range).map(buildHealthDay) },
    weather: { getSnapshot: async () => snapshot },
  };
  return { ...context, sources };
}
