import { CommandError } from '../errors';
import type { LocalDate } from './localDate';

/** Throws a `CommandError` for `field` when `date` is after `today`. A missing date passes. */
export function assertNotFuture(
  date: LocalDate | null | undefined,
  today: LocalDate,
  options: { field: string; userMessage: string },
): void {
  if (date && date > today) {
    throw new CommandError(`${options.field} (${date}) must not be after today (${today})`, options);
  }
}
