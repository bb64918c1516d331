import { useNavigation } from '@react-navigation/native';

import { AreaListPage } from '../../../components/Records/AreaListPage';
import { TripRow } from '../../../components/Travel/TripRow';
import { TripSummary } from '../../../components/Travel/TripSummary';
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
  const isPast = (trip: Trip) => getTripStatus(trip, today) === 'done';

  function renderNextTrip(trips: Trip[]) {
    const nextTrip = trips.find((trip) => !isPast(trip));
    return (
      nextTrip && (
        <Touchable onPress={() => openRecord(nextTrip)}>
          <TripSummary trip={nextTrip} title={nextTrip.name} />
        </Touchable>
      )
    );
  }

  return (
    <AreaListPage
      area="travel"
      query={query}
      addAction={{ label: t('travel.add'), onPress: () => navigation.navigate('TripForm') }}
      emptyMessage={t('travel.empty.trips')}
      renderHeader={renderNextTrip}
      getSections={(trips) => [
        { key: 'later', title: t('travel.later'), items: trips.filter((trip) => !isPast(trip)).slice(1) },
        { key: 'past', title: t('travel.past'), items: trips.filter(isPast) },
      ]}
      getKey={(trip) => trip.id}
      renderItem={(trip) => <TripRow trip={trip} />}
    />
  );
}
