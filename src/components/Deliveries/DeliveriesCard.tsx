import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import type { Delivery } from '../../domain/areas/deliveries/commands';
import {
  describeDeliveryTiming,
  getDeliveryStatus,
  loadDeliveriesCard,
} from '../../domain/areas/deliveries/queries';
import { useDataQuery } from '../../hooks/useDataQuery';
import { useEnvironment } from '../../hooks/useEnvironment';
import { AreaCard, NothingYet } from '../Areas/AreaCard';
import { Button } from '../UI/Button';
import { InlineNotice } from '../UI/InlineNotice';
import { QueryContent } from '../UI/QueryContent';
import { Inline } from '../UI/Stack';
import { Typography } from '../UI/Typography';
import { useDeliveryActions } from './useDeliveryActions';

function NextDelivery({ delivery, otherCount }: { delivery: Delivery; otherCount: number }) {
  const environment = useEnvironment();
  const { t, today } = environment;
  const { markArrived } = useDeliveryActions();
  const isDue = delivery.expectedDate !== null && delivery.expectedDate <= today;
  return (
    <>
      <Typography variant="heading" numberOfLines={2}>
        {delivery.label}
      </Typography>
      <Typography
        variant="caption"
        tone={getDeliveryStatus(delivery, today) === 'late' ? 'danger' : 'secondaryText'}
      >
        {describeDeliveryTiming(environment, delivery)}
      </Typography>
      <Inline>
        {isDue && (
          <Button
            label={t('deliveries.arrived')}
            accessibilityLabel={t('deliveries.markNamedArrived', { label: delivery.label })}
            variant="muted"
            size="small"
            onPress={() => markArrived(delivery)}
          />
        )}
        {otherCount > 0 && (
          <Typography variant="caption" tone="secondaryText">
            {t('common.moreCount', { count: otherCount })}
          </Typography>
        )}
      </Inline>
    </>
  );
}

export function DeliveriesCard() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const query = useDataQuery(['deliveries', 'card'], loadDeliveriesCard);
  return (
    <AreaCard area="deliveries">
      <QueryContent query={query} variant="inline">
        {({ hasDeliveries, deliveries: [delivery, ...otherDeliveries] }) => {
          if (delivery) return <NextDelivery delivery={delivery} otherCount={otherDeliveries.length} />;
          if (hasDeliveries) return <InlineNotice message={t('deliveries.allArrived')} />;
          return <NothingYet area="deliveries" onAdd={() => navigation.navigate('DeliveryForm')} />;
        }}
      </QueryContent>
    </AreaCard>
  );
}
