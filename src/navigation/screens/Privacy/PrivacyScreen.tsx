import { useTranslation } from 'react-i18next';

import { ForecastRequests } from '../../../components/Privacy/ForecastRequests';
import { ExplanationRow } from '../../../components/UI/ExplanationRow';
import { Footnote } from '../../../components/UI/Footnote';
import { Page, PageScroll } from '../../../components/UI/Page';
import { RowGroup } from '../../../components/UI/RowGroup';
import { Section } from '../../../components/UI/Section';
import { StatusCard } from '../../../components/UI/StatusCard';
import { VoicePreview } from '../../../components/Voice/VoicePreview';
import { WidgetPreview } from '../../../components/Widget/WidgetPreview';

const STATEMENTS = {
  stays: [
    { key: 'stays.device', icon: 'heart-outline' },
    { key: 'stays.ask', icon: 'chatbubble-outline' },
    { key: 'stays.location', icon: 'navigate-outline' },
  ],
  leaves: [
    { key: 'leaves.forecast', icon: 'partly-sunny-outline' },
    { key: 'leaves.cloud', icon: 'cloud-outline' },
    { key: 'leaves.watch', icon: 'watch-outline' },
    { key: 'leaves.export', icon: 'share-outline' },
  ],
} as const;

function StatementSection({ group }: { group: keyof typeof STATEMENTS }) {
  const { t } = useTranslation();
  return (
    <Section title={t(`privacy.${group}.title`)}>
      <RowGroup>
        {STATEMENTS[group].map(({ key, icon }) => (
          <ExplanationRow
            key={key}
            icon={icon}
            title={t(`privacy.${key}.title`)}
            text={t(`privacy.${key}.detail`)}
          />
        ))}
      </RowGroup>
    </Section>
  );
}

export function PrivacyScreen() {
  const { t } = useTranslation();
  return (
    <Page title={t('privacy.title')}>
      <PageScroll>
        <StatusCard
          icon="shield-checkmark-outline"
          tone="success"
          title={t('privacy.headline')}
          message={t('privacy.summary')}
        />
        <StatementSection group="stays" />
        <StatementSection group="leaves" />
        <ForecastRequests />
        <Section title={t('privacy.voice')}>
          <VoicePreview />
        </Section>
        <Section title={t('privacy.widgets')}>
          <WidgetPreview initialSize="large" />
          <Footnote>{t('widget.privacy')}</Footnote>
        </Section>
      </PageScroll>
    </Page>
  );
}
