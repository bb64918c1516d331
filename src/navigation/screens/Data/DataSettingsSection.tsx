import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Row } from '../../../components/UI/Row';
import { RowGroup } from '../../../components/UI/RowGroup';
import { Section } from '../../../components/UI/Section';
import { useLockSettings } from '../../../hooks/useAppLock';
import { useSyncReport } from '../../../hooks/useSync';

export function DataSettingsSection() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { lockEnabled } = useLockSettings();
  const { phase, pendingCount } = useSyncReport();
  const isWaiting = phase === 'synced' && pendingCount > 0;

  return (
    <Section title={t('backup.sectionTitle')}>
      <RowGroup>
        <Row
          icon="lock-closed-outline"
          title={t('lock.title')}
          detail={t(lockEnabled ? 'lock.on' : 'lock.off')}
          hasChevron
          onPress={() => navigation.navigate('LockSettings')}
        />
        <Row
          icon="cloud-outline"
          title={t('sync.title')}
          detail={isWaiting ? t('sync.pendingSummary', { count: pendingCount }) : t(`sync.phases.${phase}`)}
          hasChevron
          onPress={() => navigation.navigate('SyncSettings')}
        />
        <Row
          icon="archive-outline"
          title={t('backup.title')}
          hasChevron
          onPress={() => navigation.navigate('Backup')}
        />
        <Row
          icon="trash-bin-outline"
          title={t('backup.deleteAll.title')}
          titleTone="danger"
          hasChevron
          onPress={() => navigation.navigate('DeleteAllData')}
        />
      </RowGroup>
    </Section>
  );
}
