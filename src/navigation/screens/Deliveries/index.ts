import { DeliveriesCard } from '../../../components/Deliveries/DeliveriesCard';
import { defineSheet, type AreaView } from '../../routeDefinition';
import { DeliveriesScreen } from './DeliveriesScreen';
import { DeliveryDetailScreen } from './DeliveryDetailScreen';
import { DeliveryFormSheet } from './DeliveryFormSheet';

declare global {
  namespace ReactNavigation {
    interface RootParamList {
      /** With `id` it edits that delivery. The other parameters fill in a new one. */
      DeliveryForm: { id?: string; label?: string; carrier?: string; expectedDate?: string } | undefined;
    }
  }
}

export const deliveriesView: AreaView = {
  Card: DeliveriesCard,
  cardWidth: 'half',
  Screen: DeliveriesScreen,
  detailScreens: { delivery: DeliveryDetailScreen },
  routes: [defineSheet('DeliveryForm', 'form/delivery', DeliveryFormSheet)],
};
