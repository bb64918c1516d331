import { useController, type FieldValues } from 'react-hook-form';
import type { TextInputProps } from 'react-native';

import { FieldFrame, type FieldProps } from './FieldFrame';
import { TextBox } from './TextBox';

type InputOptions = Pick<
  TextInputProps,
  'placeholder' | 'multiline' | 'autoFocus' | 'autoCapitalize' | 'autoCorrect' | 'inputMode'
>;

export function TextField<Values extends FieldValues, Output>({
  control,
  name,
  label,
  hint,
  ...inputOptions
}: FieldProps<Values, Output> & InputOptions) {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control, name });
  return (
    <FieldFrame label={label} hint={hint} errorMessage={fieldState.error?.message}>
      <TextBox
        {...inputOptions}
        ref={ref}
        accessibilityLabel={label}
        value={value ?? ''}
        hasError={fieldState.invalid}
        onChangeText={onChange}
        onBlur={onBlur}
      />
    </FieldFrame>
  );
}
