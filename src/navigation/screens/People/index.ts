import type { AreaView } from '../../routeDefinition';

export const peopleView: AreaView = {
  Card: () => null,
  cardWidth: 'full',
  Screen: () => null,
  detailScreens: {},
  routes: [],
};
