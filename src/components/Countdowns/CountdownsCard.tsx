import { useNavigation } from '@react-navigation/native';

import { findFeaturedCountdown } from '../../domain/areas/countdowns/queries';
import { useDataQuery } from '../../hooks/useDataQuery';
import { AreaCard, NothingYet } from '../Areas/AreaCard';
import { QueryContent } from '../UI/QueryContent';
import { Typography } from '../UI/Typography';
import { DayCount } from './DayCount';

export function CountdownsCard() {
  const navigation = useNavigation();
  const query = useDataQuery(['countdowns', 'card'], findFeaturedCountdown);
  return (
    <AreaCard area="countdowns">
      <QueryContent query={query} variant="inline">
        {(countdown) =>
          countdown ? (
            <>
              <DayCount countdown={countdown} size="display" alignment="flex-start" />
              <Typography variant="label" numberOfLines={2}>
                {countdown.title}
              </Typography>
            </>
          ) : (
            <NothingYet area="countdowns" onAdd={() => navigation.navigate('CountdownForm')} />
          )
        }
      </QueryContent>
    </AreaCard>
  );
}
