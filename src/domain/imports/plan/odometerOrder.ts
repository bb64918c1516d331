import { compareStrings } from '../../../utils/collections';
import { findOdometerConflict, type OdometerReading } from '../../areas/garage/odometer';
import type { LocalDate } from '../../dates/localDate';

export function compareReadings(left: OdometerReading, right: OdometerReading): number {
  return compareStrings(left.date, right.date) || left.odometer - right.odometer;
}

/** Binary search. `isMatch` must be false for a prefix of `items` and true for the rest. */
function findFirstIndex<Item>(items: readonly Item[], isMatch: (item: Item) => boolean): number {
  let [low, high] = [0, items.length];
  while (low < high) {
    const middle = (low + high) >>> 1;
    if (isMatch(items[middle] as Item)) high = middle;
    else low = middle + 1;
  }
  return low;
}

/** Applies the odometer rule against `savedReadings`, which are sorted with `compareReadings`. */
export function hasOdometerConflict(
  reading: OdometerReading,
  savedReadings: readonly OdometerReading[],
  today: LocalDate,
): boolean {
  const nearestReadings = [
    savedReadings[findFirstIndex(savedReadings, ({ date }) => date >= reading.date) - 1],
    savedReadings[findFirstIndex(savedReadings, ({ date }) => date > reading.date)],
    savedReadings.at(-1),
  ].filter((saved) => saved !== undefined);
  return findOdometerConflict(reading, nearestReadings, { isCurrent: reading.date === today }) !== null;
}

interface Chain {
  reading: OdometerReading;
  next: Chain | undefined;
}

/**
 * The most readings that obey the odometer rule among themselves (a longest non-decreasing subsequence), so
 * that one mistyped high reading costs one row and not every later one. A tie keeps the earlier reading.
 */
export function selectConsistentReadings(readings: readonly OdometerReading[]): Set<OdometerReading> {
  // chains[n] is the chain of n + 1 readings that starts at the highest odometer.
  const chains: Chain[] = [];
  for (const reading of [...readings].sort(compareReadings).reverse()) {
    const index = findFirstIndex(chains, (chain) => chain.reading.odometer < reading.odometer);
    chains[index] = { reading, next: chains[index - 1] };
  }
  const selected = new Set<OdometerReading>();
  for (let chain = chains.at(-1); chain; chain = chain.next) selected.add(chain.reading);
  return selected;
}
