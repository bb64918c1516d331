import { useTranslation } from 'react-i18next';

import { Footnote } from '../../../components/UI/Footnote';
import { Page, PageScroll } from '../../../components/UI/Page';
import { RowGroup } from '../../../components/UI/RowGroup';
import { Section } from '../../../components/UI/Section';
import { SwitchRow } from '../../../components/UI/SwitchRow';
import { WidgetPreview } from '../../../components/Widget/WidgetPreview';
import { getSectionTitle, listSectionKeys } from '../../../domain/widget/buildWidgetDay';
import type { WidgetSectionKey } from '../../../domain/widget/snapshot';
import { useDeviceValue } from '../../../hooks/useDeviceValue';
import { useSettings } from '../../../hooks/useEnvironment';
import { widgetAreasValue } from '../../../services/widget/widgetValues';
import { areaIcons } from '../../../theme/icons';

function SectionSwitch({ sectionKey }: { sectionKey: WidgetSectionKey }) {
  const { t } = useTranslation();
  const [widgetAreas, setWidgetAreas] = useDeviceValue(widgetAreasValue);
  const otherKeys = widgetAreas.filter((key) => key !== sectionKey);
  const isArea = sectionKey !== 'needsYou';
  return (
    <SwitchRow
      area={isArea ? sectionKey : 'tasks'}
      icon={isArea ? areaIcons[sectionKey] : 'sunny-outline'}
      title={getSectionTitle({ t }, sectionKey)}
      subtitle={isArea ? undefined : t('widget.needsYouDetail')}
      isOn={widgetAreas.includes(sectionKey)}
      onChange={(isOn) => setWidgetAreas(isOn ? [...otherKeys, sectionKey] : otherKeys)}
    />
  );
}

export function WidgetSettingsScreen() {
  const { t } = useTranslation();
  const sectionKeys = listSectionKeys(useSettings());
  return (
    <Page title={t('settings.widget')}>
      <PageScroll>
        <WidgetPreview />
        <Footnote>{t('widget.howToAdd')}</Footnote>
        <Section title={t('widget.selection')}>
          <RowGroup>
            {sectionKeys.map((key) => (
              <SectionSwitch key={key} sectionKey={key} />
            ))}
          </RowGroup>
        </Section>
        <Footnote>{t('widget.privacy')}</Footnote>
      </PageScroll>
    </Page>
  );
}
