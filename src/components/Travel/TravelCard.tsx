import { useNavigation } from '@react-navigation/native';

import { describePacking, describeTripTiming, loadTravelCard } from '../../domain/areas/travel/queries';
import { useDataQuery } from '../../hooks/useDataQuery';
import { useEnvironment } from '../../hooks/useEnvironment';
import { joinDetails } from '../../utils/text';
import { AreaCard, NothingYet } from '../Areas/AreaCard';
import { InlineNotice } from '../UI/InlineNotice';
import { QueryContent } from '../UI/QueryContent';
import { Stack } from '../UI/Stack';
import { Typography } from '../UI/Typography';
import { PackingProgress } from './PackingProgress';

export function TravelCard() {
  const environment = useEnvironment();
  const { t } = environment;
  const navigation = useNavigation();
  const query = useDataQuery(['travel', 'card'], loadTravelCard);
  const openForm = () => navigation.navigate('TripForm');
  return (
    <AreaCard area="travel">
      <QueryContent query={query} variant="inline">
        {({ hasTrips, nextTrip }) => {
          if (!hasTrips) return <NothingYet area="travel" onAdd={openForm} />;
          if (!nextTrip) {
            const action = { label: t('common.add'), accessibilityLabel: t('travel.add'), onPress: openForm };
            return <InlineNotice message={t('travel.nothingPlanned')} action={action} />;
          }
          const { trip, packing } = nextTrip;
          return (
            <>
              <Typography variant="title" numberOfLines={2}>
                {trip.name}
              </Typography>
              <Stack gap="sm">
                <Typography variant="caption" tone="secondaryText">
                  {joinDetails(describeTripTiming(environment, trip), describePacking(environment, packing))}
                </Typography>
                <PackingProgress packing={packing} />
              </Stack>
            </>
          );
        }}
      </QueryContent>
    </AreaCard>
  );
}
