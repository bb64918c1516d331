import type { ReactNode } from 'react';
import type { Control, FieldPath, FieldValues } from 'react-hook-form';
import { View, type ViewProps } from 'react-native';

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
  return (
    <View style={useStyles().frame}>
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
