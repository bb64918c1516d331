import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ComponentType, ReactElement } from 'react';
import { ErrorBoundary } from 'react-error-boundary';

import { Page } from '../components/UI/Page';
import { LoadFailure } from '../components/UI/QueryContent';
import { useIsWide } from '../hooks/useLayout';
import { areaViews } from './areaViews';
import { screenRoutes } from './routes';
import { AreasScreen } from './screens/Areas/AreasScreen';
import { AskScreen } from './screens/Ask/AskScreen';
import { TodayScreen } from './screens/Today/TodayScreen';
import { Sidebar } from './Sidebar';
import { TabBar } from './TabBar';

const Tabs = createBottomTabNavigator();
const TabStack = createNativeStackNavigator();

function renderScreenLayout({ children }: { children: ReactElement }) {
  return (
    <ErrorBoundary
      fallbackRender={({ resetErrorBoundary }) => (
        <Page>
          <LoadFailure onRetry={resetErrorBoundary} />
        </Page>
      )}
    >
      {children}
    </ErrorBoundary>
  );
}

/** Every tab can open every screen, so the tab bar and its Capture button stay in view. */
function renderTabStack(name: string, FirstScreen: ComponentType) {
  return (
    <TabStack.Navigator screenOptions={{ headerShown: false }} screenLayout={renderScreenLayout}>
      <TabStack.Screen name={name} component={FirstScreen} />
      {screenRoutes.map((route) => (
        <TabStack.Screen key={route.name} name={route.name} component={route.Component as ComponentType} />
      ))}
    </TabStack.Navigator>
  );
}

const TodayTab = () => renderTabStack('Today', TodayScreen);
const CalendarTab = () => renderTabStack('Calendar', areaViews.calendar.Screen);
const AskTab = () => renderTabStack('Ask', AskScreen);
const AreasTab = () => renderTabStack('Areas', AreasScreen);

export function TabNavigator() {
  const isWide = useIsWide();
  return (
    <Tabs.Navigator
      screenOptions={{ headerShown: false, tabBarPosition: isWide ? 'left' : 'bottom' }}
      tabBar={(props) => (isWide ? <Sidebar {...props} /> : <TabBar {...props} />)}
    >
      <Tabs.Screen name="TodayTab" component={TodayTab} />
      <Tabs.Screen name="CalendarTab" component={CalendarTab} />
      <Tabs.Screen name="AskTab" component={AskTab} />
      <Tabs.Screen name="AreasTab" component={AreasTab} />
    </Tabs.Navigator>
  );
}
