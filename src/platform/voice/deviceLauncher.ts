import * as QuickActions from 'expo-quick-actions';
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

export function createDeviceLauncher(): LauncherService {
  let launchAction = QuickActions.initial;
  return {
    setShortcuts: (shortcuts) =>
      QuickActions.setItems(shortcuts.map(({ id, title }) => ({ id, title, icon: getIconName(id) }))),
    subscribe(listener) {
      function deliverAction({ id }: QuickActions.Action) {
        if (Object.hasOwn(LAUNCHER_URLS, id)) listener(LAUNCHER_URLS[id as LauncherShortcut]);
      }
      if (launchAction) deliverAction(launchAction);
      launchAction = undefined;
      const subscription = QuickActions.addListener(deliverAction);
      return () => subscription.remove();
    },
  };
}
