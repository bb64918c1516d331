import { compareStrings } from '../../../utils/collections';
import type { QueryContext } from '../../context';
import type { DateRange } from '../../dates/localDate';
import { sumByCurrency, type Money } from '../../numbers/money';
import type { RecordOf } from '../../records/collections';
import type { Page, RecordFilter } from '../../records/recordReader';
import { findHighestReading } from './odometer';

export const LOG_COLLECTIONS = ['mileageLog', 'fuelLog', 'serviceLog'] as const;

export type LogCollection = (typeof LOG_COLLECTIONS)[number];
export type Vehicle = RecordOf<'vehicle'>;
export type VehicleLog = RecordOf<LogCollection>;
export type FuelLog = RecordOf<'fuelLog'>;
export type ServiceLog = RecordOf<'serviceLog'>;

export function listVehicles({ reader }: QueryContext, page?: Page): Promise<Vehicle[]> {
  return reader.listRecords('vehicle', page);
}

/** `filter` applies to each kind of log by itself, so a `limit` of 1 gives up to three logs. */
export async function listLogsOfEachKind(
  { reader }: QueryContext,
  filter: Omit<RecordFilter<LogCollection>, 'where'>,
): Promise<VehicleLog[]> {
  return (
    await Promise.all(LOG_COLLECTIONS.map((collection) => reader.listRecords(collection, filter)))
  ).flat();
}

/** The highest odometer reading, or null while the vehicle has none. */
export async function loadMileage(context: QueryContext, vehicleId: string): Promise<number | null> {
  const latestLogs = await listLogsOfEachKind(context, { parentId: vehicleId, order: 'desc', limit: 1 });
  return findHighestReading(latestLogs)?.odometer ?? null;
}

/** Fuel, services and mileage updates together, newest first. */
export async function listVehicleLogs(
  context: QueryContext,
  vehicleId: string,
  { limit, offset }: Page,
): Promise<VehicleLog[]> {
  const logs = await listLogsOfEachKind(context, {
    parentId: vehicleId,
    order: 'desc',
    limit: offset + limit,
  });
  return logs
    .sort((left, right) => compareStrings(right.date, left.date) || right.odometer - left.odometer)
    .slice(offset, offset + limit);
}

export function getLogCost({ costMinor, currency }: FuelLog | ServiceLog): Money {
  return { amountMinor: costMinor, currency };
}

/** The fills in `range` and their total per currency, for one vehicle or for all. */
export async function loadFuelSpend({ reader }: QueryContext, range: DateRange, vehicleId?: string) {
  const logs = await reader.listRecords('fuelLog', { ...range, parentId: vehicleId });
  return { logs, totals: sumByCurrency(logs.map(getLogCost)) };
}
