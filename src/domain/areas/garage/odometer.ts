import type { LocalDate } from '../../dates/localDate';

export interface OdometerReading {
  date: LocalDate;
  odometer: number;
}

export interface OdometerConflict {
  type: 'tooLow' | 'tooHigh';
  /** The nearest reading that the new one must not pass. */
  limit: OdometerReading;
}

export function findHighestReading<Reading extends OdometerReading>(
  readings: readonly Reading[],
): Reading | null {
  return [...readings].sort((left, right) => right.odometer - left.odometer)[0] ?? null;
}

/**
 * A reading must lie between those dated before and after it. Readings of one day have no order,
 * except that a reading taken now (`isCurrent`) comes after all the others.
 */
export function findOdometerConflict(
  reading: OdometerReading,
  otherReadings: readonly OdometerReading[],
  { isCurrent }: { isCurrent: boolean },
): OdometerConflict | null {
  const lowerLimit = findHighestReading(otherReadings.filter(({ date }) => isCurrent || date < reading.date));
  if (lowerLimit && reading.odometer < lowerLimit.odometer) return { type: 'tooLow', limit: lowerLimit };
  const [upperLimit] = otherReadings
    .filter(({ date }) => !isCurrent && date > reading.date)
    .sort((left, right) => left.odometer - right.odometer);
  return upperLimit && reading.odometer > upperLimit.odometer ? { type: 'tooHigh', limit: upperLimit } : null;
}
