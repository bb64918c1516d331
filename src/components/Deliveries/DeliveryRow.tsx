import type { Delivery } from '../../domain/areas/deliveries/commands';
import { describeDeliveryTiming, getDeliveryStatus } from '../../domain/areas/deliveries/queries';
import { useDeleteRecord } from '../../hooks/useDeleteRecord';
import { useEnvironment } from '../../hooks/useEnvironment';
import { useOpenRecord } from '../../hooks/useOpenDestination';
import { joinDetails } from '../../utils/text';
import { CheckCircle } from '../UI/CheckCircle';
import { CheckOffRow } from '../UI/CheckOffRow';
import { memoByValue } from '../UI/memoByValue';
import { Row } from '../UI/Row';
import { SwipeActions } from '../UI/SwipeActions';
import { useDeliveryActions } from './useDeliveryActions';

/** Swipe right marks it arrived and swipe left deletes it. */
export const DeliveryRow = memoByValue(function DeliveryRow({ delivery }: { delivery: Delivery }) {
  const environment = useEnvironment();
  const openRecord = useOpenRecord();
  const deleteRecord = useDeleteRecord();
  const { markArrived, markExpected } = useDeliveryActions();
  const status = getDeliveryStatus(delivery, environment.today);
  const rowProps = {
    title: delivery.label,
    subtitle: joinDetails(describeDeliveryTiming(environment, delivery), delivery.carrier),
    onPress: () => openRecord(delivery),
  };
  return (
    <SwipeActions
      onComplete={status === 'arrived' ? undefined : () => markArrived(delivery)}
      onDelete={() => deleteRecord(delivery, { message: environment.t('deliveries.deleted') })}
    >
      {status === 'arrived' ? (
        <Row
          {...rowProps}
          titleTone="secondaryText"
          leadingControl={
            <CheckCircle
              accessibilityLabel={delivery.label}
              isChecked
              onChange={() => markExpected(delivery)}
            />
          }
        />
      ) : (
        <CheckOffRow
          key={`${delivery.id}:${delivery.updatedAt}`}
          {...rowProps}
          subtitleTone={status === 'late' ? 'danger' : undefined}
          onCheckOff={() => markArrived(delivery)}
        />
      )}
    </SwipeActions>
  );
});
