import { openURL } from 'expo-linking';
import notifee, {
  AndroidCategory,
  AndroidImportance,
  AndroidVisibility,
  AuthorizationStatus,
  EventType,
  type Event,
} from 'react-native-notify-kit';

import { Unsupported } from '../../domain/errors';
import type { LiveTimerService } from '../../services/timers/liveTimerService';
import { palettes } from '../../theme/palettes';

const CHANNEL_ID = 'liveTimer';
const HANDLE_PREFIX = 'liveTimer:';

/** The library renders a title as HTML. */
function escapeHtml(text: string): string {
  return text.replaceAll('&', '&amp;').replaceAll('<', '&lt;');
}

async function openPressedTimer({ type, detail }: Event): Promise<void> {
  const url = detail.notification?.data?.url;
  if (type === EventType.PRESS && typeof url === 'string') await openURL(url);
}

export function createDeviceLiveTimers(): LiveTimerService {
  notifee.onForegroundEvent(openPressedTimer);
  notifee.onBackgroundEvent(openPressedTimer);

  return {
    async listHandles() {
      // The list also holds the notifications of expo-notifications.
      const notifications = await notifee.getDisplayedNotifications();
      return notifications.flatMap(({ id }) => (id?.startsWith(HANDLE_PREFIX) ? id : []));
    },
    async start({ id, title, detail, endsAt, url }, channelName) {
      // Low importance is silent, and Android then hides the notification from the lock screen by default.
      await notifee.createChannel({
        id: CHANNEL_ID,
        name: channelName,
        importance: AndroidImportance.DEFAULT,
        vibration: false,
        badge: false,
      });
      const { authorizationStatus } = await notifee.getNotificationSettings();
      if (
        authorizationStatus !== AuthorizationStatus.AUTHORIZED ||
        (await notifee.isChannelBlocked(CHANNEL_ID))
      ) {
        throw new Unsupported('liveTimers');
      }
      const timestamp = Date.parse(endsAt);
      return notifee.displayNotification({
        id: HANDLE_PREFIX + id,
        title: escapeHtml(title),
        body: detail,
        data: { url },
        android: {
          channelId: CHANNEL_ID,
          category: AndroidCategory.PROGRESS,
          visibility: AndroidVisibility.PUBLIC,
          smallIcon: 'notification_icon',
          color: palettes.light.areas.timers,
          ongoing: true,
          autoCancel: false,
          onlyAlertOnce: true,
          showChronometer: true,
          chronometerDirection: 'down',
          timestamp,
          // The system removes it at zero, also when the app is closed.
          timeoutAfter: Math.max(1, timestamp - Date.now()),
        },
      });
    },
    end: (handle) => notifee.cancelDisplayedNotification(handle),
  };
}
