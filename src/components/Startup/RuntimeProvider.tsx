import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useMemo, useState, type ReactNode } from 'react';
import { I18nextProvider } from 'react-i18next';
import { useColorScheme } from 'react-native';

import { toLocalDate } from '../../domain/dates/localDate';
import { resolveSettings } from '../../domain/settings';
import { reloadQueries } from '../../hooks/queryTopics';
import { useDeviceValue } from '../../hooks/useDeviceValue';
import { EnvironmentContext } from '../../hooks/useEnvironment';
import { useNow } from '../../hooks/useNow';
import { RuntimeContext, useServices } from '../../hooks/useRuntime';
import { createLocalizer, getTranslator } from '../../services/localization';
import { preferencesValue } from '../../services/preferences';
import type { Runtime } from '../../services/runtime';
import { ColorSchemeContext } from '../../theme/theme';
import type { Unsubscribe } from '../../utils/emitter';

function createQueryClient(): QueryClient {
  // Queries read local data and reload when it changes, so they need no network, expiry or retry.
  return new QueryClient({
    defaultOptions: {
      queries: { networkMode: 'always', staleTime: Infinity, retry: false, refetchOnWindowFocus: false },
      mutations: { networkMode: 'always' },
    },
  });
}

function EnvironmentProvider({ children }: { children: ReactNode }) {
  const { getRegion } = useServices();
  const [preferences] = useDeviceValue(preferencesValue);
  const today = toLocalDate(useNow());
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const environment = useMemo(() => {
    const region = getRegion();
    const settings = resolveSettings(preferences, region);
    return {
      settings,
      today,
      firstWeekday: region.firstWeekday,
      ...createLocalizer(settings.language, region, today),
    };
  }, [getRegion, preferences, today]);
  const { language, theme } = environment.settings;
  const scheme = theme === 'system' ? systemScheme : theme;

  return (
    <EnvironmentContext value={environment}>
      <I18nextProvider i18n={getTranslator(language)}>
        <ColorSchemeContext value={scheme}>
          <StatusBar style={scheme === 'dark' ? 'light' : 'dark'} />
          {children}
        </ColorSchemeContext>
      </I18nextProvider>
    </EnvironmentContext>
  );
}

interface RuntimeProviderProps {
  runtime: Runtime;
  /** Starts the work that runs while the app is open. The phone and the TV each have their own. */
  startWork(runtime: Runtime): Unsubscribe;
  children: ReactNode;
}

/** Provides the runtime, the query cache, the settings, the language and the theme. */
export function RuntimeProvider({ runtime, startWork, children }: RuntimeProviderProps) {
  const [queryClient] = useState(createQueryClient);

  useEffect(() => {
    const stopReloading = runtime.dataChanges.subscribe((change) => void reloadQueries(queryClient, change));
    const stopBackgroundWork = startWork(runtime);
    return () => {
      stopBackgroundWork();
      stopReloading();
      queryClient.clear();
    };
  }, [queryClient, runtime, startWork]);

  return (
    <RuntimeContext value={runtime}>
      <QueryClientProvider client={queryClient}>
        <EnvironmentProvider>{children}</EnvironmentProvider>
      </QueryClientProvider>
    </RuntimeContext>
  );
}
