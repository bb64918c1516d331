import { z } from 'zod';

import { sumBy } from '../../utils/collections';
import type { Instant } from '../dates/localDate';
import type { StoredRecord } from '../records/storedRecord';
import { storedRecordSchema, timestampSchema } from '../sync/versionedRecord';

const FORMAT_NAME = 'mirador-export';
const FORMAT_VERSION = 1;
const FILE_START = new RegExp(`^\\{\\s*"format"\\s*:\\s*"${FORMAT_NAME}"`);
const FILE_END = /\][\s,]*\}$/;

export const MAX_EXPORT_MEGABYTES = 200;

type Refusal = 'tooLarge' | 'foreign' | 'truncated' | 'newer' | 'damaged';

export class ExportFileError extends Error {
  readonly refusal: Refusal;

  constructor(refusal: Refusal) {
    super(`The export file was refused as "${refusal}"`);
    this.name = 'ExportFileError';
    this.refusal = refusal;
  }
}

const identitySchema = z.object({ format: z.literal(FORMAT_NAME), version: z.int().positive() });
const bodySchema = z.object({
  exportedAt: timestampSchema,
  recordCount: z.int(),
  records: z.custom<unknown[]>(Array.isArray),
});

/** The file as text chunks, one for each group of record JSON lines. */
export function buildExportChunks(recordLineGroups: readonly string[][], exportedAt: Instant): string[] {
  const recordCount = sumBy(recordLineGroups, (lines) => lines.length);
  return [
    `{"format":"${FORMAT_NAME}","version":${FORMAT_VERSION},"exportedAt":"${exportedAt}","recordCount":${recordCount},"records":[`,
    ...recordLineGroups.map((lines, index) => `${index > 0 ? ',' : ''}\n${lines.join(',\n')}`),
    '\n]}\n',
  ];
}

function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    if (!FILE_START.test(text)) throw new ExportFileError('foreign');
    throw new ExportFileError(FILE_END.test(text) ? 'damaged' : 'truncated');
  }
}

/** Checks everything but the records, which `parseExportedRecord` checks. Throws `ExportFileError`. */
export function parseExportFile(text: string): { exportedAt: Instant; records: unknown[] } {
  // Trimming also drops the byte order mark that an editor may have added.
  const json = parseJson(text.trim());
  const identity = identitySchema.safeParse(json);
  if (!identity.success) throw new ExportFileError('foreign');
  if (identity.data.version > FORMAT_VERSION) throw new ExportFileError('newer');
  const body = bodySchema.safeParse(json);
  if (!body.success) throw new ExportFileError('damaged');
  if (body.data.records.length !== body.data.recordCount) throw new ExportFileError('truncated');
  return body.data;
}

export function parseExportedRecord(value: unknown): StoredRecord {
  const result = storedRecordSchema.safeParse(value);
  if (!result.success) throw new ExportFileError('damaged');
  return result.data;
}
