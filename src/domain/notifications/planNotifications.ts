import { compareStrings } from '../../utils/collections';
import { getRecordDestination } from '../agenda/agendaItem';
import { DAY_MS } from '../dates/localDate';
import {
  listItemNotifications,
  listSummaryNotifications,
  listWeatherNotifications,
} from './agendaNotifications';
import { listAppointmentNotifications, listDoseNotifications } from './healthNotifications';
import {
  isDue,
  NOTIFICATION_AREAS,
  type AlertLog,
  type LocalNotification,
  type NotificationPreferences,
  type PlanContext,
} from './notification';
import type { PlanData } from './planData';

/** iOS silently drops any more than this. */
const MAX_PENDING_COUNT = 64;
// Later doses compete by time, or two weeks of them would push out this afternoon's task.
const DOSE_PRIORITY_WINDOW_MS = 3 * DAY_MS;

export interface PlanInput extends PlanData {
  preferences: NotificationPreferences;
  alertLog: AlertLog;
  /** What the system holds now. */
  pending: readonly LocalNotification[];
}

function listTimerNotifications({ t }: PlanContext, { timers }: PlanData): LocalNotification[] {
  return timers.flatMap((timer) => {
    if (timer.state !== 'running' || timer.endsAt === null) return [];
    return {
      id: `timer:${timer.id}`,
      kind: 'timer',
      title: timer.label || t('notifications.content.timerTitle'),
      body: t('notifications.content.timerBody'),
      fireAt: timer.endsAt,
      target: getRecordDestination(timer),
    };
  });
}

/** An area that failed to load keeps what it has pending. */
function listRetainedNotifications({ pending, failedAreas }: PlanInput): LocalNotification[] {
  return pending.filter(({ kind }) => failedAreas.some((area) => area === NOTIFICATION_AREAS[kind]));
}

/** The notifications that the system should hold: at most 64, timers and doses first, then the nearest. */
export function planNotifications(context: PlanContext, input: PlanInput): LocalNotification[] {
  const { now, settings } = context;
  const { items, preferences, alertLog } = input;

  function isEnabled({ kind }: LocalNotification): boolean {
    const area = NOTIFICATION_AREAS[kind];
    return (
      !preferences.disabledKinds.includes(kind) && (area === null || settings.enabledAreas.includes(area))
    );
  }

  function getPriority({ kind, fireAt }: LocalNotification): number {
    if (kind === 'timer') return 0;
    return kind === 'dose' && Date.parse(fireAt) - now.getTime() <= DOSE_PRIORITY_WINDOW_MS ? 1 : 2;
  }

  const upcoming = [
    ...listRetainedNotifications(input),
    ...listTimerNotifications(context, input),
    ...listDoseNotifications(context, input),
    ...listAppointmentNotifications(context, input),
    ...listItemNotifications(context, items),
    ...listSummaryNotifications(context, items, preferences.summaryTime),
  ].filter(({ fireAt }) => !isDue(fireAt, now));
  const candidates = [...upcoming, ...listWeatherNotifications(context, items, alertLog)].filter(isEnabled);

  return [...new Map(candidates.map((candidate) => [candidate.id, candidate])).values()]
    .sort(
      (left, right) => getPriority(left) - getPriority(right) || compareStrings(left.fireAt, right.fireAt),
    )
    .slice(0, MAX_PENDING_COUNT);
}
