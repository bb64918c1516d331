import { ImportError, MAX_IMPORT_MEGABYTES } from '../../domain/imports/importErrors';
import type { ImportBatch, ImportPlan, Notation } from '../../domain/imports/importTypes';
import type { RecordChange } from '../../domain/records/changes';
import { ignoreProgress, scaleProgress, type ProgressListener } from '../../utils/progress';
import type { PickedFile } from '../backup/fileService';
import type { Runtime } from '../runtime';

/** A file's bytes are kept, so that it can be read again with the user's answer about its notation. */
export type ImportSource = { type: 'contacts' } | { type: 'file'; bytes: Uint8Array; notation: Notation };

export interface ImportPreview {
  batch: ImportBatch;
  plan: ImportPlan;
}

export interface ImportResult {
  plan: ImportPlan;
  /** Committing these undoes the import. */
  inverseChanges: RecordChange[];
}

// The parsing libraries stay out of start-up.
const loadImporters = () => import('../../domain/imports/importers');

/** The part of an import's duration that planning takes. */
const PLANNING_SHARE = 0.25;

export async function readPickedFile(file: Pick<PickedFile, 'sizeBytes' | 'readBytes'>): Promise<Uint8Array> {
  if (file.sizeBytes > MAX_IMPORT_MEGABYTES * 1e6) throw new ImportError('tooLarge');
  return file.readBytes();
}

async function readContacts({ services }: Runtime): Promise<ImportBatch> {
  if (!(await services.contacts.requestPermission())) throw new ImportError('contactsDenied');
  const contacts = await services.contacts.listContacts();
  const entries = contacts.map((contact, index) => ({ ...contact, rowNumber: index + 1 }));
  return { kind: 'people', entries, skippedRows: [] };
}

/** What importing `source` would do now. Writes nothing, and rejects with `ImportError` for a refused source. */
export async function previewImport(
  runtime: Runtime,
  source: ImportSource,
  onProgress: ProgressListener = ignoreProgress,
): Promise<ImportPreview> {
  const { parseImportFile, planImport } = await loadImporters();
  const context = runtime.createContext();
  const batch =
    source.type === 'contacts'
      ? await readContacts(runtime)
      : await parseImportFile(source.bytes, {
          ...context,
          notation: source.notation,
          onProgress: scaleProgress(onProgress, 0, 0.5),
        });
  const plan = await planImport({ ...context, onProgress: scaleProgress(onProgress, 0.5, 1) }, batch);
  return { batch, plan };
}

/**
 * Writes `batch` in one transaction, or nothing when `onProgress` throws. It plans again under the write lock,
 * so records added since the preview are kept.
 */
export async function commitImport(
  runtime: Runtime,
  batch: ImportBatch,
  onProgress: ProgressListener = ignoreProgress,
): Promise<ImportResult> {
  const { planImport } = await loadImporters();
  let plan: ImportPlan = { newRecords: [], skippedRows: [] };
  const inverseChanges = await runtime.commitChanges(
    async (context) => {
      plan = await planImport(
        { ...context, onProgress: scaleProgress(onProgress, 0, PLANNING_SHARE) },
        batch,
      );
      return plan.newRecords.map(({ collection, id, fields }) => ({ type: 'put', collection, id, fields }));
    },
    scaleProgress(onProgress, PLANNING_SHARE, 1),
  );
  return { plan, inverseChanges };
}
