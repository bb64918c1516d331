import { I18nextProvider } from 'react-i18next';
import { ScrollView, StyleSheet, useColorScheme } from 'react-native';

import type { Language } from '../../domain/settings';
import { getTranslator } from '../../services/localization';
import { NewerDatabaseError } from '../../storage/migrations';
import { palettes } from '../../theme/palettes';
import { ColorSchemeContext } from '../../theme/theme';
import { Notice } from '../UI/Notice';

export interface RecoveryScreenProps {
  language: Language;
  error: unknown;
  onRetry(): void;
}

/** Shown in place of the app when its database cannot be opened. It offers nothing that would replace the file. */
export function RecoveryScreen({ language, error, onRetry }: RecoveryScreenProps) {
  const translator = getTranslator(language);
  const scheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const cause = error instanceof NewerDatabaseError ? 'newerVersion' : 'unreadable';
  return (
    <I18nextProvider i18n={translator}>
      <ColorSchemeContext value={scheme}>
        <ScrollView
          style={{ backgroundColor: palettes[scheme].background }}
          contentContainerStyle={styles.content}
        >
          <Notice
            icon="file-tray-full-outline"
            title={translator.t(`recovery.${cause}.title`)}
            message={translator.t(`recovery.${cause}.message`)}
            action={{ label: translator.t('common.retry'), onPress: onRetry }}
          />
        </ScrollView>
      </ColorSchemeContext>
    </I18nextProvider>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1 },
});
