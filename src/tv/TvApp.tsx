import { useFonts } from 'expo-font';
import { useColorScheme } from 'react-native';

import { RuntimeProvider } from '../components/Startup/RuntimeProvider';
import type { Language } from '../domain/settings';
import { useStartup } from '../hooks/useStartup';
import { getTranslator } from '../services/localization';
import type { Services } from '../services/services';
import { startTvWork } from '../services/tv/startTvWork';
import { fontAssets } from '../theme/fonts';
import { ColorSchemeContext } from '../theme/theme';
import { BoardScreen } from './BoardScreen';
import { StatusScreen } from './StatusScreen';
import { SyncGate } from './SyncGate';
import { TvToastHost } from './TvToastHost';

function StartupFailure({ language, onRetry }: { language: Language; onRetry(): void }) {
  const { t } = getTranslator(language);
  return (
    <ColorSchemeContext value={useColorScheme() === 'dark' ? 'dark' : 'light'}>
      <StatusScreen
        icon="file-tray-full-outline"
        title={t('tv.startupFailed.title')}
        message={t('tv.startupFailed.message')}
        action={{ label: t('common.retry'), onPress: onRetry }}
      />
    </ColorSchemeContext>
  );
}

export function TvApp({ services }: { services: Services }) {
  const [areFontsLoaded, fontError] = useFonts(fontAssets);
  const startup = useStartup(services);

  if ((!areFontsLoaded && fontError === null) || startup.status === 'opening') return null;
  if (startup.status === 'failed') {
    return <StartupFailure language={services.getRegion().language} onRetry={startup.retry} />;
  }
  return (
    <RuntimeProvider runtime={startup.runtime} startWork={startTvWork}>
      <SyncGate>
        <BoardScreen />
      </SyncGate>
      <TvToastHost />
    </RuntimeProvider>
  );
}
