import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withDelay, withTiming } from 'react-native-reanimated';

import { CheckCircle } from './CheckCircle';
import { Row, type RowProps } from './Row';

const FILL_MS = 110;
const COLLAPSE_MS = 140;

export interface CheckOffRowProps extends Omit<RowProps, 'leadingControl' | 'icon' | 'area'> {
  /** Resolves to false when the write failed; the row then returns. */
  onCheckOff(): Promise<boolean>;
}

/** A row that fills, collapses and leaves its list. Its `key` must name the occurrence. */
export function CheckOffRow({ onCheckOff, ...rowProps }: CheckOffRowProps) {
  const [isChecked, setIsChecked] = useState(false);
  const height = useSharedValue(0);
  const collapse = useSharedValue(0);
  const collapseStyle = useAnimatedStyle(() => ({
    opacity: 1 - collapse.get(),
    marginBottom: -height.get() * collapse.get(),
  }));

  function checkOff() {
    if (isChecked) return;
    setIsChecked(true);
    collapse.set(withDelay(FILL_MS, withTiming(1, { duration: COLLAPSE_MS })));
    setTimeout(async () => {
      if (await onCheckOff()) return;
      setIsChecked(false);
      collapse.set(0);
    }, FILL_MS + COLLAPSE_MS);
  }

  return (
    <View style={styles.clip}>
      <Animated.View
        style={collapseStyle}
        onLayout={({ nativeEvent }) => height.set(nativeEvent.layout.height)}
      >
        <Row
          {...rowProps}
          leadingControl={
            <CheckCircle accessibilityLabel={rowProps.title} isChecked={isChecked} onChange={checkOff} />
          }
        />
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  clip: { overflow: 'hidden' },
});
