import { sumBy } from '../../../utils/collections';
import type { QueryContext } from '../../context';
import { addDays, type DateRange, type LocalDate } from '../../dates/localDate';
import type { FuelLog, Vehicle } from './logs';

type Units = Pick<Vehicle, 'distanceUnit' | 'volumeUnit'>;

/** From one full tank to the next. `volume` includes the partial fills in between. */
export interface TankInterval {
  /** The date of the closing fill. */
  date: LocalDate;
  distance: number;
  volume: number;
}

/** `logs` must be in order of date and odometer. */
export function listTankIntervals(logs: readonly FuelLog[]): TankInterval[] {
  const intervals: TankInterval[] = [];
  let startOdometer: number | null = null;
  let volume = 0;
  for (const log of logs) {
    if (log.isAfterMissedFill) startOdometer = null;
    volume += log.volume;
    // A second fill at the same reading covers no distance, so its fuel counts in the next interval.
    if (!log.isFullTank || log.odometer === startOdometer) continue;
    if (startOdometer !== null && log.odometer > startOdometer) {
      intervals.push({ date: log.date, distance: log.odometer - startOdometer, volume });
    }
    startOdometer = log.odometer;
    volume = 0;
  }
  return intervals;
}

/** Litres per 100 distance units, or distance per gallon. It is weighted by distance, and null without intervals. */
export function calculateEconomy(intervals: readonly TankInterval[], { volumeUnit }: Units): number | null {
  if (intervals.length === 0) return null;
  const distance = sumBy(intervals, (interval) => interval.distance);
  const volume = sumBy(intervals, (interval) => interval.volume);
  return volumeUnit === 'L' ? (volume * 100) / distance : distance / volume;
}

/** The economy over the intervals that end in `range`. Show it with `formatEconomy`. */
export async function loadFuelEconomy(
  { reader }: QueryContext,
  vehicle: Vehicle,
  range: DateRange,
): Promise<number | null> {
  const [openingFill] = await reader.listRecords('fuelLog', {
    parentId: vehicle.id,
    to: addDays(range.from, -1),
    where: { isFullTank: true },
    order: 'desc',
    limit: 1,
  });
  const from = openingFill?.date ?? range.from;
  const logs = await reader.listRecords('fuelLog', { parentId: vehicle.id, from, to: range.to });
  const intervals = listTankIntervals(logs).filter(({ date }) => date >= range.from);
  return calculateEconomy(intervals, vehicle);
}
