import { useNavigation } from '@react-navigation/native';

import { AddButton } from '../../../components/Records/HeaderButtons';
import { TripRow } from '../../../components/Travel/TripRow';
import { TripSummary } from '../../../components/Travel/TripSummary';
import { Notice } from '../../../components/UI/Notice';
import { Page, PageScroll } from '../../../components/UI/Page';
import { QueryContent } from '../../../components/UI/QueryContent';
import { RecordList } from '../../../components/UI/RecordList';
import { Touchable } from '../../../components/UI/Touchable';
import type { Trip } from '../../../domain/areas/travel/commands';
import { getTripStatus, listTrips } from '../../../domain/areas/travel/queries';
import { usePagedQuery } from '../../../hooks/useDataQuery';
import { useEnvironment } from '../../../hooks/useEnvironment';
import { useOpenRecord } from '../../../hooks/useOpenDestination';

export function TravelScreen() {
  const { t, today } = useEnvironment();
  const navigation = useNavigation();
  const openRecord = useOpenRecord();
  const query = usePagedQuery(['trips'], listTrips);
  const addAction = { label: t('travel.add'), onPress: () => navigation.navigate('TripForm') };

  function renderTrips(trips: Trip[]) {
    if (trips.length === 0) {
      return (
        <PageScroll>
          <Notice area="travel" message={t('travel.empty.trips')} action={addAction} />
        </PageScroll>
      );
    }
    const isPast = (trip: Trip) => getTripStatus(trip, today) === 'done';
    const [nextTrip, ...laterTrips] = trips.filter((trip) => !isPast(trip));
    return (
      <RecordList
        header={
          nextTrip && (
            <Touchable onPress={() => openRecord(nextTrip)}>
              <TripSummary trip={nextTrip} title={nextTrip.name} />
            </Touchable>
          )
        }
        sections={[
          { key: 'later', title: t('travel.later'), items: laterTrips },
          { key: 'past', title: t('travel.past'), items: trips.filter(isPast) },
        ]}
        getKey={(trip) => trip.id}
        renderItem={(trip) => <TripRow trip={trip} />}
        onEndReached={query.loadMore}
      />
    );
  }

  return (
    <Page title={t('areas.travel')} actions={<AddButton {...addAction} />}>
      <QueryContent query={query}>{renderTrips}</QueryContent>
    </Page>
  );
}
