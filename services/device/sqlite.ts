import {openDatabaseAsync, type SQLiteStatement} from 'expo-sqlite';
import {Platform} from 'react-native';

import type {SqlDriver, SqlValue} from '../ports';

/** Only the async API is used: in the browser the sync one corrupts results. */
export async function openSqlite(): Promise<SqlDriver> {
  const database = await openDatabaseAsync('geysers.db');
  if (Platform.OS === 'web') {
    // The browser has no shared memory for a write-ahead log, which needs none while the lock is kept.
    await database.execAsync('PRAGMA locking_mode = EXCLUSIVE');
  }

  // Each call crosses to another thread, so statements are prepared once. Closing the database frees them.
  const statements = new Map<string, SQLiteStatement>();
  async function execute<Row>(sql: string, params: SqlValue[]) {
    const statement = statements.get(sql) ?? (await database.prepareAsync(sql));
    statements.set(sql, statement);
    return statement.executeAsync<Row>(params);
  }

  return {
    exec: sql => database.execAsync(sql),
    run: async (sql, params) => (await execute(sql, params)).changes,
    all: async <Row>(sql: string, params: SqlValue[]) =>
      (await execute<Row>(sql, params)).getAllAsync(),
    close: () => database.closeAsync(),
  };
}
