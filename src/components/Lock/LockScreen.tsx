import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { useStore } from 'zustand';

import { useAppLock } from '../../hooks/useAppLock';
import { usePalette } from '../../theme/theme';
import { Notice } from '../UI/Notice';

/** Prompts once when it appears. After that the user asks with the button, so cancelling never loops. */
export function LockScreen() {
  const { t } = useTranslation();
  const palette = usePalette();
  const appLock = useAppLock();
  const lastResult = useStore(appLock.store, (state) => state.lastResult);
  const hasFailed = lastResult === 'noPasscode' || lastResult === 'failed';

  function promptToUnlock() {
    void appLock.unlock({ reason: t('lock.reasons.unlock'), cancelLabel: t('common.cancel') });
  }
  const promptOnAppearance = useEffectEvent(promptToUnlock);
  useEffect(() => promptOnAppearance(), []);

  return (
    <ScrollView
      style={[StyleSheet.absoluteFill, { backgroundColor: palette.background }]}
      contentContainerStyle={styles.content}
    >
      <Notice
        icon="lock-closed-outline"
        title={t('lock.screen.title')}
        message={t(hasFailed ? `lock.results.${lastResult}` : 'lock.screen.message')}
        action={{ label: t('lock.screen.unlock'), onPress: promptToUnlock }}
      />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1 },
});
