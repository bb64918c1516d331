import { CountdownsCard } from '../../../components/Countdowns/CountdownsCard';
import { defineSheet, type AreaView } from '../../routeDefinition';
import { CountdownDetailScreen } from './CountdownDetailScreen';
import { CountdownFormSheet } from './CountdownFormSheet';
import { CountdownsScreen } from './CountdownsScreen';

declare global {
  namespace ReactNavigation {
    interface RootParamList {
      /** With `id` it edits that countdown. The other parameters fill in a new one. */
      CountdownForm: { id?: string; title?: string; targetDate?: string } | undefined;
    }
  }
}

export const countdownsView: AreaView = {
  Card: CountdownsCard,
  cardWidth: 'half',
  Screen: CountdownsScreen,
  detailScreens: { countdown: CountdownDetailScreen },
  routes: [defineSheet('CountdownForm', 'form/countdown', CountdownFormSheet)],
};
