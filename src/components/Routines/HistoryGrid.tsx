import { useState } from 'react';
import { View } from 'react-native';

import type { RoutineHistory } from '../../domain/areas/routines/queries';
import { isScheduledOn } from '../../domain/areas/routines/schedule';
import {
  addMonths,
  getMonthRange,
  getMonthStart,
  getWeekRange,
  listDates,
  splitLocalDate,
  type LocalDate,
} from '../../domain/dates/localDate';
import { useEnvironment } from '../../hooks/useEnvironment';
import { useServices } from '../../hooks/useRuntime';
import { cornerRadius, MIN_TOUCH_SIZE, space } from '../../theme/measurements';
import { tintColor } from '../../theme/palettes';
import { createStyleHook } from '../../theme/theme';
import { splitIntoChunks } from '../../utils/collections';
import { capitalizeText } from '../../utils/text';
import { Card } from '../UI/Card';
import { ChartLabels } from '../UI/ChartLabels';
import { IconButton } from '../UI/IconButton';
import { Touchable } from '../UI/Touchable';
import { Typography } from '../UI/Typography';
import { useRoutineLog } from './routineHooks';

function DayCell({ date, history: { routine, logDates } }: { date: LocalDate; history: RoutineHistory }) {
  const { formatter, today } = useEnvironment();
  const { haptics } = useServices();
  const styles = useStyles();
  const setLogged = useRoutineLog(routine);
  const isLogged = logDates.includes(date);

  function handlePress() {
    haptics.playSelection();
    void setLogged(date, !isLogged);
  }

  return (
    <Touchable
      role="checkbox"
      aria-label={formatter.formatDate(date, 'weekdayLong')}
      aria-checked={isLogged}
      disabled={date > today && !isLogged}
      onPress={handlePress}
      style={styles.cell}
    >
      <View style={[styles.day, date === today && styles.today, isLogged && styles.logged]}>
        <Typography
          variant="label"
          weight={isLogged ? 'semibold' : 'regular'}
          tone={isLogged || isScheduledOn(routine.schedule, date) ? 'text' : 'secondaryText'}
          isTabular
          maxFontSizeMultiplier={1.3}
        >
          {splitLocalDate(date).day}
        </Typography>
      </View>
    </Touchable>
  );
}

/** One month of logs. A tap on today or an earlier day logs or unlogs it. */
export function HistoryGrid({ history }: { history: RoutineHistory }) {
  const { t, formatter, today, firstWeekday } = useEnvironment();
  const styles = useStyles();
  const [monthStart, setMonthStart] = useState(getMonthStart(today));
  const dates = listDates({
    from: getWeekRange(monthStart, firstWeekday).from,
    to: getWeekRange(getMonthRange(monthStart).to, firstWeekday).to,
  });

  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        <Typography role="heading" weight="semibold" style={styles.month}>
          {capitalizeText(formatter.formatDate(monthStart, 'monthWithYear'))}
        </Typography>
        <IconButton
          icon="chevron-back"
          variant="subtle"
          accessibilityLabel={t('routines.previousMonth')}
          onPress={() => setMonthStart(addMonths(monthStart, -1))}
        />
        <IconButton
          icon="chevron-forward"
          variant="subtle"
          accessibilityLabel={t('routines.nextMonth')}
          isDisabled={monthStart >= getMonthStart(today)}
          onPress={() => setMonthStart(addMonths(monthStart, 1))}
        />
      </View>
      <View aria-hidden>
        <ChartLabels
          labels={dates.slice(0, 7).map((date) => formatter.formatDate(date, 'weekdayInitial'))}
          columnGap={0}
        />
      </View>
      {splitIntoChunks(dates, 7).map((week) => (
        <View key={week[0]} style={styles.week}>
          {week.map((date) =>
            getMonthStart(date) === monthStart ? (
              <DayCell key={date} date={date} history={history} />
            ) : (
              <View key={date} style={styles.cell} />
            ),
          )}
        </View>
      ))}
      <Typography variant="caption" tone="secondaryText" isCentered style={styles.hint}>
        {t('routines.historyHint')}
      </Typography>
    </Card>
  );
}

const useStyles = createStyleHook((palette) => ({
  card: { padding: space.xs, gap: 0 },
  header: { flexDirection: 'row', alignItems: 'center', paddingLeft: space.md },
  month: { flex: 1 },
  week: { flexDirection: 'row' },
  cell: { flex: 1, minHeight: MIN_TOUCH_SIZE, alignItems: 'center', justifyContent: 'center' },
  day: {
    width: 36,
    height: 36,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: cornerRadius.full,
  },
  today: { borderWidth: 1.5, borderStyle: 'dashed', borderColor: palette.control },
  logged: {
    borderWidth: 1.5,
    borderStyle: 'solid',
    borderColor: palette.areas.routines,
    backgroundColor: tintColor(palette.areas.routines, 0.2),
  },
  hint: { padding: space.sm },
}));
