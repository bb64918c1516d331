import type { Dictation } from '../src/services/capture/dictation';
import type { DevEnvironment } from './environment';

const TRANSCRIPTS = { en: 'Book the dentist tomorrow at 5 pm', es: 'Pedir cita al dentista mañana a las 5' };
const WORD_INTERVAL_MS = 350;

/**
 * Hears one fixed sentence, word by word, and the rest of it when stopped. Failure modes: `error`,
 * `silence`, and `hang`, which keeps listening after the sentence.
 */
export function createFakeDictation({ scenario, failureModes }: DevEnvironment): Dictation {
  return {
    findLocale: async (language) => (scenario === 'unsupported' ? null : language),
    start(locale, listener) {
      const mode = failureModes.dictation;
      const words =
        mode === 'error' || mode === 'silence' ? [] : TRANSCRIPTS[locale === 'es' ? 'es' : 'en'].split(' ');
      let wordCount = 0;

      function stop() {
        clearInterval(timer);
        if (words.length === 0) return listener.onEnd(mode === 'error' ? 'failed' : 'noSpeech');
        listener.onTranscript(words.join(' '));
        listener.onEnd('finished');
      }

      const timer = setInterval(() => {
        wordCount += 1;
        if (wordCount > words.length && mode !== 'hang') return stop();
        listener.onLevel(wordCount % 2 ? 0.9 : 0.45);
        listener.onTranscript(words.slice(0, wordCount).join(' '));
      }, WORD_INTERVAL_MS);

      return { stop, cancel: () => clearInterval(timer) };
    },
  };
}
