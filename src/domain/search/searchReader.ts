/** The full-text index. Terms are plain words and are never read as query syntax. */
export interface SearchReader {
  /** IDs of the newest records that have a word starting with each of `terms`. */
  findRecordIds(terms: readonly string[], limit: number): Promise<string[]>;
}
