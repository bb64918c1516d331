import { NotificationFeedbackType, notificationAsync, selectionAsync } from 'expo-haptics';
import { addEventListener, getInitialURL, openURL } from 'expo-linking';

import type { Haptics, Links } from '../services/device';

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
