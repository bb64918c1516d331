import {
  isDue,
  type LocalNotification,
  type NotificationTarget,
} from '../src/domain/notifications/notification';
import type { NotificationCenter } from '../src/services/notifications/notificationCenter';
import { simulateFailure, type DevEnvironment } from './environment';

export interface FakeNotifications extends NotificationCenter {
  /** Those whose time has come on the environment's clock, repeats included. */
  listDelivered(): LocalNotification[];
  tap(target: NotificationTarget): void;
}

export function createFakeNotifications(environment: DevEnvironment): FakeNotifications {
  const pending = new Map<string, LocalNotification>();
  const delivered: LocalNotification[] = [];
  let tapListener: ((target: NotificationTarget) => void) | null = null;
  let unreportedTap: NotificationTarget | null = null;

  function deliverDueNotifications(): void {
    for (const notification of pending.values()) {
      if (!isDue(notification.fireAt, environment.getNow())) continue;
      pending.delete(notification.id);
      delivered.push(notification);
    }
  }

  async function beginCall(): Promise<void> {
    await simulateFailure(environment, 'notifications');
    deliverDueNotifications();
  }

  function tap(target: NotificationTarget): void {
    unreportedTap = tapListener ? null : target;
    tapListener?.(target);
  }

  return {
    tap,
    listDelivered() {
      deliverDueNotifications();
      return [...delivered];
    },
    async listPending() {
      await beginCall();
      return [...pending.values()];
    },
    async schedule(notification) {
      await beginCall();
      pending.set(notification.id, notification);
    },
    async cancel(id) {
      await beginCall();
      pending.delete(id);
    },
    async dismissDelivered() {
      await beginCall();
      delivered.length = 0;
    },
    subscribeToTaps(listener) {
      tapListener = listener;
      if (unreportedTap) tap(unreportedTap);
      return () => void (tapListener = null);
    },
  };
}
