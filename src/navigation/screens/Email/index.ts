import { EmailCard } from '../../../components/Email/EmailCard';
import type { AreaView } from '../../routeDefinition';
import { EmailScreen } from './EmailScreen';

export const emailView: AreaView = {
  Card: EmailCard,
  cardWidth: 'half',
  Screen: EmailScreen,
  detailScreens: {},
  routes: [],
};
