import { useRef, useState } from 'react';
import { Keyboard, TextInput } from 'react-native';

import type { JournalFields } from '../../domain/areas/journal/schema';
import { MAX_TITLE_LENGTH } from '../../domain/records/fieldSchemas';
import { useEnvironment } from '../../hooks/useEnvironment';
import { MIN_TOUCH_SIZE, textStyles } from '../../theme/measurements';
import { createStyleHook, useActiveScheme, usePalette } from '../../theme/theme';
import { DateTimePickerPanel } from '../Form/DateTimeInput';
import { Button } from '../UI/Button';
import { Inline } from '../UI/Stack';

export const JOURNAL_BODY_STYLE = { ...textStyles.body, fontSize: 17, lineHeight: 26 };

export interface JournalInputsProps {
  fields: JournalFields;
  autoFocus: boolean;
  onChange(fields: JournalFields): void;
}

/** The body takes the remaining height and scrolls by itself, which keeps the caret in view. */
export function JournalInputs({ fields, autoFocus, onChange }: JournalInputsProps) {
  const { t, formatter } = useEnvironment();
  const styles = useStyles();
  const bodyInput = useRef<TextInput>(null);
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const dateLabel = formatter.formatDay(fields.date);
  const inputProps = {
    keyboardAppearance: useActiveScheme(),
    placeholderTextColor: usePalette().secondaryText,
    onFocus: () => setIsPickerOpen(false),
  };

  function togglePicker() {
    Keyboard.dismiss();
    setIsPickerOpen(!isPickerOpen);
  }

  return (
    <>
      <Inline>
        <Button
          label={dateLabel}
          accessibilityLabel={`${t('fields.date')}: ${dateLabel}`}
          icon="calendar-outline"
          variant="muted"
          size="small"
          onPress={togglePicker}
        />
      </Inline>
      {isPickerOpen && (
        <DateTimePickerPanel
          mode="date"
          label={t('fields.date')}
          value={fields.date}
          onChange={(date) => onChange({ ...fields, date })}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
      <TextInput
        {...inputProps}
        accessibilityLabel={t('fields.title')}
        placeholder={t('journal.titlePlaceholder')}
        value={fields.title}
        maxLength={MAX_TITLE_LENGTH}
        maxFontSizeMultiplier={1.6}
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => bodyInput.current?.focus()}
        onChangeText={(title) => onChange({ ...fields, title })}
        style={[styles.input, styles.title]}
      />
      <TextInput
        {...inputProps}
        ref={bodyInput}
        accessibilityLabel={t('journal.body')}
        placeholder={t('journal.prompt')}
        value={fields.body}
        maxFontSizeMultiplier={2}
        multiline
        autoFocus={autoFocus}
        onChangeText={(body) => onChange({ ...fields, body })}
        style={[styles.input, styles.body]}
      />
    </>
  );
}

const useStyles = createStyleHook((palette) => ({
  input: { padding: 0, color: palette.text, outlineWidth: 0, outlineStyle: 'solid' },
  title: { ...textStyles.title, minHeight: MIN_TOUCH_SIZE },
  body: { ...JOURNAL_BODY_STYLE, flex: 1, textAlignVertical: 'top' },
}));
