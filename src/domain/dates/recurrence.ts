import {
  addDays,
  addMonths,
  countDaysBetween,
  isWeekend,
  splitLocalDate,
  type DateRange,
  type LocalDate,
} from './localDate';

export const REPEAT_RULES = ['none', 'daily', 'weekdays', 'weekly', 'monthly', 'yearly'] as const;
export type RepeatRule = (typeof REPEAT_RULES)[number];

function findByMonths(anchorDate: LocalDate, intervalMonths: number, from: LocalDate): LocalDate {
  const anchor = splitLocalDate(anchorDate);
  const start = splitLocalDate(from);
  const elapsedMonths = (start.year - anchor.year) * 12 + start.month - anchor.month;
  const monthCount = Math.floor(elapsedMonths / intervalMonths) * intervalMonths;
  // Clamp from the anchor day: chained addition would stay on day 28 after February.
  const candidate = addMonths(anchorDate, monthCount);
  return candidate >= from ? candidate : addMonths(anchorDate, monthCount + intervalMonths);
}

/** The first occurrence on or after `from`, or null when the rule has none left. */
export function findOccurrence(anchorDate: LocalDate, rule: RepeatRule, from: LocalDate): LocalDate | null {
  if (anchorDate >= from) return anchorDate;
  switch (rule) {
    case 'none':
      return null;
    case 'daily':
      return from;
    case 'weekdays':
      return isWeekend(from) ? findOccurrence(anchorDate, rule, addDays(from, 1)) : from;
    case 'weekly':
      return addDays(anchorDate, Math.ceil(countDaysBetween(anchorDate, from) / 7) * 7);
    case 'monthly':
      return findByMonths(anchorDate, 1, from);
    case 'yearly':
      return findByMonths(anchorDate, 12, from);
  }
}

export function listOccurrences(anchorDate: LocalDate, rule: RepeatRule, range: DateRange): LocalDate[] {
  const dates: LocalDate[] = [];
  let date = findOccurrence(anchorDate, rule, range.from);
  while (date !== null && date <= range.to) {
    dates.push(date);
    date = findOccurrence(anchorDate, rule, addDays(date, 1));
  }
  return dates;
}
