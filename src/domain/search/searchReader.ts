import type { CollectionName } from '../records/collections';

/** Alternative spellings of one query word, already normalized. A record must match one of them. */
export type TermGroup = readonly string[];

/** The full-text index. Terms are plain words and are never read as query syntax. */
export interface SearchReader {
  /** IDs of the newest records that have a word starting with each of `terms`, in any or the given collections. */
  findRecordIds(
    terms: readonly string[],
    limit: number,
    collections?: readonly CollectionName[],
  ): Promise<string[]>;
  /**
   * IDs of records that match every group, in tiers: whole words in the title, prefixes in the
   * title of an active record, prefixes in any title, then prefixes anywhere. Each tier has its own
   * limit, so that newer matches of a later tier never displace an earlier tier. The last two are
   * skipped once there are `tierLimit` IDs.
   */
  findCandidateIds(termGroups: readonly TermGroup[], tierLimit: number): Promise<string[]>;
  /** IDs of the records that match any of `terms`, most relevant first. */
  findRelatedIds(terms: readonly string[], limit: number): Promise<string[]>;
  /** Those of `terms` that are the start of an indexed word. */
  filterIndexedTerms(terms: readonly string[]): Promise<string[]>;
}
