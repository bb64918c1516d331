import type { AreaView } from '../../routeDefinition';

export const countdownsView: AreaView = {
  Card: () => null,
  cardWidth: 'half',
  Screen: () => null,
  detailScreens: {},
  routes: [],
};
