import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Page, PageScroll } from '../../../components/UI/Page';
import { Row, type RowProps } from '../../../components/UI/Row';
import { RowGroup } from '../../../components/UI/RowGroup';
import { Section } from '../../../components/UI/Section';
import { useLockSettings } from '../../../hooks/useAppLock';
import { useEnvironment } from '../../../hooks/useEnvironment';
import { useOpenDestination } from '../../../hooks/useOpenDestination';
import { useSyncReport } from '../../../hooks/useSync';

function SettingsSection({ title, rows }: { title: string; rows: RowProps[] }) {
  return (
    <Section title={title}>
      <RowGroup>
        {rows.map((row) => (
          <Row key={row.title} {...row} hasChevron />
        ))}
      </RowGroup>
    </Section>
  );
}

function useSyncSummary(): string {
  const { t } = useTranslation();
  const { phase, pendingCount } = useSyncReport();
  const isWaiting = phase === 'synced' && pendingCount > 0;
  return isWaiting ? t('sync.pendingSummary', { count: pendingCount }) : t(`sync.phases.${phase}`);
}

export function SettingsScreen() {
  const { t, settings } = useEnvironment();
  const { navigate } = useNavigation();
  const openDestination = useOpenDestination();
  const { lockEnabled } = useLockSettings();
  const syncSummary = useSyncSummary();
  const areaCounts = { enabled: settings.enabledAreas.length, total: settings.areaOrder.length };
  return (
    <Page title={t('settings.title')}>
      <PageScroll>
        <SettingsSection
          title={t('settings.sections.dashboard')}
          rows={[
            {
              icon: 'grid-outline',
              title: t('tabs.areas'),
              detail: t('settings.areas.count', areaCounts),
              onPress: () => navigate('AreaSettings'),
            },
            {
              icon: 'notifications-outline',
              title: t('settings.notifications'),
              onPress: () => navigate('Notifications'),
            },
            {
              icon: 'albums-outline',
              title: t('settings.widget'),
              onPress: () => navigate('WidgetSettings'),
            },
            { icon: 'mic-outline', title: t('settings.voice'), onPress: () => navigate('VoiceCommands') },
            {
              icon: 'rainy-outline',
              title: t('settings.weatherAlerts'),
              onPress: () => openDestination({ type: 'area', area: 'weather' }),
            },
          ]}
        />
        <SettingsSection
          title={t('settings.sections.general')}
          rows={[
            {
              icon: 'contrast-outline',
              title: t('settings.theme.title'),
              detail: t(`settings.theme.options.${settings.theme}`),
              onPress: () => navigate('AppearanceSettings'),
            },
            {
              icon: 'language-outline',
              title: t('settings.region.title'),
              detail: t(`settings.languages.${settings.language}`),
              onPress: () => navigate('RegionSettings'),
            },
            {
              icon: 'information-circle-outline',
              title: t('settings.about.title'),
              onPress: () => navigate('About'),
            },
          ]}
        />
        <SettingsSection
          title={t('settings.sections.security')}
          rows={[
            {
              icon: 'lock-closed-outline',
              title: t('lock.title'),
              detail: t(lockEnabled ? 'lock.on' : 'lock.off'),
              onPress: () => navigate('LockSettings'),
            },
            {
              icon: 'hand-left-outline',
              title: t('settings.permissions.title'),
              onPress: () => navigate('PermissionSettings'),
            },
            {
              icon: 'shield-checkmark-outline',
              title: t('settings.privacy'),
              onPress: () => navigate('Privacy'),
            },
          ]}
        />
        <SettingsSection
          title={t('settings.sections.data')}
          rows={[
            {
              icon: 'cloud-outline',
              title: t('sync.title'),
              subtitle: syncSummary,
              onPress: () => navigate('SyncSettings'),
            },
            { icon: 'download-outline', title: t('settings.import'), onPress: () => navigate('Import') },
            { icon: 'archive-outline', title: t('backup.title'), onPress: () => navigate('Backup') },
            { icon: 'trash-outline', title: t('settings.trash.title'), onPress: () => navigate('Trash') },
            {
              icon: 'trash-bin-outline',
              title: t('backup.deleteAll.title'),
              titleTone: 'danger',
              onPress: () => navigate('DeleteAllData'),
            },
          ]}
        />
      </PageScroll>
    </Page>
  );
}
