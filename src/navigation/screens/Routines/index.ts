import { RoutinesCard } from '../../../components/Routines/RoutinesCard';
import { defineSheet, type AreaView } from '../../routeDefinition';
import { RoutineDetailScreen } from './RoutineDetailScreen';
import { RoutineFormSheet } from './RoutineFormSheet';
import { RoutinesScreen } from './RoutinesScreen';

declare global {
  namespace ReactNavigation {
    interface RootParamList {
      /** With `id` it edits that routine. The other parameters fill in a new one. */
      RoutineForm: { id?: string; title?: string; schedule?: string } | undefined;
    }
  }
}

export const routinesView: AreaView = {
  Card: RoutinesCard,
  cardWidth: 'half',
  Screen: RoutinesScreen,
  detailScreens: { routine: RoutineDetailScreen },
  routes: [defineSheet('RoutineForm', 'form/routine', RoutineFormSheet)],
};
