import {mkdirSync, writeFileSync} from 'node:fs';
import {dirname} from 'node:path';
import {setTimeout as pause} from 'node:timers/promises';

import Database from 'better-sqlite3';
import {
  CompiledQuery,
  type DatabaseConnection,
  type Driver,
  Kysely,
  sql,
  type SqliteDatabase,
  SqliteDialect,
  SqliteDriver,
  type TransactionSettings,
} from 'kysely';

import type {Engine} from './engine';
import type {Db} from './tables';

const LOCK_WAIT_MS = 30_000;
const CACHED_STATEMENTS = 200;

const isBusy = (error: unknown): boolean =>
  String((error as {code?: string}).code).startsWith('SQLITE_BUSY');

/** SQLite's own wait for another process would block the event loop, and every read with it. */
async function whenUnlocked(attempt: () => unknown): Promise<void> {
  const deadline = performance.now() + LOCK_WAIT_MS;
  for (;;) {
    try {
      await attempt();
      return;
    } catch (error) {
      if (!isBusy(error) || performance.now() > deadline) {
        throw error;
      }
      await pause(2);
    }
  }
}

/** Takes the write lock at the start, since a lock taken half-way can fail. */
class ImmediateDriver extends SqliteDriver {
  override async beginTransaction(
    connection: DatabaseConnection,
    settings?: TransactionSettings,
  ): Promise<void> {
    const begin = CompiledQuery.raw(
      settings?.accessMode === 'read only' ? 'begin' : 'begin immediate',
    );
    await whenUnlocked(() => connection.executeQuery(begin));
  }
}

function withStatementCache(
  database: Database.Database,
): SqliteDatabase & {inTransaction: boolean} {
  const statements = new Map<string, Database.Statement>();
  return {
    get inTransaction() {
      return database.inTransaction;
    },
    close: () => database.close(),
    prepare(text) {
      const cached = statements.get(text);
      const statement =
        cached && !cached.busy ? cached : database.prepare(text);
      // A Map keeps insertion order, so its first key is the least recently used.
      statements.delete(text);
      statements.set(text, statement);
      if (statements.size > CACHED_STATEMENTS) {
        const [oldest] = statements.keys();
        statements.delete(oldest);
      }
      return statement;
    },
  };
}

function connect(database: Database.Database): Db {
  const config = {database: withStatementCache(database)};
  class ImmediateDialect extends SqliteDialect {
    override createDriver(): Driver {
      return new ImmediateDriver(config);
    }
  }
  return new Kysely({dialect: new ImmediateDialect(config)});
}

const SQLITE_WAYS: Omit<Engine, 'reader' | 'writer'> = {
  jsonColumn: column => sql`json_group_array(${column})`,
  // An immediate transaction is already exclusive.
  lockSchema: async () => {},
};

export function openSqliteInMemory(): Engine {
  const db = connect(new Database(':memory:'));
  return {reader: db, writer: db, ...SQLITE_WAYS};
}

/** Reads have a connection of their own, so that they go on while a write waits for the lock. */
export async function openSqliteFile(file: string): Promise<Engine> {
  mkdirSync(dirname(file), {recursive: true, mode: 0o700});
  writeFileSync(file, '', {flag: 'a', mode: 0o600});
  const writer = new Database(file, {timeout: 0});
  await whenUnlocked(() =>
    writer.exec(`
      pragma journal_mode = WAL;
      pragma synchronous = FULL;
      pragma secure_delete = ON;
      pragma journal_size_limit = 67108864`),
  );
  const reader = new Database(file);
  reader.pragma('query_only = ON');
  return {reader: connect(reader), writer: connect(writer), ...SQLITE_WAYS};
}
