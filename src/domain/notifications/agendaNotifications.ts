import { joinDetails } from '../../utils/text';
import type { AgendaItem } from '../agenda/agendaItem';
import { listDates, toDate, type ClockTime } from '../dates/localDate';
import {
  ALL_DAY_NOTIFICATION_TIME,
  isDue,
  type AlertLog,
  type LocalNotification,
  type NotificationKind,
  type PlanContext,
} from './notification';
import { getComingDays, SUMMARY_DAY_COUNT } from './planData';

const WEATHER_ALERT_TIME = '07:00';
const SUMMARY_KINDS = ['event', 'task', 'reminder', 'bill', 'birthday', 'appointment'] as const;

function createNotification(
  item: AgendaItem,
  kind: NotificationKind,
  time: ClockTime,
  body: string,
): LocalNotification {
  const fireAt = toDate(item.date, time).toISOString();
  return { id: item.key, kind, title: item.title, body, fireAt, target: item.destination };
}

/** Timed tasks, bills and birthdays. */
export function listItemNotifications(
  { t, formatter }: PlanContext,
  items: readonly AgendaItem[],
): LocalNotification[] {
  return items.flatMap((item) => {
    switch (item.kind) {
      case 'task':
        return item.time
          ? createNotification(item, 'task', item.time, t('notifications.content.taskBody'))
          : [];
      case 'bill': {
        const body = joinDetails(
          t('notifications.content.billBody'),
          item.amount && formatter.formatMoney(item.amount),
        );
        return createNotification(item, 'bill', ALL_DAY_NOTIFICATION_TIME, body);
      }
      case 'birthday':
        return createNotification(
          item,
          'birthday',
          ALL_DAY_NOTIFICATION_TIME,
          t('notifications.content.birthdayBody'),
        );
      default:
        return [];
    }
  });
}

/** On the morning of its day, or at once when the forecast arrives later. Never twice for a rule and a day. */
export function listWeatherNotifications(
  { now, today }: PlanContext,
  items: readonly AgendaItem[],
  alertLog: AlertLog,
): LocalNotification[] {
  const wasDelivered = ({ key }: AgendaItem) => alertLog[key] !== undefined && isDue(alertLog[key], now);
  return items
    .filter((item) => item.kind === 'weatherAlert' && item.date >= today && !wasDelivered(item))
    .map((item) => createNotification(item, 'weatherAlert', WEATHER_ALERT_TIME, item.subtitle))
    .map((alert) => (isDue(alert.fireAt, now) ? { ...alert, fireAt: now.toISOString() } : alert));
}

/** Counts only, so that it names nobody. A day with nothing to count gets no summary. */
export function listSummaryNotifications(
  { t, formatter, today }: PlanContext,
  items: readonly AgendaItem[],
  summaryTime: ClockTime,
): LocalNotification[] {
  return listDates(getComingDays(today, SUMMARY_DAY_COUNT)).flatMap((date) => {
    const dayItems = items.filter((item) => item.date === date);
    const counts = SUMMARY_KINDS.flatMap((kind) => {
      const count = dayItems.filter((item) => item.kind === kind).length;
      return count > 0 ? t(`notifications.summary.${kind}`, { count }) : [];
    });
    if (counts.length === 0) return [];
    return {
      id: `summary:${date}`,
      kind: 'summary',
      title: t('notifications.content.summaryTitle'),
      body: t('notifications.content.summaryBody', { list: formatter.formatList(counts) }),
      fireAt: toDate(date, summaryTime).toISOString(),
      target: { type: 'today' },
    };
  });
}
