import { getLocales } from 'expo-localization';
import { ExpoSpeechRecognitionModule as recognizer } from 'expo-speech-recognition';
import { Platform } from 'react-native';

import type { Language } from '../../domain/settings';
import type {
  Dictation,
  DictationListener,
  DictationOutcome,
  DictationSession,
} from '../../services/capture/dictation';

/** The library reports volume from -2 to 10, and anything below 0 is inaudible. */
const MAX_VOLUME = 10;

async function findLocale(language: Language): Promise<string | null> {
  if (!recognizer.supportsOnDeviceRecognition()) return null;
  // Android lists the downloaded on-device models here, and none below Android 13, where on-device is only a preference.
  const { installedLocales } = await recognizer.getSupportedLocales({});
  const [{ languageCode, regionCode, languageTag }] = getLocales();
  // The device's locale is in doubt when its language variant and its region differ.
  const isDeviceLocaleCertain = languageTag === `${languageCode}-${regionCode}`;
  const candidates = installedLocales.filter((locale) => locale.startsWith(`${language}-`));
  if (isDeviceLocaleCertain && candidates.includes(languageTag)) return languageTag;
  // iOS vouches for the device's locale only, and for an unsupported one it silently uses Apple's servers.
  return Platform.OS === 'ios' ? null : (candidates[0] ?? null);
}

function startSession(locale: string, listener: DictationListener): DictationSession {
  let outcome: DictationOutcome = 'noSpeech';
  const subscriptions = [
    recognizer.addListener('result', ({ results: [best] }) => {
      if (!best?.transcript) return;
      outcome = 'finished';
      listener.onTranscript(best.transcript);
    }),
    recognizer.addListener('volumechange', ({ value }) =>
      listener.onLevel(Math.min(1, Math.max(0, value / MAX_VOLUME))),
    ),
    recognizer.addListener('error', ({ error }) => {
      if (error !== 'no-speech' && error !== 'speech-timeout') outcome = 'failed';
    }),
    recognizer.addListener('end', () => {
      removeListeners();
      listener.onEnd(outcome);
    }),
  ];

  function removeListeners() {
    subscriptions.forEach((subscription) => subscription.remove());
  }

  recognizer.start({
    lang: locale,
    requiresOnDeviceRecognition: true,
    interimResults: true,
    volumeChangeEventOptions: { enabled: true, intervalMillis: 100 },
  });

  return {
    stop: () => recognizer.stop(),
    cancel() {
      removeListeners();
      recognizer.abort();
    },
  };
}

export function createDeviceDictation(): Dictation {
  return { findLocale, start: startSession };
}
