import type { AreaView } from '../../routeDefinition';

export const projectsView: AreaView = {
  Card: () => null,
  cardWidth: 'half',
  Screen: () => null,
  detailScreens: {},
  routes: [],
};
