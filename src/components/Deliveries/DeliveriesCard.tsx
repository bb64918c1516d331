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
import { CardHeadline } from '../Areas/CardHeadline';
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
      <CardHeadline
        title={delivery.label}
        caption={describeDeliveryTiming(environment, delivery)}
        isOverdue={getDeliveryStatus(delivery, today) === 'late'}
      />
      <Inline>
        {isDue && (
          <Button
            label={t('deliveries.arrived')}
            accessibilityLabel={t('deliveries.markNamedArrived', { label: delivery.label })}
            icon="checkmark"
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
