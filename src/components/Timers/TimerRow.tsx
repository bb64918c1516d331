import { StyleSheet, View } from 'react-native';

import type { Timer } from '../../domain/areas/timers/commands';
import { describeTimerState, formatTimerLength, getTimerName } from '../../domain/areas/timers/countdown';
import { isTimerActive } from '../../domain/areas/timers/schema';
import { useDeleteRecord } from '../../hooks/useDeleteRecord';
import { useEnvironment } from '../../hooks/useEnvironment';
import { useOpenRecord } from '../../hooks/useOpenDestination';
import { space } from '../../theme/measurements';
import { joinDetails } from '../../utils/text';
import { IconButton } from '../UI/IconButton';
import { memoByValue } from '../UI/memoByValue';
import { Row } from '../UI/Row';
import { SwipeActions } from '../UI/SwipeActions';
import { Touchable } from '../UI/Touchable';
import { Typography } from '../UI/Typography';
import { TimerDigits } from './TimerClock';
import { TimerRingButton } from './TimerRingButton';
import { useTimerControls } from './useTimerControls';

function ActiveTimerRow({ timer }: { timer: Timer }) {
  const environment = useEnvironment();
  const openRecord = useOpenRecord();
  const { reset } = useTimerControls(timer);
  return (
    <View style={styles.row}>
      <Touchable onPress={() => openRecord(timer)} style={styles.text}>
        <Typography variant="label" numberOfLines={2}>
          {getTimerName(environment, timer)}
        </Typography>
        <TimerDigits timer={timer} variant="display" />
        <Typography variant="caption" tone="secondaryText">
          {describeTimerState(environment, timer)}
        </Typography>
      </Touchable>
      <IconButton {...reset} />
      <TimerRingButton timer={timer} size={64} />
    </View>
  );
}

function StoppedTimerRow({ timer }: { timer: Timer }) {
  const environment = useEnvironment();
  const openRecord = useOpenRecord();
  const { primary } = useTimerControls(timer);
  return (
    <Row
      area="timers"
      title={getTimerName(environment, timer)}
      subtitle={joinDetails(
        timer.label && formatTimerLength(environment, timer.durationSec),
        timer.state === 'finished' && describeTimerState(environment, timer),
      )}
      trailingControl={<IconButton {...primary} />}
      onPress={() => openRecord(timer)}
    />
  );
}

export const TimerRow = memoByValue(function TimerRow({ timer }: { timer: Timer }) {
  const { t } = useEnvironment();
  const deleteRecord = useDeleteRecord();
  return (
    <SwipeActions onDelete={() => deleteRecord(timer, { message: t('timers.deleted') })}>
      {isTimerActive(timer) ? <ActiveTimerRow timer={timer} /> : <StoppedTimerRow timer={timer} />}
    </SwipeActions>
  );
});

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.sm, paddingHorizontal: space.lg },
  text: { flex: 1, paddingVertical: space.md },
});
