import { requireOptionalNativeModule } from 'expo';
import type * as QuickActions from 'expo-quick-actions';
import { Platform } from 'react-native';

import {
  LAUNCHER_URLS,
  type LauncherService,
  type LauncherShortcut,
} from '../../services/voice/launcherService';

const IOS_ICONS: Record<LauncherShortcut, string> = {
  capture: 'symbol:plus',
  ask: 'symbol:bubble.left',
  timer: 'symbol:timer',
};

/** plugins/withVoice.ts adds the Android drawables. */
function getIconName(id: LauncherShortcut): string {
  return Platform.OS === 'ios' ? IOS_ICONS[id] : `shortcut_${id}`;
}

/**
 * The library reads `initial` once, at import. On Android a widget or background task starts the bundle
 * before any activity has set that value, so the import is deferred until the app has mounted.
 */
function loadQuickActions(): typeof QuickActions {
  // eslint-disable-next-line @typescript-eslint/no-require-imports
  return require('expo-quick-actions');
}

/** Implemented in modules/mirador-voice, on iOS only, where the library's `initial` is never set. */
interface ShortcutModule {
  getLastShortcutId(): Promise<string | null>;
}

export function createDeviceLauncher(
  shortcutModule = requireOptionalNativeModule<ShortcutModule>('MiradorVoice'),
): LauncherService {
  let isFirstSubscription = true;
  return {
    setShortcuts: (shortcuts) =>
      loadQuickActions().setItems(shortcuts.map(({ id, title }) => ({ id, title, icon: getIconName(id) }))),
    subscribe(listener) {
      function deliverAction({ id }: { id: string }) {
        if (Object.hasOwn(LAUNCHER_URLS, id)) listener(LAUNCHER_URLS[id as LauncherShortcut]);
      }
      const { initial, addListener } = loadQuickActions();
      if (isFirstSubscription) {
        if (initial) deliverAction(initial);
        else void shortcutModule?.getLastShortcutId().then((id) => id && deliverAction({ id }));
      }
      isFirstSubscription = false;
      const subscription = addListener(deliverAction);
      return () => subscription.remove();
    },
  };
}
