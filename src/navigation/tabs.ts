import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';

export const TABS = [
  { name: 'TodayTab', label: 'today', icon: 'sunny' },
  { name: 'CalendarTab', label: 'calendar', icon: 'calendar' },
  { name: 'AskTab', label: 'ask', icon: 'chatbubble' },
  { name: 'AreasTab', label: 'areas', icon: 'grid' },
] as const;

export type Tab = (typeof TABS)[number];

export function isTabSelected({ state }: BottomTabBarProps, tab: Tab): boolean {
  return state.routes[state.index]?.name === tab.name;
}

export function selectTab(props: BottomTabBarProps, tab: Tab): void {
  const { state, navigation } = props;
  // The tab's stack listens for this event, and returns to its first screen when it is already selected.
  navigation.emit({
    type: 'tabPress',
    target: state.routes.find(({ name }) => name === tab.name)?.key,
    canPreventDefault: true,
  });
  if (!isTabSelected(props, tab)) navigation.navigate(tab.name);
}
