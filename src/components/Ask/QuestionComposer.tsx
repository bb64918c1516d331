import { useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, TextInput, View } from 'react-native';

import { useIsLargeText } from '../../hooks/useIsLargeText';
import { MAX_QUESTION_LENGTH } from '../../services/ask/askQuestion';
import { cornerRadius, fontFamilies, space, textStyles } from '../../theme/measurements';
import { createStyleHook, usePalette } from '../../theme/theme';
import { DictationCapsule } from '../Dictation/DictationCapsule';
import { MicrophoneButton } from '../Dictation/MicrophoneButton';
import { useDictation } from '../Dictation/useDictation';
import { IconButton } from '../UI/IconButton';

export interface QuestionComposerProps {
  /** While a question is in progress, Send becomes Stop. */
  isPending: boolean;
  onSubmit(question: string): void;
  onCancel(): void;
}

export function QuestionComposer({ isPending, onSubmit, onCancel }: QuestionComposerProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const palette = usePalette();
  const isLargeText = useIsLargeText();
  const [text, setText] = useState('');
  const dictation = useDictation(text, setText);
  const question = text.trim();

  // A tab stays mounted when the user leaves it, and must not go on listening.
  const navigation = useNavigation();
  useEffect(() => navigation.addListener('blur', dictation.cancel), [navigation, dictation.cancel]);

  function submitText() {
    if (question === '') return;
    dictation.cancel();
    onSubmit(question);
    setText('');
    Keyboard.dismiss();
  }

  function editText(nextText: string) {
    dictation.cancel();
    setText(nextText);
  }

  return (
    <View style={styles.composer}>
      <DictationCapsule dictation={dictation} />
      <View style={[styles.field, !dictation.isAvailable && styles.withoutMicrophone]}>
        <MicrophoneButton dictation={dictation} variant="plain" />
        <TextInput
          aria-label={t('ask.inputLabel')}
          placeholder={t(isLargeText ? 'ask.shortPlaceholder' : 'ask.placeholder')}
          placeholderTextColor={palette.secondaryText}
          value={text}
          onChangeText={editText}
          onSubmitEditing={submitText}
          enterKeyHint="send"
          maxLength={MAX_QUESTION_LENGTH}
          maxFontSizeMultiplier={2}
          style={styles.input}
        />
        {isPending ? (
          <IconButton icon="stop" variant="primary" accessibilityLabel={t('ask.stop')} onPress={onCancel} />
        ) : (
          <IconButton
            icon="arrow-up"
            variant={question === '' ? 'outlined' : 'primary'}
            accessibilityLabel={t('ask.send')}
            isDisabled={question === ''}
            onPress={submitText}
          />
        )}
      </View>
    </View>
  );
}

const useStyles = createStyleHook((palette) => ({
  composer: { gap: space.sm, marginHorizontal: space.lg, marginBottom: space.md },
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    padding: space.xs,
    borderRadius: cornerRadius.full,
    borderWidth: 1,
    borderColor: palette.outline,
    backgroundColor: palette.card,
    boxShadow: palette.shadow,
  },
  withoutMicrophone: { paddingLeft: space.md },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 44,
    paddingHorizontal: space.sm,
    fontSize: textStyles.body.fontSize,
    fontFamily: fontFamilies.regular,
    color: palette.text,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
}));
