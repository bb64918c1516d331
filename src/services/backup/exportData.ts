import { buildExportChunks } from '../../domain/backup/exportFormat';
import { toLocalDate } from '../../domain/dates/localDate';
import { isDeletionMarker } from '../../domain/sync/versionedRecord';
import type { Repository } from '../../storage/repository';
import { splitIntoChunks } from '../../utils/collections';
import { yieldToEventLoop } from '../../utils/timeout';
import type { Runtime } from '../runtime';

const LINES_PER_CHUNK = 1000;

/** A record that is edited during the export is listed again, and its later line replaces the first. */
async function listRecordLines(repository: Repository): Promise<string[]> {
  const linesById = new Map<string, string>();
  let batch = await repository.listChanges(null);
  for (;;) {
    for (const record of batch.records) {
      if (isDeletionMarker(record)) linesById.delete(record.id);
      else linesById.set(record.id, JSON.stringify(record));
    }
    if (!batch.hasMore) return [...linesById.values()];
    await yieldToEventLoop();
    batch = await repository.listChanges(batch.cursor);
  }
}

/** Offers every record, the trash included, to the share sheet. */
export async function exportData({ repository, services }: Runtime): Promise<void> {
  const now = services.getNow();
  const lines = await listRecordLines(repository);
  await services.files.shareFile({
    name: `mirador-${toLocalDate(now)}.json`,
    mimeType: 'application/json',
    chunks: buildExportChunks(splitIntoChunks(lines, LINES_PER_CHUNK), now.toISOString()),
  });
}
