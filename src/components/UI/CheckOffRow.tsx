import { useEffect, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withDelay, withTiming } from 'react-native-reanimated';

import { CheckCircle } from './CheckCircle';
import { Row, type RowProps } from './Row';

const FILL_MS = 110;
const COLLAPSE_MS = 140;

/** Mounted only once a row is checked, so that the rows of a long list carry no animation. */
function Collapse({ children }: { children: ReactNode }) {
  const height = useSharedValue(0);
  const progress = useSharedValue(0);
  const style = useAnimatedStyle(() => ({
    opacity: 1 - progress.get(),
    marginBottom: -height.get() * progress.get(),
  }));
  useEffect(() => progress.set(withDelay(FILL_MS, withTiming(1, { duration: COLLAPSE_MS }))), [progress]);
  return (
    <View style={styles.clip}>
      <Animated.View style={style} onLayout={({ nativeEvent }) => height.set(nativeEvent.layout.height)}>
        {children}
      </Animated.View>
    </View>
  );
}

export interface CheckOffRowProps extends Omit<RowProps, 'leadingControl' | 'icon' | 'area'> {
  /** Resolves to false when the write failed; the row then returns. */
  onCheckOff(): Promise<boolean>;
}

/** A row that fills, collapses and leaves its list. Its `key` must name the occurrence. */
export function CheckOffRow({ onCheckOff, ...rowProps }: CheckOffRowProps) {
  const [isChecked, setIsChecked] = useState(false);

  function checkOff() {
    if (isChecked) return;
    setIsChecked(true);
    setTimeout(async () => {
      if (!(await onCheckOff())) setIsChecked(false);
    }, FILL_MS + COLLAPSE_MS);
  }

  const row = (
    <Row
      {...rowProps}
      leadingControl={
        <CheckCircle accessibilityLabel={rowProps.title} isChecked={isChecked} onChange={checkOff} />
      }
    />
  );
  return isChecked ? <Collapse>{row}</Collapse> : row;
}

const styles = StyleSheet.create({
  clip: { overflow: 'hidden' },
});
