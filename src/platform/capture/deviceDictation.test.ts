import { ExpoSpeechRecognitionModule as recognizer } from 'expo-speech-recognition';
import { Platform } from 'react-native';

import { createDeviceDictation } from './deviceDictation';

const mockListeners = new Map();

jest.mock('expo-localization', () => ({
  getLocales: () => [{ languageCode: 'en', regionCode: 'GB', languageTag: 'en-GB' }],
}));
jest.mock('expo-speech-recognition', () => ({
  ExpoSpeechRecognitionModule: {
    supportsOnDeviceRecognition: jest.fn(),
    getSupportedLocales: jest.fn(),
    start: jest.fn(),
    abort: jest.fn(),
    addListener(eventName, listener) {
      mockListeners.set(eventName, listener);
      return { remove: () => mockListeners.delete(eventName) };
    },
  },
}));

afterEach(() => jest.restoreAllMocks());

const emitEvent = (eventName, event = null) => mockListeners.get(eventName)?.(event);
const emitResult = (transcript) =>
  emitEvent('result', { isFinal: false, results: [{ transcript, confidence: 0, segments: [] }] });

function startDictation() {
  const listener = { onTranscript: jest.fn(), onLevel: jest.fn(), onEnd: jest.fn() };
  return { listener, session: createDeviceDictation().start('en-GB', listener) };
}

test.each([
  ['ios', true, ['en-GB', 'en-US', 'es-ES'], 'en', 'en-GB'],
  ['ios', true, ['en-GB', 'en-US', 'es-ES'], 'es', null],
  ['ios', false, ['en-GB'], 'en', null],
  ['android', true, ['es-ES'], 'es', 'es-ES'],
  ['android', true, [], 'en', null],
])(
  'on %s with on-device support %s and locales %j, dictates %s in %s',
  async (system, isSupported, locales, language, expected) => {
    jest.replaceProperty(Platform, 'OS', system);
    recognizer.supportsOnDeviceRecognition.mockReturnValue(isSupported);
    recognizer.getSupportedLocales.mockResolvedValue({ locales, installedLocales: locales });
    expect(await createDeviceDictation().findLocale(language)).toBe(expected);
  },
);

test('requires on-device recognition', () => {
  startDictation();
  expect(recognizer.start).toHaveBeenLastCalledWith(
    expect.objectContaining({ requiresOnDeviceRecognition: true }),
  );
});

test('keeps the transcript when an empty result follows it', () => {
  const { listener } = startDictation();
  emitResult('Buy stamps');
  emitEvent('result', { isFinal: true, results: [] });
  expect(listener.onTranscript.mock.calls).toEqual([['Buy stamps']]);
});

test.each([
  ['no-speech', 'noSpeech'],
  ['audio-capture', 'failed'],
])('ends after the error %s with %s', (error, expected) => {
  const { listener } = startDictation();
  emitEvent('error', { error, message: '' });
  emitEvent('end');
  expect(listener.onEnd.mock.calls).toEqual([[expected]]);
});

test('reports nothing after it is cancelled', () => {
  const { listener, session } = startDictation();
  session.cancel();
  emitResult('Buy stamps');
  expect(listener.onTranscript).not.toHaveBeenCalled();
});
