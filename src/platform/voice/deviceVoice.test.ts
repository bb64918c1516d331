import { createDeviceVoice } from './deviceVoice';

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
