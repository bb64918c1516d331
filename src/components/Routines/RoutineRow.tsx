import { View } from 'react-native';

import { describeStreak, type RoutineHistory } from '../../domain/areas/routines/queries';
import { getWeekRange, listDates, type LocalDate } from '../../domain/dates/localDate';
import { useDeleteRecord } from '../../hooks/useDeleteRecord';
import { useEnvironment } from '../../hooks/useEnvironment';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { useOpenRecord } from '../../hooks/useOpenDestination';
import { cornerRadius } from '../../theme/measurements';
import { tintColor } from '../../theme/palettes';
import { createStyleHook } from '../../theme/theme';
import { CheckCircle } from '../UI/CheckCircle';
import { memoByValue } from '../UI/memoByValue';
import { Row } from '../UI/Row';
import { SwipeActions } from '../UI/SwipeActions';
import { Typography } from '../UI/Typography';
import { useRoutineDeletionText, useRoutineLog } from './routineHooks';

/** The current week at a glance. Decorative: the detail screen has the same days as controls. */
function WeekStrip({ logDates }: { logDates: readonly LocalDate[] }) {
  const { formatter, today, firstWeekday } = useEnvironment();
  const styles = useStyles();
  return (
    <View aria-hidden style={styles.week}>
      {listDates(getWeekRange(today, firstWeekday)).map((date) => (
        <View key={date} style={styles.day}>
          <View style={[styles.dot, logDates.includes(date) && styles.loggedDot]} />
          <Typography
            variant="micro"
            tone={date === today ? 'text' : 'secondaryText'}
            weight={date === today ? 'bold' : 'regular'}
            maxFontSizeMultiplier={1}
          >
            {formatter.formatDate(date, 'weekdayInitial')}
          </Typography>
        </View>
      ))}
    </View>
  );
}

export const RoutineRow = memoByValue(function RoutineRow({ routine, logDates, streaks }: RoutineHistory) {
  const environment = useEnvironment();
  const { t, today } = environment;
  const openRecord = useOpenRecord();
  const deleteRecord = useDeleteRecord();
  const deletionText = useRoutineDeletionText(logDates.length);
  const setLogged = useRoutineLog(routine);
  const isLargeText = useIsLargeText();
  const isDone = logDates.includes(today);
  return (
    <SwipeActions
      onComplete={isDone ? undefined : () => setLogged(today, true)}
      onDelete={() => deleteRecord(routine, deletionText)}
    >
      <Row
        title={routine.title}
        subtitle={
          streaks.current > 0
            ? describeStreak(environment, routine, streaks.current)
            : t(`routines.schedules.${routine.schedule}`)
        }
        leadingControl={
          <CheckCircle
            accessibilityLabel={routine.title}
            isChecked={isDone}
            onChange={(isChecked) => setLogged(today, isChecked)}
          />
        }
        trailingControl={!isLargeText && <WeekStrip logDates={logDates} />}
        onPress={() => openRecord(routine)}
      />
    </SwipeActions>
  );
});

const useStyles = createStyleHook((palette) => ({
  week: { flexDirection: 'row' },
  day: { width: 14, alignItems: 'center', gap: 3 },
  dot: {
    width: 10,
    height: 10,
    borderRadius: cornerRadius.full,
    backgroundColor: tintColor(palette.areas.routines, 0.18),
  },
  loggedDot: { backgroundColor: palette.areas.routines },
}));
