import { useState } from 'react';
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
  const reset = () => setStep({ name: 'sources' });

  async function readSource(source: ImportSource) {
    const reportProgress = (progress: number) => setStep({ name: 'reading', progress });
    reportProgress(0);
    try {
      setStep({ name: 'preview', ...(await previewImport(runtime, source, reportProgress)) });
    } catch (error) {
      setStep({ name: 'failed', source, error });
    }
  }

  async function pickFile() {
    try {
      const file = await runtime.services.files.pickFile();
      if (!file) return;
      setStep({ name: 'reading', progress: 0 });
      const bytes = await readPickedFile(file).finally(file.release);
      await readSource({ type: 'file', bytes, notation: {} });
    } catch (error) {
      setStep({ name: 'failed', source: null, error });
    }
  }

  async function confirmImport({ batch, plan }: ImportPreview) {
    const reportProgress = (progress: number) => setStep({ name: 'saving', progress });
    reportProgress(0);
    try {
      setStep({ name: 'imported', batch, ...(await commitImport(runtime, batch, reportProgress)) });
      runtime.services.haptics.playSuccess();
    } catch {
      setStep({ name: 'preview', batch, plan });
      showToast(t('common.saveFailed'));
    }
  }

  async function undoImport({ inverseChanges }: ImportResult) {
    if (!(await commit(inverseChanges))) return;
    reset();
    showToast(t('imports.result.undone'));
  }

  return { step, reset, readSource, pickFile, confirmImport, undoImport };
}

export type ImportFlow = ReturnType<typeof useImportFlow>;
