import { TextInput, View } from 'react-native';

import { MAX_CAPTURE_LENGTH } from '../../domain/capture/analyzeCapture';
import { useEnvironment } from '../../hooks/useEnvironment';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { useIsWide } from '../../hooks/useLayout';
import { fontFamilies, space, textStyles } from '../../theme/measurements';
import { createStyleHook, useActiveScheme, usePalette } from '../../theme/theme';
import { countCodePoints } from '../../utils/text';
import { MicrophoneButton } from '../Dictation/MicrophoneButton';
import type { DictationControls } from '../Dictation/useDictation';
import { Typography } from '../UI/Typography';

const SHORT_TEXT_LENGTH = 48;
const COUNTER_THRESHOLD = MAX_CAPTURE_LENGTH - 200;

function LengthCounter({ length }: { length: number }) {
  const { t, formatter } = useEnvironment();
  if (length < COUNTER_THRESHOLD) return null;
  const excessCount = length - MAX_CAPTURE_LENGTH;
  const count = `${formatter.formatNumber(length)} / ${formatter.formatNumber(MAX_CAPTURE_LENGTH)}`;
  return (
    <Typography
      aria-live="polite"
      variant="caption"
      isTabular
      tone={excessCount > 0 ? 'danger' : 'secondaryText'}
    >
      {excessCount > 0 ? `${count} · ${t('capture.tooLong', { count: excessCount })}` : count}
    </Typography>
  );
}

export interface CaptureTextInputProps {
  text: string;
  dictation: DictationControls;
  onChangeText(text: string): void;
  /** Called on Return in a wide window, which usually has a hardware keyboard. On a phone, Return adds a line. */
  onSubmit(): void;
}

/** It has no `maxLength`, which would silently cut a pasted text. The counter says how much to remove. */
export function CaptureTextInput({ text, dictation, onChangeText, onSubmit }: CaptureTextInputProps) {
  const { t } = useEnvironment();
  const styles = useStyles();
  const isLargeText = useIsLargeText();
  const isLong = text.length > (isLargeText ? SHORT_TEXT_LENGTH / 2 : SHORT_TEXT_LENGTH);
  return (
    <View>
      <View style={styles.row}>
        <TextInput
          autoFocus
          multiline
          accessibilityLabel={t('capture.inputLabel')}
          placeholder={t('capture.inputLabel')}
          placeholderTextColor={usePalette().secondaryText}
          keyboardAppearance={useActiveScheme()}
          maxFontSizeMultiplier={2}
          value={text}
          blurOnSubmit={useIsWide()}
          onSubmitEditing={onSubmit}
          onChangeText={onChangeText}
          style={[styles.input, isLong && (isLargeText ? styles.tallLargeInput : styles.tallInput)]}
        />
        <MicrophoneButton dictation={dictation} />
      </View>
      <LengthCounter length={countCodePoints(text.trim())} />
    </View>
  );
}

const useStyles = createStyleHook((palette) => ({
  row: { flexDirection: 'row', alignItems: 'flex-start', gap: space.sm },
  input: {
    ...textStyles.heading,
    fontFamily: fontFamilies.regular,
    flex: 1,
    minWidth: 0,
    minHeight: 56,
    maxHeight: 168,
    padding: 0,
    paddingTop: space.sm,
    color: palette.text,
    textAlignVertical: 'top',
    // The caret shows the focus.
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  tallInput: { minHeight: 104 },
  tallLargeInput: { minHeight: 152 },
}));
