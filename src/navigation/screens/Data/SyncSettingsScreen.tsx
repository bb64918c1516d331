import { useTranslation } from 'react-i18next';

import { Footnote } from '../../../components/UI/Footnote';
import { Page, PageScroll } from '../../../components/UI/Page';
import { Row } from '../../../components/UI/Row';
import { RowGroup } from '../../../components/UI/RowGroup';
import { SwitchRow } from '../../../components/UI/SwitchRow';
import { useFormatter } from '../../../hooks/useEnvironment';
import { useNow } from '../../../hooks/useNow';
import { useRuntime } from '../../../hooks/useRuntime';
import { useSyncEngine, useSyncReport } from '../../../hooks/useSync';
import { capitalizeText } from '../../../utils/text';
import { SyncStateCard } from './SyncStateCard';
import { useSyncActions } from './useSyncActions';

function LastSuccessRow({ lastSuccessAt }: { lastSuccessAt: string | null }) {
  const { t } = useTranslation();
  const { formatAge } = useFormatter();
  const now = useNow();
  const age = lastSuccessAt ? capitalizeText(formatAge(new Date(lastSuccessAt), now)) : t('sync.never');
  return <Row icon="time-outline" title={t('sync.lastSuccess')} detail={age} />;
}

export function SyncSettingsScreen() {
  const { t } = useTranslation();
  const { formatNumber } = useFormatter();
  const { services, repository } = useRuntime();
  const { syncNow } = useSyncEngine();
  const { phase, lastSuccessAt, pendingCount, accountName } = useSyncReport();
  const { setEnabled, pickDirectory } = useSyncActions();
  const { provider } = services.cloud;
  const isOn = phase !== 'disabled' && phase !== 'signedOut';
  const unreadableCount =
    repository.unreadableRecordIds.size + repository.syncStore.getCheckpoint().corruptIds.length;

  return (
    <Page title={t('sync.title')}>
      <PageScroll onRefresh={syncNow}>
        <SyncStateCard />
        {(isOn || lastSuccessAt !== null) && (
          <RowGroup>
            <LastSuccessRow lastSuccessAt={lastSuccessAt} />
            <Row
              icon="cloud-upload-outline"
              title={t('sync.pending')}
              detail={pendingCount > 0 ? formatNumber(pendingCount) : t('sync.nothingPending')}
            />
          </RowGroup>
        )}
        {unreadableCount > 0 && (
          <RowGroup>
            <Row
              icon="warning-outline"
              title={t('sync.unreadable', { count: unreadableCount })}
              titleTone="warning"
              subtitle={t('sync.unreadableDetail')}
            />
          </RowGroup>
        )}
        {isOn && (
          <RowGroup>
            <SwitchRow icon="cloud-outline" title={t(`sync.${provider}.toggle`)} isOn onChange={setEnabled} />
            {provider === 'directory' && (
              <Row
                icon="folder-outline"
                title={t('sync.changeDirectory')}
                detail={accountName ?? undefined}
                hasChevron
                onPress={pickDirectory}
              />
            )}
          </RowGroup>
        )}
        <Footnote>{t(`sync.${provider}.footnote`)}</Footnote>
      </PageScroll>
    </Page>
  );
}
