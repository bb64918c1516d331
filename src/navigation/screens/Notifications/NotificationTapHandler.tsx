import { CommonActions, NavigationContainerRefContext, StackActions } from '@react-navigation/native';
import { useContext, useEffect } from 'react';

import type { NotificationTarget } from '../../../domain/notifications/notification';
import { useAppLock } from '../../../hooks/useAppLock';
import { useOpenDestination } from '../../../hooks/useOpenDestination';
import { useServices } from '../../../hooks/useRuntime';

const OPEN_TODAY = CommonActions.navigate('Tabs', {
  screen: 'TodayTab',
  params: { screen: 'Today', pop: true },
});

/** Opens what a tapped notification is about. While the app is locked, the tap waits for the unlock. */
export function NotificationTapHandler() {
  const { notifications } = useServices();
  const { runWhenUnlocked } = useAppLock();
  const container = useContext(NavigationContainerRefContext);
  const openDestination = useOpenDestination();

  useEffect(() => {
    if (!container) return undefined;
    let pendingTarget: NotificationTarget | null = null;
    const hasOpenSheet = () => (container.getRootState()?.index ?? 0) > 0;

    const openPendingTarget = () => {
      const target = pendingTarget;
      if (!target || !container.isReady() || hasOpenSheet()) return;
      pendingTarget = null;
      if (target.type === 'today') container.dispatch(OPEN_TODAY);
      else openDestination(target);
    };

    const handleTap = (target: NotificationTarget) => {
      pendingTarget = target;
      // A form with edits asks before it closes. The target opens once no sheet is left.
      if (container.isReady() && hasOpenSheet()) container.dispatch(StackActions.popToTop());
      else openPendingTarget();
    };

    const stopWatchingState = container.addListener('state', openPendingTarget);
    const stopWatchingTaps = notifications.subscribeToTaps((target) =>
      runWhenUnlocked(() => handleTap(target)),
    );
    return () => {
      stopWatchingTaps();
      stopWatchingState();
    };
  }, [container, notifications, openDestination, runWhenUnlocked]);

  return null;
}
