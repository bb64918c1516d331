import type { AreaView } from '../../routeDefinition';

export const journalView: AreaView = {
  Card: () => null,
  cardWidth: 'half',
  Screen: () => null,
  detailScreens: {},
  routes: [],
};
