import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { showToast } from '../hooks/toast';
import { useRuntime } from '../hooks/useRuntime';
import { useSyncEngine, useSyncReport } from '../hooks/useSync';
import { resetCache } from '../services/tv/startTvWork';
import { StatusScreen } from './StatusScreen';

/** Shows `children` only while the cache holds a complete copy of the account that is signed in. */
export function SyncGate({ children }: { children: ReactNode }) {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const engine = useSyncEngine();
  const report = useSyncReport();
  const syncNow = () => void engine.syncNow();

  // The initial report is a guess from the checkpoint: the account has not been checked yet.
  if (report === engine.store.getInitialState()) return <StatusScreen title={t('common.loading')} />;
  if (report.phase === 'signedOut') {
    return (
      <StatusScreen
        icon="cloud-outline"
        title={t('tv.signedOut.title')}
        message={t('tv.signedOut.message')}
        action={{ label: t('sync.icloud.connect'), onPress: syncNow }}
      />
    );
  }
  if (report.phase === 'accountChanged') {
    const retryReset = () => void resetCache(runtime).catch(() => showToast(t('sync.changeFailed')));
    return (
      <StatusScreen
        icon="people-outline"
        title={t('sync.icloud.changedTitle')}
        message={t('tv.accountChanged')}
        action={{ label: t('common.retry'), onPress: retryReset }}
      />
    );
  }
  // The report keeps the previous account's `lastSuccessAt` until the pass ends, and the checkpoint does not.
  if (runtime.repository.syncStore.getCheckpoint().lastSuccessAt !== null) return children;
  if (report.phase === 'failed') {
    return (
      <StatusScreen
        icon="cloud-offline-outline"
        title={t('tv.firstSyncFailed.title')}
        message={t(`tv.firstSyncFailed.${report.error?.failure === 'offline' ? 'offline' : 'other'}`)}
        action={{ label: t('common.retry'), onPress: syncNow }}
      />
    );
  }
  return <StatusScreen title={t('tv.firstSync.title')} message={t('tv.firstSync.message')} />;
}
