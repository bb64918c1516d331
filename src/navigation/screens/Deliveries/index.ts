import type { AreaView } from '../../routeDefinition';

export const deliveriesView: AreaView = {
  Card: () => null,
  cardWidth: 'half',
  Screen: () => null,
  detailScreens: {},
  routes: [],
};
