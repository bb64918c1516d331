import type { AreaKey } from '../../domain/areas/areaKeys';
import {
  ExportFileError,
  MAX_EXPORT_MEGABYTES,
  parseExportedRecord,
  parseExportFile,
} from '../../domain/backup/exportFormat';
import { planRestore, type RestoreOutcome } from '../../domain/backup/restoreRules';
import type { Instant } from '../../domain/dates/localDate';
import { getCollectionDefinition, isCollectionName } from '../../domain/records/collections';
import type { StoredRecord } from '../../domain/records/storedRecord';
import { splitIntoChunks } from '../../utils/collections';
import { yieldToEventLoop } from '../../utils/timeout';
import { describeLocalWrite } from '../dataChange';
import type { Runtime } from '../runtime';
import type { PickedFile } from './fileService';

const RECORDS_PER_YIELD = 500;

export interface ExportFile {
  exportedAt: Instant;
  records: StoredRecord[];
}

export interface RestorePlan {
  /** Records in the file's trash are not counted. */
  counts: Record<RestoreOutcome, number>;
  countsByArea: Partial<Record<AreaKey, number>>;
  recordsToWrite: StoredRecord[];
}

/** Rejects with `ExportFileError` unless the whole file is valid. */
export async function readExportFile(file: PickedFile): Promise<ExportFile> {
  if (file.sizeBytes > MAX_EXPORT_MEGABYTES * 1e6) throw new ExportFileError('tooLarge');
  const { exportedAt, records } = parseExportFile(await file.readText());
  const recordsById = new Map<string, StoredRecord>();
  for (const chunk of splitIntoChunks(records, RECORDS_PER_YIELD)) {
    await yieldToEventLoop();
    for (const record of chunk.map(parseExportedRecord)) recordsById.set(record.id, record);
  }
  if (recordsById.size !== records.length) throw new ExportFileError('damaged');
  return { exportedAt, records: [...recordsById.values()] };
}

function countRecord(
  { counts, countsByArea }: RestorePlan,
  { collection }: StoredRecord,
  outcome: RestoreOutcome,
): void {
  counts[outcome]++;
  const area = isCollectionName(collection) ? getCollectionDefinition(collection).area : null;
  if (area) countsByArea[area] = (countsByArea[area] ?? 0) + 1;
}

/** What restoring `file` would do now. Writes nothing. */
export async function previewRestore(
  { repository, services }: Runtime,
  file: ExportFile,
): Promise<RestorePlan> {
  const now = services.getNow();
  const plan: RestorePlan = {
    counts: { added: 0, updated: 0, recovered: 0, kept: 0 },
    countsByArea: {},
    recordsToWrite: [],
  };
  for (const chunk of splitIntoChunks(file.records, RECORDS_PER_YIELD)) {
    await yieldToEventLoop();
    const localRecords = await repository.getStoredRecords(chunk.map(({ id }) => id));
    for (const exported of chunk) {
      const { outcome, record } = planRestore(exported, localRecords.get(exported.id), now);
      if (exported.deletedAt === null) countRecord(plan, exported, outcome);
      if (record) plan.recordsToWrite.push(record);
    }
  }
  return plan;
}

/** Merges `file` in one transaction. It plans again under the write lock, so edits since the preview are kept. */
export async function restoreData(runtime: Runtime, file: ExportFile): Promise<void> {
  const writtenRecords = await runtime.writeLock.runExclusive(async () => {
    const { recordsToWrite } = await previewRestore(runtime, file);
    await runtime.repository.saveRecords(recordsToWrite);
    return recordsToWrite;
  });
  runtime.dataChanges.emit(describeLocalWrite(writtenRecords));
}
