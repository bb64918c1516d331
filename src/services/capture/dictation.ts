import type { Language } from '../../domain/settings';

export type DictationOutcome = 'finished' | 'noSpeech' | 'failed';

export interface DictationListener {
  /** Everything heard so far. Each call replaces the previous transcript. */
  onTranscript(transcript: string): void;
  /** `level` is the input volume, 0 to 1. */
  onLevel(level: number): void;
  /** The last call of a session. */
  onEnd(outcome: DictationOutcome): void;
}

export interface DictationSession {
  /** Stops recording. The final transcript and `onEnd` follow. */
  stop(): void;
  /** Stops recording. The listener receives nothing more. */
  cancel(): void;
}

/** Speech recognition that runs on the device only. */
export interface Dictation {
  /** The locale to dictate `language` in, or null unless on-device recognition is certain. */
  findLocale(language: Language): Promise<string | null>;
  /** `locale` is a result of `findLocale`. The session ends by itself after a pause. */
  start(locale: string, listener: DictationListener): DictationSession;
}
