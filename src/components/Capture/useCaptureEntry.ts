import { useMemo, useState } from 'react';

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

  const analysis = useMemo(
    () => analyzeCapture(text, { now: getNow(), today, settings, locale: formatter.locale, known }),
    [text, getNow, today, settings, formatter, known],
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
    selectedTarget: text === '' ? chosenTarget : entry.target,
    known,
    isUncertain: isUncertain && chosenTarget === null && text !== '',
    chooseTarget: setChosenTarget,
    editEntry: (changes: Partial<CaptureEntry>) =>
      setEdits([...edits, ...createEdits(uneditedEntry, changes)]),
    /** The entry to save. A Save that comes before the known records have loaded still finds the person. */
    async loadFinalEntry(context: QueryContext) {
      if (known !== NO_KNOWN_RECORDS) return resolveEntry(analysis);
      return resolveEntry(
        analyzeCapture(text, { ...analysis.input, known: await loadKnownRecords(context) }),
      );
    },
  };
}
