import type { LiveTimer } from '../../domain/widget/liveTimers';

/** A Live Activity on iOS and an ongoing notification on Android. Both outlive the app's process. */
export interface LiveTimerService {
  /** The handles of the countdowns that the system shows now. */
  listHandles(): Promise<string[]>;
  /**
   * Resolves to the new countdown's handle. Rejects with `Unsupported` when the device has no live
   * countdowns or the user has switched them off. `channelName` names them in Android's settings.
   */
  start(timer: LiveTimer, channelName: string): Promise<string>;
  end(handle: string): Promise<void>;
}
