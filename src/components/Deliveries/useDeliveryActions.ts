import { useTranslation } from 'react-i18next';

import {
  markDeliveryArrived,
  markDeliveryExpected,
  type Delivery,
} from '../../domain/areas/deliveries/commands';
import { useCommit } from '../../hooks/useCommit';

/** Each action shows a toast with Undo, and resolves to whether it was saved. */
export function useDeliveryActions() {
  const { t } = useTranslation();
  const commit = useCommit();
  return {
    markArrived: ({ id, label }: Delivery) =>
      commit((context) => markDeliveryArrived(context, id), t('deliveries.markedArrived', { label })),
    markExpected: ({ id, label }: Delivery) =>
      commit(markDeliveryExpected(id), t('deliveries.markedExpected', { label })),
  };
}
