import { useEffect, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedProps, useSharedValue, withTiming } from 'react-native-reanimated';
import Svg, { Circle } from 'react-native-svg';

import { MOTION_DURATION_MS } from '../../theme/measurements';
import { tintColor } from '../../theme/palettes';
import type { ProgressProps } from './ProgressBar';

const AnimatedCircle = Animated.createAnimatedComponent(Circle);

export interface ProgressRingProps extends Omit<ProgressProps, 'accessibilityLabel'> {
  size: number;
  thickness: number;
  /** Centred inside the ring: a figure, or a smaller ring. */
  children?: ReactNode;
}

/** Decorative: the parent states the figure in text. */
export function ProgressRing({ progress, color, size, thickness, children }: ProgressRingProps) {
  const center = size / 2;
  const radius = center - thickness / 2;
  const circumference = 2 * Math.PI * radius;
  const drawnProgress = useSharedValue(0);
  const arcProps = useAnimatedProps(() => ({ strokeDashoffset: circumference * (1 - drawnProgress.get()) }));
  useEffect(
    () => drawnProgress.set(withTiming(Math.min(1, progress), { duration: MOTION_DURATION_MS })),
    [drawnProgress, progress],
  );

  const circle = { cx: center, cy: center, r: radius, strokeWidth: thickness, fill: 'none' };
  return (
    <View style={[styles.frame, { width: size, height: size }]}>
      <View aria-hidden style={[StyleSheet.absoluteFill, styles.startAtTop]}>
        <Svg width={size} height={size}>
          <Circle {...circle} stroke={tintColor(color, 0.18)} />
          {progress > 0 && (
            <AnimatedCircle
              {...circle}
              stroke={color}
              strokeLinecap="round"
              strokeDasharray={circumference}
              animatedProps={arcProps}
            />
          )}
        </Svg>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { alignItems: 'center', justifyContent: 'center' },
  startAtTop: { transform: [{ rotate: '-90deg' }] },
});
