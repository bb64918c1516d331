import { LANGUAGES } from '../../domain/settings';
import { useEnvironment, useUpdatePreferences } from '../../hooks/useEnvironment';
import { RadioRows } from '../UI/RadioRows';

export function LanguageChoice() {
  const { t, settings } = useEnvironment();
  const updatePreferences = useUpdatePreferences();
  return (
    <RadioRows
      accessibilityLabel={t('settings.region.language')}
      options={LANGUAGES}
      value={settings.language}
      getLabel={(language) => t(`settings.languages.${language}`)}
      onChange={(language) => updatePreferences({ language })}
    />
  );
}
