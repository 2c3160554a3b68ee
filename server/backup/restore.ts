import {mkdir} from 'node:fs/promises';
import {join} from 'node:path';

import {sql} from 'kysely';

import {toIso} from '../../models/time';
import {inChunks} from '../database/chunks';
import {readSite, renewEpoch} from '../database/site';
import type {Store} from '../database/store';
import {type Db, TABLE_NAMES} from '../database/tables';
import type {Header, Page} from './format';
import {readBackup} from './readBackup';
import {holdsData} from './siteContent';
import {writeBackup} from './writeBackup';

export interface RestoreOptions {
  /** Whether a database that holds data may be replaced. */
  force: boolean;
  /** Where the copy of the replaced data goes. */
  copyDir: string;
}

async function insertPage(db: Db, {table, columns, rows}: Page): Promise<void> {
  const names = sql.join(columns.map(column => sql.id(column)));
  for (const chunk of inChunks(rows)) {
    const values = sql.join(chunk.map(row => sql`(${sql.join(row)})`));
    await sql`insert into ${sql.table(table)} (${names}) values ${values}`.execute(
      db,
    );
  }
}

async function checkReplaceable(
  db: Db,
  header: Header,
  force: boolean,
): Promise<void> {
  if ((await readSite(db)).demo !== header.isDemo) {
    throw new Error(
      header.isDemo
        ? 'This is a backup of a demo, and it cannot replace a real site. Nothing was changed.'
        : 'This database is a demo. Restore a real site into a folder of its own, with --data.',
    );
  }
  if (!force) {
    throw new Error(
      'This database already holds data. Nothing was changed. Add --force to replace it; a copy of it will be kept.',
    );
  }
}

/**
 * Replaces everything in one transaction, so a running server sees the old site or the new one.
 * `header` comes from a full `readBackup`. Returns the path of the copy, if anything was replaced.
 */
export function restoreBackup(
  store: Store,
  path: string,
  header: Header,
  {force, copyDir}: RestoreOptions,
): Promise<string | null> {
  return store.commit(async ({db, stamp, now}) => {
    let copy: string | null = null;
    if (await holdsData(db)) {
      await checkReplaceable(db, header, force);
      await mkdir(copyDir, {recursive: true, mode: 0o700});
      copy = join(
        copyDir,
        `before-restore-${toIso(stamp).replace(/[-:.]/g, '')}.backup`,
      );
      await writeBackup(db, copy, now);
    }
    // The clock row stays, because other processes' writes are waiting on its lock.
    for (const table of TABLE_NAMES.filter(name => name !== 'site').reverse()) {
      await db.deleteFrom(table).execute();
    }
    await readBackup(path, page => insertPage(db, page));
    await db
      .updateTable('site')
      .set({
        stamp: Math.max(stamp, header.stamp),
        isDemo: Number(header.isDemo),
      })
      .execute();
    await renewEpoch(db);
    return copy;
  });
}
