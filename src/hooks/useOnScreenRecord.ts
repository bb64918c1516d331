import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { useStore } from 'zustand';

import type { AnyRecord } from '../domain/records/collections';
import { exposeRecord } from '../domain/voice/exposure';
import { useAppLock, useLockSettings } from './useAppLock';
import { useEnvironment } from './useEnvironment';
import { useServices } from './useRuntime';

/** Publishes `record` to Siri and Handoff while its screen is focused and the app is unlocked. */
export function useOnScreenRecord(record: AnyRecord): void {
  const { voice } = useServices();
  const { enabledAreas } = useEnvironment().settings;
  const { includeHealthInVoice } = useLockSettings();
  const isLocked = useStore(useAppLock().store, (state) => state.isLocked);

  useFocusEffect(
    useCallback(() => {
      const exposedRecord = exposeRecord(record, { includeHealthInVoice, enabledAreas });
      if (!voice.isSupported || isLocked || !exposedRecord) return undefined;
      // The screen works without Siri and Handoff, so a failure is not reported.
      voice.setActivity(exposedRecord).catch(() => undefined);
      return () => void voice.setActivity(null).catch(() => undefined);
    }, [voice, record, includeHealthInVoice, enabledAreas, isLocked]),
  );
}
