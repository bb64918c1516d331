import { useLinkTo } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { TODAY_URL } from '../../domain/widget/links';
import { Footnote } from '../UI/Footnote';
import { Row } from '../UI/Row';
import { RowGroup } from '../UI/RowGroup';
import { Section } from '../UI/Section';

export function LauncherShortcuts() {
  const { t } = useTranslation();
  return (
    <Section title={t('voice.settings.launcher')}>
      <RowGroup>
        <Row icon="add" title={t('voice.launcher.capture')} />
        <Row icon="chatbubble-outline" title={t('voice.launcher.ask')} />
        <Row icon="timer-outline" title={t('voice.launcher.timer')} />
      </RowGroup>
      <Footnote>{t('voice.settings.launcherFootnote')}</Footnote>
    </Section>
  );
}

export function LinkExamples() {
  const { t } = useTranslation();
  const openPath = useLinkTo();
  const examples = [
    { title: t('voice.actions.capture'), path: `capture?text=${t('voice.settings.exampleText')}` },
    { title: t('voice.actions.logFuel'), path: 'form/fuelLog?volume=40' },
    { title: t('voice.launcher.timer'), path: 'form/timer?durationSec=600' },
  ];
  return (
    <Section title={t('voice.settings.links')}>
      <RowGroup>
        {examples.map(({ title, path }) => (
          <Row
            key={path}
            title={title}
            subtitle={TODAY_URL + path}
            hasChevron
            onPress={() => openPath(`/${path}`)}
          />
        ))}
      </RowGroup>
      <Footnote>{t('voice.settings.linksFootnote')}</Footnote>
    </Section>
  );
}
