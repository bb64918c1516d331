import { StyleSheet, View } from 'react-native';

import { space } from '../../theme/measurements';
import { tintColor } from '../../theme/palettes';
import { ChartLabels } from './ChartLabels';

export interface BarChartProps {
  values: readonly number[];
  /** One per bar, or fewer to spread from the first bar to the last. */
  labels?: readonly string[];
  color: string;
  /** Drawn in the full colour while the rest are tinted. Defaults to the last bar. */
  highlightedIndex?: number;
  height?: number;
  /** The chart's content in words. */
  accessibilityLabel: string;
}

const MIN_BAR_HEIGHT = 3;

export function BarChart({
  values,
  labels = [],
  color,
  highlightedIndex = values.length - 1,
  height = 72,
  accessibilityLabel,
}: BarChartProps) {
  const maximum = Math.max(...values, Number.EPSILON);
  const gap = values.length > 14 ? 2 : space.sm;
  return (
    <View accessible role="img" aria-label={accessibilityLabel} style={styles.chart}>
      <View style={[styles.bars, { height, gap }]}>
        {values.map((value, index) => (
          <View
            key={index}
            style={[
              styles.bar,
              {
                height: Math.max(MIN_BAR_HEIGHT, (value / maximum) * height),
                backgroundColor: index === highlightedIndex ? color : tintColor(color, 0.3),
              },
            ]}
          />
        ))}
      </View>
      <ChartLabels labels={labels} columnGap={labels.length === values.length ? gap : undefined} />
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { gap: space.sm },
  bars: { flexDirection: 'row', alignItems: 'flex-end' },
  bar: { flex: 1, borderRadius: 6 },
});
