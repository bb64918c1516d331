import type { DateRange } from '../../domain/dates/localDate';
import type { FieldsOf } from '../../domain/records/collections';

export interface SalesSource {
  /** The days in `range` that have a report, with proceeds in `currency`. Rejects when it cannot be reached. */
  fetchSales(range: DateRange, currency: string): Promise<FieldsOf<'salesDay'>[]>;
}
