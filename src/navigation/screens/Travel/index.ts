import { TravelCard } from '../../../components/Travel/TravelCard';
import { defineSheet, type AreaView } from '../../routeDefinition';
import { PackingCopySheet } from './PackingCopySheet';
import { TravelScreen } from './TravelScreen';
import { TripDetailScreen } from './TripDetailScreen';
import { TripFormSheet } from './TripFormSheet';
import { TripItemFormSheet } from './TripItemFormSheet';

declare global {
  namespace ReactNavigation {
    interface RootParamList {
      /** With `id` it edits that trip. The other parameters fill in a new one. */
      TripForm:
        | { id?: string; name?: string; destination?: string; startDate?: string; endDate?: string }
        | undefined;
      TripItemForm: { id?: string; tripId?: string; list?: string; text?: string } | undefined;
      PackingCopy: { tripId: string };
    }
  }
}

export const travelView: AreaView = {
  Card: TravelCard,
  cardWidth: 'half',
  Screen: TravelScreen,
  detailScreens: { trip: TripDetailScreen },
  routes: [
    defineSheet('TripForm', 'form/trip', TripFormSheet),
    defineSheet('TripItemForm', 'form/tripItem', TripItemFormSheet),
    defineSheet('PackingCopy', 'copy-packing/:tripId', PackingCopySheet),
  ],
};
