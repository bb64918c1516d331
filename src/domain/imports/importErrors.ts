import type { TFunction } from 'i18next';

import { truncateText } from '../../utils/text';

export const MAX_IMPORT_MEGABYTES = 50;
const MAX_QUOTED_LENGTH = 40;

/** What a message may quote from the file. */
interface ProblemDetails {
  rowNumber?: number;
  column?: string;
  value?: string;
  /** The name of the person, task or vehicle, where it is known. */
  title?: string;
}

type ImportRefusal =
  | 'tooLarge'
  | 'notUtf8'
  | 'empty'
  | 'unknownFormat'
  | 'missingColumn'
  | 'malformedQuotes'
  | 'ambiguousDate'
  | 'ambiguousNumber'
  | 'contactsDenied';

/** The whole source is refused. */
export class ImportError extends Error {
  readonly refusal: ImportRefusal;
  readonly details: ProblemDetails;

  constructor(refusal: ImportRefusal, details: ProblemDetails = {}) {
    super(`The import was refused (${refusal}) with details ${JSON.stringify(details)}`);
    this.name = 'ImportError';
    this.refusal = refusal;
    this.details = details;
  }
}

export type SkipReason =
  | 'duplicate'
  | 'missingValue'
  | 'invalidNumber'
  | 'invalidDate'
  | 'invalidValue'
  | 'outOfRange'
  | 'futureDate'
  | 'misalignedCells'
  | 'notDailyReport'
  | 'incompleteDay'
  | 'odometerConflict'
  | 'missingName'
  | 'malformedCard'
  | 'cardNotUtf8'
  | 'dateOmitted'
  | 'scheduleOmitted';

export interface SkippedRow extends ProblemDetails {
  /** 1-based: the spreadsheet row, or the position of a contact. */
  rowNumber: number;
  reason: SkipReason;
}

/** Whether the row is imported after all, without its date. */
export function isPartlyImported({ reason }: SkippedRow): boolean {
  return reason === 'dateOmitted' || reason === 'scheduleOmitted';
}

/** One row is refused, and the import continues. */
export class RowError extends Error {
  readonly reason: SkipReason;
  readonly details: ProblemDetails;

  constructor(reason: SkipReason, details: ProblemDetails = {}) {
    super(`The row was skipped (${reason})`);
    this.name = 'RowError';
    this.reason = reason;
    this.details = details;
  }
}

export function describeImportError(t: TFunction, { refusal, details }: ImportError): string {
  return t(`imports.refusals.${refusal}`, {
    ...details,
    value: truncateText(details.value ?? '', MAX_QUOTED_LENGTH),
    megabytes: MAX_IMPORT_MEGABYTES,
  });
}

export function describeSkippedRow(t: TFunction, { reason, column, value = '' }: SkippedRow): string {
  return t(`imports.skipReasons.${reason}`, { column, value: truncateText(value, MAX_QUOTED_LENGTH) });
}
