import type { LocalNotification, NotificationTarget } from '../../domain/notifications/notification';
import type { Unsubscribe } from '../../utils/emitter';

export interface NotificationCenter {
  /** The notifications that are scheduled and not yet delivered. */
  listPending(): Promise<LocalNotification[]>;
  /** Replaces a pending notification with the same ID. `kindName` labels its kind in the system's settings. */
  schedule(notification: LocalNotification, kindName: string): Promise<void>;
  cancel(id: string): Promise<void>;
  /** Removes the delivered notifications from the lock screen and the system's list. */
  dismissDelivered(): Promise<void>;
  /** Present on systems that delay notifications unless the user allows exact alarms. */
  openExactAlarmSettings?(): Promise<void>;
  /** Reports each tap once. A tap made while nothing listened, as on a cold start, is reported at once. */
  subscribeToTaps(listener: (target: NotificationTarget) => void): Unsubscribe;
}
