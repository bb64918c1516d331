import { createContext, useContext } from 'react';
import { View } from 'react-native';
import type { DateData } from 'react-native-calendars';

import { splitLocalDate, type LocalDate } from '../../domain/dates/localDate';
import { useEnvironment } from '../../hooks/useEnvironment';
import { cornerRadius } from '../../theme/measurements';
import { createStyleHook, usePalette } from '../../theme/theme';
import { memoByValue } from '../UI/memoByValue';
import { Touchable } from '../UI/Touchable';
import { Typography } from '../UI/Typography';

export const DAY_CELL_HEIGHT = 46;
const MAX_DOT_COUNT = 3;
// Seven cells have to fit across the narrowest phone.
export const MAX_GRID_FONT_SCALE = 1.3;

export interface DaySelection {
  selectedDate: LocalDate;
  /** One colour for each item of the date. */
  colorsByDate: ReadonlyMap<LocalDate, readonly string[]>;
  onSelect(date: LocalDate): void;
}

/** The library memoizes its cells and passes them no custom props, so they read their state from here. */
export const DaySelectionContext = createContext<DaySelection | null>(null);

interface DayButtonProps extends Pick<DaySelection, 'onSelect'> {
  date: LocalDate;
  colors: readonly string[];
  isSelected: boolean;
}

const DayButton = memoByValue(function DayButton({ date, colors, isSelected, onSelect }: DayButtonProps) {
  const { t, formatter, today } = useEnvironment();
  const styles = useStyles();
  const palette = usePalette();
  const isToday = date === today;
  const labelParts = [
    isToday && formatter.formatDay(date),
    formatter.formatDate(date, 'weekdayLong'),
    colors.length > 0 && t('calendar.itemCount', { count: colors.length }),
  ];
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      aria-label={labelParts.filter(Boolean).join(', ')}
      onPress={() => onSelect(date)}
      style={styles.target}
    >
      <View style={[styles.cell, isToday && styles.today, isSelected && styles.selected]}>
        <Typography
          tone={isSelected ? 'onPrimary' : 'text'}
          weight={isSelected || isToday ? 'semibold' : 'regular'}
          maxFontSizeMultiplier={MAX_GRID_FONT_SCALE}
          isTabular
        >
          {splitLocalDate(date).day}
        </Typography>
        <View style={styles.dots}>
          {[...new Set(colors)].slice(0, MAX_DOT_COUNT).map((color) => (
            <View
              key={color}
              style={[styles.dot, { backgroundColor: isSelected ? palette.onPrimary : color }]}
            />
          ))}
        </View>
      </View>
    </Touchable>
  );
});

export function DayCell({ date: dateData }: { date?: DateData }) {
  const selection = useContext(DaySelectionContext);
  if (!selection || !dateData) return null;
  const date = dateData.dateString;
  return (
    <DayButton
      date={date}
      colors={selection.colorsByDate.get(date) ?? []}
      isSelected={date === selection.selectedDate}
      onSelect={selection.onSelect}
    />
  );
}

const useStyles = createStyleHook((palette) => ({
  target: { alignSelf: 'stretch', height: DAY_CELL_HEIGHT, alignItems: 'center', justifyContent: 'center' },
  cell: {
    width: '100%',
    maxWidth: 44,
    height: 42,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 14,
  },
  today: { backgroundColor: palette.outline },
  selected: { backgroundColor: palette.primary },
  dots: { height: 5, flexDirection: 'row', gap: 3, marginTop: 1 },
  dot: { width: 5, height: 5, borderRadius: cornerRadius.full },
}));
