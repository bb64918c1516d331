import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { render, screen } from '@testing-library/react-native';

import { NativeDateTimePicker } from './NativeDateTimePicker.android';

jest.mock('@react-native-community/datetimepicker', () => ({
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));

async function openPicker() {
  jest.clearAllMocks();
  const props = { mode: 'date', value: new Date(2027, 0, 12), onChange: jest.fn(), onClose: jest.fn() };
  await render(<NativeDateTimePicker {...props} />);
  const [dialog] = DateTimePickerAndroid.open.mock.lastCall;
  return { props, dialog };
}

test('does not reopen the dialog when a callback changes', async () => {
  const { props } = await openPicker();
  await screen.rerender(<NativeDateTimePicker {...props} onChange={jest.fn()} />);
  expect(DateTimePickerAndroid.open).toHaveBeenCalledTimes(1);
});

test('reports the chosen date', async () => {
  const { props, dialog } = await openPicker();
  dialog.onValueChange({ nativeEvent: {} }, new Date(2027, 0, 15));
  expect(props.onChange.mock.calls).toEqual([[new Date(2027, 0, 15)]]);
});

test.each(['onValueChange', 'onDismiss'])('closes the field after %s', async (callbackName) => {
  const { props, dialog } = await openPicker();
  dialog[callbackName]();
  expect(props.onClose).toHaveBeenCalledTimes(1);
});

test('dismisses the dialog when its form closes', async () => {
  await openPicker();
  await screen.unmount();
  expect(DateTimePickerAndroid.dismiss).toHaveBeenCalledWith('date');
});
