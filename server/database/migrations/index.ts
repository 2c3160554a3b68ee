import {sql} from 'kysely';

import type {Db} from '../tables';
import {firstRelease} from './001-first-release';

/** Only ever append: a database records how many of these it has run. */
const MIGRATIONS: string[][] = [firstRelease];

export const SCHEMA_VERSION = MIGRATIONS.length;

/** Call it in a transaction that excludes other processes. */
export async function migrate(db: Db): Promise<void> {
  await sql`create table if not exists migrations (version integer primary key)`.execute(
    db,
  );
  const {rows} = await sql<{
    version: number | null;
  }>`select max(version) as version from migrations`.execute(db);
  const found = rows[0].version ?? 0;
  if (found > SCHEMA_VERSION) {
    throw new Error(
      `This database is from a newer release (schema ${found}; this release knows ${SCHEMA_VERSION}). Upgrade geyser to open it.`,
    );
  }
  for (let version = found + 1; version <= SCHEMA_VERSION; version++) {
    for (const statement of MIGRATIONS[version - 1]) {
      await sql.raw(statement).execute(db);
    }
    await sql`insert into migrations values (${version})`.execute(db);
  }
}
