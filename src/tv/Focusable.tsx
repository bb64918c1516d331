import { useState, type ReactNode } from 'react';
import { Pressable, StyleSheet, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';

import { palettes } from '../theme/palettes';
import { ColorSchemeContext, useActiveScheme } from '../theme/theme';

interface FocusableProps extends Omit<PressableProps, 'children' | 'style' | 'onFocus' | 'onBlur'> {
  style?: StyleProp<ViewStyle>;
  onBlur?(): void;
  children: ReactNode | ((isFocused: boolean) => ReactNode);
}

const PRESSED_OPACITY = 0.75;

/** A focus target of the remote. While focused it is drawn in the opposite theme, so its colours keep their contrast. */
export function Focusable({ style, onBlur, children, ...props }: FocusableProps) {
  const [isFocused, setIsFocused] = useState(false);
  const scheme = useActiveScheme();
  const oppositeScheme = scheme === 'light' ? 'dark' : 'light';
  return (
    <Pressable
      {...props}
      onFocus={() => setIsFocused(true)}
      onBlur={() => {
        setIsFocused(false);
        onBlur?.();
      }}
      style={({ pressed }) => [
        styles.withoutOutline,
        style,
        isFocused && { backgroundColor: palettes[oppositeScheme].background },
        pressed && { opacity: PRESSED_OPACITY },
      ]}
    >
      <ColorSchemeContext value={isFocused ? oppositeScheme : scheme}>
        {typeof children === 'function' ? children(isFocused) : children}
      </ColorSchemeContext>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  withoutOutline: { outlineStyle: 'solid', outlineWidth: 0 },
});
