import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import type { Timer } from '../../domain/areas/timers/commands';
import { getTimerName } from '../../domain/areas/timers/countdown';
import { findFeaturedTimer } from '../../domain/areas/timers/queries';
import { useDataQuery } from '../../hooks/useDataQuery';
import { useEnvironment } from '../../hooks/useEnvironment';
import { MIN_TOUCH_SIZE, space } from '../../theme/measurements';
import { joinDetails } from '../../utils/text';
import { AreaCard, NothingYet } from '../Areas/AreaCard';
import { QueryContent } from '../UI/QueryContent';
import { Inline } from '../UI/Stack';
import { Typography } from '../UI/Typography';
import { TimerDigits } from './TimerClock';
import { TimerRingButton } from './TimerRingButton';

function FeaturedTimer({ timer }: { timer: Timer }) {
  const environment = useEnvironment();
  const isStateShown = timer.state === 'paused' || timer.state === 'finished';
  return (
    <Inline gap="xs" style={styles.clock}>
      <View style={styles.text}>
        <TimerDigits timer={timer} variant="title" />
        <Typography variant="caption" tone="secondaryText" numberOfLines={2}>
          {joinDetails(
            getTimerName(environment, timer),
            isStateShown && environment.t(`timers.states.${timer.state}`),
          )}
        </Typography>
      </View>
      <TimerRingButton timer={timer} size={MIN_TOUCH_SIZE} />
    </Inline>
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
  clock: { justifyContent: 'space-between', rowGap: space.sm },
  text: { maxWidth: '100%', gap: space.xs },
});
