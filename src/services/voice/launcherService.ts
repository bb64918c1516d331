import type { Unsubscribe } from '../../utils/emitter';

/** The link of each shortcut. */
export const LAUNCHER_URLS = {
  capture: 'mirador://capture',
  ask: 'mirador://ask',
  timer: 'mirador://form/timer',
};
export type LauncherShortcut = keyof typeof LAUNCHER_URLS;

/** The menu that a long press on the app's icon opens. */
export interface LauncherService {
  setShortcuts(shortcuts: { id: LauncherShortcut; title: string }[]): Promise<void>;
  /** `listener` receives the link of a chosen shortcut, including the one that launched the app. */
  subscribe(listener: (url: string) => void): Unsubscribe;
}
