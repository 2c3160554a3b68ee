import {uuidToHex} from '../../models/packedEntries';
import type {Sql} from './sql';

export const authorKeyOf = (
  sql: Sql,
  id: string,
): Promise<number | undefined> =>
  sql.value('SELECT key FROM authors WHERE id = unhex(?)', uuidToHex(id));

/**
 * The key of one of this phone's users, whose entries then have an index. One over all authors
 * would slow each download and swell the file.
 */
export async function indexedAuthorKeyOf(
  sql: Sql,
  id: string,
): Promise<number | undefined> {
  const key = await authorKeyOf(sql, id);
  if (key !== undefined) {
    // On a full disk, reading goes on without it.
    await sql
      .exec(
        `CREATE INDEX IF NOT EXISTS entries_by_author_${key} ON entries (time) WHERE author = ${key}`,
      )
      .catch(() => undefined);
  }
  return key;
}

export async function authorKeysOf(
  sql: Sql,
  authors: readonly (readonly [id: string | null, name: string])[],
): Promise<number[]> {
  const list = JSON.stringify(
    authors.map(([id, name]) => [uuidToHex(id ?? ''), name]),
  );
  await sql.run(
    `INSERT OR IGNORE INTO authors (id, name)
    SELECT unhex(value ->> 0), value ->> 1 FROM json_each(?)`,
    list,
  );
  return sql.list(
    `SELECT json_group_array(a.key ORDER BY j.key) FROM json_each(?) j
    CROSS JOIN authors a ON a.id = unhex(j.value ->> 0) AND a.name = j.value ->> 1`,
    list,
  );
}
