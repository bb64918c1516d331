import { Database } from 'node-sqlite3-wasm';

import type { SqlDatabase, SqlValue } from '../../src/storage/sqlDatabase';

export interface NodeDatabase extends SqlDatabase {
  close(): void;
}

/** Real SQLite for tests and tools. Without `filePath` it is in memory. */
export function openNodeDatabase(filePath?: string): NodeDatabase {
  const database = new Database(filePath);
  return {
    execAsync: async (sql) => database.exec(sql),
    runAsync: async (sql, parameters) => database.run(sql, parameters),
    getAllAsync: async <Row>(sql: string, parameters: SqlValue[]) => database.all(sql, parameters) as Row[],
    close: () => database.close(),
  };
}
