import { ThemeChoice } from '../../../components/Settings/ThemeChoice';
import { Footnote } from '../../../components/UI/Footnote';
import { Page, PageScroll } from '../../../components/UI/Page';
import { useEnvironment, useUpdatePreferences } from '../../../hooks/useEnvironment';

export function AppearanceSettingsScreen() {
  const { t, settings } = useEnvironment();
  const updatePreferences = useUpdatePreferences();
  return (
    <Page title={t('settings.theme.title')}>
      <PageScroll>
        <ThemeChoice value={settings.theme} onChange={(theme) => updatePreferences({ theme })} />
        <Footnote>{t('settings.theme.footnote')}</Footnote>
      </PageScroll>
    </Page>
  );
}
