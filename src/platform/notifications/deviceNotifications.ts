import {
  addNotificationResponseReceivedListener,
  AndroidImportance,
  cancelScheduledNotificationAsync,
  clearLastNotificationResponse,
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
import { Platform } from 'react-native';
import { z } from 'zod';

import {
  NOTIFICATION_KINDS,
  type LocalNotification,
  type NotificationKind,
  type NotificationTarget,
} from '../../domain/notifications/notification';
import type { NotificationService } from '../../services/notifications/notificationService';

// iOS truncates a date trigger to whole seconds, and throws unless that is still in the future.
const MIN_DELAY_MS = 1500;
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

export function createDeviceNotifications(): NotificationService {
  // Without a handler, nothing is shown while the app is open.
  setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
  });

  return {
    async listPending() {
      return (await getAllScheduledNotificationsAsync()).flatMap((request) => parseRequest(request) ?? []);
    },
    async schedule(notification, kindName) {
      const { id, title, body, ...data } = notification;
      if (Platform.OS === 'android') {
        const importance = URGENT_KINDS.includes(data.kind)
          ? AndroidImportance.HIGH
          : AndroidImportance.DEFAULT;
        await setNotificationChannelAsync(data.kind, { name: kindName, importance });
      }
      await scheduleNotificationAsync({
        identifier: id,
        content: { title, body, data, sound: true },
        trigger: buildTrigger(notification),
      });
    },
    cancel: cancelScheduledNotificationAsync,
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
