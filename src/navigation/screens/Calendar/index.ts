import type { AreaView } from '../../routeDefinition';

declare global {
  namespace ReactNavigation {
    interface RootParamList {
      Event: { id: string; date: string };
      Reminder: { id: string };
    }
  }
}

export const calendarView: AreaView = {
  Card: () => null,
  cardWidth: 'full',
  Screen: () => null,
  detailScreens: {},
  routes: [],
};
