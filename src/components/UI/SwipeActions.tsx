import { useRef, type ReactNode } from 'react';
import { View } from 'react-native';
import Swipeable, {
  SwipeDirection,
  type SwipeableMethods,
} from 'react-native-gesture-handler/ReanimatedSwipeable';

import { createStyleHook, usePalette } from '../../theme/theme';
import { Icon } from './Icon';

const ACTION_WIDTH = 88;

export interface SwipeActionsProps {
  /** Swipe right. */
  onComplete?(): void;
  /** Swipe left. */
  onDelete?(): void;
  children: ReactNode;
}

/** A shortcut only: each action also needs a visible control, so these are hidden from screen readers. */
export function SwipeActions({ onComplete, onDelete, children }: SwipeActionsProps) {
  const styles = useStyles();
  const palette = usePalette();
  const swipeable = useRef<SwipeableMethods>(null);

  function runAction(direction: SwipeDirection) {
    swipeable.current?.close();
    if (direction === SwipeDirection.RIGHT) onComplete?.();
    else onDelete?.();
  }

  const renderCompleteAction = () => (
    <View aria-hidden style={[styles.action, styles.complete]}>
      <Icon name="checkmark" color={palette.onPrimary} />
    </View>
  );
  const renderDeleteAction = () => (
    <View aria-hidden style={[styles.action, styles.delete]}>
      <Icon name="trash-outline" color={palette.onAccent} />
    </View>
  );

  return (
    <Swipeable
      ref={swipeable}
      leftThreshold={ACTION_WIDTH * 0.8}
      rightThreshold={ACTION_WIDTH * 0.8}
      overshootLeft={false}
      overshootRight={false}
      renderLeftActions={onComplete && renderCompleteAction}
      renderRightActions={onDelete && renderDeleteAction}
      onSwipeableOpen={runAction}
      childrenContainerStyle={styles.content}
    >
      {children}
    </Swipeable>
  );
}

const useStyles = createStyleHook((palette) => ({
  content: { backgroundColor: palette.card },
  action: { width: ACTION_WIDTH, alignItems: 'center', justifyContent: 'center' },
  complete: { backgroundColor: palette.primary },
  delete: { backgroundColor: palette.destructiveFill },
}));
