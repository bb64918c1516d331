import type { CheckOff, WidgetSnapshot } from '../../domain/widget/snapshot';

export interface WidgetService {
  /** The presses that widgets queued without the app. Reading does not remove them. */
  listCheckOffs(): Promise<CheckOff[]>;
  /** Shows `snapshot` and dequeues `receivedCheckOffs`. A press queued since they were listed stays queued. */
  publish(snapshot: WidgetSnapshot, receivedCheckOffs: readonly CheckOff[]): Promise<void>;
}
