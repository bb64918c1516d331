import { NotificationFeedbackType, notificationAsync, selectionAsync } from 'expo-haptics';
import { addEventListener, getInitialURL, openURL } from 'expo-linking';
import { AppState } from 'react-native';

import type { AppLifecycle, Haptics, Links } from '../services/device';

export const deviceLifecycle: AppLifecycle = {
  subscribe(listener) {
    const subscription = AppState.addEventListener('change', (state) =>
      listener(state === 'active' || state === 'background' ? state : 'inactive'),
    );
    return () => subscription.remove();
  },
};

export const deviceLinks: Links = {
  getInitialUrl: getInitialURL,
  subscribe(listener) {
    const subscription = addEventListener('url', ({ url }) => listener(url));
    return () => subscription.remove();
  },
  async openUrl(url) {
    await openURL(url);
  },
};

// A device without a haptic engine rejects, and there is nothing to do about it.
export const deviceHaptics: Haptics = {
  playSuccess: () => void notificationAsync(NotificationFeedbackType.Success).catch(() => undefined),
  playSelection: () => void selectionAsync().catch(() => undefined),
};
