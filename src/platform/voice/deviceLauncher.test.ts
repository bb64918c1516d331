import { addListener, setItems } from 'expo-quick-actions';
import { Platform } from 'react-native';

import { createDeviceLauncher } from './deviceLauncher';

jest.mock('expo-quick-actions', () => ({
  addListener: jest.fn(() => ({ remove: jest.fn() })),
  setItems: jest.fn(),
}));

test.each([
  ['ios', 'symbol:plus'],
  ['android', 'shortcut_capture'],
])('on %s gives a shortcut the icon %s', async (os, icon) => {
  const platform = jest.replaceProperty(Platform, 'OS', os);
  await createDeviceLauncher(null).setShortcuts([{ id: 'capture', title: 'Capture' }]);
  platform.restore();
  expect(setItems).toHaveBeenLastCalledWith([{ id: 'capture', title: 'Capture', icon }]);
});

test.each([
  ['timer', [['mirador://form/timer']]],
  ['removedShortcut', []],
])('delivers the shortcut %s as %j while the app runs', (id, expectedCalls) => {
  const listener = jest.fn();
  createDeviceLauncher(null).subscribe(listener);
  const [emitAction] = addListener.mock.lastCall;
  emitAction({ id, title: 'Title' });
  expect(listener.mock.calls).toEqual(expectedCalls);
});

test('delivers a launch shortcut that iOS passed to the scene', async () => {
  const launcher = createDeviceLauncher({ getLastShortcutId: async () => 'ask' });
  await expect(new Promise(launcher.subscribe)).resolves.toBe('mirador://ask');
});

test('reads the launch shortcut only for the first subscription', () => {
  const getLastShortcutId = jest.fn(async () => 'ask');
  const launcher = createDeviceLauncher({ getLastShortcutId });
  launcher.subscribe(jest.fn());
  launcher.subscribe(jest.fn());
  expect(getLastShortcutId).toHaveBeenCalledTimes(1);
});
