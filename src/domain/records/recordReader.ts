import type { DateRange, Instant, LocalDate } from '../dates/localDate';
import type { AnyRecord, CollectionName, FieldsOf, RecordOf } from './collections';

export interface Page {
  limit: number;
  offset: number;
}

type FieldName<Name extends CollectionName> = keyof FieldsOf<Name> & string;

/** Every condition but `where` uses an index; see `IndexValues`. Deleted records never match. */
export interface RecordFilter<Name extends CollectionName> extends Partial<Page> {
  isActive?: boolean;
  parentId?: string;
  /** Inclusive bounds on the indexed date. */
  from?: LocalDate;
  to?: LocalDate;
  hasDate?: boolean;
  /** Equality on fields. It scans the rows that the other conditions select, so combine it with one. */
  where?: Partial<Record<FieldName<Name>, string | number | boolean | null>>;
  /** By date, then sort key. Ascending by default; records without a date sort first. */
  order?: 'asc' | 'desc';
}

export interface DeletedRecord {
  record: AnyRecord;
  deletedAt: Instant;
}

/** Consecutive calendar months in each of which `parentId` has a child. The bounds are month starts. */
export interface MonthRun extends DateRange {
  parentId: string;
}

/** Read access to the records. Records that fail their schema are left out. */
export interface RecordReader {
  getRecord<Name extends CollectionName>(collection: Name, id: string): Promise<RecordOf<Name> | null>;
  /** The records with these IDs from any collection, in the order of `ids`. */
  getRecords(ids: readonly string[]): Promise<AnyRecord[]>;
  listRecords<Name extends CollectionName>(
    collection: Name,
    filter?: RecordFilter<Name>,
  ): Promise<RecordOf<Name>[]>;
  /** For each of `parentIds`, its last child by date and sort key. One index lookup per parent. */
  listLatestChildren<Name extends CollectionName>(
    collection: Name,
    parentIds: readonly string[],
  ): Promise<RecordOf<Name>[]>;
  /**
   * The months in which each of `parentIds` has children, from the month of its own date. A parent
   * without a gap gives one run, however long its history. Reads the index only.
   */
  listChildMonthRuns(collection: CollectionName, parentIds: readonly string[]): Promise<MonthRun[]>;
  /** The inactive records that have no child in `childCollection` in the month of their own date. */
  listInactiveWithoutChild<Name extends CollectionName>(
    collection: Name,
    childCollection: CollectionName,
  ): Promise<RecordOf<Name>[]>;
  /** Only the indexed dates, without parsing records: for streaks, grids and occurrence logs. */
  listDates<Name extends CollectionName>(collection: Name, filter?: RecordFilter<Name>): Promise<LocalDate[]>;
  countRecords<Name extends CollectionName>(collection: Name, filter?: RecordFilter<Name>): Promise<number>;
  /** The children of `parentId` in every collection. With `deletedAt`, those deleted at that instant. */
  listChildReferences(
    parentId: string,
    deletedAt?: Instant,
  ): Promise<{ collection: CollectionName; id: string }[]>;
  /** Records deleted since `since` whose parent is not deleted, newest first. */
  listDeletedRecords(since: Instant, page: Page): Promise<DeletedRecord[]>;
}
