import {existsSync} from 'node:fs';

import type {Command} from 'commander';

import {
  databaseFileIn,
  openStore,
  type Store,
  type StoreOptions,
} from '../database/store';

export const DEFAULT_DATA_DIR = './data';

/** Where `--data` and `DATABASE_URL` say that the database is. */
export function storeOptionsOf(
  command: Command,
): StoreOptions & {dataDir: string} {
  const {data} = command.optsWithGlobals<{data?: string}>();
  return {
    dataDir: data || DEFAULT_DATA_DIR,
    databaseUrl: process.env.DATABASE_URL || undefined,
  };
}

/** Opens the database for the length of `work`, and creates it if there is none. */
export async function withStore<Result>(
  command: Command,
  work: (store: Store) => Promise<Result>,
): Promise<Result> {
  const store = await openStore(storeOptionsOf(command));
  try {
    return await work(store);
  } finally {
    await store.close();
  }
}

/** As `withStore`, but a mistyped `--data` is an error and not an empty site. */
export async function withExistingStore<Result>(
  command: Command,
  work: (store: Store) => Promise<Result>,
): Promise<Result> {
  const {dataDir, databaseUrl} = storeOptionsOf(command);
  if (!databaseUrl && !existsSync(databaseFileIn(dataDir))) {
    throw new Error(
      `There is no database in ${dataDir}. Name its folder with --data, or set DATABASE_URL.`,
    );
  }
  return withStore(command, work);
}
