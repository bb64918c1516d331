import { useNavigation } from '@react-navigation/native';

import { useDeliveryActions } from '../../../components/Deliveries/useDeliveryActions';
import { AdvanceButton } from '../../../components/Records/AdvanceButton';
import { DeleteButton } from '../../../components/Records/DeleteButton';
import { EditButton } from '../../../components/Records/HeaderButtons';
import { NotesCard } from '../../../components/Records/NotesCard';
import { Page, PageScroll } from '../../../components/UI/Page';
import { Row } from '../../../components/UI/Row';
import { RowGroup } from '../../../components/UI/RowGroup';
import { Inline } from '../../../components/UI/Stack';
import { Tag } from '../../../components/UI/Tag';
import { Typography } from '../../../components/UI/Typography';
import { describeDeliveryTiming, getDeliveryStatus } from '../../../domain/areas/deliveries/queries';
import { useEnvironment } from '../../../hooks/useEnvironment';
import type { DetailProps } from '../../routeDefinition';

const STATUS_TONES = { late: 'danger', expected: 'info', arrived: 'success' } as const;

export function DeliveryDetailScreen({ record: delivery }: DetailProps<'delivery'>) {
  const environment = useEnvironment();
  const { t, formatter, today } = environment;
  const navigation = useNavigation();
  const { markArrived, markExpected } = useDeliveryActions();
  const { id, label, carrier, expectedDate, notes } = delivery;
  const status = getDeliveryStatus(delivery, today);
  return (
    <Page
      title={t('deliveries.delivery')}
      actions={<EditButton onPress={() => navigation.navigate('DeliveryForm', { id })} />}
    >
      <PageScroll>
        <Typography variant="title" selectable>
          {label}
        </Typography>
        <Inline>
          <Tag tone={STATUS_TONES[status]} label={describeDeliveryTiming(environment, delivery)} />
        </Inline>
        <RowGroup>
          {carrier !== '' && <Row area="deliveries" title={carrier} subtitle={t('deliveries.carrier')} />}
          {expectedDate && (
            <Row
              area="deliveries"
              icon="calendar-outline"
              title={formatter.formatCalendarDate(expectedDate)}
              subtitle={t('deliveries.expectedDate')}
            />
          )}
        </RowGroup>
        <NotesCard text={notes} />
        {status === 'arrived' ? (
          <AdvanceButton
            label={t('deliveries.markExpected')}
            variant="outlined"
            onPress={() => markExpected(delivery)}
          />
        ) : (
          <AdvanceButton
            label={t('deliveries.markArrived')}
            icon="checkmark"
            onPress={() => markArrived(delivery)}
          />
        )}
        <DeleteButton record={delivery} message={t('deliveries.deleted')} />
      </PageScroll>
    </Page>
  );
}
