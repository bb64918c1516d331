import type { WatchState } from '../src/domain/watch/watchState';
import type { WatchService } from '../src/services/watch/watchService';
import { createEmitter } from '../src/utils/emitter';
import { simulateFailure, type DevEnvironment } from './environment';

/** A paired watch that does not have the app until `installApp` is called. */
export function createFakeWatch(environment: DevEnvironment) {
  const installations = createEmitter();
  const states = createEmitter<WatchState>();
  const queuedCommands: string[] = [];
  let commandListener: ((json: string) => void) | null = null;
  let isInstalled = false;
  let latestState: WatchState | null = null;

  const service: WatchService = {
    async isAppInstalled() {
      await simulateFailure(environment, 'watch');
      return isInstalled;
    },
    subscribeToInstallation: installations.subscribe,
    publishState(state) {
      latestState = JSON.parse(JSON.stringify(state));
      states.emit(state);
    },
    subscribeToCommands(listener) {
      commandListener = listener;
      queuedCommands.splice(0).forEach((json) => listener(json));
      return () => (commandListener = null);
    },
  };

  return {
    ...service,
    getState: () => latestState,
    subscribeToStates: states.subscribe,
    installApp() {
      isInstalled = true;
      installations.emit();
    },
    /** Queues the command while the phone's app is not running. */
    sendCommand(json: string) {
      if (commandListener) commandListener(json);
      else queuedCommands.push(json);
    },
  };
}
