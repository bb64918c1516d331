import type { AreaView } from '../../routeDefinition';

export const moneyView: AreaView = {
  Card: () => null,
  cardWidth: 'full',
  Screen: () => null,
  detailScreens: {},
  routes: [],
};
