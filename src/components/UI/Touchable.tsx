import { useState } from 'react';
import { Pressable, StyleSheet, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';

export interface TouchableProps extends Omit<PressableProps, 'style'> {
  style?: StyleProp<ViewStyle>;
}

/** The base of every control: a button by default, dimmed under the pointer, while pressed and when disabled. */
export function Touchable({ style, role = 'button', disabled, ...props }: TouchableProps) {
  const [isHovered, setIsHovered] = useState(false);
  return (
    <Pressable
      {...props}
      role={role}
      disabled={disabled}
      onHoverIn={() => setIsHovered(true)}
      onHoverOut={() => setIsHovered(false)}
      style={({ pressed }) => [
        styles.control,
        style,
        isHovered && styles.hovered,
        pressed && styles.pressed,
        disabled && styles.disabled,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  // On iPadOS and macOS this turns on the system's pointer highlight.
  control: { cursor: 'pointer' },
  hovered: { opacity: 0.85 },
  pressed: { opacity: 0.55 },
  disabled: { opacity: 0.35 },
});
