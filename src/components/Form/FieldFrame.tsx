import { useContext, useEffect, useRef, type ReactNode, type Ref } from 'react';
import type { Control, FieldPath, FieldValues } from 'react-hook-form';
import { AccessibilityInfo, View, type ViewProps } from 'react-native';

import { ScrollToFieldContext } from '../../hooks/useFieldScroll';
import { cornerRadius, MIN_ROW_HEIGHT } from '../../theme/measurements';
import { createStyleHook } from '../../theme/theme';
import { Typography } from '../UI/Typography';

/** The props that every field takes. */
export interface FieldProps<Values extends FieldValues, Output> {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
  label: string;
  hint?: string;
}

export function FieldError({ message }: { message: string | undefined }) {
  // On a phone the `alert` role alone is not read out.
  useEffect(() => {
    if (message) AccessibilityInfo.announceForAccessibility(message);
  }, [message]);
  if (!message) return null;
  return (
    <Typography role="alert" variant="caption" tone="danger">
      {message}
    </Typography>
  );
}

export interface FieldFrameProps {
  label: string;
  hint?: string;
  errorMessage?: string;
  children: ReactNode;
}

/** A label above a control, and its error or hint below. */
export function FieldFrame({ label, hint, errorMessage, children }: FieldFrameProps) {
  const styles = useStyles();
  const frameRef = useRef<View>(null);
  const scrollToField = useContext(ScrollToFieldContext);
  useEffect(() => {
    if (errorMessage) scrollToField(frameRef.current);
  }, [errorMessage, scrollToField]);
  return (
    <View ref={frameRef} collapsable={false} style={styles.frame}>
      <Typography variant="label">{label}</Typography>
      {children}
      <FieldError message={errorMessage} />
      {hint && !errorMessage ? (
        <Typography variant="caption" tone="secondaryText">
          {hint}
        </Typography>
      ) : null}
    </View>
  );
}

export interface FieldBoxProps extends ViewProps {
  isActive?: boolean;
  hasError?: boolean;
  ref?: Ref<View>;
}

/** The outlined box around an input. */
export function FieldBox({ isActive, hasError, style, ...props }: FieldBoxProps) {
  const styles = useStyles();
  return (
    <View {...props} style={[styles.box, isActive && styles.active, hasError && styles.invalid, style]} />
  );
}

const useStyles = createStyleHook((palette) => ({
  frame: { gap: 6 },
  box: {
    minHeight: MIN_ROW_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: cornerRadius.card,
    borderWidth: 1,
    borderColor: palette.outline,
  },
  active: { borderColor: palette.primary },
  invalid: { borderColor: palette.danger },
}));
