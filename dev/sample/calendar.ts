import type { DeviceCalendar, DeviceEvent, DeviceReminder } from '../../src/domain/areas/calendar/types';
import { addDays, padNumber, type LocalDate } from '../../src/domain/dates/localDate';
import type { Language } from '../../src/domain/settings';
import { repeatTimes } from './sampleContext';

export type EventInput = Partial<DeviceEvent> & Pick<DeviceEvent, 'startDate'>;
export type ReminderInput = Partial<DeviceReminder>;

const LARGE_EVENT_COUNT = 5000;

const CALENDARS = [
  { id: 'personal', kind: 'event', en: 'Personal', es: 'Personal', color: '#9333ea', isDefault: true },
  { id: 'work', kind: 'event', en: 'Work', es: 'Trabajo', color: '#2563eb' },
  { id: 'family', kind: 'event', en: 'Family', es: 'Familia', color: '#059669' },
  { id: 'holidays', kind: 'event', en: 'Holidays', es: 'Festivos', color: '#ea580c', isWritable: false },
  { id: 'reminders', kind: 'reminder', en: 'Reminders', es: 'Recordatorios', color: '#0284c7' },
] as const;

/** Day offset, times, calendar, English title, Spanish title and location. */
const EVENTS: [number, string | null, string, string, string, string?][] = [
  [-6, '09:30-10:30', 'work', 'Sprint planning', 'Planificación del sprint'],
  [-4, '21:00-23:00', 'personal', 'Dinner with Sofía', 'Cena con Sofía', 'La Latina'],
  [-1, '11:00-12:00', 'work', 'Budget review', 'Revisión del presupuesto'],
  [0, '10:00-11:00', 'work', 'Design review', 'Revisión de diseño', 'Sala Goya'],
  [0, '13:30-14:30', 'personal', 'Lunch with Marco', 'Comida con Marco', 'Casa Lucio'],
  [0, '17:00-17:45', 'family', 'Dentist', 'Dentista', 'Calle de Alcalá 92'],
  [0, '18:30-19:15', 'family', 'Pick up Leo', 'Recoger a Leo'],
  [0, '20:30-22:30', 'personal', 'Dinner for Lucía', 'Cena de Lucía', 'Taberna El Sur'],
  [1, '08:15-09:35', 'personal', 'Flight to Lisbon', 'Vuelo a Lisboa'],
  [4, '19:40-22:00', 'personal', 'Flight home', 'Vuelo de vuelta'],
  [6, '09:30-10:30', 'work', 'Team meeting', 'Reunión de equipo', 'Sala Goya'],
  [8, '16:00-17:00', 'work', 'Interview', 'Entrevista'],
  [10, '18:00-19:30', 'family', 'School concert', 'Concierto del colegio'],
  [13, '09:30-10:30', 'work', 'Team meeting', 'Reunión de equipo', 'Sala Goya'],
  [16, null, 'holidays', 'Local holiday', 'Fiesta local'],
  [18, '12:00-16:00', 'family', 'Lunch at Mum’s', 'Comida en casa de mamá'],
  [45, null, 'personal', 'Marta’s wedding', 'Boda de Marta', 'Segovia'],
];

export function buildCalendars(language: Language): DeviceCalendar[] {
  return CALENDARS.map(({ en, es, ...calendar }) => ({
    accountName: 'iCloud',
    isWritable: true,
    isDefault: false,
    ...calendar,
    title: language === 'es' ? es : en,
  }));
}

export function buildSampleEvents(today: LocalDate, language: Language): EventInput[] {
  return EVENTS.map(([dayOffset, times, calendarId, english, spanish, location = '']) => ({
    calendarId,
    title: language === 'es' ? spanish : english,
    startDate: addDays(today, dayOffset),
    startTime: times?.slice(0, 5) ?? null,
    endTime: times?.slice(6) ?? null,
    location,
  }));
}

/** 5,000 events in the 365 days from `today`. */
export function buildLargeEvents(today: LocalDate, language: Language): EventInput[] {
  const templates = buildSampleEvents(today, language);
  return repeatTimes(LARGE_EVENT_COUNT, (index) => {
    const hour = 7 + Math.floor(index / 365);
    return {
      ...templates[index % templates.length],
      startDate: addDays(today, index % 365),
      startTime: `${padNumber(hour)}:00`,
      endTime: `${padNumber(hour)}:45`,
    };
  });
}

export function buildSampleReminders(today: LocalDate, language: Language): ReminderInput[] {
  const translate = (english: string, spanish: string) => (language === 'es' ? spanish : english);
  return [
    {
      id: 'dryCleaning',
      title: translate('Collect the dry cleaning', 'Recoger la ropa de la tintorería'),
      dueDate: addDays(today, 6),
      dueTime: '18:00',
      notes: translate('The ticket is in the blue jacket.', 'El resguardo está en la chaqueta azul.'),
    },
    { id: 'batteries', title: translate('Buy AA batteries', 'Comprar pilas AA') },
  ];
}
