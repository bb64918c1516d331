import { createContext, useContext, useRef, useState, type Ref } from 'react';
import { TextInput, type TextInputProps, type View } from 'react-native';

import { ScrollToFieldContext } from '../../hooks/useFieldScroll';
import { fontFamilies, space, textStyles } from '../../theme/measurements';
import { createStyleHook, useActiveScheme, usePalette } from '../../theme/theme';
import { Typography } from '../UI/Typography';
import { FieldBox } from './FieldFrame';

/** What Return does in a one-line input. A form provides its Save in a wide window, where a keyboard is likely. */
export const ReturnKeyContext = createContext<(() => void) | undefined>(undefined);

export interface TextBoxProps extends Omit<TextInputProps, 'style'> {
  accessibilityLabel: string;
  /** A unit or a currency symbol. */
  suffix?: string;
  hasError?: boolean;
  ref?: Ref<TextInput>;
}

/** A themed text input that is not bound to a form. */
export function TextBox({ suffix, hasError, onFocus, onBlur, ...props }: TextBoxProps) {
  const styles = useStyles();
  const palette = usePalette();
  const scheme = useActiveScheme();
  const onReturn = useContext(ReturnKeyContext);
  const scrollToField = useContext(ScrollToFieldContext);
  const boxRef = useRef<View>(null);
  const [isFocused, setIsFocused] = useState(false);
  return (
    <FieldBox ref={boxRef} isActive={isFocused} hasError={hasError}>
      <TextInput
        onSubmitEditing={props.multiline ? undefined : onReturn}
        {...props}
        keyboardAppearance={scheme}
        maxFontSizeMultiplier={2}
        placeholderTextColor={palette.secondaryText}
        onFocus={(event) => {
          setIsFocused(true);
          scrollToField(boxRef.current);
          onFocus?.(event);
        }}
        onBlur={(event) => {
          setIsFocused(false);
          onBlur?.(event);
        }}
        style={[styles.input, props.multiline && styles.multiline]}
      />
      {suffix ? (
        <Typography variant="caption" tone="secondaryText" style={styles.suffix}>
          {suffix}
        </Typography>
      ) : null}
    </FieldBox>
  );
}

const useStyles = createStyleHook((palette) => ({
  input: {
    flex: 1,
    minWidth: 0,
    paddingHorizontal: space.lg,
    paddingVertical: 14,
    fontSize: textStyles.body.fontSize,
    fontFamily: fontFamilies.regular,
    color: palette.text,
    // The box around the input shows the focus.
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  multiline: { minHeight: 92, maxHeight: 240, textAlignVertical: 'top' },
  suffix: { paddingRight: space.lg },
}));
