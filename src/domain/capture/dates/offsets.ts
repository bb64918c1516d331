import dayjs, { type ManipulateType } from 'dayjs';

import { toLocalDate } from '../../dates/localDate';
import { toParts, type DateParts } from './defineParser';

const UNITS: readonly { pattern: string; unit: ManipulateType; size: number }[] = [
  { pattern: 'minutes?|minutos?|mins?', unit: 'minute', size: 1 },
  { pattern: 'hours?|horas?|hrs?|h', unit: 'minute', size: 60 },
  { pattern: 'days?|dias?', unit: 'day', size: 1 },
  { pattern: 'weeks?|wks?|semanas?', unit: 'day', size: 7 },
  { pattern: 'fortnights?', unit: 'day', size: 14 },
  { pattern: 'months?|mes(?:es)?', unit: 'month', size: 1 },
  { pattern: 'years?|anos?', unit: 'year', size: 1 },
];
const UNIT_MATCHERS = UNITS.map((unit) => ({ ...unit, matcher: new RegExp(`^(?:${unit.pattern})$`) }));

/** "2 weeks", "a couple of days", "un mes". Its groups are the input of `shiftDate`. */
export const DURATION =
  '(?:(?<count>\\d{1,3}(?:\\.\\d)?) ?|(?<couple>a couple (?:of )?|un par de )|(?:an?|una?) )' +
  `(?<unit>${UNITS.map(({ pattern }) => pattern).join('|')})(?<extraHalf> and a half| y medi[ao])?`;

/** Moves `start` by a match of `DURATION`. The result has a time only when the unit is shorter than a day. */
export function shiftDate(
  start: Date,
  groups: Partial<Record<string, string>>,
  sign: 1 | -1,
): DateParts | null {
  const unit = UNIT_MATCHERS.find(({ matcher }) => matcher.test(groups.unit ?? ''));
  const wordCount = groups.couple ? 2 : 1;
  const count = Number(groups.count ?? wordCount) + (groups.extraHalf ? 0.5 : 0);
  if (!unit || !Number.isInteger(count * unit.size)) return null;
  const end = dayjs(start).add(sign * count * unit.size, unit.unit);
  const dateParts = toParts(toLocalDate(end.toDate()));
  if (unit.unit !== 'minute') return dateParts;
  return { ...dateParts, hour: end.hour(), minute: end.minute(), meridiem: end.hour() < 12 ? 0 : 1 };
}
