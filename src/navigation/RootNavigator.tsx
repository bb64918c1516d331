import { DarkTheme, DefaultTheme, NavigationContainer, useIsFocused } from '@react-navigation/native';
import {
  createNativeStackNavigator,
  type NativeStackNavigationOptions,
} from '@react-navigation/native-stack';
import { useMemo, type ComponentType, type ReactElement } from 'react';

import { ConfirmationProvider } from '../components/UI/ConfirmationProvider';
import { TouchBlocker } from '../components/UI/TouchBlocker';
import { useUnlockedLinks } from '../hooks/useAppLock';
import { useActiveScheme, usePalette } from '../theme/theme';
import { createLinking } from './linking';
import { sheetRoutes } from './routes';
import { NotificationTapHandler } from './screens/Notifications/NotificationTapHandler';
import { SystemEntryHandler } from './screens/Voice/SystemEntryHandler';
import { TabNavigator } from './TabNavigator';

const RootStack = createNativeStackNavigator();

const SHEET_OPTIONS: NativeStackNavigationOptions = {
  presentation: 'transparentModal',
  animation: 'fade',
  contentStyle: { backgroundColor: 'transparent' },
};

/** A route gains the focus when a sheet opens or closes, and when onboarding ends. */
function FocusTouchBlocker() {
  return useIsFocused() ? <TouchBlocker /> : null;
}

function renderScreenLayout({ children }: { children: ReactElement }) {
  return (
    <ConfirmationProvider>
      {children}
      <FocusTouchBlocker />
    </ConfirmationProvider>
  );
}

export function RootNavigator() {
  const links = useUnlockedLinks();
  const palette = usePalette();
  const baseTheme = useActiveScheme() === 'dark' ? DarkTheme : DefaultTheme;
  const linking = useMemo(() => createLinking(links), [links]);
  const theme = useMemo(
    () => ({ ...baseTheme, colors: { ...baseTheme.colors, background: palette.background } }),
    [baseTheme, palette],
  );

  return (
    <NavigationContainer linking={linking} theme={theme} documentTitle={{ enabled: false }}>
      <RootStack.Navigator screenOptions={{ headerShown: false }} screenLayout={renderScreenLayout}>
        <RootStack.Screen name="Tabs" component={TabNavigator} />
        {sheetRoutes.map(({ name, Component }) => (
          <RootStack.Screen
            key={name}
            name={name}
            component={Component as ComponentType}
            options={SHEET_OPTIONS}
          />
        ))}
      </RootStack.Navigator>
      <NotificationTapHandler />
      <SystemEntryHandler />
    </NavigationContainer>
  );
}
