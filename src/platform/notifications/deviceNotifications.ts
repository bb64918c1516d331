import {
  addNotificationResponseReceivedListener,
  AndroidImportance,
  cancelScheduledNotificationAsync,
  clearLastNotificationResponse,
  dismissAllNotificationsAsync,
  getAllScheduledNotificationsAsync,
  getLastNotificationResponse,
  SchedulableTriggerInputTypes,
  scheduleNotificationAsync,
  setNotificationChannelAsync,
  setNotificationHandler,
  type NotificationRequest,
  type NotificationResponse,
  type NotificationTriggerInput,
} from 'expo-notifications';
import { Linking, Platform } from 'react-native';
import { z } from 'zod';

import {
  isDue,
  NOTIFICATION_KINDS,
  type LocalNotification,
  type NotificationKind,
  type NotificationTarget,
} from '../../domain/notifications/notification';
import type { NotificationCenter } from '../../services/notifications/notificationCenter';

// iOS truncates a date trigger to whole seconds, and throws unless that is still in the future.
const MIN_DELAY_MS = 1500;
const EXACT_ALARM_API_LEVEL = 31;
const URGENT_KINDS: NotificationKind[] = ['timer', 'dose', 'task', 'appointment'];

// `fireAt` travels in the data, because iOS reports a date trigger back as a relative interval.
const dataSchema = z.object({
  kind: z.enum(NOTIFICATION_KINDS),
  fireAt: z.string(),
  target: z.custom<NotificationTarget>((target) => typeof target === 'object' && target !== null),
});

/** Null for a notification that this adapter did not schedule. */
function parseRequest({ identifier, content }: NotificationRequest): LocalNotification | null {
  const { data } = dataSchema.safeParse(content.data);
  return data ? { id: identifier, title: content.title ?? '', body: content.body ?? '', ...data } : null;
}

/** Each kind is an Android channel, which users can tune in the system's settings. */
function buildTrigger({ kind, fireAt }: LocalNotification): NotificationTriggerInput {
  const date = Date.parse(fireAt);
  if (date - Date.now() < MIN_DELAY_MS) return { channelId: kind };
  return { type: SchedulableTriggerInputTypes.DATE, date, channelId: kind };
}

async function scheduleNotification(notification: LocalNotification): Promise<void> {
  const { id, title, body, ...data } = notification;
  await scheduleNotificationAsync({
    identifier: id,
    content: { title, body, data, sound: true },
    trigger: buildTrigger(notification),
  });
}

export function createDeviceNotifications(): NotificationCenter {
  // Without a handler, nothing is shown while the app is open.
  setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
  });

  // The library's list outlives Android's alarms: a force stop or a revoked exact-alarm permission cancels
  // them, and a grant leaves them inexact. They are set again after each launch and visit to that setting.
  let areAlarmsStale = Platform.OS === 'android';
  const hasExactAlarmSetting = Platform.OS === 'android' && Platform.Version >= EXACT_ALARM_API_LEVEL;

  async function openExactAlarmSettings() {
    await Linking.sendIntent('android.settings.REQUEST_SCHEDULE_EXACT_ALARM');
    areAlarmsStale = true;
  }

  return {
    ...(hasExactAlarmSetting && { openExactAlarmSettings }),
    async listPending() {
      const requests = await getAllScheduledNotificationsAsync();
      const pending = requests.flatMap((request) => parseRequest(request) ?? []);
      if (areAlarmsStale) {
        areAlarmsStale = false;
        await Promise.all(
          pending.filter(({ fireAt }) => !isDue(fireAt, new Date())).map(scheduleNotification),
        );
      }
      return pending;
    },
    async schedule(notification, kindName) {
      const { kind } = notification;
      if (Platform.OS === 'android') {
        const importance = URGENT_KINDS.includes(kind) ? AndroidImportance.HIGH : AndroidImportance.DEFAULT;
        await setNotificationChannelAsync(kind, { name: kindName, importance });
      }
      await scheduleNotification(notification);
    },
    cancel: cancelScheduledNotificationAsync,
    dismissDelivered: dismissAllNotificationsAsync,
    subscribeToTaps(listener) {
      function reportTap(response: NotificationResponse | null) {
        const notification = response && parseRequest(response.notification.request);
        if (!notification) return;
        clearLastNotificationResponse();
        listener(notification.target);
      }
      const subscription = addNotificationResponseReceivedListener(reportTap);
      reportTap(getLastNotificationResponse());
      return () => subscription.remove();
    },
  };
}
