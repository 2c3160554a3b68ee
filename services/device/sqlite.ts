import {openDatabaseAsync} from 'expo-sqlite';

import type {SqlDriver, SqlValue} from '../ports';

/** Only the async API is used: in the browser the sync one corrupts results. */
export async function openSqlite(): Promise<SqlDriver> {
  const database = await openDatabaseAsync('geysers.db');
  return {
    exec: sql => database.execAsync(sql),
    run: async (sql, params) => (await database.runAsync(sql, params)).changes,
    all: <Row>(sql: string, params: SqlValue[]) =>
      database.getAllAsync<Row>(sql, params),
    close: () => database.closeAsync(),
  };
}
