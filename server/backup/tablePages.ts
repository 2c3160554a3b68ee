import {sql} from 'kysely';

import type {Db, Tables} from '../database/tables';

const ROWS_PER_PAGE = 1000;

/** A whole table in the order of `keys`, which must be unique together. Call it within one snapshot. */
export async function* tablePages<Name extends keyof Tables>(
  db: Db,
  table: Name,
  keys: string[],
): AsyncGenerator<Tables[Name][]> {
  const order = sql.join(keys.map(key => sql.id(key)));
  let after = sql``;
  for (;;) {
    const {rows} = await sql<
      Tables[Name]
    >`select * from ${sql.table(table)} ${after} order by ${order} limit ${ROWS_PER_PAGE}`.execute(
      db,
    );
    if (rows.length === 0) {
      return;
    }
    yield rows;
    const last = new Map(Object.entries(rows[rows.length - 1]));
    after = sql`where (${order}) > (${sql.join(keys.map(key => last.get(key)))})`;
  }
}
