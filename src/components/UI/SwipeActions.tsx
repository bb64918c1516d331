import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { MOTION_DURATION_MS } from '../../theme/measurements';
import { createStyleHook, usePalette } from '../../theme/theme';
import { Icon } from './Icon';

const ACTION_WIDTH = 88;
const TRIGGER_DISTANCE = 72;
const ACTIVATION_DISTANCE = 16;

export interface SwipeActionsProps {
  /** Swipe right. */
  onComplete?(): void;
  /** Swipe left. */
  onDelete?(): void;
  children: ReactNode;
}

function ActionBackground() {
  const styles = useStyles();
  const palette = usePalette();
  return (
    <View aria-hidden style={[StyleSheet.absoluteFill, styles.actions]}>
      <View style={[styles.action, styles.complete]}>
        <Icon name="checkmark" color={palette.onPrimary} />
      </View>
      <View style={[styles.action, styles.delete]}>
        <Icon name="trash-outline" color={palette.onAccent} />
      </View>
    </View>
  );
}

/**
 * A shortcut only: each action also needs a visible control. One gesture per row, because the
 * library's Swipeable costs more to mount than the row itself.
 */
export function SwipeActions({ onComplete, onDelete, children }: SwipeActionsProps) {
  const styles = useStyles();
  const [isSwiping, setIsSwiping] = useState(false);
  const offset = useSharedValue(0);
  const position = useAnimatedStyle(() => ({ transform: [{ translateX: offset.get() }] }));
  const minOffset = onDelete ? -ACTION_WIDTH : 0;
  const maxOffset = onComplete ? ACTION_WIDTH : 0;

  function runAction(distance: number) {
    if (distance >= TRIGGER_DISTANCE) onComplete?.();
    if (distance <= -TRIGGER_DISTANCE) onDelete?.();
  }

  // Without `onComplete` a swipe to the right is left to the screen's swipe-back gesture.
  const swipe = Gesture.Pan()
    .activeOffsetX(onComplete ? [-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE] : -ACTIVATION_DISTANCE)
    .failOffsetY([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
    .onStart(() => scheduleOnRN(setIsSwiping, true))
    .onUpdate(({ translationX }) => offset.set(Math.min(maxOffset, Math.max(minOffset, translationX))))
    .onEnd(({ translationX }, isSuccessful) => {
      if (isSuccessful) scheduleOnRN(runAction, translationX);
      offset.set(withTiming(0, { duration: MOTION_DURATION_MS }, () => scheduleOnRN(setIsSwiping, false)));
    });

  return (
    <View>
      {isSwiping && <ActionBackground />}
      <GestureDetector gesture={swipe} touchAction="pan-y">
        <Animated.View style={[styles.content, position]}>{children}</Animated.View>
      </GestureDetector>
    </View>
  );
}

const useStyles = createStyleHook((palette) => ({
  content: { backgroundColor: palette.card },
  actions: { flexDirection: 'row', justifyContent: 'space-between' },
  action: { width: ACTION_WIDTH, alignItems: 'center', justifyContent: 'center' },
  complete: { backgroundColor: palette.primary },
  delete: { backgroundColor: palette.destructiveFill },
}));
