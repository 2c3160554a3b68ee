import {Kysely, PostgresDialect, sql} from 'kysely';
import {Pool, TypeOverrides, types} from 'pg';

import type {Engine} from './engine';
import type {Db} from './tables';

/** Any number will do, as long as every process uses the same. */
const SCHEMA_LOCK = 1872;

function connect(connectionString: string, max: number): Db {
  const overrides = new TypeOverrides();
  overrides.setTypeParser(types.builtins.INT8, Number);
  const pool = new Pool({
    connectionString,
    max,
    types: overrides,
    connectionTimeoutMillis: 30_000,
  });
  // Unheard, a lost connection would end the process. The pool replaces it, and a query on it fails.
  const ignore = (): void => {};
  pool.on('error', ignore).on('connect', client => client.on('error', ignore));
  return new Kysely({dialect: new PostgresDialect({pool})});
}

/** Writes queue for the clock row, so they get a pool of their own and cannot starve reads. */
export function openPostgres(url: string): Engine {
  if (!/^postgres(ql)?:\/\//.test(url)) {
    throw new Error('DATABASE_URL must start with postgres://');
  }
  return {
    reader: connect(url, 8),
    writer: connect(url, 4),
    jsonColumn: column => sql`json_agg(${column})::text`,
    async lockSchema(db) {
      await sql`select pg_advisory_xact_lock(${SCHEMA_LOCK})`.execute(db);
    },
  };
}
