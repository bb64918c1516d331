import { StyleSheet, View } from 'react-native';

import type { DeviceCalendar } from '../../domain/areas/calendar/types';
import { cornerRadius } from '../../theme/measurements';
import { usePalette } from '../../theme/theme';

export interface CalendarMarkProps {
  calendar: DeviceCalendar | undefined;
  /** `line` marks an event inside a card; `bar` and `dot` take the place of a row's icon. */
  variant: 'line' | 'bar' | 'dot';
}

/** A calendar's own colour. */
export function CalendarMark({ calendar, variant }: CalendarMarkProps) {
  const palette = usePalette();
  const backgroundColor = calendar?.color ?? palette.areas.calendar;
  return (
    <View style={variant !== 'line' && styles.iconSlot}>
      <View style={[styles.mark, styles[variant], { backgroundColor }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  iconSlot: { width: 28, alignItems: 'center' },
  mark: { borderRadius: cornerRadius.full },
  line: { width: 3, height: 20 },
  bar: { width: 4, height: 32 },
  dot: { width: 14, height: 14 },
});
