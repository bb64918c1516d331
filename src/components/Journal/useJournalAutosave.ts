import { useCallback, useEffect, useState } from 'react';

import type { JournalFields } from '../../domain/areas/journal/schema';
import { CommandError } from '../../domain/errors';
import { showToast } from '../../hooks/toast';
import { useDeviceValue } from '../../hooks/useDeviceValue';
import { useRuntime } from '../../hooks/useRuntime';
import {
  commitJournalDraft,
  journalDraftsValue,
  storeJournalDraft,
} from '../../services/journal/journalDrafts';

const AUTOSAVE_DELAY_MS = 800;

export interface JournalAutosave {
  hasDraft: boolean;
  /** Set while the last write of the entry has failed. */
  errorMessage: string | null;
  storeDraft(fields: JournalFields): void;
  /** Resolves to whether the entry is saved. */
  commitDraft(): Promise<boolean>;
}

/** Writes the draft to its entry after a pause in typing, on a lifecycle change and on unmount. */
export function useJournalAutosave(id: string): JournalAutosave {
  const runtime = useRuntime();
  const [drafts] = useDeviceValue(journalDraftsValue);
  const [errorMessage, setErrorMessage] = useState<string | null>(null);
  const draft = drafts[id];

  const commitDraft = useCallback(async () => {
    try {
      await commitJournalDraft(runtime, id);
      setErrorMessage(null);
      return true;
    } catch (error) {
      setErrorMessage(
        error instanceof CommandError ? error.userMessage : runtime.createContext().t('form.saveFailed'),
      );
      return false;
    }
  }, [runtime, id]);

  useEffect(() => {
    const timeout = draft && setTimeout(commitDraft, AUTOSAVE_DELAY_MS);
    return () => clearTimeout(timeout);
  }, [draft, commitDraft]);

  useEffect(() => runtime.services.lifecycle.subscribe(() => void commitDraft()), [runtime, commitDraft]);

  useEffect(
    () => () => {
      commitJournalDraft(runtime, id).catch(() =>
        showToast(runtime.createContext().t('journal.keptAsDraft')),
      );
    },
    [runtime, id],
  );

  return {
    hasDraft: draft !== undefined,
    errorMessage,
    storeDraft: (fields) => void storeJournalDraft(runtime, id, fields),
    commitDraft,
  };
}
