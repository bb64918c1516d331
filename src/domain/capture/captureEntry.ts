import type { AreaKey } from '../areas/areaKeys';
import type { AnnualDate } from '../areas/people/annualDate';
import type { ClockTime, LocalDate } from '../dates/localDate';
import type { RepeatRule } from '../dates/recurrence';
import type { FieldsOf } from '../records/collections';

interface TaskEntry {
  target: 'task';
  title: string;
  /** The title with its date words, for when the user removes the date. */
  undatedTitle: string;
  notes: string;
  date: LocalDate | null;
  time: ClockTime | null;
  repeat: RepeatRule;
  personId: string | null;
}

interface NoteEntry<Kind extends FieldsOf<'note'>['kind']> {
  target: Kind;
  title: string;
  body: string;
  tags: string[];
}

interface PersonEntry {
  target: 'person';
  /** Null creates a person called `name`. */
  personId: string | null;
  name: string;
  birthday: AnnualDate | null;
  phone: string;
  notes: string;
}

interface InteractionEntry {
  target: 'interaction';
  /** Null creates a person called `name`. */
  personId: string | null;
  name: string;
  type: FieldsOf<'interaction'>['type'];
  date: LocalDate;
  note: string;
}

interface FuelEntry {
  target: 'fuel';
  /** Null creates the first vehicle. */
  vehicleId: string | null;
  date: LocalDate;
  volume: number | null;
  volumeUnit: FieldsOf<'vehicle'>['volumeUnit'];
  /** In major units. */
  amount: number | null;
  currency: string;
  odometer: number | null;
  distanceUnit: FieldsOf<'vehicle'>['distanceUnit'];
}

interface BillEntry {
  target: 'bill';
  name: string;
  /** In major units. */
  amount: number | null;
  currency: string;
  date: LocalDate;
  repeat: FieldsOf<'bill'>['repeat'];
}

interface TimerEntry {
  target: 'timer';
  label: string;
  minutes: number | null;
}

interface PackingEntry {
  target: 'packing';
  tripId: string;
  item: string;
}

interface TripEntry {
  target: 'trip';
  destination: string;
  startDate: LocalDate;
  endDate: LocalDate;
}

interface DeliveryEntry {
  target: 'delivery';
  label: string;
  carrier: string;
  date: LocalDate | null;
}

/** A record as read from the text, before it is saved. */
export type CaptureEntry =
  | TaskEntry
  | NoteEntry<'note' | 'idea'>
  | NoteEntry<'quote'>
  | PersonEntry
  | InteractionEntry
  | FuelEntry
  | BillEntry
  | TimerEntry
  | PackingEntry
  | TripEntry
  | DeliveryEntry;

export type CaptureTarget = CaptureEntry['target'];
export type EntryOf<Target extends CaptureTarget> = Extract<CaptureEntry, { target: Target }>;

export const TARGET_AREAS: Record<CaptureTarget, AreaKey> = {
  task: 'tasks',
  note: 'notes',
  idea: 'notes',
  quote: 'notes',
  person: 'people',
  interaction: 'people',
  fuel: 'garage',
  bill: 'money',
  timer: 'timers',
  packing: 'travel',
  trip: 'travel',
  delivery: 'deliveries',
};
