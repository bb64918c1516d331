import { useState } from 'react';
import { useController, type FieldValues } from 'react-hook-form';

import { parseTags } from '../../domain/areas/notes/tags';
import { MAX_TITLE_LENGTH } from '../../domain/records/fieldSchemas';
import { FieldFrame, type FieldProps } from '../Form/FieldFrame';
import { TextBox } from '../Form/TextBox';

/** Typed as one comma-separated line; the form holds the list. */
export function TagsField<Values extends FieldValues, Output>({
  control,
  name,
  label,
  hint,
}: FieldProps<Values, Output>) {
  const { field } = useController({ control, name });
  const [text, setText] = useState(((field.value ?? []) as string[]).join(', '));

  function updateText(nextText: string) {
    setText(nextText);
    field.onChange(parseTags(nextText));
  }

  return (
    <FieldFrame label={label} hint={hint}>
      <TextBox
        accessibilityLabel={label}
        autoCapitalize="none"
        maxLength={MAX_TITLE_LENGTH}
        value={text}
        onChangeText={updateText}
      />
    </FieldFrame>
  );
}
