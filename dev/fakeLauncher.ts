import {
  LAUNCHER_URLS,
  type LauncherService,
  type LauncherShortcut,
} from '../src/services/voice/launcherService';
import { createEmitter } from '../src/utils/emitter';
import { simulateFailure, type DevEnvironment } from './environment';

export interface FakeLauncher extends LauncherService {
  titles: string[];
  chooseShortcut(id: LauncherShortcut): void;
}

export function createFakeLauncher(environment: DevEnvironment): FakeLauncher {
  const urls = createEmitter<string>();
  const launcher: FakeLauncher = {
    titles: [],
    chooseShortcut: (id) => urls.emit(LAUNCHER_URLS[id]),
    async setShortcuts(shortcuts) {
      await simulateFailure(environment, 'launcher');
      launcher.titles = shortcuts.map(({ title }) => title);
    },
    subscribe: urls.subscribe,
  };
  return launcher;
}
