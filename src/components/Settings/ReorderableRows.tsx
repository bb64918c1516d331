import { useState, type ReactNode } from 'react';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';

import { useServices } from '../../hooks/useRuntime';
import { MIN_ROW_HEIGHT, MOTION_DURATION_MS } from '../../theme/measurements';
import { createStyleHook } from '../../theme/theme';
import { RowGroup } from '../UI/RowGroup';

const LONG_PRESS_MS = 250;
const SEPARATOR_HEIGHT = 1;

interface Drag {
  fromIndex: number;
  toIndex: number;
  offset: number;
}

interface DraggableRowProps {
  index: number;
  rowCount: number;
  /** Shared by the rows, so that the others make room. Null while no row is held. */
  drag: SharedValue<Drag | null>;
  onDrop(toIndex: number): void;
  children: ReactNode;
}

/** -1 or 1 for a row that the dragged row has passed, and otherwise 0. */
function getShiftDirection(index: number, { fromIndex, toIndex }: Drag): number {
  'worklet';
  if (index > fromIndex && index <= toIndex) return -1;
  return index < fromIndex && index >= toIndex ? 1 : 0;
}

function DraggableRow({ index, rowCount, drag, onDrop, children }: DraggableRowProps) {
  const styles = useStyles();
  const { haptics } = useServices();
  const [height, setHeight] = useState(MIN_ROW_HEIGHT);
  const [isHeld, setIsHeld] = useState(false);
  const rowPitch = height + SEPARATOR_HEIGHT;

  function buildDrag(translationY: number): Drag {
    const offset = Math.min(Math.max(translationY, -index * rowPitch), (rowCount - 1 - index) * rowPitch);
    return { fromIndex: index, toIndex: index + Math.round(offset / rowPitch), offset };
  }

  const pan = Gesture.Pan()
    .runOnJS(true)
    .activateAfterLongPress(LONG_PRESS_MS)
    .onStart(() => {
      haptics.playSelection();
      setIsHeld(true);
    })
    .onUpdate(({ translationY }) => drag.set(buildDrag(translationY)))
    .onEnd(({ translationY }, isCompleted) => {
      if (isCompleted) onDrop(buildDrag(translationY).toIndex);
      drag.set(null);
      setIsHeld(false);
    });

  const position = useAnimatedStyle(() => {
    const current = drag.get();
    if (current === null) return { transform: [{ translateY: 0 }] };
    if (current.fromIndex === index) return { transform: [{ translateY: current.offset }] };
    const shift = getShiftDirection(index, current) * rowPitch;
    return { transform: [{ translateY: withTiming(shift, { duration: MOTION_DURATION_MS }) }] };
  });

  return (
    <GestureDetector gesture={pan} touchAction="pan-y">
      <Animated.View
        onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}
        style={[isHeld && styles.heldRow, position]}
      >
        {children}
      </Animated.View>
    </GestureDetector>
  );
}

export interface ReorderableRowsProps<Item extends string> {
  items: readonly Item[];
  /** Every row must have the same height. */
  renderItem(item: Item, index: number): ReactNode;
  onMove(item: Item, toIndex: number): void;
}

/** A `RowGroup` whose rows can be dragged after a long press. */
export function ReorderableRows<Item extends string>({
  items,
  renderItem,
  onMove,
}: ReorderableRowsProps<Item>) {
  const drag = useSharedValue<Drag | null>(null);
  return (
    <RowGroup>
      {items.map((item, index) => (
        <DraggableRow
          key={item}
          index={index}
          rowCount={items.length}
          drag={drag}
          onDrop={(toIndex) => onMove(item, toIndex)}
        >
          {renderItem(item, index)}
        </DraggableRow>
      ))}
    </RowGroup>
  );
}

const useStyles = createStyleHook((palette) => ({
  heldRow: { zIndex: 1, backgroundColor: palette.muted },
}));
