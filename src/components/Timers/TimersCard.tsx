import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';

import type { Timer } from '../../domain/areas/timers/commands';
import { describeTimerState, getTimerName } from '../../domain/areas/timers/countdown';
import { findFeaturedTimer } from '../../domain/areas/timers/queries';
import { useDataQuery } from '../../hooks/useDataQuery';
import { useEnvironment } from '../../hooks/useEnvironment';
import { MIN_TOUCH_SIZE } from '../../theme/measurements';
import { AreaCard, NothingYet } from '../Areas/AreaCard';
import { CardHeadline } from '../Areas/CardHeadline';
import { QueryContent } from '../UI/QueryContent';
import { Inline } from '../UI/Stack';
import { TimerDigits } from './TimerClock';
import { TimerRingButton } from './TimerRingButton';

// From an hour on, the digits only fit beside the ring in smaller type.
const HOUR_SEC = 3600;

function FeaturedTimer({ timer }: { timer: Timer }) {
  const environment = useEnvironment();
  return (
    <>
      <Inline gap="xs" style={styles.clock}>
        <TimerDigits timer={timer} variant={timer.durationSec < HOUR_SEC ? 'title' : 'heading'} />
        <TimerRingButton timer={timer} size={MIN_TOUCH_SIZE} />
      </Inline>
      <CardHeadline
        title={getTimerName(environment, timer)}
        caption={describeTimerState(environment, timer)}
      />
    </>
  );
}

export function TimersCard() {
  const navigation = useNavigation();
  const query = useDataQuery(['timers', 'card'], findFeaturedTimer);
  return (
    <AreaCard area="timers">
      <QueryContent query={query} variant="inline">
        {(timer) =>
          timer ? (
            <FeaturedTimer timer={timer} />
          ) : (
            <NothingYet area="timers" onAdd={() => navigation.navigate('TimerForm')} />
          )
        }
      </QueryContent>
    </AreaCard>
  );
}

const styles = StyleSheet.create({
  clock: { justifyContent: 'space-between', alignItems: 'center' },
});
