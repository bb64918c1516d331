import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Calendar, CalendarProvider, WeekCalendar } from 'react-native-calendars';
import { Directions, Gesture, GestureDetector } from 'react-native-gesture-handler';

import { shiftByPages, type CalendarMode } from '../../domain/areas/calendar/calendarViews';
import { getMonthStart, getWeekRange, listDates, splitLocalDate } from '../../domain/dates/localDate';
import { useEnvironment } from '../../hooks/useEnvironment';
import { space } from '../../theme/measurements';
import { capitalizeText } from '../../utils/text';
import { Button } from '../UI/Button';
import { IconButton } from '../UI/IconButton';
import { Typography } from '../UI/Typography';
import {
  DAY_CELL_HEIGHT,
  DayCell,
  DaySelectionContext,
  MAX_GRID_FONT_SCALE,
  type DaySelection,
} from './DayCell';

// The library reads its theme once, so every colour that follows the palette is drawn by `DayCell`.
const GRID_THEME = { calendarBackground: 'transparent', weekVerticalMargin: 0 };

type GridProps = Pick<DaySelection, 'selectedDate' | 'onSelect'>;

const NoHeader = () => null;

function MonthGrid({ selectedDate, onSelect }: GridProps) {
  const { firstWeekday } = useEnvironment();
  const monthStart = getMonthStart(selectedDate);
  const createSwipe = (direction: Directions, pageCount: number) =>
    Gesture.Fling()
      .direction(direction)
      .runOnJS(true)
      .onStart(() => onSelect(shiftByPages('month', selectedDate, pageCount)));
  return (
    <GestureDetector
      gesture={Gesture.Race(createSwipe(Directions.LEFT, 1), createSwipe(Directions.RIGHT, -1))}
    >
      <View collapsable={false}>
        <Calendar
          key={monthStart}
          current={monthStart}
          firstDay={firstWeekday}
          hideExtraDays
          customHeader={NoHeader}
          dayComponent={DayCell}
          theme={GRID_THEME}
          style={styles.flush}
        />
      </View>
    </GestureDetector>
  );
}

function WeekGrid({ selectedDate, onSelect }: GridProps) {
  const { firstWeekday } = useEnvironment();
  const [width, setWidth] = useState(0);
  // The library lays out 50 weeks either way, once, so it is mounted again in each half of a year.
  const { year, month } = splitLocalDate(selectedDate);
  return (
    <View style={styles.week} onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width || width)}>
      {width > 0 && (
        <CalendarProvider key={`${width}:${year}:${month > 6}`} date={selectedDate} onDateChanged={onSelect}>
          <WeekCalendar
            firstDay={firstWeekday}
            calendarWidth={width}
            calendarHeight={DAY_CELL_HEIGHT}
            hideDayNames
            allowShadow={false}
            dayComponent={DayCell}
            theme={GRID_THEME}
            style={styles.flush}
          />
        </CalendarProvider>
      )}
    </View>
  );
}

/** The month's name, the paging buttons and a month or a week of days. */
export function DateGrid({ mode, ...selection }: DaySelection & { mode: CalendarMode }) {
  const { t, formatter, today, firstWeekday } = useEnvironment();
  const { selectedDate, onSelect } = selection;
  const Grid = mode === 'month' ? MonthGrid : WeekGrid;
  const monthName = capitalizeText(formatter.formatDate(selectedDate, 'month'));
  return (
    <View>
      <View style={styles.header}>
        <Typography
          role="heading"
          variant="heading"
          maxFontSizeMultiplier={MAX_GRID_FONT_SCALE}
          style={styles.title}
        >
          {`${monthName} ${splitLocalDate(selectedDate).year}`}
        </Typography>
        {selectedDate !== today && (
          <Button
            label={formatter.formatDay(today)}
            accessibilityLabel={t('calendar.goToToday')}
            variant="muted"
            size="small"
            onPress={() => onSelect(today)}
          />
        )}
        <IconButton
          icon="chevron-back"
          variant="plain"
          accessibilityLabel={t(`calendar.previous.${mode}`)}
          onPress={() => onSelect(shiftByPages(mode, selectedDate, -1))}
        />
        <IconButton
          icon="chevron-forward"
          variant="plain"
          accessibilityLabel={t(`calendar.next.${mode}`)}
          onPress={() => onSelect(shiftByPages(mode, selectedDate, 1))}
        />
      </View>
      <View aria-hidden style={styles.weekdays}>
        {listDates(getWeekRange(today, firstWeekday)).map((date) => (
          <Typography
            key={date}
            variant="caption"
            tone="secondaryText"
            isCentered
            maxFontSizeMultiplier={MAX_GRID_FONT_SCALE}
            style={styles.weekday}
          >
            {formatter.formatDate(date, 'weekdayInitial')}
          </Typography>
        ))}
      </View>
      <DaySelectionContext value={selection}>
        <Grid selectedDate={selectedDate} onSelect={onSelect} />
      </DaySelectionContext>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', marginRight: -space.xs },
  title: { flex: 1, paddingLeft: 2 },
  weekdays: { flexDirection: 'row', paddingVertical: space.xs },
  weekday: { flex: 1 },
  week: { height: DAY_CELL_HEIGHT },
  flush: { paddingLeft: 0, paddingRight: 0, marginTop: 0, marginBottom: 0 },
});
