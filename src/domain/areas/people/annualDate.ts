import { z } from 'zod';

import {
  buildClampedDate,
  buildLocalDate,
  countDaysInMonth,
  isInRange,
  splitLocalDate,
  type DateRange,
  type LocalDate,
} from '../../dates/localDate';
import type { Formatter } from '../../format/formatter';
import { describeFieldError, makeOptional } from '../../records/fieldSchemas';

/** Stands in for an unknown year, so that 29 February is a valid date. */
const LEAP_YEAR = 2000;
const MIN_YEAR = 1800;
const MAX_YEAR = 2200;

/** A date that recurs each year. `year` is null when the first year is unknown. */
export const annualDateSchema = z
  .object({
    month: z.int().min(1).max(12),
    day: z.int().min(1).max(31),
    year: makeOptional(
      z.int().refine((year) => year >= MIN_YEAR && year <= MAX_YEAR, {
        params: { messageKey: 'people.errors.year' },
      }),
    ),
  })
  .refine(
    ({ year, month, day }) => day <= countDaysInMonth(year ?? LEAP_YEAR, month),
    describeFieldError('day', 'people.errors.noSuchDay'),
  );
export type AnnualDate = z.output<typeof annualDateSchema>;

/** 29 February falls on 28 February in a common year. */
function getDateInYear({ month, day }: AnnualDate, year: number): LocalDate {
  return buildClampedDate(year, month, day);
}

/** The first occurrence on or after `from`. There is none before `annualDate.year`. */
export function findNextAnnualDate(annualDate: AnnualDate, from: LocalDate): LocalDate {
  const year = Math.max(splitLocalDate(from).year, annualDate.year ?? 0);
  const date = getDateInYear(annualDate, year);
  return date >= from ? date : getDateInYear(annualDate, year + 1);
}

export function listAnnualOccurrences(annualDate: AnnualDate, range: DateRange): LocalDate[] {
  const dates: LocalDate[] = [];
  let date = findNextAnnualDate(annualDate, range.from);
  while (isInRange(date, range)) {
    dates.push(date);
    date = getDateInYear(annualDate, splitLocalDate(date).year + 1);
  }
  return dates;
}

/** The age or anniversary number reached on `occurrenceDate`. Null when the year is unknown. */
export function countElapsedYears({ year }: AnnualDate, occurrenceDate: LocalDate): number | null {
  return year === null ? null : splitLocalDate(occurrenceDate).year - year;
}

/** "3 September", or "3 September 1990" when the year is known. */
export function formatAnnualDate(formatter: Formatter, { year, month, day }: AnnualDate): string {
  const date = buildLocalDate(year ?? LEAP_YEAR, month, day);
  return formatter.formatDate(date, year === null ? 'long' : 'longWithYear');
}
