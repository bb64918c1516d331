import { useNavigation } from '@react-navigation/native';

import { DeliveryRow } from '../../../components/Deliveries/DeliveryRow';
import { AreaListPage } from '../../../components/Records/AreaListPage';
import { groupIntoSections } from '../../../components/Records/groupIntoSections';
import { Card } from '../../../components/UI/Card';
import { Columns } from '../../../components/UI/Columns';
import { Figure } from '../../../components/UI/Figure';
import type { Delivery } from '../../../domain/areas/deliveries/commands';
import { getDeliveryStatus, listDeliveries } from '../../../domain/areas/deliveries/queries';
import { usePagedQuery } from '../../../hooks/useDataQuery';
import { useEnvironment } from '../../../hooks/useEnvironment';

function DeliveryFigures({ deliveries }: { deliveries: Delivery[] }) {
  const { t, formatter, today } = useEnvironment();
  const expectedDeliveries = deliveries.filter(({ arrivedOn }) => arrivedOn === null);
  const nextDate = expectedDeliveries.find(
    ({ expectedDate }) => expectedDate && expectedDate >= today,
  )?.expectedDate;
  return (
    <Card>
      <Columns>
        <Figure label={t('deliveries.onTheWay')} value={formatter.formatNumber(expectedDeliveries.length)} />
        {nextDate && <Figure label={t('deliveries.next')} value={formatter.formatDay(nextDate)} />}
      </Columns>
    </Card>
  );
}

export function DeliveriesScreen() {
  const { t, today } = useEnvironment();
  const navigation = useNavigation();
  const query = usePagedQuery(['deliveries', 'list'], listDeliveries);
  return (
    <AreaListPage
      area="deliveries"
      query={query}
      addAction={{ label: t('deliveries.add'), onPress: () => navigation.navigate('DeliveryForm') }}
      emptyMessage={t('deliveries.empty')}
      renderHeader={(deliveries) => deliveries.length > 0 && <DeliveryFigures deliveries={deliveries} />}
      getSections={(deliveries) =>
        groupIntoSections(deliveries, (delivery) =>
          t(`deliveries.groups.${getDeliveryStatus(delivery, today)}`),
        )
      }
      getKey={(delivery) => delivery.id}
      renderItem={(delivery) => <DeliveryRow delivery={delivery} />}
    />
  );
}
