import type { SqlDatabase, SqlValue } from '../src/storage/sqlDatabase';
import { simulateFailure, type DevEnvironment } from './environment';

/** `database`, with reads that follow the failure mode of the service name `database`. */
export function addReadFailures(database: SqlDatabase, environment: DevEnvironment): SqlDatabase {
  return {
    execAsync: (sql) => database.execAsync(sql),
    runAsync: (sql, parameters) => database.runAsync(sql, parameters),
    async getAllAsync<Row>(sql: string, parameters: SqlValue[]) {
      await simulateFailure(environment, 'database');
      return database.getAllAsync<Row>(sql, parameters);
    },
  };
}
