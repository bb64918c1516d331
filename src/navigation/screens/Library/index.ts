import type { AreaView } from '../../routeDefinition';

export const libraryView: AreaView = {
  Card: () => null,
  cardWidth: 'half',
  Screen: () => null,
  detailScreens: {},
  routes: [],
};
