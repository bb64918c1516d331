import { useFonts } from 'expo-font';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { useEffect } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { LockGate } from './components/Lock/LockGate';
import { LayoutProvider } from './components/Startup/LayoutProvider';
import { RecoveryScreen } from './components/Startup/RecoveryScreen';
import { RuntimeProvider } from './components/Startup/RuntimeProvider';

import { ToastHost } from './components/UI/ToastHost';
import { useSettings } from './hooks/useEnvironment';
import { useStartup } from './hooks/useStartup';
import { RootNavigator } from './navigation/RootNavigator';
import { OnboardingScreen } from './navigation/screens/Onboarding/OnboardingScreen';
import type { Services } from './services/services';
import { startBackgroundWork } from './services/startBackgroundWork';
import { fontAssets } from './theme/fonts';

function AppContent() {
  const { isOnboarded } = useSettings();
  return (
    <LockGate>
      {isOnboarded ? <RootNavigator /> : <OnboardingScreen />}
      <ToastHost />
    </LockGate>
  );
}

export function App({ services }: { services: Services }) {
  const [areFontsLoaded, fontError] = useFonts(fontAssets);
  const startup = useStartup(services);
  const isReady = (areFontsLoaded || fontError !== null) && startup.status !== 'opening';

  useEffect(() => {
    if (isReady) hideSplashScreen();
  }, [isReady]);

  if (!isReady) return null;
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <KeyboardProvider>
          {startup.status === 'open' ? (
            <RuntimeProvider runtime={startup.runtime} startWork={startBackgroundWork}>
              <LayoutProvider>
                <AppContent />
              </LayoutProvider>
            </RuntimeProvider>
          ) : (
            <RecoveryScreen
              language={services.getRegion().language}
              error={startup.error}
              onRetry={startup.retry}
            />
          )}
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
