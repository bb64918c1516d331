import { requireOptionalNativeModule } from 'expo';
import { addListener, setItems } from 'expo-quick-actions';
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

/** Implemented in modules/mirador-voice, on iOS only, where the library's `initial` is never set. */
interface ShortcutModule {
  getLastShortcutId(): Promise<string | null>;
}

/** On Android, plugins/withLaunchIntents.ts turns a shortcut into a link, so `subscribe` receives none. */
export function createDeviceLauncher(
  shortcutModule = requireOptionalNativeModule<ShortcutModule>('MiradorVoice'),
): LauncherService {
  let isFirstSubscription = true;
  return {
    setShortcuts: (shortcuts) =>
      setItems(shortcuts.map(({ id, title }) => ({ id, title, icon: getIconName(id) }))),
    subscribe(listener) {
      function deliverAction({ id }: { id: string }) {
        if (Object.hasOwn(LAUNCHER_URLS, id)) listener(LAUNCHER_URLS[id as LauncherShortcut]);
      }
      if (isFirstSubscription)
        void shortcutModule?.getLastShortcutId().then((id) => id && deliverAction({ id }));
      isFirstSubscription = false;
      const subscription = addListener(deliverAction);
      return () => subscription.remove();
    },
  };
}
