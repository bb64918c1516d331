export type SqlValue = string | number | null;

/** The part of expo-sqlite's database that the app uses. Tests and the preview supply other engines. */
export interface SqlDatabase {
  execAsync(sql: string): Promise<void>;
  runAsync(sql: string, parameters: SqlValue[]): Promise<unknown>;
  getAllAsync<Row>(sql: string, parameters: SqlValue[]): Promise<Row[]>;
}
