import { useNavigation } from '@react-navigation/native';

import { DeliveryRow } from '../../../components/Deliveries/DeliveryRow';
import { AddButton } from '../../../components/Records/HeaderButtons';
import { groupIntoSections } from '../../../components/Records/groupIntoSections';
import { Card } from '../../../components/UI/Card';
import { Columns } from '../../../components/UI/Columns';
import { Figure } from '../../../components/UI/Figure';
import { Notice } from '../../../components/UI/Notice';
import { Page, PageScroll } from '../../../components/UI/Page';
import { QueryContent } from '../../../components/UI/QueryContent';
import { RecordList } from '../../../components/UI/RecordList';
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
  const addAction = { label: t('deliveries.add'), onPress: () => navigation.navigate('DeliveryForm') };
  return (
    <Page title={t('areas.deliveries')} actions={<AddButton {...addAction} />}>
      <QueryContent query={query}>
        {(deliveries) =>
          deliveries.length === 0 ? (
            <PageScroll>
              <Notice area="deliveries" message={t('deliveries.empty')} action={addAction} />
            </PageScroll>
          ) : (
            <RecordList
              header={<DeliveryFigures deliveries={deliveries} />}
              sections={groupIntoSections(deliveries, (delivery) =>
                t(`deliveries.groups.${getDeliveryStatus(delivery, today)}`),
              )}
              getKey={(delivery) => delivery.id}
              renderItem={(delivery) => <DeliveryRow delivery={delivery} />}
              onEndReached={query.loadMore}
            />
          )
        }
      </QueryContent>
    </Page>
  );
}
