import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { TextInput } from 'react-native';

import { App } from '../src/App';
import { toDate, toLocalDate } from '../src/domain/dates/localDate';
import { createTestRuntime } from './createTestRuntime';

function TestDateTimePicker({ mode, value, onChange, onClose }) {
  function submitValue(text) {
    onChange(mode === 'date' ? toDate(text, '12:00') : toDate(toLocalDate(value), text));
    onClose();
  }
  return <TextInput testID="date-time-picker" onChangeText={submitValue} />;
}

/** Renders the real app. Takes the options of `createTestRuntime`; `path` opens `mirador://<path>`. */
export async function renderApp({ path, services, ...options } = {}) {
  const app = await createTestRuntime({
    ...options,
    initialUrl: path && `mirador://${path}`,
    services: { DateTimePicker: TestDateTimePicker, ...services },
  });
  await render(<App services={app.services} />);
  return {
    ...app,
    openLink: (linkPath) => act(() => app.incomingUrls.emit(`mirador://${linkPath}`)),
    setLifecycle: (state) => act(() => app.services.lifecycle.emit(state)),
  };
}

export async function pressControl(role, name) {
  await fireEvent.press(await screen.findByRole(role, { name }));
}

export function pressButton(name) {
  return pressControl('button', name);
}

export async function fillField(label, text) {
  await fireEvent.changeText(await screen.findByLabelText(label), text);
}

/** `value` is `YYYY-MM-DD` or `HH:mm`. */
export async function pickDateTime(label, value) {
  await pressButton(new RegExp(`^${label}: `));
  await fireEvent.changeText(await screen.findByTestId('date-time-picker'), value);
}

export async function pickOption(label, optionLabel) {
  await pressButton(new RegExp(`^${label}: `));
  const picker = await screen.findByLabelText(label);
  const newIndex = picker.props.items.findIndex((item) => item.label === optionLabel);
  await fireEvent(picker, 'change', {
    nativeEvent: { newIndex, newValue: picker.props.items[newIndex].value },
  });
}

export function waitUntilTextIsGone(text) {
  return waitFor(() => expect(screen.queryByText(text)).toBeNull());
}
