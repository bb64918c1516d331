import { useController, type FieldValues } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { listCurrencies } from '../../domain/numbers/currencies';
import { space } from '../../theme/measurements';
import { ChoiceChips, type ChoiceProps } from '../UI/ChoiceChips';
import { SwitchRow } from '../UI/SwitchRow';
import { FieldFrame, type FieldProps } from './FieldFrame';
import { PickerInput } from './PickerInput';

type ChoiceFieldProps<Values extends FieldValues, Output, Value> = FieldProps<Values, Output> &
  Pick<ChoiceProps<Value>, 'options' | 'getLabel'> & {
    /** `chips` suits up to six short options, and `picker` a longer list. */
    variant?: 'chips' | 'picker';
  };

export function ChoiceField<Values extends FieldValues, Output, Value extends string | number | null>({
  control,
  name,
  label,
  hint,
  variant = 'chips',
  options,
  getLabel,
}: ChoiceFieldProps<Values, Output, Value>) {
  const { field, fieldState } = useController({ control, name });
  const Input = variant === 'chips' ? ChoiceChips : PickerInput;
  return (
    <FieldFrame label={label} hint={hint} errorMessage={fieldState.error?.message}>
      <Input<Value>
        accessibilityLabel={label}
        options={options}
        value={(field.value ?? null) as Value}
        getLabel={getLabel}
        onChange={field.onChange}
      />
    </FieldFrame>
  );
}

export function CurrencyField<Values extends FieldValues, Output>(props: FieldProps<Values, Output>) {
  const { field } = useController({ control: props.control, name: props.name });
  return (
    <ChoiceField
      {...props}
      variant="picker"
      options={listCurrencies(field.value)}
      getLabel={(currency) => currency}
    />
  );
}

export function SwitchField<Values extends FieldValues, Output>({
  control,
  name,
  label,
  hint,
}: FieldProps<Values, Output>) {
  const { field } = useController({ control, name });
  return (
    <View style={styles.fullBleed}>
      <SwitchRow title={label} subtitle={hint} isOn={Boolean(field.value)} onChange={field.onChange} />
    </View>
  );
}

const styles = StyleSheet.create({
  fullBleed: { marginHorizontal: -space.lg },
});
