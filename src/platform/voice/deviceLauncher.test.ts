import { createDeviceLauncher } from './deviceLauncher';

// The library is not mocked, because the subject is the time at which it reads the native constant.
test('delivers a launch shortcut when the bundle started before the activity', () => {
  const launcher = createDeviceLauncher();
  globalThis.expo.modules.ExpoQuickActions = { initial: { id: 'capture', title: 'Capture' } };
  const listener = jest.fn();
  launcher.subscribe(listener);
  expect(listener.mock.calls).toEqual([['mirador://capture']]);
});
