import type { WatchState } from '../../domain/watch/watchState';
import type { Unsubscribe } from '../../utils/emitter';

export interface WatchService {
  /** False without a paired watch that has the app. */
  isAppInstalled(): Promise<boolean>;
  subscribeToInstallation(listener: () => void): Unsubscribe;
  /** Replaces any state that the watch has not received yet. */
  publishState(state: WatchState): void;
  /**
   * `listener` receives the JSON of each command, including those sent while the app was closed.
   * A delivery can be repeated or lost.
   */
  subscribeToCommands(listener: (json: string) => void): Unsubscribe;
}
