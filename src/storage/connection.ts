import { Mutex } from 'async-mutex';

import { createEmitter, type Unsubscribe } from '../utils/emitter';
import type { SqlDatabase, SqlValue } from './sqlDatabase';

/** Serializes access to one database, so that a query never sees an unfinished transaction. */
export interface Connection {
  query<Row>(sql: string, parameters?: SqlValue[]): Promise<Row[]>;
  /** Commits when `write` resolves and rolls back when it rejects. `write` must not call this connection. */
  runTransaction<Result>(write: (database: SqlDatabase) => Promise<Result>): Promise<Result>;
  /** `listener` runs at the end of each transaction, before any later query. */
  subscribeToTransactions(listener: () => void): Unsubscribe;
}

export function createConnection(database: SqlDatabase): Connection {
  const mutex = new Mutex();
  const transactionEnds = createEmitter();
  return {
    subscribeToTransactions: transactionEnds.subscribe,
    query: <Row>(sql: string, parameters: SqlValue[] = []) =>
      mutex.runExclusive(() => database.getAllAsync<Row>(sql, parameters)),
    runTransaction: (write) =>
      mutex.runExclusive(async () => {
        await database.execAsync('BEGIN IMMEDIATE');
        try {
          const result = await write(database);
          await database.execAsync('COMMIT');
          return result;
        } catch (error) {
          // After SQLITE_FULL the transaction is already rolled back, and ROLLBACK itself fails.
          await database.execAsync('ROLLBACK').catch(() => undefined);
          throw error;
        } finally {
          transactionEnds.emit();
        }
      }),
  };
}
