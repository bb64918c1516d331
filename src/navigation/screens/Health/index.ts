import type { AreaView } from '../../routeDefinition';

export const healthView: AreaView = {
  Card: () => null,
  cardWidth: 'full',
  Screen: () => null,
  detailScreens: {},
  routes: [],
};
