import { useLinkTo } from '@react-navigation/native';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { TODAY_URL } from '../../../domain/widget/links';
import { useAppLock } from '../../../hooks/useAppLock';
import { useServices } from '../../../hooks/useRuntime';
import { LAUNCHER_URLS, type LauncherShortcut } from '../../../services/voice/launcherService';

const RECORD_URL_PATTERN = /^mirador:\/\/record\/\w+\/[\w-]+$/;
const SHORTCUTS = Object.keys(LAUNCHER_URLS) as LauncherShortcut[];

/** Sets the launcher shortcuts, and opens those, Spotlight results and Handoffs once the app is unlocked. */
export function SystemEntryHandler() {
  const { t } = useTranslation();
  const { voice, launcher } = useServices();
  const { runWhenUnlocked } = useAppLock();
  const openPath = useLinkTo();

  useEffect(() => {
    const shortcuts = SHORTCUTS.map((id) => ({ id, title: t(`voice.launcher.${id}`) }));
    // The previous shortcuts stay in place, and the next launch sets them again.
    launcher.setShortcuts(shortcuts).catch(() => undefined);
  }, [launcher, t]);

  useEffect(() => {
    const openUrl = (url: string) => runWhenUnlocked(() => openPath(url.replace(TODAY_URL, '/')));
    // A Handoff can come from another version of the app, and `openPath` throws for a path without a route.
    const openRecordUrl = (url: string) => RECORD_URL_PATTERN.test(url) && openUrl(url);
    const stopFunctions = [launcher.subscribe(openUrl)];
    if (voice.isSupported) stopFunctions.push(voice.subscribeToContinuations(openRecordUrl));
    return () => stopFunctions.forEach((stop) => stop());
  }, [voice, launcher, runWhenUnlocked, openPath]);

  return null;
}
