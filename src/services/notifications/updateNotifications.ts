import { Mutex } from 'async-mutex';

import { DAY_MS } from '../../domain/dates/localDate';
import { isDue, type AlertLog, type LocalNotification } from '../../domain/notifications/notification';
import { loadPlanData } from '../../domain/notifications/planData';
import { planNotifications } from '../../domain/notifications/planNotifications';
import { memoizeByObject } from '../../utils/memoizeByObject';
import type { Runtime } from '../runtime';
import { alertLogValue, notificationPreferencesValue } from './notificationValues';

const ALERT_LOG_RETENTION_MS = 2 * DAY_MS;

// Two updates at once would both find a weather alert undelivered.
const getUpdateLock = memoizeByObject((_runtime: Runtime) => new Mutex());

function isSameNotification(left: LocalNotification, right: LocalNotification): boolean {
  return (['id', 'title', 'body', 'fireAt'] as const).every((field) => left[field] === right[field]);
}

/** The recently delivered alerts, and those that the system has just accepted or still holds. */
function buildAlertLog(previousLog: AlertLog, scheduled: readonly LocalNotification[], now: Date): AlertLog {
  const delivered = Object.entries(previousLog).filter(
    ([, fireAt]) => isDue(fireAt, now) && now.getTime() - Date.parse(fireAt) < ALERT_LOG_RETENTION_MS,
  );
  const alerts = scheduled.filter(({ kind }) => kind === 'weatherAlert');
  return Object.fromEntries([...delivered, ...alerts.map(({ id, fireAt }) => [id, fireAt] as const)]);
}

async function applyPlan({ services, deviceValues, createContext }: Runtime): Promise<void> {
  const { notifications, permissions } = services;
  const isAllowed = (await permissions.getStatus('notifications')) === 'granted';
  const data = isAllowed ? await loadPlanData(createContext()) : null;
  const pending = await notifications.listPending();
  // The clock is read after loading, so that nothing that fired meanwhile is scheduled again.
  const context = createContext();
  const alertLog = deviceValues.get(alertLogValue);
  const preferences = deviceValues.get(notificationPreferencesValue);
  const plan = data ? planNotifications(context, { ...data, preferences, alertLog, pending }) : [];

  // Android may deliver late, so a notification whose time has come is left to arrive.
  const obsolete = pending.filter(
    ({ id, fireAt }) => !isDue(fireAt, context.now) && !plan.some((planned) => planned.id === id),
  );
  await Promise.all(obsolete.map(({ id }) => notifications.cancel(id)));

  const results = await Promise.allSettled(
    plan.map(async (notification) => {
      if (pending.some((other) => isSameNotification(notification, other))) return;
      await notifications.schedule(notification, context.t(`notifications.kinds.${notification.kind}`));
    }),
  );
  const scheduled = plan.filter((_, index) => results[index]?.status === 'fulfilled');
  const nextAlertLog = buildAlertLog(alertLog, scheduled, context.now);
  if (JSON.stringify(nextAlertLog) !== JSON.stringify(alertLog))
    await deviceValues.set(alertLogValue, nextAlertLog);

  const failure = results.find((result) => result.status === 'rejected');
  if (failure) throw failure.reason;
}

/** Makes the system's pending notifications match the plan, changing only those that differ. */
export function updateNotifications(runtime: Runtime): Promise<void> {
  return getUpdateLock(runtime).runExclusive(() => applyPlan(runtime));
}
