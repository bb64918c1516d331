import type { AreaView } from '../../routeDefinition';

export const weatherView: AreaView = {
  Card: () => null,
  cardWidth: 'full',
  Screen: () => null,
  detailScreens: {},
  routes: [],
};
