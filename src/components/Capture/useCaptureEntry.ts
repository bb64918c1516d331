import { useDeferredValue, useMemo, useState } from 'react';

import {
  analyzeCapture,
  proposeTarget,
  readEntry,
  type CaptureAnalysis,
} from '../../domain/capture/analyzeCapture';
import type { CaptureEntry, CaptureTarget } from '../../domain/capture/captureEntry';
import { applyEdits, createEdits, type EntryEdit } from '../../domain/capture/entryEdits';
import { loadKnownRecords, NO_KNOWN_RECORDS } from '../../domain/capture/knownRecords';
import type { QueryContext } from '../../domain/context';
import { useDataQuery } from '../../hooks/useDataQuery';
import { useEnvironment } from '../../hooks/useEnvironment';
import { useServices } from '../../hooks/useRuntime';
import { useModelClassification } from './useModelClassification';

/** What `text` will be saved as: the proposal, with the user's choice of kind and chip edits applied. */
export function useCaptureEntry(text: string) {
  const { getNow } = useServices();
  const { today, settings, formatter } = useEnvironment();
  const { data: known = NO_KNOWN_RECORDS } = useDataQuery(['captureKnownRecords'], loadKnownRecords);
  const modelClassification = useModelClassification(text);
  const [chosenTarget, setChosenTarget] = useState<CaptureTarget | null>(null);
  const [edits, setEdits] = useState<EntryEdit[]>([]);

  // Deferred, so that a typed letter appears before the text is parsed.
  const parsedText = useDeferredValue(text);
  const analysis = useMemo(
    () => analyzeCapture(parsedText, { now: getNow(), today, settings, locale: formatter.locale, known }),
    [parsedText, getNow, today, settings, formatter, known],
  );

  function resolveEntry(source: CaptureAnalysis) {
    const proposal = proposeTarget(source, modelClassification);
    const target = proposal.targets.find((option) => option === chosenTarget) ?? proposal.target;
    const uneditedEntry = readEntry(source, target);
    return { ...proposal, uneditedEntry, entry: applyEdits(uneditedEntry, edits) };
  }

  const { entry, uneditedEntry, targets, isUncertain } = resolveEntry(analysis);
  return {
    entry,
    targets,
    selectedTarget: parsedText === '' ? chosenTarget : entry.target,
    known,
    isUncertain: isUncertain && chosenTarget === null && parsedText !== '',
    chooseTarget: setChosenTarget,
    editEntry: (changes: Partial<CaptureEntry>) =>
      setEdits([...edits, ...createEdits(uneditedEntry, changes)]),
    /** The entry to save, also when Save comes before the last letter is parsed or the known records have loaded. */
    async loadFinalEntry(context: QueryContext) {
      const finalKnown = known === NO_KNOWN_RECORDS ? await loadKnownRecords(context) : known;
      return resolveEntry(analyzeCapture(text, { ...analysis.input, known: finalKnown }));
    },
  };
}
