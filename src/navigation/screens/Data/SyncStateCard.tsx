import { useTranslation } from 'react-i18next';

import { Button } from '../../../components/UI/Button';
import { StatusCard } from '../../../components/UI/StatusCard';
import { useServices } from '../../../hooks/useRuntime';
import { useSyncEngine, useSyncReport } from '../../../hooks/useSync';
import { useSyncActions } from './useSyncActions';

/** The state of sync, and the one thing to do about it. */
export function SyncStateCard() {
  const { t } = useTranslation();
  const { provider } = useServices().cloud;
  const { syncNow } = useSyncEngine();
  const { phase, error, pendingCount } = useSyncReport();
  const { setEnabled, acceptAccount, pickDirectory } = useSyncActions();
  const title = t(`sync.phases.${phase}`);

  switch (phase) {
    case 'disabled':
      return (
        <StatusCard icon="cloud-offline-outline" title={title} message={t('sync.disabledMessage')}>
          <Button label={t('sync.turnOn')} onPress={() => setEnabled(true)} />
        </StatusCard>
      );
    case 'signedOut':
      return (
        <StatusCard icon="cloud-offline-outline" title={title} message={t(`sync.${provider}.signedOut`)}>
          <Button
            label={t(`sync.${provider}.connect`)}
            onPress={provider === 'directory' ? pickDirectory : syncNow}
          />
        </StatusCard>
      );
    case 'accountChanged':
      return (
        <StatusCard
          icon="swap-horizontal-outline"
          tone="warning"
          title={t(`sync.${provider}.changedTitle`)}
          message={t(`sync.${provider}.changedMessage`)}
        >
          <Button label={t('sync.acceptAccount')} onPress={acceptAccount} />
          <Button label={t('sync.declineAccount')} variant="muted" onPress={() => setEnabled(false)} />
        </StatusCard>
      );
    case 'failed': {
      const failure = error && error.failure !== 'cursorExpired' ? error.failure : 'unknown';
      const isAboutProvider = failure === 'quota' || failure === 'refused';
      return (
        <StatusCard
          icon="alert-circle-outline"
          tone="warning"
          title={title}
          message={t(isAboutProvider ? `sync.${provider}.${failure}` : `sync.failures.${failure}`)}
        >
          <Button label={t('common.retry')} onPress={syncNow} />
        </StatusCard>
      );
    }
    case 'syncing':
    case 'synced': {
      const isComplete = phase === 'synced' && pendingCount === 0;
      return (
        <StatusCard
          icon={isComplete ? 'cloud-done-outline' : 'sync-outline'}
          tone={isComplete ? 'success' : 'info'}
          title={t(isComplete ? 'sync.phases.synced' : 'sync.phases.syncing')}
          message={t(`sync.${provider}.description`)}
        >
          <Button label={t('sync.syncNow')} variant="muted" isBusy={phase === 'syncing'} onPress={syncNow} />
        </StatusCard>
      );
    }
  }
}
