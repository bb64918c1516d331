import { createDeviceLauncher } from './deviceLauncher';

// The library is not mocked, because the subject is the time at which it reads the native constant.
beforeEach(() => {
  jest.resetModules();
  delete globalThis.expo.modules.ExpoQuickActions;
});

test('delivers a launch shortcut when the bundle started before the activity', () => {
  const launcher = createDeviceLauncher(null);
  globalThis.expo.modules.ExpoQuickActions = { initial: { id: 'capture', title: 'Capture' } };
  const listener = jest.fn();
  launcher.subscribe(listener);
  expect(listener.mock.calls).toEqual([['mirador://capture']]);
});

test('delivers a launch shortcut that iOS passed to the scene', async () => {
  const launcher = createDeviceLauncher({ getLastShortcutId: async () => 'ask' });
  await expect(new Promise(launcher.subscribe)).resolves.toBe('mirador://ask');
});
