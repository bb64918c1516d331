import type { AreaView } from '../../routeDefinition';

export const travelView: AreaView = {
  Card: () => null,
  cardWidth: 'half',
  Screen: () => null,
  detailScreens: {},
  routes: [],
};
