import { StyleSheet, View } from 'react-native';

import type { Trip } from '../../domain/areas/travel/commands';
import {
  countTripDays,
  describePacking,
  describeTripTiming,
  getPackingProgress,
  getTripRange,
  getTripStatus,
} from '../../domain/areas/travel/queries';
import { useDataQuery } from '../../hooks/useDataQuery';
import { useEnvironment } from '../../hooks/useEnvironment';
import { space } from '../../theme/measurements';
import { joinDetails } from '../../utils/text';
import { Card } from '../UI/Card';
import { Figure } from '../UI/Figure';
import { IconTile } from '../UI/IconTile';
import { Typography } from '../UI/Typography';
import { PackingProgress } from './PackingProgress';

/** A trip's countdown, dates and packing progress, under `title` unless that is empty. */
export function TripSummary({ trip, title }: { trip: Trip; title: string }) {
  const environment = useEnvironment();
  const { t, formatter, today } = environment;
  const { data: packing } = useDataQuery(['packingProgress', trip.id], (context) =>
    getPackingProgress(context, trip.id),
  );
  return (
    <Card>
      {title !== '' && (
        <View style={styles.heading}>
          <IconTile area="travel" />
          <View style={styles.title}>
            <Typography weight="semibold" numberOfLines={3}>
              {title}
            </Typography>
          </View>
        </View>
      )}
      <Figure
        size="display"
        label={t(`travel.timingLabels.${getTripStatus(trip, today)}`)}
        value={describeTripTiming(environment, trip)}
        detail={joinDetails(
          formatter.formatDateRange(getTripRange(trip)),
          t('travel.dayCount', { count: countTripDays(trip) }),
        )}
      />
      {packing && <PackingProgress packing={packing} />}
      {packing && packing.totalCount > 0 && (
        <Typography variant="caption" tone="secondaryText">
          {describePacking(environment, packing)}
        </Typography>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  title: { flex: 1 },
});
