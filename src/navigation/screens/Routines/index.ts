import type { AreaView } from '../../routeDefinition';

export const routinesView: AreaView = {
  Card: () => null,
  cardWidth: 'half',
  Screen: () => null,
  detailScreens: {},
  routes: [],
};
