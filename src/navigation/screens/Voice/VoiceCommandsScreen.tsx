import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Footnote } from '../../../components/UI/Footnote';
import { Page, PageScroll } from '../../../components/UI/Page';
import { Row } from '../../../components/UI/Row';
import { RowGroup } from '../../../components/UI/RowGroup';
import { Section } from '../../../components/UI/Section';
import { LauncherShortcuts, LinkExamples } from '../../../components/Voice/ShortcutGuides';
import { SiriActions } from '../../../components/Voice/SiriActions';
import { useLockSettings } from '../../../hooks/useAppLock';
import { useServices } from '../../../hooks/useRuntime';
import { StatusCard } from '../../../components/UI/StatusCard';

function PrivacySection() {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const { includeHealthInVoice } = useLockSettings();
  return (
    <Section title={t('voice.settings.privacy')}>
      <RowGroup>
        <Row
          icon="medkit-outline"
          title={t('voice.settings.health')}
          subtitle={t(includeHealthInVoice ? 'voice.settings.healthOn' : 'voice.settings.healthOff')}
          hasChevron
          onPress={() => navigate('LockSettings')}
        />
      </RowGroup>
      <Footnote>{t('voice.settings.unlockFootnote')}</Footnote>
    </Section>
  );
}

export function VoiceCommandsScreen() {
  const { t } = useTranslation();
  const { isSupported } = useServices().voice;
  const state = isSupported ? 'supported' : 'unsupported';
  return (
    <Page title={t('settings.voice')}>
      <PageScroll>
        <StatusCard
          icon={isSupported ? 'mic-outline' : 'flash-outline'}
          title={t(`voice.settings.${state}.title`)}
          message={t(`voice.settings.${state}.message`)}
        />
        {isSupported && <SiriActions />}
        {isSupported && <PrivacySection />}
        <LauncherShortcuts />
        <LinkExamples />
      </PageScroll>
    </Page>
  );
}
