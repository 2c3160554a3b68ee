import {randomUUID} from 'node:crypto';
import {createWriteStream} from 'node:fs';
import {rename, rm} from 'node:fs/promises';
import {pipeline} from 'node:stream/promises';
import {createGzip} from 'node:zlib';

import {z} from 'zod';

import type {Instant} from '../../models/time';
import {SCHEMA_VERSION} from '../database/migrations';
import {type Db, TABLE_KEYS} from '../database/tables';
import {BACKED_UP_TABLES, FORMAT, FORMAT_VERSION, headerSchema} from './format';
import {tablePages} from './tablePages';

const OWNER_ONLY = 0o600;

const lineOf = (value: object): string => `${JSON.stringify(value)}\n`;

/** Call it within one transaction. The file appears only once it is whole. Returns its number of rows. */
export async function writeBackup(
  db: Db,
  path: string,
  now: Instant,
): Promise<number> {
  let rowCount = 0;

  async function* lines(): AsyncGenerator<string> {
    const site = await db
      .selectFrom('site')
      .selectAll()
      .executeTakeFirstOrThrow();
    yield lineOf(
      z.encode(headerSchema, {
        format: FORMAT,
        version: FORMAT_VERSION,
        schema: SCHEMA_VERSION,
        madeAt: now,
        stamp: site.stamp,
        isDemo: site.isDemo === 1,
      }),
    );
    for (const table of BACKED_UP_TABLES) {
      for await (const rows of tablePages(db, table, TABLE_KEYS[table])) {
        rowCount += rows.length;
        yield lineOf({
          table,
          columns: Object.keys(rows[0]),
          rows: rows.map(row => Object.values(row)),
        });
      }
    }
    yield lineOf({rowCount});
  }

  const unfinished = `${path}.${randomUUID()}.part`;
  try {
    await pipeline(
      lines,
      createGzip(),
      createWriteStream(unfinished, {
        flags: 'wx',
        mode: OWNER_ONLY,
        flush: true,
      }),
    );
    await rename(unfinished, path);
  } finally {
    await rm(unfinished, {force: true});
  }
  return rowCount;
}
