import { createContext, useCallback, useRef } from 'react';
import type {
  LayoutChangeEvent,
  NativeScrollEvent,
  NativeSyntheticEvent,
  ScrollView,
  View,
} from 'react-native';

import { space } from '../theme/measurements';

/** Scrolls the enclosing sheet until the view is visible. Outside a sheet it does nothing. */
export const ScrollToFieldContext = createContext<(view: View | null) => void>(() => undefined);

/**
 * Keeps the field that was last focused or refused in view, also while the keyboard shrinks the scroll view.
 * `contentRef` belongs on the scroll view's only child.
 */
export function useFieldScroll() {
  const scrollViewRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);
  const currentField = useRef<View>(null);
  const viewport = useRef({ offset: 0, height: Infinity });

  const scrollToField = useCallback((view: View | null) => {
    currentField.current = view;
    if (!contentRef.current) return;
    view?.measureLayout(contentRef.current, (_left, top, _width, fieldHeight) => {
      const { offset, height } = viewport.current;
      const minOffset = top + fieldHeight + space.md - height;
      const nextOffset = Math.min(Math.max(offset, minOffset), top);
      if (nextOffset !== offset) scrollViewRef.current?.scrollTo({ y: nextOffset, animated: false });
    });
  }, []);

  const scrollViewProps = {
    ref: scrollViewRef,
    scrollEventThrottle: 16,
    onScroll({ nativeEvent }: NativeSyntheticEvent<NativeScrollEvent>) {
      viewport.current.offset = nativeEvent.contentOffset.y;
    },
    onLayout({ nativeEvent: { layout } }: LayoutChangeEvent) {
      const hasShrunk = layout.height < viewport.current.height;
      viewport.current.height = layout.height;
      if (hasShrunk) scrollToField(currentField.current);
    },
  };
  return { scrollViewProps, contentRef, scrollToField };
}
