import type { AreaView } from '../../routeDefinition';

export const garageView: AreaView = {
  Card: () => null,
  cardWidth: 'half',
  Screen: () => null,
  detailScreens: {},
  routes: [],
};
