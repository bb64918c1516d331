import type { TFunction } from 'i18next';

import { memoizeByKey } from '../../utils/memoize';
import { capitalizeText } from '../../utils/text';
import { countDaysBetween, toDate, type ClockTime, type DateRange, type LocalDate } from '../dates/localDate';

const DATE_STYLES = {
  /** 8 Jun */
  short: { day: 'numeric', month: 'short' },
  /** 8 June */
  long: { day: 'numeric', month: 'long' },
  /** Tue 8 Jun */
  weekdayShort: { weekday: 'short', day: 'numeric', month: 'short' },
  /** Tuesday 8 June */
  weekdayLong: { weekday: 'long', day: 'numeric', month: 'long' },
  /** 8 Jun 2027 */
  shortWithYear: { day: 'numeric', month: 'short', year: 'numeric' },
  /** 8 June 2027 */
  longWithYear: { day: 'numeric', month: 'long', year: 'numeric' },
  weekday: { weekday: 'long' },
  weekdayAbbreviation: { weekday: 'short' },
  weekdayInitial: { weekday: 'narrow' },
  month: { month: 'long' },
  monthAbbreviation: { month: 'short' },
  monthInitial: { month: 'narrow' },
  monthWithYear: { month: 'long', year: 'numeric' },
} satisfies Record<string, Intl.DateTimeFormatOptions>;

export type DateStyle = keyof typeof DATE_STYLES;

export interface DateFormatterOptions {
  locale: string;
  uses24HourClock: boolean;
  today: LocalDate;
  t: TFunction;
}

const MINUTE_MS = 60_000;

// Formatting is done on UTC values, because an Intl formatter keeps the time zone it was created in.
function toUtcDate(date: LocalDate, time: ClockTime = '12:00'): Date {
  return new Date(`${date}T${time}:00Z`);
}

export function createDateFormatter({ locale, uses24HourClock, today, t }: DateFormatterOptions) {
  const createFormat = (options: Intl.DateTimeFormatOptions) =>
    new Intl.DateTimeFormat(locale, { ...options, timeZone: 'UTC' });
  const getDateFormat = memoizeByKey((style: DateStyle) => createFormat(DATE_STYLES[style]));
  const hourOptions = uses24HourClock
    ? ({ hour: '2-digit', hourCycle: 'h23' } as const)
    : ({ hour: 'numeric', hourCycle: 'h12' } as const);
  const timeFormat = createFormat({ ...hourOptions, minute: '2-digit' });
  const hourFormat = createFormat(hourOptions);

  function formatDate(date: LocalDate, style: DateStyle): string {
    return getDateFormat(style).format(toUtcDate(date));
  }

  /** "8 June", with the year when it is not the current one. */
  function formatCalendarDate(date: LocalDate): string {
    return formatDate(date, date.slice(0, 4) === today.slice(0, 4) ? 'long' : 'shortWithYear');
  }

  const getDayName = memoizeByKey((date: LocalDate): string => {
    const dayCount = countDaysBetween(today, date);
    if (dayCount === 0) return t('dates.today');
    if (dayCount === 1) return t('dates.tomorrow');
    if (dayCount === -1) return t('dates.yesterday');
    return dayCount > 0 && dayCount < 7 ? formatDate(date, 'weekday') : formatCalendarDate(date);
  });

  /** "Today", "Tomorrow", "Yesterday", a weekday within the coming week, or the date. */
  function formatDay(date: LocalDate): string {
    return capitalizeText(getDayName(date));
  }

  function formatDayInSentence(date: LocalDate, key: 'dates.onDate' | 'dates.afterPreposition'): string {
    const isAdjacent = Math.abs(countDaysBetween(today, date)) <= 1;
    return isAdjacent ? getDayName(date) : t(key, { date: getDayName(date) });
  }

  /** After a verb: "due tomorrow", "due on Friday", "vence el viernes". */
  const formatOnDay = (date: LocalDate) => formatDayInSentence(date, 'dates.onDate');

  /** After a preposition: "until tomorrow", "until Friday", "hasta el viernes". */
  const formatDayInline = (date: LocalDate) => formatDayInSentence(date, 'dates.afterPreposition');

  /** "today", "tomorrow", "in 87 days" or "34 days ago". */
  function formatDayDistance(date: LocalDate): string {
    const dayCount = countDaysBetween(today, date);
    if (Math.abs(dayCount) <= 1) return getDayName(date);
    return t(dayCount > 0 ? 'dates.inDays' : 'dates.daysAgo', { count: Math.abs(dayCount) });
  }

  /** "8–14 June", "June 8–14" or "28 Jun – 4 Jul". */
  function formatDateRange({ from, to }: DateRange): string {
    if (from === to) return formatCalendarDate(from);
    const isCurrentYear = [from, to].every((date) => date.slice(0, 4) === today.slice(0, 4));
    if (isCurrentYear && from.slice(0, 7) === to.slice(0, 7)) {
      return formatDate(to, 'long').replace(/\d+/, (lastDay) => `${toDate(from).getDate()}–${lastDay}`);
    }
    const style = isCurrentYear ? 'short' : 'shortWithYear';
    return `${formatDate(from, style)} – ${formatDate(to, style)}`;
  }

  const formatTime = memoizeByKey((time: ClockTime) => timeFormat.format(toUtcDate(today, time)));

  /** "14" or "2 PM". */
  function formatHour(time: ClockTime): string {
    return hourFormat.format(toUtcDate(today, time));
  }

  /** "45 min", "2 h" or "5 h 40". */
  function formatMinutes(totalMinutes: number): string {
    const hours = Math.floor(Math.round(totalMinutes) / 60);
    const minutes = Math.round(totalMinutes) % 60;
    if (hours === 0) return t('dates.minutes', { minutes });
    if (minutes === 0) return t('dates.hours', { hours });
    return t('dates.hoursAndMinutes', { hours, minutes: String(minutes).padStart(2, '0') });
  }

  /** "just now", "12 min ago", "9 h ago" or "3 days ago". */
  function formatAge(instant: Date, now: Date): string {
    const minutes = Math.floor((now.getTime() - instant.getTime()) / MINUTE_MS);
    if (minutes < 1) return t('dates.justNow');
    if (minutes < 60) return t('dates.ago', { duration: formatMinutes(minutes) });
    if (minutes < 48 * 60) return t('dates.ago', { duration: formatMinutes(minutes - (minutes % 60)) });
    return t('dates.daysAgo', { count: Math.floor(minutes / (24 * 60)) });
  }

  return {
    formatDate,
    formatCalendarDate,
    formatDay,
    formatOnDay,
    formatDayInline,
    formatDayDistance,
    formatDateRange,
    formatTime,
    formatHour,
    formatMinutes,
    formatAge,
  };
}
