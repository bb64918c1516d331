import { useTranslation } from 'react-i18next';

import type { AreaKey } from '../../domain/areas/areaKeys';
import type { IconName } from '../../theme/icons';
import { Footnote } from '../UI/Footnote';
import { Row } from '../UI/Row';
import { RowGroup } from '../UI/RowGroup';
import { Section } from '../UI/Section';

const FILE_SOURCES = [
  { key: 'vCard', area: 'people', icon: 'id-card-outline' },
  { key: 'todoist', area: 'tasks', icon: 'checkmark-circle-outline' },
  { key: 'sales', area: 'money', icon: 'storefront-outline' },
  { key: 'fuel', area: 'garage', icon: 'speedometer-outline' },
] as const satisfies { key: string; area: AreaKey; icon: IconName }[];

export interface ImportSourceListProps {
  onSelectContacts(): void;
  /** One picker serves every file source, since the format is told from the content. */
  onSelectFile(): void;
}

export function ImportSourceList({ onSelectContacts, onSelectFile }: ImportSourceListProps) {
  const { t } = useTranslation();
  return (
    <>
      <Section title={t('imports.sources.device')}>
        <RowGroup>
          <Row
            area="people"
            title={t('imports.sources.contacts.title')}
            subtitle={t('imports.sources.contacts.detail')}
            hasChevron
            onPress={onSelectContacts}
          />
        </RowGroup>
      </Section>
      <Section title={t('imports.sources.file')}>
        <RowGroup>
          {FILE_SOURCES.map(({ key, area, icon }) => (
            <Row
              key={key}
              area={area}
              icon={icon}
              title={t(`imports.sources.${key}.title`)}
              subtitle={t(`imports.sources.${key}.detail`)}
              hasChevron
              onPress={onSelectFile}
            />
          ))}
        </RowGroup>
        <Footnote>{t('imports.sources.footnote')}</Footnote>
      </Section>
    </>
  );
}
