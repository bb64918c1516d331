import { Footnote } from '../../../components/UI/Footnote';
import { Page, PageScroll } from '../../../components/UI/Page';
import { RadioRows } from '../../../components/UI/RadioRows';
import { THEME_PREFERENCES } from '../../../domain/settings';
import { useEnvironment, useUpdatePreferences } from '../../../hooks/useEnvironment';

export function AppearanceSettingsScreen() {
  const { t, settings } = useEnvironment();
  const updatePreferences = useUpdatePreferences();
  return (
    <Page title={t('settings.theme.title')}>
      <PageScroll>
        <RadioRows
          accessibilityLabel={t('settings.theme.title')}
          options={THEME_PREFERENCES}
          value={settings.theme}
          getLabel={(theme) => t(`settings.theme.options.${theme}`)}
          onChange={(theme) => updatePreferences({ theme })}
        />
        <Footnote>{t('settings.theme.footnote')}</Footnote>
      </PageScroll>
    </Page>
  );
}
