import type { ProgressListener } from '../../utils/progress';
import type { QueryContext } from '../context';
import type { LocalDate } from '../dates/localDate';
import type { CollectionName, FieldsOf, InputOf } from '../records/collections';
import type { SkippedRow } from './importErrors';

export const DATE_ORDERS = ['dayFirst', 'monthFirst'] as const;
export type DateOrder = (typeof DATE_ORDERS)[number];

export const DECIMAL_SEPARATORS = ['point', 'comma'] as const;
export type DecimalSeparator = (typeof DECIMAL_SEPARATORS)[number];

/** The user's answers for a file whose dates or numbers have two readings. */
export interface Notation {
  dateOrder?: DateOrder;
  decimalSeparator?: DecimalSeparator;
}

export interface ParseContext extends Pick<QueryContext, 'now' | 'today' | 't'> {
  notation: Notation;
  onProgress: ProgressListener;
}

export interface ContactDate {
  year?: number | null;
  month: number;
  day: number;
}

/** A vCard or an entry of the device's address book, not yet validated. */
export interface Contact {
  name: string;
  phone: string;
  birthday: ContactDate | null;
  dates: { label: string; date: ContactDate }[];
}

export interface TaskEntry {
  fields: InputOf<'task'> & { notes: string };
  /** As written in the file. Unlike the resolved date, "in 5 days" is the same at every import. */
  dateText: string;
}

export interface FuelEntry extends Pick<FieldsOf<'vehicle'>, 'distanceUnit' | 'volumeUnit'> {
  vehicleName: string;
  date: LocalDate;
  odometer: number;
  volume: number;
  /** In major units. The files name no currency. */
  cost: number;
  isFullTank: boolean;
  isAfterMissedFill: boolean;
}

export type Numbered<Entry> = Entry & { rowNumber: number };

interface ParsedRows<Entry> {
  entries: Numbered<Entry>[];
  skippedRows: SkippedRow[];
}

/** The content of a source, before it is compared with the user's records. */
export type ImportBatch =
  | ({ kind: 'people' } & ParsedRows<Contact>)
  | ({ kind: 'tasks' } & ParsedRows<TaskEntry>)
  | ({ kind: 'sales' } & ParsedRows<FieldsOf<'salesDay'>>)
  | ({ kind: 'fuel' } & ParsedRows<FuelEntry>);

interface NewRecordOf<Name extends CollectionName> {
  collection: Name;
  id: string;
  fields: FieldsOf<Name>;
}

export type NewRecord =
  | NewRecordOf<'person'>
  | NewRecordOf<'task'>
  | NewRecordOf<'salesDay'>
  | NewRecordOf<'vehicle'>
  | (NewRecordOf<'fuelLog'> & { vehicle: FieldsOf<'vehicle'> });

/** What an import would write. It only ever adds records. */
export interface ImportPlan {
  newRecords: NewRecord[];
  skippedRows: SkippedRow[];
}
