import type { Trip } from '../../domain/areas/travel/commands';
import { describeTripTiming, getTripStatus } from '../../domain/areas/travel/queries';
import { describeRecord } from '../../domain/records/collections';
import type { Localizer } from '../../domain/records/defineCollection';
import { useDeleteRecord, type DeletionText } from '../../hooks/useDeleteRecord';
import { useEnvironment } from '../../hooks/useEnvironment';
import { useOpenRecord } from '../../hooks/useOpenDestination';
import { Row } from '../UI/Row';
import { SwipeActions } from '../UI/SwipeActions';

export function getTripDeletionText({ t }: Localizer, { name }: Trip): DeletionText {
  return {
    message: t('travel.deleted'),
    question: { title: t('travel.deleteTitle', { name }), message: t('travel.deleteMessage') },
  };
}

export function TripRow({ trip }: { trip: Trip }) {
  const environment = useEnvironment();
  const openRecord = useOpenRecord();
  const deleteRecord = useDeleteRecord();
  const isPast = getTripStatus(trip, environment.today) === 'done';
  return (
    <SwipeActions onDelete={() => deleteRecord(trip, getTripDeletionText(environment, trip))}>
      <Row
        area="travel"
        title={trip.name}
        subtitle={describeRecord(trip, environment)?.subtitle}
        detail={isPast ? undefined : describeTripTiming(environment, trip)}
        hasChevron={isPast}
        onPress={() => openRecord(trip)}
      />
    </SwipeActions>
  );
}
