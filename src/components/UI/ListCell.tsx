import { useLayoutEffect, useRef, type ComponentProps } from 'react';
import { View } from 'react-native';

/**
 * FlashList's cell container. A layout event can arrive after the list has shrunk, and FlashList 2.0.2
 * throws for an index that it no longer has. Only the handler of the mounted cell receives the event.
 */
export function ListCell({ onLayout, ...props }: ComponentProps<typeof View>) {
  const mountedHandler = useRef<typeof onLayout>(undefined);
  useLayoutEffect(() => {
    mountedHandler.current = onLayout;
    return () => {
      mountedHandler.current = undefined;
    };
  }, [onLayout]);
  return <View {...props} onLayout={(event) => mountedHandler.current?.(event)} />;
}
