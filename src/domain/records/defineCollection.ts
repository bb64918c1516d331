import type { TFunction } from 'i18next';
import type { z } from 'zod';

import type { AreaKey } from '../areas/areaKeys';
import type { Instant, LocalDate } from '../dates/localDate';
import type { Formatter } from '../format/formatter';

export interface RecordMetadata {
  id: string;
  createdAt: Instant;
  updatedAt: Instant;
}

/** The indexed columns of a record. Lists are ordered by `date`, then `sortKey`. */
interface IndexValues {
  date?: LocalDate | null;
  /** Defaults to `createdAt`. */
  sortKey?: string;
  /** The record that owns this one. Deleting or restoring the parent includes it. */
  parentId?: string | null;
  /** False for history, which Today never reads. Defaults to true. */
  isActive?: boolean;
}

export type Sensitivity = 'general' | 'ownerHealth' | 'familyHealth';

export interface SearchDocument {
  title: string;
  body: string;
  sensitivity: Sensitivity;
}

export interface RecordDescription {
  title: string;
  subtitle: string;
}

export interface Localizer {
  t: TFunction;
  formatter: Formatter;
}

export interface CollectionDefinition<Schema extends z.ZodType = z.ZodType, Fields = z.output<Schema>> {
  /** Null for bookkeeping that belongs to no area. */
  area: AreaKey | null;
  schema: Schema;
  getIndexValues(record: Fields & RecordMetadata): IndexValues;
  /** Null for a record that has no text of its own, such as a routine log. */
  getSearchDocument(record: Fields & RecordMetadata): SearchDocument | null;
  /** How the record reads in search results, citations and the trash. Defaults to its search title. */
  describe?(record: Fields & RecordMetadata, localizer: Localizer): RecordDescription;
}

/** Infers the record type of the callbacks from `schema`. */
export function defineCollection<Schema extends z.ZodType>(definition: CollectionDefinition<Schema>) {
  return definition;
}

export function createGeneralDocument(title: string, ...bodyParts: (string | null)[]): SearchDocument {
  return { title, body: bodyParts.filter(Boolean).join('\n'), sensitivity: 'general' };
}
