import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { showToast } from '../../../hooks/toast';
import { useCommit } from '../../../hooks/useCommit';
import { useRuntime } from '../../../hooks/useRuntime';
import {
  commitImport,
  previewImport,
  readPickedFile,
  type ImportPreview,
  type ImportResult,
  type ImportSource,
} from '../../../services/imports/importData';

type ImportStep =
  | { name: 'sources' }
  | { name: 'reading' | 'saving'; progress: number }
  /** `source` is null when a file failed before its bytes were read. */
  | { name: 'failed'; source: ImportSource | null; error: unknown }
  | ({ name: 'preview' } & ImportPreview)
  | ({ name: 'imported' } & ImportPreview & ImportResult);

export function useImportFlow() {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const commit = useCommit();
  const [step, setStep] = useState<ImportStep>({ name: 'sources' });
  const controller = useRef<AbortController>(null);
  const reset = () => setStep({ name: 'sources' });

  /** Shows the progress step. Once the job is cancelled, its `reportProgress` throws, which stops the work. */
  function startJob(name: 'reading' | 'saving') {
    controller.current = new AbortController();
    const { signal } = controller.current;
    function reportProgress(progress: number) {
      if (signal.aborted) throw new Error(`The import was cancelled in step "${name}"`);
      setStep({ name, progress });
    }
    reportProgress(0);
    return { signal, reportProgress };
  }

  /** `loadSource` is part of the job, because reading a file can take long too. */
  async function loadPreview(loadSource: () => Promise<ImportSource>) {
    const { signal, reportProgress } = startJob('reading');
    let source: ImportSource | null = null;
    try {
      source = await loadSource();
      const preview = await previewImport(runtime, source, reportProgress);
      if (!signal.aborted) setStep({ name: 'preview', ...preview });
    } catch (error) {
      if (!signal.aborted) setStep({ name: 'failed', source, error });
    }
  }

  const readSource = (source: ImportSource) => loadPreview(async () => source);

  async function pickFile() {
    try {
      const file = await runtime.services.files.pickFile();
      if (!file) return;
      await loadPreview(async () => ({
        type: 'file',
        bytes: await readPickedFile(file).finally(file.release),
        notation: {},
      }));
    } catch (error) {
      setStep({ name: 'failed', source: null, error });
    }
  }

  async function confirmImport({ batch, plan }: ImportPreview) {
    const { signal, reportProgress } = startJob('saving');
    try {
      setStep({ name: 'imported', batch, ...(await commitImport(runtime, batch, reportProgress)) });
      runtime.services.haptics.playSuccess();
    } catch {
      setStep({ name: 'preview', batch, plan });
      showToast(t(signal.aborted ? 'imports.progress.cancelled' : 'common.saveFailed'));
    }
  }

  /** A save leaves its step by itself: rolled back, or imported with Undo when the commit had already begun. */
  function cancelJob() {
    controller.current?.abort();
    if (step.name === 'reading') reset();
  }

  async function undoImport({ inverseChanges }: ImportResult) {
    if (!(await commit(inverseChanges))) return;
    reset();
    showToast(t('imports.result.undone'));
  }

  return { step, reset, readSource, pickFile, confirmImport, cancelJob, undoImport };
}

export type ImportFlow = ReturnType<typeof useImportFlow>;
