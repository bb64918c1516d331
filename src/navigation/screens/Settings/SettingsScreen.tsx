import { useNavigation } from '@react-navigation/native';

import { Page, PageScroll } from '../../../components/UI/Page';
import { Row } from '../../../components/UI/Row';
import { RowGroup } from '../../../components/UI/RowGroup';
import { Section } from '../../../components/UI/Section';
import { useEnvironment } from '../../../hooks/useEnvironment';
import { useOpenDestination } from '../../../hooks/useOpenDestination';
import { DataSettingsSection } from '../Data/DataSettingsSection';

export function SettingsScreen() {
  const { t, settings } = useEnvironment();
  const { navigate } = useNavigation();
  const openDestination = useOpenDestination();
  const areaCounts = { enabled: settings.enabledAreas.length, total: settings.areaOrder.length };
  return (
    <Page title={t('settings.title')}>
      <PageScroll>
        <Section title={t('settings.sections.dashboard')}>
          <RowGroup>
            <Row
              icon="grid-outline"
              title={t('tabs.areas')}
              detail={t('settings.areas.count', areaCounts)}
              hasChevron
              onPress={() => navigate('AreaSettings')}
            />
            <Row
              icon="notifications-outline"
              title={t('settings.notifications')}
              hasChevron
              onPress={() => navigate('Notifications')}
            />
            <Row
              icon="albums-outline"
              title={t('settings.widget')}
              hasChevron
              onPress={() => navigate('WidgetSettings')}
            />
            <Row
              icon="mic-outline"
              title={t('settings.voice')}
              hasChevron
              onPress={() => navigate('VoiceCommands')}
            />
            <Row
              icon="rainy-outline"
              title={t('settings.weatherAlerts')}
              hasChevron
              onPress={() => openDestination({ type: 'area', area: 'weather' })}
            />
          </RowGroup>
        </Section>
        <Section title={t('settings.sections.general')}>
          <RowGroup>
            <Row
              icon="contrast-outline"
              title={t('settings.theme.title')}
              detail={t(`settings.theme.options.${settings.theme}`)}
              hasChevron
              onPress={() => navigate('AppearanceSettings')}
            />
            <Row
              icon="language-outline"
              title={t('settings.region.title')}
              detail={t(`settings.languages.${settings.language}`)}
              hasChevron
              onPress={() => navigate('RegionSettings')}
            />
            <Row
              icon="hand-left-outline"
              title={t('settings.permissions.title')}
              hasChevron
              onPress={() => navigate('PermissionSettings')}
            />
            <Row
              icon="download-outline"
              title={t('settings.import')}
              hasChevron
              onPress={() => navigate('Import')}
            />
            <Row
              icon="trash-outline"
              title={t('settings.trash.title')}
              hasChevron
              onPress={() => navigate('Trash')}
            />
          </RowGroup>
        </Section>
        <DataSettingsSection />
        <RowGroup>
          <Row
            icon="shield-checkmark-outline"
            title={t('settings.privacy')}
            hasChevron
            onPress={() => navigate('Privacy')}
          />
          <Row
            icon="information-circle-outline"
            title={t('settings.about.title')}
            hasChevron
            onPress={() => navigate('About')}
          />
        </RowGroup>
      </PageScroll>
    </Page>
  );
}
