import { useQuery } from '@tanstack/react-query';
import { useEffect, useRef, useState } from 'react';
import { useSharedValue, type SharedValue } from 'react-native-reanimated';

import { useSettings } from '../../hooks/useEnvironment';
import { usePermission } from '../../hooks/usePermission';
import { useServices } from '../../hooks/useRuntime';
import type { DictationOutcome, DictationSession } from '../../services/capture/dictation';

export interface DictationControls {
  /** False when permission is denied or on-device recognition is not certain. */
  isAvailable: boolean;
  isListening: boolean;
  /** The input volume, 0 to 1. */
  level: SharedValue<number>;
  /** Why the last session gave no text. */
  failure: Exclude<DictationOutcome, 'finished'> | null;
  start(): Promise<void>;
  stop(): void;
  /** Stops at once, and leaves the text as it is. */
  cancel(): void;
}

/** Dictates into a text field: `onChangeText` receives `text` followed by the live transcript. */
export function useDictation(text: string, onChangeText: (text: string) => void): DictationControls {
  const { dictation, permissions, haptics } = useServices();
  const { language } = useSettings();
  const permission = usePermission('speech');
  const { data: locale } = useQuery({
    queryKey: ['dictationLocale', language],
    queryFn: () => dictation.findLocale(language),
  });
  const [isListening, setIsListening] = useState(false);
  const [failure, setFailure] = useState<DictationControls['failure']>(null);
  const level = useSharedValue(0);
  const session = useRef<DictationSession | null>(null);
  /** Null once unmounted, so that a permission prompt that outlives the screen starts no recording. */
  const changeText = useRef<typeof onChangeText | null>(null);

  useEffect(() => {
    changeText.current = onChangeText;
    return () => void (changeText.current = null);
  }, [onChangeText]);
  useEffect(() => () => session.current?.cancel(), []);

  function clearSession() {
    session.current = null;
    level.set(0);
    setIsListening(false);
  }

  async function obtainPermission(): Promise<boolean> {
    if (permission.status === 'granted') return true;
    await permission.request();
    return (await permissions.getStatus('speech').catch(() => null)) === 'granted';
  }

  async function start() {
    if (!locale || !(await obtainPermission()) || session.current || !changeText.current) return;
    haptics.playSelection();
    setFailure(null);
    setIsListening(true);
    session.current = dictation.start(locale, {
      onTranscript: (transcript) => changeText.current?.(`${text.trimEnd()} ${transcript}`.trimStart()),
      onLevel: (value) => level.set(value),
      onEnd(outcome) {
        clearSession();
        if (outcome !== 'finished') setFailure(outcome);
      },
    });
  }

  return {
    isAvailable: Boolean(locale) && (permission.status === 'granted' || permission.status === 'undetermined'),
    isListening,
    level,
    failure,
    start,
    stop: () => session.current?.stop(),
    cancel() {
      session.current?.cancel();
      clearSession();
      setFailure(null);
    },
  };
}
