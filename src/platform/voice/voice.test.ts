import * as QuickActions from 'expo-quick-actions';

import { createDeviceLauncher } from './deviceLauncher';
import { createDeviceVoice } from './deviceVoice';

jest.mock('expo-quick-actions', () => ({
  initial: { id: 'timer', title: 'New timer' },
  setItems: jest.fn(),
  addListener: jest.fn(() => ({ remove: jest.fn() })),
}));

describe('the launcher', () => {
  test('delivers the shortcut that launched the app once', () => {
    const launcher = createDeviceLauncher();
    const listener = jest.fn();
    launcher.subscribe(listener)();
    launcher.subscribe(listener);
    expect(listener.mock.calls).toEqual([['mirador://form/timer']]);
  });

  test.each([
    ['ask', [['mirador://ask']]],
    ['removedShortcut', []],
  ])('maps the shortcut %s to its link', (id, expectedCalls) => {
    const listener = jest.fn();
    createDeviceLauncher().subscribe(listener);
    listener.mockClear();
    QuickActions.addListener.mock.lastCall[0]({ id, title: '' });
    expect(listener.mock.calls).toEqual(expectedCalls);
  });
});

describe('the voice module', () => {
  test('is unsupported where it is not linked', () => {
    expect(createDeviceVoice(null).isSupported).toBe(false);
  });

  test('delivers a continuation that arrived before JavaScript started', async () => {
    const voice = createDeviceVoice({
      takeContinuationUrl: async () => 'mirador://record/note/wifi',
      addListener: () => ({ remove() {} }),
    });
    await expect(new Promise(voice.subscribeToContinuations)).resolves.toBe('mirador://record/note/wifi');
  });

  test('withdraws the activity for a null record', async () => {
    const withdrawActivity = jest.fn();
    await createDeviceVoice({ withdrawActivity }).setActivity(null);
    expect(withdrawActivity).toHaveBeenCalledTimes(1);
  });
});
