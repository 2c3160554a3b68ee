import {join} from 'node:path';

import type {Instant} from '../../models/time';
import {beginCommit, type Commit} from './commit';
import type {Engine, JsonColumn} from './engine';
import {migrate} from './migrations';
import {openPostgres} from './postgres';
import {seedIfNew} from './site';
import {openSqliteFile, openSqliteInMemory} from './sqlite';
import type {Db} from './tables';

export interface StoreOptions {
  /** The folder of the embedded database. With neither this nor `databaseUrl`, it is in memory. */
  dataDir?: string;
  /** PostgreSQL's address. It wins over `dataDir`. */
  databaseUrl?: string;
  now?: () => Instant;
}

/** Inside `read`, `write` or `commit`, use only the `db` that is handed in: the store's own would wait for it. */
export interface Store {
  /** For reads of one statement. */
  db: Db;
  jsonColumn: JsonColumn;
  now(): Instant;
  /** Several reads that see one state. */
  read<Result>(work: (db: Db) => Promise<Result>): Promise<Result>;
  /** A transaction on tables that do not sync. */
  write<Result>(work: (db: Db) => Promise<Result>): Promise<Result>;
  /** A transaction that phones will hear of. A page of `/sync` never splits one, so keep it to a few thousand rows. */
  commit<Result>(work: (commit: Commit) => Promise<Result>): Promise<Result>;
  close(): Promise<void>;
}

export const databaseFileIn = (dataDir: string): string =>
  join(dataDir, 'geysers.sqlite');

async function openEngine({
  dataDir,
  databaseUrl,
}: StoreOptions): Promise<Engine> {
  if (databaseUrl) {
    return openPostgres(databaseUrl);
  }
  return dataDir
    ? openSqliteFile(databaseFileIn(dataDir))
    : openSqliteInMemory();
}

/** Opens the database, and creates or upgrades it as needed. */
export async function openStore(options: StoreOptions = {}): Promise<Store> {
  const {reader, writer, jsonColumn, lockSchema} = await openEngine(options);
  const now = options.now ?? Date.now;
  const store: Store = {
    db: reader,
    jsonColumn,
    now,
    read: work =>
      reader
        .transaction()
        .setIsolationLevel('repeatable read')
        .setAccessMode('read only')
        .execute(work),
    write: work => writer.transaction().execute(work),
    commit: work => store.write(async db => work(await beginCommit(db, now()))),
    async close() {
      // The writer goes last, as it is the one that folds SQLite's log into the file.
      for (const db of new Set([reader, writer])) {
        await db.destroy();
      }
    },
  };
  try {
    await store.write(async db => {
      await lockSchema(db);
      await migrate(db);
      await seedIfNew(db, now());
    });
    // Kysely closes only a connection that it has used.
    await reader.selectFrom('site').select('id').execute();
  } catch (error) {
    await store.close();
    throw error;
  }
  return store;
}
