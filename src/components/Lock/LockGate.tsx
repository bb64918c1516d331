import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, View } from 'react-native';
import { useStore } from 'zustand';

import { useAppLock } from '../../hooks/useAppLock';
import { useServices } from '../../hooks/useRuntime';
import { isAppCovered } from '../../services/lock/appLock';
import { createStyleHook } from '../../theme/theme';
import { AppSwitcherCover } from './AppSwitcherCover';
import { LockScreen } from './LockScreen';
import { WindowOverlay } from './WindowOverlay';

/**
 * Renders nothing of the app before the first unlock. After a later lock the app stays mounted, so
 * that a half-typed form survives, but it is invisible and hidden from screen readers.
 */
export function LockGate({ children }: { children: ReactNode }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const appLock = useAppLock();
  const state = useStore(appLock.store);
  const isCovered = isAppCovered(state);
  const isLockEnabled = state.settings?.lockEnabled;
  const { lock } = useServices();

  useEffect(() => appLock.start(), [appLock]);
  useEffect(() => (isLockEnabled ? lock.blockScreenCapture?.() : undefined), [isLockEnabled, lock]);

  // The keyboard is a window above every overlay, and it would type into the hidden field.
  useEffect(() => {
    if (isCovered) Keyboard.dismiss();
  }, [isCovered]);

  return (
    <View style={styles.gate}>
      <View
        collapsable={false}
        aria-hidden={isCovered}
        style={[styles.content, isCovered && styles.hiddenContent]}
      >
        {state.hasUnlocked && children}
      </View>
      {state.settings && isCovered && (
        <WindowOverlay label={t('lock.screen.title')}>
          {state.isLocked ? <LockScreen /> : <AppSwitcherCover />}
        </WindowOverlay>
      )}
    </View>
  );
}

const useStyles = createStyleHook((palette) => ({
  gate: { flex: 1, backgroundColor: palette.background },
  content: { flex: 1 },
  hiddenContent: { opacity: 0, pointerEvents: 'none' },
}));
