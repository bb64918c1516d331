import { StyleSheet, View } from 'react-native';

import type { Trip } from '../../domain/areas/travel/commands';
import {
  describePacking,
  describeTripTiming,
  getPackingProgress,
  getTripRange,
  getTripStatus,
} from '../../domain/areas/travel/queries';
import { countDaysBetween } from '../../domain/dates/localDate';
import { useDataQuery } from '../../hooks/useDataQuery';
import { useEnvironment } from '../../hooks/useEnvironment';
import { space } from '../../theme/measurements';
import { joinDetails } from '../../utils/text';
import { Card } from '../UI/Card';
import { Figure } from '../UI/Figure';
import { IconTile } from '../UI/IconTile';
import { Tag } from '../UI/Tag';
import { Typography } from '../UI/Typography';
import { PackingProgress } from './PackingProgress';

const STATUS_TONES = { planned: 'info', active: 'success', done: 'neutral' } as const;

/** A trip's status, countdown, dates and packing progress. `title` names it where the page does not. */
export function TripSummary({ trip, title }: { trip: Trip; title?: string }) {
  const environment = useEnvironment();
  const { t, formatter, today } = environment;
  const { data: packing } = useDataQuery(['packingProgress', trip.id], (context) =>
    getPackingProgress(context, trip.id),
  );
  const status = getTripStatus(trip, today);
  const dayCount = countDaysBetween(trip.startDate, trip.endDate) + 1;
  return (
    <Card>
      <View style={styles.heading}>
        <IconTile area="travel" />
        <View style={styles.title}>
          <Typography weight="semibold" numberOfLines={2}>
            {title ?? (trip.destination || trip.name)}
          </Typography>
        </View>
        <Tag tone={STATUS_TONES[status]} label={t(`travel.statuses.${status}`)} />
      </View>
      <Figure
        size="display"
        value={describeTripTiming(environment, trip)}
        detail={joinDetails(
          formatter.formatDateRange(getTripRange(trip)),
          t('travel.dayCount', { count: dayCount }),
          packing && describePacking(environment, packing),
        )}
      />
      {packing && <PackingProgress packing={packing} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  title: { flex: 1 },
});
