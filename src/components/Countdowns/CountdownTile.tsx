import { StyleSheet, View } from 'react-native';

import type { Countdown } from '../../domain/areas/countdowns/queries';
import { useDeleteRecord } from '../../hooks/useDeleteRecord';
import { useEnvironment } from '../../hooks/useEnvironment';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { useIsNarrowScreen } from '../../hooks/useIsNarrowScreen';
import { useOpenRecord } from '../../hooks/useOpenDestination';
import { space } from '../../theme/measurements';
import { joinDetails } from '../../utils/text';
import { Card } from '../UI/Card';
import { IconTile } from '../UI/IconTile';
import { SwipeActions } from '../UI/SwipeActions';
import { Touchable } from '../UI/Touchable';
import { Typography } from '../UI/Typography';
import { DayCount } from './DayCount';

export function CountdownTile({ countdown }: { countdown: Countdown }) {
  const { t, formatter } = useEnvironment();
  const openRecord = useOpenRecord();
  const deleteRecord = useDeleteRecord();
  const isStacked = useIsLargeText();
  const isNarrow = useIsNarrowScreen();
  const { title, targetDate, targetTime } = countdown;
  return (
    <Card style={styles.card}>
      <SwipeActions onDelete={() => deleteRecord(countdown, { message: t('countdowns.deleted') })}>
        <Touchable
          aria-label={`${title}, ${formatter.formatDayDistance(targetDate)}`}
          onPress={() => openRecord(countdown)}
          style={styles.content}
        >
          {!isNarrow && <IconTile area="countdowns" size={36} />}
          <View style={styles.text}>
            <Typography weight="semibold" numberOfLines={3}>
              {title}
            </Typography>
            <Typography variant="caption" tone="secondaryText">
              {joinDetails(
                formatter.formatCalendarDate(targetDate),
                targetTime && formatter.formatTime(targetTime),
              )}
            </Typography>
            {isStacked && <DayCount countdown={countdown} size="display" alignment="flex-start" />}
          </View>
          {!isStacked && <DayCount countdown={countdown} size="display" alignment="flex-end" />}
        </Touchable>
      </SwipeActions>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: 0, overflow: 'hidden' },
  content: { flexDirection: 'row', alignItems: 'center', gap: space.md, padding: space.lg },
  text: { flex: 1 },
});
