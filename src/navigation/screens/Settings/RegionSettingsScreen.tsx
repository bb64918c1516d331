import { PickerInput } from '../../../components/Form/PickerInput';
import { LanguageChoice } from '../../../components/Settings/LanguageChoice';
import { Footnote } from '../../../components/UI/Footnote';
import { Page, PageScroll } from '../../../components/UI/Page';
import { RadioRows } from '../../../components/UI/RadioRows';
import { Section } from '../../../components/UI/Section';
import { listCurrencies } from '../../../domain/numbers/currencies';
import { UNIT_SYSTEMS } from '../../../domain/settings';
import { useEnvironment, useUpdatePreferences } from '../../../hooks/useEnvironment';

export function RegionSettingsScreen() {
  const { t, settings } = useEnvironment();
  const updatePreferences = useUpdatePreferences();
  return (
    <Page title={t('settings.region.title')}>
      <PageScroll>
        <Section title={t('settings.region.language')}>
          <LanguageChoice />
        </Section>
        <Section title={t('settings.region.units')}>
          <RadioRows
            accessibilityLabel={t('settings.region.units')}
            options={UNIT_SYSTEMS}
            value={settings.units}
            getLabel={(units) => t(`settings.region.unitSystems.${units}`)}
            onChange={(units) => updatePreferences({ units })}
          />
        </Section>
        <Section title={t('fields.currency')}>
          <PickerInput
            accessibilityLabel={t('fields.currency')}
            options={listCurrencies(settings.currency)}
            value={settings.currency}
            getLabel={(currency) => currency}
            onChange={(currency) => updatePreferences({ currency })}
          />
          <Footnote>{t('settings.region.footnote')}</Footnote>
        </Section>
      </PageScroll>
    </Page>
  );
}
