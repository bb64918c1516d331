import { TimersCard } from '../../../components/Timers/TimersCard';
import { defineSheet, type AreaView } from '../../routeDefinition';
import { TimerDetailScreen } from './TimerDetailScreen';
import { TimerFormSheet } from './TimerFormSheet';
import { TimersScreen } from './TimersScreen';

declare global {
  namespace ReactNavigation {
    interface RootParamList {
      /** With `id` it edits that timer. The other parameters fill in a new one. */
      TimerForm: { id?: string; label?: string; durationSec?: string } | undefined;
    }
  }
}

export const timersView: AreaView = {
  Card: TimersCard,
  cardWidth: 'half',
  Screen: TimersScreen,
  detailScreens: { timer: TimerDetailScreen },
  routes: [defineSheet('TimerForm', 'form/timer', TimerFormSheet)],
};
