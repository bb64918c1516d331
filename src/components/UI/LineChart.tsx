import { area, curveMonotoneX, line } from 'd3-shape';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { space } from '../../theme/measurements';
import { tintColor } from '../../theme/palettes';
import { ChartLabels } from './ChartLabels';

interface ChartSeries {
  /** Evenly spaced along the x axis. */
  values: readonly number[];
  color: string;
  isFilled?: boolean;
  isDashed?: boolean;
}

export interface LineChartProps {
  series: readonly ChartSeries[];
  /** Spread from the first value to the last. */
  labels?: readonly string[];
  height?: number;
  /** The bottom of the y axis. Defaults to the smallest value. */
  minimum?: number;
  /** The chart's content in words. */
  accessibilityLabel: string;
}

const STROKE_WIDTH = 2;

export function LineChart({
  series,
  labels = [],
  height = 140,
  minimum,
  accessibilityLabel,
}: LineChartProps) {
  const [width, setWidth] = useState(0);
  const allValues = series.flatMap(({ values }) => values);
  const bottom = minimum ?? Math.min(...allValues);
  const span = Math.max(...allValues) - bottom;

  function toPoints(values: readonly number[]): [number, number][] {
    return values.map((value, index) => [
      STROKE_WIDTH + (index / Math.max(1, values.length - 1)) * (width - 2 * STROKE_WIDTH),
      STROKE_WIDTH + (span > 0 ? 1 - (value - bottom) / span : 0.5) * (height - 2 * STROKE_WIDTH),
    ]);
  }

  return (
    <View
      accessible
      role="img"
      aria-label={accessibilityLabel}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
      style={styles.chart}
    >
      <Svg width="100%" height={height}>
        {width > 0 &&
          series.flatMap(({ values, color, isFilled, isDashed }, index) => [
            isFilled && (
              <Path
                key={`area${index}`}
                d={
                  area()
                    .y1(([, y]) => y)
                    .y0(height)
                    .curve(curveMonotoneX)(toPoints(values)) ?? ''
                }
                fill={tintColor(color)}
              />
            ),
            <Path
              key={`line${index}`}
              d={line().curve(curveMonotoneX)(toPoints(values)) ?? ''}
              fill="none"
              stroke={color}
              strokeWidth={STROKE_WIDTH}
              strokeLinecap="round"
              strokeDasharray={isDashed ? '2 6' : undefined}
            />,
          ])}
      </Svg>
      <ChartLabels labels={labels} />
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { gap: space.sm },
});
